import { act, screen, within } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';
import { POLL_MS } from '../src/constants/timing';
import { pushChannel } from '../src/services/pushChannel';
import { refreshShown, useConnection } from '../src/stores/connection';
import { endSession, startSession } from '../src/stores/session';
import { useSettings } from '../src/stores/settings';
import { dashboardOf, NOW, sessionOf } from './support/fixtures';
import { answer, currentRoute, pass, renderApp, renderScreen, tap } from './support/render';
import { callsTo, silence, stubApi, unreachable } from './support/stubApi';

jest.unmock('../src/services/pushChannel');

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const UNASKED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: false };

// The server's list, oldest first. A cursor is a position in it.
let inbox;
const unread = () => inbox.filter(({ read }) => !read).length;

function list({ params: { since, limit = 50 } }) {
  if (since === undefined) {
    const items = inbox.slice(-limit).reverse();
    return { items, next: null, unread: unread(), latest: String(inbox.length) };
  }
  const end = Math.min(inbox.length, Number(since) + limit);
  const next = end < inbox.length ? String(end) : null;
  return { items: inbox.slice(Number(since), end), next, unread: unread(), latest: String(end) };
}

function markRead(chosen) {
  inbox = inbox.map((item, index) => (chosen(item, index) ? { ...item, read: true } : item));
  return { unread: unread() };
}

function arrive(count, fields) {
  for (let made = 0; made < count; made += 1) {
    const id = `n${inbox.length + 1}`;
    const title = `Belt ${inbox.length + 1} is offline`;
    const drop = { category: 'status', state: 'offline', deviceId: `belt-${id}`, commandId: null };
    inbox.push({ id, title, body: 'No data.', read: false, createdAt: NOW, ...drop, ...fields });
    stubApi({ [`POST /notifications/${id}/read`]: () => markRead((item) => item.id === id) });
  }
}

beforeEach(() => {
  inbox = [];
  useSettings.setState({ askedForAlerts: false });
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  stubApi({
    'GET /dashboard': dashboardOf(),
    'GET /notifications': list,
    'PUT /me/push': {},
    'POST /notifications/read-all': ({ body }) => markRead((_, at) => at < Number(body.upTo)),
  });
});

describe('the PushChannel', () => {
  let heard;
  let stopListening;
  const ids = () => inbox.map(({ id }) => id);

  async function register() {
    heard = [];
    stopListening = pushChannel.onMessage(({ items }) => heard.push(...items.map(({ id }) => id)));
    startSession(sessionOf());
    pushChannel.register();
    await pass();
  }

  afterEach(async () => {
    stopListening();
    endSession();
    await pushChannel.unregister();
  });

  test('replays nothing at sign-in, even if the first poll fails', async () => {
    arrive(3);
    stubApi({ 'GET /notifications': unreachable });
    await register();
    stubApi({ 'GET /notifications': list });
    await pass(3 * POLL_MS);
    arrive(1);
    await pass(POLL_MS);
    expect(heard).toEqual(['n4']);
  });

  test('misses and repeats none through lost, slow and overtaken polls and long backlogs', async () => {
    await register();
    const late = (call) => new Promise((resolve) => setTimeout(resolve, 7000, list(call)));
    const secondPageLost = (call) => (call.params.since < 100 ? list(call) : unreachable());
    const rounds = [
      [2, list],
      [3, unreachable],
      [450, secondPageLost],
      [1, late],
      [1, silence],
      [4, late],
      [0, list],
    ];
    for (const [count, route] of rounds) {
      arrive(count);
      stubApi({ 'GET /notifications': route });
      await pass(POLL_MS);
      refreshShown();
      await pass(1);
    }
    await pass(4 * POLL_MS);
    expect(heard).toEqual(ids());
  });

  test('asks nothing in the background, and catches up on return', async () => {
    await register();
    useConnection.setState({ foreground: false });
    arrive(2);
    await pass(10 * POLL_MS);
    expect(callsTo('GET /notifications')).toHaveLength(1);
    useConnection.setState({ foreground: true });
    await pass();
    expect(heard).toEqual(ids());
  });
});

const alert = () => within(screen.getByTestId('alert'));
const raised = () => Notifications.scheduleNotificationAsync.mock.calls.map(([asked]) => asked);

test('twenty drops over two polls make one alert, and twenty rows', async () => {
  await renderApp();
  arrive(12);
  await pass(POLL_MS);
  arrive(8);
  await pass(POLL_MS);
  expect(alert().getByText('20 new alerts')).toBeOnTheScreen();
  expect(new Set(raised().map(({ identifier }) => identifier)).size).toBe(1);
  expect(screen.getByRole('tab', { name: 'Notifications, 20 unread' })).toBeOnTheScreen();

  await tap(/20 new alerts/);
  expect(screen.queryByTestId('alert')).toBeNull();
  expect(screen.getByText('20 unread')).toBeOnTheScreen();
  arrive(1);
  await tap('Mark all read');
  expect(screen.getByRole('tab', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

test('news of one command is one alert, whose system notification opens it', async () => {
  await renderApp();
  const command = { category: 'command', commandId: 'command-1' };
  arrive(1, { ...command, title: 'It was approved' });
  arrive(1, { ...command, title: 'It is done' });
  await pass(POLL_MS);
  expect(alert().getByText('It is done')).toBeOnTheScreen();
  await pass(10_000);
  expect(screen.queryByTestId('alert')).toBeNull();

  const [request] = raised();
  const channels = Notifications.setNotificationChannelAsync.mock.calls.map(([id]) => id);
  expect(channels).toEqual(Platform.OS === 'android' ? [request.trigger.channelId] : []);
  const [[respond]] = Notifications.addNotificationResponseReceivedListener.mock.calls;
  act(() => respond({ notification: { request } }));
  await pass(1000);
  expect(currentRoute()).toMatchObject({ name: 'Command', params: { commandId: 'command-1' } });
  expect(unread()).toBe(0);
});

test('a tap that starts the app opens its target', async () => {
  const data = { target: { name: 'Command', params: { commandId: 'command-2' } }, readIds: [] };
  const response = { notification: { request: { content: { data } } } };
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  await renderApp();
  expect(currentRoute()).toMatchObject(data.target);
});

test('without permission the tab says so, and alerts still arrive', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue(UNASKED);
  Notifications.requestPermissionsAsync.mockResolvedValue(DENIED);
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderScreen('Notifications');
  arrive(1);
  await pass(POLL_MS);
  expect(screen.getByText('System notifications are blocked')).toBeOnTheScreen();
  expect(screen.getAllByText('Belt 1 is offline')).toHaveLength(2);
  expect(raised()).toEqual([]);

  await tap('Open settings');
  expect(Linking.openSettings).toHaveBeenCalled();
  act(() => useConnection.setState({ foreground: false }));
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  act(() => useConnection.setState({ foreground: true }));
  await pass();
  expect(screen.queryByText('System notifications are blocked')).toBeNull();
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('signing out takes the token back, clears the shade and stops the polls', async () => {
  await renderScreen('Profile');
  await tap('Sign out');
  await answer('Sign out');
  const [given, taken] = callsTo('PUT /me/push').map(({ body }) => body);
  expect(taken).toEqual({ token: given.token, enabled: false });
  expect(currentRoute().name).toBe('SignIn');
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
  const polls = callsTo('GET /notifications').length;
  await pass(3 * POLL_MS);
  expect(callsTo('GET /notifications')).toHaveLength(polls);
});
