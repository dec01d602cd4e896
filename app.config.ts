/** The phone build. Its settings come from the environment; docs/phones.md lists them. */
import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';

const settingsSchema = z.object({
  PITLAMP_APP_ID: z
    .string()
    .regex(/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i, 'Write it like com.example.pitlamp')
    .default('app.pitlamp'),
  PITLAMP_BUILD_NUMBER: z.coerce.number().int().positive().default(1),
  // Android lets the whole app use plain HTTP for the miners' sake, so this is the only guard.
  PITLAMP_BACKEND_URL: z.url({ protocol: /^https$/, error: 'Give an https:// address' }).optional(),
  PITLAMP_APPLE_TEAM_ID: z.string().optional(),
  PITLAMP_GOOGLE_SERVICES_FILE: z.string().optional(),
});

const given = Object.keys(settingsSchema.shape).map((name) => [
  name,
  process.env[name]?.trim() || undefined,
]);
const { data: settings, error } = settingsSchema.safeParse(Object.fromEntries(given));
if (!settings) throw new Error(z.prettifyError(error));

const APP_ID = settings.PITLAMP_APP_ID;
const TRANSLATED = ['de', 'es', 'fr', 'pt'];
const GROUND = '#0a0a0a';
const WIDGET = { name: 'Fleet', description: 'Your totals and up to three miners.' };

/** Where iOS lets the app use plain HTTP, besides `.local` and names without a dot. */
const PRIVATE_RANGES = ['10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16', '100.64.0.0/10'];
const HOME_DOMAINS = ['lan', 'home', 'home.arpa', 'internal', 'localdomain', 'fritz.box'];
const PLAIN_HTTP = { NSExceptionAllowsInsecureHTTPLoads: true };

const ios: ExpoConfig['ios'] = {
  bundleIdentifier: APP_ID,
  buildNumber: String(settings.PITLAMP_BUILD_NUMBER),
  appleTeamId: settings.PITLAMP_APPLE_TEAM_ID,
  supportsTablet: true,
  config: { usesNonExemptEncryption: false },
  infoPlist: {
    NSLocalNetworkUsageDescription: 'Pitlamp finds, reads and controls the miners on your network.',
    NSBonjourServices: ['_pitlamp._tcp'],
    NSAppTransportSecurity: {
      NSAllowsLocalNetworking: true,
      NSExceptionDomains: Object.fromEntries([
        ...PRIVATE_RANGES.map((range) => [range, PLAIN_HTTP]),
        ...HOME_DOMAINS.map((domain) => [domain, { ...PLAIN_HTTP, NSIncludesSubdomains: true }]),
      ]),
    },
  },
};

const android: ExpoConfig['android'] = {
  package: APP_ID,
  versionCode: settings.PITLAMP_BUILD_NUMBER,
  googleServicesFile: settings.PITLAMP_GOOGLE_SERVICES_FILE,
  adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: GROUND },
  // The template and some libraries ask for these; the app uses none of them.
  blockedPermissions: [
    'SYSTEM_ALERT_WINDOW',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
  ].map((name) => `android.permission.${name}`),
};

const plugins: ExpoConfig['plugins'] = [
  'expo-background-task',
  'expo-iap',
  ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
  [
    'expo-camera',
    {
      cameraPermission: 'Pitlamp uses the camera to scan your hub’s pairing code.',
      microphonePermission: false,
      recordAudioAndroid: false,
    },
  ],
  ['expo-localization', { supportedLocales: ['en', ...TRANSLATED] }],
  ['expo-notifications', { icon: './assets/notification-icon.png', defaultChannel: 'alerts' }],
  ['expo-secure-store', { faceIDPermission: false }],
  [
    'expo-splash-screen',
    { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: GROUND },
  ],
  [
    'expo-widgets',
    {
      bundleIdentifier: `${APP_ID}.widgets`,
      groupIdentifier: `group.${APP_ID}`,
      widgets: [{ ...WIDGET, displayName: 'Pitlamp', supportedFamilies: ['systemMedium'] }],
    },
  ],
  [
    'react-native-android-widget',
    {
      widgets: [
        {
          ...WIDGET,
          label: 'Pitlamp',
          minWidth: '280dp',
          minHeight: '150dp',
          targetCellWidth: 4,
          targetCellHeight: 2,
          resizeMode: 'horizontal|vertical',
          updatePeriodMillis: 30 * 60 * 1000,
        },
      ],
    },
  ],
];

export default {
  name: 'Pitlamp',
  slug: 'pitlamp',
  version: '1.0.0',
  scheme: 'pitlamp',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  backgroundColor: GROUND,
  locales: Object.fromEntries(TRANSLATED.map((code) => [code, `./native/locales/${code}.json`])),
  extra: { backendUrl: settings.PITLAMP_BACKEND_URL },
  ios,
  android,
  plugins,
} satisfies ExpoConfig;
