import type { Translation } from '@/i18n/translation';

export const backup: Translation['backup'] = {
  title: 'Sauvegarde',
  save: {
    title: 'Sauvegarder',
    body: 'Enregistrez dans un fichier vos mineurs avec leurs pools et difficultés records, vos règles d’alerte, profils et réglages.',
    footnote:
      'Le fichier ne contient ni mots de passe ni historique. Il contient vos noms de worker, où figure souvent une adresse de wallet.',
    action: 'Créer une sauvegarde',
  },
  open: {
    title: 'Restaurer',
    body: 'Choisissez un fichier de sauvegarde. Vous verrez ce qu’il ajoute avant tout changement.',
    footnote: 'La restauration ne retire rien de Pitlamp et ne change rien sur vos mineurs.',
    action: 'Choisir un fichier',
    refused: 'Ce fichier ne peut pas être restauré',
  },
  problem: {
    'too-large': 'Il dépasse 1 Mo, plus que toute sauvegarde Pitlamp. Choisissez un autre fichier.',
    'not-a-backup':
      'Ce n’est pas une sauvegarde Pitlamp. Cherchez un fichier nommé pitlamp-backup, enregistré en texte UTF-8.',
    'cut-short': 'Il est incomplet, ou une modification l’a endommagé. Utilisez une autre copie.',
    'newer-version': 'Il provient d’un Pitlamp plus récent. Mettez l’app à jour, puis réessayez.',
    damaged:
      'La valeur de {{where}} est absente ou non autorisée. Corrigez-la ou utilisez une autre copie.',
    unreadable: 'Il n’a pas pu être ouvert. Enregistrez-le sur ce téléphone, puis réessayez.',
  },
  preview: {
    madeOn: 'Sauvegarde du {{date}}',
    adds: 'Ce qu’elle ajoute',
    miners: 'Mineurs',
    pools: 'Pools enregistrés',
    rules: 'Règles d’alerte',
    presets: 'Profils',
    passwords:
      'Les identifiants des mineurs et les mots de passe des pools ne sont pas sauvegardés. Pitlamp les demande au besoin.',
    settings: 'Utiliser ses réglages',
    settingsHint:
      'Remplace le thème, la langue, les unités, la devise et les choix du widget sur ce téléphone.',
    inFile: 'Mineurs du fichier',
    fate: { new: 'Nouveau', known: 'Déjà là', 'left-out': 'Ignoré' },
    noRoom_one: 'Votre offre n’a pas de place pour {{count}} de ces mineurs',
    noRoom_other: 'Votre offre n’a pas de place pour {{count}} de ces mineurs',
    noRoomBody:
      'Gardez le fichier. Restaurez-le de nouveau quand il y aura de la place pour ajouter le reste.',
    action: 'Restaurer',
    failed: 'Rien n’a été restauré',
  },
  restored: 'Sauvegarde restaurée',
};
