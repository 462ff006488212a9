import type {
  NavigationAction,
  ParamListBase,
  Router,
  StackNavigationState,
} from '@react-navigation/native';

type Stack = StackNavigationState<ParamListBase>;

/**
 * Makes a screen's `goBack` close that screen and no other, and its `replace` do nothing once it
 * is out of sight. Both may follow a slow write, by when the user is somewhere else.
 */
export const closeOwnScreen = <Action extends NavigationAction>(
  router: Router<Stack, Action>,
): Partial<Router<Stack, Action>> => ({
  getStateForAction(state, action, options) {
    const { type, source } = action;
    const isFromTop = source === undefined || source === state.routes[state.index]?.key;
    if (isFromTop || !['GO_BACK', 'REPLACE'].includes(type)) {
      return router.getStateForAction(state, action, options);
    }
    const position = state.routes.findIndex(({ key }) => key === source);
    if (position < 1 || type === 'REPLACE') return state;
    const routes = state.routes.filter(({ key }) => key !== source);
    return { ...state, routes, index: routes.length - 1 };
  },
});
