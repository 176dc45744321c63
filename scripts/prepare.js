// npm runs this before it packs the package, also for an install from a git URL. It runs it after
// an install in the checkout too, and there the build can wait until a script needs it.
import { realpathSync } from 'node:fs';
import { sep } from 'node:path';
import { inRoot } from './programs.js';
import { buildWeb, install } from './set-up.js';

const calledFrom = realpathSync(process.env.INIT_CWD ?? '.') + sep;
const inCheckout = calledFrom.startsWith(realpathSync(inRoot()) + sep);

if (!inCheckout || ['pack', 'publish'].includes(process.env.npm_command)) {
  await install();
  await buildWeb();
}
