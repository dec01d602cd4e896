/** The words of alerts, in English. `many` heads a notification that covers several miners. */

export const en = {
  andMore: '{{names}} and {{more}} more',
  'block-found': {
    began: {
      title: '{{name}} found a block!',
      body: 'Check your pool to confirm that the network accepted it.',
      body_share: 'Its share reached {{difficulty}}. Check your pool to confirm the block.',
      many: '{{miners}} miners found a block!',
    },
  },
  'new-best-diff': {
    began: {
      title: 'New best difficulty on {{name}}',
      body: '{{difficulty}} beats its old record of {{previous}}.',
      many: 'New best difficulty on {{miners}} miners',
    },
  },
  offline: {
    began: {
      title: '{{name}} is offline',
      body: 'It stopped answering. Check its power and its network.',
      many: '{{miners}} miners are offline',
    },
    over: {
      title: '{{name}} is back online',
      body: 'It is answering again.',
      many: '{{miners}} miners are back online',
    },
  },
  'over-temp': {
    began: {
      title: '{{name}} is running hot',
      body: 'Its chip is at {{temperature}}, and the limit is {{threshold}}. Check its fan and airflow.',
      many: '{{miners}} miners are running hot',
    },
    over: {
      title: '{{name}} has cooled down',
      body: 'Its chip is at {{temperature}}, under the limit of {{threshold}}.',
      many: '{{miners}} miners have cooled down',
    },
  },
  'not-hashing': {
    began: {
      title: '{{name}} is not hashing',
      body: 'It answers, but has done no work for 5 minutes.',
      body_overheated: 'It overheated and stopped itself. Let it cool and check its fan.',
      body_fault: 'It reports a fault. Check its power supply.',
      'body_no-pool': 'It cannot reach a pool. Check its pools and your internet connection.',
      many: '{{miners}} miners are not hashing',
    },
    over: {
      title: '{{name}} is hashing again',
      body: 'It is back at work.',
      many: '{{miners}} miners are hashing again',
    },
  },
  'pool-changed': {
    began: {
      title: 'Pool changed on {{name}}',
      title_fallback: '{{name}} fell back to another pool',
      title_payout: 'Payout address changed on {{name}}',
      body: 'The change was not made in Pitlamp. If it was not you, check its pools now.',
      body_fallback: 'It left its first pool and is mining on a backup.',
      many: 'Pool changed on {{miners}} miners',
      many_fallback: '{{miners}} miners fell back to another pool',
      many_payout: 'Payout address changed on {{miners}} miners',
    },
  },
};
