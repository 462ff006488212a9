import { findPhrases } from './findPhrases';
import type { Found } from './findPhrases';
import type { QuickAdd, QuickAddContext, QuickAddFields } from './types';

export type { Chip, ChipKind, QuickAdd, QuickAddContext, QuickAddFields } from './types';

/** Reads one typed line. Each of its words ends up in the title or in exactly one chip. */
export function parseQuickAdd(line: string, context: QuickAddContext): QuickAdd {
  const words = line.split(/\s+/).filter(Boolean);
  const taken = findPhrases(words, context)
    .filter(({ chip }) => !context.refused?.includes(chip.key))
    .filter((found, index, all) => !all.slice(index + 1).some((later) => replaces(later, found)));
  const chips = taken.map(({ chip }) => chip);

  const time = chips.find(({ kind }) => kind === 'time');
  if (time && !chips.some(({ kind }) => kind === 'due' || kind === 'repeat')) {
    time.fields.due = context.today;
  }

  const isTaken = (index: number) => taken.some(({ start, end }) => start <= index && index < end);
  const labels = chips.flatMap(({ fields }) => fields.labels ?? []);
  const fields = chips.reduce<QuickAddFields>((all, chip) => ({ ...all, ...chip.fields }), {});
  return {
    title: words.filter((_, index) => !isTaken(index)).join(' '),
    fields: labels.length > 0 ? { ...fields, labels } : fields,
    chips,
  };
}

/** A to-do has many labels and one of all else. The later wins: "Move Friday call to Monday". */
const replaces = ({ chip: later }: Found, { chip }: Found) =>
  chip.kind === 'label' ? later.key === chip.key : later.kind === chip.kind;
