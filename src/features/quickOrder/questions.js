import {
  getOrderableSizes,
  MAX_QTY,
  MAX_REMARK_LENGTH,
} from '../cart/cartRules';
import { describeItems, formatEntry } from './formatEntry';

// A question is `{type, message, choices}`. A choice is `{label, text}`, where
// `text` replaces the entry in the list, or is empty to remove it. So the list's
// text is the only state, and answers survive a restart with it.

const COMMON_QUANTITIES = [1, 2, 3, 4, 5, 6, 10, 12];

export const createQuestion = (type, message, choices = []) => ({
  type,
  message,
  choices,
});

export const createChoice = (label, entry, changes) => ({
  label,
  text: formatEntry({ ...entry, ...changes }),
});

export const askReading = (entry, readings) =>
  readings.length === 0
    ? createQuestion('unreadable', 'Size and quantity are not clear')
    : createQuestion(
        'reading',
        readings.length === 1
          ? 'Is this what you meant?'
          : 'Which did you mean?',
        readings.map(({ items }) =>
          createChoice(describeItems(items) || entry.design.designNo, entry, {
            items,
          }),
        ),
      );

const askSize = entry => {
  const { design, items } = entry;
  const orderableSizes = getOrderableSizes(design);
  const item = items.find(({ size }) => !orderableSizes.includes(size));
  if (!item) {
    return null;
  }
  const chooseSize = (label, size) =>
    createChoice(label, entry, {
      items: items.map(other => (other === item ? { ...item, size } : other)),
    });
  if (design.sizes.length === 0) {
    return createQuestion(
      'size',
      'This design comes in one size',
      items.length === 1 ? [chooseSize('Order without a size', null)] : [],
    );
  }
  return createQuestion(
    'size',
    item.size === null
      ? 'Choose a size'
      : `No size ${item.size}. Choose another`,
    design.sizes.map(size => chooseSize(size, size)),
  );
};

const askQuantity = entry => {
  const { items } = entry;
  if (items.some(({ qty }) => qty === null)) {
    return createQuestion(
      'quantity',
      items.length === 1 ? 'How many pieces?' : 'How many of each size?',
      COMMON_QUANTITIES.map(qty =>
        createChoice(String(qty), entry, {
          items: items.map(({ size }) => ({ size, qty })),
        }),
      ),
    );
  }
  const isValid = ({ qty }) =>
    Number.isInteger(qty) && qty >= 1 && qty <= MAX_QTY;
  return items.every(isValid)
    ? null
    : createQuestion('limit', `Order from 1 to ${MAX_QTY} pieces`);
};

const askRemark = entry => {
  const { remark, unknownText } = entry;
  if (unknownText) {
    return createQuestion('remark', `Is “${unknownText}” a remark?`, [
      createChoice('Send as remark', entry, {
        unknownText: '',
        remark: `${unknownText} ${remark}`.trim(),
      }),
      createChoice('Leave it out', entry, { unknownText: '' }),
    ]);
  }
  return remark.length > MAX_REMARK_LENGTH
    ? createQuestion(
        'limit',
        `A remark has at most ${MAX_REMARK_LENGTH} characters`,
      )
    : null;
};

/** Returns the next question about an entry with one reading, or null. */
export const findQuestion = entry =>
  askSize(entry) ?? askQuantity(entry) ?? askRemark(entry);
