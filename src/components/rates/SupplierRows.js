import { useNavigation } from '@react-navigation/native';
import Hammer from 'lucide-react-native/icons/hammer';
import Store from 'lucide-react-native/icons/store';
import { useState } from 'react';
import { MAKING_TYPE_LABELS, MAKING_TYPE_OPTIONS } from '../../constants';
import { useUpdateSupplierMutation } from '../../store/api';
import { getErrorMessage } from '../../utils/errors';
import { InlineMessage, ListRow, OptionSheet, RowGroup } from '../common';

const describeSupplier = ({ name, phone, currency }) =>
  name
    ? [`${name} · ${currency}`, phone].filter(Boolean).join('\n')
    : 'Add your name, phone and currency';

const SupplierRows = ({ supplier }) => {
  const navigation = useNavigation();
  const [updateSupplier, { error, originalArgs }] = useUpdateSupplierMutation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <RowGroup title="Settings">
        <ListRow
          icon={Hammer}
          title="Making charge type"
          subtitle={`${MAKING_TYPE_LABELS[supplier.defaultMakingType]} for new designs`}
          onPress={() => setIsSheetVisible(true)}
        />
        <ListRow
          icon={Store}
          title="Supplier details"
          subtitle={describeSupplier(supplier)}
          onPress={() => navigation.navigate('AdminSupplier')}
        />
      </RowGroup>
      {error && (
        <InlineMessage
          message={`Making charge type not saved. ${getErrorMessage(error)}`}
          actionLabel="Retry"
          onAction={() => updateSupplier(originalArgs)}
        />
      )}
      <OptionSheet
        title="Making charge for new designs"
        options={MAKING_TYPE_OPTIONS}
        selectedValue={supplier.defaultMakingType}
        isVisible={isSheetVisible}
        onSelect={defaultMakingType =>
          updateSupplier({ body: { defaultMakingType } })
        }
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
};

export default SupplierRows;
