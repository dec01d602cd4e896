import type { Translation } from '@/i18n/translation';

export const upgrade: Translation['upgrade'] = {
  title: 'Passer à Premium',
  headline: 'Pitlamp Premium',
  lead: 'Pour un parc plus grand, surveillé jour et nuit.',
  active: 'Premium est actif',
  activePlan: {
    monthly: 'Vous avez l’offre mensuelle.',
    yearly: 'Vous avez l’offre annuelle.',
    lifetime: 'Il est à vous à vie.',
  },
  adds: 'Ce qu’apporte Premium',
  perks: {
    miners: {
      title: 'Jusqu’à {{premium}} mineurs',
      body: 'L’offre gratuite en surveille {{free}}.',
    },
    history: {
      title: 'Un an d’historique',
      body: 'Avec des graphiques sur 7 jours, 30 jours et 1 an.',
    },
    alerts: {
      title: 'Alertes en cas de problème',
      body: 'Hors ligne, trop chaud, ne mine pas, pool changé.',
    },
    tuning: {
      title: 'Réglages et modifications en lot',
      body: 'Des profils, et une modification pour plusieurs mineurs.',
    },
    hub: { title: 'Le hub', body: 'Relevés et alertes en votre absence.' },
  },
  choose: 'Choisir une offre',
  change: 'Changer d’offre',
  plans: { monthly: 'Mensuel', yearly: 'Annuel', lifetime: 'À vie' },
  per: { monthly: 'par mois', yearly: 'par an', lifetime: 'une fois' },
  trial: {
    day_one: '{{count}} jour gratuit',
    day_other: '{{count}} jours gratuits',
    week_one: '{{count}} semaine gratuite',
    week_other: '{{count}} semaines gratuites',
    month_one: '{{count}} mois gratuit',
    month_other: '{{count}} mois gratuits',
    year_one: '{{count}} an gratuit',
    year_other: '{{count}} ans gratuits',
  },
  charge: {
    monthly: '{{price}} par mois jusqu’à résiliation.',
    yearly: '{{price}} par an jusqu’à résiliation.',
    lifetime: 'Un seul paiement de {{price}}.',
  },
  chargeAfterTrial: {
    monthly: '{{trial}}, puis {{price}} par mois jusqu’à résiliation.',
    yearly: '{{trial}}, puis {{price}} par an jusqu’à résiliation.',
  },
  subscribe: 'S’abonner',
  startTrial: 'Essayer gratuitement',
  buyLifetime: 'Acheter à vie',
  restore: 'Restaurer les achats',
  manage: 'Gérer l’abonnement',
  stillBilling: {
    title: 'Vous avez aussi un abonnement',
    body: 'L’achat à vie ne le résilie pas. Résiliez-le dans la boutique pour éviter son renouvellement.',
  },
  renewal:
    'Votre compte de la boutique est débité à la confirmation ou à la fin de l’essai gratuit. L’abonnement se renouvelle automatiquement, sauf résiliation dans la boutique au moins 24 heures avant la fin de la période. Si Premium prend fin, rien n’est supprimé.',
  outcome: {
    bought: { title: 'Merci', body: 'Votre achat est finalisé.' },
    restored: { title: 'Achats restaurés', body: 'Premium est de retour sur ce téléphone.' },
    nothing: {
      title: 'Rien à restaurer',
      body: 'Ce compte de la boutique n’a aucun achat actif. Si vous avez acheté sur un autre type de téléphone, connectez-vous à votre compte Pitlamp.',
    },
    cancelled: { title: 'Annulé', body: 'Rien ne vous a été facturé.' },
    pending: {
      title: 'Achat en attente',
      body: 'Premium démarre dès que la boutique confirme le paiement.',
    },
    failed: {
      title: 'La boutique n’a pas pu terminer l’opération',
      body: 'Votre offre est inchangée. Vérifiez votre compte de la boutique, puis réessayez.',
    },
    unavailable: {
      title: 'Boutique indisponible',
      body: 'Votre offre est inchangée. Vérifiez votre connexion, puis réessayez.',
    },
  },
};
