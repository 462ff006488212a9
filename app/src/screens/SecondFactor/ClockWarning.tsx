import { MINUTE, SECOND } from '@groupware/core/time';
import { useQuery } from '@tanstack/react-query';
import { clockGapQuery } from '../../api/security';
import { Callout } from '../../components/Callout';
import { t } from '../../i18n';

/** One step of an authenticator's codes. */
const HARMLESS_MS = 30 * SECOND;

export function ClockWarning() {
  const { data: gapMs = 0 } = useQuery(clockGapQuery);
  if (gapMs <= HARMLESS_MS) return null;
  const count = Math.max(1, Math.round(gapMs / MINUTE));
  return <Callout tone="warning">{t('signIn.clocksDiffer', { count })}</Callout>;
}
