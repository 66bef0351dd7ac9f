import { governorateField } from '../geography/governorate-field';
import { LANGUAGES } from '../language';
import { LIMITS } from '../limits';
import { phoneField } from '../phone/phone-field';
import { normalizeDigits } from '../text/digits';
import { createChoiceField, createTextField } from '../validation/fields';
import { encodeIssue } from '../validation/issues';
import { boolean, object, string, type InferType } from '../validation/yup';
import { SIGN_IN_CODE_LENGTH } from './types';

const languageField = createChoiceField(LANGUAGES);
const nameField = createTextField(LIMITS.nameLength).min(1, encodeIssue('required'));

const codeField = string()
  .transform((value: unknown) =>
    typeof value === 'string' ? normalizeDigits(value).replace(/[\s-]/g, '') : value,
  )
  .matches(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), encodeIssue('code_length', SIGN_IN_CODE_LENGTH));

export const requestCodeSchema = object({
  phone: phoneField.required(),
  language: languageField.default('ar'),
});
export type RequestCodeInput = InferType<typeof requestCodeSchema>;

export const verifyCodeSchema = object({
  phone: phoneField.required(),
  code: codeField.required(),
  language: languageField,
  /** A browser sets this to receive the refresh token as an HttpOnly cookie. */
  cookie: boolean().default(false),
});
export type VerifyCodeInput = InferType<typeof verifyCodeSchema>;

/** Without `refreshToken`, the server reads and renews the cookie. */
export const refreshTokenSchema = object({ refreshToken: createTextField(200) });

export const profileSchema = object({ name: nameField.required(), governorate: governorateField.required() });

export const updateUserSchema = object({
  name: nameField,
  governorate: governorateField,
  language: languageField,
  pushOrders: boolean(),
  pushChat: boolean(),
});
export type UpdateUserInput = InferType<typeof updateUserSchema>;

export const addressSchema = object({
  governorate: governorateField.required(),
  city: createTextField(LIMITS.nameLength).required(),
  details: createTextField(LIMITS.addressDetailsLength).required(),
});

export const pushTokenSchema = object({ token: createTextField(1000).required() });
