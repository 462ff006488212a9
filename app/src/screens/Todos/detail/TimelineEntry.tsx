import type { FieldChange, Todo, TodoEntry } from '@groupware/core/todos';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { removeComment } from '../../../api/todos';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import type { IconName } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { LinkedText } from '../../../components/LinkedText';
import { confirm } from '../../../components/overlays/prompts';
import { showError } from '../../../stores/toast';
import { Text } from '../../../components/Text';
import { useIdentity } from '../../../context/session';
import { t } from '../../../i18n';
import { formatInstant } from '../../../i18n/format';
import { describeOtherDay, describeValue } from '../wording';
import { styles } from './detail.styles';

type Event = Exclude<TodoEntry, { kind: 'comment' | 'progress' }>;

const ICONS: Record<Event['kind'], IconName> = {
  created: 'add-circle-outline',
  repeated: 'repeat',
  finished: 'checkmark-circle-outline',
  reopened: 'arrow-undo-outline',
  deleted: 'trash-outline',
  restored: 'arrow-undo-outline',
  changed: 'create-outline',
  step: 'checkbox-outline',
  handedBack: 'return-up-back',
  extension: 'hourglass-outline',
  authorLeft: 'exit-outline',
  leftList: 'exit-outline',
  taken: 'hand-left-outline',
};

function describeChange(change: FieldChange) {
  if (change.field === 'assigneeId') {
    return t('todos.timeline.assignedTo', { name: change.toName ?? t('todos.unassigned') });
  }
  const field = t(`todos.fields.${change.field}`);
  if (!('to' in change)) return field;
  const from = describeValue(change.field, change.from);
  return t('todos.timeline.change', { field, from, to: describeValue(change.field, change.to) });
}

function describeEvent(todo: Todo, event: Event) {
  const { name } = event.author;
  switch (event.kind) {
    case 'changed':
      return t('todos.timeline.changed', {
        name,
        changes: event.changes.map(describeChange).join('; '),
      });
    case 'step':
      return t(`todos.timeline.${event.done ? 'ticked' : 'unticked'}`, {
        name,
        title: event.title,
      });
    case 'handedBack':
      return t('todos.timeline.handedBack', { name, reason: event.reason });
    case 'extension': {
      const { state, due, reason } = event.extension;
      return t(`todos.timeline.extension.${state}`, {
        name,
        reason,
        day: describeOtherDay(todo, due),
      });
    }
    default:
      return t(`todos.timeline.${event.kind}`, { name });
  }
}

async function askToDelete(comment: TodoEntry) {
  const question = { title: t('todos.timeline.deleteComment'), confirmLabel: t('common.delete') };
  if (await confirm({ ...question, destructive: true }))
    await removeComment(comment).catch(showError);
}

export function TimelineEntry({ todo, entry }: { todo: Todo; entry: TodoEntry }) {
  const { user } = useIdentity();
  if (entry.kind === 'comment') {
    const remove = todo.can.work && entry.authorId === user.id && (
      <IconButton
        icon="close"
        color="outline"
        label={t('todos.timeline.deleteComment')}
        onPress={() => askToDelete(entry)}
      />
    );
    return (
      <Said entry={entry} action={remove}>
        <LinkedText selectable>{entry.text}</LinkedText>
      </Said>
    );
  }
  if (entry.kind === 'progress') {
    const parts = (['done', 'next', 'blockedBy'] as const).filter((part) => entry[part] !== null);
    return (
      <Said entry={entry}>
        {parts.map((part) => (
          <Column key={part}>
            <Text variant="caption" color={part === 'blockedBy' ? 'danger' : 'muted'}>
              {t(`todos.teamwork.progress.${part}`)}
            </Text>
            <Text selectable>{entry[part]}</Text>
          </Column>
        ))}
      </Said>
    );
  }
  return (
    <Row align="flex-start">
      <View style={styles.eventIcon}>
        <Icon name={ICONS[entry.kind]} size={18} />
      </View>
      <Column grow>
        <Text variant="small">{describeEvent(todo, entry)}</Text>
        <When entry={entry} />
      </Column>
    </Row>
  );
}

const When = ({ entry }: { entry: TodoEntry }) => (
  <Text variant="caption" color="muted">
    {formatInstant(entry.createdAt)}
  </Text>
);

/** Someone's own words, as a card. */
function Said({
  entry,
  action,
  children,
}: PropsWithChildren<{ entry: TodoEntry; action?: ReactNode }>) {
  return (
    <Card>
      <Row align="flex-start">
        <Avatar name={entry.author.name} size={32} />
        <Column grow>
          <Text variant="label" numberOfLines={1}>
            {entry.author.name}
          </Text>
          <When entry={entry} />
        </Column>
        {action ? <View style={styles.cornerButton}>{action}</View> : null}
      </Row>
      {children}
    </Card>
  );
}
