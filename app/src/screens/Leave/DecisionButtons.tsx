import { leaveDecisionSchema } from '@groupware/core/leave';
import { decideLeave } from '../../api/leave';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextFields';
import { Row } from '../../components/Layout';
import { present } from '../../stores/overlays';
import { useAction } from '../../hooks/useAction';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';

export function DecisionButtons({ id }: { id: string }) {
  const approve = useAction(() => decideLeave(id, { decision: 'approved' }), {
    refreshes: ['leave', 'payroll'],
    success: t('leave.states.approved'),
  });
  const reject = () => present((close) => <RejectionSheet id={id} close={() => close()} />);
  return (
    <Row>
      <Button grow kind="secondary" label={t('leave.reject')} onPress={reject} />
      <Button grow label={t('leave.approve')} busy={approve.busy} onPress={() => approve.run()} />
    </Row>
  );
}

function RejectionSheet({ id, close }: { id: string; close: () => void }) {
  const form = useServerForm({
    schema: leaveDecisionSchema,
    defaultValues: { decision: 'rejected', comment: '' },
    send: (decision) => decideLeave(id, decision),
    refreshes: ['leave'],
    onSaved: close,
  });
  return (
    <FormSheet form={form} title={t('leave.rejectTitle')} label={t('leave.reject')} onClose={close}>
      <TextField form={form} name="comment" label={t('leave.comment')} multiline />
    </FormSheet>
  );
}
