import '../../index';

import { probe } from '@pitlamp/core/discovery/probe';
import { DAY_MS, MINUTE_MS } from '@pitlamp/core/time';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { scheduleNotificationAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';

import { PALETTES } from '@/constants/themes';
import { runtimeFor } from '@/runtime/runtime';
import { usePreferences } from '@/store/preferences';

import { STAND_INS } from '../../dev/miners/standIns';
import { nativeServices } from '../../native/services';
import { readWidget } from './homeScreen';
import { lan } from './phone';

const machines = {};
let now = new Date(2027, 0, 4, 9).getTime();
jest.spyOn(Date, 'now').mockImplementation(() => now);

async function runTask(afterMs = 15 * MINUTE_MS) {
  now += afterMs;
  expect(await defineTask.mock.lastCall[1]()).toBe(BackgroundTaskResult.Success);
}

async function addMiner(name, model, rating) {
  const { client, fleet } = await runtimeFor(nativeServices);
  const standIn = STAND_INS[model](rating);
  const probed = await probe(client, { host: await lan.plug(standIn), port: 80 });
  machines[name] = standIn.machine;
  return (await fleet.addMiner({ ...probed.value, name })).value.id;
}

describe('a day on a locked phone, in order', () => {
  test('the task is registered as the bundle loads', () => {
    expect(registerTaskAsync).toHaveBeenCalledWith(defineTask.mock.lastCall[0], {
      minimumInterval: 15,
    });
    if (Platform.OS === 'ios') expect(readWidget().texts).toEqual(['Pitlamp']);
  });

  test('with no miners the widget says so', async () => {
    await runTask();
    expect(readWidget().texts).toEqual(['No miners yet', 'Open Pitlamp to add one.']);
  });

  test('acceptance 10: the native widget shows totals, 2 rows with power only, and a time', async () => {
    const widgetMinerIds = [
      await addMiner('Desk', 'bitaxe-gamma', { hashrateThs: 1, powerW: 18 }),
      await addMiner('Shed', 'avalon-nano-3s', { hashrateThs: 6, powerW: 140 }),
    ];
    await addMiner('Garage', 'antminer-s19', { hashrateThs: 90 });
    usePreferences.setState({ widgetMinerIds, widgetFields: ['power'] });
    await runTask();

    expect(readWidget().texts).toEqual([
      '97.0 TH/s',
      expect.stringMatching(/^Updated 09:30/),
      '3/3 online · 158 W (2 of 3)',
      ...['Desk', '1.00 TH/s', '18.0 W'],
      ...['Shed', '6.00 TH/s', '140 W'],
    ]);
  });

  test.each(['light', 'dark'])('in %s, a tap opens the Dashboard', (scheme) => {
    const { json } = readWidget({ scheme });
    expect(json).toContain(PALETTES[scheme].raised);
    expect(json).toContain('pitlamp://dashboard');
  });

  test('a new best difficulty notifies once', async () => {
    machines.Desk.findShare(9e12);
    await runTask();
    await runTask();
    expect(scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test('away from home the values and their time stay, and gain a date the next day', async () => {
    const [headline, updated, ...rest] = readWidget().texts;
    const nextDay = [headline, expect.stringMatching(/^Updated Jan 4.* 10:00/), ...rest];
    lan.goTo('mobile-data');
    for (let round = 0; round < 4; round += 1) await runTask();
    expect(readWidget().texts).toEqual([headline, updated, ...rest]);

    if (Platform.OS === 'android') await runTask(DAY_MS);
    expect(readWidget({ at: now + DAY_MS }).texts).toEqual(nextDay);
  });

  test('back home, a miner that stays silent is marked offline', async () => {
    lan.goTo('home');
    machines.Desk.faults.reply = 'html';
    for (let round = 0; round < 3; round += 1) await runTask();
    expect(readWidget().texts.join('|')).toMatch(/^96\.0 TH\/s.*2\/3 online.*Desk\|Offline\|Shed/);
  });
});
