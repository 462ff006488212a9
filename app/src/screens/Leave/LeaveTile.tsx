import { useNavigation } from '@react-navigation/native';
import { ServiceTile } from '../../components/ServiceTile';
import { t } from '../../i18n';
import { useWaitingLeaveCount } from './WaitingLeave';

export function LeaveTile() {
  const { navigate } = useNavigation();
  const count = useWaitingLeaveCount();
  return (
    <ServiceTile
      title={t('leave.title')}
      note={count > 0 ? t('leave.waitingCount', { count }) : t('leave.tileNote')}
      noteTone={count > 0 ? 'warning' : undefined}
      icon="sunny"
      tone="warning"
      onPress={() => navigate('Leave')}
    />
  );
}
