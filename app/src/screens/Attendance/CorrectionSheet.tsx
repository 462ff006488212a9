import type { AttendanceRecord, Correction } from '@groupware/core/attendance';
import { correctionSchema } from '@groupware/core/attendance';
import { correctDay, deleteAttendance } from '../../api/attendance';
import { failedWith } from '../../api/errors';
import { Button } from '../../components/Button';
import { DateTimeField } from '../../components/form/ChoiceFields';
import { FormSheet } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextFields';
import { present } from '../../stores/overlays';
import { confirm } from '../../components/overlays/prompts';
import { PersonHeading } from '../../components/PersonHeading';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { formatDay } from '../../i18n/format';
import { formatShift, isMeant } from './shiftTimes';

const refreshes = ['attendance', 'payroll'] as const;

/** Corrects a record, or without one adds a day. */
export const openCorrection = (userId: string, record?: AttendanceRecord) =>
  present((close) => <CorrectionSheet userId={userId} record={record} close={() => close()} />);

/** Gives nothing if a question was answered with no. */
async function saveAfterAsking(correction: Correction, idempotencyKey: string) {
  const { date, inTime, outTime } = correction;
  if (!(await isMeant(date, inTime, outTime))) return undefined;
  try {
    return await correctDay(correction, idempotencyKey);
  } catch (error) {
    if (!failedWith(error, 'conflict') || !('current' in error.body)) throw error;
    const question = {
      title: t('attendance.replaceTitle', { day: formatDay(date) }),
      message: t('attendance.replace', {
        times: formatShift(error.body.current as AttendanceRecord),
      }),
      confirmLabel: t('attendance.replaceConfirm'),
    };
    if (!(await confirm(question))) return undefined;
    return correctDay({ ...correction, onlyIfNew: false }, idempotencyKey);
  }
}

interface Props {
  userId: string;
  record?: AttendanceRecord;
  close: () => void;
}

function CorrectionSheet({ userId, record, close }: Props) {
  const { workspace } = useIdentity();
  const { timeZone } = record ?? workspace;
  const { date, inTime, outTime = null } = record ?? {};
  const form = useServerForm({
    schema: correctionSchema,
    defaultValues: { userId, date, inTime, outTime, note: '', onlyIfNew: !record },
    send: saveAfterAsking,
    refreshes,
    onSaved: (saved) => saved && close(),
  });
  const remove = useAction(deleteAttendance, { refreshes, onDone: close });

  async function askToRemove(id: string) {
    const question = { title: t('attendance.removeTitle'), confirmLabel: t('common.delete') };
    if (await confirm({ ...question, destructive: true })) remove.run(id);
  }

  const title = date ? t('attendance.correct', { day: formatDay(date) }) : t('attendance.addDay');
  return (
    <FormSheet form={form} title={title} onClose={close}>
      <PersonHeading userId={userId} />
      {!record && <DateTimeField form={form} name="date" mode="date" label={t('attendance.day')} />}
      <DateTimeField
        form={form}
        name="inTime"
        mode="time"
        label={t('attendance.inTime')}
        hint={t('attendance.zoneNote', { timeZone })}
      />
      <DateTimeField
        form={form}
        name="outTime"
        mode="time"
        label={t('attendance.outTime')}
        hint={t('attendance.outTimeHint')}
        nullable
      />
      <TextField
        form={form}
        name="note"
        label={t('attendance.note')}
        hint={t('attendance.noteHint')}
      />
      {record && (
        <Button
          kind="danger"
          label={t('attendance.remove')}
          busy={remove.busy}
          onPress={() => askToRemove(record.id)}
        />
      )}
    </FormSheet>
  );
}
