import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createDesign,
  createPhotoFile,
  failRequests,
  press,
  renderApp,
  setIsOnline,
} from '../../support';

const ROUTE = 'POST /search/photo';

const createMatch = (design, score) => ({ designId: design.id, score, design });

const openPhotoSearch = async () => {
  const { server, platform } = await renderApp();
  server.on(ROUTE, () => [createMatch(server.designs[0], 0.964)]);
  platform.imagePicker.takePhoto.mockResolvedValue(
    createPhotoFile('camera.jpg'),
  );
  platform.imagePicker.pickPhotos.mockResolvedValue([
    createPhotoFile('saved.jpg'),
  ]);
  await press('Search by photo');
  return { server, platform };
};

/** Keeps searches pending, and returns the function that answers the last one. */
const holdSearches = server => {
  let resolveSearch;
  server.on(ROUTE, () => new Promise(resolve => (resolveSearch = resolve)));
  return async matches => {
    resolveSearch(matches);
    await advanceTime();
  };
};

test('a camera photo is limited to 1024 px and its matches are listed in order', async () => {
  const { server, platform } = await openPhotoSearch();
  server.on(ROUTE, () => [
    createMatch(server.designs[0], 0.964),
    createMatch(createDesign({ designNo: 'R-102' }), 0.25),
  ]);

  await press('Take photo');

  expect(platform.imagePicker.takePhoto).toHaveBeenCalledWith({
    maxDimension: 1024,
  });
  expect(screen.getByText('2 similar designs')).toBeVisible();
  const tags = screen.getAllByText(/% match$/);
  expect(tags[0]).toHaveTextContent('96% match');
  expect(tags[1]).toHaveTextContent('25% match');
});

test('one gallery photo is limited to 1024 px and uploaded', async () => {
  const { server, platform } = await openPhotoSearch();

  await press('Gallery');

  expect(platform.imagePicker.pickPhotos).toHaveBeenCalledWith({
    limit: 1,
    maxDimension: 1024,
  });
  expect(server.getRequests(ROUTE)[0].body.getAll('file')).toEqual([
    'saved.jpg',
  ]);
});

test('a match opens Design detail', async () => {
  await openPhotoSearch();
  await press('Take photo');

  await press(/^R-101/);

  expect(screen.getByRole('button', { name: 'Add to cart' })).toBeVisible();
});

test('a search shows its progress, then that nothing is close', async () => {
  const { server } = await openPhotoSearch();
  const answerSearch = holdSearches(server);

  await press('Take photo');
  expect(screen.getByText('Searching…')).toBeVisible();
  await answerSearch([]);

  expect(screen.getByText('No close matches')).toBeVisible();
});

test('the late response for a replaced photo is ignored', async () => {
  const { server } = await openPhotoSearch();
  const answerFirstSearch = holdSearches(server);
  await press('Take photo');
  server.on(ROUTE, () => [createMatch(server.designs[0], 0.5)]);
  await press('Gallery');

  await answerFirstSearch([]);

  expect(screen.getByText('50% match')).toBeVisible();
});

test('cancelling the picker keeps the matches', async () => {
  const { server, platform } = await openPhotoSearch();
  await press('Take photo');
  platform.imagePicker.pickPhotos.mockResolvedValue([]);

  await press('Gallery');

  expect(screen.getByText('96% match')).toBeVisible();
  expect(server.getRequests(ROUTE)).toHaveLength(1);
});

test('Retry searches again without asking for the photo', async () => {
  const { server, platform } = await openPhotoSearch();
  const restoreRoute = failRequests(server, ROUTE, {
    status: 429,
    code: 'photo_search_busy',
  });
  await press('Take photo');
  expect(screen.getByText(/Photo search is busy/)).toBeVisible();
  restoreRoute();

  await press('Retry');

  expect(screen.getByText('96% match')).toBeVisible();
  expect(platform.imagePicker.takePhoto).toHaveBeenCalledTimes(1);
});

test('an unreadable photo asks for another instead of a retry', async () => {
  const { server } = await openPhotoSearch();
  failRequests(server, ROUTE, { status: 422, code: 'image_invalid' });

  await press('Gallery');

  expect(screen.getByText('Could not read this photo')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('a photo taken offline is not sent until it is retried online', async () => {
  const { server } = await openPhotoSearch();
  await setIsOnline(false);

  await press('Take photo');
  expect(screen.getByRole('heading', { name: "You're offline" })).toBeVisible();
  expect(server.getRequests(ROUTE)).toHaveLength(0);
  await setIsOnline(true);
  await press('Retry');

  expect(screen.getByText('96% match')).toBeVisible();
});

test.each([
  ['Take photo', 'takePhoto', 'Camera access is off', 'Gallery'],
  ['Gallery', 'pickPhotos', 'Photo access is off', 'Take photo'],
])(
  'a denial of "%s" links to Settings and leaves the other source usable',
  async (label, functionName, expectedTitle, otherLabel) => {
    const { platform } = await openPhotoSearch();
    platform.imagePicker[functionName].mockRejectedValue({
      code: 'permission_denied',
    });

    await press(label);
    expect(screen.getByText(expectedTitle)).toBeVisible();
    await press('Open Settings');
    await press(otherLabel);

    expect(platform.openSettings).toHaveBeenCalled();
    expect(screen.getByText('96% match')).toBeVisible();
  },
);

test('a camera failure is reported', async () => {
  const { platform } = await openPhotoSearch();
  platform.imagePicker.takePhoto.mockRejectedValue({
    code: 'camera_unavailable',
  });

  await press('Take photo');

  expect(screen.getByText(/Could not open the camera/)).toBeVisible();
});
