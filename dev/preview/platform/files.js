import { recordDeviceEvent } from './deviceEvents';
import { loadImage } from './imageCache';
import { downloadFile, showShareSheet } from './systemUi';

const textByPath = new Map();

export const readTextFile = path => {
  if (!textByPath.has(path)) {
    throw new Error(`No generated file at ${path}.`);
  }
  return textByPath.get(path);
};

const writeTextFile = async ({ fileName, text }) => {
  const path = `/generated/${crypto.randomUUID()}/${fileName}`;
  textByPath.set(path, text);
  return path;
};

// A PDF is kept as its HTML, which a browser can open and print.
const toBrowserFile = path =>
  new File(
    [readTextFile(path)],
    path
      .split('/')
      .pop()
      .replace(/\.pdf$/, '.html'),
  );

const fetchDataUri = async url => {
  const blob = await (await fetch(await loadImage(url))).blob();
  return new Promise(resolve => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.readAsDataURL(blob);
  });
};

export const pdf = {
  createPdf: ({ html, fileName }) =>
    writeTextFile({
      fileName: `${fileName}.pdf`,
      text: html,
    }),
};

export const files = {
  writeTextFile,
  fetchDataUri,
  shareFile: async file => {
    recordDeviceEvent('share', { ...file, text: readTextFile(file.path) });
    await showShareSheet(toBrowserFile(file.path));
  },
  saveFile: async file => {
    recordDeviceEvent('save', { ...file, text: readTextFile(file.path) });
    downloadFile(toBrowserFile(file.path));
    return true;
  },
  deleteGeneratedFiles: async () => {
    recordDeviceEvent('deleteGeneratedFiles');
    textByPath.clear();
  },
};
