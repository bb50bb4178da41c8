import { fireEvent, render, screen } from '@testing-library/react-native';
import { Thumbnail } from '../../../components/common';
import { PlatformContext } from '../../../hooks/usePlatform';
import { createFakePlatform, setIsOnline } from '../../support';

const platform = createFakePlatform();

const wrapper = ({ children }) => (
  <PlatformContext value={platform}>{children}</PlatformContext>
);

const queryImage = () =>
  screen.queryByTestId('cached-image', { includeHiddenElements: true });

test('an image that failed offline is requested again on reconnect', async () => {
  await setIsOnline(false);
  render(<Thumbnail url="/media/1.jpg" />, { wrapper });
  fireEvent(queryImage(), 'error');
  expect(queryImage()).toBeNull();

  await setIsOnline(true);

  expect(queryImage()).toHaveProp('uri', '/media/1.jpg');
});

test("a recycled thumbnail does not inherit the previous image's failure", () => {
  render(<Thumbnail url="/media/1.jpg" />, { wrapper });
  fireEvent(queryImage(), 'error');

  screen.rerender(<Thumbnail url="/media/2.jpg" />);

  expect(queryImage()).toHaveProp('uri', '/media/2.jpg');
});
