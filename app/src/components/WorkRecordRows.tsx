import type { Person } from '@groupware/core/people';
import { isStaff } from '@groupware/core/people';
import { useNavigation } from '@react-navigation/native';
import { useIdentity } from '../context/session';
import { t } from '../i18n';
import { Section } from './Card';
import { ListRow } from './ListRow';

/** Leads HR, admins and someone's manager to that person's records. Pay is for HR alone. */
export function WorkRecordRows({ person }: { person: Pick<Person, 'id' | 'managerId'> }) {
  const { user } = useIdentity();
  const { navigate } = useNavigation();
  if (!isStaff(user.role) && person.managerId !== user.id) return null;
  const whose = { userId: person.id };
  return (
    <Section title={t('attendance.workRecords')}>
      <ListRow
        icon="time-outline"
        title={t('attendance.title')}
        onPress={() => navigate('PersonAttendance', whose)}
      />
      <ListRow
        icon="sunny-outline"
        title={t('leave.balanceAndHistory')}
        onPress={() => navigate('PersonLeave', whose)}
      />
      {user.role === 'hr' && (
        <ListRow
          icon="wallet-outline"
          title={t('payroll.payAndPayslips')}
          onPress={() => navigate('PersonPay', whose)}
        />
      )}
    </Section>
  );
}
