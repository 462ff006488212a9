import { changesExtension, entryNameSchema, extensionOf } from '@groupware/core/files';
import type { DriveEntry } from '@groupware/core/files';
import { createFolder, renameEntry } from '../../api/files';
import { FormSheet } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextFields';
import { confirm } from '../../components/overlays/prompts';
import { present } from '../../stores/overlays';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';

interface Request {
  title: string;
  name: string;
  save: (name: string, idempotencyKey: string) => Promise<unknown>;
}

const ask = (request: Request) => present((close) => <NameSheet {...request} close={close} />);

export const askForNewFolder = (parentId: string | undefined) =>
  ask({
    title: t('files.newFolder'),
    name: '',
    save: (name, key) => createFolder({ name, parentId }, key),
  });

export const askForName = (entry: DriveEntry) =>
  ask({
    title: t('common.rename'),
    name: entry.name,
    save: async (typed) => renameEntry(entry, await checkExtension(entry, typed)),
  });

/** The extension stays, unless the user says that it is to go. */
async function checkExtension({ kind, name }: DriveEntry, typed: string) {
  if (kind === 'folder' || !changesExtension(name, typed)) return typed;
  const extension = extensionOf(name);
  const isMeant = await confirm({
    title: t('files.extensionTitle', { extension }),
    message: t('files.extensionMessage'),
    confirmLabel: t('files.dropExtension'),
    cancelLabel: t('files.keepExtension', { extension }),
    destructive: true,
  });
  return isMeant ? typed : typed.trim() + extension;
}

function NameSheet({ title, name, save, close }: Request & { close: () => void }) {
  const form = useServerForm({
    schema: entryNameSchema,
    defaultValues: { name },
    send: (values, key) => save(values.name, key),
    refreshes: ['drive'],
    onSaved: () => close(),
  });
  return (
    <FormSheet form={form} title={title} onClose={close}>
      <TextField form={form} name="name" label={t('files.name')} autoFocus />
    </FormSheet>
  );
}
