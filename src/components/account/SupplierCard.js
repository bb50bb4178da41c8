import Factory from 'lucide-react-native/icons/factory';
import Phone from 'lucide-react-native/icons/phone';
import { useSelector } from 'react-redux';
import { selectIsShowroomMode } from '../../features/preferences/preferencesSlice';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { api } from '../../store/api';
import { createPhoneUrl } from '../../utils/contactUrls';
import { formatPhone } from '../../utils/format';
import { Button, Card, ListRow } from '../common';

/** The buyer's way to call the supplier. Showroom mode hides it from the buyer's customers. */
const SupplierCard = () => {
  const { data: supplier } = useCachedQuery(api.endpoints.getSupplier);
  const isShowroomMode = useSelector(selectIsShowroomMode);
  const openUrl = useOpenUrl();
  if (!supplier?.phone || isShowroomMode) {
    return null;
  }
  return (
    <Card padding="horizontal">
      <ListRow
        icon={Factory}
        title={supplier.name}
        subtitle={`Your supplier\n${formatPhone(supplier.phone)}`}
        right={
          <Button
            variant="outline"
            size="small"
            icon={Phone}
            label="Call"
            accessibilityLabel="Call your supplier"
            onPress={() => openUrl(createPhoneUrl(supplier.phone))}
          />
        }
      />
    </Card>
  );
};

export default SupplierCard;
