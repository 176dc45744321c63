import { deviceInput } from '@conveyor-monitoring/rules/inputs/devices';
import { onConflictWith } from '../db/failures.js';
import { problems } from '../errors.js';
import { hashSecret, newSecret } from '../secrets.js';
import { initialLive, saveLive } from './live.js';
import { presentDevice } from './present.js';
import { findDevice } from './queries.js';

const config = { access: 'devices.manage' };

export async function adminDeviceRoutes(app) {
  const { db, clock } = app;

  app.post(
    '/admin/devices',
    { config, schema: { summary: 'Add a device; its secret is shown once', body: deviceInput } },
    ({ plant, body }) =>
      db.transaction().execute(async (tx) => {
        const nowMs = clock.now();
        const secret = newSecret();
        const { id, key } = await tx
          .insertInto('devices')
          .values({
            ...body,
            plantId: plant.id,
            secretHash: hashSecret(secret),
            createdAt: new Date(nowMs),
          })
          .returning(['id', 'key'])
          .executeTakeFirstOrThrow()
          .catch(onConflictWith('devices_serial', problems.serialTaken));
        await saveLive([{ key, live: initialLive(nowMs) }]).execute(tx);
        return { device: presentDevice(await findDevice(tx, plant.id, id), nowMs), secret };
      }),
  );
}
