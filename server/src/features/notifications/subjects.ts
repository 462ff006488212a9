import type { Acting, Scope } from '../../platform/work';
import type { NotificationRow } from './tables';

/** What happened: its kind, and the few facts that its subject will not hold later. */
export interface News {
  kind: string;
}

/** A stored notification as its feature reads it. */
export type Told<Of extends News> = Of & {
  refId: string;
  byId: string | null;
  /** The present name of whoever did it. */
  by: string;
};

export type Wording =
  /** A `silent` one neither rings nor is mailed. */
  | { title: string; body?: string; link: string; silent?: boolean; gone?: false }
  /** Its subject is gone or out of the reader's sight, so the title holds nothing of it. */
  | { title: string; gone: true };

/** One type of record that people are notified about. */
export interface Subject<Of extends News> {
  /** Where a notification leads once its subject is gone. */
  home: string;
  /** Whether someone with no app open is mailed its title, which must then quote nobody. */
  mailed?(kind: Of['kind']): boolean;
  /** Loads these rows' subjects through the reader's access rules, and gives what words a row. */
  describe(
    scope: Acting<Scope>,
    rows: Told<Of>[],
  ): Promise<(row: Told<Of>) => Wording> | ((row: Told<Of>) => Wording);
}

export const subjects = new Map<string, Subject<News>>();

export const isMailed = ({ subject, kind }: Pick<NotificationRow, 'subject' | 'kind'>) =>
  subjects.get(subject)?.mailed?.(kind) ?? false;

export const gone = (title: string): Wording => ({ title, gone: true });

export const refIdsOf = (rows: { refId: string }[]) => [...new Set(rows.map(({ refId }) => refId))];

export const byId = <Row extends { id: string }>(rows: Row[]) =>
  new Map<string | undefined, Row>(rows.map((row) => [row.id, row]));
