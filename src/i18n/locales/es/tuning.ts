import type { Translation } from '@/i18n/translation';

export const tuning: Translation['tuning'] = {
  title: 'Perfiles de ajuste',
  lockedTitle: 'Los perfiles de ajuste requieren Premium',
  lockedBody:
    'Prueba Eco, De serie, Rendimiento o tus propios perfiles. Cada uno se mide, y se revierte si no pasa la prueba.',
  presets: 'Perfiles',
  noPresets:
    'Este minero no da valores de los que sacar perfiles. Ajústalo en Controles y guarda el tuyo.',
  grade: { eco: 'Eco', stock: 'De serie', performance: 'Rendimiento' },
  inUse: 'En uso',
  howItWorks:
    'Un perfil se aplica a prueba. Si hay calor, errores o pérdida de hashrate, Pitlamp restaura el ajuste anterior.',
  keepOpen: 'Mantén Pitlamp abierto durante la prueba',
  keepOpenBody:
    'Solo puede evaluar y revertir una prueba mientras está abierto. Una prueba interrumpida se revierte.',
  own: {
    title: 'Tus perfiles',
    hint: 'Disponibles en cada {{model}}.',
    name: 'Nombre del ajuste actual',
    save: 'Guardar como perfil',
    invalid: 'Escribe un nombre de hasta {{max}} caracteres.',
    taken: 'Ya tienes un perfil con ese nombre para este modelo.',
    delete: 'Eliminar {{name}}',
    deleteTitle: '¿Eliminar «{{name}}»?',
    deleteBody: 'Los mineros que lo usan no cambian.',
  },
  trial: {
    title: 'Prueba: {{preset}}',
    progress: 'Progreso de la prueba',
    minutesLeft_one: 'Queda cerca de {{count}} minuto',
    minutesLeft_other: 'Quedan unos {{count}} minutos',
    before: 'Antes',
    after: 'Después',
    keep: 'Conservar',
    goBack: 'Revertir',
    figure: {
      hashrateThs: 'Hashrate',
      powerW: 'Consumo',
      efficiencyJth: 'Eficiencia',
      chipTempC: 'Chip',
      vrTempC: 'Regulador',
    },
    stage: {
      starting: 'Iniciando',
      running: 'A prueba',
      reverting: 'Revirtiendo',
      stuck: 'Revísalo',
      kept: 'Conservado',
      reverted: 'Revertido',
      'left-lower': 'Quedó más bajo',
    },
    stageBody: {
      starting: 'Se está aplicando el perfil.',
      reverting: 'El ajuste anterior volverá en cuanto responda el minero.',
      stuck: 'El minero no recuperó su ajuste anterior y puede seguir con el perfil.',
      kept: 'El minero se queda con este perfil. Puedes deshacerlo en el registro de cambios.',
      reverted: 'El minero tiene su ajuste anterior.',
      'left-lower':
        'No se volvió a subir nada, porque más calor podría dañar el minero. Revisa su refrigeración y sus ajustes.',
    },
    cause: {
      heat: 'Se calentó demasiado.',
      errors: 'Dio demasiados errores.',
      'lost-hashrate': 'Perdió hashrate.',
      silence: 'Dejó de responder.',
      retuned: 'Su ajuste se cambió durante la prueba.',
      interrupted: 'La prueba se interrumpió con Pitlamp cerrado.',
      cancelled: 'Terminaste la prueba.',
      'not-applied': 'El minero no confirmó el perfil.',
    },
  },
  banner: {
    running_one: '{{name}} está probando un perfil',
    running_other: '{{count}} mineros están probando un perfil',
    unsettled_one: '{{name}} aún no ha vuelto a su ajuste anterior',
    unsettled_other: '{{count}} mineros aún no han vuelto a su ajuste anterior',
    failed_one: 'La prueba en {{name}} falló',
    failed_other: 'Las pruebas en {{count}} mineros fallaron',
    see: 'Ver {{name}}',
  },
};
