import type { PostSummary } from '@groupware/core/feed';
import { newPostSchema } from '@groupware/core/feed';
import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { changePost, createPost, myCommunitiesQuery, postQuery } from '../../api/feed';
import { AttachmentsField } from '../../components/attachments/AttachmentsField';
import { SelectField } from '../../components/form/ChoiceFields';
import { FormSheet } from '../../components/form/Submit';
import { present } from '../../stores/overlays';
import { pickedField, stillNamed } from '../../hooks/pickedPeople';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { useStyles } from './Feed.styles';
import { MentionField } from './MentionField';
import { PostPreview } from './PostPreview';
import { describeAudience, distinctName } from './wording';

/** Resolves to the post, if one was made. It starts in General unless a community is given. */
export const writePost = (communityId = '') =>
  present<PostSummary>((close) => <PostFormSheet communityId={communityId} close={close} />);

export const editPost = (post: PostSummary) =>
  present<PostSummary>((close) => (
    <PostFormSheet post={post} communityId={post.communityId} close={close} />
  ));

const formSchema = newPostSchema.shape({ picked: pickedField() });

interface Props {
  post?: PostSummary;
  communityId: string;
  close: (post?: PostSummary) => void;
}

function PostFormSheet({ post: opened, communityId, close }: Props) {
  const query = useQuery({ ...postQuery(opened?.id ?? ''), enabled: opened !== undefined });
  const post = query.data ?? opened;
  const start = { body: post?.body ?? '', attachmentIds: post?.attachmentIds ?? [] };
  const { data: communities = [] } = useQuery(myCommunitiesQuery);
  const generalId = communities.find(({ isGeneral }) => isGeneral)?.id ?? '';
  const form = useServerForm({
    schema: formSchema,
    defaultValues: { communityId: communityId || generalId, ...start },
    send({ communityId, picked, ...typed }, key) {
      const content = { ...typed, mentions: stillNamed(typed.body, picked) };
      return post
        ? changePost(post.id, { ...content, expected: start })
        : createPost({ ...content, communityId }, key);
    },
    refreshes: ['posts'],
    onSaved: close,
    draft: post ? `post/${post.id}/edit` : `post/${communityId}`,
    editsRecord: post !== undefined,
  });
  const [chosenId, body] = useWatch({ control: form.control, name: ['communityId', 'body'] });
  const chosen = communities.find(({ id }) => id === chosenId);
  return (
    <FormSheet
      form={form}
      title={t(post ? 'feed.editPost' : 'feed.newPost')}
      label={t(post ? 'common.save' : 'feed.publish')}
      savedText={start.body}
      onClose={close}
    >
      {!post && (
        <SelectField
          form={form}
          name="communityId"
          label={t('feed.community')}
          hint={chosen && t('feed.seenBy', { audience: describeAudience(chosen) })}
          options={communities.map((one) => ({
            value: one.id,
            label: distinctName(one, communities),
          }))}
        />
      )}
      <MentionField
        form={form}
        name="body"
        label={t('feed.body')}
        rich
        placeholder={t('feed.bodyPlaceholder')}
        style={useStyles().postInput}
        communityId={chosenId}
      />
      <PostPreview body={body} />
      <AttachmentsField form={form} name="attachmentIds" label={t('feed.attachments')} />
    </FormSheet>
  );
}
