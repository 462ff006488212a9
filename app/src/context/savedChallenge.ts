import type { ProofMethod } from '@groupware/core/auth';
import { vault } from '../helpers/vault';

const KEY = 'challenge';

export interface SavedChallenge {
  challengeId: string;
  /** The method that was on the screen. */
  method: ProofMethod | null;
}

/** The challenge under way, which must outlast a trip to the mail or authenticator app. */
export const savedChallenge = {
  async read() {
    const json = await vault.read(KEY);
    return json === null ? null : (JSON.parse(json) as SavedChallenge);
  },
  write: (challenge: SavedChallenge) => vault.write(KEY, JSON.stringify(challenge)),
  remove: () => vault.remove(KEY),
};
