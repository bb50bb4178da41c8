import { screen } from '@testing-library/react-native';
import {
  createCollection,
  createPhotoFile,
  failRequests,
  fillFields,
  press,
} from '../../support';
import { getImageUrl, openAdminScreen } from '../../support/catalogueAdmin';

const openCollections = () =>
  openAdminScreen('Collections', {
    collections: [
      createCollection({ name: 'Bridal', coverImageUrl: getImageUrl(9) }),
      createCollection({ name: 'Temple' }),
    ],
  });

const getListedNames = () =>
  screen
    .getAllByText(/^(Bridal|Temple|Pearls)$/)
    .map(text => text.props.children);

const moveTempleUp = async () => {
  await press('Rearrange collections');
  await press('Move Temple up');
};

test('a new collection is saved with its cover and then listed', async () => {
  const { server, platform } = await openCollections();
  platform.imagePicker.takePhoto.mockResolvedValue(createPhotoFile('a.jpg'));
  await press('Add a collection');
  await fillFields({ Name: ' Pearls ' });
  await press('Add a photo');
  await press('Take a photo');

  await press('Save collection');

  expect(server.getRequestBodies('POST /collections')).toEqual([
    { name: 'Pearls', coverImageUrl: getImageUrl(1), active: true },
  ]);
  expect(getListedNames()).toContain('Pearls');
});

test('a collection loses its cover and becomes inactive', async () => {
  const { server } = await openCollections();
  await press(/^Bridal/);
  await press('Cover');
  await press('Remove photo');
  await press('Active', 'switch');

  await press('Save collection');

  expect(server.getRequestBodies('PATCH /collections/*')).toEqual([
    { coverImageUrl: null, active: false },
  ]);
  expect(screen.getByText('Inactive')).toBeOnTheScreen();
});

test('a picked photo replaces the cover', async () => {
  const { server, platform } = await openCollections();
  platform.imagePicker.takePhoto.mockResolvedValue(createPhotoFile('a.jpg'));
  await press(/^Bridal/);
  await press('Cover');
  await press('Replace photo');
  await press('Take a photo');

  await press('Save collection');

  expect(server.getRequestBodies('PATCH /collections/*')).toEqual([
    { coverImageUrl: getImageUrl(1) },
  ]);
});

test('a new order is saved', async () => {
  const { server } = await openCollections();
  await moveTempleUp();

  await press('Save arrangement');

  expect(server.collections.map(({ name }) => name)).toEqual([
    'Temple',
    'Bridal',
  ]);
  expect(screen.queryByRole('button', { name: 'Save arrangement' })).toBeNull();
});

test('Cancel discards the new order', async () => {
  const { server } = await openCollections();
  await moveTempleUp();

  await press('Cancel');

  expect(server.getRequests('PUT /collection-order')).toEqual([]);
  expect(screen.getByRole('button', { name: /^Temple/ })).toBeOnTheScreen();
});

test('a collection added meanwhile joins the end of the draft order', async () => {
  const { server } = await openCollections();
  await moveTempleUp();
  server.collections.push(createCollection({ name: 'Pearls' }));
  const restoreRoute = failRequests(server, 'PUT /collection-order', {
    status: 409,
    code: 'collections_changed',
  });
  await press('Save arrangement');
  expect(screen.getByText(/added meanwhile/)).toBeOnTheScreen();
  restoreRoute();

  await press('Save arrangement');

  expect(server.collections.map(({ name }) => name)).toEqual([
    'Temple',
    'Bridal',
    'Pearls',
  ]);
});
