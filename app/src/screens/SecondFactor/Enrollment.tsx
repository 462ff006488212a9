import type { SignedIn } from '@groupware/core/auth';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { startEnrollment } from '../../api/auth';
import { messageOf } from '../../api/errors';
import { Button } from '../../components/Button';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { AuthenticatorKey } from './AuthenticatorKey';
import { CodeEntry } from './CodeEntry';
import { LockNotice, useLock } from './Lock';
import { RecoveryCodes } from './RecoveryCodes';

interface Props {
  /** An enrolling challenge; without one, the present session enrols. */
  challengeId?: string;
  intro: string;
  onDone: (signedIn: SignedIn) => unknown;
}

/** Sets up a factor: its key, a code that confirms it, and for a first factor the recovery codes. */
export function Enrollment({ challengeId, intro, onDone }: Props) {
  const start = useMutation({ mutationFn: () => startEnrollment({ method: 'totp', challengeId }) });
  const [confirmed, setConfirmed] = useState<SignedIn>();
  const lock = useLock();

  if (lock.until) return <LockNotice until={lock.until} onEnd={lock.clear} />;
  if (confirmed?.recoveryCodes) {
    return <RecoveryCodes codes={confirmed.recoveryCodes} onSaved={() => onDone(confirmed)} />;
  }
  if (!start.data?.otpauthUri) {
    return (
      <Column gap="lg">
        <Text color="muted" centered>
          {intro}
        </Text>
        {start.error && <Notice tone="danger">{messageOf(start.error)}</Notice>}
        <Button label={t('security.setUp')} busy={start.isPending} onPress={start.mutate} />
      </Column>
    );
  }
  return (
    <Column gap="lg">
      <AuthenticatorKey otpauthUri={start.data.otpauthUri} />
      <Text centered>{t('signIn.authenticatorPrompt')}</Text>
      <CodeEntry
        challengeId={start.data.challengeId}
        method="totp"
        intercept={lock.catches}
        onDone={(signedIn) => (signedIn.recoveryCodes ? setConfirmed(signedIn) : onDone(signedIn))}
      />
    </Column>
  );
}
