import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { spacing } from '../../constants';
import { useApiForm } from '../../hooks/useApiForm';
import {
  formatChange,
  isLargeChange,
  rateSchema,
} from '../../features/rates/rateRules';
import { selectCurrency } from '../../hooks/useAmountFormatter';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useSetRateMutation } from '../../store/api';
import { parseDecimal } from '../../utils/decimalInput';
import {
  formatAmount,
  formatMetalName,
  getCurrencySymbol,
} from '../../utils/format';
import {
  Button,
  FormTextField,
  InlineMessage,
  useConfirm,
  useToast,
} from '../common';

/** Replaces a rate's row while it is edited. `currentRate` is undefined until one is set. */
const RateEditor = ({ purity, currentRate, onClose }) => {
  const [setRate] = useSetRateMutation();
  const currency = useSelector(selectCurrency);
  const confirm = useConfirm();
  const showToast = useToast();

  const confirmRate = rate =>
    currentRate === undefined ||
    !isLargeChange(currentRate, rate) ||
    confirm({
      title: `Change the ${purity} rate by ${formatChange(currentRate, rate)}?`,
      message:
        `From ${formatAmount(currentRate, currency)} to ${formatAmount(rate, currency)}. ` +
        'New orders will use it, so check that it is the rate for 1 gram, not for 10 grams.',
      confirmLabel: 'Change rate',
      cancelLabel: 'Keep editing',
    });

  const form = useApiForm({
    schema: rateSchema,
    defaultValues: { ratePerGram: String(currentRate ?? '') },
    onSubmit: async values => {
      const ratePerGram = parseDecimal(values.ratePerGram);
      if (await confirmRate(ratePerGram)) {
        await setRate({ purity, body: { ratePerGram } }).unwrap();
        onClose();
        showToast({ message: `${purity} rate saved` });
      }
    },
  });
  useDiscardGuard(form.isDirty);

  return (
    <View style={styles.editor}>
      <FormTextField
        {...form.getFieldProps('ratePerGram')}
        label={`${formatMetalName(purity)} rate`}
        inputMode="decimal"
        prefix={getCurrencySymbol(currency)}
        suffix="per gram"
        autoFocus
        selectTextOnFocus
      />
      {form.errorMessage && <InlineMessage message={form.errorMessage} />}
      <View style={styles.buttons}>
        <Button
          variant="outline"
          size="small"
          label="Cancel"
          disabled={form.isSubmitting}
          onPress={onClose}
          style={styles.button}
        />
        <Button
          size="small"
          label="Save rate"
          isLoading={form.isSubmitting}
          onPress={form.submit}
          style={styles.button}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  editor: { gap: spacing.md, paddingVertical: spacing.md },
  buttons: { flexDirection: 'row', gap: spacing.md },
  button: { flex: 1 },
});

export default RateEditor;
