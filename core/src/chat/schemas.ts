import type { InferType, TestContext } from 'yup';
import { pageFields } from '../api';
import { attachmentIds } from '../files';
import { canonical } from '../text';
import { isDay } from '../time';
import { choice, filledText, flag, id, listOf, shape, text, textThat } from '../validation';
import { REACTIONS, ROOM_ALERTS } from './records';

export const MAX_MESSAGE_LENGTH = 4000;
export const MAX_ROOM_MEMBERS = 1000;
export const MAX_POLL_OPTIONS = 10;

const ids = (max: number) => listOf(id().required(), max);
const memberIds = () => ids(MAX_ROOM_MEMBERS).min(1, 'Choose at least one person.').required();

/** Blank is the same as none. */
const roomName = () => text(100).nullable();

export const newRoomSchema = shape({ memberIds: memberIds(), name: roomName() });
export type NewRoom = InferType<typeof newRoomSchema>;

export const roomChangesSchema = shape({ name: roomName(), ownerId: id() });
export type RoomChanges = InferType<typeof roomChangesSchema>;

export const newMembersSchema = shape({ memberIds: memberIds() });

export const leaveRoomSchema = shape({ quiet: flag() });

export const ownMembershipSchema = shape({ alerts: choice(ROOM_ALERTS).required() });

export const roomQuerySchema = shape({ ...pageFields, memberIds: choice(['true', 'false']) });
export type RoomQuery = InferType<typeof roomQuerySchema>;

export const messageQuerySchema = shape({
  ...pageFields,
  readBy: choice(['true', 'false']),
  /** The id of a message to have in the middle of the page. */
  around: id(),
  /** The `seq` at which the page starts, in place of the latest. */
  upTo: textThat((value) => /^\d{1,15}$/.test(value), 'Enter a whole number.'),
});
export type MessageQuery = InferType<typeof messageQuerySchema>;

const isInstant = (value: string) =>
  isDay(value.slice(0, 10)) && value.endsWith('Z') && !Number.isNaN(Date.parse(value));

const instant = () => textThat(isInstant, 'Enter a moment, such as 2027-03-01T09:00:00Z.');

export const ringsQuerySchema = shape({ since: instant().required() });

/** Accents tell words apart, and letter case and spacing do not. */
function refuseRepeat(labels: unknown[] | undefined, { path, createError }: TestContext) {
  const read = (labels ?? []).map((label) =>
    canonical(String(label).normalize().replace(/\s+/g, ' ')),
  );
  const index = read.findIndex((label, at) => label !== '' && read.indexOf(label) < at);
  return (
    index < 0 || createError({ path: `${path}[${index}]`, message: 'Two options are the same.' })
  );
}

export const newPollSchema = shape({
  question: filledText(300).required(),
  options: listOf(filledText(100).required(), MAX_POLL_OPTIONS)
    .min(2, 'Give at least two options.')
    .test(refuseRepeat)
    .required(),
  multi: flag(),
  closesAt: instant().nullable(),
});
export type NewPoll = InferType<typeof newPollSchema>;

export const newMessageSchema = shape({
  clientId: id().required(),
  roomId: id().required(),
  text: text(MAX_MESSAGE_LENGTH),
  mentions: ids(MAX_ROOM_MEMBERS),
  replyToId: id().nullable(),
  attachmentIds: attachmentIds(),
  poll: newPollSchema.optional().default(undefined),
});
export type NewMessage = InferType<typeof newMessageSchema>;

export const messageEditSchema = shape({ text: text(MAX_MESSAGE_LENGTH).defined() });

export const reactionSchema = shape({ emoji: choice(REACTIONS).required(), on: flag().required() });
export type ReactionChange = InferType<typeof reactionSchema>;

export const voteSchema = shape({
  pollId: id().required(),
  optionIds: ids(MAX_POLL_OPTIONS).required(),
});
export type Vote = InferType<typeof voteSchema>;

/** Without `messageId`, everything so far has been read. */
export const readSchema = shape({ roomId: id().required(), messageId: id() });
export type ReadMark = InferType<typeof readSchema>;

export const inRoomSchema = shape({ roomId: id().required() });

export const withdrawalSchema = shape({ roomId: id().required(), clientId: id().required() });
export type Withdrawal = InferType<typeof withdrawalSchema>;
