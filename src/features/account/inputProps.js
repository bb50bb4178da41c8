import { MAX_LENGTHS } from './formSchemas';

export const BUSINESS_NAME_INPUT_PROPS = {
  label: 'Business name',
  autoCapitalize: 'words',
  autoCorrect: false,
  textContentType: 'organizationName',
  maxLength: MAX_LENGTHS.name,
  hasCounter: false,
};

export const EMAIL_INPUT_PROPS = {
  label: 'Account ID (e-mail)',
  inputMode: 'email',
  autoComplete: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
};

export const CURRENT_PASSWORD_INPUT_PROPS = {
  secure: true,
  autoComplete: 'current-password',
};
