import { addMonths } from '@groupware/core/months';
import { toInstant } from '@groupware/core/time';
import { sql } from 'kysely';
import { inBatches } from '../../platform/database';
import type { Schema } from '../../platform/database/migrations';
import { newId } from '../../platform/ids';

const ITEMS = ['baseMonthly', 'hourlyOvertimeRate', 'deductionRate'] as const;

type Items = Record<(typeof ITEMS)[number], number> & { userId: string; currency: string | null };
type Profile = Items & { workspaceId: string };
type Paid = Items & { month: string; publishedAt: number };

/** Each published month keeps the items that it was paid with, and today's follow the last. */
function changesOf(profile: Profile, paid: Paid[]) {
  const last = paid.at(-1);
  const steps = [...paid, { ...profile, month: last ? addMonths(last.month, 1) : null }];
  return steps.flatMap((step, index) => {
    const before = steps[index - 1];
    const changed = ITEMS.filter((item) => step[item] !== before?.[item]);
    if (changed.length === 0) return [];
    return {
      id: newId(),
      workspaceId: profile.workspaceId,
      userId: profile.userId,
      from: before ? step.month : null,
      currency: step.currency,
      ...Object.fromEntries(
        ITEMS.map((item) => [item, changed.includes(item) ? step[item] : null]),
      ),
    };
  });
}

/** Turns each person's one set of pay items into changes that apply from a month. */
export async function datePayItems(schema: Schema) {
  await schema.createTable('payChanges', {
    id: 'text primary key',
    workspaceId: 'text not null references workspaces',
    userId: 'text not null references users',
    from: 'text',
    currency: 'text',
    baseMonthly: 'bigint',
    hourlyOvertimeRate: 'bigint',
    deductionRate: 'double precision',
    byId: 'text references users',
    at: 'bigint',
  });
  await schema.createIndex('payChanges', ['workspaceId', 'id']);
  await schema.createIndex('payChanges', ['userId', 'id']);

  const db = schema.db.withTables<{ payChanges: Record<string, unknown> }>();
  const profiles = await sql<Profile>`
    select "payProfiles".*, currency from "payProfiles"
    join workspaces on workspaces.id = "workspaceId"`.execute(db);
  for (const batch of inBatches(profiles.rows, 100)) {
    const { rows } = await sql<Paid>`
      select * from payslips
      where "userId" in (${sql.join(batch.map(({ userId }) => userId))})
        and state = 'published' and replaced = 0
      order by month`.execute(db);
    // One that was published before its month began says nothing of the months between.
    const paid = rows.filter(({ month, publishedAt }) => month <= toInstant(publishedAt));
    const changes = batch.flatMap((profile) =>
      changesOf(
        profile,
        paid.filter(({ userId }) => userId === profile.userId),
      ),
    );
    for (const part of inBatches(changes)) await db.insertInto('payChanges').values(part).execute();
  }
  await db.schema.dropTable('payProfiles').execute();
}
