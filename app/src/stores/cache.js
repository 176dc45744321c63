import { create } from 'zustand';
import { forgetReplies, loadReply, saveReply } from '../services/savedReplies';
import { shareUnchanged } from './shareUnchanged';

const MAX_ENTRIES = 60;

/** The last reply to each request, as `{ data, updatedAtMs, order }`, least recently written first. */
export const useCache = create(() => ({ entries: new Map() }));

let wipes = 0;

export const cached = (key) => useCache.getState().entries.get(key);

function put(key, entry) {
  const entries = new Map(useCache.getState().entries);
  entries.delete(key);
  entries.set(key, entry);
  if (entries.size > MAX_ENTRIES) entries.delete(entries.keys().next().value);
  useCache.setState({ entries });
}

/** `order` rises with each request started, so a slow reply never replaces a later one. */
export function remember(key, { data, updatedAtMs, order }, { persist = false } = {}) {
  const known = cached(key);
  if (known?.order > order) return;
  put(key, { data: shareUnchanged(known?.data, data), updatedAtMs, order });
  if (persist) saveReply(key, { data, updatedAtMs });
}

/** Brings back a reply that was saved on this phone, unless the server answers first. */
export async function restore(key) {
  if (cached(key)) return;
  const wipesBefore = wipes;
  const saved = await loadReply(key);
  if (saved && !cached(key) && wipes === wipesBefore) put(key, { ...saved, order: 0 });
}

export function wipeCache() {
  wipes += 1;
  useCache.setState({ entries: new Map() });
  forgetReplies();
}
