import type { LinkingOptions } from '@react-navigation/native';

import type { StackRoutes } from './routes';

/**
 * Lets the browser's Back close a screen, and not the page that has to ring. The address stays as it is, so that a
 * reload works on any static server.
 */
export const linking: LinkingOptions<StackRoutes> = {
  prefixes: [],
  getPathFromState: () => location.pathname + location.search,
  getStateFromPath: () => undefined,
};

export const tabBackBehavior = 'none';
