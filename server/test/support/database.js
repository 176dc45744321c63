import { randomBytes } from 'node:crypto';
import pg from 'pg';

/** Set, the tests run on this PostgreSQL server, each file in a database of its own. */
export const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(statement) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The settings of an empty database: in memory, or on the PostgreSQL server if there is one. */
export async function emptyDatabase() {
  if (!postgresUrl) return { drop: async () => {} };
  const name = `conveyor_test_${randomBytes(6).toString('hex')}`;
  await administer(`create database ${name}`);
  const url = new URL(postgresUrl);
  url.pathname = name;
  return { databaseUrl: url.href, drop: () => administer(`drop database ${name} with (force)`) };
}
