import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

/** Each validation message is one of these names. */
export type CredentialIssue =
  'emailMissing' | 'emailInvalid' | 'passwordMissing' | 'passwordTooShort';

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'emailMissing' satisfies CredentialIssue)
  .pipe(z.email('emailInvalid' satisfies CredentialIssue));

const passwordSchema = z.string().min(1, 'passwordMissing' satisfies CredentialIssue);

export const CREDENTIALS_SCHEMA_BY_MODE = {
  signIn: z.object({ email: emailSchema, password: passwordSchema }),
  signUp: z.object({
    email: emailSchema,
    password: passwordSchema.min(MIN_PASSWORD_LENGTH, 'passwordTooShort' satisfies CredentialIssue),
  }),
  resetPassword: z.object({ email: emailSchema, password: z.string() }),
};

export type CredentialsMode = keyof typeof CREDENTIALS_SCHEMA_BY_MODE;
export type Credentials = z.infer<(typeof CREDENTIALS_SCHEMA_BY_MODE)[CredentialsMode]>;
