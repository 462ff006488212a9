import { joinsWord } from '@groupware/core/feed';
import type { MarkdownIt, StateCore, StateInline, Token } from 'markdown-it';

/** How a line must begin to start each block. Markdown also takes "+ 5 degrees" and ">5 people". */
const BLOCK_STARTS: Record<string, RegExp> = {
  list: /^(-|[1-9]\d*\.)[ \t]+\S/,
  blockquote: /^>\s/,
  fence: /^```/,
};

/** Narrows Markdown to the marks that the docs list, so that all else shows as it was typed. */
export function keepPlainText({ block, inline, core }: MarkdownIt) {
  for (const { name, fn: parse, alt } of block.ruler.__rules__) {
    const start = BLOCK_STARTS[name];
    if (!start) continue;
    block.ruler.at(
      name,
      (state, line, ...rest) =>
        start.test(state.src.slice((state.bMarks[line] ?? 0) + (state.tShift[line] ?? 0))) &&
        parse(state, line, ...rest),
      { alt },
    );
  }

  inline.State = class extends inline.State {
    override scanDelims(start: number, canSplitWord: boolean) {
      const run = super.scanDelims(start, canSplitWord);
      const { opens, closes } = placeOfMark(this.src, start, run.length);
      return { ...run, can_open: run.can_open && opens, can_close: run.can_close && closes };
    }
  };
  inline.ruler.before('backticks', 'backtick_in_word', keepBacktickInWord);
  core.ruler.after('block', 'typed_numbers', keepTypedNumbers);
  core.ruler.after('block', 'fence_first_line', keepFirstLineOfCode);
}

function placeOfMark(text: string, start: number, length: number) {
  if (text[start] === '_') return { opens: false, closes: false };
  const [before, after] = [text[start - 1], text[start + length]];
  // A lone star is also a product or a wildcard: (2)*(3), src/*/lib, *.txt
  const isLone = length === 1;
  const isOperand = (character = '', signs: RegExp) => isLone && signs.test(character);
  return {
    opens:
      !joinsWord(before, length) && !isOperand(before, /[)\]/\\.%]/) && !isOperand(after, /[./]/),
    closes: !joinsWord(after, length) && !isOperand(after, /[([/\\]/),
  };
}

/** Some keyboards give a backtick for an apostrophe. */
function keepBacktickInWord(state: StateInline, isLookingAhead: boolean) {
  const { src, pos } = state;
  if (src[pos] !== '`' || !joinsWord(src[pos - 1], Infinity)) return false;
  if (!isLookingAhead) state.pending += '`';
  state.pos += 1;
  return true;
}

/** Markdown numbers a list by itself, so one starts afresh wherever the typed numbers jump. */
function keepTypedNumbers(state: StateCore) {
  const nextAtLevel = new Map<number, number>();
  state.tokens = state.tokens.flatMap((token): Token[] => {
    if (token.type === 'ordered_list_open') nextAtLevel.delete(token.level + 1);
    if (token.type !== 'list_item_open' || token.info === '') return [token];
    const typed = Number(token.info);
    const expected = nextAtLevel.get(token.level) ?? typed;
    nextAtLevel.set(token.level, typed + 1);
    if (typed === expected) return [token];
    const restart = new state.Token('ordered_list_open', 'ol', 1);
    restart.attrSet('start', token.info);
    return [new state.Token('ordered_list_close', 'ol', -1), restart, token];
  });
}

/** Markdown takes what follows the opening backticks for a language's name, and drops it. */
function keepFirstLineOfCode({ tokens }: StateCore) {
  for (const token of tokens) {
    if (token.type !== 'fence' || token.info.trim() === '') continue;
    token.content = `${token.info.trim()}\n${token.content}`;
    token.info = '';
  }
}
