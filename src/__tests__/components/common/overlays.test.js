import { act, render, screen, within } from '@testing-library/react-native';
import { Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import {
  BottomSheet,
  OverlayProvider,
  ToastOutlet,
  useConfirm,
  useToast,
} from '../../../components/common';
import { advanceTime, press } from '../../support';

const renderOverlays = initialProps => {
  const actions = {};
  const TestScreen = ({ isSheetVisible = false, onSheetClose }) => {
    actions.confirm = useConfirm();
    actions.showToast = useToast();
    return (
      <>
        <View testID="screen">
          <ToastOutlet isActive />
        </View>
        <View testID="sheet">
          <BottomSheet
            title="Sizes"
            isVisible={isSheetVisible}
            onClose={onSheetClose}
          />
        </View>
      </>
    );
  };
  render(<TestScreen {...initialProps} />, { wrapper: OverlayProvider });
  const setProps = props => screen.rerender(<TestScreen {...props} />);
  return { actions, setProps };
};

afterEach(() => jest.restoreAllMocks());

test('dialogs are shown one at a time, and each resolves to its answer', async () => {
  const { actions } = renderOverlays();
  let answers;
  await act(async () => {
    answers = Promise.all([
      actions.confirm({ title: 'Delete?', confirmLabel: 'Delete' }),
      actions.confirm({ title: 'Sign out?', confirmLabel: 'Sign out' }),
    ]);
  });
  expect(screen.queryByText('Sign out?')).toBeNull();

  await press('Delete');
  await press('Cancel');

  expect(await answers).toEqual([true, false]);
});

test('on iOS a dialog over a sheet presents no Modal', async () => {
  const { actions } = renderOverlays({ isSheetVisible: true });

  await act(async () => {
    actions.confirm({ title: 'Discard?' });
  });

  expect(screen.getByText('Discard?')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
});

test("on iOS a sheet has one native root, which takes VoiceOver's escape gesture", () => {
  const onSheetClose = jest.fn();
  renderOverlays({ isSheetVisible: true, onSheetClose });
  const root = screen.UNSAFE_getByType(FullWindowOverlay).props.children;

  root.props.onAccessibilityEscape();

  expect(root.props.collapsable).toBe(false);
  expect(onSheetClose).toHaveBeenCalledTimes(1);
});

test("Android's back button closes a sheet", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const onSheetClose = jest.fn();
  renderOverlays({ isSheetVisible: true, onSheetClose });

  screen.UNSAFE_getByType(Modal).props.onRequestClose();

  expect(onSheetClose).toHaveBeenCalledTimes(1);
});

test('a toast shows in the open sheet, and moves to the screen when it closes', async () => {
  const { actions, setProps } = renderOverlays({ isSheetVisible: true });

  await act(async () => actions.showToast({ message: 'Saved' }));
  expect(
    within(screen.getByTestId('sheet')).getByText('Saved'),
  ).toBeOnTheScreen();

  setProps({ isSheetVisible: false });
  expect(
    within(screen.getByTestId('screen')).getByText('Saved'),
  ).toBeOnTheScreen();
});

test('a toast is dismissed after 4 seconds', async () => {
  const { actions } = renderOverlays();
  await act(async () => actions.showToast({ message: 'Saved' }));

  await advanceTime(4000);

  expect(screen.queryByText('Saved')).toBeNull();
});
