import { MINUTE } from '../../time';
import { readMarks } from './marks';
import type { Calendar } from './schedule/facts';
import type { Chip, QuickAddContext, QuickAddFields, Reading } from './types';
import { readWhen } from './when';
import type { Word } from './words';
import { anyOf, wordsOf } from './words';

/** A name after one of these is who the to-do is about, not who does it. */
const takesPerson = anyOf(`
  with w/ to for from of about on and or & cc ask call phone ring email mail message text ping tell
  thank remind meet chase invite help pay see brief
`);

/** Unless they open the line, these are nouns: "Prepare the sales call @Omar". */
const isAlsoNoun = anyOf('call phone ring email mail message text invite help pay brief');

function calendarOf(context: QuickAddContext): Calendar {
  const clockIn = (minutes: number) => context.wallClock(context.now + minutes * MINUTE);
  return { today: clockIn(0).day, clockIn, isWorkingDay: (day) => context.isWorkingDay(day) };
}

/** Each of a line's words ends up in the title or in exactly one chip. */
export function readLine(line: string, context: QuickAddContext): Reading {
  const { tapped = [] } = context;
  const isTapped = ({ keys }: Chip) => keys.some((key) => tapped.includes(key));
  const words = wordsOf(line);

  const { chips: found, doubts } = readMarks(words, context);
  const marks = found
    .filter((chip) => !isTapped(chip))
    .filter((chip, index, all) => !all.slice(index + 1).some((later) => replaces(later, chip)));
  const when = readWhen(withMarksClosed(words, found), calendarOf(context), tapped);

  const taken = [...when, ...marks];
  const chips = taken.map((chip) => {
    if (chip.kind !== 'assignee' || !isInSentence(chip, words, taken)) return chip;
    const offer = { ...chip, keys: chip.keys.map((key) => `offer:${key}`), places: [] };
    return { ...offer, isOffer: !isTapped(offer) };
  });
  return { title: titleOf(words, chips), fields: fieldsOf(chips), chips, doubts };
}

/** A to-do has many labels and one of all else. */
const replaces = (later: Chip, chip: Chip) =>
  chip.kind === 'label' ? later.keys[0] === chip.keys[0] : later.kind === chip.kind;

/** Makes every word of a mark look like one, so that "+Launch 5 May" gives no day. */
function withMarksClosed(words: Word[], marks: Chip[]) {
  const places = new Set(marks.flatMap((mark) => mark.places));
  return words.map((word, place) => (places.has(place) ? { ...word, plain: '#mark' } : word));
}

const titlePlaces = (words: Word[], chips: Chip[]) => {
  const taken = new Set(chips.flatMap(({ places }) => places));
  return words.flatMap((_, place) => (taken.has(place) ? [] : place));
};

function isInSentence({ places: [start = 0] }: Chip, words: Word[], chips: Chip[]) {
  const before = words[start - 1];
  const isObject = takesPerson(before) && (start === 1 || !isAlsoNoun(before));
  if (isObject && !before?.pauses) return true;
  const title = titlePlaces(words, chips);
  return title.some((place) => place < start) && title.some((place) => place > start);
}

/** Without the comma or dash that only set off what was taken. */
function titleOf(words: Word[], chips: Chip[]) {
  const places = titlePlaces(words, chips);
  let title = places.map((place) => words[place]?.typed).join(' ');
  if (places[0] !== 0) title = title.replace(/^[-–—:,] /, '');
  if (places.at(-1) !== words.length - 1) title = title.replace(/ [-–—]$| ?[,;:]$/, '');
  return title;
}

function fieldsOf(chips: Chip[]): QuickAddFields {
  const counted = chips.filter(({ isOffer }) => !isOffer).map(({ fields }) => fields);
  const labels = counted.flatMap((fields) => fields.labels ?? []);
  const fields = counted.reduce<QuickAddFields>((all, each) => ({ ...all, ...each }), {});
  return labels.length > 0 ? { ...fields, labels } : fields;
}
