import { setTimeout as sleep } from 'node:timers/promises';

// A phone's link to the server, made slow, cut or lossy. A call is named as in the contract, such
// as 'POST /todos/:id/comments'. Whatever sets up a fault gives the means to end it.

/** Hands the matching calls to `handle`. Gives the function that stops doing so. */
async function intercept(page, endpoint, handle) {
  const [method, path] = endpoint.split(' ');
  const pattern = new RegExp(`^${path.replace(/:\w+/g, '[^/]+')}$`);
  let isOn = true;
  await page.route(
    ({ pathname }) => pattern.test(pathname),
    (route) =>
      isOn && route.request().method() === method
        ? // The page may have moved on or closed while its call waited.
          handle(route).catch(() => undefined)
        : route.fallback(),
  );
  return () => void (isOn = false);
}

function deferred() {
  let resolve;
  const promise = new Promise((settle) => (resolve = settle));
  return { promise, resolve };
}

async function hold(page, endpoint, pass) {
  const [arrival, verdict] = [deferred(), deferred()];
  const stop = await intercept(page, endpoint, async (route) => {
    const finish = await pass(route);
    arrival.resolve();
    await ((await verdict.promise) ? finish() : route.abort());
  });
  const end = (getsThrough) => () => {
    stop();
    verdict.resolve(getsThrough);
  };
  return { held: arrival.promise, release: end(true), drop: end(false) };
}

/** Calls wait short of the server, until `release()` or `drop()`. `held` resolves at the first. */
export const holdCalls = (page, endpoint) =>
  hold(page, endpoint, (route) => () => route.fallback());

/** As `holdCalls`, but the server does the work and it is the answers that wait. */
export const holdAnswers = (page, endpoint) =>
  hold(page, endpoint, async (route) => {
    const response = await route.fetch();
    return () => route.fulfill({ response });
  });

/** The server does the work of the next such call, and the app never hears of it. */
export async function loseAnswer(page, endpoint) {
  const stop = await intercept(page, endpoint, async (route) => {
    stop();
    await route.fetch();
    await route.abort();
  });
}

/** Calls fail short of the server, until the function that this gives is called. */
export const cutCalls = (page, endpoint) => intercept(page, endpoint, (route) => route.abort());

/** Each call takes `ms` longer, until the function that this gives is called. */
export const slowCalls = (page, endpoint, ms) =>
  intercept(page, endpoint, (route) => sleep(ms).then(() => route.fallback()));

/**
 * Reloads the page with its socket under the test's control. Set `delayMs` (each way),
 * `losesIncoming` or `losesOutgoing` on what this gives, at any time.
 */
export async function controlSocket(page) {
  const link = { delayMs: 0, losesIncoming: false, losesOutgoing: false };
  const relay = (from, to, isLost) => {
    let inOrder = Promise.resolve();
    from.onMessage((frame) => {
      if (isLost()) return;
      const due = sleep(link.delayMs);
      inOrder = inOrder.then(() => due).then(() => to.send(frame));
    });
  };
  const connected = deferred();
  await page.routeWebSocket(/\/ws\?/, (app) => {
    const server = app.connectToServer();
    relay(app, server, () => link.losesOutgoing);
    relay(server, app, () => link.losesIncoming);
    connected.resolve();
  });
  await page.reload();
  await connected.promise;
  return link;
}
