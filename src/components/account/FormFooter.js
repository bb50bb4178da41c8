import { Button, InlineMessage } from '../common';

/** The submit button of a `useAccountForm`, below its error. */
const FormFooter = ({ form, ...buttonProps }) => (
  <>
    {form.errorMessage && <InlineMessage message={form.errorMessage} />}
    <Button
      isLoading={form.isSubmitting}
      onPress={form.submit}
      {...buttonProps}
    />
  </>
);

export default FormFooter;
