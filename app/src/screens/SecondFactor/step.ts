import type { Challenge, SignedIn } from '@groupware/core/auth';

/** What each step of a challenge is given. */
export interface StepProps {
  challenge: Challenge;
  onChange: (challenge: Challenge) => void;
  onDone: (signedIn: SignedIn) => unknown;
  /** Gets the first look at a failure; true means that it has dealt with it. */
  intercept: (error: unknown) => boolean;
}
