// Packs the package, installs the tarball into an empty folder, and asks its server for both halves.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { npm, step } from './programs.js';

const folder = mkdtempSync(join(tmpdir(), 'conveyor-package-'));
process.once('exit', () => rmSync(folder, { recursive: true, force: true }));

await step('Packing', () => npm(['pack', '--pack-destination', folder]));
const [tarball] = readdirSync(folder);
writeFileSync(join(folder, 'package.json'), '{}');
await step('Installing the tarball', () => npm(['install', `./${tarball}`], { cwd: folder }));

for (const unwanted of ['expo', 'react-native', 'metro', 'conveyor-monitoring/server/test']) {
  assert.ok(!existsSync(join(folder, 'node_modules', unwanted)), `${unwanted} was installed`);
}

const server = spawn(join(folder, 'node_modules/.bin/conveyor-monitoring'), {
  cwd: folder,
  env: { PATH: process.env.PATH, PORT: '0' },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const ended = once(server, 'exit');
try {
  const { value: greeting } = await createInterface(server.stdout)[Symbol.asyncIterator]().next();
  const [url] = /http:\S+$/.exec(greeting) ?? assert.fail(`The server said: ${greeting}`);
  async function get(path) {
    const reply = await fetch(url + path);
    assert.equal(reply.status, 200, path);
    return reply.text();
  }
  await get('/health');
  const script = await get(/<script src="([^"]+)"/.exec(await get('/'))[1]);
  const assets = script.match(/\/assets\/[^"]+\.\w+(?=")/g);
  await Promise.all(assets.map(get));
  console.log(`The package serves the API, the web app and its ${assets.length} assets.`);
} finally {
  server.kill();
  await ended;
}
