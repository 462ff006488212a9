import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { waitingApprovalsQuery } from '../../api/approvals';
import { ServiceTile } from '../../components/ServiceTile';
import { t } from '../../i18n';
import { useOtherRequestCount } from './OtherRequests';

/** Everything that waits for my decision. */
export const useWaitingCount = () =>
  (useQuery(waitingApprovalsQuery).data?.count ?? 0) + useOtherRequestCount();

export function ApprovalsTile() {
  const { navigate } = useNavigation();
  const count = useWaitingCount();
  return (
    <ServiceTile
      title={t('approvals.title')}
      note={count > 0 ? t('approvals.tileWaiting', { count }) : t('approvals.tileNote')}
      noteTone={count > 0 ? 'warning' : undefined}
      icon="document-text"
      tone="warning"
      onPress={() => navigate('Approvals')}
    />
  );
}
