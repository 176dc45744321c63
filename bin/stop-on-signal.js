/** Calls `stop` on Ctrl-C or SIGTERM. A second one of the same kind ends the process at once. */
export function stopOnSignal(stop) {
  let stopped;
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => (stopped ??= stop()));
}
