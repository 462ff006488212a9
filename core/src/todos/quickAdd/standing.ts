/** Tells from the words around a passage whether it says when to do the to-do. */
import type { Passage } from './passages';
import type { Phrase, Weight } from './phrases/phrase';
import { MONTH } from './phrases/vocabulary';
import type { Word } from './words';
import { anyOf, isMarked } from './words';

/**
 * `meant`: it says when. `named`: it is part of the title, as in "the Friday report".
 * `unclear`: it could be either, or half of something longer, so nothing in the line is safe to take.
 */
export type Standing = 'meant' | 'named' | 'unclear';

const namesWhatFollows = anyOf(`
  last past previous about re regarding from of since
  black good cyber easter palm ash shrove pancake casual taco ruby super giving usa
`);
const isArticle = anyOf('the a an my our your his their some');
const leavesItOpen = anyOf('or nor not and but except excluding unless than is are');
const needsWhatFollows = anyOf(`
  to until till til through before after between by at for around near every each next other early
  late mid half most following same ending w/c w/e week fortnight
`);
const isPartOfDay = anyOf('morning afternoon evening');
const isLength = anyOf('days weeks fortnight months');
const isCount = ({ plain }: Word) => /^(\d+x?|two|three|four|six|twelve)$/.test(plain);
const isMonth = ({ plain }: Word) => MONTH([plain], 0).length > 0;
const isParticle = anyOf('in on');
const takesParticle = anyOf(
  'check hand sign log clock fill turn switch put bring send drop plug pop',
);
const takesDayAsObject = anyOf(`
  plan prepare prep discuss recap summarise summarize cancel skip book confirm read watch
`);
const opensTopic = anyOf('about discuss consider');
const isIrregularPast = anyOf('sent paid held made bought said was were left came went written');
const ordersDone = anyOf('get have');
const opensClause = anyOf(`
  who why where when what how whether if is are was were will i'm we're it's he's she's they're
`);

/** After these the title goes on, and the passage before them was complete. */
const goesOn = anyOf(`
  about re regarding with w/ without to for at in on from via over if so because and then that please pls
  thanks asap whether why how what -
`);
const isCommand = anyOf(`
  ask book bring buy call cancel chase clean collect email finish fix get give go make meet pay phone
  pick prepare print remember remind renew reply ring send sign submit take tell text visit write
`);

/** As likely the last word of a name: "Monday update". */
const isCommandOrNoun = anyOf('check draft order plan post review run start test update');

export function weightOf({ phrases }: Passage): Weight {
  const has = (weight: Weight) => phrases.some((phrase) => phrase.weight === weight);
  const hasTime = phrases.some(({ kind }) => kind === 'time');
  if (has('firm') || (hasTime && phrases.some(({ kind }) => kind !== 'time'))) return 'firm';
  return has('plain') || phrases.length > 1 ? 'plain' : 'weak';
}

const isPast = (word: Word) => /^[a-z]{2,}[a-df-z]ed$/.test(word.typed) || isIrregularPast(word);

const startsTopic = (word: Word, place: number, words: Word[]) =>
  opensClause(word) || (opensTopic(word) && /ing$/.test(words[place + 1]?.plain ?? ''));

const isVerb = anyOf('is are');
const reports = anyOf('that know say note mention explain confirm inform warn notify message sure');

/** "Rent is due Friday" says when. "Tell Pat the rent is due Friday" does not. */
const isReported = (earlier: Word[]) =>
  isCommand(earlier[0]) || isCommandOrNoun(earlier[0]) || earlier.some(reports);

/** Whether the words before a phrase make it a part of what the to-do is about. */
function isTopic({ kind, weight }: Phrase, cue: string | undefined, earlier: Word[]) {
  const [first, before] = [earlier[0], earlier.at(-1)];
  if (!before || cue === 'by' || cue === 'due') return false;
  // "Find out who works on Saturday", "Ask about leaving on Friday".
  if (earlier.some(startsTopic)) return true;
  if (kind === 'time') return false;
  // "Cancel Friday", "Plan for next week".
  const isObject = cue ? cue === 'for' : kind === 'due' || weight !== 'firm';
  if (isObject && before === first && takesDayAsObject(before)) return true;
  // "The invoice sent on Monday", but not "Get it signed on Monday".
  const couldBePast = kind === 'due' && (cue ? cue === 'on' : weight !== 'firm');
  return couldBePast && isPast(before) && !ordersDone(first);
}

function standingByWordBefore({ start, phrases }: Passage, words: Word[]): Standing {
  const before = words[start - 1];
  const [first] = phrases;
  if (!before || !first || before.pauses || isMarked(before)) return 'meant';
  if (leavesItOpen(before)) return 'unclear';

  const cue = first.cueLength ? words[start]?.plain : undefined;
  const earlier = words.slice(0, start);
  if (isTopic(first, cue, earlier) || (isVerb(words[start]) && isReported(earlier))) return 'named';
  // "3 weeks friday" is counted from that day, and "for 3 weeks on friday" is not.
  if (isLength(before) && words[start - 3]?.plain !== 'for') return 'unclear';
  // "In March on the 3rd".
  if (isMonth(before) && first.facts.dates && !first.facts.months) return 'unclear';
  if (cue) return 'meant';
  // The "A" of "plan A friday" is a letter, and "tomorrow" takes no article.
  const hasArticle = isArticle(before) && before.typed !== 'A' && first.weight !== 'firm';
  if (hasArticle || namesWhatFollows(before)) return 'named';
  const dangles =
    needsWhatFollows(before) ||
    (isCount(before) && first.kind === 'repeat' && first.weight === 'plain') ||
    (isParticle(before) && !words.some(takesParticle)) ||
    (isPartOfDay(before) && phrases.every(({ kind }) => kind !== 'time'));
  return dangles ? 'unclear' : 'meant';
}

function commandFollows({ start, end }: Passage, words: Word[]) {
  const [verb, object] = words.slice(end);
  if (!isCommandOrNoun(verb)) return isCommand(verb);
  return object && !goesOn(object) && (end - start > 1 || isArticle(object));
}

function standingByWordAfter(passage: Passage, words: Word[]): Standing {
  const { start, end, phrases } = passage;
  const after = words[end];
  if (leavesItOpen(after) && !goesOn(after)) return 'unclear';
  if (!after || words[end - 1]?.pauses || isMarked(after) || goesOn(after)) return 'meant';

  const isFirm = weightOf(passage) === 'firm';
  const { kind, cueLength } = phrases[0] ?? {};
  if (words.slice(0, start).every(isMarked)) {
    if (isFirm || kind === 'time' || (kind === 'due' && commandFollows(passage, words)))
      return 'meant';
    return kind === 'due' ? 'unclear' : 'named';
  }
  return isFirm || (kind === 'time' && cueLength) ? 'unclear' : 'named';
}

/** "(due friday)" goes whole, but not the end of "(ask for it by friday)". */
function splitsBrackets({ start, end }: Passage, words: Word[]) {
  const typed = words
    .slice(start, end)
    .map((word) => word.typed)
    .join('');
  return typed.split('(').length !== typed.split(')').length;
}

/** A capital in mid-line marks a name: "The Day After Tomorrow", "Gardening Monthly". */
const isName = ({ start }: Passage, words: Word[]) =>
  start > 0 && /^(The|Daily|Weekly|Monthly|Quarterly)$/.test(words[start]?.typed ?? '');

export function standingOf(passage: Passage, words: Word[]): Standing {
  if (weightOf(passage) === 'weak' || isName(passage, words)) return 'named';
  const before = standingByWordBefore(passage, words);
  if (before !== 'meant') return before;
  return splitsBrackets(passage, words) ? 'unclear' : standingByWordAfter(passage, words);
}
