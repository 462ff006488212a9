import type { AttendanceRecord } from '@groupware/core/attendance';
import { proposalSchema } from '@groupware/core/attendance';
import { isStaff } from '@groupware/core/people';
import type { TimeOfDay } from '@groupware/core/time';
import { acceptProposal, proposeClockOut } from '../../api/attendance';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/form/ChoiceFields';
import { FormSheet } from '../../components/form/Submit';
import { Column } from '../../components/Layout';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { formatDay, formatTimeOfDay } from '../../i18n/format';
import { present } from '../../stores/overlays';
import { isMeant } from './shiftTimes';

function ProposalSheet({ record, close }: { record: AttendanceRecord; close: () => void }) {
  const { id, date, inTime, proposedOutTime } = record;
  const form = useServerForm({
    schema: proposalSchema,
    defaultValues: { outTime: proposedOutTime ?? undefined },
    send: async (proposal) =>
      (await isMeant(date, inTime, proposal.outTime)) && proposeClockOut(id, proposal),
    refreshes: ['attendance'],
    onSaved: (sent) => sent && close(),
  });
  return (
    <FormSheet
      form={form}
      title={t('attendance.proposeTitle', { day: formatDay(date) })}
      label={t('attendance.sendToHr')}
      onClose={close}
    >
      <DateTimeField
        form={form}
        name="outTime"
        mode="time"
        label={t('attendance.outTime')}
        hint={t('attendance.proposeHint', { time: formatTimeOfDay(inTime) })}
      />
    </FormSheet>
  );
}

/** For a forgotten shift: its owner proposes a clock-out, and HR accepts it. */
export function ProposalButtons({ record }: { record: AttendanceRecord }) {
  const { id, userId, proposedOutTime } = record;
  const { user } = useIdentity();
  const accept = useAction((outTime: TimeOfDay, key) => acceptProposal(id, { outTime }, key), {
    refreshes: ['attendance', 'payroll'],
  });
  const mayAccept = isStaff(user.role) && proposedOutTime !== null;
  if (!mayAccept && userId !== user.id) return null;
  return (
    <Column padding="lg" style={{ paddingTop: 0 }}>
      {mayAccept ? (
        <Button
          label={t('attendance.accept', { time: formatTimeOfDay(proposedOutTime) })}
          busy={accept.busy}
          onPress={() => accept.run(proposedOutTime)}
        />
      ) : (
        <Button
          kind="secondary"
          label={t(proposedOutTime ? 'attendance.proposeAgain' : 'attendance.propose')}
          onPress={() =>
            present((close) => <ProposalSheet record={record} close={() => close()} />)
          }
        />
      )}
    </Column>
  );
}
