import type { LeaveSettings, LeaveType } from '@groupware/core/leave';
import { LEAVE_TYPES } from '@groupware/core/leave';
import { changeLeaveSettings } from '../../api/leave';
import { Card } from '../../components/Card';
import { ChoiceChip } from '../../components/Chips';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';

/** Which types of leave come off the balance. */
export function DrawingTypesCard({ settings }: { settings: LeaveSettings }) {
  const save = useAction((types: LeaveType[]) => changeLeaveSettings({ drawsOnBalance: types }), {
    refreshes: ['leave'],
    inOrder: true,
  });
  const chosen = save.sending ?? settings.drawsOnBalance;
  const toggle = (type: LeaveType) =>
    save.run(chosen.includes(type) ? chosen.filter((each) => each !== type) : [...chosen, type]);
  return (
    <Card>
      <Text role="heading" variant="strong">
        {t('leave.draws')}
      </Text>
      <Row wrap style={{ rowGap: 0 }}>
        {LEAVE_TYPES.map((type) => (
          <ChoiceChip
            key={type}
            label={t(`leave.types.${type}`)}
            chosen={chosen.includes(type)}
            onPress={() => toggle(type)}
          />
        ))}
      </Row>
      <Text variant="caption" color="muted">
        {t('leave.drawsHint')}
      </Text>
    </Card>
  );
}
