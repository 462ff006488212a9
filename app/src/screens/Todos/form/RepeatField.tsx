import type { Day } from '@groupware/core/time';
import { weekdayOf } from '@groupware/core/time';
import type { RepeatInput } from '@groupware/core/todos';
import { WEEKDAY_CODES } from '@groupware/core/todos';
import { Field, useField } from '../../../components/form/Field';
import type { FieldProps } from '../../../components/form/Field';
import { PickerBox } from '../../../components/form/PickerBox';
import { chooseOne } from '../../../components/overlays/prompts';
import { t } from '../../../i18n';
import { describeRepeat, WORKING_DAY_REPEATS } from '../repeatWording';
import { openCustomRepeat } from './CustomRepeatSheet';
import type { TodoFormValues } from './editing';

const usualRepeats = (day: Day): RepeatInput[] => [
  { rule: 'FREQ=DAILY' },
  WORKING_DAY_REPEATS.workingDay,
  { rule: `FREQ=WEEKLY;BYDAY=${WEEKDAY_CODES[weekdayOf(day)]}` },
  { rule: `FREQ=MONTHLY;BYMONTHDAY=${Number(day.slice(8))}` },
  WORKING_DAY_REPEATS.lastWorkingDay,
  { rule: 'FREQ=YEARLY' },
];

export function RepeatField({ day, ...props }: FieldProps<TodoFormValues> & { day: Day }) {
  const { value, setValue, frame } = useField<RepeatInput, TodoFormValues>(props);
  const [never, custom] = [t('todos.repeats.never'), t('todos.repeats.custom')];
  const shown = value ? describeRepeat(value) : never;

  async function choose() {
    const usual = new Map(usualRepeats(day).map((repeat) => [describeRepeat(repeat), repeat]));
    const names = [never, ...usual.keys(), custom];
    const options = names.map((label) => ({ value: label, label }));
    const chosen = await chooseOne(props.label, options, names.includes(shown) ? shown : custom);
    if (!chosen) return;
    const repeat =
      chosen.value === custom ? await openCustomRepeat(value) : (usual.get(chosen.value) ?? null);
    if (repeat !== undefined) setValue(repeat);
  }

  return (
    <Field {...frame}>
      <PickerBox label={props.label} value={shown} icon="repeat" onPress={choose} />
    </Field>
  );
}
