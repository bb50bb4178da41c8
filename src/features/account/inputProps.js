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
