import type { Translation } from '@/i18n/translation';

export const widget: Translation['widget'] = {
  title: 'Widget',
  preview: 'Aperçu',
  howToAdd:
    'Pour l’ajouter, appuyez longuement sur l’écran d’accueil, puis choisissez Pitlamp parmi les widgets. Votre téléphone décide de la fréquence des mises à jour.',
  miners: 'Mineurs',
  chosen: '{{chosen}} sur {{max}}',
  full: 'Le widget est plein. Décochez un mineur pour en choisir un autre.',
  addMiner: 'Ajouter un mineur',
  fieldsTitle: 'Champs',
  fieldsNote: 'Le hashrate est toujours affiché.',
  fields: {
    address: 'Adresse IP',
    power: 'Puissance',
    temperatures: 'Températures',
    efficiency: 'Efficacité',
  },
  temperaturesHint: 'Puce, puis régulateur de tension',
  timingTitle: 'Quand Pitlamp est fermé',
  timingBody:
    'Le système décide quand les mineurs sont relevés : au mieux toutes les 15 minutes, souvent quelques fois par jour. Les alertes attendent aussi ces relevés. Hors du réseau de vos mineurs, le widget garde ses dernières valeurs et leur heure.',
  face: {
    emptyTitle: 'Aucun mineur',
    emptyHint: 'Ajoutez-en un dans Pitlamp.',
    chooseHint: 'Choisissez jusqu’à trois mineurs dans Pitlamp, sous Réglages › Widget.',
    online: '{{online}}/{{total}} en ligne',
    partialPower: '{{power}} ({{reporting}} sur {{total}})',
    updated: 'MàJ {{time}}',
    locked: 'Verrouillé',
    offline: 'Hors ligne',
    unread: 'Aucun relevé',
  },
};
