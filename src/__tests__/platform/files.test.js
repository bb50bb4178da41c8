import { render, screen } from '@testing-library/react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { generatePDF } from 'react-native-html-to-pdf';
import Pdf from 'react-native-pdf';
import Share from 'react-native-share';
import { files } from '../../platform/files';
import { pdf } from '../../platform/pdf';
import PdfViewer from '../../platform/PdfViewer';

jest.mock('react-native-blob-util', () => ({
  config: jest.fn(),
  MediaCollection: { copyToMediaStore: jest.fn() },
  fs: {
    dirs: { CacheDir: '/cache' },
    exists: jest.fn(),
    mkdir: jest.fn(),
    mv: jest.fn(),
    readFile: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-pdf', () => () => null);
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-uuid', () => ({ v4: () => 'id' }));

const FILE = {
  path: '/cache/generated/id/Q-1.pdf',
  mimeType: 'application/pdf',
};

const emulateAndroid = apiLevel => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
};

const stubDownload = status =>
  BlobUtil.config.mockReturnValue({
    fetch: async () => ({
      info: () => ({ status, headers: { 'content-type': 'image/webp' } }),
      base64: () => 'AAAA',
    }),
  });

afterEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
});

describe('files', () => {
  test('writes text inside the generated directory, whatever the name holds', async () => {
    const path = await files.writeTextFile({
      fileName: '../Shah & Sons #1.csv',
      text: 'a,b',
    });

    expect(path).toBe('/cache/generated/id/..-Shah-Sons-1.csv');
    expect(BlobUtil.fs.mkdir).toHaveBeenCalledWith('/cache/generated/id');
    expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith(path, 'a,b', 'utf8');
  });

  test.each([
    [true, [['/cache/generated']]],
    [false, []],
  ])(
    'deletes the generated directory if it exists: %s',
    async (exists, calls) => {
      BlobUtil.fs.exists.mockResolvedValueOnce(exists);

      await files.deleteGeneratedFiles();

      expect(BlobUtil.fs.unlink.mock.calls).toEqual(calls);
    },
  );

  test('downloads an image as a data URI and keeps it', async () => {
    stubDownload(200);

    const dataUri = await files.fetchDataUri('/a');

    expect(dataUri).toBe('data:image/webp;base64,AAAA');
    expect(BlobUtil.fs.writeFile).toHaveBeenCalledWith(
      '/cache/generated/-a.txt',
      dataUri,
      'utf8',
    );
  });

  test('reads a kept data URI without a download', async () => {
    BlobUtil.fs.exists.mockResolvedValueOnce(true);
    BlobUtil.fs.readFile.mockResolvedValueOnce('data:kept');

    expect(await files.fetchDataUri('/a')).toBe('data:kept');
    expect(BlobUtil.config).not.toHaveBeenCalled();
  });

  test('rejects a download that returns an error page', async () => {
    stubDownload(404);

    await expect(files.fetchDataUri('/a')).rejects.toThrow('status 404');
  });

  test('shares a file URL and treats a dismissal as success', async () => {
    await files.shareFile({ ...FILE, title: 'Quotation' });

    expect(Share.open).toHaveBeenCalledWith({
      url: `file://${FILE.path}`,
      type: 'application/pdf',
      title: 'Quotation',
      subject: 'Quotation',
      failOnCancel: false,
    });
  });

  test('saves through the Files app on iOS', async () => {
    expect(await files.saveFile(FILE)).toBe(true);
    expect(Share.open).toHaveBeenCalledWith({
      url: `file://${FILE.path}`,
      saveToFiles: true,
    });
  });

  test('reports a cancelled save on iOS as not saved', async () => {
    Share.open.mockRejectedValueOnce({ code: 'CANCELLED' });

    expect(await files.saveFile(FILE)).toBe(false);
  });

  test('saves to Downloads on Android', async () => {
    emulateAndroid(34);

    expect(await files.saveFile(FILE)).toBe(true);
    expect(BlobUtil.MediaCollection.copyToMediaStore).toHaveBeenCalledWith(
      { name: 'Q-1.pdf', parentFolder: '', mimeType: 'application/pdf' },
      'Download',
      FILE.path,
    );
  });

  test('saves nothing on Android 9 when storage access is refused', async () => {
    emulateAndroid(28);
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');

    expect(await files.saveFile(FILE)).toBe(false);
    expect(BlobUtil.MediaCollection.copyToMediaStore).not.toHaveBeenCalled();
  });
});

describe('pdf', () => {
  test('prints on white A4 and moves the result to the given name', async () => {
    generatePDF.mockResolvedValue({ filePath: '/tmp/random.pdf' });

    const path = await pdf.createPdf({ html: '<p>1</p>', fileName: 'Q-1' });

    expect(generatePDF).toHaveBeenCalledWith({
      html: '<p>1</p>',
      width: 595,
      height: 842,
      bgColor: '#FFFFFF',
      padding: 0,
      shouldPrintBackgrounds: true,
    });
    expect(path).toBe(FILE.path);
    expect(BlobUtil.fs.mv).toHaveBeenCalledWith('/tmp/random.pdf', path);
  });

  test('converts one document at a time', async () => {
    const steps = [];
    generatePDF.mockImplementation(async ({ html }) => {
      steps.push(`start ${html}`);
      await Promise.resolve();
      steps.push(`end ${html}`);
      return { filePath: '/tmp/random.pdf' };
    });

    await Promise.all(
      ['a', 'b'].map(html => pdf.createPdf({ html, fileName: html })),
    );

    expect(steps).toEqual(['start a', 'end a', 'start b', 'end b']);
  });

  test('PdfViewer opens a local file with certificate checks on', () => {
    render(<PdfViewer path={FILE.path} />);

    expect(screen.UNSAFE_getByType(Pdf).props).toMatchObject({
      source: { uri: `file://${FILE.path}` },
      trustAllCerts: false,
    });
  });
});
