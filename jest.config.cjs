/** Starts the phone entry under each platform's preset. All other unit tests run in Vitest. */
const SHIPPED_AS_SOURCE = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'nativewind',
  '@gorhom',
  '@wuba',
  'echarts',
  'zrender',
  '@formatjs',
  '@noble',
  'p-limit',
  'yocto-queue',
];

const SCRIPTS = '\\.[jt]sx?$';

function transformOf(platform) {
  const [babelJest, options] = require(`jest-expo/${platform}/jest-preset`).transform[SCRIPTS];
  const plugins = [require.resolve('./test/native/importAsRequire.cjs')];
  return { [SCRIPTS]: [babelJest, { ...options, plugins }] };
}

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/test/native'],
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Metro takes this package's source too; its build reads every export of React Native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/native/setup.ts'],
  transform: transformOf(platform),
  transformIgnorePatterns: [
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-reanimated/plugin/',
    `/node_modules/(?!${SHIPPED_AS_SOURCE.join('|')})`,
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  testTimeout: 300_000,
  // An app has no shutdown, so its poller would keep a run without workers alive.
  forceExit: true,
};
