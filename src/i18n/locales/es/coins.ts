import type { Translation } from '@/i18n/translation';

export const coins: Translation['coins'] = {
  title: 'Monedas',
  price: 'Precio',
  difficulty: 'Dificultad',
  blockValue: 'Valor del bloque',
  blockValueNote:
    'El valor de un bloque es la parte de la recompensa que recibe el minero, sin comisiones.',
  updated: 'Actualizado {{age}}',
  updatedApart: 'Precio actualizado {{priceAge}}; dificultad, {{age}}',
  saved: 'El servidor no responde. Son las últimas cifras guardadas.',
  unavailable: 'No disponible',
  checkConnection: 'El servidor no responde. Comprueba tu conexión.',
  noneListed: 'El servidor no tiene datos de monedas por ahora.',
  currency: 'Divisa',
  findCurrency: 'Buscar por nombre o código',
  noCurrency: 'Ninguna divisa coincide.',
  noRate: 'No hay tipo de cambio para {{currency}}, así que los importes van en dólares de EE. UU.',
  rateUpdated: 'Cambio de {{currency}} actualizado {{age}}',
};
