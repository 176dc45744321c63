// The test suites. A server test named `*.embedded.test.js` or `*.postgres.test.js` runs only on
// that database, and any other on both.
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';
import { installBrowser } from './browser.js';
import { inRoot, node, textOf } from './programs.js';
import { buildWeb } from './set-up.js';

const FILE_TIMEOUT_MS = 10 * 60_000;
const AT_ONCE = Math.min(availableParallelism(), 4);

export const testsIn = (folder) =>
  readdirSync(inRoot(folder), { recursive: true })
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => `${folder}/${name}`)
    .sort();

async function nodeTests(files, report, databaseUrl = '') {
  const succeeded = await node(
    [
      // A test's database lives too briefly to repay the optimising of its WebAssembly.
      '--liftoff-only',
      ...['--test', `--test-concurrency=${AT_ONCE}`, `--test-timeout=${FILE_TIMEOUT_MS}`],
      ...['--test-reporter=spec', '--test-reporter-destination=stdout'],
      ...['--test-reporter=tap', `--test-reporter-destination=${report}`],
      ...files,
    ],
    { env: { ...process.env, TEST_DATABASE_URL: databaseUrl } },
  );
  const tap = textOf(report);
  const count = (name) => Number(new RegExp(`^# ${name} (\\d+)$`, 'm').exec(tap)?.[1] ?? 0);
  return { succeeded, passed: count('pass'), total: count('tests') };
}

async function jestTests(report) {
  const jest = createRequire(inRoot('app', 'package.json')).resolve('jest/bin/jest');
  const args = [jest, `--maxWorkers=${AT_ONCE}`, '--json', `--outputFile=${report}`];
  const succeeded = await node(args, { cwd: inRoot('app') });
  const { numPassedTests = 0, numTotalTests = 0 } = JSON.parse(textOf(report) || '{}');
  return { succeeded, passed: numPassedTests, total: numTotalTests };
}

const serverTestsBut = (database) =>
  testsIn('server/test').filter((file) => !file.endsWith(`.${database}.test.js`));

/** Each takes a path for its runner's report, and gives `{ succeeded, passed, total }`. */
export const SUITES = {
  rules: (report) => nodeTests(testsIn('rules/test'), report),
  server: (report) => nodeTests(serverTestsBut('postgres'), report),
  postgres: (report) =>
    nodeTests(serverTestsBut('embedded'), report, process.env.TEST_DATABASE_URL),
  device: (report) => nodeTests(testsIn('device/test'), report),
  app: jestTests,
  async e2e(report) {
    await installBrowser();
    await buildWeb();
    return nodeTests(testsIn('e2e'), report);
  },
};
