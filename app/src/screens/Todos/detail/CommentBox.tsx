import type { Todo } from '@groupware/core/todos';
import { todoCommentText } from '@groupware/core/todos';
import { addComment } from '../../../api/todos';
import { Dock } from '../../../components/Dock';
import { MentionSuggestions } from '../../../components/MentionSuggestions';
import { MessageBox } from '../../../components/MessageBox';
import { Callout } from '../../../components/Callout';
import { DraftStatus } from '../../../components/form/DraftStatus';
import { useIdentity } from '../../../context/session';
import { useEntryBox } from '../../../hooks/useEntryBox';
import { t } from '../../../i18n';
import { useSharedList } from '../sharedLists/useSharedList';

export function CommentBox({ todo }: { todo: Todo }) {
  const { text, setText, isEmpty, failure, draft, submit } = useEntryBox({
    rule: todoCommentText(),
    send: (entry, key) => addComment(todo.id, { text: entry.text }, key),
    draft: `todo/${todo.id}/comment`,
  });
  const { user } = useIdentity();
  const viewers = useSharedList(todo.listId)?.members ?? [todo.creator, todo.assignee ?? []].flat();
  const people = viewers.filter(({ id }) => id !== user.id);
  return (
    <Dock>
      <MentionSuggestions text={text} people={people} onPick={(completed) => setText(completed)} />
      <DraftStatus draft={draft} />
      {failure !== null && <Callout tone="danger">{failure}</Callout>}
      <MessageBox
        aria-label={t('todos.timeline.comment')}
        placeholder={t('todos.timeline.placeholder')}
        value={text}
        onChangeText={setText}
        send={{ label: t('todos.timeline.send'), disabled: isEmpty, onPress: submit }}
      />
    </Dock>
  );
}
