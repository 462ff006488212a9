import { isClosed } from '@groupware/core/chat';
import type { NewPoll, Poll, Vote } from '@groupware/core/chat';
import { toInstant } from '@groupware/core/time';
import { forbidden, invalidField, notFound, refused } from '../../platform/errors';
import { newId } from '../../platform/ids';
import type { Acting, Scope, Work } from '../../platform/work';
import { messageForUpdate } from './access';
import { publishMessage } from './live';
import { pollOf } from './tables';

export function newPoll({ now }: Scope, details: NewPoll): Omit<Poll, 'id' | 'roomId'> {
  const closesAt = details.closesAt ? toInstant(Date.parse(details.closesAt)) : null;
  if (isClosed({ closesAt }, now)) {
    throw invalidField('poll.closesAt', 'This poll’s closing time has passed.');
  }
  return {
    question: details.question.trim(),
    options: details.options.map((label) => ({ id: newId(), label: label.trim(), votes: [] })),
    multi: details.multi ?? false,
    closesAt,
  };
}

/** Replaces the actor's last vote. No options withdraws it. */
export async function vote(work: Acting<Work>, { pollId, optionIds }: Vote) {
  const { poll } = await openPollForUpdate(work, pollId);
  const chosen = new Set(optionIds);
  if (poll.options.filter(({ id }) => chosen.has(id)).length < chosen.size) {
    throw invalidField('optionIds', 'That is not an option of this poll.');
  }
  if (chosen.size > 1 && !poll.multi) throw invalidField('optionIds', 'Choose one option.');

  const voter = work.actor.id;
  const options = poll.options.map(({ id, label, votes }) => {
    const others = votes.filter((userId) => userId !== voter);
    return { id, label, votes: chosen.has(id) ? [...others, voter] : others };
  });
  return save(work, { ...poll, options });
}

export async function closePoll(work: Acting<Work>, id: string) {
  const { poll, authorId } = await openPollForUpdate(work, id);
  if (authorId !== work.actor.id) throw forbidden('Only the person who made a poll can close it.');
  return save(work, { ...poll, closesAt: toInstant(work.now) });
}

async function openPollForUpdate(work: Acting<Work>, id: string) {
  const { message } = await messageForUpdate(work, id, 'poll');
  const poll = pollOf(message);
  if (!poll) throw notFound('poll');
  if (isClosed(poll, work.now)) throw refused('poll_closed', 'This poll is closed.');
  return { poll, authorId: message.senderId };
}

async function save(work: Work, poll: Poll) {
  await work.db
    .updateTable('messages')
    .set({ poll: JSON.stringify(poll) })
    .where('id', '=', poll.id)
    .execute();
  publishMessage(work, 'poll.updated', poll);
  return poll;
}
