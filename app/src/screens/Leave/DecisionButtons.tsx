import { leaveDecisionSchema } from '@groupware/core/leave';
import type { LeaveDecision, LeaveRequest } from '@groupware/core/leave';
import { decideLeave } from '../../api/leave';
import { Button } from '../../components/Button';
import { FormSheet } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextFields';
import { Row } from '../../components/Layout';
import { present } from '../../stores/overlays';
import { useAction } from '../../hooks/useAction';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { showToast } from '../../stores/toast';

export function DecisionButtons({ request }: { request: LeaveRequest }) {
  const { id, user } = request;
  const approve = useAction((decision: LeaveDecision, key) => decideLeave(id, decision, key), {
    refreshes: ['leave', 'payroll'],
    success: t('leave.decided.approved', { name: user.name }),
  });
  const reject = () =>
    present((close) => <RejectionSheet request={request} close={() => close()} />);
  return (
    <Row>
      <Button
        grow
        kind="secondary"
        label={t('leave.reject')}
        disabled={approve.busy}
        onPress={reject}
      />
      <Button
        grow
        label={t('leave.approve')}
        busy={approve.busy}
        onPress={() => approve.run({ decision: 'approved' })}
      />
    </Row>
  );
}

function RejectionSheet({ request, close }: { request: LeaveRequest; close: () => void }) {
  const { id, user } = request;
  const form = useServerForm({
    schema: leaveDecisionSchema,
    defaultValues: { decision: 'rejected', comment: '' },
    send: (decision, key) => decideLeave(id, decision, key),
    refreshes: ['leave'],
    onSaved() {
      showToast(t('leave.decided.rejected', { name: user.name }));
      close();
    },
  });
  return (
    <FormSheet
      form={form}
      title={t('leave.rejectTitle', { name: user.name })}
      label={t('leave.reject')}
      onClose={close}
    >
      <TextField form={form} name="comment" label={t('leave.comment')} multiline />
    </FormSheet>
  );
}
