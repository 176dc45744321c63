import { DEFAULT_MIGRATION_LOCK_TABLE, DEFAULT_MIGRATION_TABLE, sql } from 'kysely';

/** `{ name, columns }` of every table that holds data, so that a new one is never forgotten. */
export async function dataTables(db) {
  const { rows } = await sql`
    select relname as name, array(
      select attname::text from pg_attribute
      where attrelid = c.oid and attnum > 0 and not attisdropped and attgenerated = ''
    ) as columns
    from pg_class c
    where relnamespace = current_schema()::regnamespace and relkind = 'r'
      and relname not in (${DEFAULT_MIGRATION_TABLE}, ${DEFAULT_MIGRATION_LOCK_TABLE})
    order by name`.execute(db);
  return rows;
}
