// Sets up what is missing or stale, then becomes the program: node scripts/start.js COMMAND
import { stopWithNpm } from './programs.js';
import { buildWeb, install } from './set-up.js';

stopWithNpm();
await install();
await buildWeb();
await import('../bin/conveyor-monitoring.js');
