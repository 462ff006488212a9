import type { Todo } from '@groupware/core/todos';
import { todoCommentText } from '@groupware/core/todos';
import { addComment } from '../../../api/todos';
import { IconButton } from '../../../components/Button';
import { Input } from '../../../components/form/Input';
import { MentionSuggestions } from '../../../components/MentionSuggestions';
import { Notice } from '../../../components/Notice';
import { t } from '../../../i18n';
import { Dock } from '../../../components/Dock';
import { useStyles } from '../todos.styles';
import { useComposer } from './useComposer';

export function CommentBox({ todo }: { todo: Todo }) {
  const styles = useStyles();
  const { text, setText, isEmpty, failure, submit } = useComposer({
    rule: todoCommentText(),
    send: (comment, key) => addComment(todo.id, { text: comment }, key),
    draft: `todo/${todo.id}/comment`,
  });
  const isShared = todo.assigneeId !== todo.creatorId;
  const people = isShared ? [todo.can.edit ? todo.assignee : todo.creator] : [];
  return (
    <Dock>
      <MentionSuggestions text={text} people={people} onPick={(completed) => setText(completed)} />
      {failure !== null && <Notice tone="danger">{failure}</Notice>}
      <Input
        aria-label={t('todos.timeline.comment')}
        placeholder={t('todos.timeline.placeholder')}
        value={text}
        onChangeText={setText}
        multiline
        style={styles.line}
        action={
          <IconButton
            icon="arrow-up-circle"
            color={isEmpty ? 'outline' : 'accent'}
            label={t('todos.timeline.send')}
            onPress={submit}
          />
        }
      />
    </Dock>
  );
}
