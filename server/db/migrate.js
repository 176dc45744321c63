import { readdirSync, readFileSync } from 'node:fs';
import { Migrator, sql } from 'kysely';

const FOLDER = new URL('./migrations/', import.meta.url);

const migrations = Object.fromEntries(
  readdirSync(FOLDER).map((file) => [
    file.replace('.sql', ''),
    { up: (db) => sql.raw(readFileSync(new URL(file, FOLDER), 'utf8')).execute(db) },
  ]),
);

/** Brings a database up to this release's format, in one transaction. */
export async function migrate(db) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
