import type { ImportResult, PreviewTodo } from '@groupware/core/todos/transfer';
import { Callout } from '../../components/Callout';
import { Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { formatDay, formatTimeOfDay } from '../../i18n/format';
import { priorityName } from '../Todos';

export function PreviewList({ added, sample, skipped }: ImportResult) {
  const alreadyHere = skipped.filter(({ alreadyHere }) => alreadyHere).length;
  return (
    <>
      {alreadyHere > 0 && (
        <Callout>{t('todoTransfer.alreadyHere', { count: alreadyHere })}</Callout>
      )}
      {added + skipped.length === 0 && <Callout>{t('todoTransfer.nothingToAdd')}</Callout>}
      <Section title={t('todoTransfer.willAdd', { total: added })}>
        {sample.map((todo) => (
          <ListRow
            key={todo.row}
            icon={todo.status === 'done' ? 'checkmark-circle' : 'ellipse-outline'}
            title={todo.title}
            subtitle={detailsOf(todo)}
          />
        ))}
        {added > sample.length && (
          <ListRow color="muted" title={t('todoTransfer.more', { total: added - sample.length })} />
        )}
      </Section>
    </>
  );
}

function detailsOf(todo: PreviewTodo) {
  const { section, assignee, due, dueTime, priority, labels, stepCount, repeats } = todo;
  const details = [
    section,
    assignee?.name,
    due && formatDay(due),
    dueTime && formatTimeOfDay(dueTime),
    repeats && t('todoTransfer.repeats'),
    priority && priorityName(priority),
    stepCount > 0 && t('todoTransfer.steps', { count: stepCount }),
    ...labels.map((label) => `#${label}`),
  ];
  return details.filter(Boolean).join(' · ');
}
