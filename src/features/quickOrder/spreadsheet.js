import sum from 'lodash/sum';
import {
  COUNT_UNIT,
  createPattern,
  INCH_UNIT,
  NUMBER,
  PIECE_UNIT,
  QUANTITY_LABEL,
  REMARK_LABEL,
  SIZE_LABEL,
} from './vocabulary';

const DELIMITERS = ['\t', '|', ';', ','];
const CODE_SUFFIX = '[ _]?(no|number|code|id|#)';

// In order of preference: beside "Design", "Item" is a serial number or a name.
const DESIGN_HEADINGS = [
  `^((design|style|item|product|article|model)${CODE_SUFFIX}|code|sku)$`,
  '^(design|style)$',
  '^(item|product|article|model)$',
].map(source => createPattern(source));
const SIZE_HEADING = createPattern(`^(\\w+ )?(${SIZE_LABEL})$`);
const QUANTITY_HEADING = createPattern(
  `^(order |no\\.? of )?(${QUANTITY_LABEL}|${PIECE_UNIT})$`,
);
const REMARK_HEADING = createPattern(
  `^(\\w+ )?(${REMARK_LABEL}|instructions?|colou?r|tone|finish|polish)$`,
);
const UNIT_HEADING = /^(units?|uom)$/i;
const PURITY_HEADING = /^(purity|karat|kt)$/i;
const UNIT_CELL = createPattern(`^(${COUNT_UNIT})\\.?$`);
const MATRIX_HEADING = createPattern(
  `^(?:(?:${SIZE_LABEL}) ?)?(${NUMBER}(?: ?(?:${INCH_UNIT}))?)$`,
);
const EMPTY_CELL = /^(-*|n\/?a|none)$/i;

const splitCells = (line, delimiter) => {
  const cellPattern = new RegExp(
    `[${delimiter}](?: *"((?:[^"]|"")*)" *(?=[${delimiter}]|$)|([^${delimiter}]*))`,
    'g',
  );
  return [...`${delimiter}${line}`.matchAll(cellPattern)].map(
    ([, quoted, plain]) => (quoted?.replace(/""/g, '"') ?? plain).trim(),
  );
};

/** Returns the column layout that `line` declares, or null if it is no header. */
export const parseHeader = line => {
  const delimiter = DELIMITERS.find(candidate => line.includes(candidate));
  if (!delimiter) {
    return null;
  }
  const headings = splitCells(line, delimiter).map(cell =>
    cell.replace(/[.:]$/, ''),
  );
  const designIndex = DESIGN_HEADINGS.map(pattern =>
    headings.findIndex(heading => pattern.test(heading)),
  ).find(index => index >= 0);
  return designIndex === undefined
    ? null
    : { delimiter, headings, designIndex };
};

/**
 * Rewrites a table row as labelled text, such as "R-101 size 14 x 6", without
 * the columns that do not affect the order. Returns null if `line` does not fit
 * `header`.
 */
export const labelRow = (line, { delimiter, headings, designIndex }) => {
  const cells = splitCells(line, delimiter);
  // Chat apps trim the empty trailing cells of tab-separated rows.
  const minCellCount = delimiter === '\t' ? 2 : headings.length;
  if (
    cells.length < minCellCount ||
    cells.length > headings.length ||
    !cells[designIndex]
  ) {
    return null;
  }
  const labelCells = (headingPattern, formatCell) =>
    cells.flatMap((cell, index) => {
      const match = headings[index].match(headingPattern);
      return match && !EMPTY_CELL.test(cell) ? formatCell(cell, match) : [];
    });
  const matrixParts = labelCells(MATRIX_HEADING, (cell, [, size]) =>
    cell === '0' ? [] : `size ${size} x ${cell}`,
  );
  // Beside one column per size, a quantity column holds the row's total. A total
  // that differs stays in the entry, which then cannot be read as certain.
  const matrixTotal = sum(labelCells(MATRIX_HEADING, cell => Number(cell)));
  const isMatrixTotal = cell =>
    matrixParts.length > 0 && Number(cell) === matrixTotal;
  const remark = labelCells(REMARK_HEADING, cell => cell).join(', ');
  return [
    cells[designIndex],
    ...labelCells(SIZE_HEADING, cell => `size ${cell}`),
    ...(matrixParts.length > 0 ? [matrixParts.join(', ')] : []),
    ...labelCells(QUANTITY_HEADING, cell =>
      UNIT_CELL.test(cell) || isMatrixTotal(cell) ? [] : `x ${cell}`,
    ),
    ...labelCells(UNIT_HEADING, cell => (UNIT_CELL.test(cell) ? cell : [])),
    // A purity other than the design's becomes a question.
    ...labelCells(PURITY_HEADING, cell => {
      const [, karat] = cell.match(/^(\d{1,2}) ?(?:kt?)?$/i) ?? [];
      return karat ? `${karat}K` : [];
    }),
    ...(remark ? [`remark: ${remark}`] : []),
  ].join(' ');
};
