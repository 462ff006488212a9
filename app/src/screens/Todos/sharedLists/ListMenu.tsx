import type { TodoList } from '@groupware/core/todos';
import { TODO_LIMITS } from '@groupware/core/todos';
import { useNavigation } from '@react-navigation/native';
import { changeList, deleteList, removeListMember, restoreList } from '../../../api/sharedLists';
import { HeaderButton } from '../../../components/Button';
import { confirm, showMenu } from '../../../components/overlays/prompts';
import { useIdentity } from '../../../context/session';
import { useAction } from '../../../hooks/useAction';
import { t } from '../../../i18n';
import { showError, showToast } from '../../../stores/toast';
import { startSelecting } from '../list/selection';
import { askForSection, rename, startCopy } from './listSheets';
import { showMembers } from './MembersSheet';

export function ListMenu({ list }: { list: TodoList }) {
  const { id, name, can, roomId, archived } = list;
  const navigation = useNavigation();
  const myId = useIdentity().user.id;
  const setArchived = useAction((value: boolean) => changeList(id, { archived: value }));
  const leave = useAction((_: void, key) => removeListMember(id, myId, key), {
    onDone: () => navigation.goBack(),
  });
  const remove = useAction((_: void, key) => deleteList(id, key), {
    onDone() {
      navigation.goBack();
      const undo = { label: t('common.undo'), onPress: () => restoreList(id).catch(showError) };
      showToast(t('todoLists.deleted', { name }), { action: undo });
    },
  });

  async function askToLeave() {
    const agreed = await confirm({
      title: t('todoLists.members.leaveTitle', { name }),
      message: t(`todoLists.members.${list.members.length === 1 ? 'lastHint' : 'leaveHint'}`),
      confirmLabel: t('todoLists.members.leave'),
      destructive: true,
    });
    if (agreed) leave.run();
  }

  async function askToDelete() {
    const agreed = await confirm({
      title: t('todoLists.deleteTitle', { name }),
      message: t('todoLists.deleteHint', { count: TODO_LIMITS.trashDays }),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (agreed) remove.run();
  }

  const openMenu = () =>
    showMenu(name, [
      roomId !== null && {
        label: t('todoLists.room.back'),
        icon: 'chatbubbles-outline',
        run: () => navigation.navigate('Room', { id: roomId }),
      },
      { label: t('todoLists.members.title'), icon: 'people-outline', run: () => showMembers(id) },
      can.work && {
        label: t('todoLists.sections.add'),
        icon: 'folder-outline',
        run: () => askForSection(id),
      },
      can.work && {
        label: t('todos.actions.selectMany'),
        icon: 'checkbox-outline',
        run: startSelecting,
      },
      can.rename && {
        label: t('common.rename'),
        icon: 'create-outline',
        run: () => rename(name, (typed) => changeList(id, { name: typed })),
      },
      { label: t('todoLists.copy.title'), icon: 'copy-outline', run: () => startCopy(list) },
      {
        label: t('todos.actions.transfer'),
        icon: 'swap-vertical',
        run: () => navigation.navigate('TodoTransfer', { listId: id }),
      },
      can.work && {
        label: t('todoLists.trash'),
        icon: 'arrow-undo-outline',
        run: () => navigation.navigate('TodoTrash', { listId: id }),
      },
      can.manage && {
        label: t(archived ? 'todoLists.unarchive' : 'todoLists.archive'),
        icon: 'archive-outline',
        run: () => setArchived.run(!archived),
      },
      can.leave && {
        label: t('todoLists.members.leave'),
        icon: 'exit-outline',
        destructive: true,
        run: askToLeave,
      },
      can.manage && {
        label: t('todoLists.delete'),
        icon: 'trash-outline',
        destructive: true,
        run: askToDelete,
      },
    ]);
  return <HeaderButton icon="ellipsis-vertical" label={t('todoLists.menu')} onPress={openMenu} />;
}
