import { HALVES, LEAVE_TYPES, newLeaveRequestSchema } from '@groupware/core/leave';
import { isDay } from '@groupware/core/time';
import { useEffect, useRef } from 'react';
import { useWatch } from 'react-hook-form';
import { requestLeave } from '../../api/leave';
import { ChipsField, DateTimeField, SwitchField } from '../../components/form/ChoiceFields';
import { FormSheet } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextFields';
import { present } from '../../stores/overlays';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { currentDay } from '../../i18n/format';
import { DueDuringLeave } from '../Todos';

export const openLeaveForm = () => present((close) => <LeaveFormSheet close={() => close()} />);

function LeaveFormSheet({ close }: { close: () => void }) {
  const today = currentDay();
  const form = useServerForm({
    schema: newLeaveRequestSchema,
    defaultValues: {
      type: 'annual',
      start: today,
      end: today,
      halfDay: false,
      half: null,
      reason: '',
    },
    send: requestLeave,
    refreshes: ['leave'],
    onSaved: close,
  });
  const { control, getValues, setValue } = form;
  const [type, start, end, halfDay] = useWatch({
    control,
    name: ['type', 'start', 'end', 'halfDay'],
  });

  // A one-day range moves as a whole, and a longer one never ends before it starts.
  const lastStart = useRef(today);
  useEffect(() => {
    if (!start) return;
    const last = getValues('end');
    if (halfDay || last === lastStart.current || last < start) setValue('end', start);
    lastStart.current = start;
  }, [start, halfDay, getValues, setValue]);

  useEffect(() => setValue('half', halfDay ? 'morning' : null), [halfDay, setValue]);

  const halves = HALVES.map((value) => ({ value, label: t(`leave.halves.${value}`) }));
  const types = LEAVE_TYPES.map((value) => ({ value, label: t(`leave.types.${value}`) }));
  return (
    <FormSheet form={form} title={t('leave.request')} label={t('leave.send')} onClose={close}>
      <ChipsField
        form={form}
        name="type"
        label={t('leave.type')}
        options={types}
        hint={type === 'unpaid' ? t('leave.unpaidHint') : undefined}
      />
      <DateTimeField
        form={form}
        name="start"
        mode="date"
        label={t(halfDay ? 'leave.day' : 'leave.start')}
      />
      {!halfDay && <DateTimeField form={form} name="end" mode="date" label={t('leave.end')} />}
      <SwitchField form={form} name="halfDay" label={t('leave.halfDay')} />
      {halfDay && <ChipsField form={form} name="half" label={t('leave.half')} options={halves} />}
      <TextField form={form} name="reason" label={t('leave.reason')} hint={t('leave.reasonHint')} />
      {isDay(start) && isDay(end) && <DueDuringLeave start={start} end={end} />}
    </FormSheet>
  );
}
