export const createPhoneUrl = phone => `tel:${phone.replace(/[^+\d]/g, '')}`;

export const createEmailUrl = email =>
  `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
