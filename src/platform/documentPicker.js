import { errorCodes, pick, types } from '@react-native-documents/picker';
import { createUploadFile } from './uploadFile';

// Mail and chat apps also label a CSV file as plain text or as an Excel 97 file.
const SPREADSHEET_TYPES = [
  types.csv,
  types.xlsx,
  types.xls,
  types.plainText,
].flat();

export const documentPicker = {
  pickSpreadsheet: async () => {
    try {
      const [{ uri, name, type }] = await pick({ type: SPREADSHEET_TYPES });
      return createUploadFile({ uri, name: name ?? 'spreadsheet', type });
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
