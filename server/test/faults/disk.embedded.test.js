import assert from 'node:assert/strict';
import { existsSync, mkdirSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { atOnce, tally } from '../support/crew.js';
import { ok } from '../support/world.js';
import { createFeed, plantBelts } from './support/feed.js';
import { newPath } from './support/places.js';
import { assertRefused, launch, run, serve, until } from './support/program.js';

const WATCHER = fileURLToPath(new URL('./support/watched-disk.cjs', import.meta.url));
const DISK = newPath();
const FULL = join(DISK, 'full');
const watched = { DISK, NODE_OPTIONS: `--require ${JSON.stringify(WATCHER)}` };
mkdirSync(DISK);

const database = { dataDir: newPath() };
const belts = await plantBelts(database, 1);
const [belt] = belts;
const feed = createFeed(belts);

test('each commit is synced to the disk before it is answered', async () => {
  const server = await serve(database, watched);
  const syncs = () => statSync(join(DISK, 'syncs')).size;
  const first = syncs();
  for (let commit = 0; commit < 20; commit += 1) {
    const before = syncs();
    ok(await feed.post(server, belt));
    assert.ok(syncs() > before, `Commit ${commit} was answered without a sync`);
  }
  assert.ok(syncs() - first < 40, 'A commit needs one sync');
  await server.signal('SIGTERM');
});

test('a second server on the folder is refused, and the first carries on', async () => {
  const first = await serve(database);
  await assertRefused(run(['serve'], database), /Another Conveyor Monitoring process is using/);
  ok(await feed.post(first, belt));
  await first.signal('SIGTERM');
});

test('a full disk gives 503s, and work resumes by itself once there is room', async () => {
  const server = await serve(database, watched);
  ok(await feed.post(server, belt));

  writeFileSync(FULL, '');
  const refused = [await feed.post(server, belt), await feed.post(server, belt, 2000)];
  refused.push(...(await atOnce(20, () => server.call('/health'))));
  assert.deepEqual(tally(refused), { '503 unavailable': 22 });

  rmSync(FULL);
  await until(async () => (await feed.post(server, belt)).status === 200);
  const { output } = await server.signal('SIGKILL');
  assert.match(output, /No space left on device/);
  await feed.assertKeptIn(database);
});

test('kills during the very first start leave nothing to clear up by hand', async () => {
  const dataDir = newPath();
  const entries = () => (existsSync(dataDir) ? readdirSync(dataDir) : []);
  const isHalfWritten = (name) =>
    name.startsWith('unfinished') && existsSync(join(dataDir, name, 'PG_VERSION'));
  const isInPlace = (name) => name === 'postgres';
  const isMigrating = () => existsSync(join(dataDir, 'postgres', 'postmaster.pid'));

  for (const moment of [(name) => isHalfWritten(name) || isInPlace(name), isMigrating]) {
    const server = launch(['serve'], { dataDir });
    await until(() => entries().some(moment));
    await server.signal('SIGKILL');
  }

  // What a kill between the making of this file and its first write leaves.
  writeFileSync(join(dataDir, 'postgres', 'postmaster.pid'), '');

  const server = await serve({ dataDir });
  ok(await server.call('/health'));
  await server.signal('SIGTERM');
  assert.deepEqual(entries().sort(), ['lock', 'postgres', 'upkeep-lock']);
});
