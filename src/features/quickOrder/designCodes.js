import { MAX_CODE_LENGTH } from '../scanner/lookupLimits';
import { splitRemark } from './splitList';
import {
  COUNT_UNIT,
  createPattern,
  FILLER_WORDS,
  INCH_UNIT,
  NUMBER,
  QUANTITY_LABEL,
  SIZE_LABEL,
  WEIGHT_OR_PURITY_UNIT,
} from './vocabulary';

// Forty sizes and a remark fit; the cost of reading grows faster than the length.
const MAX_ENTRY_LENGTH = 1500;

const LABEL = `${SIZE_LABEL}|${QUANTITY_LABEL}`;
const WORD = /[a-z\d]+(?:[-/._][a-z\d]+)*/gi;
const KEYWORD = createPattern(
  `^(?:x|${LABEL}|${COUNT_UNIT}|${FILLER_WORDS.join('|')})$`,
);
const MEASUREMENT = createPattern(
  `^(?:(?:x|(?:${LABEL})-?)?${NUMBER}(?:[x/-]${NUMBER})*` +
    `(?:x|${COUNT_UNIT}|${INCH_UNIT}|${WEIGHT_OR_PURITY_UNIT})?)$`,
);
const STARTS_WITH_UNIT = createPattern(`^ *(?:${COUNT_UNIT})(?![a-z])`);
const PHRASE_END = createPattern(`[\\t,;|:=×*]| (?:x|-|${LABEL})(?![a-z])|$`);
const QUANTITY_SUFFIX = createPattern(
  `^(.*\\d)(?:x\\d+(?:${COUNT_UNIT})?|-\\d+(?:${COUNT_UNIT}))$`,
);
const NUMERIC_SUFFIX = /^([^a-z]*[a-z].*?\d)[-/]\d[\d./x-]*$/i;

const createCandidate = (text, start, flags) => ({
  code: text.toUpperCase(),
  start,
  end: start + text.length,
  ...flags,
});

/** Handles "R-101", also with a quantity attached: "R-101x6", "R-101-6". */
const findAlphanumericCandidates = words => {
  const word = words.find(
    ({ text, start }) =>
      /\d/.test(text) &&
      /[a-z]/i.test(text) &&
      (!MEASUREMENT.test(text) || (start === 0 && /^x/i.test(text))),
  );
  if (!word) {
    return null;
  }
  const [, beforeQuantity] = word.text.match(QUANTITY_SUFFIX) ?? [];
  const [, beforeNumber] = word.text.match(NUMERIC_SUFFIX) ?? [];
  return [
    createCandidate(word.text, word.start),
    beforeQuantity && createCandidate(beforeQuantity, word.start),
    // The suffix may as well name a variant that the catalogue lacks.
    beforeNumber &&
      createCandidate(beforeNumber, word.start, { isUncertain: true }),
  ].filter(Boolean);
};

/** Handles "R 101" and "00123". */
const findNumericCandidates = (words, body) => {
  const index = words.findIndex(
    ({ text, start }) =>
      /^\d{3}/.test(text) &&
      !STARTS_WITH_UNIT.test(body.slice(start + text.length)),
  );
  if (index < 0) {
    return null;
  }
  const { text, start } = words[index];
  const prefix = words[index - 1];
  if (!prefix || /\d/.test(prefix.text)) {
    return [createCandidate(text, start)];
  }
  if (KEYWORD.test(prefix.text) && prefix.start > 0) {
    return FILLER_WORDS.includes(prefix.text.toLowerCase())
      ? [createCandidate(text, start)]
      : null;
  }
  return [
    createCandidate(
      body.slice(prefix.start, start + text.length),
      prefix.start,
    ),
    createCandidate(text, start),
  ];
};

/** Handles "LOTUS", "12" and "R 12". */
const findLeadingCandidates = ([first, second], body) => {
  if (!first) {
    return [];
  }
  const isSpacedCode =
    /^[a-z]{1,3}$/i.test(first.text) && /^\d+$/.test(second?.text ?? '');
  return [
    isSpacedCode &&
      createCandidate(
        body.slice(first.start, second.start + second.text.length),
        first.start,
      ),
    createCandidate(first.text, first.start),
  ].filter(Boolean);
};

/**
 * Returns the spans of `entry` that may be its design number, most likely
 * first, as `{code, start, end, isExactOnly?, isUncertain?}`.
 */
export const findCodeCandidates = entry => {
  if (entry.length > MAX_ENTRY_LENGTH) {
    return [];
  }
  const [body] = splitRemark(entry);
  const words = [...body.matchAll(WORD)].map(match => ({
    text: match[0],
    start: match.index,
  }));
  // A design number may hold spaces or any script, so the text before the first
  // label is a candidate too.
  const phrase = body.slice(0, body.search(PHRASE_END)).trimEnd();
  return [
    createCandidate(phrase, 0, { isExactOnly: true }),
    ...(findAlphanumericCandidates(words) ??
      findNumericCandidates(words, body) ??
      findLeadingCandidates(words, body)),
    createCandidate(phrase, 0, { isUncertain: true }),
  ].filter(({ code }) => code.length > 0 && code.length <= MAX_CODE_LENGTH);
};

const countDigitGroups = code => code.match(/\d+/g)?.length ?? 0;

/**
 * Returns the first candidate that names a design, with that `design`. The
 * lookup ignores separators, so "R-101 2" also finds R-1012: a match that joins
 * separate numbers is rejected.
 */
export const matchCandidate = (candidates, designsByCode) =>
  candidates
    .map(candidate => ({
      ...candidate,
      design: designsByCode.get(candidate.code),
    }))
    .find(
      ({ code, design, isExactOnly }) =>
        design &&
        (isExactOnly
          ? code === design.designNo
          : countDigitGroups(code) <= countDigitGroups(design.designNo)),
    );
