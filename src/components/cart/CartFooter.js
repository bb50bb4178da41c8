import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { spacing } from '../../constants';
import {
  selectCartLineCount,
  selectCartTotals,
  selectInvalidLines,
} from '../../features/cart/cartSelectors';
import {
  preferencesChanged,
  selectIsShowroomMode,
} from '../../features/preferences/preferencesSlice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { OFFLINE_MESSAGE } from '../../utils/errors';
import { Button, useConfirm, useToast } from '../common';
import InvalidLinesNotice from './InvalidLinesNotice';
import TotalsSummary from './TotalsSummary';

/** The live totals and the Download quotation and Place order buttons. */
const CartFooter = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const isShowroomMode = useSelector(selectIsShowroomMode);
  const totals = useSelector(selectCartTotals);
  const isBlocked = useSelector(
    state =>
      selectCartLineCount(state) === 0 || selectInvalidLines(state).length > 0,
  );

  const requireConnection = (purpose, action) => () =>
    isOnline
      ? action()
      : showToast({ message: `${OFFLINE_MESSAGE}. Connect to ${purpose}.` });

  // Nobody confirms an amount that they cannot see.
  const openReview = async () => {
    if (isShowroomMode) {
      const isConfirmed = await confirm({
        title: 'Show trade prices?',
        message: 'To review your order, showroom mode will be switched off.',
        confirmLabel: 'Show prices',
      });
      if (!isConfirmed) {
        return;
      }
      dispatch(preferencesChanged({ isShowroomMode: false }));
    }
    navigation.navigate('ReviewOrder');
  };

  return (
    <>
      <InvalidLinesNotice />
      <TotalsSummary totals={totals} />
      <View style={styles.actions}>
        <Button
          variant="outline"
          label="Download quotation"
          disabled={isBlocked}
          onPress={requireConnection('download a quotation', () =>
            navigation.navigate('Quotation'),
          )}
          style={styles.action}
        />
        <Button
          label="Place order"
          disabled={isBlocked}
          onPress={requireConnection('place the order', openReview)}
          style={styles.action}
        />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '44%',
    paddingHorizontal: spacing.sm,
  },
});

export default CartFooter;
