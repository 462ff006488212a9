import { useNavigation } from '@react-navigation/native';
import { Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';

/** The sign-in rows of More. */
export function AccountSection() {
  const { navigate } = useNavigation();
  const { user } = useIdentity();
  return (
    <Section title={t('home.account')}>
      <ListRow
        icon="key-outline"
        title={t('signIn.secondFactor')}
        value={t(`security.methods.${user.mfaMethod}`)}
        onPress={() => navigate('MyFactors')}
      />
    </Section>
  );
}
