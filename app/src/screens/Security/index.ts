import type { Screens } from '../../routing/screens';
import { signInScreens } from '../SignIn';
import { AccountScreen } from './AccountScreen';
import { AccountsScreen } from './AccountsScreen';
import { DevicesScreen } from './DevicesScreen';
import { ActivityScreen, AuditLogScreen } from './LogScreens';
import { MyFactorsScreen } from './MyFactorsScreen';
import { RecoveredScreen } from './RecoveredScreen';
import { SecurityScreen } from './SecurityScreen';

export { AccountSection } from './AccountSection';
export { NotMeButton } from './NotMeButton';
export { SecurityBackground } from './SecurityBackground';
export { SecurityBanner } from './SecurityBanner';
export { SignOutRow } from './SignOutRow';

declare module '../../routing/screens' {
  interface ScreenParams {
    MyFactors: undefined;
    Recovered: undefined;
    Devices: undefined;
    Activity: undefined;
    Security: undefined;
    Accounts: undefined;
    Account: { id: string };
    AuditLog: undefined;
  }
}

export const securityScreens: Screens = {
  MyFactors: { component: MyFactorsScreen, path: 'second-factor', title: 'signIn.secondFactor' },
  Recovered: { component: RecoveredScreen, path: 'recovered', title: 'security.recovered.title' },
  Devices: { component: DevicesScreen, path: 'devices', title: 'security.devices' },
  Activity: { component: ActivityScreen, path: 'activity', title: 'security.activity' },
  Security: { component: SecurityScreen, path: 'security', title: 'security.title' },
  Accounts: { component: AccountsScreen, path: 'security/people', title: 'security.people' },
  Account: { component: AccountScreen, path: 'security/people/:id', title: 'security.account' },
  AuditLog: { component: AuditLogScreen, path: 'security/log', title: 'security.auditLog' },
  AccountLink: signInScreens.AccountLink,
};
