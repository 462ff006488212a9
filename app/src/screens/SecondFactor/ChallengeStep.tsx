import type { Challenge, ProofMethod, SignedIn } from '@groupware/core/auth';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { CodeEntry } from './CodeEntry';
import { LockNotice, useLock } from './Lock';

interface Props {
  challenge: Challenge;
  onDone: (signedIn: SignedIn) => unknown;
  /** A lock outlasts its challenge, so sign-in starts over. */
  onLockEnd: () => void;
}

export function ChallengeStep({ challenge, onDone, onLockEnd }: Props) {
  const [method, setMethod] = useState<ProofMethod>(challenge.preferred ?? 'recovery');
  const lock = useLock();
  const recovering = method === 'recovery';
  if (lock.until) return <LockNotice until={lock.until} onEnd={onLockEnd} />;
  return (
    <Column gap="lg">
      <Text color="muted" centered>
        {t(recovering ? 'signIn.recoveryPrompt' : 'signIn.authenticatorPrompt')}
      </Text>
      <CodeEntry
        key={method}
        challengeId={challenge.challengeId}
        method={method}
        autoFocus
        onDone={onDone}
        intercept={lock.catches}
      />
      <Button
        kind="secondary"
        label={t(recovering ? 'signIn.useAuthenticator' : 'signIn.useRecovery')}
        onPress={() => setMethod(recovering ? 'totp' : 'recovery')}
      />
    </Column>
  );
}
