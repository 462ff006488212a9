import type { Page } from '../api';
import {
  listChangesSchema,
  listCopySchema,
  listMembersSchema,
  listQuerySchema,
  newListSchema,
  newSectionSchema,
  placeSchema,
  sectionChangesSchema,
  sightQuerySchema,
} from '../todos';
import type { ListReview, ListSection, ListSummary, SightChange, Todo, TodoList } from '../todos';
import { DONE, replyOf } from './route';
import type { RouteSpecs } from './route';

export const todoListRoutes = {
  'GET /todo-lists': {
    summary: 'My lists by name; by default the active ones',
    query: listQuerySchema,
    reply: replyOf<Page<ListSummary>>(),
  },
  'POST /todo-lists': {
    summary: 'Start a list, with chosen people or following a group room',
    body: newListSchema,
    creates: true,
    reply: replyOf<TodoList>(),
  },
  'GET /todo-lists/:id': { summary: 'One list, with its members', reply: replyOf<TodoList>() },
  'PATCH /todo-lists/:id': {
    summary: 'Rename a list, archive it or bring it out of the archive',
    body: listChangesSchema,
    reply: replyOf<TodoList>(),
  },
  'DELETE /todo-lists/:id': { summary: 'Move a list to the trash', reply: replyOf<TodoList>() },
  'POST /todo-lists/:id/restore': {
    summary: 'Bring a list back from the trash',
    reply: replyOf<TodoList>(),
  },
  'POST /todo-lists/:id/copy': {
    summary: 'Copy a list as a template, from a new first day',
    body: listCopySchema,
    creates: true,
    reply: replyOf<TodoList>(),
  },
  'POST /todo-lists/:id/members': {
    summary: 'Add people to a list',
    body: listMembersSchema,
    reply: replyOf<TodoList>(),
  },
  'DELETE /todo-lists/:id/members/:userId': {
    summary: 'Leave a list, or remove someone from it',
    reply: DONE,
  },
  'POST /todo-lists/:id/sections': {
    summary: 'Add a section',
    body: newSectionSchema,
    creates: true,
    reply: replyOf<ListSection>(),
  },
  'PATCH /todo-lists/:id/sections/:sectionId': {
    summary: 'Rename or move a section',
    body: sectionChangesSchema,
    reply: replyOf<ListSection>(),
  },
  'DELETE /todo-lists/:id/sections/:sectionId': {
    summary: 'Remove a section, keeping its to-dos',
    reply: replyOf<ListSection>(),
  },
  'GET /todo-lists/:id/review': {
    summary: 'What is done, late, blocked and due while its assignee is away',
    reply: replyOf<ListReview>(),
  },
  'POST /todo-lists/:id/review': {
    summary: 'Post the review to the list’s room',
    creates: true,
    reply: replyOf<{ roomId: string; messageId: string }>(),
  },
  'POST /todos/:id/take': {
    summary: 'Take an unassigned to-do; 409 if someone has it',
    reply: replyOf<Todo>(),
  },
  'POST /todos/:id/place': {
    summary: 'Move a to-do within its list',
    body: placeSchema,
    reply: replyOf<Todo>(),
  },
  'POST /todos/:id/follow': {
    summary: 'Hear of changes to a to-do in a list',
    reply: replyOf<Todo>(),
  },
  'DELETE /todos/:id/follow': { summary: 'Stop following a to-do', reply: replyOf<Todo>() },
  'GET /todos/:id/sight': {
    summary: 'Who would gain or lose sight of a to-do that moved into or out of a list',
    query: sightQuerySchema,
    reply: replyOf<SightChange>(),
  },
} satisfies RouteSpecs;
