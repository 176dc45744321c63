import { ok } from '../../server/test/support/world.js';

export const alertOn = (phone) => phone.page.getByTestId('alert');

/** A signed-in phone that has begun to listen: what happens from now on is news to it. */
export async function openListening(t, site, person) {
  const phone = await site.openPhone(t, { as: person });
  await phone.page.waitForRequest(/\/notifications\?since=|\/me\/push$/);
  return phone;
}

export async function openDevice(phone, { name }) {
  await phone.page.getByRole('button', { name }).click();
  await phone.see('Flow');
}

/** What a gateway does: fetches its command, and reports that it was carried out. */
export async function acknowledge(device) {
  const { items } = ok(await device.get('/ingest/commands'));
  ok(await device.post(`/ingest/commands/${items[0].id}/result`, { ok: true }));
}
