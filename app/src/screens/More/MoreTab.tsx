import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../components/Badges';
import { Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { confirm } from '../../components/overlays/prompts';
import { Page } from '../../components/Page';
import { WorkspaceAddress } from '../../components/WorkspaceAddress';
import { useIdentity, useSession } from '../../context/session';
import { t } from '../../i18n';

export function MoreTab() {
  const { navigate } = useNavigation();
  const { user, workspace } = useIdentity();
  const { signOut } = useSession();
  const isAdmin = user.role === 'admin';

  async function askToSignOut() {
    const question = { title: t('home.signOutTitle'), message: t('home.signOutMessage') };
    if (await confirm({ ...question, confirmLabel: t('home.signOut'), destructive: true }))
      await signOut();
  }

  return (
    <Page>
      <Section>
        <ListRow
          title={user.name}
          subtitle={`${t(`people.roles.${user.role}`)} · ${workspace.name}`}
          leading={<Avatar name={user.name} size={48} />}
        />
      </Section>
      <Section title={t('home.account')}>
        <ListRow
          icon="key-outline"
          title={t('signIn.secondFactor')}
          value={t(`security.methods.${user.mfaMethod}`)}
          onPress={() => navigate('MyFactors')}
        />
      </Section>
      <Section title={t('home.administration')}>
        {isAdmin && (
          <ListRow
            icon="person-add-outline"
            title={t('onboarding.inviteTitle')}
            onPress={() => navigate('InviteUsers')}
          />
        )}
        {isAdmin && (
          <ListRow
            icon="shield-checkmark-outline"
            title={t('security.title')}
            onPress={() => navigate('Security')}
          />
        )}
      </Section>
      <WorkspaceAddress code={workspace.code} />
      <Section>
        <ListRow
          icon="log-out-outline"
          color="danger"
          title={t('home.signOut')}
          trailing={null}
          onPress={askToSignOut}
        />
      </Section>
    </Page>
  );
}
