import assert from 'node:assert/strict';
import { existsSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import { backUp } from '../../backup/backup.js';
import { restore } from '../../backup/restore.js';
import { askFor, inbox } from '../support/crew.js';
import { createWorld, ok } from '../support/world.js';
import { contentsOf, createBusyPlant } from './support/busy-plant.js';
import { createFeed, plantBelts } from './support/feed.js';
import { lastingDatabase, newPath } from './support/places.js';
import { assertRefused, run, serve, until } from './support/program.js';

const source = { dataDir: newPath() };
const file = newPath();
const original = await createWorld({ database: source });
const { admin, belt } = await createBusyPlant(original);
const { accessToken } = await admin.tokens();
const contents = await contentsOf(original.db);
await original.close();
const written = await run(['backup', file], source);

function fileWith(bytes) {
  const path = newPath();
  writeFileSync(path, bytes);
  return path;
}

test('a backup is a private file', () => {
  assert.equal(written.code, 0, written.output);
  assert.equal(statSync(file).mode & 0o777, 0o600);
});

test('an embedded database comes back whole on the database under test, and works on', async (t) => {
  const target = await lastingDatabase();
  const unused = await createWorld({ database: target });
  await unused.sweep();
  await unused.close();
  assert.match((await run(['restore', file], target)).output, /Restored \d+ rows/);
  await assertRefused(run(['restore', file], target), /holds data/);

  const world = await createWorld({ database: target, now: original.clock.now() });
  t.after(() => world.close());
  assert.deepEqual(await contentsOf(world.db), contents);

  // Old tokens and secrets hold, and new rows take the next numbers of their sequences.
  const phone = world.caller(() => accessToken);
  const scale = world.caller(() => belt.secret);
  const newest = async () => (await inbox(phone)).at(-1);
  ok(await phone.post('/admin/devices', { name: 'New', serial: 'CV-9999', capacityTph: 1 }));
  const command = ok(await askFor(phone, belt));
  ok(await scale.post(`/ingest/commands/${command.id}/result`, { ok: true }));
  assert.equal((await newest()).commandId, command.id);
  await assert.rejects(world.db.deleteFrom('plants').execute(), { code: '23503' });
});

test('a backup taken during ingest is one instant, with all acknowledged before it', async () => {
  const database = await lastingDatabase();
  const feed = createFeed(await plantBelts(database, 2));
  const server = await serve(database);
  const posting = feed.postUntilGone(server);
  await until(() => feed.acknowledged.length > 200);

  const [before, live] = [[...feed.acknowledged], newPath()];
  await backUp(database, live);
  await Promise.all([server.signal('SIGTERM'), posting]);
  assert.ok(feed.acknowledged.length > before.length);

  const target = await lastingDatabase();
  await restore(target, live);
  await feed.assertKeptIn(target, before);
});

test('a file that is cut short, damaged, foreign or newer is refused untouched', async () => {
  const whole = readFileSync(file);
  const damaged = Buffer.from(whole).fill(0, whole.length - 200, whole.length - 190);
  const dataDir = newPath();
  const cuts = [0, whole.length >> 1, whole.length - 1].map((end) => whole.subarray(0, end));
  for (const bytes of [...cuts, damaged, 'plain text', gzipSync('{}\n')]) {
    await assert.rejects(restore({ dataDir }, fileWith(bytes)), /cut short or damaged/);
  }
  const newer = `${gunzipSync(whole)}`.replace(/"format":"[^"]+"/, '"format":"9999-future"');
  await assert.rejects(restore({ dataDir }, fileWith(gzipSync(newer))), /from a newer release/);
  await assert.rejects(restore({ dataDir }, newPath()), /cannot be read/);
  assert.equal(existsSync(dataDir), false);
});

test('a failed backup leaves the earlier file as it was', async () => {
  const earlier = fileWith('earlier');
  await assert.rejects(backUp({ dataDir: newPath() }, earlier), /There is no database in/);
  assert.equal(readFileSync(earlier, 'utf8'), 'earlier');
});
