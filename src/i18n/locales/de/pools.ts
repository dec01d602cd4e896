import type { Translation } from '@/i18n/translation';

export const pools: Translation['pools'] = {
  title: 'Pools',
  order: 'Nach Priorität',
  orderHint_one: 'Tippe zum Bearbeiten auf den Pool. Dieser Miner nutzt {{count}} Pool.',
  orderHint_other:
    'Tippe zum Bearbeiten auf einen Pool. Dieser Miner speichert bis zu {{count}} und nutzt den ersten, der antwortet.',
  none: 'Noch keine Pools.',
  name: 'Pool {{number}}',
  inUse: 'Aktiv',
  tls: 'TLS',
  add: 'Pool hinzufügen',
  editTitle: 'Pool {{number}}',
  edit: 'Pool {{number}} bearbeiten',
  remove: 'Entfernen',
  review: 'Pools prüfen',
  useSaved: 'Auf diesem Handy gespeicherte Pools nutzen',
  useSavedHint: 'Sie weichen von denen des Miners ab',
  unsupportedTitle: 'Pitlamp kann die Pools dieses Miners nicht ändern',
  unsupportedBody: 'Nutze dafür die Weboberfläche des Miners.',
  field: { url: 'Pool-URL', worker: 'Worker', password: 'Passwort' },
  urlHint: 'Zum Beispiel stratum+tcp://pool.example:3333',
  workerHint: 'Meist deine Wallet oder dein Konto, ein Punkt und ein Name für den Miner.',
  passwordHint: {
    optional: 'Optional. Die meisten Pools brauchen keins.',
    kept: 'Lass das Feld leer, um das Pool-Passwort zu behalten.',
    needed: 'Braucht der Pool keins, gib x ein.',
  },
  needsPassword: 'Passwort nötig',
  required: {
    url: 'Gib die URL des Pools ein.',
    worker: 'Gib einen Worker ein.',
    password:
      'Dieser Miner kann das Passwort bei dieser Änderung nicht behalten. Gib es erneut ein.',
  },
  problem: {
    scheme: 'Beginne mit stratum+tcp:// oder stratum+ssl://',
    host: 'Das ist weder ein gültiger Hostname noch eine IP-Adresse.',
    'no-port': 'Ergänze den Port des Pools, etwa :3333',
    port: 'Ans Ende gehört ein Port von 1 bis 65535.',
    'no-tls': 'Dieser Miner kann kein TLS. Nutze die Pool-Adresse mit stratum+tcp://.',
    spaces: 'Ein Worker darf keine Leerzeichen enthalten.',
    unprintable: 'Hier steckt ein Zeilenumbruch oder ein anderes unsichtbares Zeichen.',
    character: 'Dieser Miner würde „{{character}}“ falsch lesen, daher ist es nicht erlaubt.',
    'too-long': 'Zu lang: Es passen höchstens {{maxBytes}} Bytes.',
  },
};
