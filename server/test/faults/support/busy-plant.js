import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@conveyor-monitoring/rules/durations';
import { sql } from 'kysely';
import { dataTables } from '../../../backup/tables.js';
import { askFor, createCrew } from '../../support/crew.js';
import { ok } from '../../support/world.js';

const AWKWARD_NAME = 'Ω "belt", (1) \\ \'2\' 🪨';

/** A crew whose plant has something of everything. It takes an hour of the world's time. */
export async function createBusyPlant(world) {
  const crew = await createCrew(world, { timeZone: 'Asia/Kolkata' });
  const { plant, admin, mechanic, supervisor, belt } = crew;
  const spare = await plant.addDevice({ name: AWKWARD_NAME, location: 'NULL' });
  const shift = await plant.addShift({ name: 'Day', start: '06:00', end: '16:00' });
  await plant.addShift({ name: 'Night', start: '16:00', end: '05:00' });
  await world.sweep();

  const fromMs = world.clock.now() - 3 * HOUR_MS;
  const readings = ['100', '105.000001', '2', '4', '3100000', '5.5', '999999999999.123456'];
  const history = readings.map((totalizerT, at) => ({
    ts: fromMs + at * 10 * MINUTE_MS,
    totalizerT,
  }));
  ok(await belt.samples(history));
  ok(await spare.sample({ linkOk: false }));
  await world.advance(HOUR_MS - SECOND_MS);
  ok(await belt.sample());

  const done = ok(await askFor(mechanic, belt, { type: 'set_speed_alarm', value: 3.3 }));
  ok(await supervisor.post(`/commands/${done.id}/approve`));
  ok(await belt.post(`/ingest/commands/${done.id}/result`, { ok: true }));
  const pending = ok(await askFor(mechanic, spare));
  const email = `new-${plant.id}@example.com`;
  const { invite, code } = ok(await admin.post('/admin/users/invites', { email, role: 'admin' }));
  ok(await admin.put('/me/push', { token: AWKWARD_NAME }));
  await world.advance(SECOND_MS);
  return { ...crew, spare, shift, pending, invite, code };
}

/** Every row of every table, as sorted JSON text. */
export async function contentsOf(db) {
  const contents = {};
  await db.transaction().execute(async (tx) => {
    await sql`set local time zone 'UTC'`.execute(tx);
    for (const { name } of await dataTables(tx)) {
      const { rows } = await sql`select to_json(t.*)::text from ${sql.id(name)} t`.execute(tx);
      contents[name] = rows.map(({ toJson }) => toJson).sort();
    }
  });
  return contents;
}
