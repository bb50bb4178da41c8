import { Controller } from 'react-hook-form';
import { CATEGORY_OPTIONS } from '../../constants';
import {
  FIELD_LABELS,
  MAX_LENGTHS,
} from '../../features/catalogueAdmin/designForm';
import { MAX_PHOTO_COUNT } from '../../features/catalogueAdmin/photoRules';
import { FormChipField, FormTextField } from '../common';
import PhotoField from './PhotoField';

/** The part of the design form that describes the piece. */
const DesignDetailFields = ({ form }) => (
  <>
    <Controller
      control={form.control}
      name="imageUrls"
      render={({ field, fieldState }) => (
        <PhotoField
          label={FIELD_LABELS.imageUrls}
          hint={field.value.length > 0 && 'Tap a photo to move or remove it.'}
          error={fieldState.error?.message}
          maxCount={MAX_PHOTO_COUNT}
          urls={field.value}
          onChange={field.onChange}
        />
      )}
    />
    <FormTextField
      {...form.getFieldProps('designNo', 'name')}
      label={FIELD_LABELS.designNo}
      hint="As printed on the tag, such as R-101."
      autoCapitalize="characters"
      autoCorrect={false}
      maxLength={MAX_LENGTHS.designNo}
      hasCounter={false}
    />
    <FormTextField
      {...form.getFieldProps('name', 'sizes')}
      label={FIELD_LABELS.name}
      autoCapitalize="words"
      maxLength={MAX_LENGTHS.name}
      hasCounter={false}
    />
    <FormChipField
      control={form.control}
      name="category"
      label={FIELD_LABELS.category}
      options={CATEGORY_OPTIONS}
    />
    <FormTextField
      {...form.getFieldProps('sizes', 'stoneDetails')}
      label={FIELD_LABELS.sizes}
      hint="With commas between, such as 12, 14, 16. Leave empty for one size."
      autoCapitalize="none"
      autoCorrect={false}
    />
    <FormTextField
      control={form.control}
      name="stoneDetails"
      label={FIELD_LABELS.stoneDetails}
      maxLength={MAX_LENGTHS.stoneDetails}
      multiline
    />
  </>
);

export default DesignDetailFields;
