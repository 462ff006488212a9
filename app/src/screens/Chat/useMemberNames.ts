import { useQuery } from '@tanstack/react-query';
import { roomQuery } from '../../api/chat';
import { useNames } from '../../hooks/useNames';

/** Gives a look-up of these people: from the room, and from the directory for those who have left it. */
export function useMemberNames(roomId: string, ids: string[]) {
  const members = useQuery({ ...roomQuery(roomId), enabled: false }).data?.members ?? [];
  const byId = new Map(members.map(({ id, name }) => [id, name]));
  const strangers = members.length > 0 ? [...new Set(ids)].filter((id) => !byId.has(id)) : [];
  for (const { id, name } of useNames(strangers)) byId.set(id, name);
  return (id: string) => ({ id, name: byId.get(id) ?? '…' });
}
