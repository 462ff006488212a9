import type { SignInAnswer } from '@groupware/core/auth';
import { useNavigation } from '@react-navigation/native';
import { savedChallenge } from '../../context/savedChallenge';
import { useSession } from '../../context/session';

/**
 * Goes on from a link's page. A challenge is handed to the sign-in screen, so that a browser that
 * reloads meanwhile comes back to it, and not to a link that has been used.
 */
export function useEntryByLink(landing = '/') {
  const { begin, deferLink } = useSession();
  const navigation = useNavigation();
  return async (answer: SignInAnswer) => {
    if ('token' in answer) return begin(answer, landing);
    await savedChallenge.write({ challengeId: answer.challengeId, method: null });
    deferLink(landing);
    navigation.reset({ index: 0, routes: [{ name: 'SignIn' }] });
  };
}
