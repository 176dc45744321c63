import { createHash } from 'node:crypto';

/** Names a device on disk without writing its secret there. */
export const fingerprintOf = (secret) =>
  createHash('sha256').update(secret).digest('hex').slice(0, 16);
