/** The words of alerts, in Portuguese. */
import type { en } from './en';

export const pt: typeof en = {
  andMore: '{{names}} e mais {{more}}',
  'block-found': {
    began: {
      title: '{{name}} encontrou um bloco!',
      body: 'Confirme na sua pool se a rede o aceitou.',
      body_share: 'O share chegou a {{difficulty}}. Confirme o bloco na sua pool.',
      many: '{{miners}} mineradores encontraram um bloco!',
    },
  },
  'new-best-diff': {
    began: {
      title: 'Nova melhor dificuldade em {{name}}',
      body: '{{difficulty}} supera o recorde anterior de {{previous}}.',
      many: 'Nova melhor dificuldade em {{miners}} mineradores',
    },
  },
  offline: {
    began: {
      title: '{{name}} está offline',
      body: 'Ele parou de responder. Confira a energia e a rede.',
      many: '{{miners}} mineradores estão offline',
    },
    over: {
      title: '{{name}} está online de novo',
      body: 'Ele voltou a responder.',
      many: '{{miners}} mineradores estão online de novo',
    },
  },
  'over-temp': {
    began: {
      title: '{{name}} está muito quente',
      body: 'O chip está a {{temperature}}, e o limite é {{threshold}}. Confira a ventoinha e o fluxo de ar.',
      many: '{{miners}} mineradores estão muito quentes',
    },
    over: {
      title: '{{name}} esfriou',
      body: 'O chip está a {{temperature}}, abaixo do limite de {{threshold}}.',
      many: '{{miners}} mineradores esfriaram',
    },
  },
  'not-hashing': {
    began: {
      title: '{{name}} não está minerando',
      body: 'Ele responde, mas está há 5 minutos sem trabalhar.',
      body_overheated: 'Ele superaqueceu e parou sozinho. Deixe esfriar e confira a ventoinha.',
      body_fault: 'Ele informa uma falha. Confira a fonte de alimentação.',
      'body_no-pool':
        'Ele não alcança nenhuma pool. Confira as pools e sua conexão com a internet.',
      many: '{{miners}} mineradores não estão minerando',
    },
    over: {
      title: '{{name}} voltou a minerar',
      body: 'Ele voltou ao trabalho.',
      many: '{{miners}} mineradores voltaram a minerar',
    },
  },
  'pool-changed': {
    began: {
      title: 'Troca de pool em {{name}}',
      title_fallback: '{{name}} passou para uma pool reserva',
      title_payout: 'Endereço de pagamento alterado em {{name}}',
      body: 'A alteração não foi feita no Pitlamp. Se não foi você, confira as pools agora.',
      body_fallback: 'Ele saiu da primeira pool e está minerando em uma reserva.',
      many: 'Troca de pool em {{miners}} mineradores',
      many_fallback: '{{miners}} mineradores passaram para uma pool reserva',
      many_payout: 'Endereço de pagamento alterado em {{miners}} mineradores',
    },
  },
};
