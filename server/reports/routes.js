import { reportInput } from '@conveyor-monitoring/rules/inputs/reports';
import { byName } from '../devices/queries.js';
import { problems } from '../errors.js';
import { loadCalendar } from '../shifts/calendar.js';
import { sectionsOf } from './figures.js';
import { jsonOf } from './json.js';
import { reportMaker } from './make.js';
import { reportPeriods } from './periods.js';

const config = { access: 'reports.run' };

async function chosenDevices(db, plant, deviceIds) {
  const devices = await db
    .selectFrom('devices')
    .select(['id', 'key', 'name', 'serial', 'retired'])
    .where('plantId', '=', plant.id)
    .where('id', 'in', deviceIds)
    .execute();
  if (devices.length < deviceIds.length) throw problems.notFound('One of these devices');
  return devices.sort(byName);
}

export async function reportRoutes(app) {
  const { db, clock } = app;
  const make = reportMaker();

  app.post(
    '/reports',
    { config, schema: { summary: 'Make a report', body: reportInput } },
    async ({ plant, body: asked }, reply) => {
      const nowMs = clock.now();
      const [devices, calendar] = await Promise.all([
        chosenDevices(db, plant, asked.deviceIds),
        loadCalendar(db, plant, Date.parse(asked.from)),
      ]);
      const periods = reportPeriods(calendar, asked, nowMs);
      const report = { ...asked, plant, devices, periods, nowMs };
      const chunks = jsonOf(report, sectionsOf(db, report));
      const { body, bytes } = await make(chunks, devices.length * periods.length);
      return reply
        .type('application/json; charset=utf-8')
        .header('content-length', bytes)
        .send(body);
    },
  );
}
