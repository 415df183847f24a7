// Everything that Jest replaces, beyond its preset. First each library's own stand-in for its native half, then ours.
require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

jest.mock('../../modules/alarm-host', () => ({ __esModule: true, default: require('./nativePhone').alarmHost }));
jest.mock('expo-sqlite', () => require('./nativePhone').expoSqlite);
