import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { t } from '../../i18n';
import { IconButton } from '../Button';
import { Field, useField } from './Field';
import type { FieldProps } from './Field';
import { Input } from './Input';
import type { InputProps } from './Input';

type Props<Values extends FieldValues> = FieldProps<Values> &
  Omit<InputProps, 'value' | 'onChangeText'>;

/** Spread on a field whose text must reach the server exactly as typed. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export const EMAIL_INPUT = { ...VERBATIM, inputMode: 'email', autoComplete: 'email' } as const;

/** With `nullable`, an empty box is null and not ''. Enter submits, unless it is `multiline`. */
export function TextField<Values extends FieldValues>(
  props: Props<Values> & { nullable?: boolean },
) {
  const { form, name, label, hint, nullable, ...input } = props;
  const { value, setValue, focusTarget, frame } = useField<string, Values>({
    form,
    name,
    label,
    hint,
  });
  return (
    <Field {...frame}>
      <Input
        ref={focusTarget}
        aria-label={label}
        invalid={Boolean(frame.error)}
        onSubmitEditing={input.multiline ? undefined : form.submit}
        value={value ?? ''}
        onChangeText={(text) => setValue(nullable && text === '' ? null : text)}
        {...input}
      />
    </Field>
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: Props<Values> & { isNew?: boolean }) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      {...VERBATIM}
      secureTextEntry={!shown}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('onboarding.passwordHint') : undefined}
      action={
        <IconButton
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          label={t(shown ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
