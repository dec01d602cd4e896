export const widget = {
  title: 'Widget',
  preview: 'Preview',
  howToAdd:
    'To add it, touch and hold your home screen, then choose Pitlamp among the widgets. Your phone decides how often it updates.',
  miners: 'Miners',
  chosen: '{{chosen}} of {{max}}',
  full: 'The widget is full. Turn one miner off to choose another.',
  addMiner: 'Add a miner',
  fieldsTitle: 'Fields',
  fieldsNote: 'Hashrate is always shown.',
  fields: {
    address: 'IP address',
    power: 'Power',
    temperatures: 'Temperatures',
    efficiency: 'Efficiency',
  },
  temperaturesHint: 'Chip, then voltage regulator',
  timingTitle: 'While Pitlamp is closed',
  timingBody:
    'The system decides when miners are read: at most every 15 minutes, and often only a few times a day. Alerts wait for those readings too. Away from your miners’ network, the widget keeps its last values and their time.',
  face: {
    emptyTitle: 'No miners yet',
    emptyHint: 'Open Pitlamp to add one.',
    chooseHint: 'Choose up to three miners under Widget in Pitlamp’s Settings.',
    online: '{{online}}/{{total}} online',
    partialPower: '{{power}} ({{reporting}} of {{total}})',
    updated: 'Updated {{time}}',
    locked: 'Locked',
    offline: 'Offline',
    unread: 'No reading',
  },
} as const;
