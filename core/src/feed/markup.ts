import { UNSPACED } from '../text';

export const TEXT_STYLES = ['bold', 'italic', 'list'] as const;
export type TextStyle = (typeof TEXT_STYLES)[number];

export interface TextSelection {
  start: number;
  end: number;
}

const LETTER = /[\p{L}\p{M}\p{N}]/u;

/** Whether a mark beside this character is inside a word, and so is plain text. */
export const joinsWord = (character: string | undefined, markLength: number) =>
  character !== undefined &&
  LETTER.test(character) &&
  !(markLength > 1 && UNSPACED.test(character));

/** Each mark, and the stretches that have it. Three stars are both. */
const EMPHASIS = {
  bold: { mark: '**', span: /(?<![*\w])\*\*(?=\S)(.*?\S)\*\*(?![*\w])/g },
  italic: {
    mark: '*',
    span: /(?<![*\w])\*((?:\*\*)*[^*\s](?:.*?[^*\s])??(?:\*\*)*)\*(?![*\w])/g,
  },
};

/**
 * Puts a style on the selection, or takes it off if it is there; with only a caret, on its word or
 * line. Gives the new text, and the selection for which a second press undoes the first.
 */
export function toggleStyle(text: string, selection: TextSelection, style: TextStyle) {
  const { start, end, replacement } =
    style === 'list'
      ? toggleList(text, selection)
      : (unmark(text, selection, style) ?? addMarks(text, selection, style));
  const newEnd = start + replacement.length;
  return {
    text: text.slice(0, start) + replacement + text.slice(end),
    selection: { start: selection.start === selection.end ? newEnd : start, end: newEnd },
  };
}

function toggleList(text: string, selection: TextSelection) {
  const { start, end } = widen(text, selection, (character) => character !== '\n');
  const lines = text.slice(start, end);
  const unlisted = /^(?!- )/gm;
  const replacement =
    lines.search(unlisted) < 0 ? lines.replace(/^- /gm, '') : lines.replace(unlisted, '- ');
  return { start, end, replacement };
}

function unmark(text: string, selection: TextSelection, style: keyof typeof EMPHASIS) {
  const { span } = EMPHASIS[style];
  const touched = [...text.matchAll(span)]
    .map(({ index, 0: whole }) => ({ start: index, end: index + whole.length }))
    .filter(({ start, end }) => start <= selection.end && selection.start <= end);
  const [start, end] = [touched[0]?.start, touched.at(-1)?.end];
  if (start === undefined || end === undefined) return undefined;
  return { start, end, replacement: text.slice(start, end).replace(span, '$1') };
}

function addMarks(text: string, selection: TextSelection, style: keyof typeof EMPHASIS) {
  const { mark } = EMPHASIS[style];
  // Marks count only when they touch whole words, and never across lines.
  const selected = text.slice(selection.start, selection.end);
  const words = {
    start: selection.start + Math.max(0, selected.search(/\S/)),
    end: selection.start + selected.trimEnd().length,
  };
  const { start, end } = widen(text, words, (character) =>
    selected === '' ? /\S/.test(character) : joinsWord(character, mark.length),
  );
  const replacement = text.slice(start, end).replace(/\S(.*\S)?/g, (line) =>
    // A list's or a quote's own mark stays in front.
    line.replace(/^((?:[->] |\d+\. )*)(.+)/, `$1${mark}$2${mark}`),
  );
  return { start, end, replacement };
}

function widen(text: string, { start, end }: TextSelection, takes: (character: string) => boolean) {
  while (start > 0 && takes(text.charAt(start - 1))) start -= 1;
  while (end < text.length && takes(text.charAt(end))) end += 1;
  return { start, end };
}
