import type { Translation } from '@/i18n/translation';

export const tuning: Translation['tuning'] = {
  title: 'Tuning-Presets',
  lockedTitle: 'Tuning-Presets erfordern Premium',
  lockedBody:
    'Teste Eco, Standard, Performance oder eigene Presets. Jedes wird gemessen und zurückgesetzt, wenn es nicht besteht.',
  presets: 'Presets',
  noPresets:
    'Dieser Miner nennt keine Werte für Presets. Stell ihn unter „Steuerung“ ein und speichere dann ein eigenes.',
  grade: { eco: 'Eco', stock: 'Standard', performance: 'Performance' },
  inUse: 'Aktiv',
  howItWorks:
    'Ein Preset läuft erst als Test. Bei Hitze, Fehlern oder Hashrate-Verlust stellt Pitlamp das alte Tuning wieder her.',
  keepOpen: 'Lass Pitlamp während des Tests geöffnet',
  keepOpenBody:
    'Nur so kann es einen Test bewerten und zurücksetzen. Ein unterbrochener Test wird zurückgesetzt.',
  own: {
    title: 'Deine Presets',
    hint: 'Verfügbar auf jedem {{model}}.',
    name: 'Name für das aktuelle Tuning',
    save: 'Als Preset speichern',
    invalid: 'Gib einen Namen mit bis zu {{max}} Zeichen ein.',
    taken: 'Für dieses Modell hast du schon ein Preset mit diesem Namen.',
    delete: '{{name}} löschen',
    deleteTitle: '„{{name}}“ löschen?',
    deleteBody: 'Miner, die damit laufen, bleiben unverändert.',
  },
  trial: {
    title: 'Test: {{preset}}',
    progress: 'Fortschritt des Tests',
    minutesLeft_one: 'Noch etwa {{count}} Minute',
    minutesLeft_other: 'Noch etwa {{count}} Minuten',
    before: 'Vorher',
    after: 'Nachher',
    keep: 'Behalten',
    goBack: 'Rückgängig',
    figure: {
      hashrateThs: 'Hashrate',
      powerW: 'Leistung',
      efficiencyJth: 'Effizienz',
      chipTempC: 'Chip',
      vrTempC: 'Regler',
    },
    stage: {
      starting: 'Startet',
      running: 'Im Test',
      reverting: 'Setzt zurück',
      stuck: 'Bitte prüfen',
      kept: 'Behalten',
      reverted: 'Zurückgesetzt',
      'left-lower': 'Gedrosselt',
    },
    stageBody: {
      starting: 'Das Preset wird angewendet.',
      reverting: 'Das alte Tuning kommt zurück, sobald der Miner antwortet.',
      stuck:
        'Der Miner hat sein altes Tuning nicht übernommen und läuft vielleicht noch mit dem Preset.',
      kept: 'Der Miner bleibt bei diesem Preset. Im Protokoll kannst du das rückgängig machen.',
      reverted: 'Der Miner läuft mit seinem alten Tuning.',
      'left-lower':
        'Nichts wurde wieder erhöht, denn mehr Hitze könnte dem Miner schaden. Prüfe Kühlung und Einstellungen.',
    },
    cause: {
      heat: 'Er wurde zu heiß.',
      errors: 'Er machte zu viele Fehler.',
      'lost-hashrate': 'Er verlor Hashrate.',
      silence: 'Er antwortete nicht mehr.',
      retuned: 'Sein Tuning wurde während des Tests geändert.',
      interrupted: 'Der Test wurde unterbrochen, während Pitlamp geschlossen war.',
      cancelled: 'Du hast den Test beendet.',
      'not-applied': 'Der Miner hat das Preset nicht bestätigt.',
    },
  },
  banner: {
    running_one: '{{name}} testet ein Preset',
    running_other: '{{count}} Miner testen ein Preset',
    unsettled_one: '{{name}} hat sein altes Tuning noch nicht zurück',
    unsettled_other: '{{count}} Miner haben ihr altes Tuning noch nicht zurück',
    failed_one: 'Der Test auf {{name}} ist gescheitert',
    failed_other: 'Die Tests auf {{count}} Minern sind gescheitert',
    see: '{{name}} ansehen',
  },
};
