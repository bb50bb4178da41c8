import { screen } from '@testing-library/react-native';
import {
  createFakeServer,
  dropRequests,
  HttpError,
  press,
  renderApp,
} from '../../support';

const IMPORT_ROUTE = 'POST /designs/import';
const FILE = { uri: 'file:///a.csv', name: 'a.csv', formDataValue: 'content' };
const ROW_ERROR = { row: 7, column: 'purity', message: '24K is not a purity.' };

const createReport = overrides => ({
  createdCount: 2,
  updatedCount: 1,
  errors: [],
  hasMoreErrors: false,
  newCollections: [],
  ignoredColumns: [],
  ...overrides,
});

const openImport = async (handleImport = () => createReport()) => {
  const server = createFakeServer();
  server.on(IMPORT_ROUTE, handleImport);
  const app = await renderApp({ server, user: server.admin });
  app.platform.documentPicker.pickSpreadsheet.mockResolvedValue(FILE);
  await press(/Import designs/);
  return app;
};

const getDryRunFlags = server =>
  server.getRequests(IMPORT_ROUTE).map(request => request.params.dryRun);

test('a file is checked first and imported only on request', async () => {
  const { server } = await openImport();

  await press('Choose a file');
  expect(getDryRunFlags(server)).toEqual([true]);
  await press('Import 3 designs');

  expect(getDryRunFlags(server)).toEqual([true, false]);
  expect(screen.getByText(/2 designs added and 1 design/)).toBeOnTheScreen();
});

test('errors are listed by row and column, and block the import', async () => {
  await openImport(() => createReport({ errors: [ROW_ERROR] }));

  await press('Choose a file');

  expect(screen.getByText('Row 7 · Purity')).toBeOnTheScreen();
  expect(screen.getByText(ROW_ERROR.message)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Import \d/ })).toBeNull();
});

test('the check names new collections and skipped columns', async () => {
  await openImport(() =>
    createReport({ newCollections: ['Diwali'], ignoredColumns: ['Karigar'] }),
  );

  await press('Choose a file');

  expect(screen.getByText('Diwali')).toBeOnTheScreen();
  expect(screen.getByText(/will be skipped: Karigar/)).toBeOnTheScreen();
});

test('errors that appear after the check are not shown as success', async () => {
  await openImport(({ params }) =>
    createReport({ errors: params.dryRun ? [] : [ROW_ERROR] }),
  );
  await press('Choose a file');

  await press('Import 3 designs');

  expect(screen.getByText('Row 7 · Purity')).toBeOnTheScreen();
  expect(screen.queryByText('Import complete')).toBeNull();
});

test("an unreadable file shows the server's reason", async () => {
  await openImport(() => {
    throw new HttpError(422, 'import_file_invalid', { file: 'No headings.' });
  });

  await press('Choose a file');

  expect(screen.getByText('No headings.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('a check that failed to connect is retried with the same file', async () => {
  const { server, platform } = await openImport();
  const restoreRoute = dropRequests(server, IMPORT_ROUTE);
  await press('Choose a file');

  restoreRoute();
  await press('Retry');

  expect(screen.getByText(/No problems found/)).toBeOnTheScreen();
  expect(platform.documentPicker.pickSpreadsheet).toHaveBeenCalledTimes(1);
});

test('cancelling the picker sends nothing', async () => {
  const { server, platform } = await openImport();
  platform.documentPicker.pickSpreadsheet.mockResolvedValue(null);

  await press('Choose a file');

  expect(getDryRunFlags(server)).toEqual([]);
});

test('the template is shared as a CSV file', async () => {
  const { server, platform } = await openImport();
  server.on('GET /designs/import/template', () => 'designNo,name');

  await press('Share the template');

  expect(platform.files.writeTextFile).toHaveBeenCalledWith({
    fileName: 'karatline-designs.csv',
    text: 'designNo,name',
  });
  expect(platform.files.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ path: '/files/karatline-designs.csv' }),
  );
});
