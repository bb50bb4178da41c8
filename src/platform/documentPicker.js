import {
  errorCodes,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';
import { moveToGeneratedPath } from './files';
import { createUploadFile } from './uploadFile';

// Mail and chat apps also label a CSV file as plain text or as an Excel 97 file.
const SPREADSHEET_TYPES = [
  types.csv,
  types.xlsx,
  types.xls,
  types.plainText,
].flat();

const LOCAL_FILE_NAME = 'spreadsheet';

// An import uploads the file again after its report has been read, and iOS may
// have deleted the picker's temporary file by then.
const createLocalCopy = async uri => {
  const [{ status, localUri, copyError }] = await keepLocalCopy({
    files: [{ uri, fileName: LOCAL_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (status !== 'success') {
    throw new Error(`keepLocalCopy failed for ${uri}: ${copyError}`);
  }
  const copyPath = decodeURIComponent(localUri.replace('file://', ''));
  return `file://${await moveToGeneratedPath(copyPath, LOCAL_FILE_NAME)}`;
};

export const documentPicker = {
  pickSpreadsheet: async () => {
    try {
      const [{ uri, name, type }] = await pick({ type: SPREADSHEET_TYPES });
      return createUploadFile({
        uri: await createLocalCopy(uri),
        name: name ?? LOCAL_FILE_NAME,
        type,
      });
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
