// The real program, in a process of its own.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { after } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const PROGRAM = fileURLToPath(new URL('../../../../bin/conveyor-monitoring.js', import.meta.url));
const PATIENCE_MS = 120_000;
const started = [];

after(() => started.forEach((child) => child.kill('SIGKILL')));

/** Waits until `check` gives something true, and gives that. */
export async function until(check) {
  const startedMs = performance.now();
  for (;;) {
    const found = await check();
    if (found) return found;
    assert.ok(performance.now() - startedMs < PATIENCE_MS, `Never came true: ${check}`);
    await sleep(10);
  }
}

/** Starts the program on a database. `ended` gives its exit `code` and all its `output`. */
export function launch(args, { dataDir = '', databaseUrl = '' }, env) {
  const settings = { HOST: '127.0.0.1', PORT: '0', DATA_DIR: dataDir, DATABASE_URL: databaseUrl };
  const child = spawn(process.execPath, [PROGRAM, ...args], {
    env: { ...process.env, SMTP_URL: '', ...settings, ...env },
  });
  started.push(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  const ended = once(child, 'close').then(([code]) => ({ code, output }));
  return {
    ended,
    output: () => output,
    hasEnded: () => child.exitCode !== null || child.signalCode !== null,
    signal(name) {
      child.kill(name);
      return ended;
    },
  };
}

export const run = (args, database, env) => launch(args, database, env).ended;

/** Asserts that the program fails with a message, and without a stack trace. */
export async function assertRefused(running, message) {
  const { code, output } = await running;
  assert.match(output, message);
  assert.doesNotMatch(output, /^\s+at /m);
  assert.equal(code, 1);
}

/** A server that is ready. Its `call` gives `{ status, body }`, and posts if it has a body. */
export async function serve(database, env) {
  const server = launch(['serve'], database, env);
  const url = await until(() => {
    assert.ok(!server.hasEnded(), server.output());
    return / is at (\S+)\n/.exec(server.output())?.[1];
  });

  async function call(path, { token, body, headers } = {}) {
    const reply = await fetch(url + path, {
      method: body === undefined ? 'GET' : 'POST',
      headers: { ...headers, ...(token && { authorization: `Bearer ${token}` }) },
      body: JSON.stringify(body),
    });
    return { status: reply.status, body: await reply.json() };
  }
  return { ...server, url, call };
}
