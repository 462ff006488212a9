import type { Screens } from '../../routing/screens';
import {
  AllAppointmentsScreen,
  MyAppointmentsScreen,
  PersonAppointmentsScreen,
} from './AppointmentScreens';

declare module '../../routing/screens' {
  interface ScreenParams {
    MyAppointments: undefined;
    AllAppointments: undefined;
    PersonAppointments: { id: string };
  }
}

export const appointmentScreens: Screens = {
  MyAppointments: {
    component: MyAppointmentsScreen,
    path: 'appointments',
    title: 'appointments.mine',
  },
  AllAppointments: {
    component: AllAppointmentsScreen,
    path: 'appointments/all',
    title: 'appointments.title',
  },
  PersonAppointments: {
    component: PersonAppointmentsScreen,
    path: 'people/:id/appointments',
    title: 'appointments.title',
  },
};
