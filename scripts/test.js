// Runs every test suite, or those named: node scripts/test.js [SUITE…]
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { stopWithNpm } from './programs.js';
import { install } from './set-up.js';
import { SUITES, testsIn } from './suites.js';

const named = process.argv.slice(2);
const hasPostgres = Boolean(process.env.TEST_DATABASE_URL);
const chosen = named.length > 0 ? named : Object.keys(SUITES);
const canRun = (name) => Object.hasOwn(SUITES, name) && (name !== 'postgres' || hasPostgres);

if (!named.every(canRun)) {
  console.error(`The suites are ${Object.keys(SUITES).join(', ')}.`);
  console.error('For postgres, set TEST_DATABASE_URL to a PostgreSQL server.');
  process.exit(1);
}

stopWithNpm();
await install();
const reports = mkdtempSync(join(tmpdir(), 'conveyor-reports-'));
const results = [];
for (const name of chosen.filter(canRun)) {
  console.log(`\nRunning the ${name} tests …`);
  const startedMs = performance.now();
  const { succeeded, passed, total } = await SUITES[name](join(reports, name));
  // A skipped test counts as failed, and so does a runner that crashed or found nothing.
  const failed = Math.max(total - passed, succeeded && total > 0 ? 0 : 1);
  results.push({ name, passed, failed, seconds: (performance.now() - startedMs) / 1000 });
}
rmSync(reports, { recursive: true });

console.log();
for (const { name, passed, failed, seconds } of results) {
  console.log(`${name.padEnd(9)}${passed} of ${passed + failed} in ${Math.round(seconds)} s`);
}
if (!chosen.every(canRun)) {
  const needing = testsIn('server/test').filter((file) => file.endsWith('.postgres.test.js'));
  console.log(
    '\nTEST_DATABASE_URL is not set, so the server tests were not repeated on PostgreSQL',
  );
  console.log(`and these, which need it, were left out:\n  ${needing.join('\n  ')}\n`);
}
const sum = (field) => results.reduce((total, result) => total + result[field], 0);
console.log(`${sum('passed')} passed, ${sum('failed')} failed`);
process.exitCode = sum('failed') > 0 ? 1 : 0;
