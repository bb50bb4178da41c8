import Button from './Button';
import InlineMessage from './InlineMessage';

/** The submit button of a `useApiForm`, below its error. */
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
