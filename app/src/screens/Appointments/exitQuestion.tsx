import type { HandoverPlan, NewAppointment } from '@groupware/core/appointments';
import { HANDED_OVER } from '@groupware/core/appointments';
import { useQuery } from '@tanstack/react-query';
import { handoverQuery } from '../../api/appointments';
import { personQuery } from '../../api/people';
import { queryClient } from '../../api/queryClient';
import { Callout } from '../../components/Callout';
import { confirm } from '../../components/overlays/prompts';
import { t } from '../../i18n';
import { currentDay, formatDay } from '../../i18n/format';

function describeHandover({ successor, counts }: HandoverPlan) {
  if (!successor) return t('appointments.noSuccessor');
  const passing = HANDED_OVER.filter((what) => counts[what] > 0).map(
    (what) => `• ${t(`appointments.passing.${what}`, { count: counts[what] })}`,
  );
  const heading = t(passing.length > 0 ? 'appointments.passesTo' : 'appointments.nothingPasses', {
    name: successor.name,
  });
  return [heading, ...passing, t('appointments.alsoPassing')].join('\n');
}

/** What would pass to whom, as things stand today. */
export function HandoverCallout({ userId }: { userId: string }) {
  const { data: plan } = useQuery(handoverQuery(userId));
  return plan ? <Callout tone="warning">{describeHandover(plan)}</Callout> : null;
}

/** `effective` is the last working day here, as in the form. */
export async function confirmExit({ userId, effective }: NewAppointment) {
  const [{ name }, plan] = await Promise.all([
    queryClient.ensureQueryData(personQuery(userId)),
    queryClient.fetchQuery(handoverQuery(userId)),
  ]);
  const when = t(effective < currentDay() ? 'appointments.exitNow' : 'appointments.exitLater', {
    day: formatDay(effective),
  });
  return confirm({
    title: t('appointments.exitQuestion', { name }),
    message: `${when}\n\n${describeHandover(plan)}`,
    confirmLabel: t('appointments.recordExit'),
    destructive: true,
  });
}
