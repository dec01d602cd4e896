import type { Translation } from '@/i18n/translation';

export const widget: Translation['widget'] = {
  title: 'Widget',
  preview: 'Vorschau',
  howToAdd:
    'Halte zum Hinzufügen den Startbildschirm gedrückt und wähle Pitlamp unter den Widgets. Wie oft es aktualisiert wird, entscheidet dein Handy.',
  miners: 'Miner',
  chosen: '{{chosen}} von {{max}}',
  full: 'Das Widget ist voll. Wähle einen Miner ab, um einen anderen aufzunehmen.',
  addMiner: 'Miner hinzufügen',
  fieldsTitle: 'Felder',
  fieldsNote: 'Die Hashrate wird immer angezeigt.',
  fields: {
    address: 'IP-Adresse',
    power: 'Leistung',
    temperatures: 'Temperaturen',
    efficiency: 'Effizienz',
  },
  temperaturesHint: 'Chip, dann Spannungsregler',
  timingTitle: 'Wenn Pitlamp geschlossen ist',
  timingBody:
    'Das System entscheidet, wann Miner abgefragt werden: höchstens alle 15 Minuten, oft nur wenige Male am Tag. Auch Alarme warten darauf. Außerhalb des Netzwerks deiner Miner behält das Widget die letzten Werte samt Uhrzeit.',
  face: {
    emptyTitle: 'Noch keine Miner',
    emptyHint: 'Füge in Pitlamp einen hinzu.',
    chooseHint: 'Wähle in Pitlamp unter Optionen › Widget bis zu drei Miner.',
    online: '{{online}}/{{total}} online',
    partialPower: '{{power}} ({{reporting}} von {{total}})',
    updated: 'Stand {{time}}',
    locked: 'Gesperrt',
    offline: 'Offline',
    unread: 'Kein Wert',
  },
};
