import type { LockDetails } from '@groupware/core/auth';
import { SECOND } from '@groupware/core/time';
import { useCallback, useEffect, useState } from 'react';
import { failedWith } from '../../api/errors';
import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useCountdown } from '../../hooks/useCountdown';
import { t } from '../../i18n';
import { formatCountdown } from '../../i18n/format';

export function useLock() {
  const [until, setUntil] = useState<number | null>(null);
  const clear = useCallback(() => setUntil(null), []);
  /** True if the error is a lock. Counts from the server's duration: this clock may be wrong. */
  const catches = useCallback((error: unknown): boolean => {
    if (!failedWith(error, 'locked')) return false;
    const { retryAfterSeconds = 0 } = error.body as Partial<LockDetails>;
    setUntil(Date.now() + retryAfterSeconds * SECOND);
    return true;
  }, []);
  return { until, clear, catches };
}

export function LockCallout({ until, onEnd }: { until: number; onEnd: () => void }) {
  const secondsLeft = useCountdown(until);
  useEffect(() => {
    if (secondsLeft === 0) onEnd();
  }, [secondsLeft, onEnd]);
  return (
    <Column align="center" gap="sm">
      <Icon name="lock-closed" size={40} color="accent" />
      <Text role="alert" variant="title" centered>
        {t('signIn.lockedTitle')}
      </Text>
      <Text color="muted" centered>
        {t('signIn.lockedMessage')}
      </Text>
      <Text role="timer" variant="display">
        {formatCountdown(secondsLeft)}
      </Text>
    </Column>
  );
}
