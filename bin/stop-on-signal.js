/** Calls `stop` on Ctrl-C or SIGTERM. A second one of the same kind ends the process at once. */
export function stopOnSignal(stop) {
  let stopped;
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => (stopped ??= stop()));
}

/** An AbortSignal that Ctrl-C or SIGTERM aborts. */
export function stopSignal() {
  const stopping = new AbortController();
  stopOnSignal(() => stopping.abort());
  return stopping.signal;
}
