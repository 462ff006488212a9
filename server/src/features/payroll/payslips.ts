import type { FlaggedPayslip, Payslip, PayslipQuery } from '@groupware/core/payroll';
import type { PersonRef } from '@groupware/core/people';
import { toInstantOrNull } from '@groupware/core/time';
import { mapPage, paginate } from '../../platform/database/paging';
import { notFound } from '../../platform/errors';
import type { Acting, Scope } from '../../platform/work';
import { loadNames } from '../people';
import { flagsOf, loadFacts } from './facts';
import type { PayslipRow } from './tables';

/** Every read starts here: HR sees the company's payslips, and anyone else their own published. */
export function visiblePayslips({ db, actor }: Acting<Scope>) {
  const payslips = db.selectFrom('payslips').selectAll();
  return actor.role === 'hr'
    ? payslips.where('workspaceId', '=', actor.workspaceId)
    : payslips.where((payslip) => payslip.and({ userId: actor.id, state: 'published' }));
}

const toPayslip = ({ workspaceId: _, sortName: __, ...row }: PayslipRow, user: PersonRef) =>
  ({
    ...row,
    user,
    publishedAt: toInstantOrNull(row.publishedAt),
    replaced: row.replaced === 1,
  }) satisfies Payslip;

export const findPayslip = (scope: Acting<Scope>, id: string) =>
  visiblePayslips(scope)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('payslip'));

export async function presentPayslip(
  scope: Acting<Scope>,
  row: PayslipRow,
): Promise<FlaggedPayslip> {
  const nameOf = await loadNames(scope, [row.userId]);
  const isHr = scope.actor.role === 'hr';
  const flags = isHr ? flagsOf(row, await loadFacts(scope, row.month, row.userId)) : [];
  return { ...toPayslip(row, nameOf(row.userId)), flags };
}

/** One month's payslips come by name; others, latest first. Each order is that of an index. */
function orderOf({ actor }: Acting<Scope>, { month, userId }: PayslipQuery) {
  const direction = 'desc' as const;
  if (userId || actor.role !== 'hr') return { by: ['month', 'id'], direction };
  return month ? { by: ['sortName', 'id'] } : { by: ['month', 'sortName', 'id'], direction };
}

export async function listPayslips(scope: Acting<Scope>, query: PayslipQuery) {
  const { month, userId, state } = query;
  const matching = visiblePayslips(scope).where((payslip) =>
    payslip.and({ month, userId, state, replaced: 0 }),
  );
  const page = await paginate(scope, matching, orderOf(scope, query), query);
  const nameOf = await loadNames(
    scope,
    page.items.map((row) => row.userId),
  );
  return mapPage(page, (row) => toPayslip(row, nameOf(row.userId)));
}
