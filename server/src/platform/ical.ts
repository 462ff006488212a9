import type { Instant } from '@groupware/core/time';
import ICAL from 'ical.js';

/** A property in jCal form: its name, parameters, type and values. */
export type Property = [string, Record<string, string>, string, ...unknown[]];

export const text = (name: string, value?: string | null): Property[] =>
  value ? [[name, {}, 'text', value.replace(/\r\n?/g, '\n')]] : [];

/** Written as it is, with nothing escaped. */
export const verbatim = (name: string, value: string): Property => [name, {}, 'unknown', value];

export const moment = (name: string, instant: Instant | null): Property[] =>
  instant ? [[name, {}, 'date-time', `${instant.slice(0, 19)}Z`]] : [];

export const serialised = (name: string, properties: Property[], children: unknown[] = []) =>
  `${new ICAL.Component([name, properties, children]).toString()}\r\n`;
