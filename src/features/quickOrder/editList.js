import { formatEntry } from './formatEntry';
import { REPEAT_MARKERS } from './vocabulary';

export const isUnresolved = row =>
  row.status !== 'ready' && row.status !== 'skipped';

/** Returns the list's text with each row's text replaced by `getText(row, index)`. */
export const rewriteList = (rows, getText) =>
  rows.map(getText).filter(Boolean).join('\n');

/**
 * Returns the text that stays in the list after its ready rows are added. A
 * repeat is marked, or it would become ready once its original has left.
 */
export const getUnresolvedText = rows =>
  rewriteList(rows.filter(isUnresolved), row =>
    row.question?.type === 'duplicate'
      ? formatEntry({ ...row, repeatMarker: REPEAT_MARKERS.unconfirmed })
      : row.text,
  );

/**
 * Returns `text` with `qty` more pieces (or fewer, if negative) of a scanned
 * design and size. Repeated scans share one line; other lines are untouched.
 */
export const addScannedPieces = (text, { design, size, qty }) => {
  const formatLine = lineQty =>
    formatEntry({ design, items: [{ size, qty: lineQty }] });
  const getQuantity = line => Number(line.match(/ x (\d+)$/)?.[1] ?? 0);
  const lines = text.trim() ? text.trimEnd().split('\n') : [];
  const index = lines.findIndex(line => line === formatLine(getQuantity(line)));
  const total = qty + (index < 0 ? 0 : getQuantity(lines[index]));
  const replacement = total > 0 ? [formatLine(total)] : [];
  lines.splice(index < 0 ? lines.length : index, 1, ...replacement);
  return lines.join('\n');
};

/** Returns the ready rows as the items that `addToCart` takes. */
export const getReadyItems = rows =>
  rows
    .filter(row => row.status === 'ready')
    .flatMap(({ design, items, remark }) =>
      items.map(item => ({ ...item, design, remark })),
    );

/** Returns the list's text after the first choice of every question of `type`. */
export const answerAll = (rows, type) =>
  rewriteList(rows, row =>
    row.question?.type === type ? row.question.choices[0].text : row.text,
  );
