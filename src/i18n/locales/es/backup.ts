import type { Translation } from '@/i18n/translation';

export const backup: Translation['backup'] = {
  title: 'Copia de seguridad',
  save: {
    title: 'Crear copia',
    body: 'Guarda en un archivo tus mineros con sus pools y mejores dificultades, tus reglas de alerta, perfiles y ajustes.',
    footnote:
      'El archivo no incluye contraseñas ni historial. Sí incluye los nombres de tus workers, que suelen llevar una dirección de wallet.',
    action: 'Guardar una copia',
  },
  open: {
    title: 'Restaurar',
    body: 'Elige un archivo de copia. Verás lo que añade antes de que cambie nada.',
    footnote: 'Restaurar no quita nada de Pitlamp ni cambia nada en tus mineros.',
    action: 'Elegir un archivo',
    refused: 'Este archivo no se puede restaurar',
  },
  problem: {
    'too-large': 'Supera 1 MB, más que cualquier copia de Pitlamp. Elige otro archivo.',
    'not-a-backup':
      'No es una copia de Pitlamp. Busca un archivo llamado pitlamp-backup, guardado como texto UTF-8.',
    'cut-short': 'Está incompleto o se dañó al editarlo. Usa otra copia.',
    'newer-version': 'Se creó con un Pitlamp más reciente. Actualiza la app e inténtalo de nuevo.',
    damaged: 'El valor en {{where}} falta o no está permitido. Corrígelo o usa otra copia.',
    unreadable: 'No se pudo abrir. Guárdalo en este teléfono e inténtalo de nuevo.',
  },
  preview: {
    madeOn: 'Copia del {{date}}',
    adds: 'Lo que añade',
    miners: 'Mineros',
    pools: 'Pools guardados',
    rules: 'Reglas de alerta',
    presets: 'Perfiles',
    passwords:
      'La copia no incluye credenciales de mineros ni contraseñas de pools. Pitlamp las pide cuando las necesita.',
    settings: 'Usar sus ajustes',
    settingsHint:
      'Sustituye el tema, el idioma, las unidades, la divisa y las opciones del widget de este teléfono.',
    inFile: 'Mineros del archivo',
    fate: { new: 'Nuevo', known: 'Ya está', 'left-out': 'Omitido' },
    noRoom_one: 'En tu plan no cabe {{count}} de estos mineros',
    noRoom_other: 'En tu plan no caben {{count}} de estos mineros',
    noRoomBody:
      'Conserva el archivo. Si lo restauras de nuevo cuando haya sitio, se añade el resto.',
    action: 'Restaurar',
    failed: 'No se restauró nada',
  },
  restored: 'Copia restaurada',
};
