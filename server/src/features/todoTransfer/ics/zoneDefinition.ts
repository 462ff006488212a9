import ICAL from 'ical.js';
import { Temporal } from 'temporal-polyfill';

/** Two a year, for a hundred years. */
const MAX_CHANGES = 200;

/** The VTIMEZONE that the standard asks for with each TZID: every clock change in a span of time. */
export function zoneDefinition(timeZone: string, from: number, to: number) {
  const zone = new ICAL.Component('vtimezone');
  zone.addPropertyWithValue('tzid', timeZone);
  let before = Temporal.Instant.fromEpochMilliseconds(from).toZonedDateTimeISO(timeZone);
  let change: Temporal.ZonedDateTime | null = before;

  for (let count = 0; change && change.epochMilliseconds <= to && count < MAX_CHANGES; count++) {
    const isForward = change.offsetNanoseconds > before.offsetNanoseconds;
    const onOldClock = change.toPlainDateTime().subtract({
      nanoseconds: change.offsetNanoseconds - before.offsetNanoseconds,
    });
    const properties = [
      ['dtstart', {}, 'date-time', onOldClock.toString({ smallestUnit: 'second' })],
      ['tzoffsetfrom', {}, 'utc-offset', before.offset],
      ['tzoffsetto', {}, 'utc-offset', change.offset],
    ];
    zone.addSubcomponent(new ICAL.Component([isForward ? 'daylight' : 'standard', properties, []]));
    [before, change] = [change, change.getTimeZoneTransition('next')];
  }
  return zone;
}
