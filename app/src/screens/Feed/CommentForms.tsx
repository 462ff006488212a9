import type { Comment, CommentInput, PostSummary } from '@groupware/core/feed';
import { commentSchema } from '@groupware/core/feed';
import { addComment, editComment } from '../../api/feed';
import { Dock } from '../../components/Dock';
import { Field, useField } from '../../components/form/Field';
import { FormSheet } from '../../components/form/Submit';
import { Callout } from '../../components/Callout';
import { present } from '../../stores/overlays';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { MentionInput, usePickedPeople } from './MentionInput';

interface Options {
  post: PostSummary;
  /** The one being edited, if it is not new. */
  comment?: Comment;
  onDone: () => void;
}

function useCommentForm({ post, comment, onDone }: Options) {
  const picked = usePickedPeople();
  const form = useServerForm({
    schema: commentSchema,
    defaultValues: { text: comment?.text ?? '' },
    send({ text }, key) {
      const input = { text, mentions: picked.stillIn(text) };
      return comment ? editComment(comment, input) : addComment(post.id, input, key);
    },
    refreshes: ['comments', 'posts'],
    onSaved: onDone,
    draft: comment ? undefined : `comment/${post.id}`,
  });
  const label = t('feed.comment');
  const { value, setValue, frame } = useField<string, CommentInput>({ form, name: 'text', label });
  const box = {
    'aria-label': label,
    communityId: post.communityId,
    picked,
    value: value ?? '',
    onChangeText: setValue,
  };
  return { form, frame, box };
}

/** The box that stays at the foot of a post's screen. */
export function CommentComposer({ post }: { post: PostSummary }) {
  const { form, frame, box } = useCommentForm({ post, onDone: (): void => form.reset() });
  const problem = frame.error ?? form.failure;
  return (
    <Dock>
      {problem ? <Callout tone="danger">{problem}</Callout> : null}
      <MentionInput
        {...box}
        placeholder={t('feed.writeComment')}
        send={{
          label: t('feed.sendComment'),
          disabled: form.busy || box.value.trim() === '',
          onPress: form.submit,
        }}
      />
    </Dock>
  );
}

export const openCommentEditor = (post: PostSummary, comment: Comment) =>
  present((close) => <CommentSheet post={post} comment={comment} onDone={() => close()} />);

function CommentSheet(options: Options) {
  const { form, frame, box } = useCommentForm(options);
  return (
    <FormSheet form={form} title={t('feed.editComment')} onClose={options.onDone}>
      <Field {...frame}>
        <MentionInput {...box} invalid={Boolean(frame.error)} autoFocus />
      </Field>
    </FormSheet>
  );
}
