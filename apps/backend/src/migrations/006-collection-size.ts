import { type Kysely, sql } from "kysely";

// Triggers keep the sum, because only they see what an upsert has really added or replaced.
export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .alterTable("users")
    .addColumn("bytes", "integer", (column) => column.notNull().defaultTo(0))
    .execute();

  await sql`
    create function weigh_collections() returns trigger language plpgsql as $$
    declare
      change record;
    begin
      for change in select user_id, sum(bytes) as bytes from written group by user_id loop
        update users set bytes = bytes + change.bytes where id = change.user_id;
      end loop;
      if tg_op = 'UPDATE' then
        for change in select user_id, sum(bytes) as bytes from replaced group by user_id loop
          update users set bytes = bytes - change.bytes where id = change.user_id;
        end loop;
      end if;
      return null;
    end $$;

    create trigger weigh_inserts after insert on records
      referencing new table as written
      execute function weigh_collections();
    create trigger weigh_updates after update on records
      referencing new table as written old table as replaced
      execute function weigh_collections();

    update users set bytes = (select coalesce(sum(bytes), 0) from records where user_id = users.id);
  `.execute(db);
}
