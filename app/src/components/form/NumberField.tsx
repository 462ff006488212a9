import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Field, useField } from './Field';
import type { FieldProps } from './Field';
import { Input } from './Input';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  /** The form's value is what is typed times ten to this power: 2 for cents, -2 for a percentage. */
  exponent?: number;
  /** Offers a keypad with a minus sign. */
  signed?: boolean;
}

/** Moves the decimal point in text, since multiplying would turn 19.99 into 1998.9999999999998. */
function shift(value: number, exponent: number) {
  const [digits, power] = value.toExponential().split('e');
  return Number(`${digits}e${Number(power) + exponent}`);
}

/** Takes a point or a comma for decimals. "1,000" could be either, so it is refused as no number. */
function parse(typed: string, exponent: number) {
  const text = typed.normalize('NFKC').replace(/\s/g, '');
  if (text === '') return null;
  if (!/^-?(\d+[.,]?\d*|[.,]\d+)$/.test(text) || /^-?[1-9]\d{0,2},\d{3}$/.test(text)) return NaN;
  return shift(Number(text.replace(',', '.')), exponent);
}

export function NumberField<Values extends FieldValues>({
  exponent = 0,
  signed,
  ...props
}: Props<Values>) {
  const { value = null, setValue, focusTarget, frame } = useField<number, Values>(props);
  const [typed, setTyped] = useState('');
  // What was typed stays, trailing point and all, until something else sets the value.
  const text = Object.is(parse(typed, exponent), value)
    ? typed
    : value === null
      ? ''
      : String(shift(value, -exponent));
  return (
    <Field {...frame}>
      <Input
        ref={focusTarget}
        aria-label={props.label}
        invalid={Boolean(frame.error)}
        keyboardType={signed ? 'numbers-and-punctuation' : 'decimal-pad'}
        onSubmitEditing={props.form.submit}
        value={text}
        onChangeText={(next) => {
          setTyped(next);
          setValue(parse(next, exponent));
        }}
      />
    </Field>
  );
}
