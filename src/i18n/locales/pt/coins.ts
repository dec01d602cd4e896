import type { Translation } from '@/i18n/translation';

export const coins: Translation['coins'] = {
  title: 'Moedas',
  price: 'Preço',
  difficulty: 'Dificuldade',
  blockValue: 'Valor do bloco',
  blockValueNote:
    'O valor de um bloco é a parte da recompensa que fica com o minerador, sem as taxas.',
  updated: 'Atualizado {{age}}',
  updatedApart: 'Preço atualizado {{priceAge}}; dificuldade, {{age}}',
  saved: 'O servidor não responde. Estes são os últimos valores salvos.',
  unavailable: 'Indisponível',
  checkConnection: 'O servidor não responde. Confira sua conexão.',
  noneListed: 'O servidor não tem dados de moedas no momento.',
  currency: 'Moeda local',
  findCurrency: 'Buscar por nome ou código',
  noCurrency: 'Nenhuma moeda corresponde.',
  noRate: 'Não há câmbio para {{currency}}, por isso os valores estão em dólares americanos.',
  rateUpdated: 'Câmbio de {{currency}} atualizado {{age}}',
};
