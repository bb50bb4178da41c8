import { generatePDF } from 'react-native-html-to-pdf';
import { colors } from '../constants';
import { createTaskQueue } from '../utils/createTaskQueue';
import { moveToGeneratedPath } from './files';

const A4_POINTS = { width: 595, height: 842 };

// iOS defaults to cream paper, a 10 pt margin and no backgrounds.
const IOS_PAGE_OPTIONS = {
  bgColor: colors.white,
  padding: 0,
  shouldPrintBackgrounds: true,
};

// The library has one web view, so it converts one document at a time.
const enqueueConversion = createTaskQueue();

export const pdf = {
  createPdf: ({ html, fileName }) =>
    enqueueConversion(async () => {
      const { filePath } = await generatePDF({
        html,
        ...A4_POINTS,
        ...IOS_PAGE_OPTIONS,
      });
      // The library writes a temporary file with a random name.
      return moveToGeneratedPath(filePath, `${fileName}.pdf`);
    }),
};
