import { APP_SCHEME } from '../../../functions/domain/links.js';
import { STACK_ROUTES, TAB_ROUTES } from '../routes.js';

const mapPaths = (routes) => Object.fromEntries(routes.map(({ name, path }) => [name, path]));

export const linking = {
  prefixes: [`${APP_SCHEME}://`],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: mapPaths(TAB_ROUTES) },
      ...mapPaths(STACK_ROUTES),
      SignIn: 'sign-in',
      Welcome: 'welcome',
      FinishDeletion: 'finish-deletion',
    },
  },
};
