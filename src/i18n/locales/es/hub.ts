import type { Translation } from '@/i18n/translation';

export const hub: Translation['hub'] = {
  title: 'Hub',
  pitch: {
    title: 'Vigila día y noche',
    body: 'Un hub es Pitlamp en un equipo siempre encendido en casa, como una Raspberry Pi. Mantiene tus gráficos completos con la app cerrada y te deja consultarlos desde cualquier lugar.',
  },
  watcher: {
    watching: 'Tu hub está vigilando',
    contacting: 'Conectando con tu hub…',
    unavailable: 'Hub no disponible. Este teléfono vigila',
    nobody: 'Hub no disponible',
    locked: 'El hub requiere Premium. Este teléfono vigila',
  },
  trouble: {
    unreachable: {
      title: 'El hub no responde',
      body: 'Comprueba que esté en marcha y que este teléfono esté en su red o su VPN.',
    },
    'not-a-hub': {
      title: 'Eso no es un hub de Pitlamp',
      body: 'En esta dirección responde otra cosa. Compárala con la que muestra el hub.',
    },
    'hub-outdated': {
      title: 'La versión del hub es anterior a esta app',
      body: 'Actualiza Pitlamp en el hub y reinícialo.',
    },
    'app-outdated': {
      title: 'La versión del hub es posterior a esta app',
      body: 'Actualiza Pitlamp en este teléfono.',
    },
    'other-hub': {
      title: 'En esta dirección responde otro hub',
      body: 'Si has reinstalado el hub, desvincula y vuelve a vincular. Tus mineros van contigo.',
    },
    unauthorized: {
      title: 'El hub ya no reconoce este teléfono',
      body: 'Desvincula y vuelve a vincular con un código nuevo. Tus mineros se quedan en este teléfono.',
    },
    failed: {
      title: 'El hub ha tenido un problema',
      body: 'Su registro da más detalles. Comprueba que le quede espacio en disco.',
    },
  },
  pairing: {
    section: 'Vincular este teléfono',
    howTo: 'Al iniciarse, el hub muestra su dirección, un código de vinculación y un código QR.',
    url: 'URL del hub',
    code: 'Código de vinculación',
    submit: 'Vincular',
    handOver:
      'Al vincular, el hub recibe tus mineros, sus credenciales y tus reglas de alerta. Solo vigila y nunca cambia un minero.',
    recorded: 'Tu cuenta tiene un hub en {{url}}',
    useRecorded: 'Usar esta dirección',
    done: 'Vinculado con tu hub',
    urlProblem: {
      empty: 'Escribe la dirección que muestra el hub.',
      malformed: 'Eso no es una dirección web. Debe ser como http://192.168.1.20:7421.',
      insecure:
        'El http sin cifrar solo es seguro en casa o en una VPN. Usa la IP privada del hub, su nombre .local o https.',
    },
    codeProblem: {
      malformed: 'Un código de vinculación tiene {{digits}} dígitos.',
      'wrong-code': 'El código es incorrecto. Compáralo con el último que mostró el hub.',
      'no-code':
        'El código ha caducado o ya se usó. Para obtener otro, ejecuta «{{command}}» en el hub.',
    },
    notSaved: 'No se pudo guardar la vinculación en este teléfono. Inténtalo con un código nuevo.',
  },
  scanner: {
    open: 'Escanear el código QR',
    close: 'Dejar de escanear',
    aim: 'Apunta la cámara al código que muestra el hub.',
    foreign: 'Ese código QR no es de un hub de Pitlamp.',
    deniedTitle: 'Pitlamp no tiene permiso para usar la cámara',
    deniedBody: 'Permítelo en Ajustes o escribe abajo la dirección y el código.',
  },
  state: {
    section: 'Conexión',
    status: 'Estado',
    watching: 'Vigilando',
    contacting: 'Conectando…',
    unavailable: 'No disponible',
    locked: 'Bloqueado',
    address: 'Dirección',
    lastAnswer: 'Última respuesta',
    uptime: 'Tiempo activo',
    standingIn:
      'Mientras tanto, este teléfono vigila por su cuenta cuando está en casa, y no se pueden editar mineros ni reglas.',
    lockedTitle: 'Leer del hub requiere Premium',
    lockedBody: 'No se ha borrado nada. Este teléfono vigila por su cuenta hasta que renueves.',
    storageTitle: 'El hub no puede guardar sus lecturas',
    storageBody: 'Libera espacio en su disco. Las lecturas en vivo y las alertas continúan.',
  },
  move: {
    title: 'Cambiar la dirección del hub',
    hint: 'Para consultarlo desde fuera, escribe su dirección VPN o https.',
    notThere: 'Tu hub no responde en esta dirección, así que se mantiene la anterior.',
  },
  phones: {
    section: 'Teléfonos vinculados',
    footnote: 'Para añadir un teléfono, ejecuta «{{command}}» en el hub.',
    thisPhone: 'Este teléfono',
    lastSeen: 'Visto {{age}}',
    pairedOn: 'Vinculado el {{date}}',
    loadFailed: 'No se pudo cargar la lista de teléfonos.',
    remove: 'Quitar {{name}}',
    removeTitle: '¿Quitar {{name}}?',
    removeBody:
      'Ese teléfono pierde el acceso al hub de inmediato. Necesitará un código nuevo para volver a vincularse.',
    removeConfirm: 'Quitar',
    removeFailed: 'El hub no responde, así que el teléfono sigue teniendo acceso.',
  },
  unpair: {
    action: 'Desvincular este teléfono',
    title: '¿Desvincular este teléfono?',
    body: 'Este teléfono conserva sus mineros, sus reglas y su propio historial, y vuelve a vigilar por su cuenta. El hub conserva lo que registró. Cesan las alertas remotas configuradas desde este teléfono.',
    confirm: 'Desvincular',
    done: 'Desvinculado',
    unheard: 'El hub no respondió, así que puede que este teléfono siga en su lista.',
  },
  remote: {
    title: 'Alertas remotas',
    hint: 'Alertas que llegan con la app cerrada',
    on: 'Sí',
    off: 'No',
    pitch:
      'Entérate de un bloque o de un minero caído con la app cerrada, y recibe una alarma si tu casa deja de responder.',
    noBackendTitle: 'No disponible en esta versión',
    noBackendBody:
      'Las alertas remotas necesitan un servidor de Pitlamp, y esta copia de la app no tiene ninguno.',
    signInTitle: 'Primero inicia sesión',
    signIn: 'Iniciar sesión',
    pairTitle: 'Primero vincula un hub',
    pair: 'Configurar un hub',
    loadFailedTitle: 'El servidor no responde',
    loadFailedBody: 'Tu hub sigue vigilando y guarda sus alertas hasta que vuelva el servidor.',
    home: {
      section: 'Tu casa',
      footnote:
        'El hub da señales cada minuto. Tras 5 minutos de silencio recibes una alarma, y un mensaje cuando vuelve.',
      reachable: 'Con conexión',
      unreachable: 'Sin conexión',
      waiting: 'Esperando al hub',
      lastHeard: 'Última señal',
      never: 'aún no',
      queued: 'Alertas en espera en el hub',
    },
    connect: {
      title: 'Este hub aún no te envía alertas',
      free: 'Conéctalo a tu cuenta para activarlas.',
      otherAccount: 'Las envía a otra cuenta, que dejará de recibirlas.',
      otherHub: 'Tu cuenta está conectada a otro hub, al que este sustituirá.',
      action: 'Conectar este hub',
      failed: 'No ha funcionado. Tienen que responder tanto el hub como el servidor.',
    },
    channels: {
      section: 'Enviar alertas por',
      email: 'Correo',
      push: 'Notificación push',
      noGateway:
        'Este servidor no envía notificaciones push, así que las alertas llegan por correo.',
      noToken:
        'Este teléfono no puede recibir notificaciones push, así que las alertas llegan por correo.',
      none: 'Todos los canales están desactivados, así que no te llegará nada.',
      saveFailed: 'El servidor no responde, así que no se ha cambiado nada.',
    },
    test: {
      send: 'Enviar alerta de prueba',
      sent: 'La alerta de prueba va en camino.',
      limited: 'Demasiadas pruebas. Inténtalo más tarde.',
      failed: 'No se pudo enviar la prueba. Inténtalo de nuevo.',
    },
    privacy:
      'El servidor ve el tipo de alerta, el nombre del minero y las cifras del mensaje, y los borra tras la entrega. Nunca ve la dirección de un minero, una wallet ni credenciales.',
  },
};
