import type { Poll } from '@groupware/core/chat';
import { create } from 'zustand';
import { vote } from '../../api/chat';

/** By poll, the votes that were sent and have not come back yet, oldest first. */
const usePendingVotes = create<Record<string, string[][] | undefined>>(() => ({}));

const pendingIn = (pollId: string) => usePendingVotes.getState()[pollId] ?? [];

const recordedVote = ({ options }: Poll, userId: string) =>
  options.filter(({ votes }) => votes.includes(userId)).map(({ id }) => id);

/** A poll's options as they will be once my last vote has arrived. */
export function useOptionsWithMyVote({ id, options }: Poll, myId: string) {
  const mine = usePendingVotes((pending) => pending[id]?.at(-1));
  if (!mine) return options;
  return options.map((option) => {
    const others = option.votes.filter((userId) => userId !== myId);
    return { ...option, votes: mine.includes(option.id) ? [...others, myId] : others };
  });
}

/** A vote replaces the one before, so each tap starts from the last vote sent. */
export async function toggleOption(poll: Poll, optionId: string, myId: string) {
  const pending = pendingIn(poll.id);
  const chosen = pending.at(-1) ?? recordedVote(poll, myId);
  const kept = poll.multi ? chosen.filter((id) => id !== optionId) : [];
  const optionIds = chosen.includes(optionId) ? kept : [...kept, optionId];
  await vote(poll.id, optionIds);
  usePendingVotes.setState({ [poll.id]: [...pending, optionIds] });
}

/** Forgets the vote that the server now has, and those that it replaced. */
export function settleVotes(poll: Poll, myId: string) {
  const recorded = recordedVote(poll, myId);
  const pending = pendingIn(poll.id);
  const arrived = pending.findIndex(
    (sent) => sent.length === recorded.length && sent.every((id) => recorded.includes(id)),
  );
  if (arrived >= 0) usePendingVotes.setState({ [poll.id]: pending.slice(arrived + 1) });
}

/** For a new socket: the old one may have died with votes on their way. */
export async function resendVotes() {
  for (const [pollId, pending] of Object.entries(usePendingVotes.getState())) {
    const last = pending?.at(-1);
    if (!last) continue;
    usePendingVotes.setState({ [pollId]: [last] });
    await vote(pollId, last);
  }
}

export const forgetVotes = () => usePendingVotes.setState({}, true);
