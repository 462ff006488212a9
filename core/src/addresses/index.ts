import parser from 'email-addresses';
import { isEmail, textThat } from '../validation';

/** Outlook writes `Smith, Alice <a@example.com>`, with no quotes around the comma. */
const SURNAME = /(?:[^@<>",;\n]+,(?=[^@<>",;\n]+<))?/;
/** It ends at a separator that is outside quotes and brackets, or after `>`. */
const MAILBOX = /(?:"[^"\n]*"|\([^()\n]*\)|[^>,;\n，；、])+>?/;
const ENTRY = new RegExp(SURNAME.source + MAILBOX.source, 'g');

const MAX_ENTRY_LENGTH = 500;

function parse(entry: string) {
  if (!entry.includes('@') || entry.length > MAX_ENTRY_LENGTH) return undefined;
  const input = entry.replace(/(^|<)mailto:/i, '$1');
  const found = parser.parseOneAddress({ input, commaInDisplayName: true });
  // The grammar also allows obsolete forms, such as `Dr. ana@example.com` as one address.
  return found?.type === 'mailbox' && isEmail(found.address) ? found.address : undefined;
}

function readEntry(entry: string): string[] {
  const address = parse(entry);
  if (address) return [address];
  return entry.includes('@') ? entry.split(/\s+/).map((word) => parse(word) ?? word) : [entry];
}

/**
 * The addresses in text as people type or paste it, without their names. What is no address stays
 * as it was written, so that the caller can point at it.
 */
export function readAddresses(text: string): string[] {
  const entries = (text.match(ENTRY) ?? []).map((entry) => entry.trim()).filter(Boolean);
  return [...new Set(entries.flatMap(readEntry))];
}

/** The address in `ana@example.com` or `Ana <ana@example.com>`; undefined for anything else. */
export function readAddress(text: string) {
  const [address, ...others] = readAddresses(text);
  return address && others.length === 0 && isEmail(address) ? address : undefined;
}

/** A field that holds one address, with or without a name. */
export const mailbox = (message = 'Enter an e-mail address, such as ana@example.com.') =>
  textThat((text) => readAddress(text) !== undefined, message, MAX_ENTRY_LENGTH);
