import { signInInput, signUpInput } from '@conveyor-monitoring/rules/inputs/accounts';
import argon2 from 'argon2';
import { z } from 'zod';
import { onConflictWith } from '../db/failures.js';
import { problems } from '../errors.js';
import { presentPlant, presentUser } from './present.js';
import { endSession, refreshSession, startSession } from './sessions.js';

const config = { access: 'public' };
const refreshInput = z.object({ refreshToken: z.string('A refresh token is required.').max(200) });

export async function authRoutes(app) {
  const { db, clock } = app;

  async function signIn(user) {
    const plant = await db
      .selectFrom('plants')
      .selectAll()
      .where('id', '=', user.plantId)
      .executeTakeFirstOrThrow();
    const tokens = await startSession(app, user.id);
    return { ...tokens, user: presentUser(user), plant: presentPlant(plant, clock.now()) };
  }

  app.post(
    '/auth/signup',
    { config, schema: { summary: 'Create a plant and its first admin', body: signUpInput } },
    async ({ body }) => {
      if (app.settings.signup === 'closed') throw problems.signUpClosed();
      const passwordHash = await argon2.hash(body.password);
      const createdAt = new Date(clock.now());
      const user = await db.transaction().execute(async (tx) => {
        const plant = await tx
          .insertInto('plants')
          .values({ name: body.plantName, timeZone: body.timeZone, createdAt })
          .returning('id')
          .executeTakeFirstOrThrow();
        return tx
          .insertInto('users')
          .values({
            plantId: plant.id,
            displayName: body.displayName || body.email.split('@')[0].slice(0, 60),
            email: body.email,
            passwordHash,
            role: 'admin',
            createdAt,
          })
          .returningAll()
          .executeTakeFirstOrThrow()
          .catch(onConflictWith('users_email', problems.emailTaken));
      });
      return signIn(user);
    },
  );

  app.post(
    '/auth/login',
    { config, schema: { summary: 'Sign in', body: signInInput } },
    async ({ body }) => {
      const user = await db
        .selectFrom('users')
        .selectAll()
        .where('email', '=', body.email)
        .executeTakeFirst();
      if (!user || !(await argon2.verify(user.passwordHash, body.password))) {
        throw problems.invalidCredentials();
      }
      if (!user.active) throw problems.deactivated();
      return signIn(user);
    },
  );

  app.post(
    '/auth/refresh',
    { config, schema: { summary: 'Get a new access token', body: refreshInput } },
    ({ body }) => refreshSession(app, body.refreshToken),
  );

  app.post(
    '/auth/logout',
    { config, schema: { summary: 'Sign out', body: refreshInput } },
    async ({ body }, reply) => {
      await endSession(db, body.refreshToken);
      return reply.status(204).send();
    },
  );
}
