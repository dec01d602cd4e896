import type { Translation } from '@/i18n/translation';

export const onboarding: Translation['onboarding'] = {
  skip: 'Passer',
  notNow: 'Plus tard',
  step: 'Étape {{step}} sur {{total}}',
  welcome: {
    title: 'Bienvenue dans Pitlamp',
    body: 'Surveillez et pilotez vos mineurs : hashrate, chaleur, puissance et blocs. Rien n’est miné sur ce téléphone.',
    action: 'Suivant',
  },
  network: {
    title: 'Trouvez vos mineurs',
    body: 'Pitlamp communique directement avec vos mineurs par votre Wi-Fi et doit donc accéder au réseau local. Votre téléphone va peut-être vous le demander.',
    action: 'Continuer',
  },
  alerts: {
    title: 'Ne ratez aucun bloc',
    body: 'Recevez une notification quand un mineur trouve un bloc ou bat sa difficulté record.',
    action: 'Activer les notifications',
  },
};
