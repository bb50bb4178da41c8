import { normaliseText } from './normaliseText';
import { labelRow, parseHeader } from './spreadsheet';
import {
  COUNT_UNIT,
  createPattern,
  QUANTITY_LABEL,
  REMARK_LABEL,
  SIZE_LABEL,
} from './vocabulary';

const DATE = '\\d{1,4}[/.-]\\d{1,2}(?:[/.-]\\d{2,4})?';
const TIME = '\\d{1,2}[:.]\\d{2}(?::\\d{2})?(?: ?[ap]\\.?m\\.?)?';
const TIMESTAMP = `(?:${DATE},? ${TIME}|${TIME}(?:,? ${DATE})?)`;
// WhatsApp writes "[date, time] Sender: " or "date, time - Sender: ", and
// Telegram writes "Sender, [date time]" on a line of its own.
const CHAT_PREFIX = createPattern(
  `^(?:\\[${TIMESTAMP}\\]|${DATE},? ${TIME} -) *(?:(?![^:]*[a-z]-?\\d)[^:]{1,40}:)?` +
    `|^[^,]{1,40}, \\[${TIMESTAMP}\\]$`,
);
const LIST_MARKER = /^(?:[-*•·◦▪●○>]+|\(?\d{1,3}(?:\.?\)|\.(?!\d)))\s*/;
const REMARK_START = createPattern(`\\b(?:${REMARK_LABEL}) ?:`);
const REMARK_ROW = createPattern(`^(?:${REMARK_LABEL}) ?:`);
const NEXT_DESIGN = createPattern(
  `\\s?(?:[,;&+]|\\band\\b)\\s?(?!(?:x|${SIZE_LABEL}|${QUANTITY_LABEL})\\d|(?:${SIZE_LABEL}|${QUANTITY_LABEL})-)(?=[a-z]+-?\\d)`,
);
const DESIGN_NUMBER = /[a-z]-?\d/i;
const SIZE_ROW = createPattern(
  `^(?:(?:${SIZE_LABEL})(?![a-z]).*\\d|\\d{1,2}(?:\\.\\d+)? *[x×*=:-] *\\d{1,3}(?!\\d))`,
);
const QUANTITY_ROW = createPattern(
  `^(?:(?:${QUANTITY_LABEL})\\W+\\d+(?: ?(?:${COUNT_UNIT}))?|\\d+ ?(?:${COUNT_UNIT}))$`,
);

const removePrefixes = line =>
  line.trim().replace(CHAT_PREFIX, '').trim().replace(LIST_MARKER, '');

/** Returns the text before "remark:" and the text after it. */
export const splitRemark = entry => {
  const match = entry.match(REMARK_START);
  return match
    ? [
        entry.slice(0, match.index),
        entry.slice(match.index + match[0].length).trim(),
      ]
    : [entry, ''];
};

/** Splits "R-101 x 2, E-301 x 3" at each design number outside the remark. */
const splitDesigns = line => {
  const [body] = splitRemark(line);
  const entries = [];
  body.split(NEXT_DESIGN).forEach(part => {
    // What precedes the first design number is a quantity or a serial number.
    if (entries.length === 1 && /^\d{1,2}$/.test(entries[0])) {
      entries[0] += `, ${part}`;
    } else {
      entries.push(part);
    }
  });
  entries[entries.length - 1] += line.slice(body.length);
  return entries.filter(Boolean);
};

const isDetailRow = line =>
  (SIZE_ROW.test(line) || QUANTITY_ROW.test(line)) &&
  !DESIGN_NUMBER.test(line.replace(createPattern(`x|${SIZE_LABEL}`, 'g'), ''));

const continuesEntry = (line, entry = '') =>
  (isDetailRow(line) || REMARK_ROW.test(line)) &&
  DESIGN_NUMBER.test(entry) &&
  !REMARK_START.test(entry);

/**
 * Splits pasted text into entries: one string per design, without chat
 * prefixes, list markers, table headers and blank lines.
 */
export const splitList = text => {
  const entries = [];
  let header = null;
  normaliseText(text)
    .split('\n')
    .forEach(rawLine => {
      const nextHeader = parseHeader(rawLine);
      if (nextHeader) {
        header = nextHeader;
        return;
      }
      const tableRow = header && labelRow(rawLine, header);
      const line = tableRow ?? removePrefixes(rawLine);
      if (/^[\s,;|:=_-]*$/.test(line)) {
        return;
      }
      if (!tableRow && continuesEntry(line, entries[entries.length - 1])) {
        entries[entries.length - 1] += `, ${line}`;
      } else {
        entries.push(...splitDesigns(line));
      }
    });
  return entries;
};
