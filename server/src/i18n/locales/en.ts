/** The backend's own messages, in English. */

export const en = {
  code: {
    title: 'Your Pitlamp code',
    lead: 'Your Pitlamp code is:',
    note: (minutes: number) =>
      `It works once, for ${minutes} minutes. Give it to nobody. If you did not ask for it, ignore this mail.`,
  },
  unreachable: {
    title: 'Home unreachable',
    body: 'Your hub has gone silent. The power or the internet may be out at home, or the hub has stopped. No alert can reach you until it is back.',
  },
  reachable: {
    title: 'Home is reachable again',
    body: 'Your hub is back, and alerts reach you again.',
  },
  test: {
    title: 'Pitlamp test alert',
    body: 'Alerts from your hub will reach you here.',
  },
  footer: 'Sent by Pitlamp. Choose how alerts reach you in the app, under Settings.',
};
