import type { Challenge, SignedIn, SignInAnswer } from '@groupware/core/auth';
import { useState } from 'react';
import { BrandPage } from '../../components/BrandPage';
import { Button } from '../../components/Button';
import { useSession } from '../../context/session';
import { t } from '../../i18n';
import { ChallengeStep } from '../SecondFactor/ChallengeStep';
import { Enrollment } from '../SecondFactor/Enrollment';
import { LockNotice, useLock } from '../SecondFactor/Lock';

/**
 * Takes someone from a right password to a session. `secondStep` is the page to show in place of
 * the password form while a code is due or sign-in is locked.
 */
export function useAdmission(landing?: string) {
  const { begin } = useSession();
  const [challenge, setChallenge] = useState<Challenge | null>(null);
  const lock = useLock();
  const enter = (signedIn: SignedIn) => begin(signedIn, landing);

  async function admit(call: () => Promise<SignInAnswer>) {
    try {
      const answer = await call();
      if ('mfaRequired' in answer) setChallenge(answer);
      else await enter(answer);
    } catch (error) {
      if (!lock.catches(error)) throw error;
    }
  }

  function startAgain() {
    setChallenge(null);
    lock.clear();
  }

  const step = lock.until ? (
    <LockNotice until={lock.until} onEnd={startAgain} />
  ) : challenge?.enrollmentRequired ? (
    <Enrollment
      challengeId={challenge.challengeId}
      intro={t('signIn.enrollRequired')}
      onDone={enter}
    />
  ) : (
    challenge && <ChallengeStep challenge={challenge} onDone={enter} onLockEnd={startAgain} />
  );

  const secondStep = step && (
    <BrandPage title={t('signIn.secondFactor')}>
      {step}
      <Button kind="plain" label={t('signIn.startAgain')} onPress={startAgain} />
    </BrandPage>
  );
  return { admit, secondStep };
}
