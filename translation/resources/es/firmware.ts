import type {Translation} from '../en';

export const firmware: Translation['firmware'] = {
  title: 'Actualizar firmware',
  checking: 'Buscando una actualización…',
  upToDateTitle: 'Todo al día',
  upToDateMessage: '{{name}} tiene el último firmware, {{version}}.',
  availableTitle: 'Actualización para {{name}}',
  installedVersion: 'Instalada',
  availableVersion: 'Disponible',
  notes: 'Novedades',
  size: '{{size}}\u00A0MB',
  toDownload: 'Descarga',
  downloaded: 'Descargada',
  install: 'Instalar',
  installHint:
    'Necesita al menos un {{percentage}}\u00A0% de batería. Trae el equipo a la orilla y mantén Leadline abierto.',
  download: 'Descargar para luego',
  downloadHint:
    'El wifi de un equipo no tiene internet. Descarga ahora la actualización y conéctate después para instalarla.',
  downloadingTitle: 'Descargando {{version}}',
  installingTitle: 'Instalando {{version}}',
  progress: 'Progreso de la actualización',
  keepOpen: 'Mantén Leadline abierto y el móvil cerca del equipo.',
  stages: {
    download: 'Descargar y comprobar el archivo',
    transfer: 'Transferirlo al equipo',
    verify: 'Reiniciar y verificar',
  },
  installedTitle: 'Actualización instalada',
  installedMessage: '{{name}} ya tiene el firmware {{version}}.',
  back: 'Volver al equipo',
  percentage: '{{value}}\u00A0%',
  keepUpdating: 'Continuar',
  stop: {
    title: '¿Detener la actualización?',
    message:
      'El equipo conserva su firmware actual. Puedes empezar de nuevo más tarde.',
    confirm: 'Detener',
  },
  leave: {
    title: '¿Salir antes de la verificación?',
    message:
      'El equipo termina solo. Déjalo encendido y comprueba después su versión de firmware.',
    confirm: 'Salir',
  },
  failures: {
    notConnected: {
      title: 'Sin conexión',
      message: 'Conecta el equipo para instalar la actualización.',
    },
    recording: {
      title: 'Equipo ocupado',
      message: 'Detén la grabación antes de instalar la actualización.',
    },
    autopilot: {
      title: 'Equipo ocupado',
      message: 'Para el autopiloto y recoge el barco antes de instalar.',
    },
    batteryUnknown: {
      title: 'Nivel de batería desconocido',
      message:
        'El equipo no ha indicado su nivel de batería. Para actualizar hace falta al menos un {{percentage}}\u00A0%.',
    },
    lowBattery: {
      title: 'Batería demasiado baja',
      message:
        'Carga el equipo al menos al {{percentage}}\u00A0% y luego instala.',
    },
    noUpdateAddress: {
      title: 'Actualizaciones no disponibles',
      message:
        'Esta versión de Leadline no tiene servidor de actualizaciones. Pide el nuevo firmware al fabricante.',
    },
    offline: {
      title: 'Sin internet',
      message:
        'Conéctate a internet y vuelve a intentarlo. Si el móvil está en el wifi del equipo, sal de él, descarga la actualización y reconecta para instalarla.',
    },
    serverError: {
      title: 'El servidor de actualizaciones tiene un problema',
      message: 'No se ha cambiado nada en tu equipo. Inténtalo más tarde.',
    },
    invalidRecord: {
      title: 'Actualización rechazada',
      message:
        'Lo que ofrece el servidor no es una actualización válida para este modelo. No se ha enviado nada a tu equipo.',
    },
    imageTooLarge: {
      title: 'Actualización rechazada',
      message:
        'La actualización supera los {{maxSize}}\u00A0MB que Leadline puede instalar. No se ha enviado nada a tu equipo.',
    },
    downloadStalled: {
      title: 'La descarga se ha detenido',
      message: 'Busca mejor cobertura y vuelve a intentarlo.',
    },
    hashMismatch: {
      title: 'El archivo de actualización está dañado',
      message:
        'No coincide con la suma de verificación del fabricante, así que no se ha enviado nada a tu equipo. Toca Reintentar para descargarlo de nuevo.',
    },
    storageError: {
      title: 'No se pudo guardar la actualización',
      message: 'Libera espacio en el móvil y vuelve a intentarlo.',
    },
    deviceBusy: {
      title: 'Equipo ocupado',
      message: 'Deja que termine y vuelve a intentarlo.',
    },
    transferFailed: {
      title: 'La actualización no ha terminado',
      message:
        'La actualización ha fallado: el equipo conserva el firmware anterior. Vuelve a intentarlo.',
    },
    unconfirmed: {
      title: 'El equipo no ha vuelto a conectarse',
      message:
        'Tiene la actualización, pero no se ha reconectado. Déjalo encendido, conéctalo de nuevo y comprueba su versión de firmware.',
    },
    serverUnreachable: {
      title: 'El servidor de actualizaciones no responde',
      message:
        'Si el móvil está en el wifi de un equipo, sal de él, descarga la actualización y reconecta para instalarla. Si no, inténtalo más tarde.',
    },
    commitUnanswered: {
      title: 'Conexión perdida en el último paso',
      message:
        'Puede que el equipo siga con el firmware anterior. Déjalo encendido, conéctalo de nuevo y comprueba su versión de firmware.',
    },
  },
  noReleaseTitle: 'No hay ninguna actualización',
  noReleaseMessage:
    'El servidor de actualizaciones no tiene firmware para {{name}}. Sigue con la versión {{version}}.',
};
