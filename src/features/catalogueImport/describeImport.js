import lowerCase from 'lodash/lowerCase';
import upperFirst from 'lodash/upperFirst';
import { getErrorMessage } from '../../utils/errors';
import { formatCount } from '../../utils/format';

const MESSAGES_BY_CODE = {
  file_unavailable: 'That file could not be opened. Please choose it again.',
  payload_too_large:
    'This file is larger than 20 MB. Split it into smaller files.',
};

const MAX_LISTED_NAME_COUNT = 8;

export const getImportErrorMessage = error =>
  error.fields?.file ?? getErrorMessage(error, MESSAGES_BY_CODE);

export const describeErrorLocation = ({ row, column }) =>
  column ? `Row ${row} · ${upperFirst(lowerCase(column))}` : `Row ${row}`;

export const describeErrorCount = ({ errors, hasMoreErrors }) =>
  hasMoreErrors
    ? `Nothing was imported. These are the first ${errors.length} problems. Fix them in your spreadsheet, then choose it again.`
    : `Nothing was imported. Fix ${formatCount(errors.length, 'problem')} in your spreadsheet, then choose it again.`;

export const describeImportResult = ({ createdCount, updatedCount }) =>
  [
    createdCount > 0 && `${formatCount(createdCount, 'design')} added`,
    updatedCount > 0 && `${formatCount(updatedCount, 'design')} updated`,
  ]
    .filter(Boolean)
    .join(' and ');

export const formatNames = names => {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  const hiddenCount = names.length - MAX_LISTED_NAME_COUNT;
  return hiddenCount > 0
    ? `${listedNames} and ${hiddenCount} more`
    : listedNames;
};
