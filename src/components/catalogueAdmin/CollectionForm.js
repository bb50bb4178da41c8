import pick from 'lodash/pick';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import {
  collectionSchema,
  EMPTY_VALUES,
  MAX_NAME_LENGTH,
} from '../../features/catalogueAdmin/collectionForm';
import { useEditForm } from '../../hooks/useEditForm';
import {
  useCreateCollectionMutation,
  useUpdateCollectionMutation,
} from '../../store/api';
import { pickChanges } from '../../utils/pickChanges';
import { Card, FormFooter, FormTextField } from '../common';
import Screen from '../layout/Screen';
import FormSwitchRow from './FormSwitchRow';
import PhotoField from './PhotoField';

const CoverField = ({ control }) => {
  const { field, fieldState } = useController({
    control,
    name: 'coverImageUrl',
  });
  return (
    <PhotoField
      label="Cover"
      hint={
        field.value
          ? 'Tap the cover to replace or remove it.'
          : 'Optional. Buyers see it on their Home screen.'
      }
      error={fieldState.error?.message}
      maxCount={1}
      urls={field.value ? [field.value] : []}
      onChange={([url = null]) => field.onChange(url)}
    />
  );
};

/** Edits `collection`, or creates one when there is none. */
const CollectionForm = ({ title, collection }) => {
  const [createCollection] = useCreateCollectionMutation();
  const [updateCollection] = useUpdateCollectionMutation();
  const [defaultValues] = useState(() =>
    pick(collection ?? EMPTY_VALUES, Object.keys(EMPTY_VALUES)),
  );

  const saveCollection = body =>
    collection
      ? updateCollection({
          collectionId: collection.id,
          body: pickChanges(body, defaultValues),
        })
      : createCollection({ body });

  const form = useEditForm({
    schema: collectionSchema,
    defaultValues,
    onSave: async values => {
      await saveCollection(values).unwrap();
      return 'Collection saved';
    },
  });

  return (
    <Screen
      scroll
      title={title}
      footer={<FormFooter form={form} label="Save collection" />}
    >
      <FormTextField
        control={form.control}
        name="name"
        label="Name"
        autoCapitalize="words"
        enterKeyHint="done"
        maxLength={MAX_NAME_LENGTH}
        hasCounter={false}
      />
      <CoverField control={form.control} />
      <Card padding="horizontal">
        <FormSwitchRow
          control={form.control}
          name="active"
          title="Active"
          subtitle="Shown to buyers. When it is off, its designs still show in All designs."
        />
      </Card>
    </Screen>
  );
};

export default CollectionForm;
