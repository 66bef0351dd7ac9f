import { sql } from 'kysely';
import { SUPPORT_ANSWERS } from '../../content/answers/support-answers';
import type { ServerContext } from '../platform/context';
import { toJsonb } from '../platform/database/expressions';

/** Installs each shipped answer once, so an admin's edit or deletion survives restarts and upgrades. */
export async function installAnswers({ database }: ServerContext): Promise<void> {
  const answers = SUPPORT_ANSWERS.map((answer, index) => ({ ...answer, index }));
  await sql`
    with shipped as (
      select * from jsonb_to_recordset(${toJsonb(answers)})
        as shipped (key text, question text, answer text, keywords text, index integer)
    ), added as (
      insert into installed_answers select key from shipped on conflict do nothing returning key
    )
    insert into canned_replies (id, question, answer, keywords)
    select generate_id(now() + index * interval '1 microsecond'), question, answer, keywords
    from shipped join added using (key)
  `.execute(database);
}
