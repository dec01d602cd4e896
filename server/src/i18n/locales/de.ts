/** The backend's own messages, in German. */
import type { en } from './en';

export const de: typeof en = {
  code: {
    title: 'Dein Pitlamp-Code',
    lead: 'Dein Pitlamp-Code lautet:',
    note: (minutes) =>
      `Er gilt einmal und für ${minutes} Minuten. Gib ihn nicht weiter. Wenn du ihn nicht angefordert hast, ignoriere diese E-Mail.`,
  },
  unreachable: {
    title: 'Zuhause nicht erreichbar',
    body: 'Dein Hub meldet sich nicht mehr. Vielleicht ist zu Hause der Strom oder das Internet ausgefallen, oder der Hub läuft nicht. Bis er zurück ist, erreichen dich keine Meldungen.',
  },
  reachable: {
    title: 'Zuhause wieder erreichbar',
    body: 'Dein Hub ist zurück, und Meldungen erreichen dich wieder.',
  },
  test: {
    title: 'Pitlamp-Testmeldung',
    body: 'Meldungen deines Hubs erreichen dich hier.',
  },
  footer:
    'Gesendet von Pitlamp. Wie Meldungen dich erreichen, wählst du in den Einstellungen der App.',
};
