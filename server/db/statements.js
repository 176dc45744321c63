import { sql } from 'kysely';

/** One number or null of each item, as an array parameter. The driver would quote every element. */
export const numberArray = (items, valueOf) =>
  `{${items.map((item) => valueOf(item) ?? 'null').join()}}`;

/** Put first in a statement whose text never changes, has each connection plan it only once. */
export const prepared = (name) => sql.raw(`/* prepared ${name} */`);

export const preparedName = (text) => /^\/\* prepared (\w+)/.exec(text)?.[1];
