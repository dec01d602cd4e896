/** Replaces the libraries whose native half is missing here. None of the app's own code is mocked. */

// ECharts looks for this to tell that it is not in a browser.
globalThis.self ??= globalThis;

const mockPhone = () => jest.requireActual('./phone');

jest.mock('../../global.css', () => ({}));
jest.mock('expo/fetch', () => ({ fetch: mockPhone().fetch }));
jest.mock('react-native-tcp-socket', () => mockPhone().tcp);
jest.mock('@react-native-community/netinfo', () => mockPhone().netInfo);
jest.mock('expo-secure-store', () => mockPhone().secureStore);
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: async (_, channel) => channel,
  getPermissionsAsync: async () => ({ granted: true }),
  requestPermissionsAsync: async () => ({ granted: true }),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-iap', () => ({
  initConnection: async () => false,
  purchaseUpdatedListener: () => ({ remove: jest.fn() }),
}));
jest.mock('expo-widgets', () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: jest.fn(async () => {
    const { all, run, close } = jest.requireActual('@pitlamp/hub/sqlite').openSqlite(':memory:');
    return { getAllAsync: all, runAsync: run, closeAsync: close };
  }),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default
);

jest.requireActual('react-native').NativeModules.AndroidWidget = {
  getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 1, width: 320, height: 160 }],
  drawWidgetById: jest.fn(),
};
