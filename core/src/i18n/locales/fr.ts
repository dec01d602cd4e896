/** The words of alerts, in French. */
import type { en } from './en';

export const fr: typeof en = {
  andMore: '{{names}} et {{more}} de plus',
  'block-found': {
    began: {
      title: '{{name}} a trouvé un bloc !',
      body: 'Vérifiez sur votre pool que le réseau l’a accepté.',
      body_share: 'Son share a atteint {{difficulty}}. Vérifiez le bloc sur votre pool.',
      many: '{{miners}} mineurs ont trouvé un bloc !',
    },
  },
  'new-best-diff': {
    began: {
      title: 'Nouvelle difficulté record sur {{name}}',
      body: '{{difficulty}} bat son ancien record de {{previous}}.',
      many: 'Nouvelle difficulté record sur {{miners}} mineurs',
    },
  },
  offline: {
    began: {
      title: '{{name}} est hors ligne',
      body: 'Il ne répond plus. Vérifiez son alimentation et son réseau.',
      many: '{{miners}} mineurs sont hors ligne',
    },
    over: {
      title: '{{name}} est de nouveau en ligne',
      body: 'Il répond de nouveau.',
      many: '{{miners}} mineurs sont de nouveau en ligne',
    },
  },
  'over-temp': {
    began: {
      title: '{{name}} chauffe trop',
      body: 'Sa puce est à {{temperature}}, pour une limite de {{threshold}}. Vérifiez le ventilateur et l’aération.',
      many: '{{miners}} mineurs chauffent trop',
    },
    over: {
      title: '{{name}} a refroidi',
      body: 'Sa puce est à {{temperature}}, sous la limite de {{threshold}}.',
      many: '{{miners}} mineurs ont refroidi',
    },
  },
  'not-hashing': {
    began: {
      title: '{{name}} ne mine pas',
      body: 'Il répond, mais ne travaille plus depuis 5 minutes.',
      body_overheated:
        'Il s’est arrêté après une surchauffe. Laissez-le refroidir et vérifiez le ventilateur.',
      body_fault: 'Il signale une panne. Vérifiez son alimentation.',
      'body_no-pool': 'Il ne joint aucun pool. Vérifiez ses pools et votre connexion Internet.',
      many: '{{miners}} mineurs ne minent pas',
    },
    over: {
      title: '{{name}} mine de nouveau',
      body: 'Il a repris le travail.',
      many: '{{miners}} mineurs minent de nouveau',
    },
  },
  'pool-changed': {
    began: {
      title: 'Changement de pool sur {{name}}',
      title_fallback: '{{name}} a basculé sur un pool de secours',
      title_payout: 'Adresse de paiement modifiée sur {{name}}',
      body: 'La modification ne vient pas de Pitlamp. Si ce n’est pas vous, vérifiez ses pools sans attendre.',
      body_fallback: 'Il a quitté son premier pool et mine sur un pool de secours.',
      many: 'Changement de pool sur {{miners}} mineurs',
      many_fallback: '{{miners}} mineurs ont basculé sur un pool de secours',
      many_payout: 'Adresse de paiement modifiée sur {{miners}} mineurs',
    },
  },
};
