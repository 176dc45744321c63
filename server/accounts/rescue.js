import { newCode } from './codes.js';
import { hashPassword } from './passwords.js';
import { findByEmail, replacePassword } from './users.js';

/** For whoever runs the server: gives an account a random password. Gives `{ user, password }`. */
export async function rescueAccount(db, email) {
  const found = await findByEmail(db, email.trim().toLowerCase());
  if (!found) throw new Error(`No account has the email ${email}.`);
  const password = newCode().code;
  const passwordHash = await hashPassword(password);
  const user = await db.transaction().execute((tx) => replacePassword(tx, found.id, passwordHash));
  return { user, password };
}
