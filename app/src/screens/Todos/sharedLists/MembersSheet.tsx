import type { PersonRef } from '@groupware/core/people';
import type { TodoList } from '@groupware/core/todos';
import { FlashList } from '@shopify/flash-list';
import { addListMembers, removeListMember } from '../../../api/sharedLists';
import { Avatar } from '../../../components/Avatar';
import { Button, IconButton } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Chip } from '../../../components/Chips';
import { ListRow } from '../../../components/ListRow';
import { BottomSheet } from '../../../components/overlays/BottomSheet';
import { pickPeople } from '../../../components/overlays/peoplePicker';
import { confirm } from '../../../components/overlays/prompts';
import { useAction } from '../../../hooks/useAction';
import { t } from '../../../i18n';
import { present } from '../../../stores/overlays';
import { useSharedList } from './useSharedList';
import { byName } from './wording';

export const showMembers = (listId: string) =>
  present((close) => <MembersSheet listId={listId} close={close} />);

function MembersSheet({ listId, close }: { listId: string; close: () => void }) {
  const list = useSharedList(listId);
  const add = useAction((memberIds: string[]) => addListMembers(listId, memberIds));
  const remove = useAction((userId: string, key) => removeListMember(listId, userId, key));

  async function pickNewcomers({ memberIds }: TodoList) {
    const people = await pickPeople({ title: t('todoLists.members.add'), excluded: memberIds });
    if (people?.length) add.run(people.map(({ id }) => id));
  }

  async function askToRemove({ id, name }: PersonRef) {
    const agreed = await confirm({
      title: t('todoLists.members.removeTitle', { name }),
      message: t('todoLists.members.removeHint'),
      confirmLabel: t('todoLists.members.remove'),
      destructive: true,
    });
    if (agreed) remove.run(id);
  }

  const footer = list?.roomId ? (
    <Callout>{t('todoLists.members.followRoom')}</Callout>
  ) : (
    list?.can.addMembers && (
      <Button
        icon="person-add-outline"
        label={t('todoLists.members.add')}
        busy={add.busy}
        onPress={() => pickNewcomers(list)}
      />
    )
  );
  function renderMember({ item: member }: { item: PersonRef }) {
    const isOwner = member.id === list?.ownerId;
    return (
      <ListRow
        title={member.name}
        leading={<Avatar name={member.name} />}
        trailing={isOwner && <Chip tone="accent" label={t('todoLists.members.owner')} />}
        action={
          list?.can.removeMembers &&
          !isOwner && (
            <IconButton
              icon="person-remove-outline"
              label={t('todoLists.members.removeNamed', { name: member.name })}
              onPress={() => askToRemove(member)}
            />
          )
        }
      />
    );
  }
  return (
    <BottomSheet bodyIsList title={t('todoLists.members.title')} onClose={close} footer={footer}>
      <FlashList
        data={byName(list?.members ?? [])}
        keyExtractor={({ id }) => id}
        renderItem={renderMember}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    </BottomSheet>
  );
}
