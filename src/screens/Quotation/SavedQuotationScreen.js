import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { IconButton, useConfirm } from '../../components/common';
import Screen from '../../components/layout/Screen';
import QuotationPreview from '../../components/quotation/QuotationPreview';
import ShowroomNotice from '../../components/quotation/ShowroomNotice';
import { selectIsShowroomMode } from '../../features/preferences/preferencesSlice';
import {
  deleteQuotation,
  selectQuotation,
} from '../../features/quotation/recentQuotations';

const SavedQuotationScreen = ({ navigation, route }) => {
  const { quoteNo } = route.params;
  const store = useStore();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const isShowroomMode = useSelector(selectIsShowroomMode);
  // Read once: the record never changes, and outlives its deletion on screen.
  const [quotation] = useState(() =>
    selectQuotation(store.getState(), quoteNo),
  );

  const confirmDeletion = async () => {
    const isConfirmed = await confirm({
      title: 'Delete this quotation?',
      message: 'Copies that you shared or saved are not affected.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) {
      dispatch(deleteQuotation(quoteNo));
      navigation.goBack();
    }
  };

  if (isShowroomMode && quotation.isAtCost) {
    return (
      <Screen title="Quotation">
        <ShowroomNotice />
      </Screen>
    );
  }
  return (
    <QuotationPreview
      quotation={quotation}
      right={
        <IconButton
          variant="bar"
          icon={Trash}
          accessibilityLabel="Delete quotation"
          onPress={confirmDeletion}
        />
      }
    />
  );
};

export default SavedQuotationScreen;
