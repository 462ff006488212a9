import type { Challenge, EnrollmentOptions, MfaMethod } from '@groupware/core/auth';
import { useMutation } from '@tanstack/react-query';
import { startEnrollment } from '../../api/auth';
import { showError } from '../../stores/toast';
import { t } from '../../i18n';
import { askForMobile } from './MobileSheet';

interface Options {
  /** An enrolling challenge; without one, the present session enrols. */
  challengeId?: string;
  options: EnrollmentOptions | undefined;
  onStarted: (challenge: Challenge) => unknown;
  intercept?: (error: unknown) => boolean;
}

/** Gives the function that starts a new factor, asking for a number first where one is needed. */
export function useFactorSetUp({ challengeId, options, onStarted, intercept }: Options) {
  const { mutate, isPending } = useMutation({
    mutationFn(method: MfaMethod) {
      const start = (mobile?: string) => startEnrollment({ challengeId, method, mobile });
      if (method !== 'sms' || !options?.anyMobile) return start();
      return askForMobile(t('security.setUp.sms'), start);
    },
    onSuccess: (challenge) => void (challenge && onStarted(challenge)),
    onError: (error) => intercept?.(error) || showError(error),
  });
  return (method: MfaMethod) => isPending || mutate(method);
}
