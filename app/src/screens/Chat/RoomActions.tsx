import { ROOM_ALERTS } from '@groupware/core/chat';
import type { RoomAlerts, RoomDetail } from '@groupware/core/chat';
import { useNavigation } from '@react-navigation/native';
import { addMembers, changeRoom, chooseAlerts } from '../../api/chat';
import { HeaderButton } from '../../components/Button';
import { pickPeople } from '../../components/overlays/peoplePicker';
import { chooseOne, showMenu } from '../../components/overlays/prompts';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { useRoomListItem } from '../Todos';
import { showMembers } from './PeopleSheets';
import { openRename } from './RoomSheets';
import { useLeaveRoom } from './useLeaveRoom';

/** The buttons in a room's header. */
export function RoomActions({ room }: { room: RoomDetail }) {
  const { id, members, memberIds } = room;
  const navigation = useNavigation();
  const myId = useIdentity().user.id;
  const leave = useLeaveRoom(() => navigation.goBack());
  const listItem = useRoomListItem(room);
  const add = useAction((ids: string[]) => addMembers(id, ids));
  const handOver = useAction((ownerId: string) => changeRoom(id, { ownerId }), {
    success: t('chat.handedOver'),
  });
  const setAlerts = useAction((alerts: RoomAlerts) => chooseAlerts(id, alerts));

  async function pickAlerts() {
    const options = ROOM_ALERTS.map((value) => ({ value, label: t(`chat.alerts.${value}`) }));
    const chosen = await chooseOne(t('chat.alertsTitle'), options, room.alerts);
    if (chosen) setAlerts.run(chosen.value);
  }

  async function pickNewcomers() {
    const people = await pickPeople({ title: t('chat.addMembers'), excluded: memberIds });
    if (people?.length) add.run(people.map((person) => person.id));
  }

  async function pickOwner() {
    const others = members.filter((member) => member.id !== myId);
    const options = others.map((member) => ({ value: member.id, label: member.name }));
    const chosen = await chooseOne(t('chat.handOver'), options);
    if (chosen) handOver.run(chosen.value);
  }

  const isGroup = room.type === 'group';
  const isOwner = isGroup && room.ownerId === myId;
  const openMenu = () =>
    showMenu(room.title, [
      listItem,
      {
        label: t('chat.memberCount', { count: room.memberCount }),
        icon: 'people-outline',
        run: () => showMembers(room),
      },
      isGroup && { label: t('chat.addMembers'), icon: 'person-add-outline', run: pickNewcomers },
      {
        label: t('chat.said', {
          name: t('chat.alertsTitle'),
          text: t(`chat.alerts.${room.alerts}`),
        }),
        icon: 'notifications-outline',
        run: pickAlerts,
      },
      {
        label: t('chat.notices'),
        icon: 'megaphone-outline',
        run: () => navigation.navigate('RoomNotices', { id }),
      },
      {
        label: t('chat.shared'),
        icon: 'link-outline',
        run: () => navigation.navigate('RoomShared', { id }),
      },
      isOwner && { label: t('common.rename'), icon: 'create-outline', run: () => openRename(room) },
      isOwner &&
        members.length > 1 && { label: t('chat.handOver'), icon: 'key-outline', run: pickOwner },
      { label: t('chat.leave'), icon: 'exit-outline', destructive: true, run: () => leave(room) },
    ]);

  return (
    <>
      {!room.closed && (
        <HeaderButton
          icon="videocam-outline"
          label={t('meetings.start')}
          onPress={() => navigation.navigate('Meeting', { id })}
        />
      )}
      <HeaderButton icon="ellipsis-vertical" label={t('chat.roomMenu')} onPress={openMenu} />
    </>
  );
}
