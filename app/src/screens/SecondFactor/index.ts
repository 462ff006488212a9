export { showSignInNews, showRecoveryCodes } from './shownOnce';
export { ChallengeFlow } from './ChallengeFlow';
export { presentChallenge } from './ChallengeSheet';
export { ClockWarning } from './ClockWarning';
export { FactorChoices, METHOD_ICONS } from './FactorChoices';
export { LockCallout, useLock } from './Lock';
export { askForMobile } from './MobileSheet';
export { useFactorSetUp } from './useFactorSetUp';
