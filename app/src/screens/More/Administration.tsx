import { useNavigation } from '@react-navigation/native';
import { Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { HolidaysRow } from '../Workdays';

const STAFF_PLACES = [
  { screen: 'OrgChart', icon: 'people-outline', title: 'home.employees' },
  { screen: 'StaffImport', icon: 'download-outline', title: 'staffImport.title' },
  { screen: 'AllAppointments', icon: 'swap-horizontal-outline', title: 'appointments.title' },
  { screen: 'FormerPeople', icon: 'archive-outline', title: 'people.former' },
] as const;

const ADMIN_PLACES = [
  { screen: 'InviteUsers', icon: 'person-add-outline', title: 'onboarding.inviteTitle' },
  { screen: 'Settings', icon: 'settings-outline', title: 'settings.title' },
  { screen: 'Security', icon: 'shield-checkmark-outline', title: 'security.title' },
] as const;

/** The rows of More for HR and admins. */
export function Administration({ isAdmin }: { isAdmin: boolean }) {
  const { navigate } = useNavigation();
  return (
    <Section title={t('home.administration')}>
      {[...(isAdmin ? ADMIN_PLACES : []), ...STAFF_PLACES].map(({ screen, icon, title }) => (
        <ListRow key={screen} icon={icon} title={t(title)} onPress={() => navigate(screen)} />
      ))}
      <HolidaysRow />
    </Section>
  );
}
