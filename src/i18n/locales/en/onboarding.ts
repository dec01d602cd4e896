export const onboarding = {
  skip: 'Skip',
  notNow: 'Not now',
  step: 'Step {{step}} of {{total}}',
  welcome: {
    title: 'Welcome to Pitlamp',
    body: 'Watch and control your own miners: hashrate, heat, power and blocks. Nothing is mined on this phone.',
    action: 'Next',
  },
  network: {
    title: 'Find your miners',
    body: 'Pitlamp talks to your miners directly over your Wi-Fi, so it needs access to the local network. Your phone may ask for it next.',
    action: 'Continue',
  },
  alerts: {
    title: 'Hear of every block',
    body: 'Get a notification when a miner finds a block or beats its best difficulty.',
    action: 'Turn on notifications',
  },
} as const;
