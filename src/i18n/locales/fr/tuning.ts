import type { Translation } from '@/i18n/translation';

export const tuning: Translation['tuning'] = {
  title: 'Profils de réglage',
  lockedTitle: 'Les profils de réglage nécessitent Premium',
  lockedBody:
    'Essayez Éco, Origine, Performance ou vos propres profils. Chacun est mesuré, puis annulé s’il échoue.',
  presets: 'Profils',
  noPresets:
    'Ce mineur ne fournit pas de valeurs pour créer des profils. Réglez-le dans Pilotage, puis enregistrez le vôtre.',
  grade: { eco: 'Éco', stock: 'Origine', performance: 'Performance' },
  inUse: 'Actif',
  howItWorks:
    'Un profil est d’abord mis à l’essai. En cas de surchauffe, d’erreurs ou de perte de hashrate, Pitlamp rétablit l’ancien réglage.',
  keepOpen: 'Gardez Pitlamp ouvert pendant l’essai',
  keepOpenBody:
    'Il ne peut évaluer et annuler un essai que s’il est ouvert. Un essai interrompu est annulé.',
  own: {
    title: 'Vos profils',
    hint: 'Proposés sur chaque {{model}}.',
    name: 'Nom du réglage actuel',
    save: 'Enregistrer le profil',
    invalid: 'Saisissez un nom de {{max}} caractères au plus.',
    taken: 'Vous avez déjà un profil de ce nom pour ce modèle.',
    delete: 'Supprimer {{name}}',
    deleteTitle: 'Supprimer « {{name}} » ?',
    deleteBody: 'Les mineurs qui l’utilisent ne sont pas modifiés.',
  },
  trial: {
    title: 'Essai : {{preset}}',
    progress: 'Progression de l’essai',
    minutesLeft_one: 'Encore environ {{count}} minute',
    minutesLeft_other: 'Encore environ {{count}} minutes',
    before: 'Avant',
    after: 'Après',
    keep: 'Garder',
    goBack: 'Revenir',
    figure: {
      hashrateThs: 'Hashrate',
      powerW: 'Puissance',
      efficiencyJth: 'Efficacité',
      chipTempC: 'Puce',
      vrTempC: 'Régulateur',
    },
    stage: {
      starting: 'Démarrage',
      running: 'À l’essai',
      reverting: 'Annulation',
      stuck: 'À vérifier',
      kept: 'Gardé',
      reverted: 'Annulé',
      'left-lower': 'Resté plus bas',
    },
    stageBody: {
      starting: 'Le profil est en cours d’application.',
      reverting: 'L’ancien réglage sera rétabli dès que le mineur répondra.',
      stuck: 'Le mineur n’a pas repris son ancien réglage et utilise peut-être encore le profil.',
      kept: 'Le mineur garde ce profil. Vous pouvez l’annuler dans le journal.',
      reverted: 'Le mineur a retrouvé son ancien réglage.',
      'left-lower':
        'Rien n’a été remonté, car plus de chaleur pourrait abîmer le mineur. Vérifiez son refroidissement et ses réglages.',
    },
    cause: {
      heat: 'Il a trop chauffé.',
      errors: 'Il a fait trop d’erreurs.',
      'lost-hashrate': 'Il a perdu du hashrate.',
      silence: 'Il a cessé de répondre.',
      retuned: 'Son réglage a été modifié pendant l’essai.',
      interrupted: 'L’essai a été interrompu pendant que Pitlamp était fermé.',
      cancelled: 'Vous avez mis fin à l’essai.',
      'not-applied': 'Le mineur n’a pas confirmé le profil.',
    },
  },
  banner: {
    running_one: '{{name}} essaie un profil',
    running_other: '{{count}} mineurs essaient un profil',
    unsettled_one: '{{name}} n’a pas encore repris son ancien réglage',
    unsettled_other: '{{count}} mineurs n’ont pas encore repris leur ancien réglage',
    failed_one: 'L’essai sur {{name}} a échoué',
    failed_other: 'Les essais sur {{count}} mineurs ont échoué',
    see: 'Voir {{name}}',
  },
};
