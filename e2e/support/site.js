import { existsSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { createWorld } from '../../server/test/support/world.js';
import { launchChromium } from './chromium.js';
import { openPhone } from './phone.js';

const webDir = path.resolve(
  process.env.WEB_DIR ?? fileURLToPath(new URL('../../app/dist', import.meta.url)),
);

/** The real server with the app's web build, and a browser. Takes the options of `createWorld`. */
export async function startSite(options = {}) {
  if (!existsSync(path.join(webDir, 'index.html'))) {
    throw new Error(`There is no web build in ${webDir}. Run: node scripts/build-web.js`);
  }
  const browser = await launchChromium();
  const world = await createWorld({ ...options, settings: { ...options.settings, webDir } }).catch(
    async (error) => {
      await browser.close();
      throw error;
    },
  );
  const url = await world.listen();

  return {
    world,
    url,
    /** A phone that is closed, and checked for page errors, when the test `t` ends. */
    async openPhone(t, phoneOptions) {
      const phone = await openPhone(browser, url, phoneOptions);
      t?.after(() => phone.close());
      return phone;
    },
    async close() {
      await browser.close();
      await world.close();
    },
  };
}
