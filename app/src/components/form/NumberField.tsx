import { readNumber, shiftPoint } from '@groupware/core/numbers';
import { getLocales } from 'expo-localization';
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

const DECIMAL_MARK = getLocales()[0].decimalSeparator === ',' ? ',' : '.';

function parse(typed: string, exponent: number) {
  if (typed.trim() === '') return null;
  const value = readNumber(typed, DECIMAL_MARK);
  return Number.isFinite(value) ? shiftPoint(value, exponent) : NaN;
}

const show = (value: number | null, exponent: number) =>
  value === null ? '' : String(shiftPoint(value, -exponent)).replace('.', DECIMAL_MARK);

export function NumberField<Values extends FieldValues>({
  exponent = 0,
  signed,
  ...props
}: Props<Values>) {
  const { value = null, setValue, focusTarget, frame } = useField<number, Values>(props);
  const [typed, setTyped] = useState('');
  // What was typed stays, trailing point and all, until something else sets the value.
  const text = Object.is(parse(typed, exponent), value) ? typed : show(value, exponent);
  return (
    <Field {...frame}>
      <Input
        ref={focusTarget}
        aria-label={props.label}
        invalid={Boolean(frame.error)}
        // Android has no 'numbers-and-punctuation', and falls back to its full keyboard.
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
