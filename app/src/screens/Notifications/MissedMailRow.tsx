import { useQuery } from '@tanstack/react-query';
import { changeOwnProfile, meQuery } from '../../api/people';
import { SwitchRow } from '../../components/ListRow';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';

export function MissedMailRow() {
  const saved = useQuery(meQuery).data?.missedMail ?? true;
  const change = useAction((missedMail: boolean) => changeOwnProfile({ missedMail }), {
    inOrder: true,
  });
  return (
    <SwitchRow
      icon="mail-unread-outline"
      title={t('notifications.missedMail')}
      subtitle={t('notifications.missedMailHint')}
      on={change.sending ?? saved}
      onChange={change.run}
    />
  );
}
