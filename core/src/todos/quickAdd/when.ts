import type { Day } from '../../time';
import { daysBetween } from '../../time';
import { hasLooseEnds } from './looseEnds';
import type { FoundPhrase, Passage } from './passages';
import { findPassages } from './passages';
import { scheduleOf } from './schedule';
import type { Calendar, Facts } from './schedule/facts';
import { combined, namesDay } from './schedule/facts';
import { standingOf, weightOf } from './standing';
import type { Chip, Schedule } from './types';
import type { Word } from './words';
import { placesBetween } from './words';

const JUST_GONE_DAYS = 14;

/** The chips for a line's day, time and repeat: for all that it says about them, or none. */
export function readWhen(words: Word[], calendar: Calendar, tapped: readonly string[]): Chip[] {
  const isKept = ({ key }: FoundPhrase) => !tapped.includes(key);
  const passages = findPassages(words);
  const judged = passages
    .filter(({ phrases }) => phrases.some(isKept))
    .map((passage) => ({ ...passage, standing: standingOf(passage, words) }));
  const sure = passages.filter((passage) => weightOf(passage) !== 'weak');
  const isInPassage = (place: number) =>
    sure.some(({ start, end }) => start <= place && place < end);
  if (judged.some(({ standing }) => standing === 'unclear')) return [];
  if (hasLooseEnds(words, isInPassage)) return [];

  const meant = judged.filter(({ standing }) => standing === 'meant');
  const phrases = meant.flatMap((passage) => passage.phrases).filter(isKept);
  const facts = combined(phrases.map((phrase) => phrase.facts));
  const schedule = facts && phrases.length > 0 && scheduleOf(facts, calendar);
  if (!schedule) return [];

  // "Weekly sync at 3pm" is not today's, whichever day it is.
  const named = judged.filter(({ standing }) => standing === 'named');
  if (!namesDay(facts) && named.some((passage) => hintsAtDay(passage, schedule))) return [];
  return looksBack(phrases, facts, schedule, calendar.today) ? [] : chipsFor(phrases, schedule);
}

/** "Archive log 2026-11-30" is about that day, and a date just gone is not meant for next year. */
function looksBack(phrases: FoundPhrase[], facts: Facts, { due, repeat }: Schedule, today: Day) {
  const ahead = due && !repeat ? daysBetween(today, due) : 0;
  if (ahead < 0) return !phrases.some(({ cueLength }) => cueLength);
  return !facts.within && ahead <= 366 && ahead >= 365 - JUST_GONE_DAYS;
}

const hintsAtDay = (passage: Passage, { repeat }: Schedule) =>
  weightOf(passage) !== 'weak' &&
  passage.phrases.some(({ kind }) => kind === 'due' || (kind === 'repeat' && !repeat));

/** One for the time and one for the rest. Where there is only one, it shows the whole schedule. */
function chipsFor(phrases: FoundPhrase[], schedule: Schedule): Chip[] {
  const { dueTime, ...days } = schedule;
  const ofTime = phrases.filter(({ kind }) => kind === 'time');
  const ofDays = phrases.filter(({ kind }) => kind !== 'time');
  const dayKind = schedule.repeat ? 'repeat' : 'due';
  if (ofTime.length === 0) return [chipOf(dayKind, ofDays, schedule)];
  if (ofDays.length === 0) return [chipOf('time', ofTime, schedule)];
  return [chipOf(dayKind, ofDays, days), chipOf('time', ofTime, { dueTime })];
}

const chipOf = (kind: Chip['kind'], phrases: FoundPhrase[], fields: Schedule): Chip => ({
  kind,
  keys: phrases.map(({ key }) => key),
  places: phrases.flatMap(({ start, end }) => placesBetween(start, end)),
  fields,
});
