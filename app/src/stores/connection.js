import { create } from 'zustand';

export const useConnection = create(() => ({ online: true, foreground: true, refreshes: 0 }));

/** True while the phone has no network, or the server gave no answer to the latest request. */
export const useOffline = () => useConnection(({ online }) => !online);

/** Has everything on screen fetch again now. */
export const refreshShown = () =>
  useConnection.setState(({ refreshes }) => ({ refreshes: refreshes + 1 }));

let lastOrder = 0;
let judgedOrder = 0;

/** A number for a request that starts now, higher than that of any earlier one. */
export const nextOrder = () => ++lastOrder;

/** The request that started last decides, whichever ends last. */
export function noteOnline(online, order = nextOrder()) {
  if (order < judgedOrder) return;
  judgedOrder = order;
  if (useConnection.getState().online !== online) useConnection.setState({ online });
}
