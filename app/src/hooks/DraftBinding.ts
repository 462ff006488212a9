import { randomUUID } from 'expo-crypto';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { createStore } from 'zustand';
import { useConnection } from '../api/connection';
import { wasRefused } from '../api/errors';
import { areAlike, rebased } from '../helpers/formValues';
import { discardDraft } from '../stores/discardDraft';
import {
  attemptWith,
  changeDraft,
  findDraft,
  markSending,
  removeDraft,
  saveDraft,
  useDrafts,
  waitingDrafts,
} from '../stores/drafts';

type Form<Values extends FieldValues> = Pick<
  UseFormReturn<Values>,
  'getValues' | 'reset' | 'subscribe'
>;

const blank = () => ({ id: randomUUID(), isRestored: false });

/** Keeps one form and the draft that it shows equal, whichever of the two changes. */
export class DraftBinding<Values extends FieldValues> {
  readonly shown = createStore(blank);
  private start = {} as Values;
  private edits = 0;
  /** The form has been sent, and is about to close. */
  private isSpent = false;

  constructor(
    private readonly form: Form<Values>,
    private readonly name: string,
    private readonly isPrefilled: boolean,
  ) {}

  private get id() {
    return this.shown.getState().id;
  }

  /** Gives the function that unbinds. */
  bind() {
    const stopFollowing = useDrafts.subscribe(() => this.follow());
    const stopKeeping = this.form.subscribe({
      formState: { values: true },
      callback: ({ values, name: field, type }) => {
        if (type === 'change') this.edits++;
        if (field && !this.isSpent) this.keep(values);
      },
    });
    return () => {
      stopFollowing();
      stopKeeping();
    };
  }

  /** Sets what the form shows while nothing has been entered. */
  startFrom(start: Values) {
    this.start = start;
    this.follow();
  }

  clear = () => removeDraft(this.id);

  discard = () => discardDraft(this.id);

  /** Goes to the form's other draft that has waited longest. */
  showOther = () => {
    const other = waitingDrafts(this.name)
      .filter(({ id }) => id !== this.id)
      .at(-1);
    if (other) this.shown.setState({ id: other.id, isRestored: true });
    this.follow();
  };

  /** Makes this draft's changes on the record as it is now. */
  rebase = () => {
    const values = rebased(this.form.getValues(), findDraft(this.id)?.base ?? {}, this.start);
    changeDraft(this.id, { values, base: this.start });
  };

  /**
   * Sends the draft, and then drops it unless it was edited meanwhile. With `beginsNext` the form
   * is empty at once, and the draft comes back if it fails.
   */
  send = async <Result>(write: (idempotencyKey: string) => Promise<Result>, beginsNext = false) => {
    const { id, name, start, edits } = this;
    const draft = findDraft(id) ?? { id, name, base: start, attempt: undefined };
    const values = this.form.getValues();
    const attempt = attemptWith(values, draft.attempt);
    const canArrive = useConnection.getState().online;
    saveDraft({ ...draft, values, attempt });
    if (beginsNext) this.shown.setState(blank());
    markSending(id, true);
    try {
      const result = await write(attempt.idempotencyKey);
      const isEdited = this.id === id && this.edits !== edits;
      this.isSpent = this.id === id && !isEdited;
      if (isEdited) changeDraft(id, { base: attempt.values, attempt: undefined });
      else removeDraft(id);
      return { result, isEdited };
    } catch (error) {
      if (!canArrive || wasRefused(error)) changeDraft(id, { attempt: draft.attempt });
      throw error;
    } finally {
      markSending(id, false);
    }
  };

  private keep(values: Values) {
    const { id, name, start } = this;
    const draft = findDraft(id);
    if (!areAlike(values, start)) saveDraft({ ...(draft ?? { id, name, base: start }), values });
    else if (draft) removeDraft(id);
  }

  private follow() {
    if (this.isSpent) return;
    const draft = findDraft(this.id) ?? this.takeWaiting();
    const values = { ...this.start, ...draft?.values };
    if (draft && !draft.attempt && areAlike(values, this.start)) removeDraft(draft.id);
    else if (!areAlike(values, this.form.getValues())) {
      this.form.reset(values, { keepDefaultValues: true });
    }
  }

  private takeWaiting() {
    const draft = waitingDrafts(this.name).find(
      ({ base = {} }) => !this.isPrefilled || areAlike(base, this.start),
    );
    if (draft) this.shown.setState({ id: draft.id, isRestored: true });
    else if (this.shown.getState().isRestored) this.shown.setState(blank());
    return draft;
  }
}
