import { after, test } from 'node:test';
import { ok } from '../server/test/support/world.js';
import { CREW_TOURS } from './checks/crew-tours.js';
import { DETAIL_TOURS } from './checks/detail-tours.js';
import { REPORT_TOURS } from './checks/reports.js';
import { startSite } from './support/site.js';

const site = await startSite();
after(() => site.close());

/**
 * Each tour gets a phone, signed in as the admin of a plant with one running belt unless it is
 * `signedOut`, and calls `check` on each screen that it opens. `prepare` runs before the app starts.
 */
const TOURS = {
  'Sign in and Create plant': {
    signedOut: true,
    async walk({ phone, check }) {
      await phone.tap('Sign in');
      await check('Password is required.');
      await phone.tap('Create a plant');
      await check('Plant name');
      await phone.tap(/^Time zone/);
      await check('Africa/Abidjan');
    },
  },
  'Dashboard and Add device': {
    async prepare({ plant }) {
      ok(await (await plant.addDevice()).sample({ linkOk: false }));
      ok(await (await plant.addDevice()).sample({ speedMps: 0, flowTph: 0 }));
      await plant.addDevice();
    },
    async walk({ phone, check }) {
      await check('Producing');
      await phone.tap('Add device');
      await phone.fill('Name', 'Stacker');
      await phone.tap('Cancel');
      await check('Discard your changes?');
      await phone.tap('Keep editing');
      await phone.tap('Add device');
      await check('Capacity is required.');
      await phone.fill('Serial', 'CV-0002');
      await phone.fill('Nominal capacity', '800');
      await phone.tap('Add device');
      await check('Copy secret');
      await phone.tap('Done');
      await phone.context.setOffline(true);
      await check(/^Last updated/);
    },
  },
  ...CREW_TOURS,
  ...REPORT_TOURS,
  ...DETAIL_TOURS,
};

for (const scheme of ['light', 'dark']) {
  for (const [name, { signedOut, prepare, walk }] of Object.entries(TOURS)) {
    test(`axe-core finds no serious fault in ${name}, ${scheme}`, async (t) => {
      const plant = await site.world.createPlant();
      const device = await plant.addDevice({ name: 'Crusher feed' });
      ok(await device.sample());
      await prepare?.({ site, plant, device });
      const phone = await site.openPhone(t, { as: signedOut ? undefined : plant.admin, scheme });
      async function check(words) {
        await phone.see(words);
        await phone.checkAccessibility();
      }
      await walk({ site, plant, device, phone, check });
    });
  }
}
