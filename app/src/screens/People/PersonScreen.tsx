import type { Profile } from '@groupware/core/people';
import { isStaff } from '@groupware/core/people';
import { useQuery } from '@tanstack/react-query';
import { personQuery } from '../../api/people';
import { Avatar } from '../../components/Avatar';
import { HeaderButton } from '../../components/Button';
import { Column } from '../../components/Layout';
import { present } from '../../stores/overlays';
import { Page } from '../../components/Page';
import { Loaded } from '../../components/States';
import { Text } from '../../components/Text';
import { WorkRecordRows } from '../../components/WorkRecordRows';
import { useIdentity } from '../../context/session';
import { useHeader } from '../../hooks/useHeader';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { EmploymentSection } from './EmploymentSection';
import { MessageButton } from './MessageButton';
import { ContactSection, ReportsSection, WorkSection } from './ProfileSections';
import { EmployeeSheet, OwnProfileSheet } from './ProfileSheets';
import { StatusChip } from './StatusChip';

export function PersonScreen({ route }: ScreenProps<'Person'>) {
  const { user } = useIdentity();
  // A list's copy shows at once, but its status may be old.
  const query = useQuery({ ...personQuery(route.params.id), refetchOnMount: 'always' });
  const shown = query.data;
  const EditSheet = isStaff(user.role) ? EmployeeSheet : shown?.id === user.id && OwnProfileSheet;
  useHeader({
    actions: shown && !shown.hasLeft && EditSheet && (
      <HeaderButton
        icon="create-outline"
        label={t('people.editProfile')}
        onPress={() => present((close) => <EditSheet person={shown} close={close} />)}
      />
    ),
  });
  return (
    <Page>
      <Loaded query={query}>
        {(person) => (
          <>
            <Heading person={person} />
            {person.id !== user.id && !person.hasLeft && <MessageButton personId={person.id} />}
            <ContactSection person={person} />
            <WorkSection person={person} />
            <EmploymentSection person={person} />
            <WorkRecordRows person={person} />
            <ReportsSection person={person} />
          </>
        )}
      </Loaded>
    </Page>
  );
}

const Heading = ({ person }: { person: Profile }) => (
  <Column align="center" gap="sm">
    <Avatar name={person.name} size={80} />
    <Column align="center" gap="xxs">
      <Text role="heading" variant="headline" centered>
        {person.name}
      </Text>
      {person.position !== null && (
        <Text color="muted" centered>
          {person.position}
        </Text>
      )}
    </Column>
    <Column>
      <StatusChip status={person.status} hasLeft={person.hasLeft} />
    </Column>
  </Column>
);
