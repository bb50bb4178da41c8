import { screen } from '@testing-library/react-native';
import {
  ConnectionError,
  advanceTime,
  createCollection,
  createDesign,
  createPhotoFile,
  failRequests,
  fillFields,
  press,
} from '../../support';
import { getImageUrl, openAdminScreen } from '../../support/catalogueAdmin';
import { dropRequests, holdResponses } from '../../support/faults';

const openNewDesign = async serverData => {
  const app = await openAdminScreen('Designs', serverData);
  await press('Add a design');
  return app;
};

const openDesign = async fields => {
  const app = await openAdminScreen('Designs', {
    designs: [createDesign(fields)],
  });
  await press(/^R-101/);
  return app;
};

const fillRequiredFields = async () => {
  await fillFields({
    'Design number': ' r-102 ',
    Name: 'Slim Band',
    'Gross weight': '4.2',
    'Net weight': '4',
    'Making charge': '500',
  });
  await press('Ring', 'radio');
  await press('22K', 'radio');
};

const choosePhotos = async (platform, ...names) => {
  platform.imagePicker.pickPhotos.mockResolvedValue(names.map(createPhotoFile));
  await press('Add photos');
  await press('Choose from gallery');
};

const saveChanges = async server => {
  await press('Save design');
  return server.getRequestBodies('PATCH /designs/*');
};

describe('fields', () => {
  test('the only collection is preselected', async () => {
    await openNewDesign({ collections: [createCollection()] });

    expect(
      screen.getByRole('checkbox', { name: 'Everyday Gold' }),
    ).toBeChecked();
  });

  test('a new design is saved with every field and then listed', async () => {
    const collection = createCollection();
    const { server } = await openNewDesign({
      collections: [collection, createCollection({ name: 'Bridal' })],
    });
    await fillRequiredFields();
    await fillFields({ Sizes: '12, 14,,12 ', 'Stone details': 'Ruby 1 pc' });
    await press('Per piece', 'radio');
    await press('Everyday Gold', 'checkbox');
    await press('New arrival', 'switch');

    await press('Save design');

    expect(server.getRequestBodies('POST /designs')).toEqual([
      {
        designNo: 'R-102',
        name: 'Slim Band',
        category: 'ring',
        sizes: ['12', '14'],
        stoneDetails: 'Ruby 1 pc',
        purity: '22K',
        grossWeight: 4.2,
        netWeight: 4,
        makingType: 'perPiece',
        makingCharge: 500,
        collectionIds: [collection.id],
        imageUrls: [],
        isNewArrival: false,
        active: true,
      },
    ]);
    expect(screen.getByRole('button', { name: /^R-102/ })).toBeOnTheScreen();
  });

  test("the supplier's making charge type is preselected", async () => {
    await openNewDesign({
      supplier: {
        name: '',
        phone: '',
        currency: 'INR',
        defaultMakingType: 'perPiece',
      },
    });

    expect(screen.getByRole('radio', { name: 'Per piece' })).toBeChecked();
  });

  test('an empty form names its errors and sends nothing', async () => {
    const { server } = await openNewDesign();

    await press('Save design');

    expect(screen.getByText('Choose a purity')).toBeOnTheScreen();
    expect(screen.getByText('Check 7 fields.')).toBeOnTheScreen();
    expect(server.getRequests('POST /designs')).toEqual([]);
  });

  test('a net weight above the gross weight is refused', async () => {
    const { server } = await openDesign();
    await fillFields({ 'Net weight': '4.001' });

    expect(await saveChanges(server)).toEqual([]);
    expect(
      screen.getByText('Net weight cannot be more than gross weight'),
    ).toBeOnTheScreen();
  });

  test('the estimate follows the typed values', async () => {
    await openDesign();
    expect(screen.getByText(/₹26,000\.00 a piece/)).toBeOnTheScreen();

    await fillFields({ 'Making charge': '600' });

    expect(screen.getByText(/₹26,400\.00 a piece/)).toBeOnTheScreen();
  });

  test('a purity without a rate is pointed out', async () => {
    await openDesign({ purity: '18K' });

    expect(screen.getByText(/until you set the 18K rate/)).toBeOnTheScreen();
  });

  test('only the edited fields are sent', async () => {
    const { server } = await openDesign({ sizes: ['2,4', '2,6'] });

    await press('Active', 'switch');

    expect(await saveChanges(server)).toEqual([{ active: false }]);
  });

  test('a reopened form shows what another admin changed', async () => {
    const { server } = await openDesign();
    await press('Back');
    server.designs[0].name = 'Renamed Band';

    await press(/^R-101/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed Band');
  });

  test("the server's refusal appears beside its field", async () => {
    const { server } = await openNewDesign();
    failRequests(server, 'POST /designs', {
      status: 409,
      code: 'design_no_exists',
      fields: {
        designNo: 'Another design has this number',
      },
    });
    await fillRequiredFields();

    await press('Save design');

    expect(
      screen.getByText('Another design has this number'),
    ).toBeOnTheScreen();
  });

  test('a failed save keeps the form', async () => {
    const { server } = await openDesign();
    dropRequests(server, 'PATCH /designs/*');
    await fillFields({ Name: 'Slim Band' });

    await press('Save design');

    expect(screen.getByText(/Could not reach the server/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Slim Band');
  });

  test('leaving an edited form asks first', async () => {
    await openDesign();
    await fillFields({ Name: 'Slim Band' });

    await press('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  test('picked photos follow the stored ones, in order', async () => {
    const { server, platform } = await openDesign({
      imageUrls: [getImageUrl(9)],
    });

    await choosePhotos(platform, 'front.jpg', 'side.jpg');

    expect(platform.imagePicker.pickPhotos).toHaveBeenCalledWith({
      limit: 7,
      maxDimension: 2400,
    });
    expect(await saveChanges(server)).toEqual([
      { imageUrls: [9, 1, 2].map(getImageUrl) },
    ]);
  });

  test('a ninth photo cannot be added', async () => {
    await openDesign({ imageUrls: [1, 2, 3, 4, 5, 6, 7, 8].map(getImageUrl) });

    expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
  });

  test.each([
    ['Photo 3', /^Make main photo/, [3, 1, 2]],
    ['Photo 3', 'Move earlier', [1, 3, 2]],
    ['Photo 1', 'Move later', [2, 1, 3]],
    ['Photo 2', 'Remove photo', [1, 3]],
  ])('%s: %s gives %j', async (photoName, actionName, expected) => {
    const { server } = await openDesign({
      imageUrls: [1, 2, 3].map(getImageUrl),
    });

    await press(photoName);
    await press(actionName);

    expect(await saveChanges(server)).toEqual([
      { imageUrls: expected.map(getImageUrl) },
    ]);
  });

  test('the design is not saved until its uploads finish', async () => {
    const { server, platform } = await openDesign();
    const releaseUploads = holdResponses(server, 'POST /media');
    await choosePhotos(platform, 'front.jpg');
    expect(await saveChanges(server)).toEqual([]);
    expect(screen.getByText('Check the photos.')).toBeOnTheScreen();

    releaseUploads();
    await advanceTime();

    expect(screen.queryByText('Check the photos.')).toBeNull();
    expect(await saveChanges(server)).toEqual([
      { imageUrls: [getImageUrl(1)] },
    ]);
  });

  test('a photo removed during its upload stays removed', async () => {
    const { server, platform } = await openDesign();
    const releaseUploads = holdResponses(server, 'POST /media');
    await choosePhotos(platform, 'front.jpg', 'side.jpg');
    await press(/^Photo 1, uploading/);
    await press('Remove photo');

    releaseUploads();
    await advanceTime();

    expect(await saveChanges(server)).toEqual([
      { imageUrls: [getImageUrl(2)] },
    ]);
  });

  test('a failed upload keeps its position when retried', async () => {
    const { server, platform } = await openDesign();
    server.on('POST /media', (request, next) => {
      if (server.getRequests('POST /media').length === 1) {
        throw new ConnectionError();
      }
      return next();
    });
    await choosePhotos(platform, 'front.jpg', 'side.jpg');
    expect(screen.getByText(/^1 photo not uploaded/)).toBeOnTheScreen();

    await press('Retry');

    expect(await saveChanges(server)).toEqual([
      { imageUrls: [3, 2].map(getImageUrl) },
    ]);
  });

  test('a denied camera is explained and links to Settings', async () => {
    const { platform } = await openDesign();
    platform.imagePicker.takePhoto.mockRejectedValue({
      code: 'permission_denied',
    });
    await press('Add photos');
    await press('Take a photo');

    await press('Open Settings');

    expect(screen.getByText(/^Allow camera access/)).toBeOnTheScreen();
    expect(platform.openSettings).toHaveBeenCalled();
  });
});
