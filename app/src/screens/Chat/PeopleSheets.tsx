import { readersOf } from '@groupware/core/chat';
import type { Message, Poll, Room } from '@groupware/core/chat';
import type { PersonRef } from '@groupware/core/people';
import { useQuery } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { removeMember, roomQuery } from '../../api/chat';
import { queryClient } from '../../api/queryClient';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/Button';
import { Section } from '../../components/Card';
import { Chip } from '../../components/Chips';
import { ListRow } from '../../components/ListRow';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { confirm } from '../../components/overlays/prompts';
import type { MenuItem } from '../../components/overlays/prompts';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { present } from '../../stores/overlays';
import { useMemberNames } from './useMemberNames';
import { listNames } from './wording';

const PersonRow = ({
  name,
  ...row
}: { name: string } & Omit<ComponentProps<typeof ListRow>, 'title'>) => (
  <ListRow {...row} title={name} leading={<Avatar name={name} />} />
);

const rowsOf = (people: PersonRef[]) =>
  people.map(({ id, name }) => <PersonRow key={id} name={name} />);

export const showMembers = ({ id }: Room) =>
  present((close) => (
    <BottomSheet title={t('chat.members')} onClose={close}>
      <Members roomId={id} />
    </BottomSheet>
  ));

function Members({ roomId }: { roomId: string }) {
  const myId = useIdentity().user.id;
  const room = useQuery(roomQuery(roomId)).data;
  const ownerId = room?.type === 'group' ? room.ownerId : undefined;
  const remove = useAction((userId: string) => removeMember(roomId, userId));

  async function askToRemove({ id, name }: PersonRef) {
    const question = { title: t('chat.removeTitle', { name }), message: t('chat.removeHint') };
    if (await confirm({ ...question, confirmLabel: t('chat.remove'), destructive: true }))
      remove.run(id);
  }

  return (
    <Section>
      {room?.members.map((member) => (
        <PersonRow
          key={member.id}
          name={member.name}
          trailing={member.id === ownerId && <Chip label={t('chat.owner')} tone="accent" />}
          action={
            ownerId === myId &&
            member.id !== myId && (
              <IconButton
                icon="person-remove-outline"
                label={t('chat.removeMember', { name: member.name })}
                onPress={() => askToRemove(member)}
              />
            )
          }
        />
      ))}
    </Section>
  );
}

/** For a message's menu: it explains the number beside the message, and lists the people. */
export function unreadByItem(message: Message): MenuItem | false {
  const members = queryClient.getQueryData(roomQuery(message.roomId).queryKey)?.members ?? [];
  const readers = new Set(readersOf(message, members));
  const behind = members.filter(({ id }) => !readers.has(id));
  return (
    behind.length > 0 && {
      label: t('chat.notReadBy', { names: listNames(behind) }),
      icon: 'eye-off-outline',
      run: () =>
        present((close) => (
          <BottomSheet title={t('chat.notRead')} onClose={close}>
            <Section>{rowsOf(behind)}</Section>
          </BottomSheet>
        )),
    }
  );
}

export const showVoters = (poll: Poll) =>
  present((close) => (
    <BottomSheet title={poll.question} onClose={close}>
      <Voters poll={poll} />
    </BottomSheet>
  ));

function Voters({ poll: { roomId, options } }: { poll: Poll }) {
  const named = useMemberNames(
    roomId,
    options.flatMap(({ votes }) => votes),
  );
  return options.map(({ id, label, votes }) => (
    <Section key={id} title={label}>
      {rowsOf(votes.map(named))}
    </Section>
  ));
}
