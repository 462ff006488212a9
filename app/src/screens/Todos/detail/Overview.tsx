import type { Extension, ExtensionDecision, Todo } from '@groupware/core/todos';
import { decideExtension, withdrawExtension } from '../../../api/todos';
import { Chip } from '../../../components/Chips';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { LinkedText } from '../../../components/LinkedText';
import { Callout } from '../../../components/Callout';
import { Text } from '../../../components/Text';
import { useAction } from '../../../hooks/useAction';
import { t } from '../../../i18n';
import { FinishCircle } from '../CheckCircle';
import { isUpForTaking, TakeButton } from '../sharedLists/taking';
import { useStyles } from '../todos.styles';
import { assigneeName, describeRequest, isMine, PRIORITY_TONES, priorityName } from '../wording';
import { styles } from './detail.styles';

/** What the to-do is, and whatever holds it up. */
export function Overview({ todo }: { todo: Todo }) {
  const { struck } = useStyles();
  const { priority, labels, notes, blockedBy, extension } = todo;
  const isDone = todo.status === 'done';
  return (
    <Column gap="md">
      {todo.list?.archived && <Callout>{t('todoLists.isArchived')}</Callout>}
      <Row gap="xxs" align="flex-start" style={styles.titleRow}>
        <FinishCircle todo={todo} />
        <Text
          role="heading"
          variant="title"
          color={isDone ? 'muted' : 'text'}
          grow
          selectable
          style={[styles.title, isDone && struck]}
        >
          {todo.title}
        </Text>
      </Row>
      {(priority !== null || labels.length > 0) && (
        <Row wrap gap="xs">
          {priority && (
            <Chip icon="flag" tone={PRIORITY_TONES[priority]} label={priorityName(priority)} />
          )}
          {labels.map((label) => (
            <Chip key={label} label={`#${label}`} />
          ))}
        </Row>
      )}
      {notes !== null && <LinkedText selectable>{notes}</LinkedText>}
      {blockedBy !== null && (
        <Callout tone="danger">{t('todos.teamwork.blockedBy', { reason: blockedBy })}</Callout>
      )}
      {extension && <RequestCard todo={todo} extension={extension} />}
      {isUpForTaking(todo) && <TakeButton todo={todo} />}
    </Column>
  );
}

function RequestCard({ todo, extension }: { todo: Todo; extension: Extension }) {
  const decide = useAction(
    (decision: ExtensionDecision, key) => decideExtension(extension, decision, key),
    {
      success: (decision) => t(`todos.teamwork.decided.${decision}`, { name: assigneeName(todo) }),
    },
  );
  const withdraw = useAction((_: void, key) => withdrawExtension(extension, key));
  const deciding = (decision: ExtensionDecision) => {
    return { grow: true, disabled: decide.busy, onPress: () => decide.run(decision) };
  };
  return (
    <Card>
      <Row>
        <Icon name="hourglass-outline" color="accent" />
        <Text variant="strong" grow>
          {describeRequest(todo, extension)}
        </Text>
      </Row>
      <Text color="muted">{extension.reason}</Text>
      {todo.can.decide ? (
        <Row>
          <Button kind="secondary" label={t('todos.teamwork.decline')} {...deciding('rejected')} />
          <Button label={t('todos.teamwork.approve')} {...deciding('approved')} />
        </Row>
      ) : (
        isMine(todo) && (
          <Button
            kind="secondary"
            label={t('todos.teamwork.withdraw')}
            busy={withdraw.busy}
            onPress={withdraw.run}
          />
        )
      )}
    </Card>
  );
}
