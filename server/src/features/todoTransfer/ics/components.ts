import { IMPORT_LIMITS } from '@groupware/core/todos/transfer';
import ICAL from 'ical.js';
import { tooManyRows } from '../../../platform/sheets/table';

export type Component = InstanceType<typeof ICAL.Component>;

const MAX_ZONES = 500;

/** At the end of a line that is neither free text nor part of a folded one. */
const STRAY_SPACES = /(?<=^|\n)(?!DESCRIPTION|[ \t])([^\n]*[^ \t\n])[ \t]+(?=\n[^ \t])/gi;

/** A to-do or a time zone, with the line on which it begins. It has no source if it never ends. */
export interface Block {
  line: number;
  name: 'VTODO' | 'VTIMEZONE';
  source?: string;
}

/** A table's cell may hold the same words, but not ahead of the table's header. */
export const isCalendar = (text: string) =>
  /^(\s|```\w*)*BEGIN:V(CALENDAR|TODO)\b/i.test(text.slice(0, 1000));

/** Each is parsed on its own, so that a damaged one costs no other and has a line to report. */
export function readBlocks(text: string): Block[] {
  const blocks: Block[] = [];
  let [line, position, start] = [1, 0, 0];
  let open: Block | undefined;

  for (const match of text.matchAll(/(?<=^|\n)(BEGIN|END):(VTODO|VTIMEZONE)[ \t]*(?=\n|$)/gi)) {
    for (; position < match.index; position++) if (text[position] === '\n') line++;
    const name = match[2]?.toUpperCase() === 'VTODO' ? 'VTODO' : 'VTIMEZONE';
    if (match[1]?.toUpperCase() === 'BEGIN') {
      [open, start] = [{ line, name }, position];
      if (blocks.push(open) > IMPORT_LIMITS.rows + MAX_ZONES) throw tooManyRows(IMPORT_LIMITS.rows);
    } else if (open?.name === name) {
      open.source = text.slice(start, position);
      open = undefined;
    }
  }
  if (blocks.filter(({ name }) => name === 'VTODO').length > IMPORT_LIMITS.rows)
    throw tooManyRows(IMPORT_LIMITS.rows);
  return blocks;
}

/** Gives nothing for a damaged block. */
export function componentOf({ name, source }: Block) {
  if (source === undefined) return undefined;
  try {
    return ICAL.Component.fromString(`${source}END:${name}`.replace(STRAY_SPACES, '$1'));
  } catch {
    return undefined;
  }
}

/** A property's values as the file has them: text, a number, or a date in ISO form. */
export const valuesOf = (component: Component, name: string) =>
  component.getAllProperties(name).flatMap((property) => (property.toJSON() as unknown[]).slice(3));

export function textOf(component: Component, name: string): string {
  const [value] = valuesOf(component, name);
  return typeof value === 'string' || typeof value === 'number' ? String(value) : '';
}
