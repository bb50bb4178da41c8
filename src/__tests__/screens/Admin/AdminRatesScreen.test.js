import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { CREATED_AT, fillFields, press, setIsOnline } from '../../support';
import { openAdminScreen } from '../../support/catalogueAdmin';

const saveRate = async (metalName, text) => {
  await press(new RegExp(`^${metalName}`));
  await fillFields({ [`${metalName} rate`]: text });
  await press('Save rate');
};

const getSentRates = server =>
  server.getRequestBodies('PUT /rates/*').map(body => body.ratePerGram);

test('a change of 20% is saved without a question and shown', async () => {
  const { server } = await openAdminScreen('Rates');

  await saveRate('22K gold', '7200');

  expect(getSentRates(server)).toEqual([7200]);
  expect(screen.getByText('₹7,200.00')).toBeOnTheScreen();
});

test('a first rate is saved without a question', async () => {
  const { server } = await openAdminScreen('Rates');

  await saveRate('925 silver', '92,5');

  expect(getSentRates(server)).toEqual([92.5]);
});

test('a change of more than 20% is saved once confirmed', async () => {
  const { server } = await openAdminScreen('Rates');
  await saveRate('22K gold', '60000');
  expect(screen.getByText('Change the 22K rate by +900%?')).toBeOnTheScreen();

  await press('Change rate');

  expect(getSentRates(server)).toEqual([60000]);
});

test('a declined change keeps the typed rate', async () => {
  const { server } = await openAdminScreen('Rates');
  await saveRate('22K gold', '600');

  await press('Keep editing');

  expect(getSentRates(server)).toEqual([]);
  expect(screen.getByLabelText('22K gold rate')).toHaveDisplayValue('600');
});

test('an offline save says so and keeps the typed rate', async () => {
  await openAdminScreen('Rates');
  await setIsOnline(false);

  await saveRate('22K gold', '6100');

  expect(screen.getAllByText("You're offline")).toHaveLength(2);
  expect(screen.getByLabelText('22K gold rate')).toHaveDisplayValue('6100');
});

test("the history compares a change with its purity's previous rate", async () => {
  const rateChanges = [
    ['22K', 6120],
    ['925', 92],
    ['22K', 6000],
  ].map(([purity, ratePerGram]) => ({
    id: randomUUID(),
    purity,
    ratePerGram,
    changedAt: CREATED_AT,
    changedBy: 'Vikram Soni',
  }));

  await openAdminScreen('Rates', { rateChanges });

  expect(screen.getAllByText(/Vikram Soni$/)).toHaveLength(3);
  expect(screen.getByText(/%$/)).toHaveTextContent('+2%');
});

test('the default making charge type is saved when chosen', async () => {
  await openAdminScreen('Rates');
  await press(/^Making charge type/);

  await press('Per piece', 'radio');

  expect(screen.getByText('Per piece for new designs')).toBeOnTheScreen();
});

test('a new currency asks first and then applies to the rates', async () => {
  const { server } = await openAdminScreen('Rates');
  await press(/^Supplier details/);
  await fillFields({ Currency: 'usd' });
  await press('Save');

  await press('Change currency');

  expect(server.getRequestBodies('PATCH /supplier')).toEqual([
    { currency: 'USD' },
  ]);
  expect(screen.getByText('$6,000.00')).toBeOnTheScreen();
});
