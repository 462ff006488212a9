import type { Skipped } from '@groupware/core/imports';
import { t } from '../../i18n';
import type { TextKey } from '../../i18n';
import { Column } from '../Layout';
import { Text } from '../Text';
import { LongSection } from '../LongSection';

const NAMED_ROWS = 8;

export const SkippedLists = ({ skipped }: { skipped: Skipped[] }) => (
  <>
    <SkippedList title="imports.skippedRows" entries={skipped.filter(({ field }) => !field)} />
    <SkippedList title="imports.skippedValues" entries={skipped.filter(({ field }) => field)} />
  </>
);

/** Rows that share a reason share a line, so that sixty alike do not bury the one that differs. */
function SkippedList({ title, entries }: { title: TextKey; entries: Skipped[] }) {
  const rowsByReason = new Map<string, number[]>(entries.map(({ reason }) => [reason, []]));
  for (const { reason, row } of entries) rowsByReason.get(reason)?.push(row);
  return (
    <LongSection title={t(title, { total: entries.length })} items={[...rowsByReason]}>
      {([reason, rows]) => (
        <Column key={reason} padding="lg" gap="xxs">
          <Text>{nameRows(rows)}</Text>
          <Text variant="small" color="muted">
            {reason}
          </Text>
        </Column>
      )}
    </LongSection>
  );
}

function nameRows(rows: number[]) {
  const numbers = rows.slice(0, NAMED_ROWS).join(', ');
  return rows.length > NAMED_ROWS
    ? t('imports.manyRows', { numbers, others: rows.length - NAMED_ROWS })
    : t('imports.rows', { numbers, count: rows.length });
}
