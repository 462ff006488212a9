export { showAftermath, showRecoveryCodes } from './aftermath';
export { ChallengeFlow } from './ChallengeFlow';
export { presentChallenge } from './ChallengeSheet';
export { FactorChoices, METHOD_ICONS } from './FactorChoices';
export { LockCallout, useLock } from './Lock';
export { askForMobile } from './MobileSheet';
export { useFactorSetUp } from './useFactorSetUp';
