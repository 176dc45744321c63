import { fileURLToPath } from 'node:url';

/** Where the app's web build is, in a checkout and in an installed package. */
export const WEB_DIR = fileURLToPath(new URL('../app/dist', import.meta.url));
