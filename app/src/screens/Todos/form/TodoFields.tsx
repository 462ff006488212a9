import type { Day } from '@groupware/core/time';
import type { FormField, Todo } from '@groupware/core/todos';
import { useWatch } from 'react-hook-form';
import { Callout } from '../../../components/Callout';
import { ChipsField, DateTimeField } from '../../../components/form/ChoiceFields';
import { Field, useField } from '../../../components/form/Field';
import type { FieldProps } from '../../../components/form/Field';
import { PickerBox } from '../../../components/form/PickerBox';
import { TextField } from '../../../components/form/TextFields';
import { chooseOne } from '../../../components/overlays/prompts';
import { deviceTimeZone } from '../../../helpers/region';
import type { ServerForm } from '../../../hooks/useServerForm';
import { t } from '../../../i18n';
import { currentDay } from '../../../i18n/format';
import { useStyles } from '../todos.styles';
import { PlanCallout } from '../warnings/PlanCallout';
import { describeReminder, priorityOptions, reminderOptions } from '../wording';
import { wrappingLine } from '../wrappingLine';
import type { TodoFormValues } from './editing';
import { LabelsField } from './LabelsField';
import { AssigneeField, ListFields } from './PlaceFields';
import { RepeatField } from '../../../components/repeats/RepeatField';

/** `todo` is the one being edited; its reminder is then set on its own screen. */
export function TodoFields({ form, todo }: { form: ServerForm<TodoFormValues>; todo?: Todo }) {
  const styles = useStyles();
  const { control } = form;
  const [due, dueTime, repeat, assigneeId, remindBeforeMin, listId = todo?.listId] = useWatch({
    control,
    name: ['due', 'dueTime', 'repeat', 'assigneeId', 'remindBeforeMin', 'listId'],
  });
  const setsDay = todo?.can.edit ?? true;
  const field = (name: FormField | 'remindBeforeMin') => {
    return { form, name, label: t(`todos.fields.${name}`) };
  };
  const isElsewhere = todo?.dueTime && todo.timeZone !== deviceTimeZone();
  const zone = isElsewhere ? t('todos.form.zone', { zone: todo.timeZone }) : undefined;
  const timeZone = isElsewhere ? todo.timeZone : deviceTimeZone();
  const plan = { listId, assigneeId, due, dueTime, timeZone, repeat, remindBeforeMin };
  const isDated = Boolean(due ?? repeat);
  // Not offered for a repeat, whose whole series would count from the new day.
  const setDue = (day: Day) => form.setValue('due', day, { shouldDirty: true });

  return (
    <>
      <TextField
        {...field('title')}
        {...wrappingLine(form.submit)}
        autoFocus={!todo}
        style={styles.line}
      />
      {!todo && <ListFields form={form} />}
      <TextField {...field('notes')} multiline nullable />
      <AssigneeField {...field('assigneeId')} listId={listId ?? null} />
      {setsDay ? (
        <DateTimeField {...field('due')} mode="date" nullable />
      ) : (
        <Callout>{t('todos.form.dayIsFixed')}</Callout>
      )}
      {todo?.status !== 'done' && (
        <PlanCallout plans={[plan]} onPick={setsDay && !repeat ? setDue : undefined} />
      )}
      {setsDay && (isDated || Boolean(dueTime)) && (
        <DateTimeField {...field('dueTime')} mode="time" hint={zone} nullable />
      )}
      {isDated && !todo && (
        <ReminderField {...field('remindBeforeMin')} isTimed={Boolean(dueTime)} />
      )}
      {setsDay && <RepeatField {...field('repeat')} kind="todo" day={due ?? currentDay()} />}
      <ChipsField {...field('priority')} options={priorityOptions()} nullable />
      <LabelsField {...field('labels')} />
    </>
  );
}

/** Left alone it sends nothing, and shows the server's default. */
function ReminderField({ isTimed, ...props }: FieldProps<TodoFormValues> & { isTimed: boolean }) {
  const { value = isTimed ? 0 : null, setValue, frame } = useField<number, TodoFormValues>(props);
  async function choose() {
    const option = await chooseOne(props.label, reminderOptions(isTimed), value);
    if (option) setValue(option.value);
  }
  return (
    <Field {...frame}>
      <PickerBox label={props.label} value={describeReminder(value, isTimed)} onPress={choose} />
    </Field>
  );
}
