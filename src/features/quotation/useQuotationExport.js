import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';
import { useToast } from '../../components/common';
import { usePlatform } from '../../hooks/usePlatform';
import { keepQuotation } from './recentQuotations';

/**
 * Returns `{sharePdf, savePdf, errorMessage}` for the PDF at `path`. Either
 * action issues `quotation`, which keeps it among the recent ones.
 */
export const useQuotationExport = (quotation, path) => {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { files } = usePlatform();
  const [errorMessage, setErrorMessage] = useState(null);
  const isBusyRef = useRef(false);

  const createAction = (exportFile, failureMessage) => async () => {
    if (isBusyRef.current) {
      return;
    }
    isBusyRef.current = true;
    setErrorMessage(null);
    // Kept first, because the system may end the app behind the share sheet.
    dispatch(keepQuotation(quotation));
    try {
      await exportFile({ path, mimeType: 'application/pdf' });
    } catch {
      setErrorMessage(failureMessage);
    } finally {
      isBusyRef.current = false;
    }
  };

  return {
    errorMessage,
    sharePdf: createAction(
      file =>
        files.shareFile({ ...file, title: `Quotation ${quotation.quoteNo}` }),
      'The quotation could not be shared. Please try again.',
    ),
    savePdf: createAction(async file => {
      if (await files.saveFile(file)) {
        showToast({ message: 'Quotation saved' });
      }
    }, 'The quotation could not be saved. Please try again.'),
  };
};
