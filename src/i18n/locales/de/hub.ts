import type { Translation } from '@/i18n/translation';

export const hub: Translation['hub'] = {
  title: 'Hub',
  pitch: {
    title: 'Tag und Nacht überwachen',
    body: 'Ein Hub ist Pitlamp auf einem Rechner, der zu Hause immer läuft, etwa einem Raspberry Pi. Er hält deine Diagramme lückenlos, wenn die App geschlossen ist, und du kannst von überall nachsehen.',
  },
  watcher: {
    watching: 'Dein Hub überwacht',
    contacting: 'Verbinde mit deinem Hub …',
    unavailable: 'Hub nicht erreichbar. Dieses Handy überwacht',
    nobody: 'Hub nicht erreichbar',
    locked: 'Der Hub erfordert Premium. Dieses Handy überwacht',
  },
  trouble: {
    unreachable: {
      title: 'Der Hub antwortet nicht',
      body: 'Prüfe, ob er läuft und dieses Handy in seinem Netzwerk oder VPN ist.',
    },
    'not-a-hub': {
      title: 'Das ist kein Pitlamp-Hub',
      body: 'Unter dieser Adresse antwortet etwas anderes. Vergleiche sie mit der, die der Hub anzeigt.',
    },
    'hub-outdated': {
      title: 'Die Version des Hubs ist älter als diese App',
      body: 'Aktualisiere Pitlamp auf dem Hub und starte ihn neu.',
    },
    'app-outdated': {
      title: 'Die Version des Hubs ist neuer als diese App',
      body: 'Aktualisiere Pitlamp auf diesem Handy.',
    },
    'other-hub': {
      title: 'Unter dieser Adresse antwortet ein anderer Hub',
      body: 'Wenn du den Hub neu eingerichtet hast, entkopple ihn und kopple erneut. Deine Miner ziehen mit um.',
    },
    unauthorized: {
      title: 'Der Hub kennt dieses Handy nicht mehr',
      body: 'Entkopple es und kopple es mit einem neuen Code erneut. Deine Miner bleiben auf diesem Handy.',
    },
    failed: {
      title: 'Auf dem Hub ist ein Fehler aufgetreten',
      body: 'Mehr steht in seinem Log. Prüfe, ob er noch Speicherplatz hat.',
    },
  },
  pairing: {
    section: 'Dieses Handy koppeln',
    howTo: 'Beim Start zeigt der Hub seine Adresse, einen Kopplungscode und einen QR-Code.',
    url: 'Hub-URL',
    code: 'Kopplungscode',
    submit: 'Koppeln',
    handOver:
      'Beim Koppeln erhält der Hub deine Miner, ihre Logins und deine Alarmregeln. Er überwacht nur und ändert nie einen Miner.',
    recorded: 'Dein Konto hat einen Hub unter {{url}}',
    useRecorded: 'Diese Adresse nutzen',
    done: 'Mit deinem Hub gekoppelt',
    urlProblem: {
      empty: 'Gib die Adresse ein, die der Hub anzeigt.',
      malformed: 'Das ist keine Webadresse. So sieht eine aus: http://192.168.1.20:7421.',
      insecure:
        'Einfaches http ist nur zu Hause oder im VPN sicher. Nutze die private IP-Adresse des Hubs, seinen .local-Namen oder https.',
    },
    codeProblem: {
      malformed: 'Ein Kopplungscode hat {{digits}} Ziffern.',
      'wrong-code':
        'Der Code ist falsch. Vergleiche ihn mit dem, den der Hub zuletzt angezeigt hat.',
      'no-code':
        'Der Code ist abgelaufen oder verbraucht. Einen neuen erhältst du mit „{{command}}“ auf dem Hub.',
    },
    notSaved:
      'Die Kopplung ließ sich auf diesem Handy nicht speichern. Versuch es mit einem neuen Code.',
  },
  scanner: {
    open: 'QR-Code scannen',
    close: 'Scannen beenden',
    aim: 'Richte die Kamera auf den Code, den der Hub anzeigt.',
    foreign: 'Dieser QR-Code stammt nicht von einem Pitlamp-Hub.',
    deniedTitle: 'Pitlamp darf die Kamera nicht nutzen',
    deniedBody: 'Erlaube es in den Einstellungen oder gib unten Adresse und Code ein.',
  },
  state: {
    section: 'Verbindung',
    status: 'Status',
    watching: 'Überwacht',
    contacting: 'Verbindet …',
    unavailable: 'Nicht erreichbar',
    locked: 'Gesperrt',
    address: 'Adresse',
    lastAnswer: 'Letzte Antwort',
    uptime: 'Laufzeit',
    standingIn:
      'Solange überwacht dieses Handy selbst, wenn es zu Hause ist. Miner und Regeln lassen sich nicht bearbeiten.',
    lockedTitle: 'Der Abruf vom Hub erfordert Premium',
    lockedBody: 'Nichts wurde gelöscht. Dieses Handy überwacht selbst, bis du verlängerst.',
    storageTitle: 'Der Hub kann seine Messwerte nicht speichern',
    storageBody: 'Gib dort Speicherplatz frei. Live-Werte und Alarme laufen weiter.',
  },
  move: {
    title: 'Hub-Adresse ändern',
    hint: 'Für den Zugriff von unterwegs gib seine VPN- oder https-Adresse ein.',
    notThere: 'Dein Hub antwortet unter dieser Adresse nicht, daher bleibt die alte.',
  },
  phones: {
    section: 'Gekoppelte Handys',
    footnote: 'Für ein weiteres Handy führe „{{command}}“ auf dem Hub aus.',
    thisPhone: 'Dieses Handy',
    lastSeen: 'Zuletzt {{age}}',
    pairedOn: 'Gekoppelt am {{date}}',
    loadFailed: 'Die Liste der Handys ließ sich nicht laden.',
    remove: '{{name}} entfernen',
    removeTitle: '{{name}} entfernen?',
    removeBody:
      'Das Handy verliert sofort den Zugriff auf den Hub. Zum erneuten Koppeln braucht es einen neuen Code.',
    removeConfirm: 'Entfernen',
    removeFailed: 'Der Hub antwortet nicht, daher hat das Handy weiter Zugriff.',
  },
  unpair: {
    action: 'Dieses Handy entkoppeln',
    title: 'Dieses Handy entkoppeln?',
    body: 'Dieses Handy behält seine Miner, Regeln und den eigenen Verlauf und überwacht wieder selbst. Der Hub behält seine Aufzeichnungen. Fernalarme, die von diesem Handy eingerichtet wurden, enden.',
    confirm: 'Entkoppeln',
    done: 'Entkoppelt',
    unheard: 'Der Hub hat nicht geantwortet und führt dieses Handy vielleicht noch auf.',
  },
  remote: {
    title: 'Fernalarme',
    hint: 'Alarme auch bei geschlossener App',
    on: 'An',
    off: 'Aus',
    pitch:
      'Erfahre auch bei geschlossener App von einem Block oder einem ausgefallenen Miner, und erhalte einen Alarm, wenn dein Zuhause verstummt.',
    noBackendTitle: 'In dieser Version nicht verfügbar',
    noBackendBody:
      'Fernalarme brauchen einen Pitlamp-Server, und diese Version der App hat keinen.',
    signInTitle: 'Melde dich zuerst an',
    signIn: 'Anmelden',
    pairTitle: 'Kopple zuerst einen Hub',
    pair: 'Hub einrichten',
    loadFailedTitle: 'Der Server antwortet nicht',
    loadFailedBody:
      'Dein Hub überwacht weiter und hält seine Alarme zurück, bis der Server wieder da ist.',
    home: {
      section: 'Dein Zuhause',
      footnote:
        'Der Hub meldet sich jede Minute. Nach 5 Minuten Stille erhältst du einen Alarm, und eine Nachricht, wenn er zurück ist.',
      reachable: 'Erreichbar',
      unreachable: 'Nicht erreichbar',
      waiting: 'Wartet auf Hub',
      lastHeard: 'Letztes Signal',
      never: 'noch nicht',
      queued: 'Wartende Alarme im Hub',
    },
    connect: {
      title: 'Dieser Hub sendet dir noch keine Alarme',
      free: 'Verbinde ihn mit deinem Konto, um sie einzuschalten.',
      otherAccount: 'Er sendet sie an ein anderes Konto, das sie dann nicht mehr erhält.',
      otherHub: 'Dein Konto ist mit einem anderen Hub verbunden, den dieser ersetzt.',
      action: 'Diesen Hub verbinden',
      failed: 'Das hat nicht geklappt. Hub und Server müssen beide antworten.',
    },
    channels: {
      section: 'Alarme senden per',
      email: 'E-Mail',
      push: 'Push-Mitteilung',
      noGateway: 'Dieser Server sendet keine Push-Mitteilungen, daher kommen Alarme per E-Mail.',
      noToken:
        'Dieses Handy kann keine Push-Mitteilungen empfangen, daher kommen Alarme per E-Mail.',
      none: 'Alle Kanäle sind aus, dich erreicht also nichts.',
      saveFailed: 'Der Server antwortet nicht, daher wurde nichts geändert.',
    },
    test: {
      send: 'Testalarm senden',
      sent: 'Der Testalarm ist unterwegs.',
      limited: 'Das waren zu viele Tests. Versuch es später erneut.',
      failed: 'Der Test ließ sich nicht senden. Versuch es erneut.',
    },
    privacy:
      'Der Server sieht die Art des Alarms, den Namen des Miners und die Werte der Nachricht und löscht sie nach der Zustellung. Die Adresse eines Miners, Wallets oder Logins sieht er nie.',
  },
};
