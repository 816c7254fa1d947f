// Loaded before any fake timers, so that its date class extends the real one.
require('@date-fns/tz');
require('react-native-gesture-handler/jestSetup');

// React records a stack for each element that it creates, and Jest makes those 100 frames deep.
Error.stackTraceLimit = 10;

process.env.EXPO_PUBLIC_API_URL = 'http://localhost';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));
jest.mock('react-native-maps', () => require('./platformMap'));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
