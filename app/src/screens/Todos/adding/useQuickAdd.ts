import type { Chip, Place } from '@groupware/core/todos/quickAdd';
import { readEntry, splitLines } from '@groupware/core/todos/quickAdd';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { messageOf, RequestError } from '../../../api/errors';
import { createTodos } from '../../../api/todos';
import { t } from '../../../i18n';
import { discardDraft } from '../../../stores/discardDraft';
import { markSending } from '../../../stores/drafts';
import { useQuickAddContext } from './context';
import type { Sending } from './draft';
import { changeBox, EMPTY, isOnItsWay, readBox, takeBack, useBox } from './draft';
import { describeDoubts } from './wording';

export interface Outcome {
  message: string;
  failed: boolean;
}

const refusal = (message: string) => new RequestError(422, { code: 'invalid', message });

/** The box empties at once for the next to-do, and the device keeps each until it is saved. */
export function useQuickAdd(place: Place) {
  const id = place.listId ? `quick-add/${place.listId}` : 'quick-add';
  const { text, refused } = useBox(id);
  const [outcome, setOutcome] = useState<Outcome>();
  const [isRestored, setRestored] = useState(text !== '');
  if (isRestored && text === '') setRestored(false);
  const lines = splitLines(text);
  const { context, knowsNames, loadContext } = useQuickAddContext(lines, place);

  useEffect(() => {
    if (!isOnItsWay(id)) takeBack(id);
  }, [id]);

  async function send(batch: Sending[], key: string) {
    const loaded = await loadContext(batch.map(({ entry }) => entry));
    const todos = batch.map(({ entry, refused: tapped, wasChecked }) => {
      const { todo, doubts } = readEntry(entry, { ...loaded, tapped });
      if (!todo.title) throw refusal(t('todos.quickAdd.needsTitle'));
      if (!wasChecked && doubts.length > 0) throw refusal(describeDoubts(doubts));
      return todo;
    });
    const saved = await createTodos(todos, key);
    return t('todos.quickAdd.added', { count: saved.length, title: saved[0]?.title ?? '' });
  }

  async function sendAll() {
    markSending(id, true);
    try {
      for (let [next] = readBox(id).sending; next; [next] = readBox(id).sending) {
        const { key } = next;
        const batch = readBox(id).sending.filter((item) => item.key === key);
        const message = await send(batch, key);
        changeBox(id, { sending: readBox(id).sending.filter((item) => item.key !== key) });
        setOutcome({ message, failed: false });
      }
    } catch (error) {
      takeBack(id);
      setOutcome({ message: messageOf(error), failed: true });
    } finally {
      markSending(id, false);
    }
  }

  /** `split` turns the box's text into entries, one for each to-do. */
  function add(split: (text: string) => string[]) {
    const box = readBox(id);
    if (box.text.trim() === '') return;
    const [usedKeys, newKey] = [new Map(box.keys), randomUUID()];
    const added = split(box.text).map((entry) => {
      const key = usedKeys.get(entry) ?? newKey;
      return { entry, key, refused: box.refused, wasChecked: knowsNames };
    });
    changeBox(id, { ...EMPTY, sending: [...box.sending, ...added] });
    if (!isOnItsWay(id)) void sendAll();
  }

  const read = (entry: string) => readEntry(entry, { ...context, tapped: refused });
  const readings = lines.map(read);
  return {
    text,
    /** One for each line. */
    readings,
    readAsOne: () => read(text).todo,
    doubts: knowsNames ? readings.flatMap(({ doubts }) => doubts) : [],
    context,
    outcome,
    /** Present while the box holds what an earlier visit left. */
    discard: isRestored ? () => discardDraft(id) : undefined,
    add,
    setText(typed: string) {
      changeBox(id, { text: typed, ...(typed === '' && { refused: [] }) });
      setOutcome(undefined);
    },
    /** Empties the box of the text that it holds now, but not of any typed by the time it is called. */
    dropText: () => {
      if (readBox(id).text === text) changeBox(id, { text: '', refused: [] });
    },
    tap({ keys }: Chip) {
      const others = refused.filter((key) => !keys.includes(key));
      // Only an offer can be tapped twice: any other chip is gone after the first tap.
      changeBox(id, { refused: others.length < refused.length ? others : [...refused, ...keys] });
    },
  };
}
