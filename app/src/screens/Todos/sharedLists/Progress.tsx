import type { ListCounts } from '@groupware/core/todos';
import { Chip } from '../../../components/Chips';
import { Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { t } from '../../../i18n';
import { describeProgress } from './wording';

const COUNT_TONES = { overdue: 'danger', blocked: 'danger', unassigned: 'muted' } as const;

export const ListProgressBar = ({ counts }: { counts: ListCounts }) => (
  <ProgressBar
    fraction={counts.done / (counts.done + counts.open || 1)}
    label={describeProgress(counts)}
  />
);

/** The bar, and under it how many open to-dos need someone's attention. */
export function Progress({ counts }: { counts: ListCounts }) {
  const shown = (['overdue', 'blocked', 'unassigned'] as const).filter((name) => counts[name] > 0);
  return (
    <>
      <ListProgressBar counts={counts} />
      {shown.length > 0 && (
        <Row wrap gap="xs">
          {shown.map((name) => (
            <Chip
              key={name}
              tone={COUNT_TONES[name]}
              label={t(`todoLists.counts.${name}`, { count: counts[name] })}
            />
          ))}
        </Row>
      )}
    </>
  );
}
