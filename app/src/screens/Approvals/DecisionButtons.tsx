import type { ApprovalDecision, ApprovalDoc } from '@groupware/core/approvals';
import { approvalDecisionSchema, currentStep } from '@groupware/core/approvals';
import { decideApproval } from '../../api/approvals';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextFields';
import { Row } from '../../components/Layout';
import { present } from '../../stores/overlays';
import { useIdentity } from '../../context/session';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { showToast } from '../../stores/toast';

type Decision = ApprovalDecision['decision'];

/** Draws nothing unless it is the user's turn. */
export function DecisionButtons({ doc }: { doc: ApprovalDoc }) {
  const { user } = useIdentity();
  if (currentStep(doc)?.approverId !== user.id) return null;
  const choosing = (decision: Decision) => ({
    label: t(`approvals.decide.${decision}`),
    onPress: () =>
      present((close) => <DecisionSheet doc={doc} decision={decision} close={close} />),
  });
  return (
    <Row>
      <Button grow kind="secondary" {...choosing('rejected')} />
      <Button grow {...choosing('approved')} />
    </Row>
  );
}

function DecisionSheet(props: { doc: ApprovalDoc; decision: Decision; close: () => void }) {
  const { doc, decision, close } = props;
  const form = useServerForm({
    schema: approvalDecisionSchema,
    defaultValues: { decision, comment: '' },
    send: (values, key) => decideApproval(doc.id, values, key),
    refreshes: ['approvals'],
    onSaved() {
      showToast(t(`approvals.decided.${decision}`, { name: doc.author.name, title: doc.title }));
      close();
    },
  });
  return (
    <FormSheet
      form={form}
      title={doc.title}
      label={t(`approvals.decide.${decision}`)}
      onClose={close}
    >
      <TextField
        form={form}
        name="comment"
        label={t('approvals.comment')}
        hint={t('approvals.commentHint')}
        multiline
      />
    </FormSheet>
  );
}
