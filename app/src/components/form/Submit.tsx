import type { PropsWithChildren } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { Button } from '../Button';
import { Column } from '../Layout';
import { Callout } from '../Callout';
import { confirm } from '../overlays/prompts';
import { BottomSheet } from '../overlays/BottomSheet';
import { Text } from '../Text';
import { DraftStatus } from './DraftStatus';

interface Props<Values extends FieldValues> {
  form: ServerForm<Values>;
  label?: string;
}

/** A form's button, under whatever went wrong that no field shows. */
export function Submit<Values extends FieldValues>({
  form,
  label = t('common.save'),
}: Props<Values>) {
  return (
    <Column gap="sm">
      {form.failure !== null && <Callout tone="danger">{form.failure}</Callout>}
      <Button label={label} busy={form.busy} onPress={form.submit} />
    </Column>
  );
}

interface FormSheetProps<Values extends FieldValues> extends Props<Values>, PropsWithChildren {
  title: string;
  /** What the record says now, to show if it has changed under the form. */
  savedText?: string;
  onClose: () => unknown;
}

/** A form in a sheet. Closing it asks first, if that would lose what was typed. */
export function FormSheet<Values extends FieldValues>({
  form,
  label,
  title,
  savedText,
  onClose,
  children,
}: FormSheetProps<Values>) {
  const wouldLoseText = form.formState.isDirty && !form.draft;
  async function close() {
    const question = {
      title: t('common.discardTitle'),
      confirmLabel: t('common.discard'),
      destructive: true,
    };
    if (!wouldLoseText || (await confirm(question))) onClose();
  }
  return (
    <BottomSheet title={title} onClose={close} footer={<Submit form={form} label={label} />}>
      <DraftStatus draft={form.draft}>{!!savedText && <Text>{savedText}</Text>}</DraftStatus>
      {children}
    </BottomSheet>
  );
}
