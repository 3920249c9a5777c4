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
    notArmed: 'Los motores no están armados.',
    noHome: 'Fija primero la base.',
    atHome: 'El barco ya está en la base.',
    noSonar: 'Para mapear hace falta una sonda conectada.',
    unsafeSettings:
      'Los ajustes del barco no son seguros para un trayecto. Corrígelos en la revisión del barco.',
    homeUnconfirmed: 'Indica primero si la base ha cambiado.',
    offPath:
      'El barco se ha salido del recorrido y no puede seguir con seguridad. Toca Parar e inicia otro trayecto.',
    outOfRange: 'La batería no alcanzaría para volver de este trayecto.',
    noValidPlan:
      'El recorrido acaba de cambiar. Revísalo y vuelve a intentarlo.',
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
    goingOut: 'De camino',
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
      'El barco no ha confirmado la orden de parar. La orden se enviará al reconectar.',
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
    bait: 'Soltar el cebo al llegar',
    returnAfter: 'Volver después',
    confirm: 'Enviar',
    here: 'Enviar aquí',
  },
  hoppers: {
    single: 'Cebo',
    left: 'Cebo izq.',
    right: 'Cebo der.',
    numbered: 'Cebo {{number}}',
    none: 'Sin cebo',
    both: 'Ambos',
    all: 'Todos',
  },
  return: {
    action: 'Volver',
    accessibilityLabel: 'Volver a la base',
    title: 'Revisa el camino de vuelta',
    gaps: 'Parte de la ida no se grabó, así que el barco la cruzará en línea recta.',
    simplified:
      'La ida tiene más giros de los que el barco puede guardar, así que recortará algunos.',
    confirm: 'Volver por aquí',
    obstructed:
      'El mapa no muestra un camino libre a la base. Este repite la ida, así que revísalo antes.',
    unchecked:
      'El barco desanda la ida y puede cruzar una zona prohibida o una línea. Compruébalo antes.',
  },
  home: {
    message:
      'El barco está a {{distance}} de la base. ¿Has cambiado de puesto?',
    move: 'Fijar la base aquí',
    keep: 'Mantener la base',
    moveToLaunch: 'Base en el lugar de salida',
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
  refusals: {
    invalidRoute: 'Una ruta necesita de 2 a 20 waypoints.',
    tooFar:
      'Son más de {{distance}} en un solo tramo. Comprueba que esté en este lago.',
    targetObstructed: 'El punto marcado está {{where}}.',
    startObstructed:
      'Según el mapa, el barco está {{where}}. Llévalo primero a aguas abiertas.',
    homeObstructed: 'La base está {{where}}. Muévela a aguas abiertas.',
    noWay: 'No hay un paso seguro. El mapa marca dónde está bloqueado.',
    tooManyWaypoints:
      'El recorrido tiene más giros de los que el barco puede guardar. Divídelo en trayectos más cortos.',
    tooLong:
      'La batería no alcanza para una pasada y la vuelta. Cárgala primero.',
    noPasses:
      'El barco no puede alcanzar ninguna pasada aquí. Marca más agua abierta.',
    invalidOutline:
      'El contorno se cruza o es demasiado pequeño. Marca los vértices en orden.',
    missingHopper:
      'El waypoint marcado abre una tolva que este barco no tiene.',
    chartUnavailable:
      'No se pudo leer el mapa de este lago, así que no se puede comprobar el camino.',
  },
  obstacles: {
    shoreline: 'en tierra',
    island: 'en tierra',
    exclusionZone: 'en una zona prohibida',
    exclusionLine: 'sobre una línea',
    shallow: 'en aguas demasiado someras para el barco',
  },
  approach: {
    title: 'Punto de entrada',
    hint: 'Para llegar por un lado, arrastra el anillo del recorrido o toca el mapa.',
    set: 'Entrar por aquí',
    remove: 'Quitar el punto de entrada',
  },
  preview: {
    open: 'Ver trayecto',
    planning: 'Buscando un camino…',
    lengths: '{{out}} de ida, {{back}} de vuelta',
    options: 'Opciones del trayecto',
    comeBack: 'Con vuelta',
    speed: 'Velocidad',
    ownSpeed: 'Normal',
    time: 'Tiempo',
    minutes: '≈\u00A0{{minutes}}\u00A0min',
    leastDepth: 'Prof. mínima',
    battery: 'Batería, con vuelta',
    unsurveyed: '{{distance}} sin mapear (a trazos). Comprueba que esté libre.',
    suspect:
      '{{distance}} sin mapear (a trazos); las profundidades cercanas sugieren tierra o un bajío.',
    coverage:
      'Las pasadas cubren el {{percentage}}\u00A0% del área. El barco evita el resto.',
    deferred_one:
      'Demasiado largo para un trayecto: queda {{count}} pasada para después.',
    deferred_other:
      'Demasiado largo para un trayecto: quedan {{count}} pasadas para después.',
    refusalMarker: 'Dónde se bloquea el trayecto',
  },
  arming: {
    title: '¿Armar los motores?',
    message:
      'El barco podrá moverse de inmediato. Aparta las manos y la línea de las hélices.',
    confirm: 'Armar y salir',
  },
};
