import { object, string } from 'yup';

export const MAX_CUSTOMER_NAME_LENGTH = 60;
const MAX_MARKUP_PERCENT = 500;
const MARKUP_MESSAGE = `Enter a percentage from 0 to ${MAX_MARKUP_PERCENT}, with at most 2 decimals`;

export const quotationOptionsSchema = object({
  customerName: string().trim().max(MAX_CUSTOMER_NAME_LENGTH),
  // Some regions' decimal keypads have a comma instead of a point.
  markupPercent: string()
    .trim()
    .transform(text => text.replace(',', '.'))
    .matches(/^(\d+(\.\d{0,2})?|\.\d{1,2})?$/, MARKUP_MESSAGE)
    .test('max', MARKUP_MESSAGE, text => Number(text) <= MAX_MARKUP_PERCENT),
});
