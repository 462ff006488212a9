// The entry of the child process that reads imported files. `reader.ts` starts it.
import type { ErrorBody } from '@groupware/core/api';
import { ApiError } from '../../platform/errors';
import { readFile } from './readFile';
import type { FileSummary, ReadJob, ReadRow } from './readFile';

/** For one file: its job, then its bytes piece by piece, then "more" until the last answer. */
export type Question = ReadJob | Buffer | 'more';

/** "More" gets batches of rows and then the summary, or else a refusal. The others get nothing. */
export interface Answer {
  rows?: ReadRow[];
  summary?: FileSummary;
  refusal?: ErrorBody;
}

/** The server holds one batch at a time, so this bounds what an import costs it. */
const BATCH = { rows: 200, characters: 100_000 };

function* inSmallBatches(all: Iterable<ReadRow>) {
  let [rows, characters] = [[] as ReadRow[], 0];
  for (const row of all) {
    characters += JSON.stringify(row).length;
    if (rows.push(row) < BATCH.rows && characters < BATCH.characters) continue;
    yield rows;
    [rows, characters] = [[], 0];
  }
  if (rows.length > 0) yield rows;
}

async function* answersTo(job: ReadJob, pieces: Buffer[]): AsyncGenerator<Answer, Answer> {
  try {
    const file = await readFile(Buffer.concat(pieces.splice(0)), job);
    for (const rows of inSmallBatches(file.rows)) yield { rows };
    return { summary: file.summary };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: error.body };
  }
}

let pieces: Buffer[];
let answers: ReturnType<typeof answersTo>;

async function answer(question: Question): Promise<Answer> {
  if (question === 'more') return (await answers.next()).value;
  if (Buffer.isBuffer(question)) pieces.push(question);
  else answers = answersTo(question, (pieces = []));
  return {};
}

// A terminal or service manager signals every process. This one stays while the server drains.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);

process.on('message', (question: Question) => {
  void answer(question).then((reply) => process.send?.(reply));
});
