import type { Challenge, SignedIn } from '@groupware/core/auth';
import { useEffect, useState } from 'react';
import { resumeChallenge } from '../../api/auth';
import { failedWith } from '../../api/errors';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Callout } from '../../components/Callout';
import { ErrorState, Skeletons } from '../../components/States';
import type { SavedChallenge } from '../../context/savedChallenge';
import { t } from '../../i18n';
import { EnrollmentStep } from './EnrollmentStep';
import { LockCallout, useLock } from './Lock';
import { NewPasswordStep } from './NewPasswordStep';
import { SignInStep } from './SignInStep';

interface Props {
  /** A new challenge, or one that was saved before the app was closed. */
  start: Challenge | SavedChallenge;
  onDone: (signedIn: SignedIn) => unknown;
  /** It has run out, or a lock has outlasted it. */
  onOver: () => void;
}

/** Takes a challenge to its end, whether it signs in, confirms who is there or enrols a factor. */
export function ChallengeFlow({ start, onDone, onOver }: Props) {
  const [challenge, setChallenge] = useState('mfaRequired' in start ? start : undefined);
  const [failure, setFailure] = useState<unknown>();
  const { lock, catches } = useLock();

  /** True for a failure that ends this step, and so takes over the screen. */
  function intercept(error: unknown) {
    if (!failedWith(error, 'challenge_expired')) return catches(error);
    setFailure(error);
    return true;
  }

  const mustAsk = !challenge && !failure && !lock;
  useEffect(() => {
    if (!mustAsk) return;
    resumeChallenge(start.challengeId).then(setChallenge, (error: unknown) => {
      if (failedWith(error, 'challenge_expired')) onOver();
      else if (!catches(error)) setFailure(error);
    });
  }, [mustAsk, start.challengeId, catches, onOver]);

  if (lock) return <LockCallout {...lock} onEnd={onOver} />;
  if (failedWith(failure, 'challenge_expired')) {
    return (
      <Column gap="md">
        <Callout tone="danger">{failure.message}</Callout>
        <Button label={t('common.continue')} onPress={onOver} />
      </Column>
    );
  }
  if (failure) return <ErrorState error={failure} retry={() => setFailure(undefined)} />;
  if (!challenge) return <Skeletons />;

  const step = { challenge, intercept, onChange: setChallenge, onDone };
  if (challenge.newPasswordRequired) return <NewPasswordStep {...step} />;
  if (challenge.enrollmentRequired) return <EnrollmentStep {...step} />;
  return <SignInStep {...step} resumedMethod={'method' in start ? start.method : null} />;
}
