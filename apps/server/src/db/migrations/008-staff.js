import { sql } from 'kysely';

export async function up(db) {
  await sql`
    create index users_by_nickname_start on users (nickname_key text_pattern_ops);
    create index users_on_staff on users (role) where role <> 'player';
  `.execute(db);
}
