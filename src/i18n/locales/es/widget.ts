import type { Translation } from '@/i18n/translation';

export const widget: Translation['widget'] = {
  title: 'Widget',
  preview: 'Vista previa',
  howToAdd:
    'Para añadirlo, mantén pulsada la pantalla de inicio y elige Pitlamp entre los widgets. Tu teléfono decide cada cuánto se actualiza.',
  miners: 'Mineros',
  chosen: '{{chosen}} de {{max}}',
  full: 'El widget está lleno. Desmarca un minero para elegir otro.',
  addMiner: 'Añadir un minero',
  fieldsTitle: 'Campos',
  fieldsNote: 'El hashrate se muestra siempre.',
  fields: {
    address: 'Dirección IP',
    power: 'Consumo',
    temperatures: 'Temperaturas',
    efficiency: 'Eficiencia',
  },
  temperaturesHint: 'Chip y regulador de voltaje',
  timingTitle: 'Con Pitlamp cerrado',
  timingBody:
    'El sistema decide cuándo se leen los mineros: como mucho cada 15 minutos, y a menudo solo unas veces al día. Las alertas también esperan a esas lecturas. Fuera de la red de tus mineros, el widget conserva los últimos valores y su hora.',
  face: {
    emptyTitle: 'Aún no hay mineros',
    emptyHint: 'Abre Pitlamp y añade uno.',
    chooseHint: 'Elige hasta tres mineros en Pitlamp, en Ajustes › Widget.',
    online: '{{online}}/{{total}} en línea',
    partialPower: '{{power}} ({{reporting}} de {{total}})',
    updated: 'Act. {{time}}',
    locked: 'Bloqueado',
    offline: 'Sin conexión',
    unread: 'Sin lectura',
  },
};
