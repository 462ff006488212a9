export const search = {
  title: 'Search',
  field: 'Search everything',
  invitation: 'Find anything',
  invitationHint:
    'To-dos, messages, mail, posts, files, events and people. Part of a word is enough.',
  noMatchHint: 'Try fewer words, or part of one.',
  kinds: {
    all: 'All',
    todo: 'To-dos',
    message: 'Messages',
    mail: 'Mail',
    post: 'Posts',
    file: 'Files',
    event: 'Events',
    person: 'People',
  },
  kind: {
    todo: 'To-do',
    message: 'Message',
    mail: 'Mail',
    post: 'Post',
    file: 'Drive',
    event: 'Event',
    person: 'Person',
  },
};
