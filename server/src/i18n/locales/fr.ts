/** The backend's own messages, in French. */
import type { en } from './en';

export const fr: typeof en = {
  code: {
    title: 'Votre code Pitlamp',
    lead: 'Votre code Pitlamp est :',
    note: (minutes) =>
      `Il ne sert qu’une fois, pendant ${minutes} minutes. Ne le donnez à personne. Si vous ne l’avez pas demandé, ignorez cet e-mail.`,
  },
  unreachable: {
    title: 'Domicile injoignable',
    body: 'Votre hub ne répond plus. Le courant ou internet est peut-être coupé chez vous, ou le hub s’est arrêté. Aucune alerte ne vous parviendra avant son retour.',
  },
  reachable: {
    title: 'Domicile de nouveau joignable',
    body: 'Votre hub est de retour et les alertes vous parviennent de nouveau.',
  },
  test: {
    title: 'Alerte de test Pitlamp',
    body: 'Les alertes de votre hub vous parviendront ici.',
  },
  footer: 'Envoyé par Pitlamp. Choisissez comment recevoir les alertes dans les réglages de l’app.',
};
