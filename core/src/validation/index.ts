import { array, boolean, number, object, setLocale, string } from 'yup';
import type { ISchema, ObjectShape } from 'yup';
import { isDay, isTimeOfDay, isTimeZone } from '../time';

const REQUIRED = 'This is required.';
const TYPE_NAMES: Record<string, string> = {
  string: 'text',
  number: 'a number',
  boolean: 'true or false',
  array: 'a list',
  object: 'an object',
};
const grouped = (value: number) => value.toLocaleString('en');

// yup's own messages echo the value, which may be a password.
setLocale({
  mixed: {
    required: REQUIRED,
    defined: REQUIRED,
    notNull: REQUIRED,
    notType: ({ type }: { type: string }) => `This must be ${TYPE_NAMES[type] ?? type}.`,
    oneOf: ({ values }) => `Choose one of: ${values}.`,
  },
  string: {
    min: ({ min }) => `Use at least ${min} characters.`,
    max: ({ max }) => `Use at most ${grouped(max)} characters.`,
  },
  number: {
    min: ({ min }) => `Enter ${grouped(min)} or more.`,
    max: ({ max }) => `Enter ${grouped(max)} or less.`,
    integer: 'Enter a whole number.',
  },
  array: {
    min: ({ min }) => `Add at least ${min}.`,
    max: ({ max }) => `At most ${grouped(max)} are allowed.`,
  },
});

/** Text that must pass `isValid` whenever it is present. */
export const textThat = (isValid: (value: string) => boolean, message: string, max = 254) =>
  text(max).test({ message, skipAbsent: true, test: (value) => isValid(value ?? '') });

export const text = (max: number) => string().max(max);

export const filledText = (max: number) => textThat((value) => value.trim() !== '', REQUIRED, max);

export const id = () => textThat((value) => value !== '', REQUIRED, 64);

export const isEmail = (value: string) =>
  /^[^\s@<>,;:"()[\]\\]+@[^\s@<>,;:"()[\]\\.]+(\.[^\s@<>,;:"()[\]\\.]+)+$/.test(value.trim());

export const email = () => textThat(isEmail, 'Enter an e-mail address, such as ana@example.com.');

export const day = () => textThat(isDay, 'Enter a day that exists, as YYYY-MM-DD.');

export const month = () => textThat((value) => isDay(`${value}-01`), 'Enter a month, as YYYY-MM.');

export const timeOfDay = () => textThat(isTimeOfDay, 'Enter a time, as HH:mm.');

export const timeZone = () => textThat(isTimeZone, 'Enter a time zone, such as Europe/Berlin.');

export const choice = <const T extends string>(values: readonly T[]) => string<T>().oneOf(values);

export const flag = () => boolean();

export const decimal = (min: number, max: number) => number().min(min).max(max);

export const wholeNumber = (min: number, max: number) => decimal(min, max).integer();

export const listOf = <T>(item: ISchema<T>, max: number) => array(item).max(max);

/** An object with these fields and no others. Nothing is cast: `"1"` is not a number. */
export const shape = <Fields extends ObjectShape>(fields: Fields) =>
  object(fields)
    .exact(({ properties }: { properties: string }) => `Unknown field: ${properties}.`)
    .strict()
    .required('Send a JSON object.');

/** For a change's `expected`: these fields as its sender last saw them. */
export const asLastSeen = <Fields extends ObjectShape>(fields: Fields) =>
  shape(fields).optional().default(undefined);
