/** What quick add keeps in the draft store, so that closing the box or the app loses nothing. */
import { findDraft, removeDraft, saveDraft, useDrafts } from '../../../stores/drafts';
import type { Draft } from '../../../stores/drafts';

export interface Sending {
  entry: string;
  /** Entries with the same idempotency key travel together. */
  key: string;
  refused: string[];
  /** Whether its names had been looked up, so that any doubt about them was on the screen. */
  wasChecked?: boolean;
}

type Box = {
  text: string;
  /** Keys of the chips that were tapped. */
  refused: string[];
  /** Entries that have left the box and are not saved yet. */
  sending: Sending[];
  /** Idempotency keys of entries that came back, in case it was only the answer that was lost. */
  keys: [entry: string, key: string][];
};

export const EMPTY: Box = { text: '', refused: [], sending: [], keys: [] };

const boxIn = (draft: Draft | undefined) => (draft?.values ?? EMPTY) as Box;

export const readBox = (id: string) => boxIn(findDraft(id));

export const useBox = (id: string) =>
  useDrafts(({ drafts }) => boxIn(drafts.find((draft) => draft.id === id)));

export function changeBox(id: string, changes: Partial<Box>) {
  const values = { ...readBox(id), ...changes };
  if (values.text === '' && values.sending.length === 0) removeDraft(id);
  else saveDraft({ id, name: id, values });
}

export const isOnItsWay = (id: string) => useDrafts.getState().sendingIds.includes(id);

/** Puts whatever is not saved back into the box, ahead of what has been typed since. */
export function takeBack(id: string) {
  const { text, refused, sending, keys } = readBox(id);
  if (sending.length === 0) return;
  changeBox(id, {
    text: [...sending.map(({ entry }) => entry), text].filter(Boolean).join('\n'),
    refused: [...refused, ...sending.flatMap((item) => item.refused)],
    sending: [],
    keys: [...keys, ...sending.map(({ entry, key }): [string, string] => [entry, key])],
  });
}
