export const getLocales = () => [{ languageTag: 'en-GB', regionCode: 'GB', currencyCode: 'GBP' }];
export const getCalendars = () => [{ timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone }];
