import { findMentions } from '../../mentions';
import { fold } from '../../text';
import { PRIORITIES, TODO_LIMITS } from '../records';
import type { Phrase } from './types';
import { whole } from './vocabulary';

/** Up to five words, for names and labels that hold spaces. */
const NAME = '(?<name>\\S+(?: [^\\s@#!]\\S*){0,4})';

/** Phrases that start with a sign: `@Omar`, `#finance` and `!high`. */
export const MARK_PHRASES: Phrase[] = [
  {
    kind: 'assignee',
    pattern: whole(`@${NAME}`),
    read({ name = '' }, { people = [] }) {
      const typed = `${fold(name)} `;
      const candidates = people.filter((person) => `${fold(person.name)} `.startsWith(typed));
      const [assigneeId] = findMentions(`@${name}`, candidates);
      return assigneeId ? { assigneeId } : undefined;
    },
  },
  {
    kind: 'label',
    pattern: whole(`#${NAME}`),
    read({ name = '' }, { labels = [] }) {
      const known = labels.find((label) => fold(label) === fold(name));
      if (known) return { labels: [known] };
      // "#123" is a ticket or a room.
      const isLabel = /^[^\d\s#][^\s#]*$/.test(name) && name.length <= TODO_LIMITS.label;
      return isLabel ? { labels: [name] } : undefined;
    },
  },
  {
    kind: 'priority',
    pattern: whole(`!(?<word>${PRIORITIES.join('|')}|med|[1-4])`),
    read: ({ word = '' }) => ({
      priority:
        PRIORITIES[Number(word) - 1] ??
        PRIORITIES.find((priority) => priority.startsWith(word.toLowerCase())),
    }),
  },
];
