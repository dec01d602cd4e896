/** The words of alerts, in Spanish. */
import type { en } from './en';

export const es: typeof en = {
  andMore: '{{names}} y {{more}} más',
  'block-found': {
    began: {
      title: '¡{{name}} ha encontrado un bloque!',
      body: 'Confirma en tu pool que la red lo ha aceptado.',
      body_share: 'Su share alcanzó {{difficulty}}. Confirma el bloque en tu pool.',
      many: '¡{{miners}} mineros han encontrado un bloque!',
    },
  },
  'new-best-diff': {
    began: {
      title: 'Nueva mejor dificultad en {{name}}',
      body: '{{difficulty}} supera su récord anterior de {{previous}}.',
      many: 'Nueva mejor dificultad en {{miners}} mineros',
    },
  },
  offline: {
    began: {
      title: '{{name}} está sin conexión',
      body: 'Ha dejado de responder. Revisa su alimentación y su red.',
      many: '{{miners}} mineros están sin conexión',
    },
    over: {
      title: '{{name}} vuelve a estar en línea',
      body: 'Vuelve a responder.',
      many: '{{miners}} mineros vuelven a estar en línea',
    },
  },
  'over-temp': {
    began: {
      title: '{{name}} está muy caliente',
      body: 'Su chip está a {{temperature}} y el límite es {{threshold}}. Revisa el ventilador y el flujo de aire.',
      many: '{{miners}} mineros están muy calientes',
    },
    over: {
      title: '{{name}} se ha enfriado',
      body: 'Su chip está a {{temperature}}, por debajo del límite de {{threshold}}.',
      many: '{{miners}} mineros se han enfriado',
    },
  },
  'not-hashing': {
    began: {
      title: '{{name}} no está minando',
      body: 'Responde, pero lleva 5 minutos sin trabajar.',
      body_overheated: 'Se recalentó y se detuvo solo. Deja que se enfríe y revisa el ventilador.',
      body_fault: 'Informa de un fallo. Revisa su fuente de alimentación.',
      'body_no-pool': 'No llega a ningún pool. Revisa sus pools y tu conexión a internet.',
      many: '{{miners}} mineros no están minando',
    },
    over: {
      title: '{{name}} vuelve a minar',
      body: 'Ha vuelto al trabajo.',
      many: '{{miners}} mineros vuelven a minar',
    },
  },
  'pool-changed': {
    began: {
      title: 'Cambio de pool en {{name}}',
      title_fallback: '{{name}} pasó a un pool de reserva',
      title_payout: 'Cambió la dirección de pago en {{name}}',
      body: 'El cambio no se hizo en Pitlamp. Si no fuiste tú, revisa sus pools ahora.',
      body_fallback: 'Dejó su primer pool y está minando en uno de reserva.',
      many: 'Cambio de pool en {{miners}} mineros',
      many_fallback: '{{miners}} mineros pasaron a un pool de reserva',
      many_payout: 'Cambió la dirección de pago en {{miners}} mineros',
    },
  },
};
