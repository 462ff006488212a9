import { isStaff } from '@groupware/core/people';
import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../components/Badges';
import { Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { WorkspaceAddress } from '../../components/WorkspaceAddress';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import { QuietHoursRow } from '../Notifications/QuietHoursRow';
import { AccountSection } from '../Security/AccountSection';
import { SignOutRow } from '../Security/SignOutRow';
import { HolidaysRow } from '../Workdays/HolidaysRow';

export function MoreTab() {
  const { navigate } = useNavigation();
  const { user, workspace } = useIdentity();
  const isAdmin = user.role === 'admin';

  return (
    <Page>
      <Section>
        <ListRow
          title={user.name}
          subtitle={`${t(`people.roles.${user.role}`)} · ${workspace.name}`}
          leading={<Avatar name={user.name} size={48} />}
        />
      </Section>
      <Section>
        <QuietHoursRow />
      </Section>
      <AccountSection />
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
        {isStaff(user.role) && <HolidaysRow />}
      </Section>
      <WorkspaceAddress code={workspace.code} />
      <Section>
        <SignOutRow />
      </Section>
    </Page>
  );
}
