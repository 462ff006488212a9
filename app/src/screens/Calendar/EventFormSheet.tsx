import type { CalendarEvent } from '@groupware/core/calendar';
import { ALL_DAY_REMINDER_TIME, EVENT_STEP_MIN } from '@groupware/core/calendar';
import type { Day, TimeOfDay } from '@groupware/core/time';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { Platform } from 'react-native';
import { changeEvent, createEvent } from '../../api/calendar';
import { DateTimeField, SelectField, SwitchField } from '../../components/form/ChoiceFields';
import { PeopleField } from '../../components/form/PeopleFields';
import { FormSheet } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextFields';
import { Column, Row } from '../../components/Layout';
import { present } from '../../stores/overlays';
import { useIdentity } from '../../context/session';
import { useServerForm } from '../../hooks/useServerForm';
import type { ServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { formatTimeOfDay } from '../../i18n/format';
import {
  blankForm,
  eventFormSchema,
  eventOf,
  followingEnd,
  formOf,
  isWholeStart,
} from './eventForm';
import type { EventForm } from './eventForm';
import { describeReminder } from './eventText';

const USUAL_REMINDERS = [null, 0, 10, 30, 60, 24 * 60];

/** Resolves to the event, if it was saved. */
export const planEvent = (day: Day, time?: TimeOfDay) =>
  present<CalendarEvent>((close) => <EventFormSheet values={blankForm(day, time)} close={close} />);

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
    schema: eventFormSchema,
    defaultValues: values,
    send: (typed, key) => (id ? changeEvent(id, eventOf(typed)) : createEvent(eventOf(typed), key)),
    refreshes: ['events'],
    onSaved: close,
  });
  useEndFollowingStart(form);
  const [allDay, workspaceWide] = useWatch({
    control: form.control,
    name: ['allDay', 'workspaceWide'],
  });
  const reminders = [...new Set([...USUAL_REMINDERS, values.reminderMin ?? null])];
  const allDayHint = t('calendar.allDayReminder', { time: formatTimeOfDay(ALL_DAY_REMINDER_TIME) });
  return (
    <FormSheet form={form} title={t(id ? 'calendar.edit' : 'calendar.new')} onClose={close}>
      <TextField form={form} name="title" label={t('calendar.title')} autoFocus={!id} />
      <SwitchField form={form} name="allDay" label={t('calendar.allDay')} />
      <MomentFields form={form} edge="start" timed={!allDay} />
      <MomentFields form={form} edge="end" timed={!allDay} />
      <TextField form={form} name="place" label={t('calendar.place')} nullable />
      <PeopleField
        form={form}
        name="attendeeIds"
        label={t('calendar.attendees')}
        excluded={[user.id]}
      />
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

function useEndFollowingStart({ getValues, setValue, subscribe }: ServerForm<EventForm>) {
  useEffect(() => {
    let was = { ...getValues() };
    return subscribe({
      name: ['start', 'startTime'],
      exact: true,
      formState: { values: true },
      callback({ values }) {
        if (!isWholeStart(values)) return;
        const moved = followingEnd(values, was);
        was = { ...values };
        if (!moved) return;
        setValue('end', moved.end, { shouldValidate: true });
        setValue('endTime', moved.endTime, { shouldValidate: true });
      },
    });
  }, [getValues, setValue, subscribe]);
}
