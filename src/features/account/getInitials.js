import words from 'lodash/words';

/** Returns the first letters of the first two words, in any script. */
export const getInitials = name =>
  words(name)
    .slice(0, 2)
    .map(([firstLetter]) => firstLetter.toUpperCase())
    .join('');
