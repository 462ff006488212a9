import type { CalendarEvent } from '@groupware/core/calendar';
import { ALL_DAY_REMINDER_TIME, EVENT_STEP_MIN } from '@groupware/core/calendar';
import type { Day, TimeOfDay } from '@groupware/core/time';
import { isDay } from '@groupware/core/time';
import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { changeEvent, createEvent } from '../../api/calendar';
import { Callout } from '../../components/Callout';
import { DateTimeField, SelectField, SwitchField } from '../../components/form/ChoiceFields';
import { PeopleField } from '../../components/form/PeopleFields';
import { FormSheet } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextFields';
import { Column, Row } from '../../components/Layout';
import { RepeatField } from '../../components/repeats/RepeatField';
import { present } from '../../stores/overlays';
import { useIdentity } from '../../context/session';
import { useServerForm } from '../../hooks/useServerForm';
import type { ServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { formatTimeOfDay } from '../../i18n/format';
import { AbsenceCallout } from '../Todos';
import { blankForm, changesOf, daysOf, eventFormSchema, eventOf, formOf } from './eventForm';
import type { EventForm } from './eventForm';
import { describeReminder } from './eventText';
import { useLinkedTimes } from './useLinkedTimes';

const USUAL_REMINDERS = [null, 0, 10, 30, 60, 24 * 60];

/** Resolves to the event, if it was saved. */
export function planEvent(day: Day, time?: TimeOfDay) {
  const values = blankForm(day, time);
  return present<CalendarEvent>((close) => <EventFormSheet values={values} close={close} />);
}

export const editEvent = (event: CalendarEvent) =>
  present<CalendarEvent>((close) => (
    <EventFormSheet id={event.id} values={formOf(event)} close={close} />
  ));

interface Props {
  id?: string;
  values: EventForm;
  close: (event?: CalendarEvent) => void;
}

function EventFormSheet({ id, values, close }: Props) {
  const { user } = useIdentity();
  const form = useServerForm({
    schema: eventFormSchema(values),
    defaultValues: values,
    send: (typed, key) =>
      id ? changeEvent(id, changesOf(typed, values)) : createEvent(eventOf(typed), key),
    refreshes: ['events'],
    draft: `event/${id ?? 'new'}`,
    editsRecord: id !== undefined,
    onSaved: close,
  });
  useLinkedTimes(form);
  const [allDay, start, workspaceWide] = useWatch({
    control: form.control,
    name: ['allDay', 'start', 'workspaceWide'],
  });
  const reminders = [...new Set([...USUAL_REMINDERS, values.reminderMin ?? null])];
  const allDayHint = t('calendar.allDayReminder', { time: formatTimeOfDay(ALL_DAY_REMINDER_TIME) });
  return (
    <FormSheet form={form} title={t(id ? 'calendar.edit' : 'calendar.new')} onClose={close}>
      {values.repeat && <Callout>{t('calendar.seriesNote')}</Callout>}
      <TextField form={form} name="title" label={t('calendar.title')} autoFocus={!id} />
      <SwitchField form={form} name="allDay" label={t('calendar.allDay')} />
      <MomentFields form={form} edge="start" timed={!allDay} />
      <MomentFields form={form} edge="end" timed={!allDay} />
      <RepeatField
        form={form}
        name="repeat"
        kind="event"
        label={t('repeats.title')}
        day={isDay(start) ? start : values.start}
      />
      <TextField form={form} name="place" label={t('calendar.place')} nullable />
      <PeopleField
        form={form}
        name="attendeeIds"
        label={t('calendar.attendees')}
        excluded={[user.id]}
      />
      <AttendeesAway form={form} />
      <SelectField
        form={form}
        name="reminderMin"
        label={t('calendar.reminder')}
        hint={allDay ? allDayHint : undefined}
        options={reminders.map((value) => ({ value, label: describeReminder(value) }))}
      />
      <SwitchField
        form={form}
        name="workspaceWide"
        label={t('calendar.workspaceWide')}
        hint={t(workspaceWide ? 'calendar.seenByAll' : 'calendar.seenByAttendees')}
      />
      <TextField form={form} name="notes" label={t('calendar.notes')} multiline nullable />
    </FormSheet>
  );
}

interface MomentProps {
  form: ServerForm<EventForm>;
  edge: 'start' | 'end';
  timed: boolean;
}

function MomentFields({ form, edge, timed }: MomentProps) {
  // On iOS a picker opens in place, and needs the whole width.
  const stacked = Platform.OS === 'ios';
  const Pair = stacked ? Column : Row;
  return (
    <Pair gap="md" align="stretch">
      <Column grow={!stacked}>
        <DateTimeField form={form} name={edge} mode="date" label={t(`calendar.${edge}Day`)} />
      </Column>
      {timed && (
        <Column grow={!stacked}>
          <DateTimeField
            form={form}
            name={`${edge}Time`}
            mode="time"
            minuteInterval={EVENT_STEP_MIN}
            label={t(`calendar.${edge}Time`)}
          />
        </Column>
      )}
    </Pair>
  );
}

function AttendeesAway({ form }: { form: ServerForm<EventForm> }) {
  const [allDay, start, end, endTime, attendeeIds = []] = useWatch({
    control: form.control,
    name: ['allDay', 'start', 'end', 'endTime', 'attendeeIds'],
  });
  return (
    <AbsenceCallout days={daysOf({ allDay, start, end, endTime })} assigneeIds={attendeeIds} />
  );
}
