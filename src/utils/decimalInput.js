import { string } from 'yup';

/** Phones set to many regions offer only a comma on their decimal keypad. */
export const parseDecimal = text => Number(text.replace(',', '.'));

/** The yup rule of a typed number from `min` to `max`. Its value stays a string. */
export const createDecimalRule = ({
  requiredMessage,
  decimalPlaces,
  example,
  min,
  max,
}) =>
  string()
    .trim()
    .test('decimal', (text, { createError }) => {
      const pattern = new RegExp(
        `^(?=.*\\d)\\d*([.,]\\d{0,${decimalPlaces}})?$`,
      );
      if (!text) {
        return createError({ message: requiredMessage });
      }
      if (!pattern.test(text)) {
        return createError({ message: `Enter a number such as ${example}` });
      }
      if (parseDecimal(text) < min) {
        return createError({ message: `Enter at least ${min}` });
      }
      return (
        parseDecimal(text) <= max ||
        createError({ message: `Enter at most ${max}` })
      );
    });
