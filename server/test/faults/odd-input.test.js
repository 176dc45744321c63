// Every route gets requests that are right but for a field or two, so that odd values reach the
// code behind the first check. Routes and their fields come from the OpenAPI document.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { askFor, inbox } from '../support/crew.js';
import { createWorld, ok, PASSWORD } from '../support/world.js';
import { createBusyPlant } from './support/busy-plant.js';
import { oddValueFor } from './support/odd-values.js';

const RUNS_PER_FIELD = 40;

const world = await createWorld({ settings: { requestsPerMinute: 0 } });
after(() => world.close());
await world.app.ready();
const { paths } = world.app.swagger();

/** A right value for each field name that needs more than its schema says. */
async function rightValues({ admin, operator, belt, shift, pending, invite, code }, path) {
  const today = new Date(world.clock.now()).toISOString().slice(0, 10);
  const sample = { flowTph: 500, speedMps: 2, loadKgPerM: 60, totalizerT: 7 };
  const ts = new Date(world.clock.now() - 1000).toISOString();
  const [notification] = await inbox(admin);
  const command = path.startsWith('/ingest') ? ok(await askFor(admin, belt)) : pending;
  const things = { invites: invite, users: operator, shifts: shift, commands: command };
  const named = Object.entries({ ...things, notifications: notification });
  return {
    ...{ id: (named.find(([name]) => path.includes(`/${name}/`))?.[1] ?? belt).id },
    ...{ deviceId: belt.id, deviceIds: [belt.id], shiftId: shift.id },
    ...{ from: today, to: today, shiftDate: today, ts, ...sample, samples: [{ ts, ...sample }] },
    ...{ email: `odd-${admin.id}@example.com`, password: PASSWORD, code, timeZone: 'UTC' },
    ...{ currentPassword: PASSWORD, newPassword: PASSWORD, serial: 'CV-7777', capacityTph: 5 },
    ...{ start: '05:00', end: '06:00', weekdays: [1], colour: '#1976D2', value: 2 },
    refreshToken: (await admin.tokens()).refreshToken,
  };
}

/** The ways to fill a body: one list of fields for each branch of its schema. */
function bodyShapes(schema) {
  if (schema?.anyOf) return schema.anyOf.flatMap(bodyShapes);
  const { properties = {}, required = [] } = schema ?? {};
  return [
    Object.entries(properties).map(([name, each]) => {
      return { name, in: 'body', schema: each, required: required.includes(name) };
    }),
  ];
}

function rightValue({ name, schema, required }, known) {
  if (name in known) return known[name];
  if (!required) return undefined;
  return schema.enum?.[0] ?? { boolean: true, string: 'Plain text' }[schema.type] ?? 1;
}

/** Puts `odd` in the place of `right`, or of one of the values inside it. */
function spoil(right, odd, { schema }, pick) {
  if (pick === 0) return odd;
  const inner = schema.items ?? schema;
  const names = bodyShapes(inner)[0].map(({ name }) => name);
  const [first] = [right].flat();
  const spoilt = names.length > 0 ? { ...first, [names[pick % names.length]]: odd } : odd;
  return schema.items ? [spoilt] : spoilt;
}

const inUrl = (value) =>
  encodeURIComponent((typeof value === 'string' ? value : JSON.stringify(value)).toWellFormed());

function requestOf(path, fields, values) {
  const query = [];
  let body;
  fields.forEach(({ name, in: place }, at) => {
    if (values[at] === undefined) return;
    if (place === 'path') path = path.replace(`{${name}}`, inUrl(values[at]));
    if (place === 'query') query.push(`${name}=${inUrl(values[at])}`);
    if (place === 'body') body = { ...body, [name]: values[at] };
  });
  return [`${path}?${query.join('&')}`, body];
}

for (const { method, url, access } of world.app.guardedRoutes) {
  const path = url.replace(/:(\w+)/g, '{$1}');
  const { parameters = [], requestBody } = paths[path]?.[method.toLowerCase()] ?? {};
  if (parameters.length === 0 && !requestBody) continue;

  test(`${method} ${url} never answers odd input with a 500`, async () => {
    const plant = await createBusyPlant(world);
    const known = await rightValues(plant, path);
    const caller = () => ({ public: world.caller(), device: plant.belt })[access] ?? plant.admin;

    for (const shape of bodyShapes(requestBody?.content['application/json'].schema)) {
      const fields = [...parameters, ...shape];
      const rights = fields.map((field) => rightValue(field, known));
      const change = fc
        .nat(fields.length - 1)
        .chain((at) => fc.tuple(fc.constant(at), oddValueFor(rights[at]), fc.nat(9)));
      const holds = fc.asyncProperty(
        fc.array(change, { minLength: 1, maxLength: 2 }),
        async (changes) => {
          const values = [...rights];
          for (const [at, odd, pick] of changes) {
            values[at] = spoil(rights[at], odd, fields[at], pick);
            // Both ends of a range move together at times, or its length alone would refuse it.
            if (fields[at].name === 'from' && pick < 5) values[at + 1] = odd;
          }
          const request = requestOf(path, fields, values);
          const { status, body } = await caller()[method.toLowerCase()](...request);
          assert.ok(status < 500, `${status} for ${JSON.stringify(request)}`);
          if (status >= 400) assert.ok(body.code && body.message, `No message: ${body}`);
        },
      );
      const numRuns = RUNS_PER_FIELD * fields.length;
      await fc.assert(holds, { seed: 7, numRuns, endOnFailure: true });
    }
  });
}
