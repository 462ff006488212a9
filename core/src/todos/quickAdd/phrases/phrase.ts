import type { Parser } from '../grammar';
import { either, sequence } from '../grammar';
import type { Facts } from '../schedule/facts';
import type { Word } from '../words';

/**
 * How likely it is that some words say when, and are not part of a title.
 *
 * - `trailing` words count only straight after another phrase: "friday *morning*".
 * - `weak` ones count beside another: "*sat* 9am".
 * - `plain` ones count unless they describe the next word: "*Friday* report".
 * - `firm` ones can hardly be anything else: "tomorrow", "every monday".
 */
export type Weight = 'trailing' | 'weak' | 'plain' | 'firm';

export interface Phrase {
  kind: 'due' | 'time' | 'repeat';
  facts: Facts;
  weight: Weight;
  /** How many of its tokens only lead in, like "on" and "by". */
  cueLength?: number;
  /** Whether the line's other words give these another meaning. */
  unless?: (line: Word[]) => boolean;
}

/** Makes phrases of one kind from parsers of facts. */
export const phrasesOf =
  (kind: Phrase['kind']) =>
  (weight: Weight, parsers: Parser<Facts>[], unless?: Phrase['unless']): Parser<Phrase> =>
    sequence([either(...parsers)], (facts) => ({ kind, facts, weight, unless }));

const WITH_CUE = { trailing: 'plain', weak: 'plain', plain: 'firm', firm: 'firm' } as const;

/** The phrases after a lead-in word, which makes them surer. */
export const ledBy =
  (cue: Parser<unknown>, phrases: Parser<Phrase>): Parser<Phrase> =>
  (tokens, start) =>
    cue(tokens, start).flatMap(({ end: cueEnd }) =>
      phrases(tokens, cueEnd).map(({ value, end }) => ({
        value: { ...value, weight: WITH_CUE[value.weight], cueLength: cueEnd - start },
        end,
      })),
    );
