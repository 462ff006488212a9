import type { Challenge, SignedIn } from '@groupware/core/auth';
import { refresh } from '../../api/queryClient';
import { present } from '../../stores/overlays';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { savedChallenge } from '../../context/savedChallenge';
import type { SavedChallenge } from '../../context/savedChallenge';
import { t } from '../../i18n';
import { showSignInNews } from './shownOnce';
import { ChallengeFlow } from './ChallengeFlow';

/** Runs a challenge for someone who is signed in. Resolves to whether they finished it. */
export async function presentChallenge(start: Challenge | SavedChallenge) {
  const signedIn = await present<SignedIn>((close) => {
    const giveUp = () => close();
    return (
      <BottomSheet title={t('signIn.secondFactor')} onClose={giveUp}>
        <ChallengeFlow start={start} onDone={close} onOver={giveUp} />
      </BottomSheet>
    );
  });
  await savedChallenge.remove();
  if (!signedIn) return false;
  for (const key of ['me', 'account'] as const) void refresh(key);
  await showSignInNews(signedIn);
  return true;
}
