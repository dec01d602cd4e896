import type { Translation } from '@/i18n/translation';

export const upgrade: Translation['upgrade'] = {
  title: 'Upgrade',
  headline: 'Pitlamp Premium',
  lead: 'Für eine größere Flotte, Tag und Nacht überwacht.',
  active: 'Premium ist aktiv',
  activePlan: {
    monthly: 'Du hast den Monatstarif.',
    yearly: 'Du hast den Jahrestarif.',
    lifetime: 'Es gehört dir für immer.',
  },
  adds: 'Das bietet Premium',
  perks: {
    miners: { title: 'Bis zu {{premium}} Miner', body: 'Gratis werden {{free}} überwacht.' },
    history: { title: 'Ein Jahr Verlauf', body: 'Mit Diagrammen über 7 Tage, 30 Tage und 1 Jahr.' },
    alerts: {
      title: 'Alarme bei Problemen',
      body: 'Offline, zu heiß, hasht nicht, Pool gewechselt.',
    },
    tuning: {
      title: 'Tuning und Sammeländerungen',
      body: 'Presets und eine Änderung für viele Miner.',
    },
    hub: { title: 'Der Hub', body: 'Messwerte und Alarme, wenn du unterwegs bist.' },
  },
  choose: 'Tarif wählen',
  change: 'Tarif wechseln',
  plans: { monthly: 'Monatlich', yearly: 'Jährlich', lifetime: 'Lifetime' },
  per: { monthly: 'pro Monat', yearly: 'pro Jahr', lifetime: 'einmalig' },
  trial: {
    day_one: '{{count}} Tag gratis',
    day_other: '{{count}} Tage gratis',
    week_one: '{{count}} Woche gratis',
    week_other: '{{count}} Wochen gratis',
    month_one: '{{count}} Monat gratis',
    month_other: '{{count}} Monate gratis',
    year_one: '{{count}} Jahr gratis',
    year_other: '{{count}} Jahre gratis',
  },
  charge: {
    monthly: '{{price}} pro Monat, bis du kündigst.',
    yearly: '{{price}} pro Jahr, bis du kündigst.',
    lifetime: 'Einmalig {{price}}.',
  },
  chargeAfterTrial: {
    monthly: '{{trial}}, danach {{price}} pro Monat, bis du kündigst.',
    yearly: '{{trial}}, danach {{price}} pro Jahr, bis du kündigst.',
  },
  subscribe: 'Abonnieren',
  startTrial: 'Gratis testen',
  buyLifetime: 'Lifetime kaufen',
  restore: 'Käufe wiederherstellen',
  manage: 'Abo verwalten',
  stillBilling: {
    title: 'Du hast außerdem ein Abo',
    body: 'Lifetime beendet es nicht. Kündige es im Store, damit es sich nicht verlängert.',
  },
  renewal:
    'Dein Store-Konto wird bei der Bestätigung oder am Ende der Gratisphase belastet. Ein Abo verlängert sich automatisch, wenn du es nicht spätestens 24 Stunden vor Ende der Laufzeit im Store kündigst. Endet Premium, wird nichts gelöscht.',
  outcome: {
    bought: { title: 'Danke', body: 'Dein Kauf ist abgeschlossen.' },
    restored: {
      title: 'Käufe wiederhergestellt',
      body: 'Premium ist auf diesem Handy wieder aktiv.',
    },
    nothing: {
      title: 'Nichts wiederherzustellen',
      body: 'Dieses Store-Konto hat keinen aktiven Kauf. Hast du auf einem Handy mit anderem System gekauft, melde dich bei deinem Pitlamp-Konto an.',
    },
    cancelled: { title: 'Abgebrochen', body: 'Dir wurde nichts berechnet.' },
    pending: {
      title: 'Kauf ausstehend',
      body: 'Premium startet, sobald der Store die Zahlung bestätigt.',
    },
    failed: {
      title: 'Der Store konnte das nicht abschließen',
      body: 'Dein Tarif bleibt unverändert. Prüfe dein Store-Konto und versuch es erneut.',
    },
    unavailable: {
      title: 'Store nicht erreichbar',
      body: 'Dein Tarif bleibt unverändert. Prüfe deine Verbindung und versuch es erneut.',
    },
  },
};
