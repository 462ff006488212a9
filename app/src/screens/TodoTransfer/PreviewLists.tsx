import type { Skipped } from '@groupware/core/imports';
import type { ImportResult, PreviewTodo } from '@groupware/core/todos/transfer';
import { useState } from 'react';
import { Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Callout } from '../../components/Callout';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import type { TextKey } from '../../i18n';
import { formatDay, formatTimeOfDay } from '../../i18n/format';
import { priorityName } from '../Todos';

const FIRST_SHOWN = 5;
const MORE_SHOWN = 50;

export function PreviewLists({ result }: { result: ImportResult }) {
  const { added, sample, skipped, ignoredColumns } = result;
  const alreadyHere = skipped.filter(({ alreadyHere }) => alreadyHere).length;
  const faults = skipped.filter(({ alreadyHere }) => !alreadyHere);
  return (
    <>
      {alreadyHere > 0 && (
        <Callout>{t('todoTransfer.alreadyHere', { count: alreadyHere })}</Callout>
      )}
      {added + skipped.length === 0 && <Callout>{t('todoTransfer.nothingToAdd')}</Callout>}
      <SkippedList title="todoTransfer.willSkip" entries={faults.filter(({ field }) => !field)} />
      <SkippedList title="todoTransfer.willChange" entries={faults.filter(({ field }) => field)} />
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
      {ignoredColumns.length > 0 && (
        <Text variant="caption" color="muted">
          {t('todoTransfer.ignoredColumns', { names: ignoredColumns.join(', ') })}
        </Text>
      )}
    </>
  );
}

function detailsOf({ due, dueTime, priority, labels, stepCount, repeats }: PreviewTodo) {
  const details = [
    due && formatDay(due),
    dueTime && formatTimeOfDay(dueTime),
    repeats && t('todoTransfer.repeats'),
    priority && priorityName(priority),
    stepCount > 0 && t('todoTransfer.steps', { count: stepCount }),
    ...labels.map((label) => `#${label}`),
  ];
  return details.filter(Boolean).join(' · ');
}

function SkippedList({ title, entries }: { title: TextKey; entries: Skipped[] }) {
  const [shown, setShown] = useState(FIRST_SHOWN);
  return (
    <Section title={t(title, { total: entries.length })}>
      {entries.slice(0, shown).map(({ row, reason }, index) => (
        <ListRow key={index} title={t('todoTransfer.row', { row })} subtitle={reason} />
      ))}
      {entries.length > shown && (
        <ListRow
          color="accent"
          title={t('todoTransfer.showMore')}
          trailing={null}
          onPress={() => setShown(shown + MORE_SHOWN)}
        />
      )}
    </Section>
  );
}
