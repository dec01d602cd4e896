import { cp, mkdtemp, readFile, rm, symlink } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { LANGUAGES } from '@pitlamp/core/format';
import { beforeAll, describe, expect, test } from 'vitest';

import { PROJECT_ROOT, runExpo } from '../../dev/expo';
import { WIDGET_NAME } from '../../native/widget/identity';

const require = createRequire(import.meta.url);
const plist = require('@expo/plist').default;
const { XML } = require('expo/config-plugins');

const APP_ID = 'com.example.pitlamp';
let scratch;

const read = (path) => readFile(join(scratch, path), 'utf8');
const readPlist = async (path) => plist.parse(await read(path));
const namesOf = (elements) => elements.map(({ $ }) => $['android:name']);

beforeAll(async () => {
  scratch = await mkdtemp(join(tmpdir(), 'pitlamp-prebuild-'));
  for (const path of ['package.json', 'app.config.ts', 'assets', 'modules', 'native/locales']) {
    await cp(join(PROJECT_ROOT, path), join(scratch, path), { recursive: true });
  }
  await symlink(join(PROJECT_ROOT, 'node_modules'), join(scratch, 'node_modules'));
  await runExpo(['prebuild', '--no-install'], { PITLAMP_APP_ID: APP_ID }, scratch);
  return () => rm(scratch, { recursive: true });
}, 180_000);

describe('the iOS project', () => {
  test('asks for the local network and the camera, and nothing else', async () => {
    const info = await readPlist('ios/Pitlamp/Info.plist');
    const asked = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    expect(asked.sort()).toEqual(['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
  });

  test('allows plain HTTP at home only', async () => {
    const { NSAppTransportSecurity: security } = await readPlist('ios/Pitlamp/Info.plist');
    expect(security.NSAllowsLocalNetworking).toBe(true);
    expect(Object.keys(security.NSExceptionDomains)).toContain('192.168.0.0/16');
    expect(security.NSAllowsArbitraryLoads).toBeFalsy();
  });

  test('declares the background task, the deep link and the languages', async () => {
    const info = await readPlist('ios/Pitlamp/Info.plist');
    expect(info.UIBackgroundModes).toContain('processing');
    expect(info.BGTaskSchedulerPermittedIdentifiers).toHaveLength(1);
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('pitlamp');
    expect(info.CFBundleLocalizations).toEqual(LANGUAGES);
  });

  test('declares the Bonjour service that the permission check looks for', async () => {
    const swift = await read('modules/local-network/ios/LocalNetworkModule.swift');
    const { NSBonjourServices } = await readPlist('ios/Pitlamp/Info.plist');
    expect(NSBonjourServices).toContain(/serviceType = "(.+)"/.exec(swift)[1]);
  });

  test('has a widget target that shares an app group with the app', async () => {
    const project = await read('ios/Pitlamp.xcodeproj/project.pbxproj');
    expect(project).toContain('com.apple.product-type.app-extension');
    expect(project).toContain(`${APP_ID}.widgets`);
    expect(await read(`ios/ExpoWidgetsTarget/${WIDGET_NAME}.swift`)).toContain('.systemMedium');
    for (const target of ['Pitlamp', 'ExpoWidgetsTarget']) {
      const entitlements = await readPlist(`ios/${target}/${target}.entitlements`);
      expect(entitlements['com.apple.security.application-groups']).toEqual([`group.${APP_ID}`]);
    }
  });
});

describe('the Android project', () => {
  const readManifest = async () =>
    (await XML.parseXMLAsync(await read('android/app/src/main/AndroidManifest.xml'))).manifest;

  test('asks for no permission that the app does not use', async () => {
    const kept = (await readManifest())['uses-permission'].filter(({ $ }) => !$['tools:node']);
    expect(namesOf(kept).sort()).toEqual([
      'android.permission.CAMERA',
      'android.permission.INTERNET',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  test('allows plain HTTP and answers the deep link', async () => {
    const [application] = (await readManifest()).application;
    expect(application.$['android:usesCleartextTraffic']).toBe('true');
    expect(JSON.stringify(application.activity)).toContain('"android:scheme":"pitlamp"');
    expect(await read('android/app/build.gradle')).toContain(`applicationId '${APP_ID}'`);
  });

  test('has a widget that the launcher redraws every half hour', async () => {
    const [application] = (await readManifest()).application;
    expect(namesOf(application.receiver)).toContain(`.widget.${WIDGET_NAME}`);
    expect(await read('android/app/src/main/res/xml/widgetprovider_fleet.xml')).toContain(
      'android:updatePeriodMillis="1800000"'
    );
  });
});

describe('the backend address', () => {
  const configWith = async (PITLAMP_BACKEND_URL) =>
    JSON.parse((await runExpo(['config', '--json'], { PITLAMP_BACKEND_URL })).stdout);

  test('reaches the app, and may be left out', async () => {
    const url = 'https://api.example.com';
    expect((await configWith(` ${url} `)).extra.backendUrl).toBe(url);
    expect((await configWith('')).extra.backendUrl).toBeUndefined();
  });

  test('must be https', () =>
    expect(configWith('http://api.example.com')).rejects.toThrow('Give an https:// address'));
});
