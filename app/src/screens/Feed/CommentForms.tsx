import type { Comment, PostSummary } from '@groupware/core/feed';
import { commentText } from '@groupware/core/feed';
import { shape } from '@groupware/core/validation';
import { addComment, editComment } from '../../api/feed';
import { Dock } from '../../components/Dock';
import { DraftStatus } from '../../components/form/DraftStatus';
import { FormSheet } from '../../components/form/Submit';
import { Callout } from '../../components/Callout';
import { present } from '../../stores/overlays';
import { pickedField, stillNamed } from '../../hooks/pickedPeople';
import { useEntryBox } from '../../hooks/useEntryBox';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { MentionField } from './MentionField';
import { MentionInput } from './MentionInput';

/** The box that stays at the foot of a post's screen. */
export function CommentComposer({ post }: { post: PostSummary }) {
  const { text, setText, pickPerson, isEmpty, failure, draft, submit } = useEntryBox({
    rule: commentText(),
    send: (comment, key) => addComment(post.id, comment, key),
    refreshes: ['comments', 'posts'],
    draft: `comment/${post.id}`,
  });
  return (
    <Dock>
      <DraftStatus draft={draft} />
      {failure !== null && <Callout tone="danger">{failure}</Callout>}
      <MentionInput
        aria-label={t('feed.comment')}
        placeholder={t('feed.writeComment')}
        communityId={post.communityId}
        value={text}
        onChangeText={setText}
        onPickPerson={pickPerson}
        send={{ label: t('feed.sendComment'), disabled: isEmpty, onPress: submit }}
      />
    </Dock>
  );
}

export const openCommentEditor = (post: PostSummary, comment: Comment) =>
  present((close) => <CommentSheet post={post} comment={comment} close={() => close()} />);

const editSchema = shape({ text: commentText(), picked: pickedField() });

interface Props {
  post: PostSummary;
  comment: Comment;
  close: () => void;
}

function CommentSheet({ post, comment, close }: Props) {
  const form = useServerForm({
    schema: editSchema,
    defaultValues: { text: comment.text },
    send: ({ text, picked }) => editComment(comment, { text, mentions: stillNamed(text, picked) }),
    refreshes: ['comments', 'posts'],
    onSaved: close,
    draft: `comment/${comment.id}/edit`,
    editsRecord: true,
  });
  return (
    <FormSheet form={form} savedText={comment.text} title={t('feed.editComment')} onClose={close}>
      <MentionField
        form={form}
        name="text"
        label={t('feed.comment')}
        communityId={post.communityId}
      />
    </FormSheet>
  );
}
