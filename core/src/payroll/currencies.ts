import { shiftPoint } from '../numbers';

// From ISO 4217 and not from Intl, whose answer differs between versions: a phone and the server
// must agree on what a stored amount means.
const UNUSUAL_DECIMALS = [
  { decimals: 0, codes: 'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX UYI VND VUV XAF XOF XPF' },
  { decimals: 3, codes: 'BHD IQD JOD KWD LYD OMR TND' },
  { decimals: 4, codes: 'CLF UYW' },
];

/** How many digits of an amount in minor units follow the point. */
export function decimalsOf(currency: string | null) {
  if (currency === null) return 0;
  return UNUSUAL_DECIMALS.find(({ codes }) => codes.includes(currency))?.decimals ?? 2;
}

export const majorUnits = (amount: number, currency: string | null) =>
  shiftPoint(amount, -decimalsOf(currency));

/** The same figure in another currency's minor units: 2,500 with none is £2,500.00. */
export const restate = (amount: number, from: string | null, to: string | null) =>
  Math.round(shiftPoint(amount, decimalsOf(to) - decimalsOf(from)));
