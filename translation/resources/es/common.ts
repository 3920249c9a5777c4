import type {Translation} from '../en';

export const common: Translation['common'] = {
  appName: 'Leadline',
  tabs: {
    live: 'Directo',
    map: 'Mapa',
    records: 'Diario',
    devices: 'Equipos',
    settings: 'Ajustes',
  },
  cancel: 'Cancelar',
  close: 'Cerrar',
  done: 'Listo',
  save: 'Guardar',
  edit: 'Editar',
  delete: 'Eliminar',
  retry: 'Reintentar',
  help: 'Ayuda',
  copied: 'Copiado',
  loading: 'Cargando…',
  name: 'Nombre',
  nameError: 'Escribe un nombre de hasta {{max}} caracteres.',
  openSettings: 'Abrir ajustes',
  saveFailed: 'No se pudo guardar. Libera espacio y vuelve a intentarlo.',
  loadFailed: 'No se pudo leer tu diario. Reinténtalo o reinicia Leadline.',
  discardTitle: '¿Descartar los cambios?',
  discardMessage: 'Lo que has escrito no se ha guardado.',
  discard: 'Descartar',
  locked: 'Bloqueado',
  unlockFeature: '{{feature}}: función bloqueada. Actívala',
  features: {sonar: 'Sonda', autopilot: 'Autopiloto'},
  wraps: '{{value}}\u00A0vueltas',
  locating: 'Buscando tu posición…',
  locationErrors: {
    permissionDenied:
      'Para usar tu posición, permite la ubicación a Leadline en los ajustes del móvil.',
    timeout:
      'Tu móvil aún no tiene señal GPS. Sal a cielo abierto y vuelve a intentarlo.',
  },
  commandErrors: {
    unsupported: 'Este equipo no puede hacer eso.',
    locked: 'Esta función está bloqueada. Actívala primero.',
    busy: 'El equipo está ocupado. Inténtalo de nuevo en un momento.',
    noFix: 'El barco aún no tiene señal GPS.',
    lowBattery: 'La batería está demasiado baja. Cárgala o cámbiala.',
    notArmed: 'Arma primero los motores.',
    noRoute: 'El barco no tiene ninguna ruta que seguir.',
    invalidArgument:
      'El equipo no ha aceptado ese valor. Revísalo y reinténtalo.',
    invalidCode: 'Ese código no es válido para este equipo.',
    codeUsed: 'Ese código ya se ha usado.',
    invalidImage: 'El equipo ha rechazado el archivo de actualización.',
    other: 'El equipo lo ha rechazado. Reinténtalo o reinicia el equipo.',
    timeout: 'El equipo no responde. Acércate y vuelve a intentarlo.',
    unsafeSettings:
      'Los ajustes del barco aún no son seguros. Abre la revisión del barco.',
    hopperUnusable: 'Esta tolva no puede abrirse. Abre la revisión del barco.',
    cancelled: 'Parado antes de empezar.',
    disconnected: 'El equipo no está conectado.',
    deviceMessage: 'El equipo lo ha rechazado: {{message}}',
  },
  recovery: {
    crashTitle: 'Algo ha fallado',
    crashMessage: 'El pilotaje manual se ha detenido y tu diario está a salvo.',
    reload: 'Recargar la pantalla',
    startTitle: 'No se pudo abrir tu diario',
    newerVersion:
      'Se guardó con una versión más reciente de Leadline. No se ha cambiado nada. Actualiza la app para abrirlo.',
    startFailed:
      'No se ha cambiado nada. Libera espacio y vuelve a intentarlo.',
  },
};
