import type { FieldValues } from 'react-hook-form';
import { DateTimeInput } from './DateTimeInput';
import type { DateTimeInputProps } from './DateTimeInput.types';
import { ChoiceChip } from '../Chips';
import { Card } from '../Card';
import { Row } from '../Layout';
import { SwitchRow } from '../ListRow';
import { chooseOne } from '../overlays/prompts';
import type { Option } from '../overlays/prompts';
import { Field, useField } from './Field';
import type { FieldProps } from './Field';
import { PickerBox } from './PickerBox';

interface ChoiceProps<Values extends FieldValues> extends FieldProps<Values> {
  options: Option<string | number | null>[];
}

/** A last row that makes a new option on the spot, and gives its value. */
interface Addition {
  label: string;
  add: () => Promise<string | undefined>;
}

/** One of many, chosen in a sheet. */
export function SelectField<Values extends FieldValues>({
  options,
  addition,
  ...props
}: ChoiceProps<Values> & { addition?: Addition }) {
  const { value = null, setValue, frame } = useField<string | number, Values>(props);
  async function choose() {
    const adding = addition && { value: '', label: addition.label, icon: 'add' as const };
    const option = await chooseOne(props.label, adding ? [...options, adding] : options, value);
    const chosen = option === adding ? await addition?.add() : option?.value;
    if (chosen !== undefined) setValue(chosen);
  }
  return (
    <Field {...frame}>
      <PickerBox
        label={props.label}
        value={options.find((option) => option.value === value)?.label}
        onPress={choose}
      />
    </Field>
  );
}

/** One of a few, all in view. With `nullable`, tapping the chosen one clears it. */
export function ChipsField<Values extends FieldValues>(
  props: ChoiceProps<Values> & { nullable?: boolean },
) {
  const { value, setValue, frame } = useField<string | number, Values>(props);
  return (
    <Field {...frame}>
      <Row wrap style={{ rowGap: 0 }}>
        {props.options.map((option) => (
          <ChoiceChip
            key={option.value}
            label={option.label}
            icon={option.icon}
            chosen={option.value === value}
            onPress={() => setValue(props.nullable && option.value === value ? null : option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

export function SwitchField<Values extends FieldValues>(props: FieldProps<Values>) {
  const { value, setValue, frame } = useField<boolean, Values>(props);
  return (
    <Card flush>
      <SwitchRow
        title={frame.label}
        subtitle={frame.error ?? frame.hint}
        on={value === true}
        onChange={setValue}
      />
    </Card>
  );
}

type DateTimeProps<Values extends FieldValues> = FieldProps<Values> &
  Pick<DateTimeInputProps, 'mode' | 'minuteInterval'> & { nullable?: boolean };

/** A day (`YYYY-MM-DD`) or a time of day (`HH:mm`). */
export function DateTimeField<Values extends FieldValues>(props: DateTimeProps<Values>) {
  const { mode, label, minuteInterval, nullable = false } = props;
  const { value = null, setValue, frame } = useField<string, Values>(props);
  return (
    <Field {...frame} onClear={nullable && value !== null && (() => setValue(null))}>
      <DateTimeInput
        mode={mode}
        label={label}
        value={value}
        onChange={setValue}
        minuteInterval={minuteInterval}
      />
    </Field>
  );
}
