import { Option } from 'commander';
import { stopSignal } from '../stop-on-signal.js';

export function simulateCommand(program) {
  program
    .command('simulate')
    .description('play one belt: post its samples and carry out its commands')
    .addOption(
      new Option('--secret <secret>', "the device's secret")
        .env('DEVICE_SECRET')
        .makeOptionMandatory(),
    )
    .option('--server <url>', "the server's address", 'http://127.0.0.1:8080')
    .option('--every <seconds>', 'the time between samples, 1 to 30', '5')
    .addOption(
      new Option('--commands <answer>', 'carry commands out, fail them, or stay silent')
        .choices(['obey', 'fail', 'ignore'])
        .default('obey'),
    )
    .option('--seed <number>', "decides the belt's stops and dropouts (default: from the secret)")
    .option('--state <folder>', 'where the totalizer is kept between runs', './spool')
    .action(async (options) => {
      const { simulate } = await import('../../device/simulator/simulate.js');
      await simulate(options, { log: console.log, signal: stopSignal() });
    });
}
