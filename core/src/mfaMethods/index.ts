/** Strongest first. */
export const MFA_METHODS = ['totp', 'sms', 'email'] as const;
export type MfaMethod = (typeof MFA_METHODS)[number];
export type ProofMethod = MfaMethod | 'recovery';

/** The methods whose codes the server sends. */
export const SENT_METHODS = ['sms', 'email'] as const;
export type SentMethod = (typeof SENT_METHODS)[number];
export const isSentMethod = (method: unknown): method is SentMethod =>
  SENT_METHODS.some((sent) => sent === method);
