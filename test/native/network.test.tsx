import { requireNativeModule } from 'expo';
import { AppState, Platform } from 'react-native';

import { network } from '../../native/network';
import { lan } from './phone';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));
jest.useFakeTimers();

test('the phone tells its address, and only real changes of connection', async () => {
  const changed = jest.fn();
  network.onChange(changed);
  lan.goTo('home');
  expect(await network.localAddresses()).toEqual(['127.0.10.2']);
  expect(changed).not.toHaveBeenCalled();

  lan.goTo('mobile-data');
  expect(await network.localAddresses()).toEqual([]);
  expect(changed).toHaveBeenCalledTimes(1);
});

test.each(['granted', 'denied'])('local access waits for the answer on iOS: %s', async (answer) => {
  let access = 'denied';
  requireNativeModule.mockReturnValue({ check: async () => access });
  AppState.currentState = 'inactive';
  const asked = network.requestLocalAccess();
  await jest.advanceTimersByTimeAsync(20_000);

  access = answer;
  AppState.addEventListener.mock.lastCall?.[1]('active');
  expect(await asked).toBe(Platform.OS === 'ios' ? answer : 'granted');
});
