import type { InferType } from 'yup';
import { pageFields } from '../api';
import { MFA_METHODS, SENT_METHODS } from '../mfaMethods';
import { choice, email, filledText, flag, id, shape, text, textThat } from '../validation';
import { ACCOUNT_FILTERS, LOG_CATEGORIES } from './security';

export const MIN_PASSWORD_LENGTH = 12;
const MAX_PASSWORD_LENGTH = 128;
const MAX_TYPED_PASSWORD = 1024;

const hasAllowedLength = (password: string) => {
  const { length } = Array.from(password.normalize('NFC'));
  return length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH;
};

export const newPassword = () =>
  textThat(
    hasAllowedLength,
    `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`,
    MAX_TYPED_PASSWORD,
  ).required();

const typedPassword = () => text(MAX_TYPED_PASSWORD).required();
const typedMobile = () => filledText(40);

const accountFields = {
  workspaceCode: filledText(100).required(),
  email: filledText(254).required(),
};

export const accountNameSchema = shape(accountFields);
export type AccountName = InferType<typeof accountNameSchema>;

export const signInSchema = shape({
  ...accountFields,
  password: typedPassword(),
  deviceToken: text(200),
});
export type Credentials = InferType<typeof signInSchema>;

export const reauthenticateSchema = shape({ password: typedPassword() });

const challengeId = id().required();

export const challengeIdSchema = shape({ challengeId });

export const lockTokenSchema = shape({ lockToken: text(200).required() });

export const sendSchema = shape({ challengeId, method: choice(SENT_METHODS).required() });
export type CodeRequest = InferType<typeof sendSchema>;

export const verifySchema = shape({
  challengeId,
  method: choice([...MFA_METHODS, 'recovery']).required(),
  code: text(100).required(),
});
export type CodeAttempt = InferType<typeof verifySchema>;

export const challengePasswordSchema = shape({ challengeId, password: newPassword() });
export type ChallengePassword = InferType<typeof challengePasswordSchema>;

export const enrollSchema = shape({
  challengeId: id(),
  method: choice(MFA_METHODS).required(),
  mobile: typedMobile(),
});
export type EnrollRequest = InferType<typeof enrollSchema>;

export const mobileSchema = shape({ mobile: typedMobile().required() });

export const passwordChangeSchema = shape({
  currentPassword: typedPassword(),
  password: newPassword(),
});
export type PasswordChange = InferType<typeof passwordChangeSchema>;

export const emailChangeSchema = shape({ email: email().required() });

export const tokenSchema = shape({ token: id().required() });

export const tokenHashSchema = shape({
  tokenHash: textThat(
    (hash) => /^[\da-f]{64}$/.test(hash),
    'Send the token’s SHA-256, as 64 lower-case hexadecimal digits.',
  ).required(),
});

export const passwordResetSchema = shape({ token: id().required(), password: newPassword() });
export const enrollmentLinkSchema = shape({ token: id().required(), password: typedPassword() });
export type LinkAndPassword = InferType<typeof passwordResetSchema>;

export const senderSwitchSchema = shape({ allowed: flag().required() });

export const testSendSchema = shape({ mobile: typedMobile() });

export const accountsQuerySchema = shape({
  ...pageFields,
  q: text(100),
  only: choice(ACCOUNT_FILTERS),
});
export type AccountsQuery = InferType<typeof accountsQuerySchema>;

export const securityLogQuerySchema = shape({ ...pageFields, category: choice(LOG_CATEGORIES) });
export type SecurityLogQuery = InferType<typeof securityLogQuerySchema>;
