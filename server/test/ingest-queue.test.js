import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sharedTransactions } from '../ingest/queue.js';

const request = (size) => ({ samples: Array(size) });

test('waiting requests share a transaction, up to its size', async () => {
  const groups = [];
  const store = sharedTransactions(async (requests) => {
    groups.push(requests.length);
    return requests.map(({ samples }) => samples.length);
  });
  const sizes = [1, 2, 5000, 3];
  assert.deepEqual(await Promise.all(sizes.map((size) => store(request(size)))), sizes);
  assert.deepEqual(groups, [3, 1]);
});

test('past 50,000 waiting samples a request is refused at once, and the queue recovers', async () => {
  const store = sharedTransactions(async (requests) => requests.map(() => 'stored'));
  const waiting = Array.from({ length: 10 }, () => store(request(5000)));
  await assert.rejects(store(request(1)), { status: 503, code: 'busy' });
  await Promise.all(waiting);
  assert.equal(await store(request(1)), 'stored');
});
