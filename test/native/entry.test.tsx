import './timers';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';
import { defineTask } from 'expo-task-manager';
import { act } from 'react';
import { AppRegistry } from 'react-native';

import { STAND_INS } from '../../dev/miners/standIns';
import { lan } from './phone';

const PATIENT = { timeout: 30_000 };

const press = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name }, PATIENT)).at(-1));

test('the phone entry leads a new user to a live miner, on one engine with the task', async () => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  jest.requireActual('@/navigation/laterScreens');
  const App = register.mock.lastCall[1]();
  const host = await lan.plug(STAND_INS['bitaxe-gamma']({ hashrateThs: 1.23 }));

  render(<App />);
  await press('Skip');
  await press(/Add/);
  fireEvent.press(await screen.findByText('Manual', {}, PATIENT));
  fireEvent.changeText(await screen.findByLabelText('IP address or hostname', {}, PATIENT), host);
  await press(/^(Add|Save)/);
  expect(await screen.findAllByText(/1\.23/, {}, PATIENT)).not.toHaveLength(0);

  await act(defineTask.mock.lastCall[1]);
  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
});
