import { asOutage } from './failures.js';

const ignore = () => {};

/** Hands a `pg` pool to Kysely, with its failures sorted. `onEnd` runs once the pool is closed. */
export function forKysely(pool, onEnd) {
  // A lost connection fails the query that was using it, and the pool then opens another.
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return {
    async connect() {
      const client = await pool.connect().catch(asOutage);
      return {
        query: (text, values) => client.query(text, values).catch(asOutage),
        release: () => client.release(),
      };
    },
    end: () => pool.end().then(onEnd),
  };
}
