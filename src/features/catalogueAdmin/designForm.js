import pick from 'lodash/pick';
import uniq from 'lodash/uniq';
import { array, boolean, object, string } from 'yup';
import { createDecimalRule, parseDecimal } from '../../utils/decimalInput';
import { MAX_PRICE } from '../rates/rateRules';
import { isUploaded, PENDING_PHOTO_MESSAGE } from './photoRules';

export const MAX_LENGTHS = { designNo: 40, name: 120, stoneDetails: 500 };
const MAX_SIZE_COUNT = 40;
const MAX_SIZE_LENGTH = 20;
const MAX_WEIGHT = 50_000;

/** In the order of the form. */
export const FIELD_LABELS = {
  imageUrls: 'Photos',
  designNo: 'Design number',
  name: 'Name',
  category: 'Category',
  sizes: 'Sizes',
  stoneDetails: 'Stone details',
  purity: 'Purity',
  grossWeight: 'Gross weight',
  netWeight: 'Net weight',
  makingType: 'Making charge type',
  makingCharge: 'Making charge',
  collectionIds: 'Collections',
};

const parseSizes = text =>
  uniq(text.split(',').map(size => size.trim())).filter(Boolean);

const createWeightRule = requiredMessage =>
  createDecimalRule({
    requiredMessage,
    decimalPlaces: 3,
    example: '4.250',
    min: 0.001,
    max: MAX_WEIGHT,
  });

export const designSchema = object({
  imageUrls: array().test('uploaded', PENDING_PHOTO_MESSAGE, urls =>
    urls.every(isUploaded),
  ),
  designNo: string().trim().uppercase().required('Enter the design number'),
  name: string().trim().required('Enter the name'),
  category: string().required('Choose a category'),
  sizes: string()
    .test(
      'count',
      `Enter at most ${MAX_SIZE_COUNT} sizes`,
      text => parseSizes(text).length <= MAX_SIZE_COUNT,
    )
    .test(
      'length',
      `Separate sizes with commas, each at most ${MAX_SIZE_LENGTH} characters`,
      text => parseSizes(text).every(size => size.length <= MAX_SIZE_LENGTH),
    ),
  stoneDetails: string().trim(),
  purity: string().required('Choose a purity'),
  grossWeight: createWeightRule('Enter the gross weight'),
  netWeight: createWeightRule('Enter the net weight').test(
    'withinGross',
    'Net weight cannot be more than gross weight',
    (text, { parent }) =>
      !parent.grossWeight ||
      !(parseDecimal(text) > parseDecimal(parent.grossWeight)),
  ),
  makingType: string().required(),
  makingCharge: createDecimalRule({
    requiredMessage: 'Enter the making charge, or 0',
    decimalPlaces: 2,
    example: '500.50',
    min: 0,
    max: MAX_PRICE,
  }),
  collectionIds: array(),
  isNewArrival: boolean(),
  active: boolean(),
});

/** A supplier's only collection is preselected: buyers do not see it until it has a design. */
export const createEmptyValues = (defaultMakingType, collections) => ({
  imageUrls: [],
  designNo: '',
  name: '',
  category: '',
  sizes: '',
  stoneDetails: '',
  purity: '',
  grossWeight: '',
  netWeight: '',
  makingType: defaultMakingType,
  makingCharge: '',
  collectionIds: collections.length === 1 ? [collections[0].id] : [],
  isNewArrival: true,
  active: true,
});

export const convertDesignToValues = design => ({
  ...pick(design, Object.keys(designSchema.fields)),
  sizes: design.sizes.join(', '),
  grossWeight: design.grossWeight.toFixed(3),
  netWeight: design.netWeight.toFixed(3),
  makingCharge: String(design.makingCharge),
});

export const convertValuesToBody = values => ({
  ...values,
  sizes: parseSizes(values.sizes),
  grossWeight: parseDecimal(values.grossWeight),
  netWeight: parseDecimal(values.netWeight),
  makingCharge: parseDecimal(values.makingCharge),
});

const pricingSchema = object({
  purity: designSchema.fields.purity,
  netWeight: createWeightRule(''),
  makingCharge: designSchema.fields.makingCharge,
});

/** Returns the inputs of the line amount formula, or null while one is invalid. */
export const readPricingValues = values =>
  pricingSchema.isValidSync(values) ? convertValuesToBody(values) : null;
