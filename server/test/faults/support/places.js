import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after } from 'node:test';
import { emptyDatabase, postgresUrl } from '../../support/database.js';

const scratch = mkdtempSync(join(tmpdir(), 'conveyor-faults-'));
const drops = [];
let paths = 0;

process.once('exit', () => rmSync(scratch, { recursive: true, force: true, maxRetries: 5 }));
after(() => Promise.all(drops.map((drop) => drop())));

/** A path with nothing at it yet. Whatever is put there goes when the test file ends. */
export const newPath = () => join(scratch, `${(paths += 1)}`);

/** The settings of an empty database that outlives its servers: on PostgreSQL, or in a folder. */
export async function lastingDatabase() {
  if (!postgresUrl) return { dataDir: newPath() };
  const { databaseUrl, drop } = await emptyDatabase();
  drops.push(drop);
  return { databaseUrl };
}
