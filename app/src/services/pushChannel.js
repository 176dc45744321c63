// A PushChannel is `register()`, `onMessage(listener)` and `unregister()`. This one needs no push
// vendor: it asks the server for what came after the last notification that it saw. The cursor
// moves only as a page is handed over, so a failed or cancelled poll loses and repeats nothing.
import { Platform } from 'react-native';
import { POLL_MS } from '../constants/timing';
import { useConnection } from '../stores/connection';
import { useSession } from '../stores/session';
import { api } from './api';
import { ApiFailure } from './apiFailure';
import { readJson, writeJson } from './storage';
import { systemAlerts } from './systemAlerts';

const TOKEN_KEY = 'pushToken';
const PAGE_SIZE = 200;

const listeners = new Set();
let registration = null;

/** Names this install in the user's `pushTokens`. It opens nothing, so it need not be secret. */
async function installToken() {
  const known = await readJson(TOKEN_KEY);
  if (known) return known;
  const token = `local:${Platform.OS}:${Math.random().toString(36).slice(2)}`;
  await writeJson(TOKEN_KEY, token);
  return token;
}

function ignoreApiFailure(error) {
  if (!(error instanceof ApiFailure)) throw error;
}

function startPolling() {
  const { epoch } = useSession.getState();
  let cursor = null;
  let token = null;
  let request;
  let timer;

  // The first reply only says where the list ends, so that signing in replays nothing.
  async function readPage(signal) {
    const params = cursor ? { since: cursor, limit: PAGE_SIZE } : { limit: 1 };
    const { items, next, unread, latest } = await api.get('/notifications', params, signal);
    const message = { items: cursor ? items : [], unread };
    const more = Boolean(cursor && next);
    cursor = latest;
    listeners.forEach((listener) => listener(message));
    return more;
  }

  async function catchUp(signal) {
    while (await readPage(signal));
    if (token) return;
    const fresh = await installToken();
    if (signal.aborted) return;
    await api.put('/me/push', { token: fresh });
    token = fresh;
  }

  function pause() {
    clearTimeout(timer);
    request?.abort();
  }

  async function poll() {
    pause();
    if (!useConnection.getState().foreground && !systemAlerts.runsInBackground) return;
    request = new AbortController();
    const { signal } = request;
    try {
      await catchUp(signal).catch(ignoreApiFailure);
    } finally {
      if (!signal.aborted) timer = setTimeout(poll, POLL_MS);
    }
  }

  const stopWatching = useConnection.subscribe((now, before) => {
    if (now.refreshes !== before.refreshes || now.foreground !== before.foreground) poll();
  });
  poll();

  return async function stop() {
    stopWatching();
    pause();
    const canTell = useSession.getState().epoch === epoch && useConnection.getState().online;
    if (token && canTell) {
      await api.put('/me/push', { token, enabled: false }).catch(ignoreApiFailure);
    }
  };
}

export const pushChannel = {
  /** Starts delivery for the signed-in user, and gives the server this install's token. */
  register() {
    registration ??= { stop: startPolling() };
  },

  /** `listener` gets `{ items, unread }`: what is new, oldest first, and the count for the badge. */
  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  /** Stops delivery. While the user is still signed in, it also takes the token back. */
  async unregister() {
    const ending = registration;
    registration = null;
    await ending?.stop();
  },
};
