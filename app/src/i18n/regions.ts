import zoneNames from '@vvo/tzdb/time-zones-names.json';
import { countries } from 'countries-list';
import { currencies } from 'countries-list/currencies';

/** What each part of a workspace's region can be, by code. Hermes has no Intl.DisplayNames. */
const NAMES = {
  timeZone: new Map(['UTC', ...zoneNames].map((zone) => [zone, zone.replace(/_/g, ' ')])),
  country: new Map(Object.entries(countries).map(([code, { name }]) => [code, name])),
  currency: new Map(Object.entries(currencies).map(([code, { name }]) => [code, name])),
};

export type RegionPart = keyof typeof NAMES;

export const regionName = (part: RegionPart, code: string) => NAMES[part].get(code) ?? code;

export const regionCodes = (part: RegionPart) => [...NAMES[part].keys()];
