import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  MAKING_TYPE_LABELS,
  MAKING_TYPE_OPTIONS,
  PURITY_OPTIONS,
  spacing,
} from '../../constants';
import { FIELD_LABELS } from '../../features/catalogueAdmin/designForm';
import { selectCurrency } from '../../hooks/useAmountFormatter';
import { getCurrencySymbol } from '../../utils/format';
import { FormChipField, FormTextField } from '../common';
import DesignEstimate from './DesignEstimate';

/** The part of the design form that decides its amount. */
const DesignPricingFields = ({ form }) => {
  const currency = useSelector(selectCurrency);
  const makingType = useWatch({ control: form.control, name: 'makingType' });

  const renderWeightField = (name, nextName) => (
    <FormTextField
      {...form.getFieldProps(name, nextName)}
      label={FIELD_LABELS[name]}
      inputMode="decimal"
      suffix="g"
      style={styles.weight}
    />
  );

  return (
    <>
      <FormChipField
        control={form.control}
        name="purity"
        label={FIELD_LABELS.purity}
        options={PURITY_OPTIONS}
      />
      <View style={styles.weights}>
        {renderWeightField('grossWeight', 'netWeight')}
        {renderWeightField('netWeight', 'makingCharge')}
      </View>
      <FormChipField
        control={form.control}
        name="makingType"
        label={FIELD_LABELS.makingType}
        options={MAKING_TYPE_OPTIONS}
      />
      <FormTextField
        control={form.control}
        name="makingCharge"
        label={FIELD_LABELS.makingCharge}
        inputMode="decimal"
        enterKeyHint="done"
        prefix={getCurrencySymbol(currency)}
        suffix={MAKING_TYPE_LABELS[makingType].toLowerCase()}
      />
      <DesignEstimate control={form.control} />
    </>
  );
};

const styles = StyleSheet.create({
  weights: { flexDirection: 'row', gap: spacing.md },
  weight: { flex: 1 },
});

export default DesignPricingFields;
