import type { Translation } from '@/i18n/translation';

export const coins: Translation['coins'] = {
  title: 'Cryptos',
  price: 'Cours',
  difficulty: 'Difficulté',
  blockValue: 'Valeur du bloc',
  blockValueNote:
    'La valeur d’un bloc est la part de la récompense qui revient au mineur, hors frais.',
  updated: 'Mis à jour {{age}}',
  updatedApart: 'Cours mis à jour {{priceAge}}, difficulté {{age}}',
  saved: 'Le serveur ne répond pas. Voici les derniers chiffres enregistrés.',
  unavailable: 'Indisponible',
  checkConnection: 'Le serveur ne répond pas. Vérifiez votre connexion.',
  noneListed: 'Le serveur n’a aucune donnée de crypto pour le moment.',
  currency: 'Devise',
  findCurrency: 'Chercher par nom ou code',
  noCurrency: 'Aucune devise ne correspond.',
  noRate:
    'Il n’y a pas de taux de change pour {{currency}} : les montants sont en dollars américains.',
  rateUpdated: 'Taux {{currency}} mis à jour {{age}}',
};
