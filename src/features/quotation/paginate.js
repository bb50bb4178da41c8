/**
 * Heights in CSS pixels. iOS does not repeat table headers, so the pages are
 * split here and every block has a fixed height. WebKit fits 1,052 pixels on A4
 * and Chromium 1,122.
 */
export const PAGE_LAYOUT = {
  pageHeight: 1022,
  pagePadding: 48,
  letterheadHeight: 172,
  runningHeaderHeight: 48,
  tableHeaderHeight: 32,
  rowHeight: 62,
  summaryHeight: 200,
  footerHeight: 26,
};

const getRowCapacity = (pageIndex, reservedHeight) => {
  const layout = PAGE_LAYOUT;
  const availableHeight =
    layout.pageHeight -
    layout.pagePadding -
    (pageIndex === 0 ? layout.letterheadHeight : layout.runningHeaderHeight) -
    layout.tableHeaderHeight -
    layout.footerHeight -
    reservedHeight;
  return Math.floor(availableHeight / layout.rowHeight);
};

/** Splits `rows` into pages. The last has a row and room for the summary. */
export const paginateRows = rows => {
  const pages = [];
  let remainingRows = rows;
  while (
    remainingRows.length >
    getRowCapacity(pages.length, PAGE_LAYOUT.summaryHeight)
  ) {
    const rowCount = Math.min(
      getRowCapacity(pages.length, 0),
      remainingRows.length - 1,
    );
    pages.push(remainingRows.slice(0, rowCount));
    remainingRows = remainingRows.slice(rowCount);
  }
  return [...pages, remainingRows];
};
