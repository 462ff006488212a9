import { hash } from 'node:crypto';
import type { Content, Draft } from './draft';
import { formerReadings } from './formerReadings';

export interface Fingerprints {
  fingerprint: string;
  /** What an earlier release, which read the row otherwise, may have stored for it. */
  formerFingerprints: string[];
}

/**
 * Leaves out ticks, so that a later export of the same list adds only what is new in it. Stored
 * fingerprints depend on this very text.
 */
function textOf(content: Content) {
  const { title, notes, dueWords, due, dueTime, priority, labels, steps, repeat } = content;
  const titles = steps?.map((step) => step.title);
  const when = dueWords ?? [due, dueTime];
  return JSON.stringify([title, notes, when, priority, labels, titles, repeat]).normalize();
}

function namer(ownerId: string) {
  const copies = new Map<string, number>();
  // It keeps one owner's rows together in the index, so an import rewrites few of its pages.
  const prefix = ownerId.slice(-6);
  return (text: string) => {
    const digest = hash('sha256', ownerId + text, 'base64url').slice(0, 22);
    // Two rows that say the same are two to-dos.
    const copy = (copies.get(digest) ?? 0) + 1;
    copies.set(digest, copy);
    return `${prefix}${digest}${copy}`;
  };
}

/** Gives a function that names each row of one file by who gets it and what it says. */
export function fingerprinter(ownerId: string) {
  const [name, formerName] = [namer(ownerId), namer(ownerId)];
  return (draft: Draft): Fingerprints => {
    const text = textOf(draft.content);
    const former = new Set(formerReadings(draft).map(textOf));
    former.delete(text);
    return { fingerprint: name(text), formerFingerprints: Array.from(former, formerName) };
  };
}
