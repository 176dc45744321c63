import pg from 'pg';

// SQLSTATE classes: connection, resources (a full disk), shutdown, and the system's own errors.
const OUTAGE_CLASSES = ['08', '53', '57', '58'];

/** The database cannot work now, whatever it is asked. */
export class Outage extends Error {}

/** A `catch` handler for the driver. What is not the database's own answer is a lost connection. */
export function asOutage(error) {
  const answered = error instanceof pg.DatabaseError;
  if (answered && !OUTAGE_CLASSES.includes(error.code.slice(0, 2))) throw error;
  throw new Outage(`The database is not available: ${error.message || error.code}`);
}

/** A `catch` handler that turns a clash with one unique index into a refusal. */
export const onConflictWith = (constraint, problem) => (error) => {
  throw error.code === '23505' && error.constraint === constraint ? problem() : error;
};
