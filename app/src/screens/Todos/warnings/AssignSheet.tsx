import type { PersonRef } from '@groupware/core/people';
import type { BulkChange, Todo } from '@groupware/core/todos';
import { dueDayHere } from '@groupware/core/todos';
import { queryClient } from '../../../api/queryClient';
import { warningsQuery } from '../../../api/todoWarnings';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { present } from '../../../stores/overlays';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { t } from '../../../i18n';
import { formatDay } from '../../../i18n/format';
import { WarningsCallout } from './PlanCallout';
import { planOn } from './plans';

type Moves = NonNullable<BulkChange['moves']>;

/**
 * Asks only if a to-do would fall due on a holiday, in this person's leave or in the past, or
 * if its reminder would never reach them.
 * Resolves to the moves to make with it, often none, or to undefined if the user thinks better of it.
 */
export async function checkAssignment(
  todos: Todo[],
  assignee: PersonRef,
): Promise<Moves | undefined> {
  const dated = todos.filter(({ status, can, due }) => status === 'open' && can.revise && due);
  const plans = dated.map((todo) => ({
    ...planOn(dueDayHere(todo), todo),
    assigneeId: assignee.id,
  }));
  const query = warningsQuery(plans);
  const warnings = plans.length > 0 ? await queryClient.fetchQuery(query).catch(() => []) : [];
  if (warnings.length === 0) return [];

  const moves = warnings.flatMap(({ plan, dayBefore: due }) => {
    const todo = dated[plan];
    return todo?.can.edit && due ? { id: todo.id, due } : [];
  });
  const [first, second] = new Set(moves.map(({ due }) => due));
  const moveLabel = second
    ? t('todos.warnings.assignEarlier')
    : first && t('todos.warnings.assignOn', { day: formatDay(first) });

  return present<Moves>((close) => (
    <BottomSheet
      title={t('todos.warnings.assignTitle', { name: assignee.name })}
      onClose={close}
      footer={
        <Column gap="sm">
          {!!moveLabel && <Button label={moveLabel} onPress={() => close(moves)} />}
          <Button
            kind="secondary"
            label={t('todos.warnings.assignAnyway')}
            onPress={() => close([])}
          />
        </Column>
      }
    >
      <WarningsCallout warnings={warnings} />
    </BottomSheet>
  ));
}
