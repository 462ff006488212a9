import type { Chip } from '@groupware/core/todos/quickAdd';
import { readEntry, splitLines } from '@groupware/core/todos/quickAdd';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useRef, useState } from 'react';
import { messageOf, RequestError } from '../../../api/errors';
import { createTodos } from '../../../api/todos';
import { useIdentity } from '../../../context/session';
import { unsentWork } from '../../../helpers/storage';
import { t } from '../../../i18n';
import { useQuickAddContext } from './context';
import { describeDoubts } from './wording';

interface Sending {
  entry: string;
  /** Entries with the same idempotency key travel together. */
  key: string;
  refused: string[];
  /** Whether its names had been looked up, so that any doubt about them was on the screen. */
  wasChecked?: boolean;
}

interface Draft {
  text: string;
  /** Keys of the chips that were tapped. */
  refused: string[];
  /** Entries that have left the box and are not saved yet. */
  sending: Sending[];
  /** Idempotency keys of entries that came back, in case it was only the answer that was lost. */
  keys: [entry: string, key: string][];
}

export interface Outcome {
  message: string;
  failed: boolean;
}

const EMPTY: Draft = { text: '', refused: [], sending: [], keys: [] };

/** Puts whatever is not saved back into the box, ahead of what has been typed since. */
const takenBack = ({ text, refused, sending, keys }: Draft): Draft => ({
  text: [...sending.map(({ entry }) => entry), text].filter(Boolean).join('\n'),
  refused: [...refused, ...sending.flatMap((item) => item.refused)],
  sending: [],
  keys: [...keys, ...sending.map(({ entry, key }): [string, string] => [entry, key])],
});

/** The box empties at once for the next to-do, and the device keeps each until it is saved. */
export function useQuickAdd() {
  const userId = useIdentity().user.id;
  const kept = useMemo(() => unsentWork<Draft>(userId, 'draft/quick-add'), [userId]);
  const [draft, setDraft] = useState(EMPTY);
  const latest = useRef(EMPTY);
  const [outcome, setOutcome] = useState<Outcome>();
  const lines = splitLines(draft.text);
  const { context, knowsNames, loadContext } = useQuickAddContext(lines);

  useEffect(() => {
    void kept.read().then((saved) => {
      if (saved && latest.current === EMPTY) setDraft((latest.current = takenBack(saved)));
    });
  }, [kept]);

  function update(changes: Partial<Draft>) {
    setDraft((latest.current = { ...latest.current, ...changes }));
    void kept.write(latest.current);
  }

  async function send(batch: Sending[], key: string) {
    const loaded = await loadContext(batch.map(({ entry }) => entry));
    const todos = batch.map(({ entry, refused, wasChecked }) => {
      const { todo, doubts } = readEntry(entry, { ...loaded, tapped: refused });
      if (!todo.title) throw refusal(t('todos.quickAdd.needsTitle'));
      if (!wasChecked && doubts.length > 0) throw refusal(describeDoubts(doubts));
      return todo;
    });
    const saved = await createTodos(todos, key);
    return t('todos.quickAdd.added', { count: saved.length, title: saved[0]?.title ?? '' });
  }

  async function sendAll() {
    for (let [next] = latest.current.sending; next; [next] = latest.current.sending) {
      const { key } = next;
      const batch = latest.current.sending.filter((item) => item.key === key);
      const message = await send(batch, key);
      update({ sending: latest.current.sending.filter((item) => !batch.includes(item)) });
      setOutcome({ message, failed: false });
    }
  }

  /** `split` turns the box's text into entries, one for each to-do. */
  function add(split: (text: string) => string[]) {
    const { text, refused, sending, keys } = latest.current;
    if (text.trim() === '') return;
    const [usedKeys, newKey] = [new Map(keys), randomUUID()];
    const added = split(text).map((entry) => {
      return { entry, key: usedKeys.get(entry) ?? newKey, refused, wasChecked: knowsNames };
    });
    update({ ...EMPTY, sending: [...sending, ...added] });
    if (sending.length > 0) return;
    sendAll().catch((error: unknown) => {
      update(takenBack(latest.current));
      setOutcome({ message: messageOf(error), failed: true });
    });
  }

  const read = (entry: string) => readEntry(entry, { ...context, tapped: draft.refused });
  const readings = lines.map(read);
  return {
    text: draft.text,
    /** One for each line. */
    readings,
    readAsOne: () => read(draft.text).todo,
    doubts: knowsNames ? readings.flatMap(({ doubts }) => doubts) : [],
    context,
    outcome,
    add,
    setText(text: string) {
      update({ text, ...(text === '' && { refused: [] }) });
      setOutcome(undefined);
    },
    tap({ keys }: Chip) {
      const { refused } = latest.current;
      const others = refused.filter((key) => !keys.includes(key));
      // Only an offer can be tapped twice: any other chip is gone after the first tap.
      update({ refused: others.length < refused.length ? others : [...refused, ...keys] });
    },
  };
}

const refusal = (message: string) => new RequestError(422, { code: 'invalid', message });
