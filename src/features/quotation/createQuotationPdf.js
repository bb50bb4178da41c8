import chunk from 'lodash/chunk';
import uniq from 'lodash/uniq';
import { selectUser } from '../session/sessionSlice';
import { renderQuotationHtml } from './quotationHtml';

const MAX_CONCURRENT_DOWNLOADS = 12;

/** Resolves to the data URIs of the `urls` that could be loaded. */
const loadThumbnails = async (urls, fetchThumbnail) => {
  const thumbnailsByUrl = new Map();
  for (const batch of chunk(urls, MAX_CONCURRENT_DOWNLOADS)) {
    await Promise.allSettled(
      batch.map(async url =>
        thumbnailsByUrl.set(url, await fetchThumbnail(url)),
      ),
    );
  }
  return thumbnailsByUrl;
};

/**
 * Writes the PDF of `quotation`, and resolves to `{path, hasAllThumbnails}`.
 * Media URLs are immutable, so the same record gives the same document.
 */
export const createQuotationPdf =
  (quotation, getMediaUrl) =>
  async (dispatch, getState, { platform }) => {
    // Sign-out deletes the generated files, but not one that is written later.
    const requireSession = async () => {
      if (selectUser(getState())?.id !== quotation.userId) {
        await platform.files.deleteGeneratedFiles();
        throw new Error(`The session of user ${quotation.userId} has ended.`);
      }
    };
    const urls = uniq(quotation.snapshot.map(line => line.thumbnailUrl)).filter(
      Boolean,
    );
    const thumbnailsByUrl = await loadThumbnails(urls, url =>
      platform.files.fetchDataUri(getMediaUrl(url)),
    );
    await requireSession();
    const path = await platform.pdf.createPdf({
      html: renderQuotationHtml(quotation, thumbnailsByUrl),
      fileName: `Quotation-${quotation.quoteNo}`,
    });
    await requireSession();
    return { path, hasAllThumbnails: thumbnailsByUrl.size === urls.length };
  };
