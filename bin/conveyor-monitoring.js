#!/usr/bin/env node
import { program } from 'commander';
import { backupCommand } from './commands/backup.js';
import { demoCommand } from './commands/demo.js';
import { gatewayCommand } from './commands/gateway.js';
import { resetPasswordCommand } from './commands/reset-password.js';
import { restoreCommand } from './commands/restore.js';
import { serveCommand } from './commands/serve.js';
import { simulateCommand } from './commands/simulate.js';

program.name('conveyor-monitoring').description('Live status and production of belt conveyors');

serveCommand(program);
demoCommand(program);
simulateCommand(program);
gatewayCommand(program);
backupCommand(program);
restoreCommand(program);
resetPasswordCommand(program);

await program.parseAsync().catch((error) => program.error(error.message));
