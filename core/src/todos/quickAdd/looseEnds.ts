/** Finds words about time that no phrase accounts for, which would leave a schedule half read. */
import type { Word } from './words';
import { anyOf } from './words';

const isAboutTime = anyOf(`
  midnight lunchtime teatime noonish hourly overnight bimonthly twice thrice yesterday o'clock am pm
  utc gmt bst cet cest est edt cst cdt mst pst pdt et pt ist jst kst aest
`);
const isClockFigure = ({ plain }: Word) => /^\d\d?:\d\d$|^\d[\d:.]*-?(ish|[ap]m)$/.test(plain);

const isUnits = anyOf('minutes mins hours hrs days nights weeks months years times');
const isUnit = anyOf(
  'minute hour day night morning afternoon evening week weekend month quarter year',
);
const isOccasion = anyOf(`
  breakfast lunch dinner work school noon christmas xmas easter spring summer autumn winter
  january february march april june july august september october november december
`);
const counts = anyOf('every each per few several couple other next last this all half');
const relates = anyOf('after before until till by during around early late mid');
const countsFrom = anyOf('after before from ago later earlier early ahead prior a per');
const places = anyOf('at by in');
const isMoment = anyOf('breakfast lunch dinner dawn dusk sunrise sunset bedtime');
const isPartOfDay = anyOf('morning afternoon evening night');
const adds = anyOf('and & plus');

const opensSpokenTime = anyOf(
  'half quarter one two three four five six seven eight nine ten eleven twelve twenty',
);

const isNumber = (word: Word | undefined) => /^\d[\d./-]*[a-z]?$/.test(word?.plain ?? '');

function isLoose(word: Word, before: Word | undefined, after: Word | undefined) {
  if (word.plain === 'am') return isNumber(before);
  if (before?.plain === 'at' && (opensSpokenTime(word) || isMoment(word))) return true;
  if (adds(before) && (isPartOfDay(word) || (isNumber(word) && isUnits(after)))) return true;
  if (isAboutTime(word) || isClockFigure(word)) return true;
  // How long or how much is no part of when: "for 2 hours", "3 months supply".
  if (isUnits(word) && isNumber(before)) return countsFrom(after);
  if (isUnit(word) || isUnits(word)) return counts(before);
  if (isOccasion(word)) return relates(before);
  return isNumber(word) && (places(before) || relates(before));
}

const HOUR = /(?:[01]?\d|2[0-3])(?:\.[0-5][05])?/.source;
const RANGE = `${HOUR}(?:-| (?:-|to|till|til|until|and) )${HOUR}`;
const LED_RANGE = new RegExp(`(^| )(between|from) ${RANGE}$`);
const BARE_TIME = new RegExp(`(^| )(${RANGE}|\\d\\d?\\.[0-5][05]|0\\d[0-5][05]|half \\w+)$`);

/** "2-4" and "2.30" could be anything, but straight before a day they may well be its time. */
function endsBareTime(words: Word[], place: number, isBeforePhrase: boolean) {
  const latest = words.slice(Math.max(place - 3, 0), place + 1);
  return (isBeforePhrase ? BARE_TIME : LED_RANGE).test(latest.map(({ plain }) => plain).join(' '));
}

export const hasLooseEnds = (words: Word[], isAccountedFor: (place: number) => boolean) =>
  words.some(
    (word, place) =>
      !isAccountedFor(place) &&
      (isLoose(word, words[place - 1], words[place + 1]) ||
        endsBareTime(words, place, isAccountedFor(place + 1))),
  );
