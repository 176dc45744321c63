import NetInfo from '@react-native-community/netinfo';
import { NavigationContainer } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { usePagedList } from '../src/hooks/usePagedList';
import { usePlantTime } from '../src/hooks/usePlantTime';
import { useServerData } from '../src/hooks/useServerData';
import { watchConnectivity } from '../src/services/connectivity';
import { refreshShown, useConnection } from '../src/stores/connection';
import { startSession } from '../src/stores/session';
import { PLANT, sessionOf } from './support/fixtures';
import { pass } from './support/render';
import { callsTo, stubApi, unreachable } from './support/stubApi';

const after = (ms, body) => new Promise((resolve) => setTimeout(() => resolve(body), ms));
const tell = (source, event) => act(() => source.addEventListener.mock.lastCall.at(-1)(event));
const polls = () => callsTo('GET /shifts').length;

async function start(useHook, initialProps) {
  const hook = renderHook(useHook, { wrapper: NavigationContainer, initialProps });
  await pass();
  return hook;
}

let stopWatching;
beforeEach(() => {
  startSession(sessionOf());
  stubApi({ 'GET /shifts': { items: [] } });
  AppState.addEventListener.mockReturnValue({ remove() {} });
  stopWatching = watchConnectivity();
});
afterEach(() => stopWatching());

test('polls start 4.5 s apart, however long a reply takes', async () => {
  stubApi({ 'GET /shifts': () => after(2000, {}) });
  await start(() => useServerData('/shifts'));
  await pass(4499);
  expect(polls()).toBe(1);
  await pass(4501);
  expect(polls()).toBe(3);
});

test('polling stops in the background, and starts at once on return and on reconnect', async () => {
  await start(() => useServerData('/shifts'));
  tell(AppState, 'background');
  await pass(60_000);
  expect(polls()).toBe(1);
  tell(AppState, 'active');
  await pass();
  expect(polls()).toBe(2);

  tell(NetInfo, { isConnected: false });
  tell(NetInfo, { isConnected: true });
  await pass();
  expect(polls()).toBe(3);
});

test('a screen that polls nothing still finds the server again', async () => {
  stubApi({ 'GET /shifts': unreachable, 'GET /health': {} });
  const { result } = await start(() => useServerData('/shifts', { pollMs: 0 }));
  expect(useConnection.getState().online).toBe(false);
  stubApi({ 'GET /shifts': { items: [] } });
  await pass(4500);
  await pass();
  expect(result.current).toMatchObject({ data: { items: [] }, failure: null, stale: false });
});

test('old data stays while a new key loads, and a slow reply never replaces a newer one', async () => {
  const delaysMs = { '1h': 0, '30d': 3000, '8h': 1000 };
  stubApi({ 'GET /trend': ({ params }) => after(delaysMs[params.last], params) });
  const useTrend = (params) => useServerData('/trend', { params, keepPrevious: true });
  const { result, rerender } = await start(useTrend, { last: '1h' });
  rerender({ last: '30d' });
  rerender({ last: '8h' });
  expect(result.current).toMatchObject({ data: { last: '1h' }, loading: true });
  await pass(4000);
  expect(result.current).toMatchObject({ data: { last: '8h' }, loading: false });
});

describe('a paged list', () => {
  const PAGE = 3;
  let newest;
  let read;
  const idsOf = (result) => result.current.items.map(({ id }) => id);
  const countdown = (from, to) => Array.from({ length: from - to + 1 }, (_, step) => from - step);

  async function startWithTwoPages() {
    [newest, read] = [8, false];
    stubApi({
      'GET /events': ({ params }) => {
        const first = params.before ? params.before - 1 : newest;
        const ids = countdown(first, Math.max(1, first - PAGE + 1));
        return { items: ids.map((id) => ({ id, read })), next: ids.at(-1) > 1 ? ids.at(-1) : null };
      },
    });
    const { result } = await start(() => usePagedList('/events'));
    await act(() => result.current.loadMore());
    return result;
  }

  test('neither skips nor repeats while new items arrive', async () => {
    const result = await startWithTwoPages();
    newest = 10;
    await pass(4500);
    expect(idsOf(result)).toEqual(countdown(10, 3));
    await act(() => result.current.loadMore());
    expect([idsOf(result), result.current.hasMore]).toEqual([countdown(10, 1), false]);
  });

  test('leaves no hole when more than a page arrives between polls', async () => {
    const result = await startWithTwoPages();
    newest = 20;
    await pass(4500);
    await act(() => result.current.loadMore());
    expect(idsOf(result)).toEqual(countdown(20, 15));
  });

  test('shows a save in the older pages too', async () => {
    const result = await startWithTwoPages();
    read = true;
    act(refreshShown);
    await pass();
    expect(result.current.items.map((item) => item.read)).toEqual(Array(6).fill(true));
  });
});

test.each([
  ['Europe/Berlin', 60, '2027-07-01T22:30:00Z', '2 Jul, 00:30'],
  ['Europe/London', 0, '2026-03-08T02:30:00Z', '8 Mar, 02:30'],
  ['A zone that the phone rejects', 330, '2027-01-05T18:45:00Z', '6 Jan, 00:15'],
])('plant time in %s', (timeZone, utcOffsetMinutes, instant, shown) => {
  startSession({ ...sessionOf(), plant: { ...PLANT, timeZone, utcOffsetMinutes } });
  expect(renderHook(usePlantTime).result.current.dateTime(instant)).toBe(shown);
});
