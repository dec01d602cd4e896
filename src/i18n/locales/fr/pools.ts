import type { Translation } from '@/i18n/translation';

export const pools: Translation['pools'] = {
  title: 'Pools',
  order: 'Par ordre de priorité',
  orderHint_one: 'Touchez le pool pour le modifier. Ce mineur utilise {{count}} pool.',
  orderHint_other:
    'Touchez un pool pour le modifier. Ce mineur en accepte jusqu’à {{count}} et utilise le premier qui répond.',
  none: 'Aucun pool pour l’instant.',
  name: 'le pool {{number}}',
  inUse: 'Actif',
  tls: 'TLS',
  add: 'Ajouter un pool',
  editTitle: 'Pool {{number}}',
  edit: 'Modifier le pool {{number}}',
  remove: 'Retirer',
  review: 'Vérifier',
  useSaved: 'Utiliser les pools enregistrés sur ce téléphone',
  useSavedHint: 'Ils diffèrent de ceux du mineur',
  unsupportedTitle: 'Pitlamp ne peut pas modifier les pools de ce mineur',
  unsupportedBody: 'Passez par la page du mineur.',
  field: { url: 'URL du pool', worker: 'Worker', password: 'Mot de passe' },
  urlHint: 'Par exemple stratum+tcp://pool.example:3333',
  workerHint: 'En général votre wallet ou compte, un point et un nom pour le mineur.',
  passwordHint: {
    optional: 'Facultatif. La plupart des pools n’en demandent pas.',
    kept: 'Laissez vide pour garder le mot de passe du pool.',
    needed: 'Si le pool n’en demande pas, saisissez x.',
  },
  needsPassword: 'Mot de passe requis',
  required: {
    url: 'Saisissez l’URL du pool.',
    worker: 'Saisissez un worker.',
    password:
      'Ce mineur ne peut pas garder le mot de passe avec cette modification. Saisissez-le de nouveau.',
  },
  problem: {
    scheme: 'Commencez par stratum+tcp:// ou stratum+ssl://',
    host: 'Ce n’est ni un nom d’hôte ni une adresse IP valide.',
    'no-port': 'Ajoutez le port du pool, comme :3333',
    port: 'Terminez par un port de 1 à 65535.',
    'no-tls': 'Ce mineur ne gère pas TLS. Utilisez l’adresse stratum+tcp:// du pool.',
    spaces: 'Un worker ne peut pas contenir d’espaces.',
    unprintable: 'Ce texte contient un saut de ligne ou un autre caractère invisible.',
    character: 'Ce mineur lirait mal « {{character}} » : ce caractère est donc interdit.',
    'too-long': 'Trop long : {{maxBytes}} octets au plus.',
  },
};
