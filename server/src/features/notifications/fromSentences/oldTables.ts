export interface Sentences {
  id: string;
  userId: string;
  kind: string;
  refId: string;
  title: string;
  body: string;
  link: string;
  createdAt: number;
}

export interface Writing {
  id: string;
  authorId: string;
  createdAt: number;
  editedAt: number | null;
  /** JSON. */
  mentions: string;
}

export interface OldTables {
  notifications: Sentences;
  users: { id: string; workspaceId: string; name: string };
  messages: { id: string; senderId: string };
  mails: { id: string; senderId: string };
  approvals: { id: string; authorId: string };
  leaveRequests: { id: string; userId: string };
  posts: Writing & { body: string };
  postComments: Writing & { postId: string; text: string };
  todos: { id: string; creatorId: string; assigneeId: string; title: string };
  todoEntries: { id: string; todoId: string; authorId: string; content: string; createdAt: number };
}
