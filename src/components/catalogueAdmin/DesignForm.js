import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants';
import {
  convertDesignToValues,
  convertValuesToBody,
  createEmptyValues,
  designSchema,
  FIELD_LABELS,
} from '../../features/catalogueAdmin/designForm';
import { useEditForm } from '../../hooks/useEditForm';
import {
  useCreateDesignMutation,
  useUpdateDesignMutation,
} from '../../store/api';
import { pickChanges } from '../../utils/pickChanges';
import {
  Card,
  Divider,
  FormChipField,
  FormFooter,
  InlineMessage,
  SectionHeader,
} from '../common';
import Screen from '../layout/Screen';
import DesignDetailFields from './DesignDetailFields';
import DesignPricingFields from './DesignPricingFields';
import FormSwitchRow from './FormSwitchRow';

/** The form is several screens long, so its errors are named beside Save too. */
const ErrorSummary = ({ control }) => {
  const { errors } = useFormState({ control });
  const labels = Object.entries(FIELD_LABELS)
    .filter(([name]) => errors[name])
    .map(([, label]) => label.toLowerCase());
  const subject =
    labels.length > 2
      ? `${labels.length} fields`
      : `the ${labels.join(' and ')}`;
  return labels.length > 0 && <InlineMessage message={`Check ${subject}.`} />;
};

const createCollectionOption = ({ id, name, active }) => ({
  value: id,
  label: active ? name : `${name} (inactive)`,
});

/** Edits `design`, or creates one when there is none. */
const DesignForm = ({ title, design, collections, defaultMakingType }) => {
  const [createDesign] = useCreateDesignMutation();
  const [updateDesign] = useUpdateDesignMutation();
  const [defaultValues] = useState(() =>
    design
      ? convertDesignToValues(design)
      : createEmptyValues(defaultMakingType, collections),
  );

  const saveDesign = body =>
    design
      ? updateDesign({
          designId: design.id,
          body: pickChanges(body, convertValuesToBody(defaultValues)),
        })
      : createDesign({ body });

  const form = useEditForm({
    schema: designSchema,
    defaultValues,
    onSave: async values => {
      const { designNo } = await saveDesign(
        convertValuesToBody(values),
      ).unwrap();
      return `${designNo} saved`;
    },
  });

  return (
    <Screen
      scroll
      title={title}
      footer={
        <>
          <ErrorSummary control={form.control} />
          <FormFooter form={form} label="Save design" />
        </>
      }
    >
      <DesignDetailFields form={form} />
      <SectionHeader title="Metal and making" style={styles.section} />
      <DesignPricingFields form={form} />
      <SectionHeader title="In the catalogue" style={styles.section} />
      <FormChipField
        isMultiple
        control={form.control}
        name="collectionIds"
        label={FIELD_LABELS.collectionIds}
        hint={
          collections.length > 0
            ? 'Choose any. Buyers also find it under All designs.'
            : 'There are none yet. Buyers find it under All designs.'
        }
        options={collections.map(createCollectionOption)}
      />
      <Card padding="horizontal">
        <FormSwitchRow
          control={form.control}
          name="isNewArrival"
          title="New arrival"
          subtitle="Featured on your buyers' Home screen"
        />
        <Divider />
        <FormSwitchRow
          control={form.control}
          name="active"
          title="Active"
          subtitle="Buyers can see and order it"
        />
      </Card>
    </Screen>
  );
};

const styles = StyleSheet.create({
  section: { marginTop: spacing.sm },
});

export default DesignForm;
