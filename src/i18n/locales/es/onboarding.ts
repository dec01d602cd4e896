import type { Translation } from '@/i18n/translation';

export const onboarding: Translation['onboarding'] = {
  skip: 'Omitir',
  notNow: 'Ahora no',
  step: 'Paso {{step}} de {{total}}',
  welcome: {
    title: 'Te damos la bienvenida a Pitlamp',
    body: 'Vigila y controla tus mineros: hashrate, temperatura, consumo y bloques. En este teléfono no se mina nada.',
    action: 'Siguiente',
  },
  network: {
    title: 'Encuentra tus mineros',
    body: 'Pitlamp habla con tus mineros directamente por tu wifi, así que necesita acceso a la red local. Puede que el teléfono te lo pida ahora.',
    action: 'Continuar',
  },
  alerts: {
    title: 'Entérate de cada bloque',
    body: 'Recibe una notificación cuando un minero encuentre un bloque o supere su mejor dificultad.',
    action: 'Activar notificaciones',
  },
};
