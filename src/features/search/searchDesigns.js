import sortBy from 'lodash/sortBy';
import { getNumberKey, getTerms } from './searchTerms';

// A shorter term is one typing error away from too many words.
const MIN_CORRECTED_TERM_LENGTH = 4;

const isPrefix = (term, word) => word.startsWith(term);

/** Allows one wrong, extra, missing or transposed character in `term`. */
const isPrefixWithTypo = (term, word) => {
  if (term.length < MIN_CORRECTED_TERM_LENGTH || isPrefix(term, word)) {
    return isPrefix(term, word);
  }
  const index = term.split('').findIndex((unit, i) => unit !== word[i]);
  const before = term.slice(0, index);
  const after = term.slice(index + 1);
  const correctedTerms = [
    before + word.charAt(index) + after,
    before + after,
    before + word.charAt(index) + term.slice(index),
    before + after.charAt(0) + term[index] + after.slice(1),
  ];
  return correctedTerms.some(correctedTerm => isPrefix(correctedTerm, word));
};

const filterByName = (designs, terms, isMatch) =>
  designs.filter(design => {
    const words = getTerms(design.name);
    return terms.every(term => words.some(word => isMatch(term, word)));
  });

const filterByNumber = (designs, searchKey) =>
  sortBy(
    designs
      .map(design => ({ design, key: getNumberKey(design.designNo) }))
      .filter(({ key }) => key.includes(searchKey)),
    [({ key }) => !key.startsWith(searchKey), 'key.length', 'key'],
  ).map(({ design }) => design);

/**
 * Searches `designs` on the phone, in the server's order: numbers that start
 * with `searchText`, shortest first; numbers that contain it; names with every
 * term as a word prefix; and only if nothing matched, names with a typing error.
 */
export const searchDesigns = (designs, searchText) => {
  const terms = getTerms(searchText);
  if (terms.length === 0) {
    return [];
  }
  const matches = new Set([
    ...filterByNumber(designs, getNumberKey(searchText)),
    ...filterByName(designs, terms, isPrefix),
  ]);
  return matches.size > 0
    ? [...matches]
    : filterByName(designs, terms, isPrefixWithTypo);
};
