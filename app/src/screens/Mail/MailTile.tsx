import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { unreadMailQuery } from '../../api/mail';
import { ServiceTile } from '../../components/ServiceTile';
import { t } from '../../i18n';

export function MailTile() {
  const { navigate } = useNavigation();
  const count = useQuery(unreadMailQuery).data?.count;
  return (
    <ServiceTile
      title={t('mail.title')}
      note={count ? t('mail.unreadCount', { count }) : t('mail.tileNote')}
      noteTone={count ? 'accent' : undefined}
      icon="mail"
      tone="info"
      onPress={() => navigate('Mailbox')}
    />
  );
}
