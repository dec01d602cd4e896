import type { Translation } from '@/i18n/translation';

export const tuning: Translation['tuning'] = {
  title: 'Perfis de ajuste',
  lockedTitle: 'Os perfis de ajuste requerem Premium',
  lockedBody:
    'Teste Eco, Padrão, Desempenho ou seus próprios perfis. Cada um é medido, e revertido se não passar.',
  presets: 'Perfis',
  noPresets:
    'Este minerador não lista valores para criar perfis. Ajuste-o em Controles e salve o seu.',
  grade: { eco: 'Eco', stock: 'Padrão', performance: 'Desempenho' },
  inUse: 'Em uso',
  howItWorks:
    'Um perfil começa em teste. Se houver calor, erros ou perda de hashrate, o Pitlamp restaura o ajuste anterior.',
  keepOpen: 'Mantenha o Pitlamp aberto durante o teste',
  keepOpenBody:
    'Ele só avalia e reverte um teste enquanto está aberto. Um teste interrompido é revertido.',
  own: {
    title: 'Seus perfis',
    hint: 'Disponíveis em todo {{model}}.',
    name: 'Nome do ajuste atual',
    save: 'Salvar como perfil',
    invalid: 'Digite um nome de até {{max}} caracteres.',
    taken: 'Você já tem um perfil com esse nome para este modelo.',
    delete: 'Excluir {{name}}',
    deleteTitle: 'Excluir “{{name}}”?',
    deleteBody: 'Os mineradores que o usam não são alterados.',
  },
  trial: {
    title: 'Teste: {{preset}}',
    progress: 'Progresso do teste',
    minutesLeft_one: 'Falta cerca de {{count}} minuto',
    minutesLeft_other: 'Faltam cerca de {{count}} minutos',
    before: 'Antes',
    after: 'Depois',
    keep: 'Manter',
    goBack: 'Reverter',
    figure: {
      hashrateThs: 'Hashrate',
      powerW: 'Consumo',
      efficiencyJth: 'Eficiência',
      chipTempC: 'Chip',
      vrTempC: 'Regulador',
    },
    stage: {
      starting: 'Iniciando',
      running: 'Em teste',
      reverting: 'Revertendo',
      stuck: 'Verifique',
      kept: 'Mantido',
      reverted: 'Revertido',
      'left-lower': 'Ficou mais baixo',
    },
    stageBody: {
      starting: 'O perfil está sendo aplicado.',
      reverting: 'O ajuste anterior volta assim que o minerador responder.',
      stuck: 'O minerador não voltou ao ajuste anterior e ainda pode estar com o perfil.',
      kept: 'O minerador fica com este perfil. Você pode desfazer em Alterações.',
      reverted: 'O minerador está com o ajuste anterior.',
      'left-lower':
        'Nada foi aumentado de volta, pois mais calor poderia danificar o minerador. Confira a refrigeração e os ajustes.',
    },
    cause: {
      heat: 'Ele aqueceu demais.',
      errors: 'Ele teve erros demais.',
      'lost-hashrate': 'Ele perdeu hashrate.',
      silence: 'Ele parou de responder.',
      retuned: 'O ajuste foi alterado durante o teste.',
      interrupted: 'O teste foi interrompido com o Pitlamp fechado.',
      cancelled: 'Você encerrou o teste.',
      'not-applied': 'O minerador não confirmou o perfil.',
    },
  },
  banner: {
    running_one: '{{name}} está testando um perfil',
    running_other: '{{count}} mineradores estão testando um perfil',
    unsettled_one: '{{name}} ainda não voltou ao ajuste anterior',
    unsettled_other: '{{count}} mineradores ainda não voltaram ao ajuste anterior',
    failed_one: 'O teste em {{name}} não passou',
    failed_other: 'Os testes em {{count}} mineradores não passaram',
    see: 'Ver {{name}}',
  },
};
