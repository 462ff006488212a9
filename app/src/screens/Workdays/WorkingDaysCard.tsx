import { changeListSetting } from '../../api/workspace';
import { ChoiceChip } from '../../components/Chips';
import { Card } from '../../components/Card';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import { formatWeekday } from '../../i18n/format';

const WEEKDAY_NAMES = Array.from({ length: 7 }, (_, weekday) => formatWeekday(weekday));

interface Toggle {
  weekday: number;
  isWorking: boolean;
  /** The week as it looked at the tap. */
  shown: number[];
}

function toggled(days: number[], { weekday, isWorking }: Toggle) {
  const others = days.filter((each) => each !== weekday);
  return isWorking ? [...others, weekday] : others;
}

export function WorkingDaysCard() {
  const { workspace } = useIdentity();
  const save = useAction(
    (change: Toggle) => changeListSetting('workingDays', (days) => toggled(days, change)),
    { inOrder: true },
  );
  const { sending } = save;
  const workingDays = sending ? toggled(sending.shown, sending) : workspace.workingDays;

  function toggle(weekday: number) {
    const change = { weekday, isWorking: !workingDays.includes(weekday), shown: workingDays };
    if (toggled(workingDays, change).length > 0) save.run(change);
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
