import { HOUR, MINUTE } from '../time';
import type { WorkSite } from '../workspace';

/** How long after a clock-in its clock-out is still taken. */
export const LONGEST_SHIFT_MS = 16 * HOUR;

/** Until a shift is this old, a clock-in after midnight is taken for a slip, not for a new day. */
export const NIGHT_SHIFT_MS = 8 * HOUR;

const EARTH_RADIUS_METRES = 6_371_000;

interface Point {
  lat: number;
  lng: number;
}

export const wholeMinutes = (fromMs: number, toMs: number) => Math.floor((toMs - fromMs) / MINUTE);

const radians = (degrees: number) => (degrees * Math.PI) / 180;

function metresBetween(a: Point, b: Point) {
  const haversine =
    Math.sin(radians(b.lat - a.lat) / 2) ** 2 +
    Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * Math.sin(radians(b.lng - a.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METRES * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** No position counts as outside. With no work site set, any position counts as inside. */
export const isOutsideSite = (position: Point | null, sites: WorkSite[]) =>
  position === null ||
  (sites.length > 0 && sites.every((site) => metresBetween(position, site) > site.radius));

/** It counts as outside, but is so rough that its owner may be standing in a site. */
export const isTooRoughToTell = (
  { accuracy, ...position }: Point & { accuracy: number | null },
  sites: WorkSite[],
) =>
  isOutsideSite(position, sites) &&
  sites.some((site) => metresBetween(position, site) <= site.radius + (accuracy ?? 0));
