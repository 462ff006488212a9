import type { Challenge, SignedIn, SignInAnswer } from '@groupware/core/auth';
import { useCallback, useEffect, useState } from 'react';
import { BrandPage } from '../../components/BrandPage';
import { Button } from '../../components/Button';
import { savedChallenge } from '../../context/savedChallenge';
import type { SavedChallenge } from '../../context/savedChallenge';
import { useSession } from '../../context/session';
import { t } from '../../i18n';
import { ChallengeFlow, LockCallout, showSignInNews, useLock } from '../SecondFactor';

/**
 * Takes someone from a right password to a session. `secondStep` is the page to show in place of
 * the password form while a code is due or sign-in is locked.
 */
export function useAdmission() {
  const { begin } = useSession();
  const [challenge, setChallenge] = useState<Challenge | SavedChallenge | null>(null);
  const { lock, clear, catches } = useLock();

  // Picks up a challenge that was under way when the app was closed.
  useEffect(() => void savedChallenge.read().then(setChallenge), []);

  async function enter(signedIn: SignedIn) {
    await begin(signedIn, signedIn.usedRecoveryCode ? '/recovered' : undefined);
    void showSignInNews(signedIn);
  }

  async function admit(call: () => Promise<SignInAnswer>) {
    try {
      const answer = await call();
      if ('mfaRequired' in answer) setChallenge(answer);
      else await enter(answer);
    } catch (error) {
      if (!catches(error)) throw error;
    }
  }

  const startAgain = useCallback(() => {
    void savedChallenge.remove();
    setChallenge(null);
    clear();
  }, [clear]);

  const step = lock ? (
    <LockCallout {...lock} onEnd={startAgain} />
  ) : (
    challenge && <ChallengeFlow start={challenge} onDone={enter} onOver={startAgain} />
  );

  const secondStep = step && (
    <BrandPage title={t('signIn.secondFactor')}>
      {step}
      <Button kind="plain" label={t('signIn.startAgain')} onPress={startAgain} />
    </BrandPage>
  );
  return { admit, secondStep };
}
