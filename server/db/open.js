import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { embeddedDatabase } from './embedded.js';
import { migrate } from './migrate.js';
import { forKysely } from './pool.js';

const CONNECT_TIMEOUT_MS = 5000;

// `bigint` holds instants and sums that fit a number. `numeric` stays text, so tonnes stay exact.
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.INT8, Number);
types.setTypeParser(pg.types.builtins.DATE, String);

const serverDatabase = (databaseUrl) => ({
  release() {},
  poolOptions: { connectionString: databaseUrl, connectionTimeoutMillis: CONNECT_TIMEOUT_MS },
});

/**
 * Opens and migrates a PostgreSQL server at `databaseUrl`, else the embedded database in `dataDir`,
 * else one in memory. Returns a Kysely instance, which `destroy()` closes.
 */
export async function openDatabase({ databaseUrl, dataDir }) {
  const { poolOptions, release } = databaseUrl
    ? serverDatabase(databaseUrl)
    : embeddedDatabase(dataDir);
  const pool = new pg.Pool({ ...poolOptions, types });

  const db = new Kysely({
    dialect: new PostgresDialect({ pool: forKysely(pool, release) }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  try {
    await migrate(db);
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
