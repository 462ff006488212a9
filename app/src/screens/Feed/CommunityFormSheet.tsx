import type { Community } from '@groupware/core/feed';
import { newCommunitySchema } from '@groupware/core/feed';
import { useQuery } from '@tanstack/react-query';
import { changeCommunity, communityQuery, createCommunity } from '../../api/feed';
import { AttachmentsField } from '../../components/attachments/AttachmentsField';
import { FormSheet } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextFields';
import { present } from '../../stores/overlays';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';

/** Resolves to the community, if it was saved. */
export const openCommunityForm = (community?: Community) =>
  present<Community>((close) => <CommunityFormSheet community={community} close={close} />);

interface Props {
  community?: Community;
  close: (community?: Community) => void;
}

function CommunityFormSheet({ community: opened, close }: Props) {
  const query = useQuery({ ...communityQuery(opened?.id ?? ''), enabled: opened !== undefined });
  const community = query.data ?? opened;
  const { name = '', coverFileId = null } = community ?? {};
  const start = { name, coverFileId };
  const form = useServerForm({
    schema: newCommunitySchema,
    defaultValues: start,
    send: (values, key) =>
      community
        ? changeCommunity(community.id, { ...values, expected: start })
        : createCommunity(values, key),
    refreshes: ['communities'],
    onSaved: close,
    draft: `community/${community?.id ?? 'new'}`,
    editsRecord: community !== undefined,
  });
  const title = t(community ? 'feed.editCommunity' : 'feed.newCommunity');
  return (
    <FormSheet form={form} title={title} savedText={name} onClose={close}>
      <TextField form={form} name="name" label={t('feed.name')} autoFocus={!community} />
      <AttachmentsField form={form} name="coverFileId" label={t('feed.cover')} photo />
    </FormSheet>
  );
}
