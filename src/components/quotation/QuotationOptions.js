import { yupResolver } from '@hookform/resolvers/yup';
import truncate from 'lodash/truncate';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { colors, spacing } from '../../constants';
import {
  MAX_CUSTOMER_NAME_LENGTH,
  quotationOptionsSchema,
} from '../../features/quotation/quotationOptionsSchema';
import {
  BottomSheet,
  Button,
  Card,
  FormTextField,
  ListRow,
  Text,
} from '../common';

/**
 * Shows the customer and the markup, and edits them in a sheet. The form keeps
 * what was typed when the sheet is dismissed.
 */
const QuotationOptions = ({ options, isMarkupHidden, onChange }) => {
  const { customerName, markupPercent } = options;
  const [isEditing, setIsEditing] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(quotationOptionsSchema),
    defaultValues: { customerName, markupPercent: String(markupPercent || '') },
  });

  const applyOptions = handleSubmit(values => {
    onChange({ ...values, markupPercent: Number(values.markupPercent) });
    setIsEditing(false);
  });

  return (
    <Card padding="horizontal">
      <ListRow
        icon={UserRound}
        title={
          customerName ? `For ${truncate(customerName)}` : 'Add a customer name'
        }
        subtitle={!isMarkupHidden && `Markup ${markupPercent}%`}
        right={
          <Text variant="smallStrong" color={colors.action}>
            Edit
          </Text>
        }
        onPress={() => setIsEditing(true)}
      />
      <BottomSheet
        isVisible={isEditing}
        onClose={() => setIsEditing(false)}
        title="Quotation details"
        contentStyle={styles.form}
        footer={<Button label="Update quotation" onPress={applyOptions} />}
      >
        <FormTextField
          control={control}
          name="customerName"
          label="Customer name (optional)"
          maxLength={MAX_CUSTOMER_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="done"
        />
        {!isMarkupHidden && (
          <FormTextField
            control={control}
            name="markupPercent"
            label="Markup"
            hint="Added to every line and remembered for next time. It is never printed."
            placeholder="0"
            suffix="%"
            inputMode="decimal"
            selectTextOnFocus
            onSubmitEditing={applyOptions}
          />
        )}
      </BottomSheet>
    </Card>
  );
};

const styles = StyleSheet.create({ form: { gap: spacing.lg } });

export default QuotationOptions;
