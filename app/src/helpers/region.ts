import { countries } from 'countries-list';
import type { ICountry } from 'countries-list';
import { getCalendars, getLocales } from 'expo-localization';

export const deviceTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';

export function deviceRegion() {
  const region = getLocales()[0].regionCode ?? '';
  // Browsers do not tell their currency, so it follows from the country everywhere.
  const currency = (countries as Record<string, ICountry>)[region]?.currency[0] ?? null;
  return { timeZone: deviceTimeZone(), country: currency && region, currency };
}
