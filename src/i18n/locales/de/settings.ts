import type { Translation } from '@/i18n/translation';

export const settings: Translation['settings'] = {
  plan: {
    title: 'Tarif und Konto',
    upgrade: 'Upgrade und Käufe',
    manage: 'Dein Tarif',
    free: 'Gratis',
    account: 'Konto',
    signedOut: 'Abgemeldet',
  },
  theme: {
    title: 'Design',
    dark: 'Dunkel',
    light: 'Hell',
    amber: 'Amber',
    system: 'System',
  },
  layout: { title: 'Layout der Übersicht', cards: 'Karten', table: 'Tabelle' },
  temperature: 'Temperatur',
  display: { title: 'Anzeige', language: 'Sprache', systemLanguage: 'Wie Gerät', widget: 'Widget' },
  away: { title: 'Tag und Nacht', hub: 'Hub', remoteAlerts: 'Fernalarme' },
  data: {
    title: 'Deine Daten',
    retention: 'Verlauf behalten',
    retentionMax: 'Tarif-Maximum',
    days_one: '{{count}} Tag',
    days_other: '{{count}} Tage',
    shortenTitle: 'Älteren Verlauf löschen?',
    shortenBody_one: 'Messwerte, die älter als {{count}} Tag sind, werden endgültig gelöscht.',
    shortenBody_other: 'Messwerte, die älter als {{count}} Tage sind, werden endgültig gelöscht.',
    backup: 'Backup',
  },
  about: {
    title: 'Info',
    version: 'Version {{version}}',
    tagline:
      'Überwacht und steuert deine eigene Mining-Hardware. Auf diesem Gerät wird nie gemint.',
    privacy: 'Datenschutz',
    promises: {
      local: {
        title: 'Deine Miner bleiben zu Hause',
        body: 'Adressen, Messwerte, Pools und Wallets bleiben auf diesem Gerät und deinem eigenen Hub. Passwörter liegen im sicheren Speicher.',
      },
      account: {
        title: 'Ein Konto ist optional',
        body: 'Der Pitlamp-Server prüft Käufe. Wenn du dich anmeldest, speichert er auch deine E-Mail-Adresse und die Adresse deines Hubs. Du kannst das Konto jederzeit löschen.',
      },
      alerts: {
        title: 'Fernalarme verraten wenig',
        body: 'Sie laufen mit dem Namen des Miners und dem Wert aus der Nachricht über den Server und werden nach dem Versand gelöscht.',
      },
      tracking: { title: 'Kein Tracking', body: 'Es gibt weder Werbung noch Nutzungsanalyse.' },
    },
  },
};
