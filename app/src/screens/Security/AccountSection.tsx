import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { ownFactorsQuery } from '../../api/security';
import { Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { present } from '../../stores/overlays';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import { AppLockRow } from '../AppLock';
import { EmailSheet, PasswordSheet } from './CredentialSheets';

/** The sign-in rows of More. */
export function AccountSection() {
  const { navigate } = useNavigation();
  const { user } = useIdentity();
  const lacksMail = useQuery(ownFactorsQuery).data?.obstacles.email === 'not_set_up';
  return (
    <Section title={t('home.account')}>
      <ListRow
        icon="key-outline"
        title={t('signIn.secondFactor')}
        value={t(`security.methods.${user.mfaMethod}`)}
        onPress={() => navigate('MyFactors')}
      />
      <ListRow
        icon="lock-closed-outline"
        title={t('security.changePassword')}
        onPress={() => present((close) => <PasswordSheet close={close} />)}
      />
      <ListRow
        icon="at-outline"
        title={t('security.changeEmail')}
        subtitle={lacksMail ? t('security.emailNeedsMail') : undefined}
        color={lacksMail ? 'muted' : undefined}
        onPress={lacksMail ? undefined : () => present((close) => <EmailSheet close={close} />)}
      />
      <AppLockRow />
      <ListRow
        icon="phone-portrait-outline"
        title={t('security.devices')}
        onPress={() => navigate('Devices')}
      />
      <ListRow
        icon="time-outline"
        title={t('security.activity')}
        onPress={() => navigate('Activity')}
      />
    </Section>
  );
}
