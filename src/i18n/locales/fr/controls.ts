import type { Translation } from '@/i18n/translation';

export const controls: Translation['controls'] = {
  title: 'Pilotage',
  now: 'Actuel : {{value}}',
  stock: 'd’origine',
  custom: {
    frequencyMhz: 'Autre fréquence',
    coreVoltageMv: 'Autre tension du cœur',
    powerTargetW: 'Nouvelle puissance cible',
    fanPct: 'Vitesse du ventilateur',
  },
  range: '{{min}} à {{max}}',
  review: 'Vérifier',
  reset: 'Rétablir',
  commands: 'Commandes',
  pause: 'Suspendre le minage',
  resume: 'Reprendre le minage',
  restart: 'Redémarrer',
  restartNow: 'Redémarrer maintenant',
  identify: 'Identifier',
  awaitsRestart: 'Une modification attend un redémarrage',
  setting: {
    frequencyMhz: 'Fréquence',
    coreVoltageMv: 'Tension du cœur',
    powerTargetW: 'Puissance cible',
    workMode: 'Mode de travail',
    workLevel: 'Niveau de travail',
    fanMode: 'Ventilateur',
    fanPct: 'Vitesse du ventilateur',
    paused: 'Minage',
  },
  value: {
    auto: 'Automatique',
    manual: 'Manuel',
    manualAt: 'Manuel {{speed}}',
    paused: 'En pause',
    running: 'En marche',
  },
  changeOf: '{{label}} : de {{before}} à {{after}}',
  problem: {
    empty: 'Saisissez une valeur de {{min}} à {{max}}.',
    'not-a-number': 'Saisissez un nombre de {{min}} à {{max}}.',
    'unknown-unit': 'Cette unité ne convient pas ici. Saisissez de {{min}} à {{max}}.',
    ambiguous: 'Décimales ou milliers ? Saisissez de {{min}} à {{max}} sans séparateur.',
    'out-of-range': 'Doit être entre {{min}} et {{max}}.',
    'not-whole': 'Saisissez un nombre entier.',
  },
  gate: {
    lockedTitle: 'Ce mineur est verrouillé',
    lockedBody:
      'Votre offre n’a pas de place pour lui. Remontez-le dans votre liste ou passez à Premium.',
    watchOnlyTitle: 'Ce mineur est en lecture seule',
    watchOnlyBody:
      'Pitlamp n’envoie que des commandes reconnues sûres pour le firmware d’un mineur. Modifiez-le depuis sa propre page.',
    awayTitle: 'Hors du réseau des mineurs',
    awayBody:
      'Les modifications vont directement de ce téléphone au mineur : il faut donc être sur son réseau.',
    failedTitle: 'Le mineur n’a pas pu être lu',
    direct:
      'Les modifications vont directement de ce téléphone au mineur : les deux doivent être sur le même réseau.',
  },
  confirm: {
    title: {
      settings: 'Modifier {{name}}',
      trial: 'Essayer un profil sur {{name}}',
      pools: 'Modifier les pools de {{name}}',
      restart: 'Redémarrer {{name}}',
      identify: 'Identifier {{name}}',
    },
    restart:
      'Le minage s’arrête jusqu’au retour du mineur. Aucune alerte hors ligne n’est déclenchée.',
    identify:
      'Le mineur se signale par son voyant ou son écran. S’il continue, recommencez pour l’arrêter.',
    poolsBefore: 'Anciens pools',
    poolsAfter: 'Nouveaux pools',
    noPools: 'Aucun',
    password: {
      kept: 'Garde son mot de passe',
      typed: 'Nouveau mot de passe',
      saved: 'Mot de passe enregistré sur ce téléphone',
    },
    slide: 'Glissez pour confirmer',
    tap: 'Confirmer sans glisser',
    sending: 'Envoi, puis vérification…',
    restarting: 'Redémarrage. Cela peut prendre quelques minutes…',
    canClose: 'Vous pouvez fermer. Le résultat figurera dans le journal.',
  },
  caution: {
    'outside-maker-list':
      '{{label}} : hors de la liste du fabricant pour cette puce, qui va de {{min}} à {{max}}.',
    'more-power':
      'Le mineur chauffera et consommera davantage. Vérifiez que son alimentation le permet.',
    'manual-fan': 'Un ventilateur à vitesse fixe n’accélère pas quand le mineur chauffe.',
  },
  outcome: {
    applied: 'Appliqué',
    'needs-restart': 'À redémarrer',
    refused: 'Refusé',
    'partly-applied': 'Appliqué en partie',
    'not-applied': 'Non appliqué',
    unknown: 'Résultat inconnu',
  },
  outcomeBody: {
    applied: 'Le mineur l’a confirmé.',
    'needs-restart': 'Le mineur a enregistré la modification et l’appliquera au redémarrage.',
    refused: 'Le mineur a refusé la modification sans donner de raison.',
    'partly-applied':
      'Le mineur a accepté une partie du changement et refusé le reste. Il faut le corriger et le renvoyer.',
    'not-applied': 'Le mineur a accepté, mais rien n’a changé.',
    unknown:
      'L’envoi a eu lieu une fois, mais le mineur ne l’a pas confirmé. Vérifiez avant de renvoyer.',
    unreadable: 'Le mineur a accepté, mais ne peut pas l’indiquer : impossible de vérifier.',
    refusedWith: 'Le mineur a répondu : « {{words}} »',
    foundInstead: 'Le mineur a accepté, mais indique plutôt : {{settings}}.',
    replyLost:
      'La réponse du mineur s’est perdue, mais il affiche la modification. S’il ne l’applique pas, redémarrez-le.',
  },
  nothingChanged: 'Rien n’a été modifié',
  obstacle: {
    gone: 'Ce mineur n’est plus dans votre liste.',
    unsupported: 'Ce mineur ne le propose pas.',
    unchanged: 'Le mineur est déjà réglé ainsi.',
    storage:
      'Les valeurs précédentes n’ont pas pu être enregistrées. Libérez de l’espace, puis réessayez.',
    'out-of-range': '{{label}} : doit être entre {{min}} et {{max}}.',
    'pools-changed':
      'Les pools du mineur ont été modifiés ailleurs. Touchez « Rétablir » pour repartir de ceux-ci.',
    'no-pools': 'Un mineur a besoin d’au moins un pool.',
    'cannot-remove':
      'Ce mineur ne peut pas vider un emplacement de pool. Donnez-lui autant de pools qu’actuellement.',
    'too-many-pools': 'Il y a trop de pools. Ce mineur en utilise au plus {{maxPools}}.',
    'bad-pool': 'Pool {{number}} : {{problem}}',
    'trial-running': 'Un profil est à l’essai. Gardez-le ou revenez d’abord en arrière.',
    'not-mining': 'Un essai compare des hashrates : le mineur doit donc miner.',
    'too-hot': 'Le mineur est déjà trop chaud pour un profil plus exigeant.',
    'no-way-back':
      'Pitlamp ne pourrait pas annuler seul cet essai, car le mineur demande un code à usage unique ou masque ses réglages. Passez par Pilotage.',
  },
  login: {
    user: 'Utilisateur du mineur',
    password: 'Mot de passe du mineur',
    hint: 'Les identifiants de la page du mineur. Ils restent dans le stockage sécurisé de ce téléphone.',
    tooLong: 'C’est trop long pour des identifiants.',
    submit: 'S’identifier',
  },
  code: {
    label: 'Code à usage unique',
    hint: 'Fourni par votre app d’authentification. Cinq codes erronés bloquent les réglages du mineur pendant cinq minutes.',
    invalid: 'Saisissez les six chiffres.',
    submit: 'Envoyer avec le code',
  },
  log: {
    title: 'Journal',
    emptyTitle: 'Aucune modification',
    emptyBody: 'Ce que vous envoyez à ce mineur depuis ce téléphone figure ici, avec le résultat.',
    failed: 'Le journal n’a pas pu être lu',
    kind: {
      settings: 'Réglages',
      trial: 'Essai de profil',
      'way-back': 'Essai annulé',
      pools: 'Pools',
      restart: 'Redémarrage',
      identify: 'Identification',
    },
    undo: 'Annuler',
    undoOf: 'Annuler la modification du {{time}}',
  },
  bulk: {
    title: 'Modifier en lot',
    lockedTitle: 'Modifier plusieurs mineurs nécessite Premium',
    lockedBody:
      'Envoyez un profil, des pools ou un redémarrage à plusieurs mineurs à la fois, avec un résultat pour chacun.',
    emptyTitle: 'Aucun mineur à modifier',
    emptyBody: 'Ajoutez un mineur pilotable, puis revenez ici.',
    add: 'Ajouter un mineur',
    what: 'Modification',
    kind: { preset: 'Profil', pools: 'Pools', restart: 'Redémarrer' },
    hint: {
      preset:
        'Chaque mineur reçoit les valeurs de son modèle, pour un essai qui s’annule seul en cas d’échec.',
      pools:
        'Chaque mineur garde la fin de son nom de worker, à partir du point. S’il a moins d’emplacements, il prend les premiers pools.',
      restart:
        'Le minage s’arrête jusqu’au retour de chaque mineur. Aucune alerte hors ligne n’est déclenchée.',
    },
    miners: 'Mineurs',
    all: 'Tous les mineurs',
    noneCan: 'Aucun de vos mineurs ne le propose.',
    review_one: 'Vérifier pour {{count}} mineur',
    review_other: 'Vérifier pour {{count}} mineurs',
    checking: 'Vérification de chaque mineur',
    ready_one: '{{count}} sur {{total}} sera modifié',
    ready_other: '{{count}} sur {{total}} seront modifiés',
    progress: 'Envoyés : {{finished}} sur {{total}}',
    skipped: 'Ignoré',
    sending: 'Envoi',
    finish: 'Terminer à part',
    finishFor: 'Terminer {{name}} à part',
    restartWaiting_one: 'Redémarrer {{count}} mineur',
    restartWaiting_other: 'Redémarrer {{count}} mineurs',
  },
};
