import type { Translation } from '@/i18n/translation';

export const onboarding: Translation['onboarding'] = {
  skip: 'Überspringen',
  notNow: 'Nicht jetzt',
  step: 'Schritt {{step}} von {{total}}',
  welcome: {
    title: 'Willkommen bei Pitlamp',
    body: 'Überwache und steuere deine Miner: Hashrate, Temperatur, Leistung und Blöcke. Auf diesem Handy wird nichts gemint.',
    action: 'Weiter',
  },
  network: {
    title: 'Finde deine Miner',
    body: 'Pitlamp spricht direkt über dein WLAN mit deinen Minern und braucht dafür Zugriff auf das lokale Netzwerk. Dein Handy fragt vielleicht gleich danach.',
    action: 'Fortfahren',
  },
  alerts: {
    title: 'Verpass keinen Block',
    body: 'Lass dich benachrichtigen, wenn ein Miner einen Block findet oder seine beste Difficulty übertrifft.',
    action: 'Mitteilungen aktivieren',
  },
};
