export const TEXT_STYLES = ['bold', 'italic', 'list'] as const;
export type TextStyle = (typeof TEXT_STYLES)[number];

export interface TextSelection {
  start: number;
  end: number;
}

const EMPHASIS = { bold: '**', italic: '*' };

/** Puts a style's marks on the selection; with only a caret, on its word or line. */
export function applyStyle(text: string, { start, end }: TextSelection, style: TextStyle): string {
  const [before, after] = [text.slice(0, start), text.slice(end)];
  if (style === 'list') {
    const from = before.lastIndexOf('\n') + 1;
    return text.slice(0, from) + text.slice(from, end).replace(/^(?!- )/gm, '- ') + after;
  }
  const word = {
    start: start - (before.split(/\s/).pop()?.length ?? 0),
    end: end + after.search(/\s|$/),
  };
  const range = start === end ? word : { start, end };
  // Marks count only when they touch the words, and never across lines.
  const mark = EMPHASIS[style];
  const styled = text.slice(range.start, range.end).replace(/\S(.*\S)?/g, `${mark}$&${mark}`);
  return text.slice(0, range.start) + styled + text.slice(range.end);
}
