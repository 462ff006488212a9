import type { NewMessage } from '@groupware/core/chat';
import type { Account } from '../accounts';
import { attachment } from './drive';
import { idsOf } from './office';
import type { Office } from './office';
import { boatByDay } from './pictures';

type Room = { id: string };

async function say(member: Account, room: Room, text: string, details?: Partial<NewMessage>) {
  const socket = await member.connect();
  return socket.say(room, text, details).finally(() => socket.close());
}

async function vote(member: Account, pollId: string | null, optionId?: string) {
  const socket = await member.connect();
  socket.emitEvent('poll.vote', { pollId, optionIds: [optionId] });
  await socket.next('poll.updated').finally(() => socket.close());
}

export async function seedChat({ people }: Office) {
  const { ada, hana, lena, diego, omar, priya, tom, minji, sofia } = people;

  const colleagues = Object.values(people).filter((person) => person !== hana);
  const everyone = await hana.post('/rooms', { name: 'Everyone', memberIds: idsOf(...colleagues) });
  const notice = await say(
    hana,
    everyone,
    'The fire drill is on Friday at 11. We meet at the gate.',
  );
  await hana.put(`/messages/${notice.id}/notice`);
  const { pollId, poll } = await say(hana, everyone, '', {
    poll: {
      question: 'Where shall we have the team lunch?',
      options: ['Fish market', 'Noodle bar'],
    },
  });
  for (const voter of [lena, tom, sofia]) await vote(voter, pollId, poll?.options[0]?.id);
  await vote(minji, pollId, poll?.options[1]?.id);

  const withHana = await hana.post('/rooms', { memberIds: idsOf(ada) });
  await say(hana, withHana, 'Noor has accepted our offer, and I have her papers ready.');
  const withOmar = await tom.post('/rooms', { memberIds: idsOf(omar) });
  await say(tom, withOmar, 'The seat samples are here. Come by the workshop when you can.');

  const crew = idsOf(ada, diego, omar, priya, tom, minji);
  const room = await lena.post('/rooms', { name: 'Tern 6 team', memberIds: crew });
  const plan = await say(lena, room, 'The launch plan is at https://example.com/tern-6/plan');
  await lena.put(`/messages/${plan.id}/notice`);
  const attachmentIds = [await attachment(tom, 'Sea trial.png', await boatByDay())];
  const trial = await say(tom, room, 'Sea trial done: 7 knots, and not a sound.', {
    attachmentIds,
  });
  for (const fan of [lena, omar, priya]) {
    await fan.patch(`/messages/${trial.id}/reactions`, { emoji: '🎉', on: true });
  }
  await say(omar, room, 'That picture goes on the cover.', { replyToId: trial.id });
  await say(lena, room, '@Omar could you send the brochure to the printer this week?');
  return { room: room.id };
}
