import './hermes';
import './timers';

import { probe } from '@pitlamp/core/discovery/probe';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import axios from 'axios';
import { t } from 'i18next';
import { AppRegistry, Linking, Platform, StyleSheet } from 'react-native';

import { PALETTES } from '@/constants/themes';
import { PUSHED_PATHS } from '@/navigation/links';
import { runtimeFor } from '@/runtime/runtime';
import { useAccount } from '@/store/account';
import { useCoins } from '@/store/coins';
import { usePreferences } from '@/store/preferences';
import { channels } from '@/utils/color';

import { STAND_INS } from '../../dev/miners/standIns';
import { nativeServices } from '../../native/services';
import { lan } from './phone';
import { loadStyles } from './styles';

const PATIENT = { timeout: 30_000 };
const TABS = { Dashboard: 'dashboard', Odds: 'odds', Alerts: 'alerts', Settings: 'settings' };
const PATHS = { ...TABS, ...PUSHED_PATHS };

/** What each screen shows once it has all of its content. */
const SIGNS = {
  Dashboard: () => '97.0 TH/s',
  Odds: () => t('odds.curve'),
  Alerts: () => /9\.00T/,
  Settings: () => t('settings.plan.manage'),
  Onboarding: () => t('onboarding.welcome.title'),
  AddMiner: () => t('addMiner.scan.introTitle'),
  Arrange: () => 'Garage',
  ShareCard: () => '97.0 TH/s',
  MinerDetail: () => '1.00 TH/s',
  EditMiner: () => t('addMiner.edit.coinHint'),
  Controls: () => t('controls.custom.frequencyMhz'),
  ChangeLog: () => t('controls.log.undo'),
  Pools: () => t('pools.review'),
  Tuning: () => t('tuning.own.save'),
  MinerAlerts: () => /9\.00T/,
  BulkChange: () => 'Desk',
  History: () => t('history.figures.mean'),
  Widget: () => '97.0 TH/s',
  Hub: () => t('hub.scanner.open'),
  RemoteAlerts: () => t('hub.remote.signInTitle'),
  Account: () => t('upgrade.plans.lifetime'),
  SignIn: () => t('account.signIn.lead'),
  Upgrade: () => t('upgrade.restore'),
  Backup: () => t('backup.save.action'),
  About: () => t('settings.about.tagline'),
};

let App, runtime, minerId;

async function addMiner(name, model, hashrateThs) {
  const standIn = STAND_INS[model]({ hashrateThs });
  const probed = await probe(runtime.client, { host: await lan.plug(standIn), port: 80 });
  const added = await runtime.fleet.addMiner({ ...probed.value, name });
  return { id: added.value.id, machine: standIn.machine };
}

beforeAll(async () => {
  axios.defaults.adapter = () => Promise.reject(new Error('The backend is out of reach.'));
  nativeServices.backendUrl = 'https://backend.invalid';
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');
  jest.requireActual('@/navigation/laterScreens');
  jest.requireActual('@/components/charts/ChartDrawing');
  jest.requireActual('@/components/SheetFrame');
  App = register.mock.lastCall[1]();
  runtime = await runtimeFor(nativeServices);

  const fromStore = { tier: 'premium', source: 'lifetime', expiresAt: null, checkedAt: Date.now() };
  const bitcoin = { symbol: 'BTC', name: 'Bitcoin', algorithm: 'sha256d', difficulty: 1e14 };
  useAccount.setState({ fromStore });
  useCoins.setState({
    coins: [{ ...bitcoin, priceUsd: 1e5, blockReward: 3.125, fetchedAt: new Date().toISOString() }],
  });
  usePreferences.setState({ onboarded: true, theme: 'dark' });

  const desk = await addMiner('Desk', 'bitaxe-gamma', 1);
  await addMiner('Shed', 'avalon-nano-3s', 6);
  await addMiner('Garage', 'antminer-s19', 90);
  minerId = desk.id;
  await runtime.fleet.refresh();
  desk.machine.findShare(9e12);
  const settings = { fanMode: 'manual', fanPct: 100 };
  await runtime.controls.apply(minerId, { kind: 'settings', settings });
  await runtime.fleet.refresh();
});

const complaints = jest.spyOn(console, 'error');

beforeEach(() => {
  loadStyles();
  complaints.mockClear();
  // The app polls by itself, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
afterEach(() => expect(complaints).not.toHaveBeenCalled());

const find = async (text) => (await screen.findAllByText(text, {}, PATIENT)).at(-1);
const press = async (text) => fireEvent.press(await find(text));
const nativeViews = () => screen.root.findAll(({ type }) => typeof type === 'string');
const hosts = (type) => nativeViews().filter((view) => view.type === type);
const styleOf = ({ props }) => StyleSheet.flatten(props.style) ?? {};
const ancestorsOf = ({ parent }) => (parent ? [parent, ...ancestorsOf(parent)] : []);
const asStyle = (hex) => `rgba(${channels(hex).join(', ')}, 1)`;

async function open(name) {
  Linking.getInitialURL.mockResolvedValue(`pitlamp://${PATHS[name].replace(':minerId', minerId)}`);
  render(<App />);
  await find(SIGNS[name]());
}

test.each(Object.keys(PATHS))(
  '%s opens on live miners, in the colours of the theme',
  async (name) => {
    await open(name);
    expect(screen.queryByText(t('common.crash.title'))).toBeNull();

    const colors = hosts('Text').flatMap((text) =>
      text.props.maxFontSizeMultiplier ? [styleOf(text).color] : []
    );
    expect(colors).toContain(asStyle(PALETTES.dark.text));
    expect(Object.values(PALETTES.dark).map(asStyle)).toEqual(expect.arrayContaining(colors));
    // A class that reaches a native view has not been turned into a style.
    expect(nativeViews().flatMap(({ props }) => props.className ?? [])).toEqual([]);
    // A browser draws a string outside a Text, and a phone does not.
    const outsideText = nativeViews().flatMap(({ type, children }) =>
      type === 'Text' ? [] : children
    );
    expect(outsideText.filter((child) => typeof child === 'string')).toEqual([]);
  }
);

test('a setting is typed, reviewed in a sheet and applied', async () => {
  await open('Controls');
  fireEvent.changeText(screen.getByLabelText(t('controls.custom.fanPct')), '90');
  await press(t('controls.review'));
  await press(t('controls.confirm.tap'));
  expect(await find(t('controls.outcome.applied'))).toBeOnTheScreen();
});

test('on iOS a sheet waits until the one before it has left, and Back closes it', async () => {
  await open('Settings');
  await press(t('settings.data.retention'));
  await press(t('settings.data.days', { count: 3 }));
  expect(hosts('Modal')).toHaveLength(Platform.OS === 'ios' ? 0 : 1);

  await find(t('settings.data.shortenTitle'));
  act(hosts('Modal')[0].props.onRequestClose);
  expect(hosts('Modal')).toHaveLength(0);
});

test('the first tap on a form in a sheet is not spent on closing the keyboard', async () => {
  await open('MinerAlerts');
  await press(t('alerts.threshold.label'));
  const scrollers = ancestorsOf(await find(t('common.save'))).filter(
    ({ type }) => type === 'RCTScrollView'
  );
  expect(scrollers.map(({ props }) => props.keyboardShouldPersistTaps)).toEqual([
    'handled',
    'handled',
  ]);
});

test('the entry brings the plural rules that the engine lacks', () => {
  expect([0, 2, 1e6].map((count) => new Intl.PluralRules('fr').select(count))).toEqual([
    'one',
    'other',
    'many',
  ]);
});
