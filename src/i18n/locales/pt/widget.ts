import type { Translation } from '@/i18n/translation';

export const widget: Translation['widget'] = {
  title: 'Widget',
  preview: 'Prévia',
  howToAdd:
    'Para adicioná-lo, toque e segure a tela inicial e escolha o Pitlamp entre os widgets. O telefone decide com que frequência ele é atualizado.',
  miners: 'Mineradores',
  chosen: '{{chosen}} de {{max}}',
  full: 'O widget está cheio. Desmarque um minerador para escolher outro.',
  addMiner: 'Adicionar minerador',
  fieldsTitle: 'Campos',
  fieldsNote: 'O hashrate aparece sempre.',
  fields: {
    address: 'Endereço IP',
    power: 'Consumo',
    temperatures: 'Temperaturas',
    efficiency: 'Eficiência',
  },
  temperaturesHint: 'Chip e regulador de tensão',
  timingTitle: 'Com o Pitlamp fechado',
  timingBody:
    'O sistema decide quando os mineradores são lidos: no máximo a cada 15 minutos, e muitas vezes só algumas vezes por dia. Os alertas também esperam essas leituras. Fora da rede dos mineradores, o widget mantém os últimos valores e o horário deles.',
  face: {
    emptyTitle: 'Nenhum minerador',
    emptyHint: 'Abra o Pitlamp e adicione um.',
    chooseHint: 'Escolha até três mineradores no Pitlamp, em Ajustes › Widget.',
    online: '{{online}}/{{total}} online',
    partialPower: '{{power}} ({{reporting}} de {{total}})',
    updated: 'Atual. {{time}}',
    locked: 'Bloqueado',
    offline: 'Offline',
    unread: 'Sem leitura',
  },
};
