import type { Month } from '@groupware/core/months';
import { addMonths } from '@groupware/core/months';
import { formatMonth } from '../i18n/format';
import { t } from '../i18n';
import { IconButton } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface Props<Period> {
  value: Period;
  onChange: (value: Period) => void;
}

function Stepper(props: { unit: 'month' | 'year'; label: string; step: (by: 1 | -1) => void }) {
  const { unit, label, step } = props;
  const previous = t(`attendance.periods.${unit}.previous`);
  const next = t(`attendance.periods.${unit}.next`);
  return (
    <Row>
      <IconButton
        repeatable
        icon="chevron-back"
        color="accent"
        label={previous}
        onPress={() => step(-1)}
      />
      <Text role="heading" aria-live="polite" variant="heading" centered grow>
        {label}
      </Text>
      <IconButton
        repeatable
        icon="chevron-forward"
        color="accent"
        label={next}
        onPress={() => step(1)}
      />
    </Row>
  );
}

export const MonthStepper = ({ value, onChange }: Props<Month>) => (
  <Stepper unit="month" label={formatMonth(value)} step={(by) => onChange(addMonths(value, by))} />
);

export const YearStepper = ({ value, onChange }: Props<number>) => (
  <Stepper unit="year" label={String(value)} step={(by) => onChange(value + by)} />
);
