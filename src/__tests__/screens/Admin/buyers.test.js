import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  createFakeServer,
  createUser,
  dropRequests,
  failRequests,
  fillFields,
  openTab,
  press,
  renderApp,
} from '../../support';

const GENERATED_PASSWORD = 'k7mp-x3rq-9tdw';

const openBuyers = async () => {
  const server = createFakeServer();
  server.on('POST /buyers/temporary-password', () => ({
    temporaryPassword: GENERATED_PASSWORD,
  }));
  server.on('POST /buyers', ({ body: { email, contactName } }) =>
    createUser({ email, contactName }),
  );
  const app = await renderApp({ server, user: server.admin });
  await openTab('Buyers');
  return app;
};

const openBuyer = async () => {
  const app = await openBuyers();
  await press(/Mehta Jewellers/);
  return app;
};

const fillNewBuyer = async () => {
  await press('Add a buyer');
  await fillFields({
    'Business name': 'Shah & Sons',
    'Contact person': 'Priya Shah',
    'Account ID (e-mail)': 'priya@example.com',
  });
  await press('Generate');
};

const getPatchBodies = server => server.getRequestBodies('PATCH /buyers/*');

test('the search narrows the list', async () => {
  await openBuyers();

  await fillFields({ 'Search buyers': 'Kaveri' });
  await advanceTime();

  expect(screen.getByText('Kaveri Gold House')).toBeOnTheScreen();
  expect(screen.queryByText('Mehta Jewellers')).toBeNull();
});

test('an empty form names each missing field and sends nothing', async () => {
  const { server } = await openBuyers();
  await press('Add a buyer');

  await press('Add buyer');

  expect(screen.getByText('Enter the business name')).toBeOnTheScreen();
  expect(screen.getByText(/buyer's e-mail address/)).toBeOnTheScreen();
  expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
  expect(server.getRequests('POST /buyers')).toEqual([]);
});

test("a new buyer's sign-in details can be shared", async () => {
  const { platform } = await openBuyers();
  await fillNewBuyer();

  await press('Add buyer');
  await press('Share sign-in details');

  expect(platform.shareText).toHaveBeenCalledWith(
    expect.stringContaining(
      `Account ID: priya@example.com\nTemporary password: ${GENERATED_PASSWORD}`,
    ),
  );
});

test("the server's field error is shown and the form is kept", async () => {
  const { server } = await openBuyers();
  failRequests(server, 'POST /buyers', {
    status: 409,
    code: 'email_exists',
    fields: { email: 'Already in use' },
  });
  await fillNewBuyer();

  await press('Add buyer');

  expect(screen.getByText('Already in use')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Shah & Sons')).toBeOnTheScreen();
});

test('leaving an edited form asks first', async () => {
  await openBuyers();
  await fillNewBuyer();

  await press('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('saving sends only the edited fields and updates the list', async () => {
  const { server } = await openBuyer();

  await fillFields({ 'Business name': 'Mehta Heritage' });
  await press('Save');
  await advanceTime();

  expect(getPatchBodies(server)).toEqual([{ businessName: 'Mehta Heritage' }]);
  expect(screen.getByRole('button', { name: /Mehta Heritage/ })).toBeEnabled();
});

test('disabling waits for confirmation and keeps unsaved edits', async () => {
  const { server } = await openBuyer();
  await fillFields({ 'Contact person': 'Asha R. Mehta' });

  await press('Disable buyer');
  expect(getPatchBodies(server)).toEqual([]);
  await press('Disable');

  expect(getPatchBodies(server)).toEqual([{ active: false }]);
  expect(screen.getByDisplayValue('Asha R. Mehta')).toBeOnTheScreen();
});

test('a password that was not saved is not offered for sharing', async () => {
  const { server } = await openBuyer();
  dropRequests(server, 'PATCH /buyers/*');
  await press('Set a temporary password');
  await press('Generate');

  await press('Set password');

  expect(screen.getByText(/Could not reach the server/)).toBeOnTheScreen();
  expect(screen.queryByText('Share sign-in details')).toBeNull();
});

test("See orders lists this buyer's orders", async () => {
  const { server } = await openBuyer();

  await press('See orders');

  expect(server.getRequests('GET /orders').at(-1).params.buyerId).toBe(
    server.buyer.id,
  );
});
