import type { InferType } from 'yup';
import { choice, filledText, id, shape, text, textThat } from '../validation';
import { MFA_METHODS } from './records';

const MAX_TYPED_PASSWORD = 1024;

const hasAllowedLength = (password: string) => {
  const { length } = Array.from(password.normalize('NFC'));
  return length >= 12 && length <= 128;
};

export const newPassword = () =>
  textThat(hasAllowedLength, 'Use 12 to 128 characters.', MAX_TYPED_PASSWORD).required();

export const signInSchema = shape({
  workspaceCode: filledText(100).required(),
  email: filledText(254).required(),
  password: text(MAX_TYPED_PASSWORD).required(),
});
export type Credentials = InferType<typeof signInSchema>;

export const verifySchema = shape({
  challengeId: id().required(),
  method: choice([...MFA_METHODS, 'recovery']).required(),
  code: text(100).required(),
});
export type CodeAttempt = InferType<typeof verifySchema>;

export const enrollSchema = shape({
  challengeId: id(),
  method: choice(['totp']).required(),
});
export type EnrollRequest = InferType<typeof enrollSchema>;
