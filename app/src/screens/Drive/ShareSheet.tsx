import { sharingSchema } from '@groupware/core/files';
import type { Folder } from '@groupware/core/files';
import { useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';
import { folderQuery, shareFolder } from '../../api/files';
import { Callout } from '../../components/Callout';
import { SwitchField } from '../../components/form/ChoiceFields';
import { PeopleField } from '../../components/form/PeopleFields';
import { FormSheet } from '../../components/form/Submit';
import { Text } from '../../components/Text';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';
import { present } from '../../stores/overlays';

export const askWhomToShareWith = (folder: Folder) =>
  present((close) => <ShareSheet folder={folder} close={close} />);

function ShareSheet({ folder, close }: { folder: Folder; close: () => void }) {
  const parent = useQuery(folderQuery(folder.parentId ?? undefined)).data;
  const form = useServerForm({
    schema: sharingSchema,
    defaultValues: folder.sharedWith,
    send: ({ everyone, userIds }) =>
      shareFolder(folder.id, { everyone, userIds: everyone ? [] : userIds }),
    refreshes: ['drive'],
    onSaved: () => close(),
  });
  const everyone = useWatch({ control: form.control, name: 'everyone' });
  return (
    <FormSheet form={form} title={t('files.shareTitle', { name: folder.name })} onClose={close}>
      <Text color="muted">{t('files.shareHint')}</Text>
      {parent?.isShared && <Callout>{t('files.sharedAbove', { name: parent.name })}</Callout>}
      <SwitchField form={form} name="everyone" label={t('files.everyone')} />
      {!everyone && (
        <PeopleField
          form={form}
          name="userIds"
          label={t('files.people')}
          excluded={[folder.ownerId]}
        />
      )}
    </FormSheet>
  );
}
