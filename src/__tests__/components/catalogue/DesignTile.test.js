import Heart from 'lucide-react-native/icons/heart';
import times from 'lodash/times';
import { describeDesign } from '../../../features/catalogue/describeDesign';
import { createDesign, press, renderApp } from '../../support';

// A tile calls describeDesign once per render, and its heart renders one Heart.
jest.mock('../../../features/catalogue/describeDesign', () => ({
  ...jest.requireActual('../../../features/catalogue/describeDesign'),
  describeDesign: jest.fn(() => '22K'),
}));
jest.mock('lucide-react-native/icons/heart', () => jest.fn(() => null));

test('a press on a heart and its sync render that heart once, and no tile', async () => {
  const { server } = await renderApp();
  const designs = times(6, index => createDesign({ designNo: `E-30${index}` }));
  server.designs = designs;
  await press('All designs');
  expect(describeDesign).toHaveBeenCalledWith(designs[5]);
  describeDesign.mockClear();
  Heart.mockClear();

  await press('Save E-305 to wishlist');

  expect(server.wishlistItems).toHaveLength(1);
  expect(Heart).toHaveBeenCalledTimes(1);
  expect(describeDesign).not.toHaveBeenCalled();
});
