import type { Translation } from '@/i18n/translation';

export const coins: Translation['coins'] = {
  title: 'Coins',
  price: 'Kurs',
  difficulty: 'Difficulty',
  blockValue: 'Blockwert',
  blockValueNote: 'Der Blockwert ist der Anteil des Miners an der Belohnung, ohne Gebühren.',
  updated: 'Stand: {{age}}',
  updatedApart: 'Stand des Kurses: {{priceAge}}, der Difficulty: {{age}}',
  saved: 'Der Server antwortet nicht. Das sind die zuletzt gespeicherten Werte.',
  unavailable: 'Nicht verfügbar',
  checkConnection: 'Der Server antwortet nicht. Prüfe deine Verbindung.',
  noneListed: 'Der Server hat gerade keine Coin-Daten.',
  currency: 'Währung',
  findCurrency: 'Nach Name oder Code suchen',
  noCurrency: 'Keine Währung passt dazu.',
  noRate: 'Für {{currency}} gibt es keinen Wechselkurs, daher stehen Beträge in US-Dollar.',
  rateUpdated: 'Stand des {{currency}}-Kurses: {{age}}',
};
