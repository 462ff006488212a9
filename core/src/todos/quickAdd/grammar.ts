/** Gives every way in which the tokens from `start` on can be read, with where each ends. */
export type Parser<Value> = (tokens: readonly string[], start: number) => Match<Value>[];

interface Match<Value> {
  value: Value;
  end: number;
}

/** Gives the value of the words that it finds. A key lists spellings: `'tomorrow|tmrw'`. */
export function table<const Value>(values: Record<string, Value>): Parser<Value> {
  const byFirstWord = new Map<string | undefined, { words: string[]; value: Value }[]>();
  for (const [spellings, value] of Object.entries(values)) {
    for (const words of spellings.split('|').map((spelling) => spelling.split(' '))) {
      byFirstWord.set(words[0], [...(byFirstWord.get(words[0]) ?? []), { words, value }]);
    }
  }
  return (tokens, start) =>
    byFirstWord
      .get(tokens[start])
      ?.filter(({ words }) => words.every((word, step) => tokens[start + step] === word))
      .map(({ words, value }) => ({ value, end: start + words.length })) ?? [];
}

/** One token that fits a pattern. `read` is given the pattern's groups. */
export const token =
  <Value>(pattern: RegExp, read: (...groups: string[]) => Value | undefined): Parser<Value> =>
  (tokens, start) => {
    const groups = pattern.exec(tokens[start] ?? '')?.slice(1);
    const value = groups && read(...groups);
    return value === undefined ? [] : [{ value, end: start + 1 }];
  };

export const either =
  <Value>(...parsers: Parser<Value>[]): Parser<Value> =>
  (tokens, start) => {
    const matches: Match<Value>[] = [];
    for (const parser of parsers) for (const match of parser(tokens, start)) matches.push(match);
    return matches;
  };

export const maybe =
  <Value>(parser: Parser<Value>): Parser<Value | undefined> =>
  (tokens, start) => [...parser(tokens, start), { value: undefined, end: start }];

/** Words that give no value: `'on|by'`, or `'the?'` where they may be left out. */
type Filler = string;
type Part = Filler | Parser<unknown>;

type ValuesOf<Parts> = Parts extends readonly [infer First, ...infer Rest]
  ? First extends Parser<infer Value>
    ? [Value, ...ValuesOf<Rest>]
    : ValuesOf<Rest>
  : [];

function fillerParser(filler: Filler) {
  const words = table({ [filler.replace(/\?$/, '')]: true });
  return filler.endsWith('?') ? maybe(words) : words;
}

/** Parts in a row. `read` gives nothing for words that fit and mean nothing, like 30 February. */
export function sequence<const Parts extends readonly Part[], const Value>(
  parts: Parts,
  read: (...values: ValuesOf<Parts>) => Value | undefined,
): Parser<Value> {
  const steps = parts.map((part) =>
    typeof part === 'string' ? { parse: fillerParser(part), isFiller: true } : { parse: part },
  );
  function follow(tokens: readonly string[], start: number, step = 0, values: unknown[] = []) {
    const next = steps[step];
    if (!next) {
      const value = read(...(values as ValuesOf<Parts>));
      return value === undefined ? [] : [{ value, end: start }];
    }
    const matches: Match<Value>[] = [];
    for (const { value, end } of next.parse(tokens, start)) {
      matches.push(...follow(tokens, end, step + 1, next.isFiller ? values : [...values, value]));
    }
    return matches;
  }
  return follow;
}

/** From one to `most` of something, with a filler between them. */
export function several<Value>(item: Parser<Value>, between: Filler, most: number) {
  let list: Parser<Value[]> = sequence([item], (only) => [only]);
  for (let length = 1; length < most; length++) {
    const rest = sequence([between, list], (items) => items);
    list = sequence([item, maybe(rest)], (first, others = []) => [first, ...others]);
  }
  return list;
}
