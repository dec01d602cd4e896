import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Pitlamp',
  slug: 'pitlamp',
  version: '1.0.0',
  scheme: 'pitlamp',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
};

export default config;
