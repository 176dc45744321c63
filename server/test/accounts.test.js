import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@conveyor-monitoring/rules/durations';
import { hashPassword } from '../accounts/passwords.js';
import { buildServer } from '../build.js';
import { atOnce, outcome, tally } from './support/crew.js';
import { createWorld, ok, PASSWORD } from './support/world.js';

const world = await createWorld();
after(() => world.close());

const login = (email, password, from = world.caller()) =>
  from.post('/auth/login', { email, password });
const holding = ({ accessToken }) => world.caller(() => accessToken);
const refresh = ({ refreshToken }) => world.caller().post('/auth/refresh', { refreshToken });
const signUp = (email, from = world.caller(), password = PASSWORD) =>
  from.post('/auth/signup', { email, password, plantName: 'Pit', timeZone: 'Asia/Kolkata' });

describe('signing up and in', () => {
  test('the first account is the admin of a new plant, however its email is typed', async () => {
    const { user, plant } = ok(await signUp(' Ada@Example.com '));
    assert.deepEqual([user.role, user.displayName, plant.utcOffsetMinutes], ['admin', 'ada', 330]);
    assert.equal(ok(await login('ADA@example.com ', PASSWORD)).user.id, user.id);
    assert.equal(outcome(await signUp('ada@example.com')), '409 email_taken');
  });

  test('a password is the same whichever way a keyboard composes its accents', async () => {
    ok(await signUp('accents@example.com', world.caller(), 'Förderband'.normalize('NFC')));
    assert.equal(outcome(await login('accents@example.com', 'Förderband'.normalize('NFD'))), '200');
  });

  test('a wrong password, an unknown email and a deactivated account get the same reply', async () => {
    const plant = await world.createPlant();
    const leaver = await plant.addUser('operator');
    ok(await plant.admin.patch(`/admin/users/${leaver.id}`, { active: false }));
    const wrong = await login(plant.admin.email, 'a guess');
    assert.equal(outcome(wrong), '401 invalid_credentials');
    assert.deepEqual((await login('nobody@example.com', 'a guess')).body, wrong.body);
    assert.deepEqual((await login(leaver.email, 'a guess')).body, wrong.body);
    assert.equal(outcome(await login(leaver.email, PASSWORD)), '403 account_deactivated');
  });

  test('a flood of passwords is turned away, not queued without end', async () => {
    const results = await Promise.allSettled(Array.from({ length: 205 }, () => hashPassword('x')));
    assert.deepEqual(
      results.flatMap(({ reason }) => reason?.code ?? []),
      Array(5).fill('busy'),
    );
  });

  test('a server without mail says so to an inviting admin and to the forgetful', async () => {
    const { admin } = await world.createPlant();
    const invite = { email: 'new@example.com', role: 'operator' };
    const { mailSent, mailProblem } = ok(await admin.post('/admin/users/invites', invite));
    assert.deepEqual([mailSent, mailProblem], [false, 'not_configured']);
    const reply = await world.caller().post('/auth/forgot-password', { email: 'a@example.com' });
    assert.deepEqual(ok(reply), { mailConfigured: false });
  });
});

describe('rate limits', () => {
  test('ten of thirty guesses at once are judged, and only that account and address wait', async () => {
    const plant = await world.createPlant();
    const colleague = await plant.addUser('operator');
    const { email } = plant.admin;
    const office = world.caller();
    const replies = await atOnce(30, (index) => login(email, `guess ${index}`, office));
    assert.deepEqual(tally(replies), { '401 invalid_credentials': 10, '429 too_fast': 20 });

    assert.match((await login(email, PASSWORD, office)).body.message, /Try again in 15 min/);
    ok(await login(colleague.email, PASSWORD, office));
    ok(await login(email, PASSWORD));
    await world.advance(15 * MINUTE_MS);
    ok(await login(email, PASSWORD, office));
  });

  test('right passwords are not counted', async () => {
    const { admin } = await world.createPlant();
    const office = world.caller();
    for (let turn = 0; turn < 12; turn++) ok(await login(admin.email, PASSWORD, office));
  });

  test('two servers share one count, for unknown emails too, across an IPv6 network', async (t) => {
    const { db, clock, app } = world;
    const second = await buildServer({ db, clock, settings: app.settings });
    t.after(() => second.close());
    const replies = await atOnce(12, (index) =>
      [app, second][index % 2].inject({
        method: 'POST',
        url: '/auth/login',
        payload: { email: 'ghost@example.com', password: 'a guess' },
        remoteAddress: `2001:db8::${index + 1}`,
      }),
    );
    assert.equal(replies.filter(({ statusCode }) => statusCode === 429).length, 2);
  });

  test('an address makes twenty plants an hour', async () => {
    const office = world.caller();
    const replies = await atOnce(22, (index) => signUp(`founder${index}@example.com`, office));
    assert.deepEqual(tally(replies), { 200: 20, '429 too_fast': 2 });
    await world.advance(HOUR_MS);
    ok(await signUp('later@example.com', office));
  });
});

describe('sessions', () => {
  test('an access token runs out, and a refresh whose reply was lost can be repeated', async () => {
    const first = ok(await signUp('tokens@example.com'));
    await world.advance(16 * MINUTE_MS);
    assert.equal(outcome(await holding(first).get('/me')), '401 unauthorized');

    const lost = ok(await refresh(first));
    const second = ok(await refresh(first));
    assert.equal(second.refreshToken, lost.refreshToken);
    ok(await holding(second).get('/me'));
    ok(await refresh(second));
    assert.equal(outcome(await refresh(first)), '401 unauthorized');
  });

  test('signing out ends both tokens', async () => {
    const session = ok(await signUp('leaving@example.com'));
    ok(await world.caller().post('/auth/logout', session));
    assert.equal(outcome(await holding(session).get('/me')), '401 unauthorized');
    assert.equal(outcome(await refresh(session)), '401 unauthorized');
  });

  test('a new password keeps this sign-in and ends the others', async () => {
    const phone = ok(await signUp('changer@example.com'));
    const tablet = ok(await login('changer@example.com', PASSWORD));
    const change = (currentPassword) =>
      holding(phone).post('/me/password', { currentPassword, newPassword: 'something better' });

    assert.ok((await change('not it')).body.fields.currentPassword);
    ok(await holding(tablet).get('/me'));
    ok(await change(PASSWORD));

    ok(await holding(phone).get('/me'));
    assert.equal(outcome(await holding(tablet).get('/me')), '401 unauthorized');
    assert.equal(outcome(await refresh(tablet)), '401 unauthorized');
    assert.equal(outcome(await login('changer@example.com', PASSWORD)), '401 invalid_credentials');
    ok(await login('changer@example.com', 'something better'));
  });

  test('sessions and counts that have had their time are deleted', async () => {
    const session = ok(await signUp('idle@example.com'));
    await world.advance(90 * DAY_MS);
    assert.equal(outcome(await refresh(session)), '401 unauthorized');
    for (const table of ['sessions', 'attempts']) {
      assert.deepEqual(await world.db.selectFrom(table).selectAll().execute(), []);
    }
  });
});

describe('the profile', () => {
  test('any part changes alone, and the role is not part of it', async () => {
    const plant = await world.createPlant();
    const olu = await plant.addUser('operator');
    ok(await olu.patch('/me', { displayName: ' Olu  A. ', contactEmail: 'Olu@Home.example' }));
    ok(await olu.patch('/me', { units: 'imperial', role: 'admin' }));
    ok(await olu.patch('/me', {}));
    const { displayName, contactEmail, units, role, plant: shown } = ok(await olu.get('/me'));
    assert.deepEqual(
      [displayName, contactEmail, units, role, shown.id],
      ['Olu A.', 'olu@home.example', 'imperial', 'operator', plant.id],
    );
    assert.equal(ok(await olu.patch('/me', { contactEmail: ' ' })).contactEmail, null);
    assert.ok((await olu.patch('/me', { contactEmail: '555 0100' })).body.fields.contactEmail);
  });

  test('toggles flipped at the same moment all hold', async () => {
    const { admin } = await world.createPlant();
    const flip = (category) => admin.patch('/me', { pushPrefs: { [category]: false } });
    await Promise.all(['status', 'alarm', 'shiftSummary'].map(flip));
    const expected = { status: false, alarm: false, command: true, shiftSummary: false };
    assert.deepEqual(ok(await admin.get('/me')).pushPrefs, expected);
  });

  test('the newest ten push tokens are kept once each, and only their owner sees them', async () => {
    const { admin } = await world.createPlant();
    for (const token of [...'abcdefghijkl', 'e']) ok(await admin.put('/me/push', { token }));
    const { pushTokens } = ok(await admin.put('/me/push', { token: 'k', enabled: false }));
    assert.equal(pushTokens.join(''), 'eljihgfdc');
    assert.deepEqual(ok(await admin.get('/admin/users')).items[0].pushTokens, []);
  });
});
