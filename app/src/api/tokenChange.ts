import { MINUTE } from '@groupware/core/time';
import { randomUUID } from 'expo-crypto';
import { hearOtherTabs, tellOtherTabs } from '../helpers/otherTabs';
import { useConnection } from './connection';

// Some calls end this session and start its successor. Until their answer is in, a refused token
// is no sign-out: not here, and not in a browser's other tabs, which share the session.

type News = { call: string; isOver: boolean } | { replaced: string; token: string };

const TOPIC = 'token change';

/** The tab that made the call may have been closed. */
const OTHER_TAB_PATIENCE_MS = 2 * MINUTE;

/** Calls under way in any tab, each with the function that ends the wait for it. */
const underWay = new Map<string, { over: Promise<void>; end: () => void }>();

function hear(news: News) {
  if ('token' in news) {
    if (useConnection.getState().token === news.replaced)
      useConnection.setState({ token: news.token });
  } else if (news.isOver) {
    underWay.get(news.call)?.end();
    underWay.delete(news.call);
  } else {
    let end = () => {};
    const over = new Promise<void>((resolve) => (end = resolve));
    underWay.set(news.call, { over, end });
  }
}

/** Gives the function that stops. */
export const followOtherTabs = () =>
  hearOtherTabs<News>(TOPIC, (news) => {
    hear(news);
    if ('call' in news && !news.isOver)
      setTimeout(hear, OTHER_TAB_PATIENCE_MS, { ...news, isOver: true });
  });

function announce(news: News) {
  hear(news);
  tellOtherTabs(TOPIC, news);
}

/** Runs a call that may replace the session, without signing out in between. */
export function replacingToken<Result>(answer: Promise<Result>): Promise<Result> {
  const call = randomUUID();
  announce({ call, isOver: false });
  return answer.finally(() => announce({ call, isOver: true }));
}

export const adoptToken = (replaced: string, token: string) => announce({ replaced, token });

export const tokenChangesOver = () => Promise.all([...underWay.values()].map(({ over }) => over));
