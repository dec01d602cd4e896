import type { Translation } from '@/i18n/translation';

export const upgrade: Translation['upgrade'] = {
  title: 'Upgrade',
  headline: 'Pitlamp Premium',
  lead: 'Para uma frota maior, monitorada dia e noite.',
  active: 'O Premium está ativo',
  activePlan: {
    monthly: 'Você tem o plano mensal.',
    yearly: 'Você tem o plano anual.',
    lifetime: 'É seu para sempre.',
  },
  adds: 'O que o Premium traz',
  perks: {
    miners: { title: 'Até {{premium}} mineradores', body: 'O plano grátis monitora {{free}}.' },
    history: { title: 'Um ano de histórico', body: 'Com gráficos de 7 dias, 30 dias e 1 ano.' },
    alerts: {
      title: 'Alertas de problemas',
      body: 'Offline, quente demais, sem minerar, troca de pool.',
    },
    tuning: {
      title: 'Ajustes e alterações em lote',
      body: 'Perfis, e uma só alteração em vários mineradores.',
    },
    hub: { title: 'O hub', body: 'Leituras e alertas quando você está fora.' },
  },
  choose: 'Escolha um plano',
  change: 'Mudar de plano',
  plans: { monthly: 'Mensal', yearly: 'Anual', lifetime: 'Vitalício' },
  per: { monthly: 'por mês', yearly: 'por ano', lifetime: 'uma vez' },
  trial: {
    day_one: '{{count}} dia grátis',
    day_other: '{{count}} dias grátis',
    week_one: '{{count}} semana grátis',
    week_other: '{{count}} semanas grátis',
    month_one: '{{count}} mês grátis',
    month_other: '{{count}} meses grátis',
    year_one: '{{count}} ano grátis',
    year_other: '{{count}} anos grátis',
  },
  charge: {
    monthly: '{{price}} por mês até você cancelar.',
    yearly: '{{price}} por ano até você cancelar.',
    lifetime: 'Pagamento único de {{price}}.',
  },
  chargeAfterTrial: {
    monthly: '{{trial}}, depois {{price}} por mês até você cancelar.',
    yearly: '{{trial}}, depois {{price}} por ano até você cancelar.',
  },
  subscribe: 'Assinar',
  startTrial: 'Testar grátis',
  buyLifetime: 'Comprar vitalício',
  restore: 'Restaurar compras',
  manage: 'Gerenciar assinatura',
  stillBilling: {
    title: 'Você também tem uma assinatura',
    body: 'O plano vitalício não a cancela. Cancele-a na loja para que não seja renovada.',
  },
  renewal:
    'A cobrança é feita na sua conta da loja ao confirmar ou ao fim do teste grátis. A assinatura é renovada automaticamente, a menos que você a cancele na loja pelo menos 24 horas antes do fim do período. Se o Premium acabar, nada é apagado.',
  outcome: {
    bought: { title: 'Obrigado', body: 'Sua compra foi concluída.' },
    restored: { title: 'Compras restauradas', body: 'O Premium voltou a este telefone.' },
    nothing: {
      title: 'Nada para restaurar',
      body: 'Esta conta da loja não tem compra ativa. Se você comprou em outro tipo de telefone, entre na sua conta do Pitlamp.',
    },
    cancelled: { title: 'Cancelado', body: 'Nada foi cobrado.' },
    pending: {
      title: 'Compra pendente',
      body: 'O Premium começa assim que a loja confirmar o pagamento.',
    },
    failed: {
      title: 'A loja não conseguiu concluir',
      body: 'Seu plano não mudou. Confira sua conta da loja e tente de novo.',
    },
    unavailable: {
      title: 'Loja indisponível',
      body: 'Seu plano não mudou. Confira sua conexão e tente de novo.',
    },
  },
};
