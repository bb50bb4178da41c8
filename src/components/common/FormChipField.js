import xor from 'lodash/xor';
import { useController } from 'react-hook-form';
import Chip from './Chip';
import ChipRow from './ChipRow';
import Field from './Field';

/**
 * Chips for `options` of `{value, label}`, bound to the react-hook-form field
 * `name`. With `isMultiple` the field's value is an array.
 */
const FormChipField = ({
  control,
  name,
  label,
  hint,
  options,
  isMultiple = false,
}) => {
  const { field, fieldState } = useController({ control, name });
  const selectedValues = isMultiple ? field.value : [field.value];
  const selectValue = value =>
    field.onChange(isMultiple ? xor(field.value, [value]) : value);

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <ChipRow
        isWrapped
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={label}
      >
        {options.map(option => (
          <Chip
            key={option.value}
            role={isMultiple ? 'checkbox' : 'radio'}
            label={option.label}
            isSelected={selectedValues.includes(option.value)}
            onPress={() => selectValue(option.value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
};

export default FormChipField;
