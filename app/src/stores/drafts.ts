import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { areAlike, asSaved } from '../helpers/formValues';
import type { FormValues } from '../helpers/formValues';
import { readUnsentWork, unsentWork } from '../helpers/storage';

/** A write that the server may have carried out. */
export interface Attempt {
  idempotencyKey: string;
  values: FormValues;
}

/** All that was entered in one form. Its uploads are the file ids among its values. */
export interface Draft {
  id: string;
  /** Names its form. Two drafts share one when a send fails after the next was begun. */
  name: string;
  values: FormValues;
  /** What the form started from. */
  base?: FormValues;
  attempt?: Attempt;
  changedAt: number;
}

interface Drafts {
  userId?: string;
  drafts: Draft[];
  sendingIds: string[];
  /** The device refused the last write, so closing the app would lose it. */
  isUnsaved: boolean;
}

const PREFIX = 'draft/';
const CLOSED: Drafts = { drafts: [], sendingIds: [], isUnsaved: false };

export const useDrafts = create<Drafts>(() => CLOSED);

export const findDraft = (id: string) =>
  useDrafts.getState().drafts.find((draft) => draft.id === id);

/** A form's drafts that are not on their way to the server, the latest first. */
export const waitingDrafts = (name: string, { drafts, sendingIds } = useDrafts.getState()) =>
  drafts
    .filter((draft) => draft.name === name && !sendingIds.includes(draft.id))
    .sort((a, b) => b.changedAt - a.changedAt);

/** The same values keep their key, so a retry after a lost answer creates nothing new. */
export const attemptWith = (values: FormValues, earlier?: Attempt): Attempt =>
  earlier && areAlike(earlier.values, values)
    ? earlier
    : { idempotencyKey: randomUUID(), values: asSaved(values) };

export async function readDrafts(userId: string) {
  const saved = await readUnsentWork<FormValues>(userId, PREFIX);
  // Release 0.1.0 saved bare values, under the form's name.
  return saved.map(([id, entry]): Draft =>
    entry.id === id ? (entry as unknown as Draft) : { id, name: id, values: entry, changedAt: 0 },
  );
}

export async function openDrafts(userId: string) {
  useDrafts.setState({ ...CLOSED, userId, drafts: await readDrafts(userId) }, true);
}

export const closeDrafts = () => useDrafts.setState(CLOSED, true);

function put(id: string, draft: Draft | undefined) {
  const { userId, drafts } = useDrafts.getState();
  if (!userId) return;
  const saved = unsentWork<Draft>(userId, PREFIX + id);
  (draft ? saved.write(draft) : saved.remove()).then(
    () => useDrafts.getState().isUnsaved && useDrafts.setState({ isUnsaved: false }),
    () => useDrafts.setState({ isUnsaved: true }),
  );
  const others = drafts.filter((other) => other.id !== id);
  useDrafts.setState({ drafts: draft ? [...others, draft] : others });
}

export const saveDraft = (draft: Omit<Draft, 'changedAt'>) =>
  put(draft.id, asSaved({ ...draft, changedAt: Date.now() }));

/** Does nothing to a draft that has gone meanwhile. */
export function changeDraft(id: string, changes: Partial<Draft>) {
  const draft = findDraft(id);
  if (draft) saveDraft({ ...draft, ...changes });
}

export const removeDraft = (id: string) => put(id, undefined);

export const markSending = (id: string, isSending: boolean) =>
  useDrafts.setState(({ sendingIds }) => ({
    sendingIds: isSending ? [...sendingIds, id] : sendingIds.filter((other) => other !== id),
  }));

export const draftWithFile = (fileId: string) =>
  useDrafts.getState().drafts.find(({ values }) => Object.values(values).flat().includes(fileId));

export function withoutFiles(values: FormValues, fileIds: unknown[]) {
  const fields = Object.entries(values).map(([field, value]): [string, unknown] => {
    if (Array.isArray(value)) return [field, value.filter((item) => !fileIds.includes(item))];
    return [field, fileIds.includes(value) ? null : value];
  });
  return Object.fromEntries(fields);
}

export function removeFileFromDraft(fileId: string) {
  const draft = draftWithFile(fileId);
  if (draft) changeDraft(draft.id, { values: withoutFiles(draft.values, [fileId]) });
}
