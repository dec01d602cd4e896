export const settings = {
  plan: {
    title: 'Plan and account',
    upgrade: 'Upgrade or restore',
    manage: 'Your plan',
    free: 'Free',
    account: 'Account',
    signedOut: 'Not signed in',
  },
  theme: { title: 'Theme', dark: 'Dark', light: 'Light', amber: 'Amber', system: 'System' },
  layout: { title: 'Dashboard layout', cards: 'Cards', table: 'Table' },
  temperature: 'Temperature',
  display: {
    title: 'Display',
    language: 'Language',
    systemLanguage: 'Same as device',
    widget: 'Widget',
  },
  away: { title: 'Day and night', hub: 'Hub', remoteAlerts: 'Remote alerts' },
  data: {
    title: 'Your data',
    retention: 'Keep history',
    retentionMax: 'As long as my plan allows',
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    shortenTitle: 'Delete older history?',
    shortenBody_one: 'Readings older than {{count}} day will be deleted. This cannot be undone.',
    shortenBody_other: 'Readings older than {{count}} days will be deleted. This cannot be undone.',
    backup: 'Back up and restore',
  },
  about: {
    title: 'About',
    version: 'Version {{version}}',
    tagline: 'Watches and controls your own mining hardware. It never mines on this device.',
    privacy: 'Privacy',
    promises: {
      local: {
        title: 'Your miners stay at home',
        body: 'Addresses, readings, pools and wallets are kept on this device and on your own hub. Passwords are kept in secure storage.',
      },
      account: {
        title: 'An account is optional',
        body: 'The Pitlamp server checks purchases. If you sign in, it also keeps your e-mail address and your hub’s address. You can delete the account at any time.',
      },
      alerts: {
        title: 'Remote alerts carry little',
        body: 'They pass through the server with the miner’s name and the figure in the message, and are erased once sent.',
      },
      tracking: { title: 'No tracking', body: 'There are no ads and no analytics.' },
    },
  },
} as const;
