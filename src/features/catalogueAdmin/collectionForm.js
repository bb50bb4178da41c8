import { boolean, object, string } from 'yup';
import { isUploaded, PENDING_PHOTO_MESSAGE } from './photoRules';

export const MAX_NAME_LENGTH = 80;

export const EMPTY_VALUES = { name: '', coverImageUrl: null, active: true };

export const collectionSchema = object({
  name: string().trim().required('Enter the name'),
  coverImageUrl: string()
    .nullable()
    .test('uploaded', PENDING_PHOTO_MESSAGE, url => !url || isUploaded(url)),
  active: boolean(),
});
