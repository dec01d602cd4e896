import type { Translation } from '@/i18n/translation';

export const backup: Translation['backup'] = {
  title: 'Backup',
  save: {
    title: 'Sichern',
    body: 'Sichere deine Miner samt Pools und Rekorden, deine Alarmregeln, Presets und Einstellungen in einer Datei.',
    footnote:
      'Die Datei enthält weder Passwörter noch Verlauf, aber deine Worker-Namen, in denen oft eine Wallet-Adresse steht.',
    action: 'Backup speichern',
  },
  open: {
    title: 'Wiederherstellen',
    body: 'Wähle eine Backup-Datei. Bevor sich etwas ändert, siehst du, was sie hinzufügt.',
    footnote:
      'Das Wiederherstellen entfernt nichts aus Pitlamp und ändert nichts an deinen Minern.',
    action: 'Backup-Datei wählen',
    refused: 'Diese Datei lässt sich nicht wiederherstellen',
  },
  problem: {
    'too-large':
      'Sie ist größer als 1 MB, und das ist kein Pitlamp-Backup. Wähle eine andere Datei.',
    'not-a-backup':
      'Sie ist kein Pitlamp-Backup. Such nach einer Datei namens pitlamp-backup, gespeichert als UTF-8-Text.',
    'cut-short':
      'Sie ist unvollständig oder wurde beim Bearbeiten beschädigt. Nimm eine andere Kopie.',
    'newer-version':
      'Sie stammt aus einem neueren Pitlamp. Aktualisiere die App und versuch es erneut.',
    damaged:
      'Der Wert bei {{where}} fehlt oder ist nicht erlaubt. Korrigiere ihn oder nimm eine andere Kopie.',
    unreadable: 'Sie ließ sich nicht öffnen. Speichere sie auf diesem Handy und versuch es erneut.',
  },
  preview: {
    madeOn: 'Backup vom {{date}}',
    adds: 'Das kommt hinzu',
    miners: 'Miner',
    pools: 'Gespeicherte Pools',
    rules: 'Alarmregeln',
    presets: 'Presets',
    passwords:
      'Miner-Logins und Pool-Passwörter sind nicht im Backup. Pitlamp fragt danach, sobald es sie braucht.',
    settings: 'Einstellungen übernehmen',
    settingsHint:
      'Ersetzt Design, Sprache, Einheiten, Währung und Widget-Auswahl auf diesem Handy.',
    inFile: 'Miner in der Datei',
    fate: { new: 'Neu', known: 'Schon da', 'left-out': 'Ausgelassen' },
    noRoom_one: 'Dein Tarif hat keinen Platz für {{count}} dieser Miner',
    noRoom_other: 'Dein Tarif hat keinen Platz für {{count}} dieser Miner',
    noRoomBody:
      'Behalte die Datei. Stellst du sie erneut wieder her, wenn Platz ist, kommt der Rest hinzu.',
    action: 'Wiederherstellen',
    failed: 'Nichts wurde wiederhergestellt',
  },
  restored: 'Backup wiederhergestellt',
};
