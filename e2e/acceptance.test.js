// The product's twelve acceptance checks, through the screens and against the real server. Each
// makes a plant of its own, and may move the clock that they share forward.
import { after, test } from 'node:test';
import { approveCommand, expireCommand, fallSilent, requestCommand } from './checks/crew.js';
import { addDevice, createPlant, goOffline, postSample } from './checks/dashboard.js';
import { countReset, planShifts } from './checks/shifts.js';
import { exportPdf, refuseLongRange } from './checks/reports.js';
import { startSite } from './support/site.js';

const site = await startSite();
after(() => site.close());
const check = (title, run) => test(title, (t) => run(t, site));

check('1. A new plant starts with no devices, and its creator is admin', createPlant);
check('2. A new device shows its secret once, and appears as offline', addDevice);
check('3. A sample turns the card online, with its values', postSample);
check('4. A silent device goes offline, is logged, and alerts those subscribed', fallSilent);
check('5. A night shift ends next day, and one that overlaps its morning is refused', planShifts);
check('6. Readings 100, 105, 2, 4 give 7.00 t and one totalizer reset', countReset);
check('7. A request by maintenance is pending, and its requester cannot approve', requestCommand);
check('8. An approved command is sent and acknowledged, and its requester hears', approveCommand);
check('9. A command that gets no answer for 120 s expires', expireCommand);
check('10. A production report over 3 days exports as a PDF, and is listed', exportPdf);
check('11. A range of 100 days disables Generate, and names the limit', refuseLongRange);
check('12. In airplane mode the last values stay, and Add device is disabled', goOffline);
