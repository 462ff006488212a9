import * as approvals from './approvals';
import * as calendar from './calendar';
import * as chat from './chat';
import * as drive from './drive';
import * as feed from './feed';
import * as hr from './hr';
import * as mail from './mail';
import * as people from './people';
import * as signIn from './signIn';
import * as todoLists from './todoLists';
import * as todos from './todos';

export { Office } from './Office';
export { attempt, outcomeOf, play } from './steps';

/**
 * A working day, as short stories that between them use every route and socket event. Each takes an
 * `Office`, yields its steps and is given their answers, so that whoever plays it can check, spoil
 * or time them. They can be played in any order, again and again.
 */
export const stories = [
  people,
  signIn,
  todos,
  todoLists,
  chat,
  feed,
  calendar,
  mail,
  drive,
  approvals,
  hr,
].flatMap(Object.values);
