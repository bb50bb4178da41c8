import { StyleSheet } from 'react-native';
import { spacing } from '../../constants';
import { MAX_LENGTHS } from '../../features/account/formSchemas';
import { EMAIL_INPUT_PROPS } from '../../features/account/inputProps';
import { FormTextField, SectionHeader } from '../common';
import TemporaryPasswordField from './TemporaryPasswordField';

// Autofill would offer the admin's own details.
const INPUT_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  hasCounter: false,
};
const NAME_INPUT_PROPS = {
  ...INPUT_PROPS,
  autoCapitalize: 'words',
  maxLength: MAX_LENGTHS.name,
};

/** The fields of a `form` from `useApiForm`. A new buyer also gets a password. */
const BuyerFields = ({ form, isNew = false }) => (
  <>
    <FormTextField
      {...form.getFieldProps('businessName', 'contactName')}
      {...NAME_INPUT_PROPS}
      label="Business name"
    />
    <FormTextField
      {...form.getFieldProps('contactName', 'email')}
      {...NAME_INPUT_PROPS}
      label="Contact person"
    />
    <FormTextField
      {...form.getFieldProps('email', isNew ? 'temporaryPassword' : 'phone')}
      {...EMAIL_INPUT_PROPS}
      {...INPUT_PROPS}
      hint={!isNew && 'Changing it signs the buyer out on every phone.'}
    />
    {isNew && (
      <>
        <TemporaryPasswordField
          {...form.getFieldProps('temporaryPassword', 'phone')}
        />
        <SectionHeader
          variant="overline"
          title="Optional"
          style={styles.heading}
        />
      </>
    )}
    <FormTextField
      {...form.getFieldProps('phone', 'taxId')}
      {...INPUT_PROPS}
      label="Phone"
      inputMode="tel"
      maxLength={MAX_LENGTHS.phone}
    />
    <FormTextField
      {...form.getFieldProps('taxId', 'deliveryAddress')}
      {...INPUT_PROPS}
      label="Tax ID (GSTIN)"
      autoCapitalize="characters"
      maxLength={MAX_LENGTHS.taxId}
    />
    <FormTextField
      control={form.control}
      name="deliveryAddress"
      label="Delivery address"
      autoComplete="off"
      maxLength={MAX_LENGTHS.deliveryAddress}
      multiline
    />
  </>
);

const styles = StyleSheet.create({
  heading: { marginTop: spacing.sm },
});

export default BuyerFields;
