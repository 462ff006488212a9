import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { EmptyState } from '../../components/States';
import { WorkspaceAddress } from '../../components/WorkspaceAddress';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { workspace } = useIdentity();
  return (
    <Page>
      <EmptyState
        icon="sparkles-outline"
        title={t('onboarding.welcome', { company: workspace.name })}
        hint={t('onboarding.welcomeHint')}
      />
      <WorkspaceAddress code={workspace.code} />
      <Button label={t('common.continue')} onPress={navigation.goBack} />
    </Page>
  );
}
