/** The words of alerts, in German. */
import type { en } from './en';

export const de: typeof en = {
  andMore: '{{names}} und noch {{more}}',
  'block-found': {
    began: {
      title: '{{name}} hat einen Block gefunden!',
      body: 'Prüfe bei deinem Pool, ob das Netzwerk ihn angenommen hat.',
      body_share: 'Sein Share erreichte {{difficulty}}. Prüfe den Block bei deinem Pool.',
      many: '{{miners}} Miner haben einen Block gefunden!',
    },
  },
  'new-best-diff': {
    began: {
      title: 'Neue beste Difficulty auf {{name}}',
      body: '{{difficulty}} übertrifft den alten Rekord von {{previous}}.',
      many: 'Neue beste Difficulty auf {{miners}} Minern',
    },
  },
  offline: {
    began: {
      title: '{{name}} ist offline',
      body: 'Er antwortet nicht mehr. Prüfe Strom und Netzwerk.',
      many: '{{miners}} Miner sind offline',
    },
    over: {
      title: '{{name}} ist wieder online',
      body: 'Er antwortet wieder.',
      many: '{{miners}} Miner sind wieder online',
    },
  },
  'over-temp': {
    began: {
      title: '{{name}} läuft heiß',
      body: 'Sein Chip hat {{temperature}}, das Limit liegt bei {{threshold}}. Prüfe Lüfter und Luftstrom.',
      many: '{{miners}} Miner laufen heiß',
    },
    over: {
      title: '{{name}} ist abgekühlt',
      body: 'Sein Chip hat {{temperature}} und liegt unter dem Limit von {{threshold}}.',
      many: '{{miners}} Miner sind abgekühlt',
    },
  },
  'not-hashing': {
    began: {
      title: '{{name}} hasht nicht',
      body: 'Er antwortet, arbeitet aber seit 5 Minuten nicht.',
      body_overheated: 'Er hat wegen Überhitzung gestoppt. Lass ihn abkühlen und prüfe den Lüfter.',
      body_fault: 'Er meldet eine Störung. Prüfe sein Netzteil.',
      'body_no-pool': 'Er erreicht keinen Pool. Prüfe seine Pools und deine Internetverbindung.',
      many: '{{miners}} Miner hashen nicht',
    },
    over: {
      title: '{{name}} hasht wieder',
      body: 'Er arbeitet wieder.',
      many: '{{miners}} Miner hashen wieder',
    },
  },
  'pool-changed': {
    began: {
      title: 'Pool auf {{name}} gewechselt',
      title_fallback: '{{name}} nutzt einen Ersatz-Pool',
      title_payout: 'Auszahlungsadresse auf {{name}} geändert',
      body: 'Die Änderung kam nicht aus Pitlamp. Warst du es nicht, prüfe sofort seine Pools.',
      body_fallback: 'Er hat seinen ersten Pool verlassen und mint auf einem Ersatz-Pool.',
      many: 'Pool auf {{miners}} Minern gewechselt',
      many_fallback: '{{miners}} Miner nutzen einen Ersatz-Pool',
      many_payout: 'Auszahlungsadresse auf {{miners}} Minern geändert',
    },
  },
};
