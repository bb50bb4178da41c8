import escape from 'lodash/escape';
import {
  formatAmount,
  formatDate,
  formatSize,
  formatWeight,
} from '../../utils/format';
import { calculateLineWeight } from '../pricing/pricing';
import { paginateRows } from './paginate';
import { QUOTATION_CSS } from './quotationStyles';

const ESTIMATE_NOTICE =
  'All amounts are estimates, before tax. The final amount depends on the ' +
  'finished weight and the metal rate, and is stated on the invoice.';

// Longer names are set smaller, so that they fit their fixed-height blocks.
const LONG_BUSINESS_NAME_LENGTH = 34;
const LONG_DESIGN_NAME_LENGTH = 70;

class Markup {
  constructor(source) {
    this.source = source;
  }
}

const renderValue = value =>
  value instanceof Markup ? value.source : escape(value || '');

/** A template tag that escapes every value except nested `html` templates. */
const html = (strings, ...values) =>
  new Markup(
    strings.reduce(
      (source, string, index) =>
        source + [values[index - 1]].flat().map(renderValue).join('') + string,
    ),
  );

const joinParts = parts => parts.filter(Boolean).join(' · ');

const renderDetail = (label, value) => html`
  <div>
    <p class="label">${label}</p>
    <p class="value">${value}</p>
  </div>
`;

const renderLetterhead = ({ buyer, customerName, quoteNo, createdAt }) => {
  const isLong = buyer.businessName.length > LONG_BUSINESS_NAME_LENGTH;
  return html`
    <header class="letterhead">
      <div class="split">
        <div>
          <h1 class="${isLong && 'long'}">${buyer.businessName}</h1>
          <p>${joinParts([buyer.contactName, buyer.phone])}</p>
          <p class="muted">
            ${joinParts([buyer.email, buyer.taxId && `Tax ID ${buyer.taxId}`])}
          </p>
        </div>
        <h2>Quotation</h2>
      </div>
      <div class="details split">
        <div>${customerName && renderDetail('Prepared for', customerName)}</div>
        <div class="split number">
          ${renderDetail('Quote number', quoteNo)}
          ${renderDetail('Date', formatDate(createdAt))}
        </div>
      </div>
    </header>
  `;
};

const renderRunningHeader = ({ buyer, quoteNo, createdAt }) => html`
  <header class="running-header split">
    <strong>${buyer.businessName}</strong>
    <span class="muted">${quoteNo} · ${formatDate(createdAt)}</span>
  </header>
`;

const renderRow = ({ line, rowNumber, thumbnail }, currency) => {
  const formatLineWeight = weight =>
    formatWeight(calculateLineWeight(line.qty, weight));
  const isLong = line.name.length > LONG_DESIGN_NAME_LENGTH;
  return html`
    <tr>
      <td class="muted">${rowNumber}</td>
      <td>${thumbnail && html`<img alt="" src="${thumbnail}" />`}</td>
      <td>
        <div class="design">
          <p class="${isLong && 'long'}"><strong>${line.name}</strong></p>
          <p class="muted">
            ${joinParts([
              line.designNo,
              line.purity,
              line.size !== null && formatSize(line.size),
            ])}
          </p>
        </div>
      </td>
      <td class="number">${line.qty}</td>
      <td class="number">${formatLineWeight(line.grossWeight)}</td>
      <td class="number">${formatLineWeight(line.netWeight)}</td>
      <td class="number">
        <strong>${formatAmount(line.lineAmount, currency)}</strong>
      </td>
    </tr>
  `;
};

const renderTable = (rows, currency) => html`
  <table>
    <thead>
      <tr>
        <th style="width: 26px">#</th>
        <th style="width: 62px">Design</th>
        <th></th>
        <th class="number" style="width: 44px">Pieces</th>
        <th class="number" style="width: 84px">Gross wt</th>
        <th class="number" style="width: 84px">Net wt</th>
        <th class="number" style="width: 116px">Amount</th>
      </tr>
    </thead>
    <tbody>
      ${rows.map(row => renderRow(row, currency))}
    </tbody>
  </table>
`;

const renderTotal = (label, value) => html`
  <p class="split">
    <span class="muted">${label}</span><strong>${value}</strong>
  </p>
`;

const renderRate = ({ purity, ratePerGram }, currency) =>
  html`<p>${purity} at ${formatAmount(ratePerGram, currency)} per g</p>`;

const renderSummary = ({ totals, rates, currency }) => html`
  <div class="summary split">
    <div>
      <p class="label">Metal rates used</p>
      ${rates.map(rate => renderRate(rate, currency))}
      <p class="notice muted">${ESTIMATE_NOTICE}</p>
    </div>
    <div class="totals">
      ${renderTotal('Total pieces', totals.totalPieces)}
      ${renderTotal('Total gross weight', formatWeight(totals.totalGross))}
      ${renderTotal('Total net weight', formatWeight(totals.totalNet))}
      <p class="total-amount number">
        <span class="label">Estimated amount</span>
        <strong>${formatAmount(totals.totalAmount, currency)}</strong>
      </p>
    </div>
  </div>
`;

const renderPage = (quotation, rows, pageNumber, pageCount) => {
  const renderHeader =
    pageNumber === 1 ? renderLetterhead : renderRunningHeader;
  const isLast = pageNumber === pageCount;
  return html`
    <section class="page">
      ${renderHeader(quotation)} ${renderTable(rows, quotation.currency)}
      ${isLast && renderSummary(quotation)}
      <footer class="split muted">
        <span>${!isLast && 'Continued on the next page'}</span>
        <span>Page ${pageNumber} of ${pageCount}</span>
      </footer>
    </section>
  `;
};

/**
 * Returns the A4 document for `quotation`. `thumbnailsByUrl` holds data URIs,
 * because a link to an image would name the supplier's server.
 */
export const renderQuotationHtml = (quotation, thumbnailsByUrl) => {
  const pages = paginateRows(
    quotation.snapshot.map((line, index) => ({
      line,
      rowNumber: index + 1,
      thumbnail: thumbnailsByUrl.get(line.thumbnailUrl),
    })),
  );
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>Quotation ${quotation.quoteNo}</title>
        ${new Markup(`<style>${QUOTATION_CSS}</style>`)}
      </head>
      <body>
        ${pages.map((rows, index) =>
          renderPage(quotation, rows, index + 1, pages.length),
        )}
      </body>
    </html>`.source;
};
