import type { Translation } from '@/i18n/translation';

export const backup: Translation['backup'] = {
  title: 'Backup',
  save: {
    title: 'Fazer backup',
    body: 'Salve em um arquivo seus mineradores com as pools e melhores dificuldades, suas regras de alerta, perfis e ajustes.',
    footnote:
      'O arquivo não inclui senhas nem histórico. Inclui os nomes dos seus workers, que costumam conter um endereço de carteira.',
    action: 'Salvar um backup',
  },
  open: {
    title: 'Restaurar',
    body: 'Escolha um arquivo de backup. Você vê o que ele adiciona antes de qualquer mudança.',
    footnote: 'Restaurar não remove nada do Pitlamp nem altera seus mineradores.',
    action: 'Escolher um arquivo',
    refused: 'Este arquivo não pode ser restaurado',
  },
  problem: {
    'too-large': 'Ele passa de 1 MB, mais que qualquer backup do Pitlamp. Escolha outro arquivo.',
    'not-a-backup':
      'Não é um backup do Pitlamp. Procure um arquivo chamado pitlamp-backup, salvo como texto UTF-8.',
    'cut-short': 'Está incompleto ou foi danificado em uma edição. Use outra cópia.',
    'newer-version': 'Foi criado por um Pitlamp mais recente. Atualize o app e tente de novo.',
    damaged: 'O valor em {{where}} está ausente ou não é permitido. Corrija-o ou use outra cópia.',
    unreadable: 'Não foi possível abri-lo. Salve-o neste telefone e tente de novo.',
  },
  preview: {
    madeOn: 'Backup de {{date}}',
    adds: 'O que ele adiciona',
    miners: 'Mineradores',
    pools: 'Pools salvas',
    rules: 'Regras de alerta',
    presets: 'Perfis',
    passwords:
      'O backup não inclui logins de mineradores nem senhas de pools. O Pitlamp pede cada um quando precisa.',
    settings: 'Usar os ajustes dele',
    settingsHint:
      'Substitui o tema, o idioma, as unidades, a moeda local e as opções do widget neste telefone.',
    inFile: 'Mineradores no arquivo',
    fate: { new: 'Novo', known: 'Já existe', 'left-out': 'De fora' },
    noRoom_one: 'Seu plano não tem vaga para {{count}} destes mineradores',
    noRoom_other: 'Seu plano não tem vaga para {{count}} destes mineradores',
    noRoomBody: 'Guarde o arquivo. Restaure-o de novo quando houver vaga para adicionar o resto.',
    action: 'Restaurar',
    failed: 'Nada foi restaurado',
  },
  restored: 'Backup restaurado',
};
