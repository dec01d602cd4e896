import type { Translation } from '@/i18n/translation';

export const settings: Translation['settings'] = {
  plan: {
    title: 'Offre et compte',
    upgrade: 'Acheter ou restaurer',
    manage: 'Votre offre',
    free: 'Gratuit',
    account: 'Compte',
    signedOut: 'Non connecté',
  },
  theme: {
    title: 'Thème',
    dark: 'Sombre',
    light: 'Clair',
    amber: 'Ambre',
    system: 'Système',
  },
  layout: { title: 'Disposition de l’accueil', cards: 'Cartes', table: 'Tableau' },
  temperature: 'Température',
  display: {
    title: 'Affichage',
    language: 'Langue',
    systemLanguage: 'Comme l’appareil',
    widget: 'Widget',
  },
  away: { title: 'Jour et nuit', hub: 'Hub', remoteAlerts: 'Alertes à distance' },
  data: {
    title: 'Vos données',
    retention: 'Garder l’historique',
    retentionMax: 'Maximum de l’offre',
    days_one: '{{count}} jour',
    days_other: '{{count}} jours',
    shortenTitle: 'Supprimer l’historique ancien ?',
    shortenBody_one: 'Les relevés de plus de {{count}} jour seront supprimés définitivement.',
    shortenBody_other: 'Les relevés de plus de {{count}} jours seront supprimés définitivement.',
    backup: 'Sauvegarde',
  },
  about: {
    title: 'À propos',
    version: 'Version {{version}}',
    tagline:
      'Surveille et pilote votre propre matériel de minage. Ne mine jamais sur cet appareil.',
    privacy: 'Confidentialité',
    promises: {
      local: {
        title: 'Vos mineurs restent chez vous',
        body: 'Adresses, relevés, pools et wallets restent sur cet appareil et sur votre propre hub. Les mots de passe sont dans le stockage sécurisé.',
      },
      account: {
        title: 'Le compte est facultatif',
        body: 'Le serveur Pitlamp vérifie les achats. Si vous vous connectez, il conserve aussi votre adresse e-mail et l’adresse de votre hub. Vous pouvez supprimer le compte à tout moment.',
      },
      alerts: {
        title: 'Les alertes à distance en disent peu',
        body: 'Elles passent par le serveur avec le nom du mineur et le chiffre du message, puis sont effacées après l’envoi.',
      },
      tracking: { title: 'Aucun pistage', body: 'Ni publicité ni mesure d’audience.' },
    },
  },
};
