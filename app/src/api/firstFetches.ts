import { useConnection } from './connection';

// An answer from before the socket opened may have missed a change, and must be fetched again. So a
// session's first fetches wait for its socket, and each is needed only once.

let waiting: (() => void)[] | undefined;

export function holdFetches() {
  waiting ??= [];
}

/** False if they had been let go already. */
export function releaseFetches() {
  const held = waiting;
  waiting = undefined;
  for (const resume of held ?? []) resume();
  return held !== undefined;
}

export function onceReleased<Answer>(fetch: () => Answer | Promise<Answer>) {
  const { online, token } = useConnection.getState();
  if (token && !online) releaseFetches();
  if (!token || !waiting) return fetch();
  return new Promise<void>((resume) => waiting?.push(resume)).then(fetch);
}
