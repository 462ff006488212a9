import type { Screens } from '../../routing/screens';
import { SearchScreen } from './SearchScreen';

export { SearchButton } from './SearchButton';

declare module '../../routing/screens' {
  interface ScreenParams {
    Search: undefined;
  }
}

export const searchScreens: Screens = {
  Search: { component: SearchScreen, path: 'search', title: 'search.title' },
};
