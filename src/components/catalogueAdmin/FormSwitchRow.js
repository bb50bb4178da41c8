import { useController } from 'react-hook-form';
import { SwitchRow } from '../common';

/** A `SwitchRow` bound to the react-hook-form field `name`. */
const FormSwitchRow = ({ control, name, ...rowProps }) => {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      value={field.value}
      onValueChange={field.onChange}
      {...rowProps}
    />
  );
};

export default FormSwitchRow;
