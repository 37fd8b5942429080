import {object, string} from 'yup';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_VALIDITY_MIN = 10;
export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

const INVALID_EMAIL_MESSAGE = 'Enter an e-mail address, such as sam@example.com.';
const INVALID_CODE_MESSAGE = `Enter the ${SIGN_IN_CODE_LENGTH} digits from the e-mail.`;

/** Lower-cases the address, as Firebase Auth does. yup alone would accept a domain with no dot. */
export const emailSchema = string()
  .trim()
  .lowercase()
  .required(INVALID_EMAIL_MESSAGE)
  .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
  .email(INVALID_EMAIL_MESSAGE)
  .matches(/@.+\./, INVALID_EMAIL_MESSAGE);

export const newPasswordSchema = string()
  .required(`Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const signInCodeSchema = object({
  email: emailSchema,
  code: string()
    .trim()
    .required(INVALID_CODE_MESSAGE)
    .matches(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), INVALID_CODE_MESSAGE),
});

export const passwordSignInSchema = object({
  email: emailSchema,
  password: string().required('Enter your password.'),
});

export const passwordChangeSchema = object({
  currentPassword: string().required('Enter your current password.'),
  newPassword: newPasswordSchema,
});
