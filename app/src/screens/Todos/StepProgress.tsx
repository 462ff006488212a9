import type { Step } from '@groupware/core/todos';
import { ProgressBar } from '../../components/ProgressBar';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { t } from '../../i18n';

export function StepProgress({ steps }: { steps: Step[] }) {
  const count = steps.length;
  if (count === 0) return null;
  const done = steps.filter((step) => step.done).length;
  return (
    <Row>
      <Column grow>
        <ProgressBar fraction={done / count} label={t('todos.card.steps', { done, count })} />
      </Column>
      <Text aria-hidden variant="caption" color="muted">{`${done}/${count}`}</Text>
    </Row>
  );
}
