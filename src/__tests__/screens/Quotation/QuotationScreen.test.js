import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createDesign,
  createFakePlatform,
  createFakeServer,
  fillFields,
  openTab,
  press,
  renderApp,
  setIsOnline,
} from '../../support';

const AT_COST_MESSAGE = /these amounts equal your cost/;

/** Opens a cart of 2 × R-101, which costs 52,000.00. */
const openCart = async options => {
  const design = createDesign({ thumbnailUrl: '/media/r-101.jpg' });
  const server = createFakeServer({ designs: [design] });
  server.cartLines.push({
    userId: server.buyer.id,
    designId: design.id,
    size: '14',
    qty: 2,
  });
  const app = await renderApp({ server, ...options });
  await openTab('Cart');
  return app;
};

const downloadQuotation = async () => {
  await press('Download quotation');
  await advanceTime();
};

const openQuotation = async options => {
  const app = await openCart(options);
  await downloadQuotation();
  return app;
};

const editOptions = async valuesByLabel => {
  await press(/Edit$/);
  await fillFields(valuesByLabel);
  await press('Update quotation');
};

const turnOnShowroomMode = async () => {
  await openTab('Profile');
  await press(/^Showroom mode/, 'switch');
  await openTab('Cart');
};

const getLatestHtml = platform => platform.pdf.createPdf.mock.lastCall[0].html;

test("it quotes the server's current rate, and says that 0% is the cost", async () => {
  const { server, platform } = await openCart();
  server.rates[0].ratePerGram = 6100;

  await downloadQuotation();

  expect(getLatestHtml(platform)).toContain('₹52,800.00');
  expect(screen.getByText(AT_COST_MESSAGE)).toBeOnTheScreen();
});

test('the markup is remembered and the customer is not', async () => {
  const { platform, restartApp } = await openQuotation();
  await editOptions({ 'Customer name (optional)': 'Mrs Rao', Markup: '10' });
  expect(getLatestHtml(platform)).toContain('Mrs Rao');

  await restartApp();
  await openTab('Cart');
  await downloadQuotation();

  expect(getLatestHtml(platform)).toContain('₹57,200.00');
  expect(getLatestHtml(platform)).not.toContain('Mrs Rao');
  expect(screen.queryByText(AT_COST_MESSAGE)).toBeNull();
});

test('offline, nothing is created', async () => {
  const { platform } = await openCart();
  await setIsOnline(false);

  await downloadQuotation();

  expect(screen.getAllByText(/You're offline/)).not.toHaveLength(0);
  expect(platform.pdf.createPdf).not.toHaveBeenCalled();
});

test('a design withdrawn since the cart was shown is not quoted', async () => {
  const { server } = await openCart();
  server.designs[0].active = false;

  await downloadQuotation();

  expect(screen.getByText('Some lines cannot be quoted')).toBeOnTheScreen();
});

test('a recent quotation is shared again unchanged', async () => {
  const { server, platform, restartApp } = await openQuotation();
  await press('Share');
  const sharedHtml = getLatestHtml(platform);
  server.rates[0].ratePerGram = 7000;
  server.buyer.businessName = 'Renamed';

  await restartApp();
  await openTab('Profile');
  await press(/^Recent quotations/);
  await press(/^Q-/);
  await press('Share');

  expect(platform.pdf.createPdf).toHaveBeenCalledTimes(2);
  expect(getLatestHtml(platform)).toBe(sharedHtml);
  expect(platform.files.shareFile).toHaveBeenCalledTimes(2);
});

test('a quotation that was only previewed is not kept', async () => {
  await openQuotation();

  await press('Recent quotations');

  expect(screen.getByText('No quotations yet')).toBeOnTheScreen();
});

test('a kept quotation is deleted after a confirmation', async () => {
  await openQuotation();
  await press('Save');
  await press('Recent quotations');
  await press(/^Q-/);

  await press('Delete quotation');
  await press('Delete');

  expect(screen.getByText('No quotations yet')).toBeOnTheScreen();
});

test('a failed save is shown', async () => {
  const { platform } = await openQuotation();
  platform.files.saveFile.mockRejectedValue(new Error('Disk is full.'));

  await press('Save');

  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
});

test('a failed PDF can be retried', async () => {
  const platform = createFakePlatform();
  platform.pdf.createPdf.mockRejectedValueOnce(new Error('Layout failed.'));
  await openQuotation({ platform });
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();

  await press('Retry');

  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

test('a missing thumbnail is reported and does not block sharing', async () => {
  const platform = createFakePlatform();
  platform.files.fetchDataUri.mockRejectedValue(new Error('Timed out.'));

  await openQuotation({ platform });

  expect(screen.getByText(/pictures could not be loaded/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

describe('in showroom mode', () => {
  test('a quotation at cost is hidden', async () => {
    const { platform } = await openCart();
    await turnOnShowroomMode();

    await downloadQuotation();

    expect(screen.getByText('Hidden in showroom mode')).toBeOnTheScreen();
    expect(platform.pdf.createPdf).not.toHaveBeenCalled();
  });

  test('a marked-up quotation shows without its markup', async () => {
    const { platform } = await openQuotation();
    await editOptions({ Markup: '10' });
    await press('Back');
    await turnOnShowroomMode();

    await downloadQuotation();
    await press(/Edit$/);

    expect(getLatestHtml(platform)).toContain('₹57,200.00');
    expect(screen.queryByText(/markup/i)).toBeNull();
  });
});

test.each([
  ['files', 'fetchDataUri'],
  ['pdf', 'createPdf'],
])(
  'no file outlives a session that ends during %s.%s',
  async (moduleName, functionName) => {
    const platform = createFakePlatform();
    let resolveCall;
    platform[moduleName][functionName].mockReturnValue(
      new Promise(resolve => {
        resolveCall = resolve;
      }),
    );
    const { server } = await openQuotation({ platform });
    server.buyer.active = false;
    await setIsOnline(false);
    await setIsOnline(true);
    platform.pdf.createPdf.mockClear();
    platform.files.deleteGeneratedFiles.mockClear();

    resolveCall('result');
    await advanceTime();

    expect(platform.pdf.createPdf).not.toHaveBeenCalled();
    expect(platform.files.deleteGeneratedFiles).toHaveBeenCalledTimes(1);
  },
);
