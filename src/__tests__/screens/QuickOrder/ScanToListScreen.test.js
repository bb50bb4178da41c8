import { screen } from '@testing-library/react-native';
import { ABSENCE_MS } from '../../../features/scanner/scanFilter';
import { advanceTime, press } from '../../support';
import { holdCodesInView } from '../../support/scanner';
import { getListField, openQuickOrder } from './openQuickOrder';

const startScanning = async () => {
  const app = await openQuickOrder();
  await press('Scan tags');
  return app;
};

const getScannedCount = () => screen.getByTestId('scanned-pieces');

test('a tag held in view adds one piece, with one vibration', async () => {
  const { platform } = await startScanning();

  await holdCodesInView(['E-301'], 60);

  expect(getScannedCount()).toHaveTextContent('1');
  expect(screen.getByText('₹26,000.00')).toBeOnTheScreen();
  expect(platform.vibrate).toHaveBeenCalledTimes(1);
});

test('a tag shown again adds another piece to the same line', async () => {
  await startScanning();

  await holdCodesInView(['E-301']);
  await advanceTime(ABSENCE_MS);
  await holdCodesInView(['E-301']);
  await press('Done');

  expect(getListField()).toHaveDisplayValue('E-301 x 2');
});

test('a tag held through the size question counts once', async () => {
  await startScanning();

  await holdCodesInView(['R-101'], 60);
  await press('Size 14');
  await holdCodesInView(['R-101']);
  await press('Done');

  expect(getListField()).toHaveDisplayValue('R-101 size 14 x 1');
});

test('closing the size question adds nothing', async () => {
  await startScanning();
  await holdCodesInView(['R-101']);

  await press('Close');

  expect(getScannedCount()).toHaveTextContent('0');
});

test('Undo takes back the last piece', async () => {
  await startScanning();
  await holdCodesInView(['E-301']);

  await press('Undo');
  await press('Done');

  expect(getListField()).toHaveDisplayValue('');
});
