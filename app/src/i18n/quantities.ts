import { decimalsOf, majorUnits } from '@groupware/core/payroll';
import { t } from '.';
import { deviceLocale } from './format';

const percent = new Intl.NumberFormat(deviceLocale, { style: 'percent', maximumFractionDigits: 4 });
const whole = new Intl.NumberFormat(deviceLocale, { maximumFractionDigits: 0 });
const moneyFormats = new Map<string | null, Intl.NumberFormat>();

/** An amount in minor units. */
export function formatMoney(amount: number, currency: string | null) {
  const decimals = decimalsOf(currency);
  const format =
    moneyFormats.get(currency) ??
    new Intl.NumberFormat(deviceLocale, {
      ...(currency && { style: 'currency', currency }),
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  moneyFormats.set(currency, format);
  return format.format(majorUnits(amount, currency));
}

export const formatPercent = (fraction: number) => percent.format(fraction);

export const formatMetres = (metres: number) =>
  t('attendance.metres', { number: whole.format(metres) });

export const formatMinutes = (total: number) =>
  t('attendance.duration', { hours: Math.floor(total / 60), minutes: total % 60 });
