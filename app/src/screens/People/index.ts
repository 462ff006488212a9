import type { Screens } from '../../routing/screens';
import { DepartmentScreen } from './DepartmentScreen';
import { FormerPeopleScreen } from './FormerPeopleScreen';
import { OrgChartScreen } from './OrgChartScreen';
import { PersonScreen } from './PersonScreen';

export { OrgChartTile } from './OrgChartTile';

declare module '../../routing/screens' {
  interface ScreenParams {
    OrgChart: undefined;
    Department: { id: string };
    Person: { id: string };
    FormerPeople: undefined;
  }
}

export const peopleScreens: Screens = {
  OrgChart: { component: OrgChartScreen, path: 'people', title: 'people.orgChart' },
  Department: { component: DepartmentScreen, path: 'departments/:id', title: 'people.department' },
  Person: { component: PersonScreen, path: 'people/:id', title: 'people.profile' },
  FormerPeople: { component: FormerPeopleScreen, path: 'former-people', title: 'people.former' },
};
