import type { LinkingOptions } from '@react-navigation/native';

import type { StackRoutes } from './routes';

/** The app takes no links, and Android's Back needs none. */
export const linking: LinkingOptions<StackRoutes> | undefined = undefined;

export const tabBackBehavior: 'firstRoute' | 'none' = 'firstRoute';
