import currencies from 'country-to-currency';
import { getCalendars, getLocales } from 'expo-localization';

export const deviceTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';

export function deviceRegion() {
  const region = getLocales()[0].regionCode ?? '';
  // Browsers do not tell their currency, so it follows from the country everywhere.
  const currency = (currencies as Record<string, string>)[region] ?? null;
  return { timeZone: deviceTimeZone(), country: currency && region, currency };
}
