import type { AppointmentQuery } from '@groupware/core/appointments';
import { isStaff } from '@groupware/core/people';
import { useInfiniteQuery } from '@tanstack/react-query';
import { appointmentsQuery } from '../../api/appointments';
import { CreateButton } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { useIdentity } from '../../context/session';
import { t } from '../../i18n';
import type { ScreenProps } from '../../routing/screens';
import { AppointmentCard } from './AppointmentCard';
import { openAppointmentForm } from './AppointmentSheet';

export const MyAppointmentsScreen = () => <AppointmentList filter={{ view: 'mine' }} />;

export const AllAppointmentsScreen = () => <AppointmentList filter={{ view: 'all' }} />;

export const PersonAppointmentsScreen = ({ route }: ScreenProps<'PersonAppointments'>) => (
  <AppointmentList filter={{ userId: route.params.id }} />
);

function AppointmentList({ filter }: { filter: AppointmentQuery }) {
  const managing = isStaff(useIdentity().user.role) && filter.view !== 'mine';
  const create = {
    label: t('appointments.new'),
    onPress: () => openAppointmentForm(filter.userId),
  };
  return (
    <>
      {managing && <CreateButton {...create} />}
      <PagedList
        query={useInfiniteQuery(appointmentsQuery(filter))}
        empty={{
          icon: 'ribbon-outline',
          hint: t('appointments.emptyHint'),
          action: managing ? create : undefined,
        }}
        renderItem={(appointment) => (
          <AppointmentCard appointment={appointment} managing={managing} />
        )}
      />
    </>
  );
}
