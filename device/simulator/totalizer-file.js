// A real scale keeps its total through a power cut. Without this, every restart of the simulator
// would show as a totalizer reset.
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fingerprintOf } from '../fingerprint.js';

export async function openTotalizerFile(folder, secret) {
  await mkdir(folder, { recursive: true });
  const path = join(folder, `simulator-${fingerprintOf(secret)}.txt`);
  const saved = await readFile(path, 'utf8').catch((error) => {
    if (error.code !== 'ENOENT') throw error;
  });
  return {
    totalizerT: Number(saved) || 0,
    async save(totalizerT) {
      await writeFile(`${path}.new`, String(totalizerT));
      await rename(`${path}.new`, path);
    },
  };
}
