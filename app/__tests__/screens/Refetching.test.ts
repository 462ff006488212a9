import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { Refetcher } from '../../src/api/Refetcher';

const key = ['attendance'];
const after = (ms) => jest.advanceTimersByTimeAsync(ms);
let client, refetcher;

beforeEach(() => {
  jest.useFakeTimers();
  client = new QueryClient({ defaultOptions: { queries: { staleTime: Infinity } } });
  refetcher = new Refetcher(client.getQueryCache());
});
afterEach(() => {
  refetcher.stop();
  client.clear();
  jest.useRealTimers();
});

/** A screen on one answer, which is the server's `value` when it was asked, 50 ms earlier. */
function open(section) {
  const screen = { isShown: true, requests: 0, value: 0, queryKey: [...key, section] };
  new QueryObserver(client, {
    queryKey: screen.queryKey,
    queryFn() {
      screen.requests++;
      return new Promise((resolve) => setTimeout(resolve, 50, screen.value));
    },
    refetchOnWindowFocus: () => screen.isShown,
  }).subscribe(() => undefined);
  return screen;
}

const shownOn = ({ queryKey }) => client.getQueryData(queryKey);

test('a change in a small company shows at once, even one during the first load', async () => {
  const screen = open('today');
  screen.value = 1;
  refetcher.markStale({ key });
  await after(110);
  expect(shownOn(screen)).toBe(1);

  await after(1000);
  screen.value = 2;
  refetcher.markStale({ key });
  await after(60);
  expect([shownOn(screen), screen.requests]).toEqual([2, 3]);
});

test('a thousand clock-ins in a minute cost at most 20 requests, and the last one shows', async () => {
  const screens = ['today', 'month', 'present'].map(open);
  await after(100);
  for (let count = 1; count <= 1000; count++) {
    for (const screen of screens) screen.value = count;
    refetcher.markStale({ key, spreadMs: 20 });
    await after(60);
  }
  await after(31_000);
  expect(screens.map(shownOn)).toEqual([1000, 1000, 1000]);
  expect(screens.reduce((sum, { requests }) => sum + requests - 1, 0)).toBeLessThanOrEqual(20);
});

test('a crowd’s news is fetched at a random moment of its spread', async () => {
  const screen = open('today');
  await after(100);
  jest.spyOn(Math, 'random').mockReturnValueOnce(0.5);
  refetcher.markStale({ key, spreadMs: 10_000 });
  await after(4999);
  expect(screen.requests).toBe(1);
  await after(1);
  expect(screen.requests).toBe(2);
});

test('a hidden screen fetches once when it is shown, though its answer was patched meanwhile', async () => {
  const screen = open('today');
  await after(100);
  Object.assign(screen, { isShown: false, value: 2 });
  refetcher.markStale({ key });
  refetcher.markStale();
  client.setQueryData(screen.queryKey, 1);
  await after(5000);
  expect(screen.requests).toBe(1);

  screen.isShown = true;
  refetcher.refetchShown();
  refetcher.refetchShown();
  await after(100);
  expect([shownOn(screen), screen.requests]).toEqual([2, 2]);
});
