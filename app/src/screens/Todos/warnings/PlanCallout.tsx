import type { Day } from '@groupware/core/time';
import type { Plan, PlanWarning } from '@groupware/core/todos';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Column } from '../../../components/Layout';
import { useIdentity } from '../../../context/session';
import { t } from '../../../i18n';
import { formatDay } from '../../../i18n/format';
import { useWarnings } from './plans';
import { describeWarnings } from './wording';

export function WarningsCallout({ warnings }: { warnings: PlanWarning[] }) {
  const { user } = useIdentity();
  return <Callout tone="warning">{describeWarnings(warnings, user.id)}</Callout>;
}

interface Props {
  plans: Plan[];
  /** Takes the working day before, which without this is not offered. */
  onPick?: (day: Day) => unknown;
  /** Only a later day than this is offered. */
  after?: Day;
}

/** Says that a chosen day is a holiday, in an assignee's leave or past. Draws nothing otherwise. */
export function PlanCallout({ plans, onPick, after = '' }: Props) {
  const warnings = useWarnings(plans);
  if (warnings.length === 0) return null;
  const [dayBefore] = warnings.flatMap((warning) => warning.dayBefore ?? []).sort();
  return (
    <Column gap="xxs">
      <WarningsCallout warnings={warnings} />
      {onPick && dayBefore !== undefined && dayBefore > after && (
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
