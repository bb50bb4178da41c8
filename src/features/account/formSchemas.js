import { object, ref, string } from 'yup';

export const MIN_PASSWORD_LENGTH = 8;
export const MAX_LENGTHS = {
  name: 120,
  phone: 32,
  deliveryAddress: 500,
  taxId: 32,
};

export const emailRule = string()
  .trim()
  .required('Enter your e-mail address')
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, {
    message: 'Enter a valid e-mail address',
    excludeEmptyString: true,
  });

// The server checks the maximum, which is in bytes.
export const newPasswordRule = string().min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters`,
);

const passwordRule = string().required('Enter your password');

export const signInSchema = object({
  email: emailRule,
  password: passwordRule,
});

export const forgotPasswordSchema = object({ email: emailRule });

export const firstPasswordSchema = object({
  newPassword: newPasswordRule,
  confirmation: string().oneOf(
    [ref('newPassword')],
    'The two passwords are not the same',
  ),
});

export const passwordChangeSchema = firstPasswordSchema.shape({
  currentPassword: passwordRule,
});

export const deletionSchema = object({ password: passwordRule });

// The server validates and formats the phone number.
export const contactSchema = object({
  businessName: string().trim().required('Enter the business name'),
  contactName: string().trim().required('Enter the contact person'),
  phone: string().trim(),
  deliveryAddress: string().trim(),
  taxId: string().trim(),
});
