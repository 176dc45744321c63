import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** The network between a server and PostgreSQL, which a test can break. Use its `databaseUrl`. */
export async function cableTo(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let state = 'whole';

  const relay = createServer({ allowHalfOpen: true }, (near) => {
    if (state === 'cut') return near.resetAndDestroy();
    const far = connect(target.port || 5432, target.hostname);
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      sockets.add(from.setNoDelay());
      from.on('error', () => {}).on('close', () => sockets.delete(from));
      if (state === 'whole') from.pipe(to);
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${relay.address().port}`;

  function cut() {
    state = 'cut';
    for (const socket of sockets) socket.destroy();
  }
  return {
    databaseUrl: url.href,
    cut,
    /** Nothing passes and nothing closes. Connections that hang stay hung after `mend`. */
    hang() {
      state = 'hung';
      for (const socket of sockets) socket.unpipe();
    },
    mend: () => void (state = 'whole'),
    close() {
      cut();
      relay.close();
    },
  };
}
