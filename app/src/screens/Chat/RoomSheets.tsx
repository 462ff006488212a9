import { newRoomSchema, roomChangesSchema } from '@groupware/core/chat';
import type { Room } from '@groupware/core/chat';
import { changeRoom, createRoom } from '../../api/chat';
import { PeopleField } from '../../components/form/PeopleFields';
import { FormSheet } from '../../components/form/Submit';
import { TextField } from '../../components/form/TextFields';
import { present } from '../../stores/overlays';
import { useIdentity } from '../../context/session';
import { useServerForm } from '../../hooks/useServerForm';
import { t } from '../../i18n';

export const askForNewRoom = () => present<Room>((close) => <NewRoomSheet close={close} />);

function NewRoomSheet({ close }: { close: (room?: Room) => void }) {
  const { user } = useIdentity();
  const form = useServerForm({
    schema: newRoomSchema,
    defaultValues: { memberIds: [], name: '' },
    send: createRoom,
    refreshes: ['rooms'],
    onSaved: close,
  });
  return (
    <FormSheet form={form} title={t('chat.newRoom')} label={t('chat.create')} onClose={close}>
      <PeopleField form={form} name="memberIds" label={t('chat.members')} excluded={[user.id]} />
      <TextField form={form} name="name" label={t('chat.name')} hint={t('chat.nameHint')} />
    </FormSheet>
  );
}

export const openRename = (room: Room) =>
  present((close) => <RenameSheet room={room} close={close} />);

function RenameSheet({ room, close }: { room: Room; close: () => void }) {
  const form = useServerForm({
    schema: roomChangesSchema,
    defaultValues: { name: room.name },
    send: (changes) => changeRoom(room.id, changes),
    refreshes: ['rooms'],
    onSaved: () => close(),
  });
  return (
    <FormSheet form={form} title={t('common.rename')} onClose={close}>
      <TextField form={form} name="name" label={t('chat.name')} autoFocus />
    </FormSheet>
  );
}
