import { isQuietAt } from '@groupware/core/notifications';
import { localTime } from '@groupware/core/time';
import { call } from '../../api/client';
import { failedWith } from '../../api/errors';
import { fetchAll } from '../../api/paged';
import { restoreToken } from '../../context/savedSession';
import {
  clearLocalReminders,
  keepRemindersOutOf,
  scheduleLocalReminders,
  toLocalReminder,
} from '../../helpers/localReminders';
import { heardUpTo, ring } from './ringing';

/** More would only be a wall of banners. The app has the rest. */
const MAX_RUNG = 10;

async function ringWhatIsNew() {
  const since = await heardUpTo.read();
  if (!since) return;
  const pages = await Promise.all([
    call('GET /notifications'),
    call('GET /rooms/rings', { query: { since } }),
  ]);
  const news = pages
    .flatMap(({ items }) => items)
    .filter(({ createdAt }) => createdAt > since)
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  await heardUpTo.write(news.at(-1)?.createdAt ?? since);
  for (const each of news.filter(({ read, quiet }) => !read && !quiet).slice(-MAX_RUNG))
    await ring(each);
}

/** What a phone does when its system wakes the closed app. No screen is mounted. */
export async function catchUp() {
  if (!(await restoreToken())) return;
  try {
    const [me, reminders] = await Promise.all([call('GET /me'), fetchAll('GET /todos/reminders')]);
    if (!isQuietAt(me, localTime(new Date()))) await ringWhatIsNew();
    await keepRemindersOutOf(me);
    await scheduleLocalReminders(reminders.map(toLocalReminder));
  } catch (error) {
    if (!failedWith(error, 'session_invalid')) throw error;
    await clearLocalReminders();
  }
}
