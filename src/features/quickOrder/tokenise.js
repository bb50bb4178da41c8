import escapeRegExp from 'lodash/escapeRegExp';
import memoize from 'lodash/memoize';
import {
  COUNT_UNIT,
  createPattern,
  DOZEN_UNIT,
  FILLER_WORDS,
  INCH_UNIT,
  NUMBER,
  PAIR_UNIT,
  QUANTITY_LABEL,
  REPEAT_MARKERS,
  SIZE_LABEL,
  WEIGHT_OR_PURITY_UNIT,
} from './vocabulary';

const WORD_END = '(?![a-z])';
const TOKEN_PATTERNS = [
  ['word', `${NUMBER} ?(?:${WEIGHT_OR_PURITY_UNIT})${WORD_END}`],
  // Each of these words is a filler on its own.
  ['word', `no (?:need|order|more)${WORD_END}`],
  ['space', `(?:one|free) size${WORD_END}|size (?:one size|free)${WORD_END}`],
  ['size', `${NUMBER} ?(?:${INCH_UNIT})${WORD_END}(?! size)`],
  ['number', NUMBER],
  ['sizeLabel', `(?:${SIZE_LABEL})${WORD_END}`],
  ['quantityLabel', `(?:${QUANTITY_LABEL})${WORD_END}`],
  ['unit', `(?:${COUNT_UNIT})${WORD_END}`],
  ['operator', `[×*]|x${WORD_END}`],
  ['each', `each${WORD_END}`],
  ['repeat', `(?:${Object.values(REPEAT_MARKERS).join('|')})${WORD_END}`],
  ['space', '[\\s,;|:=/&#()[\\]."\'!-]+'],
  ['word', '[a-z]+-?\\d+|[^\\s\\d,;|:=/&#()[\\]."!×*]+'],
].map(([type, source]) => [type, createPattern(`^(?:${source})`)]);

const PAIR = createPattern(`^(?:${PAIR_UNIT})$`);
const DOZEN = createPattern(`^(?:${DOZEN_UNIT})$`);
const PLAIN_NUMBER = createPattern(`^${NUMBER}$`);

/** Returns a pattern for the design's own name, or for a size such as "XL". */
const createLiteralPattern = memoize(text =>
  createPattern(`^${escapeRegExp(text)}(?![a-z\\d])`),
);

const splitTokens = (text, design) => {
  const patterns = [
    ...design.sizes
      .filter(size => !PLAIN_NUMBER.test(size))
      .sort((first, second) => second.length - first.length)
      .map(size => ['size', createLiteralPattern(size)]),
    ...[design.name, design.purity, design.category]
      .filter(description => !PLAIN_NUMBER.test(description))
      .map(description => ['space', createLiteralPattern(description)]),
    ...TOKEN_PATTERNS,
  ];
  const tokens = [];
  let remainder = text;
  while (remainder) {
    const input = remainder;
    const [type, pattern] = patterns.find(([, candidate]) =>
      candidate.test(input),
    );
    const [tokenText] = input.match(pattern);
    const followsDash = Boolean(tokens.at(-1)?.text.includes('-'));
    tokens.push({ type, text: tokenText, followsDash });
    remainder = input.slice(tokenText.length);
  }
  return tokens.filter(({ type }) => type !== 'space');
};

const isValue = token => token?.type === 'number' || token?.type === 'size';
const isFiller = ({ type, text }) =>
  type === 'word' && FILLER_WORDS.includes(text.toLowerCase());

/** Returns 'size' or 'qty' when the neighbouring tokens say which, else null. */
const getRole = (tokens, index) => {
  const { type, text } = tokens[index];
  const previous = tokens[index - 1];
  const next = tokens[index + 1];
  const isLabelledAfter = !isValue(tokens[index + 2]);
  if (type === 'size') {
    return 'size';
  }
  if (previous?.type === 'quantityLabel' || next?.type === 'unit') {
    return 'qty';
  }
  if (
    previous?.type === 'sizeLabel' ||
    (next?.type === 'sizeLabel' && isLabelledAfter)
  ) {
    return 'size';
  }
  const isMultiplier =
    (previous?.type === 'operator' && !isValue(tokens[index - 2])) ||
    (next?.type === 'operator' && !isValue(tokens[index + 2]));
  if (isMultiplier || (next?.type === 'quantityLabel' && isLabelledAfter)) {
    return 'qty';
  }
  return text.includes('.') ? 'size' : null;
};

/**
 * Reads the text around a design number. Returns its `values`, as `{text, role,
 * followsOperator, followsDash, followsWord, multiplier}`, the `unknownWords`,
 * the `repeatMarker`, and the flags `isEach`, `isInPairs` and `hasUnusedDozen`.
 */
export const tokeniseDetails = (text, design) => {
  const tokens = splitTokens(text, design)
    .filter(token => !isFiller(token))
    .map((token, index, all) =>
      token.type === 'word' && all[index - 1]?.type === 'sizeLabel'
        ? { ...token, type: 'size' }
        : token,
    );
  const filterTexts = type =>
    tokens.filter(token => token.type === type).map(token => token.text);
  return {
    values: tokens.flatMap((token, index) =>
      isValue(token)
        ? {
            text: token.text,
            role: getRole(tokens, index),
            followsOperator: tokens[index - 1]?.type === 'operator',
            followsDash: token.followsDash,
            followsWord: tokens[index - 1]?.type === 'word',
            multiplier: DOZEN.test(tokens[index + 1]?.text ?? '') ? 12 : 1,
          }
        : [],
    ),
    unknownWords: filterTexts('word'),
    isEach: filterTexts('each').length > 0,
    repeatMarker: filterTexts('repeat')[0]?.toLowerCase(),
    isInPairs: filterTexts('unit').some(unit => PAIR.test(unit)),
    hasUnusedDozen: tokens.some(
      (token, index) => DOZEN.test(token.text) && !isValue(tokens[index - 1]),
    ),
  };
};
