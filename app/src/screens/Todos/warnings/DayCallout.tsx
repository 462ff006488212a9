import type { Day } from '@groupware/core/time';
import { isDay } from '@groupware/core/time';
import type { DayWarning } from '@groupware/core/todos';
import { useQuery } from '@tanstack/react-query';
import { warningsQuery } from '../../../api/todos';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { Callout } from '../../../components/Callout';
import { useIdentity } from '../../../context/session';
import { t } from '../../../i18n';
import { formatDay } from '../../../i18n/format';
import { describeWarnings } from './wording';

/** None while they load or cannot be loaded: a warning never holds anything up. */
export function useWarnings(days: Day[], assigneeIds: string[]) {
  const query = warningsQuery({ days, assigneeIds });
  return useQuery({ ...query, enabled: days.length > 0 }).data ?? [];
}

export function WarningsCallout({ warnings }: { warnings: DayWarning[] }) {
  const { user } = useIdentity();
  return <Callout tone="warning">{describeWarnings(warnings, user.id)}</Callout>;
}

interface Props {
  day?: Day | null;
  assigneeIds: string[];
  /** Takes the working day before, which without this is not offered. */
  onPick?: (day: Day) => unknown;
  /** Only a later day than this is offered. */
  after?: Day;
}

/** Says that a chosen day is a holiday or in an assignee's leave. Draws nothing otherwise. */
export function DayCallout({ day, assigneeIds, onPick, after = '' }: Props) {
  const warnings = useWarnings(day && isDay(day) ? [day] : [], assigneeIds);
  if (warnings.length === 0) return null;
  const dayBefore = warnings[0]?.dayBefore;
  return (
    <Column gap="xxs">
      <WarningsCallout warnings={warnings} />
      {onPick && !!dayBefore && dayBefore > after && (
        <Button
          kind="plain"
          icon="arrow-undo-outline"
          label={t('todos.warnings.useDayBefore', { day: formatDay(dayBefore) })}
          onPress={() => onPick(dayBefore)}
        />
      )}
    </Column>
  );
}
