export const upgrade = {
  title: 'Upgrade',
  headline: 'Pitlamp Premium',
  lead: 'For a bigger fleet, watched day and night.',
  active: 'Premium is active',
  activePlan: {
    monthly: 'You are on the monthly plan.',
    yearly: 'You are on the yearly plan.',
    lifetime: 'It is yours for life.',
  },
  adds: 'What Premium adds',
  perks: {
    miners: { title: 'Up to {{premium}} miners', body: 'The free tier watches {{free}}.' },
    history: { title: 'A year of history', body: 'With 7-day, 30-day and 1-year charts.' },
    alerts: { title: 'Alerts for trouble', body: 'Offline, too hot, not hashing, pool changed.' },
    tuning: { title: 'Tuning and bulk changes', body: 'Presets, and one change to many miners.' },
    hub: { title: 'The hub', body: 'Readings and alerts when you are away.' },
  },
  choose: 'Choose a plan',
  change: 'Change plan',
  plans: { monthly: 'Monthly', yearly: 'Yearly', lifetime: 'Lifetime' },
  per: { monthly: 'a month', yearly: 'a year', lifetime: 'once' },
  trial: {
    day_one: '{{count}} day free',
    day_other: '{{count}} days free',
    week_one: '{{count}} week free',
    week_other: '{{count}} weeks free',
    month_one: '{{count}} month free',
    month_other: '{{count}} months free',
    year_one: '{{count}} year free',
    year_other: '{{count}} years free',
  },
  charge: {
    monthly: '{{price}} a month until you cancel.',
    yearly: '{{price}} a year until you cancel.',
    lifetime: 'One payment of {{price}}.',
  },
  chargeAfterTrial: {
    monthly: '{{trial}}, then {{price}} a month until you cancel.',
    yearly: '{{trial}}, then {{price}} a year until you cancel.',
  },
  subscribe: 'Subscribe',
  startTrial: 'Start free trial',
  buyLifetime: 'Buy lifetime',
  restore: 'Restore purchases',
  manage: 'Manage subscription',
  stillBilling: {
    title: 'You also have a subscription',
    body: 'Lifetime does not cancel it. Cancel it in the store, so that it does not renew.',
  },
  renewal:
    'Your store account is charged when you confirm, or when a free trial ends. A subscription renews by itself unless you cancel it in the store at least 24 hours before its period ends. If Premium ends, nothing is deleted.',
  outcome: {
    bought: { title: 'Thank you', body: 'Your purchase is complete.' },
    restored: { title: 'Purchases restored', body: 'Premium is back on this phone.' },
    nothing: {
      title: 'Nothing to restore',
      body: 'This store account has no active purchase. If you bought on another kind of phone, sign in to your Pitlamp account.',
    },
    cancelled: { title: 'Cancelled', body: 'You were not charged.' },
    pending: {
      title: 'Purchase pending',
      body: 'Premium starts as soon as the store confirms the payment.',
    },
    failed: {
      title: 'The store could not complete that',
      body: 'Your plan is unchanged. Check your store account, then try again.',
    },
    unavailable: {
      title: 'Store unavailable',
      body: 'Your plan is unchanged. Check your connection, then try again.',
    },
  },
} as const;
