// Regular expression sources for the words of an order list, in English, Hindi
// and Gujarati. They are matched against NFKC-normalised text, ignoring case.
export const SIZE_LABEL = 'sizes?|sz|length|साइज\u093c?|સાઇઝ|સાઈઝ';
export const QUANTITY_LABEL = 'quantity|qty|qnty';
export const REMARK_LABEL = 'remarks?|notes?|comments?';
export const PIECE_UNIT = 'pieces?|pcs?|nos|units?|nag|नग|पीस|નંગ';
export const PAIR_UNIT = 'pairs?|prs?|jodi';
export const DOZEN_UNIT = 'dozens?|doz';
export const INCH_UNIT = 'inches|inch|in|"|”';
export const WEIGHT_OR_PURITY_UNIT = 'grams?|gms?|g|kt|k|ct';
export const COUNT_UNIT = `${PIECE_UNIT}|${PAIR_UNIT}|${DOZEN_UNIT}`;
export const NUMBER = '\\d+(?:\\.\\d+)?';

/** The words that mark a line as repeating the design and size of another. */
export const REPEAT_MARKERS = { confirmed: 'more', unconfirmed: 'repeated' };

/** Words that never change what a line orders. */
export const FILLER_WORDS = (
  'please pls plz kindly send need want add also and of in for the design ' +
  'item code no number order thanks'
).split(' ');

export const createPattern = (source, flags = '') =>
  new RegExp(source, `i${flags}`);
