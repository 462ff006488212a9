import type { Day } from '@groupware/core/time';
import { weekdayOf } from '@groupware/core/time';
import type { RepeatInput } from '@groupware/core/repeats';
import { WEEKDAY_CODES } from '@groupware/core/repeats';
import type { FieldValues } from 'react-hook-form';
import { Field, useField } from '../form/Field';
import type { FieldProps } from '../form/Field';
import { PickerBox } from '../form/PickerBox';
import { chooseOne } from '../overlays/prompts';
import { t } from '../../i18n';
import { describeRepeat, WORKING_DAY_REPEATS } from './wording';
import { openCustomRepeat } from './CustomRepeatSheet';
import type { RepeatKind } from './wording';

/** What the picker offers for something on this day. */
export function usualRepeats(day: Day, kind: RepeatKind): RepeatInput[] {
  const isTodo = kind === 'todo';
  return [
    { rule: 'FREQ=DAILY' },
    isTodo ? WORKING_DAY_REPEATS.workingDay : { rule: 'FREQ=WEEKLY;BYDAY=MO,TU,WE,TH,FR' },
    { rule: `FREQ=WEEKLY;BYDAY=${WEEKDAY_CODES[weekdayOf(day)]}` },
    { rule: `FREQ=MONTHLY;BYMONTHDAY=${Number(day.slice(8))}` },
    ...(isTodo ? [WORKING_DAY_REPEATS.lastWorkingDay] : []),
    { rule: 'FREQ=YEARLY' },
  ];
}

type Props<Values extends FieldValues> = FieldProps<Values> & { day: Day; kind: RepeatKind };

export function RepeatField<Values extends FieldValues>({ day, kind, ...props }: Props<Values>) {
  const { value, setValue, frame } = useField<RepeatInput, Values>(props);
  const [never, custom] = [t('repeats.never'), t('repeats.custom')];
  const shown = value ? describeRepeat(value, kind) : never;

  async function choose() {
    const usual = new Map(
      usualRepeats(day, kind).map((repeat) => [describeRepeat(repeat), repeat]),
    );
    const names = [never, ...usual.keys(), custom];
    const options = names.map((label) => ({ value: label, label }));
    const chosen = await chooseOne(props.label, options, names.includes(shown) ? shown : custom);
    if (!chosen) return;
    const repeat =
      chosen.value === custom
        ? await openCustomRepeat(kind, value)
        : (usual.get(chosen.value) ?? null);
    if (repeat !== undefined) setValue(repeat);
  }

  return (
    <Field {...frame}>
      <PickerBox label={props.label} value={shown} icon="repeat" onPress={choose} />
    </Field>
  );
}
