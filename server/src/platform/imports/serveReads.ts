import type { ErrorBody } from '@groupware/core/api';
import type { FileReport, ReadChoices } from '@groupware/core/imports';
import { ApiError } from '../errors';
import type { Layout } from '../sheets/table';
import { openFile } from './openFile';
import type { OpenFile } from './openFile';

/** One feature's way to read a file. */
export interface Importer<Job extends ReadChoices, Row> {
  layout: Layout;
  read(file: OpenFile, job: Job): Promise<{ rows: Iterable<Row>; ignoredColumns: string[] }>;
}

export type FileSummary = Omit<FileReport, 'skipped'>;

/** For one file: its job, then its bytes piece by piece, then "more" until the last answer. */
export type Question<Job> = Job | Buffer | 'more';

/** "More" gets batches of rows and then the summary, or else a refusal. The others get nothing. */
export interface Answer<Row> {
  rows?: Row[];
  summary?: FileSummary;
  refusal?: ErrorBody;
}

/** The server holds one batch at a time, so this bounds what an import costs it. */
const BATCH = { rows: 200, characters: 100_000 };

function* inSmallBatches<Row>(all: Iterable<Row>) {
  let [rows, characters] = [[] as Row[], 0];
  for (const row of all) {
    characters += JSON.stringify(row).length;
    if (rows.push(row) < BATCH.rows && characters < BATCH.characters) continue;
    yield rows;
    [rows, characters] = [[], 0];
  }
  if (rows.length > 0) yield rows;
}

/** Makes this process the one that a `Reader` asks. */
export function serveReads<Job extends ReadChoices, Row>(importer: Importer<Job, Row>) {
  async function* answersTo(job: Job, pieces: Buffer[]): AsyncGenerator<Answer<Row>, Answer<Row>> {
    let file: OpenFile | undefined;
    try {
      file = await openFile(Buffer.concat(pieces.splice(0)), importer.layout, job);
      const { rows: all, ignoredColumns } = await importer.read(file, job);
      for (const rows of inSmallBatches(all)) yield { rows };
      return { summary: { ...file.shown, ignoredColumns } };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // The cause may be the encoding or the sheet, which the text then shows.
      return { refusal: { ...error.body, ...file?.shown } };
    }
  }

  let pieces: Buffer[];
  let answers: ReturnType<typeof answersTo>;

  async function answer(question: Question<Job>): Promise<Answer<Row>> {
    if (question === 'more') return (await answers.next()).value;
    if (Buffer.isBuffer(question)) pieces.push(question);
    else answers = answersTo(question, (pieces = []));
    return {};
  }

  // A terminal or service manager signals every process. This one stays while the server drains.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);

  process.on('message', (question: Question<Job>) => {
    void answer(question).then((reply) => process.send?.(reply));
  });
}
