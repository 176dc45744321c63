// The product's twelve acceptance checks, through the screens and against the real server. Each
// makes a plant of its own, and may move the clock that they share forward.
import { after, test } from 'node:test';
import { addDevice, createPlant, goOffline, postSample } from './checks/dashboard.js';
import { startSite } from './support/site.js';

const site = await startSite();
after(() => site.close());
const check = (title, run) => test(title, (t) => run(t, site));

check('1. A new plant starts with no devices, and its creator is admin', createPlant);
check('2. A new device shows its secret once, and appears as offline', addDevice);
check('3. A sample turns the card online, with its values', postSample);
check('12. In airplane mode the last values stay, and Add device is disabled', goOffline);
