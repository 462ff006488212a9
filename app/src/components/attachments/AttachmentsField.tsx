import { useEffect } from 'react';
import type { FieldValues } from 'react-hook-form';
import { t } from '../../i18n';
import { Button } from '../Button';
import { Field, useField } from '../form/Field';
import type { FieldProps } from '../form/Field';
import { Column } from '../Layout';
import { AttachmentTray } from './AttachmentTray';
import { useAttachments } from './useAttachments';

/**
 * The form's value is a list of file ids; with `photo`, one image's id or null. The form must keep
 * a draft, which owns the uploads.
 */
export function AttachmentsField<Values extends FieldValues>(
  props: FieldProps<Values> & { photo?: boolean; soleAuthor?: boolean },
) {
  const { form, name, photo = false, soleAuthor } = props;
  if (!form.draft) throw new Error('A form with attachments needs a draft');
  const { value, setValue, frame } = useField<string[] | string, Values>(props);
  const tray = useAttachments(
    [value ?? []].flat(),
    (ids) => setValue(photo ? (ids[0] ?? null) : ids),
    { onePhoto: photo, soleAuthor },
  );

  const { blockers } = form;
  useEffect(() => {
    if (!tray.busy) return;
    blockers.set(name, t('files.waitForUploads'));
    return () => void blockers.delete(name);
  }, [blockers, name, tray.busy]);

  return (
    <Field {...frame}>
      <Column gap="sm">
        <AttachmentTray tray={tray} />
        <Button
          kind="secondary"
          icon={photo ? 'image-outline' : 'attach'}
          label={t(photo ? 'files.choosePhoto' : 'files.attachFile')}
          onPress={tray.pick}
        />
      </Column>
    </Field>
  );
}
