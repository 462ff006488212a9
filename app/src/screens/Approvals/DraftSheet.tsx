import type { ApprovalDoc, NewApproval } from '@groupware/core/approvals';
import { contentOf, newApprovalSchema } from '@groupware/core/approvals';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { approvalQuery, changeDraft, createDraft } from '../../api/approvals';
import { itemsOf } from '../../api/paged';
import { peopleQuery } from '../../api/people';
import { AttachmentsField } from '../../components/attachments/AttachmentsField';
import { PeopleField } from '../../components/form/PeopleFields';
import { FormSheet } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextFields';
import { useIdentity } from '../../context/session';
import { changesFrom } from '../../helpers/formValues';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';

export interface DraftSheetProps {
  content: NewApproval;
  /** The draft to change; without it, a new one is made. */
  id?: string;
  close: (saved?: ApprovalDoc) => void;
}

export function DraftSheet({ content: opened, id, close }: DraftSheetProps) {
  const { data: saved } = useQuery({ ...approvalQuery(id ?? ''), enabled: id !== undefined });
  const content = saved ? contentOf(saved) : opened;
  const { user } = useIdentity();
  const worksAlone = itemsOf(useInfiniteQuery(peopleQuery({})).data).length === 1;
  const form = useServerForm({
    schema: newApprovalSchema,
    defaultValues: content,
    send: (values, key) =>
      id
        ? changeDraft(id, { ...changesFrom(content, values), expected: content })
        : createDraft(values, key),
    refreshes: ['approvals'],
    onSaved: close,
    draft: `approval/${id ?? `new/${content.title}`}`,
    editsRecord: id !== undefined,
  });
  return (
    <FormSheet
      form={form}
      title={t(id ? 'approvals.editDraft' : 'approvals.new')}
      label={t('approvals.saveDraft')}
      savedText={`${content.title}\n${content.body ?? ''}`}
      onClose={close}
    >
      <TextField form={form} name="title" label={t('approvals.titleField')} />
      <TextField form={form} name="body" label={t('approvals.body')} multiline numberOfLines={6} />
      <AttachmentsField form={form} name="attachmentIds" label={t('approvals.attachments')} />
      <PeopleField
        form={form}
        name="approverIds"
        label={t('approvals.approvers')}
        hint={t('approvals.approversHint')}
        excluded={worksAlone ? [] : [user.id]}
      />
    </FormSheet>
  );
}
