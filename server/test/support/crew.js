import { ok } from './world.js';

/** A plant with one person in each role, and a `belt` that has not reported yet. */
export async function createCrew(world, plantFields) {
  const plant = await world.createPlant(plantFields);
  return {
    plant,
    admin: plant.admin,
    operator: await plant.addUser('operator', 'Olu'),
    mechanic: await plant.addUser('maintenance', 'Mara'),
    supervisor: await plant.addUser('supervisor', 'Sven'),
    belt: await plant.addDevice({ name: 'Crusher feed' }),
  };
}

export const askFor = (person, device, fields) =>
  person.post('/commands', {
    deviceId: device.id,
    type: 'reset_totalizer',
    reason: 'New stockpile',
    ...fields,
  });

/** A person's notifications, oldest first: all of them, or those of one category. */
export async function inbox(person, category) {
  const { items } = ok(await person.get('/notifications?since=0&limit=200'));
  return items.filter((item) => !category || item.category === category);
}

export const titles = async (person, category) =>
  (await inbox(person, category)).map(({ title }) => title);

/** A reply as `409 last_admin`, or as `200` alone. */
export const outcome = ({ status, body }) =>
  status < 300 ? `${status}` : `${status} ${body.code}`;

/** How many replies had each outcome. */
export function tally(replies) {
  const counts = {};
  for (const each of replies.map(outcome)) counts[each] = (counts[each] ?? 0) + 1;
  return counts;
}

export const atOnce = (count, start) =>
  Promise.all(Array.from({ length: count }, (_, index) => start(index)));
