import { colors } from '../../constants/colors';
import { PAGE_LAYOUT as layout } from './paginate';

// The design uses rules and type only, as iOS before 16.4 prints no backgrounds.
export const QUOTATION_CSS = `
@page { size: A4; margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  font: 11px/15px -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  color: ${colors.text};
  background: ${colors.white};
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: none;
}
.page {
  display: flex;
  flex-direction: column;
  height: ${layout.pageHeight}px;
  padding: ${layout.pagePadding}px 44px 0;
  overflow: hidden;
}
.page + .page { page-break-before: always; }
.split { display: flex; justify-content: space-between; }
.split > :last-child { flex: none; margin-left: 32px; }
.muted { color: ${colors.textSecondary}; }
.number { text-align: right; white-space: nowrap; }
.label, th {
  font-size: 9px;
  font-weight: 600;
  letter-spacing: 0.9px;
  text-transform: uppercase;
  color: ${colors.goldText};
}
h1, h2 { font-family: Georgia, 'Noto Serif', serif; font-weight: 400; color: ${colors.bar}; }
h1 { margin-bottom: 8px; font-size: 28px; line-height: 34px; }
h1.long { font-size: 17px; line-height: 21px; }
h2 { font-size: 15px; line-height: 34px; letter-spacing: 3px; text-transform: uppercase; }
.letterhead { display: flex; flex: none; flex-direction: column; height: ${layout.letterheadHeight}px; }
.letterhead > :first-child { flex: 1; overflow: hidden; }
.details { padding: 12px 0 18px; border-top: 1px solid ${colors.goldBadge}; }
.details .value { font-size: 13px; line-height: 18px; font-weight: 600; }
.details .split > * + * { margin-left: 32px; }
.running-header { flex: none; height: ${layout.runningHeaderHeight}px; }
table { width: 100%; table-layout: fixed; border-spacing: 0; }
th { height: ${layout.tableHeaderHeight}px; text-align: left; border-bottom: 1.5px solid ${colors.bar}; }
td { height: ${layout.rowHeight}px; border-bottom: 1px solid ${colors.border}; }
td img { display: block; width: 50px; height: 50px; border-radius: 6px; object-fit: cover; }
.design { max-height: ${layout.rowHeight - 2}px; padding-right: 8px; overflow: hidden; }
.design .long { font-size: 9.5px; line-height: 11px; }
.summary { flex: none; max-height: ${layout.summaryHeight}px; padding-top: 20px; }
.summary .label { margin-bottom: 4px; }
.notice { margin-top: 16px; }
.totals { width: 290px; }
.totals .split { padding: 4px 0; }
.total-amount { margin-top: 8px; padding-top: 10px; border-top: 1.5px solid ${colors.bar}; }
.total-amount strong { display: block; font-size: 22px; line-height: 28px; color: ${colors.bar}; }
footer { flex: none; height: ${layout.footerHeight}px; margin-top: auto; padding-top: 10px; font-size: 9px; }
`;
