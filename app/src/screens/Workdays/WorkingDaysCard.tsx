import { changeWorkspace } from '../../api/workspace';
import { ChoiceChip } from '../../components/Chips';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatWeekday } from '../../i18n/format';

const WEEKDAY_NAMES = Array.from({ length: 7 }, (_, weekday) => formatWeekday(weekday));

export function WorkingDaysCard() {
  const { workspace } = useIdentity();
  const save = useAction((days: number[]) => changeWorkspace({ workingDays: days }), {
    inOrder: true,
  });
  const workingDays = save.sending ?? workspace.workingDays;

  function toggle(weekday: number) {
    const others = workingDays.filter((each) => each !== weekday);
    if (others.length > 0) save.run(workingDays.includes(weekday) ? others : [...others, weekday]);
  }

  return (
    <Card>
      <Text role="heading" variant="strong">
        {t('workdays.workingDays')}
      </Text>
      <Row wrap style={{ rowGap: 0 }}>
        {WEEKDAY_NAMES.map((name, weekday) => (
          <ChoiceChip
            key={weekday}
            label={name}
            chosen={workingDays.includes(weekday)}
            onPress={() => toggle(weekday)}
          />
        ))}
      </Row>
      <Text variant="caption" color="muted">
        {t('workdays.workingDaysHint')}
      </Text>
    </Card>
  );
}
