import maxBy from 'lodash/maxBy';
import { findWords, foldText, getNumberKey, getTerms } from './searchTerms';

/** Returns the length of the longest prefix of `text` whose key fits in `keyLength`. */
const measurePrefix = (text, keyLength) => {
  let length = 0;
  while (
    length < text.length &&
    getNumberKey(text.slice(0, length + 1)).length <= keyLength
  ) {
    length += 1;
  }
  return length;
};

/** Returns the `[start, end]` range of `searchText` in `designNo`, ignoring separators. */
const findDesignNoRanges = (designNo, searchText) => {
  const searchKey = getNumberKey(searchText);
  const keyIndex = getNumberKey(designNo).indexOf(searchKey);
  if (searchKey === '' || keyIndex === -1) {
    return [];
  }
  const lastKeyIndex = keyIndex + searchKey.length - 1;
  return [
    [
      measurePrefix(designNo, keyIndex),
      measurePrefix(designNo, lastKeyIndex) + 1,
    ],
  ];
};

/** Returns the `[start, end]` range of each word prefix of `name` that is a term of `searchText`. */
const findNameRanges = (name, searchText) => {
  const terms = getTerms(searchText);
  return findWords(name).flatMap(({ word, index }) => {
    const longestTerm = maxBy(
      terms.filter(term => foldText(word).startsWith(term)),
      'length',
    );
    return longestTerm
      ? [[index, index + measurePrefix(word, longestTerm.length)]]
      : [];
  });
};

/**
 * Returns the ranges to highlight in a design's `designNo` and `name`. A match
 * of the number leaves the name plain, as "r-10" does not mean the R of "Ring".
 */
export const findMatchRanges = ({ designNo, name }, searchText) => {
  const designNoRanges = findDesignNoRanges(designNo, searchText);
  return {
    designNo: designNoRanges,
    name: designNoRanges.length > 0 ? [] : findNameRanges(name, searchText),
  };
};
