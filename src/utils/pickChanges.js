import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';

/** Returns the edited fields, so that a save keeps what others changed meanwhile. */
export const pickChanges = (values, initialValues) =>
  pickBy(values, (value, name) => !isEqual(value, initialValues[name]));
