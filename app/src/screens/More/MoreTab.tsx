import { isStaff } from '@groupware/core/people';
import { useNavigation } from '@react-navigation/native';
import { Avatar } from '../../components/Avatar';
import { Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { WorkspaceAddress } from '../../components/WorkspaceAddress';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import { ExactAlarmsRow, MissedMailRow, QuietHoursRow } from '../Notifications';
import { AccountSection, SignOutRow } from '../Security';
import { Administration } from './Administration';
import { StatusRow } from './StatusRow';

export function MoreTab() {
  const { navigate } = useNavigation();
  const { user, workspace } = useIdentity();

  return (
    <Page>
      <Section>
        <ListRow
          title={user.name}
          subtitle={`${t(`people.roles.${user.role}`)} · ${workspace.name}`}
          leading={<Avatar name={user.name} size={48} />}
          onPress={() => navigate('Person', { id: user.id })}
        />
      </Section>
      <Section>
        <StatusRow />
        <QuietHoursRow />
        <MissedMailRow />
        <ExactAlarmsRow />
        <ListRow
          icon="ribbon-outline"
          title={t('appointments.mine')}
          onPress={() => navigate('MyAppointments')}
        />
      </Section>
      <AccountSection />
      {isStaff(user.role) && <Administration isAdmin={user.role === 'admin'} />}
      <WorkspaceAddress code={workspace.code} />
      <Section>
        <SignOutRow />
      </Section>
    </Page>
  );
}
