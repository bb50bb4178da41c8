const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

// Everything but white space and punctuation, so that any script forms words.
const WORD = /[^\s!-/:-@[-`{-~\u2010-\u2027]+/g;

/** Returns `text` in lower case and without accents. */
export const foldText = text =>
  text.normalize('NFD').replace(COMBINING_ACCENTS, '').toLowerCase();

/** Returns the words of `text` as `{word, index}`. */
export const findWords = text =>
  [...text.matchAll(WORD)].map(match => ({
    word: match[0],
    index: match.index,
  }));

export const getTerms = text => foldText(text).match(WORD) ?? [];

/** Returns the same key for "R-101", "r101" and "R 101". */
export const getNumberKey = text => getTerms(text).join('');
