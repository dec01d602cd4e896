import type { Translation } from '@/i18n/translation';

export const settings: Translation['settings'] = {
  plan: {
    title: 'Plano e conta',
    upgrade: 'Assinar ou restaurar',
    manage: 'Seu plano',
    free: 'Grátis',
    account: 'Conta',
    signedOut: 'Sem sessão',
  },
  theme: {
    title: 'Tema',
    dark: 'Escuro',
    light: 'Claro',
    amber: 'Âmbar',
    system: 'Sistema',
  },
  layout: { title: 'Layout do Painel', cards: 'Cartões', table: 'Tabela' },
  temperature: 'Temperatura',
  display: {
    title: 'Exibição',
    language: 'Idioma',
    systemLanguage: 'Do dispositivo',
    widget: 'Widget',
  },
  away: { title: 'Dia e noite', hub: 'Hub', remoteAlerts: 'Alertas remotos' },
  data: {
    title: 'Seus dados',
    retention: 'Manter histórico',
    retentionMax: 'Máximo do plano',
    days_one: '{{count}} dia',
    days_other: '{{count}} dias',
    shortenTitle: 'Excluir o histórico antigo?',
    shortenBody_one:
      'As leituras com mais de {{count}} dia serão excluídas. Não é possível desfazer.',
    shortenBody_other:
      'As leituras com mais de {{count}} dias serão excluídas. Não é possível desfazer.',
    backup: 'Backup',
  },
  about: {
    title: 'Sobre',
    version: 'Versão {{version}}',
    tagline: 'Monitora e controla seus equipamentos de mineração. Nunca minera neste dispositivo.',
    privacy: 'Privacidade',
    promises: {
      local: {
        title: 'Seus mineradores ficam em casa',
        body: 'Endereços, leituras, pools e carteiras ficam neste dispositivo e no seu próprio hub. As senhas ficam no armazenamento seguro.',
      },
      account: {
        title: 'A conta é opcional',
        body: 'O servidor do Pitlamp verifica as compras. Se você entrar, ele também guarda seu e-mail e o endereço do seu hub. Você pode excluir a conta quando quiser.',
      },
      alerts: {
        title: 'Alertas remotos levam poucos dados',
        body: 'Eles passam pelo servidor com o nome do minerador e o valor da mensagem, e são apagados após o envio.',
      },
      tracking: { title: 'Sem rastreamento', body: 'Não há anúncios nem análise de uso.' },
    },
  },
};
