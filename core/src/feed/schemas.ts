import type { InferType } from 'yup';
import { pageFields } from '../api';
import { attachmentIds } from '../files';
import { asLastSeen, choice, filledText, id, listOf, shape, text } from '../validation';
import { MEMBER_STATES } from './records';

export const MAX_POST_LENGTH = 10_000;
export const MAX_MENTIONS = 50;

/** People picked by id, for names that the text alone leaves in doubt. */
const mentions = () => listOf(id().required(), MAX_MENTIONS);

const communityFields = { name: filledText(100), coverFileId: id().nullable() };

export const newCommunitySchema = shape({
  ...communityFields,
  name: communityFields.name.required(),
});
export type NewCommunity = InferType<typeof newCommunitySchema>;

export const communityChangesSchema = shape({
  ...communityFields,
  expected: asLastSeen(communityFields),
});
export type CommunityChanges = InferType<typeof communityChangesSchema>;

export const communityQuerySchema = shape({ ...pageFields, view: choice(['all', 'mine']) });
export type CommunityQuery = InferType<typeof communityQuerySchema>;

export const memberQuerySchema = shape({
  ...pageFields,
  state: choice(MEMBER_STATES),
  q: text(100),
});
export type MemberQuery = InferType<typeof memberQuerySchema>;

export const joinDecisionSchema = shape({ decision: choice(['approved', 'rejected']).required() });
export type JoinDecision = InferType<typeof joinDecisionSchema>['decision'];

const postContent = { body: text(MAX_POST_LENGTH), attachmentIds: attachmentIds() };
const postFields = { ...postContent, mentions: mentions() };

export const newPostSchema = shape({ ...postFields, communityId: id().required() });
export type NewPost = InferType<typeof newPostSchema>;

export const postChangesSchema = shape({ ...postFields, expected: asLastSeen(postContent) });
export type PostChanges = InferType<typeof postChangesSchema>;

export const postPreviewSchema = shape({ body: postFields.body.defined() });

export const postQuerySchema = shape({ ...pageFields, communityId: id() });
export type PostQuery = InferType<typeof postQuerySchema>;

export const commentText = () => filledText(2000).required();

export const commentSchema = shape({ text: commentText(), mentions: mentions() });
export type CommentInput = InferType<typeof commentSchema>;
