import { ListRow } from '../../components/ListRow';
import { present } from '../../stores/overlays';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import { formatTimeOfDay } from '../../i18n/format';
import { QuietHoursSheet } from './QuietHoursSheet';

export function QuietHoursRow() {
  const { quietFrom, quietTo } = useIdentity().user;
  const span =
    quietFrom &&
    quietTo &&
    t('notifications.quietSpan', {
      from: formatTimeOfDay(quietFrom),
      to: formatTimeOfDay(quietTo),
    });
  return (
    <ListRow
      icon="moon-outline"
      title={t('notifications.quietHours')}
      value={span ?? t('notifications.quietOff')}
      onPress={() => present((close) => <QuietHoursSheet close={close} />)}
    />
  );
}
