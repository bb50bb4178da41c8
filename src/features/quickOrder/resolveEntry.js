import { findCodeCandidates, matchCandidate } from './designCodes';
import { askReading, findQuestion } from './questions';
import { listReadings } from './readings';
import { splitRemark } from './splitList';
import { tokeniseDetails } from './tokenise';

const BARE_NUMBER = /^\s*\d+[\s,;|:-]*$/;
// "14:30", "16/01" and "500/-" also read as sizes and quantities.
const TIME_DATE_OR_PRICE = /\b\d{1,2}:[0-5]\d\b|\b\d{1,2}[/-]0\d\b|\d ?\/[-=]/;
const TOTAL_ROW = /^[\s,;|]*(grand |sub ?)?total\b/i;

/** Reads the sizes and quantities on both sides of the design number. */
const readDetails = (body, { start, end, design, isUncertain = false }) => {
  const [before, after] = [body.slice(0, start), body.slice(end)];
  const details = tokeniseDetails(`${before} ${after}`, design);
  if (!BARE_NUMBER.test(before)) {
    return { details, isUncertain };
  }
  // "2 R-101" starts with a serial number if a quantity follows, and may start
  // with either otherwise.
  const detailsAfter = tokeniseDetails(after, design);
  return detailsAfter.values.some(value => value.role !== 'size')
    ? { details: detailsAfter, isUncertain }
    : { details, isUncertain: true };
};

const resolveUnmatched = (text, candidates) => {
  if (!/\d/.test(text) || TOTAL_ROW.test(text)) {
    return { text, status: 'skipped' };
  }
  const candidate = candidates.find(({ isExactOnly }) => !isExactOnly);
  return { text, status: 'notFound', code: candidate?.code ?? text };
};

/**
 * Reads one entry. `designsByCode` maps each code looked up so far to its design
 * or null. The result's `status` is:
 * - pending: a lookup is outstanding;
 * - skipped: a greeting, heading or total;
 * - notFound: `code` names no design;
 * - question: `question` must be answered first;
 * - ready: `items` of `design` can be added, with `remark`.
 */
export const resolveEntry = (text, designsByCode) => {
  const candidates = findCodeCandidates(text);
  if (candidates.some(({ code }) => !designsByCode.has(code))) {
    return { text, status: 'pending' };
  }
  const match = matchCandidate(candidates, designsByCode);
  if (!match) {
    return resolveUnmatched(text, candidates);
  }
  const [body, remark] = splitRemark(text);
  const { details, isUncertain } = readDetails(body, match);
  const readings = listReadings(details, match.design);
  const isCertain =
    readings.length === 1 &&
    readings[0].isConventional &&
    !readings[0].hasAmbiguousQuantity &&
    !details.hasUnusedDozen &&
    !TIME_DATE_OR_PRICE.test(
      `${body.slice(0, match.start)} ${body.slice(match.end)}`,
    ) &&
    !isUncertain;
  const entry = {
    text,
    design: match.design,
    items: isCertain ? readings[0].items : [],
    remark,
    unknownText: details.unknownWords.join(' '),
    repeatMarker: details.repeatMarker,
  };
  const question = isCertain
    ? findQuestion(entry)
    : askReading(entry, readings);
  return question
    ? { ...entry, status: 'question', question }
    : { ...entry, status: 'ready' };
};
