import { PRIORITIES } from '@groupware/core/todos';
import { keyword } from '../../platform/sheets/headings';
import type { Content, Draft } from './draft';

// A file that release 0.1.0 imported must add nothing again, even where it is now read better.

/** It took a priority of 0 to 4 as a rank, and a symbol as none. */
const FORMER_RANK = /^(p?[1-4]|0|)$/;
/** It took any number or symbol as a status. */
const FORMER_STATUS = /^([\d.,]+ ?%?|[^\p{L}\p{N}]+)$/u;

/** What that release may have made of a row, as far as fingerprints go. */
export const formerReadings = (draft: Draft): Content[] =>
  [draft, ...draft.formerDrafts].flatMap((reading) =>
    reading === draft && !draft.formerly && !draft.offScale ? [] : withGuessedScales(reading),
  );

function withGuessedScales({ content, formerly, offScale = {} }: Draft): Content {
  const former = { ...content, ...formerly };
  const { Status: status, Priority: priority } = offScale;
  const unnote = (line: string) => {
    former.notes = `\n${former.notes}`.replace(`\n${line}`, '').slice(1);
  };
  if (status !== undefined && FORMER_STATUS.test(status)) unnote(`Status: ${status}`);
  if (priority !== undefined && FORMER_RANK.test(keyword(priority))) {
    unnote(`Priority: ${priority}`);
    former.priority = PRIORITIES[Number(keyword(priority).slice(-1)) - 1];
  }
  return former;
}

/** Pairs each draft with another reading of its row. */
export function addFormerDrafts(drafts: Draft[], former: Draft[]) {
  const byRow = new Map(former.map((draft) => [draft.row, draft]));
  for (const draft of drafts) {
    const twin = byRow.get(draft.row);
    if (twin) draft.formerDrafts.push(twin);
  }
}
