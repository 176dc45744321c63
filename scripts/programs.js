// The scripts run in a fresh clone, so they import nothing from node_modules before `install()`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const SIGNALS = ['SIGINT', 'SIGTERM'];
const REASSURE_EVERY_MS = 15_000;

export const inRoot = (...names) => join(fileURLToPath(new URL('..', import.meta.url)), ...names);

/** A file that is not there reads as empty. */
export const textOf = (file) => (existsSync(file) ? readFileSync(file, 'utf8') : '');

/** npm signals only the shell that it runs a script in, and Debian's dies without passing it on. */
export function stopWithNpm() {
  if (!process.env.npm_lifecycle_event) return;
  const shell = process.ppid;
  const watching = setInterval(() => {
    if (process.ppid === shell) return;
    clearInterval(watching);
    process.kill(process.pid, 'SIGTERM');
  }, 100).unref();
}

/** Runs a program, and says whether it succeeded. A signal ends it first, and then this process. */
export async function run(program, args, options) {
  const child = spawn(program, args, { cwd: inRoot(), stdio: 'inherit', ...options });
  let received;
  const passOn = (signal) => child.kill((received = signal));
  for (const signal of SIGNALS) process.on(signal, passOn);
  const [code] = await once(child, 'exit').catch(() => []);
  for (const signal of SIGNALS) process.off(signal, passOn);
  if (received) process.kill(process.pid, received);
  return code === 0;
}

export const node = (args, options) => run(process.execPath, args, options);

export function npm(args, options) {
  const quiet = [...args, '--no-audit', '--no-fund', '--loglevel=error'];
  // npm names itself to its scripts, which spares a shell on Windows.
  const program = process.env.npm_execpath;
  return program ? node([program, ...quiet], options) : run('npm', quiet, options);
}

/** A long step of the set-up, which shows that it is alive. If `work` gives false, all stops. */
export async function step(title, work) {
  const startedMs = performance.now();
  const seconds = () => Math.round((performance.now() - startedMs) / 1000);
  console.error(`${title} …`);
  const ticking = setInterval(() => console.error(`${title}: ${seconds()} s`), REASSURE_EVERY_MS);
  const succeeded = await work();
  clearInterval(ticking);
  console.error(succeeded ? `${title}: done in ${seconds()} s` : `${title} failed. See above.`);
  if (!succeeded) process.exit(1);
}
