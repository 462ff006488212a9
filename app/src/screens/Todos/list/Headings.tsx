import type { PersonRef } from '@groupware/core/people';
import type { DueSection, Workload } from '@groupware/core/todos';
import { useQuery } from '@tanstack/react-query';
import { workloadsQuery } from '../../../api/todos';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAction } from '../../../hooks/useAction';
import { t } from '../../../i18n';
import { moveAllOverdue } from '../actions';
import { useStyles } from './list.styles';

export function DueHeading({ section, plain }: { section: DueSection; plain: boolean }) {
  const styles = useStyles();
  const isOverdue = section === 'overdue';
  return (
    <Row wrap justify="space-between" style={styles.heading}>
      <Text role="heading" variant="strong" color={isOverdue ? 'danger' : 'text'}>
        {t(`todos.sections.${section}`)}
      </Text>
      {isOverdue && !plain && <MoveOverdueButton />}
    </Row>
  );
}

function MoveOverdueButton() {
  const move = useAction(moveAllOverdue);
  return (
    <Touchable disabled={move.busy} onPress={() => move.run()} style={useStyles().headingAction}>
      <Text variant="label" color="accent">
        {t('todos.actions.moveOverdue')}
      </Text>
    </Touchable>
  );
}

const COUNT_COLORS = { open: 'muted', overdue: 'danger', blocked: 'danger' } as const;

export function PersonHeading({ person }: { person: PersonRef }) {
  const styles = useStyles();
  const workload = useQuery(workloadsQuery).data?.find(({ id }) => id === person.id);
  return (
    <Row wrap justify="space-between" style={styles.heading}>
      <Text role="heading" variant="strong" numberOfLines={1}>
        {person.name}
      </Text>
      {workload && <WorkloadCounts workload={workload} />}
    </Row>
  );
}

export const WorkloadCounts = ({ workload }: { workload: Workload }) => (
  <Row wrap>
    {(['open', 'overdue', 'blocked'] as const)
      .filter((name) => workload[name] > 0)
      .map((name) => (
        <Text key={name} variant="caption" color={COUNT_COLORS[name]}>
          {t(`todos.workload.${name}`, { count: workload[name] })}
        </Text>
      ))}
  </Row>
);
