import type { Profile, Role } from '@groupware/core/people';
import { isStaff, ROLES } from '@groupware/core/people';
import { useNavigation } from '@react-navigation/native';
import { changePerson } from '../../api/people';
import { Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { chooseOne } from '../../components/overlays/prompts';
import { useIdentity } from '../../context/session';
import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';

/** What HR and admins keep about someone. */
export function EmploymentSection({ person }: { person: Profile }) {
  const { navigate } = useNavigation();
  const { user } = useIdentity();
  if (!isStaff(user.role)) return null;
  return (
    <Section title={t('people.employment')}>
      <RoleRow person={person} changeable={user.role === 'admin' && !person.hasLeft} />
      <ListRow
        icon="ribbon-outline"
        title={t('appointments.title')}
        onPress={() => navigate('PersonAppointments', { id: person.id })}
      />
    </Section>
  );
}

function RoleRow({ person, changeable }: { person: Profile; changeable: boolean }) {
  const change = useAction((role: Role) => changePerson(person.id, { role }), {
    refreshes: ['people', 'me'],
    success: t('people.roleChanged'),
  });
  async function choose() {
    const options = ROLES.map((value) => ({
      value,
      label: t(`people.roles.${value}`),
      hint: t(`people.roleHints.${value}`),
    }));
    const chosen = await chooseOne(t('people.role'), options, person.role);
    if (chosen && chosen.value !== person.role) change.run(chosen.value);
  }
  return (
    <ListRow
      icon="key-outline"
      title={t('people.role')}
      value={t(`people.roles.${person.role}`)}
      onPress={changeable ? choose : undefined}
    />
  );
}
