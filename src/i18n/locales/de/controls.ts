import type { Translation } from '@/i18n/translation';

export const controls: Translation['controls'] = {
  title: 'Steuerung',
  now: 'Jetzt: {{value}}',
  stock: 'ab Werk',
  custom: {
    frequencyMhz: 'Eigene Frequenz',
    coreVoltageMv: 'Eigene Kernspannung',
    powerTargetW: 'Neues Leistungsziel',
    fanPct: 'Lüfterdrehzahl',
  },
  range: '{{min}} bis {{max}}',
  review: 'Prüfen',
  reset: 'Verwerfen',
  commands: 'Befehle',
  pause: 'Mining pausieren',
  resume: 'Mining fortsetzen',
  restart: 'Neustart',
  restartNow: 'Jetzt neu starten',
  identify: 'Identifizieren',
  awaitsRestart: 'Eine Änderung wartet auf einen Neustart',
  setting: {
    frequencyMhz: 'Frequenz',
    coreVoltageMv: 'Kernspannung',
    powerTargetW: 'Leistungsziel',
    workMode: 'Betriebsmodus',
    workLevel: 'Leistungsstufe',
    fanMode: 'Lüfter',
    fanPct: 'Lüfterdrehzahl',
    paused: 'Mining',
  },
  value: {
    auto: 'Automatisch',
    manual: 'Manuell',
    manualAt: 'Manuell {{speed}}',
    paused: 'Pausiert',
    running: 'Läuft',
  },
  changeOf: '{{label}}: von {{before}} auf {{after}}',
  problem: {
    empty: 'Gib einen Wert von {{min}} bis {{max}} ein.',
    'not-a-number': 'Gib eine Zahl von {{min}} bis {{max}} ein.',
    'unknown-unit': 'Diese Einheit passt hier nicht. Gib {{min}} bis {{max}} ein.',
    ambiguous:
      'Das kann eine Dezimal- oder Tausenderzahl sein. Gib {{min}} bis {{max}} ohne Trennzeichen ein.',
    'out-of-range': 'Muss zwischen {{min}} und {{max}} liegen.',
    'not-whole': 'Gib eine ganze Zahl ein.',
  },
  gate: {
    lockedTitle: 'Dieser Miner ist gesperrt',
    lockedBody:
      'Dein Tarif hat keinen Platz für ihn. Schieb ihn in der Liste nach oben oder hol dir Premium.',
    watchOnlyTitle: 'Dieser Miner wird nur überwacht',
    watchOnlyBody:
      'Pitlamp sendet nur Befehle, die für die Firmware eines Miners als sicher bekannt sind. Ändere ihn über seine eigene Weboberfläche.',
    awayTitle: 'Nicht im Netzwerk der Miner',
    awayBody:
      'Änderungen gehen direkt von diesem Handy zum Miner und sind erst möglich, wenn du in seinem Netzwerk bist.',
    failedTitle: 'Der Miner ließ sich nicht auslesen',
    direct:
      'Änderungen gehen direkt von diesem Handy zum Miner, beide müssen also im selben Netzwerk sein.',
  },
  confirm: {
    title: {
      settings: '{{name}} ändern',
      trial: 'Preset auf {{name}} testen',
      pools: 'Pools von {{name}} ändern',
      restart: '{{name}} neu starten',
      identify: '{{name}} identifizieren',
    },
    restart: 'Das Mining stoppt, bis der Miner zurück ist. Das löst keinen Offline-Alarm aus.',
    identify:
      'Der Miner gibt ein Zeichen mit Licht oder Display. Hört er nicht auf, wiederhole den Befehl.',
    poolsBefore: 'Bisherige Pools',
    poolsAfter: 'Neue Pools',
    noPools: 'Keine',
    password: {
      kept: 'Behält sein Passwort',
      typed: 'Neues Passwort',
      saved: 'Passwort von diesem Handy',
    },
    slide: 'Schieben zum Bestätigen',
    tap: 'Ohne Schieben bestätigen',
    sending: 'Wird gesendet und geprüft …',
    restarting: 'Neustart läuft. Das kann ein paar Minuten dauern …',
    canClose: 'Du kannst das hier schließen. Das Ergebnis steht dann im Protokoll.',
  },
  caution: {
    'outside-maker-list':
      '{{label}} liegt außerhalb der Herstellerliste für diesen Chip, die von {{min}} bis {{max}} reicht.',
    'more-power':
      'Der Miner wird heißer und zieht mehr Strom. Prüfe, ob sein Netzteil das schafft.',
    'manual-fan': 'Ein Lüfter mit fester Drehzahl wird nicht schneller, wenn der Miner heiß wird.',
  },
  outcome: {
    applied: 'Übernommen',
    'needs-restart': 'Neustart nötig',
    refused: 'Abgelehnt',
    'partly-applied': 'Teilweise übernommen',
    'not-applied': 'Ohne Wirkung',
    unknown: 'Ergebnis unklar',
  },
  outcomeBody: {
    applied: 'Der Miner hat es bestätigt.',
    'needs-restart': 'Der Miner hat die Änderung gespeichert und übernimmt sie beim Neustart.',
    refused: 'Der Miner hat die Änderung ohne Begründung abgelehnt.',
    'partly-applied':
      'Der Miner hat einen Teil der Änderung übernommen und den Rest abgelehnt. Bitte korrigieren und erneut senden.',
    'not-applied': 'Der Miner hat zugestimmt, aber nichts hat sich geändert.',
    unknown:
      'Es wurde einmal gesendet, aber der Miner hat es nicht bestätigt. Sieh nach, bevor du es erneut sendest.',
    unreadable:
      'Der Miner hat zugestimmt, kann das aber nicht anzeigen. Daher ließ es sich nicht prüfen.',
    refusedWith: 'Der Miner meldet: „{{words}}“',
    foundInstead: 'Der Miner hat zugestimmt, hat aber stattdessen: {{settings}}.',
    replyLost:
      'Die Antwort des Miners ging verloren, aber er zeigt die Änderung. Setzt er sie nicht um, starte ihn neu.',
  },
  nothingChanged: 'Nichts wurde geändert',
  obstacle: {
    gone: 'Dieser Miner ist nicht mehr in deiner Liste.',
    unsupported: 'Das bietet dieser Miner nicht an.',
    unchanged: 'Der Miner ist schon so eingestellt.',
    storage:
      'Die bisherigen Werte ließen sich nicht sichern. Gib Speicherplatz frei und versuch es erneut.',
    'out-of-range': '{{label}} muss zwischen {{min}} und {{max}} liegen.',
    'pools-changed':
      'Die Pools des Miners wurden anderswo geändert. Verwirf deine Eingaben, um von ihnen auszugehen.',
    'no-pools': 'Ein Miner braucht mindestens einen Pool.',
    'cannot-remove':
      'Dieser Miner kann keinen Pool-Platz leeren. Gib ihm so viele Pools, wie er jetzt hat.',
    'too-many-pools': 'Das sind zu viele Pools. Dieser Miner nutzt höchstens {{maxPools}}.',
    'bad-pool': 'Pool {{number}}: {{problem}}',
    'trial-running': 'Ein Preset wird gerade getestet. Behalte es oder setz es zuerst zurück.',
    'not-mining': 'Ein Test vergleicht Hashrates, der Miner muss also minen.',
    'too-hot': 'Der Miner ist schon zu heiß für ein Preset, das ihn stärker belastet.',
    'no-way-back':
      'Pitlamp könnte diesen Test nicht selbst zurücknehmen, weil der Miner einen Einmalcode verlangt oder seine Einstellungen verbirgt. Nutze stattdessen die Steuerung.',
  },
  login: {
    user: 'Benutzername des Miners',
    password: 'Passwort des Miners',
    hint: 'Der Login der Weboberfläche des Miners. Er liegt im sicheren Speicher dieses Handys.',
    tooLong: 'Das ist zu lang für einen Login.',
    submit: 'Einloggen',
  },
  code: {
    label: 'Einmalcode',
    hint: 'Aus deiner Authenticator-App. Fünf falsche Codes sperren die Einstellungen des Miners für fünf Minuten.',
    invalid: 'Gib die sechs Ziffern ein.',
    submit: 'Mit Code senden',
  },
  log: {
    title: 'Protokoll',
    emptyTitle: 'Noch keine Änderungen',
    emptyBody: 'Was du von diesem Handy an diesen Miner sendest, steht hier samt Ergebnis.',
    failed: 'Das Protokoll ließ sich nicht lesen',
    kind: {
      settings: 'Einstellungen',
      trial: 'Preset-Test',
      'way-back': 'Test zurückgesetzt',
      pools: 'Pools',
      restart: 'Neustart',
      identify: 'Identifizieren',
    },
    undo: 'Rückgängig',
    undoOf: 'Änderung vom {{time}} rückgängig machen',
  },
  bulk: {
    title: 'Mehrere ändern',
    lockedTitle: 'Mehrere Miner zu ändern erfordert Premium',
    lockedBody:
      'Sende ein Preset, Pools oder einen Neustart an viele Miner zugleich, mit einem Ergebnis für jeden.',
    emptyTitle: 'Kein Miner zum Ändern',
    emptyBody: 'Füge einen steuerbaren Miner hinzu und komm dann zurück.',
    add: 'Miner hinzufügen',
    what: 'Änderung',
    kind: { preset: 'Preset', pools: 'Pools', restart: 'Neustart' },
    hint: {
      preset:
        'Jeder Miner erhält die Werte seines Modells, als Test, der sich bei Misserfolg selbst zurücksetzt.',
      pools:
        'Jeder Miner behält das Ende seines Worker-Namens ab dem Punkt. Hat er weniger Plätze, nimmt er die ersten Pools.',
      restart:
        'Das Mining stoppt, bis der jeweilige Miner zurück ist. Das löst keine Offline-Alarme aus.',
    },
    miners: 'Miner',
    all: 'Alle Miner',
    noneCan: 'Keiner deiner Miner bietet das an.',
    review_one: 'Für {{count}} Miner prüfen',
    review_other: 'Für {{count}} Miner prüfen',
    checking: 'Jeder Miner wird geprüft',
    ready_one: '{{count}} von {{total}} wird geändert',
    ready_other: '{{count}} von {{total}} werden geändert',
    progress: '{{finished}} von {{total}} gesendet',
    skipped: 'Ausgelassen',
    sending: 'Sendet',
    finish: 'Einzeln abschließen',
    finishFor: '{{name}} einzeln abschließen',
    restartWaiting_one: '{{count}} Miner neu starten',
    restartWaiting_other: '{{count}} Miner neu starten',
  },
};
