import type {Translation} from '../en';

export const autopilot: Translation['autopilot'] = {
  go: 'Iniciar',
  startSurvey: 'Iniciar mapeo',
  pause: 'Pausar el autopiloto',
  resume: 'Reanudar el autopiloto',
  stop: 'Parar',
  stopping: 'Parando…',
  reconnect: 'Reconectar',
  blockers: {
    noBoat: 'Conecta primero un barco.',
    unsupported: 'Este barco no tiene autopiloto.',
    locked: 'El autopiloto está bloqueado en este barco.',
    missionActive: 'El autopiloto ya está en marcha. Páralo primero.',
    noFix: 'El barco aún no tiene señal GPS.',
    batteryUnknown:
      'El barco no ha indicado su nivel de batería. Revisa su monitor de batería.',
    voltageOnly:
      'El barco solo indica el voltaje. Elige su tipo de batería en la revisión del barco.',
    lowBattery: 'El barco necesita más del 20\u00A0% de batería.',
    notArmed: 'Arma primero los motores en Directo.',
    noHome: 'Fija primero la base.',
    atHome: 'El barco ya está en la base.',
    noSonar: 'Para mapear hace falta una sonda conectada.',
    invalidRoute: 'Una ruta necesita de 2 a 20 waypoints.',
    tooManyWaypoints: 'Este barco no puede guardar tantos waypoints.',
    tooFar:
      'Son más de 2\u00A0km en un solo tramo. Comprueba que esté en este lago.',
    boatMoved: 'El barco ha derivado desde entonces. Toca Volver otra vez.',
    unsafeSettings:
      'Los ajustes del barco no son seguros para un trayecto. Corrígelos en la revisión del barco.',
    homeUnconfirmed: 'Indica primero si la base ha cambiado.',
    offPath:
      'El barco ha dejado su recorrido y no puede reanudar con seguridad. Páralo e inicia otro trayecto.',
  },
  titles: {
    route: 'Siguiendo {{name}}',
    sendBoat: 'Rumbo a {{name}}',
    comingBack: 'De vuelta',
    return: 'Volviendo a la base',
    survey: 'Mapeando',
    unknown: 'Autopiloto en marcha',
    starting: 'Iniciando el autopiloto…',
    checking: 'Comprobando el barco…',
    paused: 'Autopiloto en pausa',
    stopping: 'Parando el barco…',
    maneuvers: {
      return: 'El barco vuelve por sí solo',
      positionHold: 'El barco mantiene su posición con los motores',
      other: 'El barco se dirige solo',
    },
  },
  progress: 'Progreso del autopiloto',
  distanceLeft: 'Faltan {{distance}}',
  distanceAndTimeLeft: 'Faltan {{distance}} · {{time}}',
  lost: {
    failsafe: 'Conexión perdida: el barco sigue su failsafe',
    noFailsafe:
      'Conexión perdida: el barco no tiene failsafe y sigue navegando',
    unknownFailsafe: 'Conexión perdida: puede que el barco siga en marcha',
    lastSeen:
      'Visto por última vez a {{distance}} de la base, dirección {{bearing}}',
    stopUndelivered:
      'El barco no ha confirmado la orden de parar. Saldrá en cuanto vuelva la conexión.',
    dismiss: 'Ocultar',
    dismissTitle: '¿Ocultar la barra del autopiloto?',
    dismissMessage:
      'Esto no para el barco. Si sigue navegando cuando reconectes, la barra vuelve a aparecer.',
    notConnected: '{{name}} no está conectado y puede que siga en marcha',
    actions: {
      continue: 'Continúa su trayecto.',
      stop: 'Está ajustado para quedar a la deriva sin motores.',
      return: 'Está ajustado para volver por sí solo.',
      positionHold: 'Está ajustado para mantener su posición.',
    },
    stopNeedsLink:
      'El barco no ha confirmado la orden de parar. Reconecta para enviarla.',
  },
  outcomes: {
    arrived: 'El barco ha llegado.',
    arrivedAt: 'El barco ha llegado a {{name}}.',
    returned: 'El barco ha vuelto.',
    surveyed: 'Mapeo terminado.',
    stopped: 'Autopiloto parado.',
    interrupted:
      'El autopiloto está apagado y el barco no indicó el final del trayecto. Mira dónde está.',
    awayFromHome:
      'El trayecto ha terminado y el barco está a {{distance}} de la base.',
    finished: 'El trayecto ha terminado. Mira dónde está el barco.',
    stuck: 'El barco puede estar atascado: motores parados. Da marcha atrás.',
  },
  overridden: 'Autopiloto en pausa. Pilotas tú.',
  sendBoat: {
    action: 'Enviar barco',
    title: 'Enviar el barco a {{name}}',
    summary:
      'El barco recorre {{distance}} en línea recta. Comprueba que el camino esté libre.',
    bait: 'Soltar el cebo al llegar',
    noRelease: 'No',
    returnAfter: 'Volver después',
    confirm: 'Enviar',
  },
  hoppers: {
    single: 'Cebo',
    left: 'Cebo I',
    right: 'Cebo D',
    numbered: 'Cebo {{number}}',
  },
  return: {
    action: 'Volver',
    accessibilityLabel: 'Volver a la base',
    title: 'Revisa el camino de vuelta',
    gaps: 'Parte de la ida no se grabó, así que el barco la cruzará en línea recta.',
    simplified:
      'La ida tiene más giros de los que el barco puede guardar, así que recortará algunos.',
    confirm: 'Volver por aquí ({{distance}})',
  },
  home: {
    message:
      'El barco está a {{distance}} de la base. ¿Has cambiado de puesto?',
    move: 'Fijar la base aquí',
    keep: 'Mantener la base',
    moveToLaunch: 'Fijar la base en la salida',
  },
  openBoatCheck: 'Abrir la revisión del barco',
  noFix: 'Esperando el GPS',
  releases: {
    released: 'El cebo se ha soltado.',
    refused: 'El barco se negó a abrir la tolva, así que no se soltó cebo.',
    unconfirmed: 'No se confirmó la suelta del cebo. Revisa la tolva.',
    partial:
      'Sueltas de cebo confirmadas: {{number}} de {{total}}. Revisa las tolvas.',
  },
  missedPasses: {
    title: 'Repetir las pasadas que faltan',
    summary:
      'El barco sigue este recorrido de {{distance}} y lo graba. Comprueba que el camino esté libre.',
  },
};
