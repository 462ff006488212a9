import { Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';

/** Where a sign-in by recovery code lands, since the phone with the factor may be lost. */
export function RecoveredScreen({ navigation: { navigate } }: ScreenProps<'Recovered'>) {
  return (
    <Page>
      <Text color="muted">{t('security.recovered.intro')}</Text>
      <Section>
        <ListRow
          icon="key-outline"
          title={t('security.recovered.replace')}
          subtitle={t('security.recovered.replaceHint')}
          onPress={() => navigate('MyFactors')}
        />
        <ListRow
          icon="phone-portrait-outline"
          title={t('security.recovered.endDevice')}
          subtitle={t('security.recovered.endDeviceHint')}
          onPress={() => navigate('Devices')}
        />
      </Section>
    </Page>
  );
}
