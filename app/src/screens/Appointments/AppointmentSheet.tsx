import type { AppointmentKind, NewAppointment } from '@groupware/core/appointments';
import { APPOINTMENT_KINDS, newAppointmentSchema } from '@groupware/core/appointments';
import { addDays } from '@groupware/core/time';
import { useWatch } from 'react-hook-form';
import { APPOINTMENT_EFFECTS, createAppointment } from '../../api/appointments';
import { ChipsField, DateTimeField } from '../../components/form/ChoiceFields';
import { DepartmentField } from '../../components/form/DepartmentField';
import { PersonField } from '../../components/form/PeopleFields';
import { FormSheet } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextFields';
import { present } from '../../stores/overlays';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { currentDay } from '../../i18n/format';
import { confirmExit, HandoverCallout } from './exitQuestion';

export const openAppointmentForm = (userId?: string) =>
  present((close) => <AppointmentSheet userId={userId} close={close} />);

const placesPerson = (kind: AppointmentKind) => kind !== 'exit' && kind !== 'leave_of_absence';

/** For an exit the form holds the last working day, and the exit takes effect the day after. */
function toAppointment({
  newDepartmentId,
  newPosition,
  newManagerId,
  ...values
}: NewAppointment): NewAppointment {
  if (placesPerson(values.kind)) return { ...values, newDepartmentId, newPosition, newManagerId };
  return values.kind === 'exit' ? { ...values, effective: addDays(values.effective, 1) } : values;
}

function AppointmentSheet({ userId, close }: { userId?: string; close: () => void }) {
  const form = useServerForm({
    schema: newAppointmentSchema,
    defaultValues: {
      userId,
      kind: 'transfer',
      effective: currentDay(),
      newDepartmentId: null,
      newPosition: null,
      newManagerId: null,
    },
    async send(values, key) {
      if (values.kind === 'exit' && !(await confirmExit(values))) return undefined;
      return createAppointment(toAppointment(values), key);
    },
    refreshes: APPOINTMENT_EFFECTS,
    onSaved: (recorded) => recorded && close(),
  });
  const [kind, personId] = useWatch({ control: form.control, name: ['kind', 'userId'] });
  const kinds = APPOINTMENT_KINDS.map((value) => ({
    value,
    label: t(`appointments.kinds.${value}`),
  }));
  return (
    <FormSheet
      form={form}
      title={t('appointments.new')}
      label={t('appointments.record')}
      onClose={close}
    >
      <PersonField form={form} name="userId" label={t('appointments.person')} />
      <ChipsField form={form} name="kind" label={t('appointments.kind')} options={kinds} />
      <DateTimeField
        form={form}
        name="effective"
        mode="date"
        label={t(kind === 'exit' ? 'appointments.lastDay' : 'appointments.effective')}
      />
      {kind === 'exit' && Boolean(personId) && <HandoverCallout userId={personId} />}
      {placesPerson(kind) && (
        <>
          <DepartmentField
            form={form}
            name="newDepartmentId"
            label={t('appointments.newDepartment')}
            noneLabel={t('appointments.unchanged')}
          />
          <TextField
            form={form}
            name="newPosition"
            label={t('appointments.newPosition')}
            placeholder={t('appointments.unchanged')}
            nullable
          />
          <PersonField
            form={form}
            name="newManagerId"
            label={t('appointments.newManager')}
            excluded={[personId]}
            nullable
          />
        </>
      )}
    </FormSheet>
  );
}
