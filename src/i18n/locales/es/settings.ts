import type { Translation } from '@/i18n/translation';

export const settings: Translation['settings'] = {
  plan: {
    title: 'Plan y cuenta',
    upgrade: 'Mejorar o restaurar',
    manage: 'Tu plan',
    free: 'Gratis',
    account: 'Cuenta',
    signedOut: 'Sin sesión',
  },
  theme: {
    title: 'Tema',
    dark: 'Oscuro',
    light: 'Claro',
    amber: 'Ámbar',
    system: 'Sistema',
  },
  layout: { title: 'Diseño del Panel', cards: 'Tarjetas', table: 'Tabla' },
  temperature: 'Temperatura',
  display: {
    title: 'Pantalla',
    language: 'Idioma',
    systemLanguage: 'Del dispositivo',
    widget: 'Widget',
  },
  away: { title: 'Día y noche', hub: 'Hub', remoteAlerts: 'Alertas remotas' },
  data: {
    title: 'Tus datos',
    retention: 'Guardar historial',
    retentionMax: 'Máximo del plan',
    days_one: '{{count}} día',
    days_other: '{{count}} días',
    shortenTitle: '¿Eliminar el historial antiguo?',
    shortenBody_one:
      'Se eliminarán las lecturas de hace más de {{count}} día. No se puede deshacer.',
    shortenBody_other:
      'Se eliminarán las lecturas de hace más de {{count}} días. No se puede deshacer.',
    backup: 'Copia de seguridad',
  },
  about: {
    title: 'Acerca de',
    version: 'Versión {{version}}',
    tagline: 'Vigila y controla tus propios equipos de minería. Nunca mina en este dispositivo.',
    privacy: 'Privacidad',
    promises: {
      local: {
        title: 'Tus mineros se quedan en casa',
        body: 'Las direcciones, lecturas, pools y wallets se guardan en este dispositivo y en tu propio hub. Las contraseñas, en el almacenamiento seguro.',
      },
      account: {
        title: 'La cuenta es opcional',
        body: 'El servidor de Pitlamp comprueba las compras. Si inicias sesión, también guarda tu correo y la dirección de tu hub. Puedes eliminar la cuenta cuando quieras.',
      },
      alerts: {
        title: 'Las alertas remotas llevan pocos datos',
        body: 'Pasan por el servidor con el nombre del minero y la cifra del mensaje, y se borran una vez enviadas.',
      },
      tracking: { title: 'Sin rastreo', body: 'No hay anuncios ni analíticas.' },
    },
  },
};
