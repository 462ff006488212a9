import { useNavigation } from '@react-navigation/native';
import { Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { present } from '../../stores/overlays';
import { Page } from '../../components/Page';
import { EmptyState } from '../../components/States';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import { regionName } from '../../i18n/regions';
import { CompanySheet } from './CompanySheet';
import { WorkSites } from './WorkSites';

export function SettingsScreen() {
  const { user, workspace } = useIdentity();
  const { navigate } = useNavigation();

  async function edit() {
    const hasNewCountry = await present<boolean>((close) => <CompanySheet close={close} />);
    if (hasNewCountry) navigate('Holidays', { check: 'true' });
  }

  if (user.role !== 'admin')
    return <EmptyState icon="lock-closed-outline" title={t('settings.adminsOnly')} />;
  return (
    <Page>
      <Section title={t('settings.company')}>
        <ListRow title={t('onboarding.companyName')} value={workspace.name} />
        <ListRow title={t('settings.payDay')} value={String(workspace.payDay)} />
        {(['timeZone', 'country', 'currency'] as const).map((name) => (
          <ListRow
            key={name}
            title={t(`onboarding.${name}`)}
            value={workspace[name] ? regionName(name, workspace[name]) : t('common.none')}
          />
        ))}
        <ListRow
          icon="create-outline"
          color="accent"
          title={t('settings.editCompany')}
          trailing={null}
          onPress={edit}
        />
      </Section>
      <WorkSites sites={workspace.workSites} />
    </Page>
  );
}
