import { object } from 'yup';
import {
  contactSchema,
  emailRule,
  newPasswordRule,
} from '../account/formSchemas';

export const buyerSchema = contactSchema.shape({
  // notRequired() drops the message that addresses the account's owner.
  email: emailRule.notRequired().required("Enter the buyer's e-mail address"),
});

export const temporaryPasswordSchema = object({
  temporaryPassword: newPasswordRule,
});

export const newBuyerSchema = buyerSchema.concat(temporaryPasswordSchema);

export const NEW_BUYER_VALUES = {
  businessName: '',
  contactName: '',
  phone: '',
  email: '',
  temporaryPassword: '',
  deliveryAddress: '',
  taxId: '',
};
