import { useEffect } from 'react';
import type { PropsWithChildren } from 'react';
import { useController } from 'react-hook-form';
import type { FieldValues, Path } from 'react-hook-form';
import { firstMessage } from '../../hooks/useServerForm';
import type { ServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { IconButton } from '../Button';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

export interface FieldProps<Values extends FieldValues> {
  form: ServerForm<Values>;
  name: Path<Values>;
  label: string;
  hint?: string;
}

/** Binds a control to one of a form's values. */
export function useField<Value, Values extends FieldValues>({
  form,
  name,
  label,
  hint,
}: FieldProps<Values>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { shownFields } = form;
  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [shownFields, name]);
  return {
    value: field.value as Value | null | undefined,
    setValue: field.onChange as (value: Value | null) => void,
    focusTarget: field.ref,
    frame: { label, hint, error: firstMessage(fieldState.error) },
  };
}

interface Props extends PropsWithChildren {
  label: string;
  hint?: string;
  error?: string;
  /** Adds a button that empties the control. */
  onClear?: (() => void) | false;
}

/** A control with its label above, and its error or hint below. */
export function Field({ label, hint, error, onClear, children }: Props) {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      <Row gap="xs" align="flex-start">
        <Column grow>{children}</Column>
        {onClear && (
          <IconButton
            icon="close-circle"
            label={t('common.clear', { name: label })}
            onPress={onClear}
          />
        )}
      </Row>
      {error ? (
        <Text role="alert" aria-live="assertive" variant="small" color="danger">
          {error}
        </Text>
      ) : (
        hint !== undefined && (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        )
      )}
    </Column>
  );
}
