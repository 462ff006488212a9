import type { Month } from '../months';
import { restate } from './currencies';
import type { PayChange, PayRates } from './records';

type Change = Omit<PayChange, 'id' | 'by' | 'at'>;

/**
 * Someone's pay items in a month, from their changes in the order made; undefined without a base.
 * Each item is that of the change which starts last, so a backdated one never undoes a later raise.
 * Only one for all months replaces every change before it.
 */
export function ratesIn(
  changes: Change[],
  month: Month,
  currency: string | null,
): PayRates | undefined {
  const startOf = ({ from }: Change) => from ?? '';
  const latestWith = (item: keyof PayRates) =>
    changes
      .filter((change) => change[item] !== null && startOf(change) <= month)
      .reduce<Change | undefined>(
        (latest, change) =>
          change.from && latest && startOf(latest) > change.from ? latest : change,
        undefined,
      );
  function amountOf(item: 'baseMonthly' | 'hourlyOvertimeRate') {
    const change = latestWith(item);
    return change && restate(change[item] ?? 0, change.currency, currency);
  }

  const baseMonthly = amountOf('baseMonthly');
  if (baseMonthly === undefined) return undefined;
  return {
    baseMonthly,
    hourlyOvertimeRate: amountOf('hourlyOvertimeRate') ?? 0,
    deductionRate: latestWith('deductionRate')?.deductionRate ?? 0,
  };
}

/** Those of a month, or for someone whose pay starts later, their first. */
export function ratesFrom(changes: Change[], month: Month, currency: string | null) {
  const later = changes.flatMap(({ from }) => (from && from > month ? from : [])).sort();
  return [month, ...later].map((each) => ratesIn(changes, each, currency)).find(Boolean);
}
