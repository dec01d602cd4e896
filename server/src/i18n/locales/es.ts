/** The backend's own messages, in Spanish. */
import type { en } from './en';

export const es: typeof en = {
  code: {
    title: 'Tu código de Pitlamp',
    lead: 'Tu código de Pitlamp es:',
    note: (minutes) =>
      `Sirve una sola vez, durante ${minutes} minutos. No se lo des a nadie. Si no lo has pedido, ignora este correo.`,
  },
  unreachable: {
    title: 'Sin conexión con tu casa',
    body: 'Tu hub ha dejado de responder. Puede que se haya ido la luz o internet en casa, o que el hub se haya detenido. No recibirás alertas hasta que vuelva.',
  },
  reachable: {
    title: 'Vuelve a haber conexión con tu casa',
    body: 'Tu hub ha vuelto y las alertas te llegan de nuevo.',
  },
  test: {
    title: 'Alerta de prueba de Pitlamp',
    body: 'Las alertas de tu hub te llegarán aquí.',
  },
  footer: 'Enviado por Pitlamp. Elige cómo te llegan las alertas en los ajustes de la app.',
};
