import type { LockDetails } from '@groupware/core/auth';
import { SECOND, toInstant } from '@groupware/core/time';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';
import { failedWith } from '../../api/errors';
import { lockQuery } from '../../api/security';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useCountdown } from '../../hooks/useCountdown';
import { t } from '../../i18n';
import { formatTime } from '../../i18n/format';

interface Lock {
  /** On this device's clock, however wrong that is. */
  until: number;
  lockToken: string;
}

export function useLock() {
  const [lock, setLock] = useState<Lock | null>(null);
  const clear = useCallback(() => setLock(null), []);
  /** True if the error is a lock. */
  const catches = useCallback((error: unknown): boolean => {
    if (!failedWith(error, 'locked')) return false;
    const { retryAfterSeconds = 0, lockToken = '' } = error.body as Partial<LockDetails>;
    setLock({ until: Date.now() + retryAfterSeconds * SECOND, lockToken });
    return true;
  }, []);
  return { lock, clear, catches };
}

/** Calls `onEnd` when the time is up, or sooner if an admin unlocks the account. */
export function LockCallout({ until, lockToken, onEnd }: Lock & { onEnd: () => void }) {
  const secondsLeft = useCountdown(until);
  const isLifted = useQuery(lockQuery(lockToken)).data?.locked === false;
  const isOver = secondsLeft === 0 || isLifted;
  useEffect(() => {
    if (isOver) onEnd();
  }, [isOver, onEnd]);
  return (
    <Column align="center" gap="sm">
      <Icon name="lock-closed" size={40} color="accent" />
      <Text role="alert" variant="title" centered>
        {t('signIn.lockedTitle')}
      </Text>
      <Text role="timer" variant="strong" centered>
        {t('signIn.tryAgainAt', {
          time: formatTime(toInstant(until)),
          count: Math.ceil(secondsLeft / 60),
        })}
      </Text>
      <Text color="muted" centered>
        {t('signIn.lockedMessage')}
      </Text>
    </Column>
  );
}
