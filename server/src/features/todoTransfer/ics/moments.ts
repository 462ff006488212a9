import type { Day, TimeOfDay } from '@groupware/core/time';
import { isDay, isTimeOfDay, SECOND } from '@groupware/core/time';
import ICAL from 'ical.js';
import { momentOf, wallClock } from '../../../platform/clock';
import { knownZone } from '../zones';
import type { Block, Component } from './components';
import { componentOf, textOf, valuesOf } from './components';

export interface When {
  day: Day;
  time?: TimeOfDay;
  timeZone: string;
}

/** A value that no to-do can have. Its message is the reason that its row is given. */
export class Unreadable extends Error {}

export const epochOf = ({ day, time = '12:00', timeZone }: When) => momentOf(day, time, timeZone);

export const whenAt = (epochMs: number, timeZone: string): When => ({
  ...wallClock(epochMs, timeZone),
  timeZone,
});

/** The library works through every change since the year 1601, so a zone must have few. */
function isOrdinary(zone: Component) {
  const rules = zone.getAllSubcomponents().flatMap((period) => valuesOf(period, 'rrule'));
  const isYearly = (rule: unknown) =>
    typeof rule === 'object' &&
    Object.entries(rule ?? {}).every(
      ([part, value]) => !Array.isArray(value) && (part !== 'freq' || value === 'YEARLY'),
    );
  return rules.length <= 8 && rules.every(isYearly);
}

/** Gives a function that reads every date of a property, by the zones that a file defines. */
export function dateReader(blocks: Block[], ownZone: string) {
  const definitions = new Map(
    blocks.flatMap((block) => {
      const zone = block.name === 'VTIMEZONE' && componentOf(block);
      return zone && isOrdinary(zone) ? [[textOf(zone, 'tzid'), new ICAL.Timezone(zone)]] : [];
    }),
  );

  function read(value: string, zoneId?: string): When {
    const [day, time] = [value.slice(0, 10), value.slice(11, 16)];
    if (!isDay(day)) throw new Unreadable(`“${day}” is not a day that exists.`);
    // A day with no VALUE=DATE comes from the parser with an empty time.
    if (!/\d/.test(time)) return { day, timeZone: ownZone };
    if (!isTimeOfDay(time)) throw new Unreadable(`“${time}” is not a time.`);
    if (value.endsWith('Z')) return whenAt(Date.parse(`${day}T${time}Z`), ownZone);
    if (!zoneId) return { day, time, timeZone: ownZone };

    // Some programs put a path before the name: /mozilla.org/20050126_1/Europe/Berlin.
    const timeZone = [zoneId, zoneId.split('/').slice(-2).join('/')].find(knownZone);
    if (timeZone) return { day, time, timeZone };
    // Windows has names of its own, whose rules the file gives.
    const definition = definitions.get(zoneId);
    if (!definition) throw new Unreadable(`Its time zone, “${zoneId}”, is unknown.`);
    const offset = definition.utcOffset(ICAL.Time.fromDateTimeString(value)) * SECOND;
    return whenAt(Date.parse(`${day}T${time}Z`) - offset, ownZone);
  }

  return (component: Component, name: string): When[] =>
    component.getAllProperties(name).flatMap((property) => {
      const [, { tzid }, , ...values] = property.toJSON() as [
        string,
        { tzid?: string },
        ...string[],
      ];
      return values.map((value) => read(value, tzid));
    });
}

export type DateReader = ReturnType<typeof dateReader>;
