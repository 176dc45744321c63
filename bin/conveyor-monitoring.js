#!/usr/bin/env node
import { program } from 'commander';
import { serveCommand } from './commands/serve.js';

program.name('conveyor-monitoring').description('Live status and production of belt conveyors');

serveCommand(program);

await program.parseAsync().catch((error) => program.error(error.message));
