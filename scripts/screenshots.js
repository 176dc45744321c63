// Takes the README's pictures from the demo.
import { mkdirSync } from 'node:fs';
import { startDemo } from '../bin/demo/start-demo.js';
import { WEB_DIR } from '../bin/web-dir.js';
import { launchChromium } from '../e2e/support/chromium.js';
import { openPhone } from '../e2e/support/phone.js';
import { inRoot } from './programs.js';
import { buildWeb } from './set-up.js';

const FOLDER = inRoot('docs', 'screenshots');

async function openBelt(phone) {
  await phone.page.getByRole('button', { name: 'Crusher Feed' }).click();
  await phone.page.getByRole('slider').waitFor();
}

const SHOTS = {
  dashboard: { scheme: 'light', reach: (phone) => phone.see('Crusher Feed') },
  device: { scheme: 'light', reach: openBelt },
  trends: {
    scheme: 'dark',
    async reach(phone) {
      await openBelt(phone);
      await phone
        .text('Trends')
        .evaluate((title) => title.parentElement.parentElement.scrollIntoView());
    },
  },
  approvals: {
    scheme: 'dark',
    async reach(phone) {
      await phone.tap(/approval/);
      await phone.button('Approve').waitFor();
    },
  },
};

await buildWeb();
const demo = await startDemo({ port: 0, webDir: WEB_DIR, days: 9, timeZone: 'Australia/Perth' });
const browser = await launchChromium();
try {
  mkdirSync(FOLDER, { recursive: true });
  for (const [name, { scheme, reach }] of Object.entries(SHOTS)) {
    const phone = await openPhone(browser, demo.url, { scheme, deviceScaleFactor: 1.5 });
    await phone.fill('Email', demo.accounts.find(({ role }) => role === 'supervisor').email);
    await phone.fill('Password', demo.password);
    await phone.tap('Sign in');
    await reach(phone);
    await phone.page.mouse.move(0, 0);
    await phone.screenshot(`${FOLDER}/${name}.png`);
    await phone.close();
  }
} finally {
  await browser.close();
  await demo.stop();
}
