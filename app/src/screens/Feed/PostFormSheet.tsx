import type { NewPost, PostSummary } from '@groupware/core/feed';
import { newPostSchema } from '@groupware/core/feed';
import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { changePost, createPost, myCommunitiesQuery } from '../../api/feed';
import { AttachmentsField } from '../../components/attachments/AttachmentsField';
import { SelectField } from '../../components/form/ChoiceFields';
import { Field, useField } from '../../components/form/Field';
import { FormSheet } from '../../components/form/Submit';
import { present } from '../../stores/overlays';
import { useServerForm } from '../../hooks/useServerForm';
import type { ServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { useStyles } from './Feed.styles';
import { MentionInput, usePickedPeople } from './MentionInput';
import type { PickedPeople } from './MentionInput';

/** Resolves to the post, if one was made. It starts in General unless a community is given. */
export const writePost = (communityId = '') =>
  present<PostSummary>((close) => <PostFormSheet communityId={communityId} close={close} />);

export const editPost = (post: PostSummary) =>
  present<PostSummary>((close) => (
    <PostFormSheet post={post} communityId={post.communityId} close={close} />
  ));

interface Props {
  post?: PostSummary;
  communityId: string;
  close: (post?: PostSummary) => void;
}

function PostFormSheet({ post, communityId, close }: Props) {
  const { data: communities = [] } = useQuery(myCommunitiesQuery);
  const generalId = communities.find(({ isGeneral }) => isGeneral)?.id ?? '';
  const picked = usePickedPeople();
  const form = useServerForm({
    schema: newPostSchema,
    defaultValues: {
      communityId: communityId || generalId,
      body: post?.body ?? '',
      attachmentIds: post?.attachmentIds ?? [],
    },
    send({ communityId, ...typed }, key) {
      const content = { ...typed, mentions: picked.stillIn(typed.body) };
      return post ? changePost(post.id, content) : createPost({ ...content, communityId }, key);
    },
    refreshes: ['posts'],
    onSaved: close,
    draft: post ? undefined : `post/${communityId}`,
  });
  return (
    <FormSheet
      form={form}
      title={t(post ? 'feed.editPost' : 'feed.newPost')}
      label={t(post ? 'common.save' : 'feed.publish')}
      onClose={close}
    >
      {!post && (
        <SelectField
          form={form}
          name="communityId"
          label={t('feed.community')}
          options={communities.map(({ id, name }) => ({ value: id, label: name }))}
        />
      )}
      <BodyField form={form} picked={picked} />
      <AttachmentsField form={form} name="attachmentIds" label={t('feed.attachments')} />
    </FormSheet>
  );
}

function BodyField({ form, picked }: { form: ServerForm<NewPost>; picked: PickedPeople }) {
  const label = t('feed.body');
  const { value, setValue, frame } = useField<string, NewPost>({ form, name: 'body', label });
  return (
    <Field {...frame}>
      <MentionInput
        rich
        autoFocus
        aria-label={label}
        placeholder={t('feed.bodyPlaceholder')}
        invalid={Boolean(frame.error)}
        style={useStyles().postInput}
        communityId={useWatch({ control: form.control, name: 'communityId' })}
        picked={picked}
        value={value ?? ''}
        onChangeText={setValue}
      />
    </Field>
  );
}
