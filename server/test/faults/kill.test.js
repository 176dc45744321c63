import { test } from 'node:test';
import fc from 'fast-check';
import { createFeed, plantBelts } from './support/feed.js';
import { lastingDatabase } from './support/places.js';
import { serve, until } from './support/program.js';

const SAMPLES_BEFORE_EACH_KILL = fc.sample(fc.integer({ min: 1, max: 400 }), {
  seed: 7,
  numRuns: 20,
});

test('killed 20 times during ingest, the server restarts and has lost nothing', async () => {
  const database = await lastingDatabase();
  const feed = createFeed(await plantBelts(database, 6));

  for (const samples of SAMPLES_BEFORE_EACH_KILL) {
    const server = await serve(database);
    const goal = feed.acknowledged.length + samples;
    await Promise.all([
      feed.postUntilGone(server),
      until(() => feed.acknowledged.length >= goal).then(() => server.signal('SIGKILL')),
    ]);
  }
  await feed.assertKeptIn(database);
});
