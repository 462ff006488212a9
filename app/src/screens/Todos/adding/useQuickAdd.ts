import { useQueries, useQuery } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useMemo, useRef, useState } from 'react';
import { messageOf, RequestError } from '../../../api/errors';
import { queryClient } from '../../../api/queryClient';
import { createTodo, labelsQuery, namesakesQuery } from '../../../api/todos';
import { useIdentity } from '../../../context/session';
import { unsentWork } from '../../../helpers/storage';
import { t } from '../../../i18n';
import { namesIn, readEntry } from './lines';

interface Draft {
  text: string;
  /** Keys of the chips that were tapped off. */
  refused: string[];
  /** Entries that have left the box and are not saved yet. */
  sending: { entry: string; key: string; refused: string[] }[];
  /** Idempotency keys of entries that came back, in case it was only the answer that was lost. */
  keys: [entry: string, key: string][];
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
  const [outcome, setOutcome] = useState<{ message: string; failed: boolean }>();
  const { data: labels = [] } = useQuery(labelsQuery);
  const people = useQueries({ queries: namesIn(draft.text).map(namesakesQuery) }).flatMap(
    ({ data }) => data ?? [],
  );

  useEffect(() => {
    void kept.read().then((saved) => {
      if (saved && latest.current === EMPTY) setDraft((latest.current = takenBack(saved)));
    });
  }, [kept]);

  function update(changes: Partial<Draft>) {
    setDraft((latest.current = { ...latest.current, ...changes }));
    void kept.write(latest.current);
  }

  async function sendAll() {
    for (let [item] = latest.current.sending; item; [item] = latest.current.sending) {
      const found = await Promise.all(
        namesIn(item.entry).map((name) => queryClient.fetchQuery(namesakesQuery(name))),
      );
      const { todo } = readEntry(item.entry, { ...item, labels, people: distinct(found.flat()) });
      if (!todo.title) throw needsTitle();
      const { title } = await createTodo(todo, item.key);
      update({ sending: latest.current.sending.slice(1) });
      setOutcome({ message: t('todos.quickAdd.added', { title }), failed: false });
    }
  }

  /** `split` turns the box's text into entries, one for each to-do. */
  function add(split: (text: string) => string[]) {
    const { text, refused, sending, keys } = latest.current;
    if (text.trim() === '') return;
    const unused = new Map(keys);
    const added = split(text).map((entry) => {
      const key = unused.get(entry) ?? randomUUID();
      unused.delete(entry);
      return { entry, key, refused };
    });
    update({ ...EMPTY, sending: [...sending, ...added] });
    if (sending.length > 0) return;
    sendAll().catch((error: unknown) => {
      update(takenBack(latest.current));
      setOutcome({ message: messageOf(error), failed: true });
    });
  }

  return {
    text: draft.text,
    ...readEntry(draft.text, { refused: draft.refused, labels, people: distinct(people) }),
    people: distinct(people),
    outcome,
    add,
    setText(text: string) {
      update({ text, ...(text === '' && { refused: [] }) });
      setOutcome(undefined);
    },
    refuse: (key: string) => update({ refused: [...latest.current.refused, key] }),
  };
}

const distinct = <Item extends { id: string }>(items: Item[]) => [
  ...new Map(items.map((item) => [item.id, item])).values(),
];

const needsTitle = () =>
  new RequestError(422, { code: 'invalid', message: t('todos.quickAdd.needsTitle') });
