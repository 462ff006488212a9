/**
 * The app caches each answer under a key: a topic, one of its sections, and then whatever tells
 * answers apart. Naming the start of a key marks all that is under it stale.
 */
interface Sections {
  about: 'clock';
  account: 'lock' | 'calendarFeed' | 'factors' | 'devices' | 'activity';
  appointments: 'list' | 'handover';
  approvals: 'list' | 'one' | 'waiting';
  attendance: 'today' | 'month' | 'total' | 'removed' | 'forgotten' | 'present';
  /** By post. */
  comments: string;
  communities: 'list' | 'mine' | 'one' | 'members';
  departments: never;
  drive: 'list' | 'folder' | 'file' | 'trash';
  events: 'list' | 'one';
  /** `regions`, or by year. */
  holidays: 'regions' | number;
  invites: 'list';
  leave: 'list' | 'one' | 'waiting' | 'balance' | 'settings' | 'away';
  /** What an invite's or an account's link leads to. */
  links: 'invite' | 'account';
  mail: 'list' | 'one' | 'unread' | 'addresses';
  me: never;
  /** By room. */
  meetings: string;
  /** By room. */
  messages: string;
  notifications: 'list' | 'unread';
  payroll:
    | 'mine'
    | 'list'
    | 'payslip'
    | 'published'
    | 'run'
    | 'profile'
    | 'history'
    | 'settings'
    | 'status';
  people: 'list' | 'one' | 'namesakes';
  posts: 'list' | 'one' | 'preview';
  /** By file. */
  previews: string;
  /** `list`, `unread`, or by room. */
  rooms: string;
  /** By what was typed. */
  search: string;
  security: 'summary' | 'people' | 'person' | 'log';
  /** By server. */
  signup: string;
  /** `list` is a page of to-dos; `shared` is all about the shared lists themselves. */
  todos: 'list' | 'shared' | 'one' | 'history' | 'source' | 'warnings' | 'summary';
  workspace: never;
}

export type CacheTopic = keyof Sections;

/** A key that goes on past its topic. */
export type SectionKey = {
  [Topic in CacheTopic]: readonly [Topic, Sections[Topic], ...unknown[]];
}[CacheTopic];

export type CacheKey = readonly [CacheTopic] | SectionKey;
