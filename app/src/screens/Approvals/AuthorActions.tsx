import type { ApprovalDoc } from '@groupware/core/approvals';
import { isWithdrawable } from '@groupware/core/approvals';
import { useNavigation } from '@react-navigation/native';
import { deleteDraft, submitDraft, withdrawApproval } from '../../api/approvals';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { confirm } from '../../components/overlays/prompts';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { useDrafting } from './useDrafting';

const refreshes = ['approvals'] as const;

export function AuthorActions({ doc }: { doc: ApprovalDoc }) {
  const { copy } = useDrafting();
  const withdrawal = useAction(withdrawApproval, { refreshes });

  async function askToWithdraw() {
    const question = {
      title: t('approvals.withdrawTitle'),
      message: t('approvals.withdrawMessage'),
    };
    if (await confirm({ ...question, confirmLabel: t('approvals.withdraw'), destructive: true })) {
      withdrawal.run(doc.id);
    }
  }

  if (doc.state === 'draft') return <DraftActions doc={doc} />;
  if (isWithdrawable(doc)) {
    const label = t('approvals.withdraw');
    return <Button kind="secondary" label={label} busy={withdrawal.busy} onPress={askToWithdraw} />;
  }
  if (doc.state === 'in_review') return null;
  return <Button kind="secondary" label={t('approvals.copy')} onPress={() => copy(doc)} />;
}

function DraftActions({ doc }: { doc: ApprovalDoc }) {
  const navigation = useNavigation();
  const { edit } = useDrafting();
  const submission = useAction(submitDraft, { refreshes, success: t('approvals.submitted') });
  const deletion = useAction(deleteDraft, { refreshes, onDone: () => navigation.goBack() });

  async function askToDelete() {
    const question = { title: t('approvals.deleteTitle'), confirmLabel: t('common.delete') };
    if (await confirm({ ...question, destructive: true })) deletion.run(doc.id);
  }

  return (
    <Column gap="sm">
      <Button
        label={t('approvals.submit')}
        busy={submission.busy}
        disabled={doc.steps.length === 0}
        onPress={() => submission.run(doc.id)}
      />
      <Row>
        <Button grow kind="danger" label={t('common.delete')} onPress={askToDelete} />
        <Button grow kind="secondary" label={t('common.edit')} onPress={() => edit(doc)} />
      </Row>
    </Column>
  );
}
