import type { Translation } from '@/i18n/translation';

export const upgrade: Translation['upgrade'] = {
  title: 'Mejorar plan',
  headline: 'Pitlamp Premium',
  lead: 'Para una flota mayor, vigilada día y noche.',
  active: 'Premium está activo',
  activePlan: {
    monthly: 'Tienes el plan mensual.',
    yearly: 'Tienes el plan anual.',
    lifetime: 'Es tuyo de por vida.',
  },
  adds: 'Lo que añade Premium',
  perks: {
    miners: { title: 'Hasta {{premium}} mineros', body: 'El plan gratis vigila {{free}}.' },
    history: { title: 'Un año de historial', body: 'Con gráficos de 7 días, 30 días y 1 año.' },
    alerts: {
      title: 'Alertas de problemas',
      body: 'Sin conexión, muy caliente, no mina, cambio de pool.',
    },
    tuning: {
      title: 'Ajuste y cambios en lote',
      body: 'Perfiles, y un mismo cambio en muchos mineros.',
    },
    hub: { title: 'El hub', body: 'Lecturas y alertas cuando estás fuera.' },
  },
  choose: 'Elige un plan',
  change: 'Cambiar de plan',
  plans: { monthly: 'Mensual', yearly: 'Anual', lifetime: 'De por vida' },
  per: { monthly: 'al mes', yearly: 'al año', lifetime: 'pago único' },
  trial: {
    day_one: '{{count}} día gratis',
    day_other: '{{count}} días gratis',
    week_one: '{{count}} semana gratis',
    week_other: '{{count}} semanas gratis',
    month_one: '{{count}} mes gratis',
    month_other: '{{count}} meses gratis',
    year_one: '{{count}} año gratis',
    year_other: '{{count}} años gratis',
  },
  charge: {
    monthly: '{{price}} al mes hasta que canceles.',
    yearly: '{{price}} al año hasta que canceles.',
    lifetime: 'Un solo pago de {{price}}.',
  },
  chargeAfterTrial: {
    monthly: '{{trial}}, luego {{price}} al mes hasta que canceles.',
    yearly: '{{trial}}, luego {{price}} al año hasta que canceles.',
  },
  subscribe: 'Suscribirse',
  startTrial: 'Probar gratis',
  buyLifetime: 'Comprar de por vida',
  restore: 'Restaurar compras',
  manage: 'Gestionar suscripción',
  stillBilling: {
    title: 'También tienes una suscripción',
    body: 'La compra de por vida no la cancela. Cancélala en la tienda para que no se renueve.',
  },
  renewal:
    'El cobro se hace en tu cuenta de la tienda al confirmar o al terminar la prueba gratis. La suscripción se renueva automáticamente salvo que la canceles en la tienda al menos 24 horas antes del fin del periodo. Si Premium termina, no se borra nada.',
  outcome: {
    bought: { title: 'Gracias', body: 'Tu compra se ha completado.' },
    restored: { title: 'Compras restauradas', body: 'Premium vuelve a estar en este teléfono.' },
    nothing: {
      title: 'Nada que restaurar',
      body: 'Esta cuenta de la tienda no tiene compras activas. Si compraste en otro tipo de teléfono, inicia sesión en tu cuenta de Pitlamp.',
    },
    cancelled: { title: 'Cancelado', body: 'No se te ha cobrado nada.' },
    pending: {
      title: 'Compra pendiente',
      body: 'Premium empieza en cuanto la tienda confirme el pago.',
    },
    failed: {
      title: 'La tienda no pudo completarlo',
      body: 'Tu plan no ha cambiado. Revisa tu cuenta de la tienda e inténtalo de nuevo.',
    },
    unavailable: {
      title: 'Tienda no disponible',
      body: 'Tu plan no ha cambiado. Comprueba tu conexión e inténtalo de nuevo.',
    },
  },
};
