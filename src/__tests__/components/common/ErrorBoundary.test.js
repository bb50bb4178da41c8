import { render, screen } from '@testing-library/react-native';
import { ErrorBoundary, Text } from '../../../components/common';
import { press } from '../../support';

test('a render error shows a fallback that mounts the children again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  const Child = () => {
    if (isBroken) {
      throw new Error('Child failed to render.');
    }
    return <Text>Catalogue</Text>;
  };
  render(<Child />, { wrapper: ErrorBoundary });
  expect(screen.getByText('Something went wrong')).toBeVisible();

  isBroken = false;
  await press('Try again');

  expect(screen.getByText('Catalogue')).toBeVisible();
});
