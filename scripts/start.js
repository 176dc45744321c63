// Sets up what is missing or stale, then becomes the program: node scripts/start.js COMMAND
import { buildWeb, install } from './set-up.js';

await install();
await buildWeb();
await import('../bin/conveyor-monitoring.js');
