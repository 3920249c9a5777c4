import type {Translation} from '../en';

export const boatCheck: Translation['boatCheck'] = {
  title: 'Revisión del barco',
  open: 'Revisar el barco',
  verdicts: {
    checking: {
      title: 'Revisando el barco…',
      message: 'Leadline está leyendo sus ajustes. Tarda unos segundos.',
    },
    unreadable: {
      title: 'No se pueden leer los ajustes',
      message:
        'Hasta entonces no se puede manejar el barco. Leadline sigue intentándolo: acércate y cierra otras apps conectadas al barco.',
    },
    disconnected: {
      title: 'Sin revisar',
      message: 'Leadline revisa el barco en cada conexión.',
    },
    driving: {
      title: 'No está listo para navegar',
      message:
        'El joystick y los trayectos están bloqueados hasta corregirlo. Parar y Volver siguen funcionando.',
    },
    trips: {
      title: 'No está listo para trayectos',
      message:
        'Los trayectos están bloqueados hasta corregirlo. El joystick, Parar y Volver, no.',
    },
    nothing: {
      title: 'Casi listo',
      message: 'Lo que queda aún podría estropearte la jornada.',
    },
    rebootPending: {
      title: 'Falta reiniciar',
      message: 'La corrección no termina hasta que el barco se reinicie.',
    },
    passed: {
      title: 'Todo en orden',
      message: 'Leadline no ha encontrado nada que corregir en los ajustes.',
    },
  },
  groups: {
    driving: 'Antes de navegar',
    trips: 'Antes de un trayecto',
    nothing: 'Recomendado',
  },
  actions: {
    packType: 'Elegir el tipo',
    packCapacity: 'Indicar la capacidad',
    outputs: 'Cambiar salidas',
  },
  needsHardware: 'Revisar en el barco',
  correct_one: 'Corregir {{count}} problema',
  correct_other: 'Corregir {{count}} problemas',
  rebootHint: 'El barco se reinicia: tenlo en la orilla.',
  progress: {
    title: 'Corrigiendo el barco',
    message: 'Déjalo encendido y quédate cerca.',
    stages: {
      write: 'Cambiando los ajustes',
      reboot: 'Reiniciando el barco',
      reconnect: 'Esperando la reconexión',
      verify: 'Comprobando el resultado',
    },
  },
  outcomes: {
    corrected: {
      title: 'Corregido',
      message: 'El barco ha confirmado sus nuevos ajustes.',
    },
    rebootPostponed: {
      title: 'El barco no se ha reiniciado',
      message:
        'Leadline solo lo reinicia parado en la base. Tráelo y vuelve a corregir, o apágalo y enciéndelo.',
    },
    refused: {
      title: 'El barco no lo ha aceptado todo',
      message:
        'Apágalo, enciéndelo y vuelve a intentarlo. Si no basta, puede que el fabricante haya bloqueado los ajustes.',
    },
    interrupted: {
      title: 'La corrección se ha interrumpido',
      message:
        'El barco dejó de responder y puede que algunos ajustes sigan igual. Acércate y vuelve a corregir.',
    },
    notReconnected: {
      title: 'La corrección no está confirmada',
      message: 'El barco no ha respondido desde el reinicio.',
    },
  },
  failsafe: {
    title: 'Si se corta la conexión',
    hint: 'También si Leadline se cierra o el móvil se queda sin batería.',
    action: 'El barco vuelve por donde fue o, si no puede, se para',
  },
  joystick: {
    locked: 'Revisa el barco',
    checking: 'Revisando…',
    label: 'El joystick está bloqueado. Abrir la revisión del barco',
  },
  problems: {
    groundStationId: {
      title: 'El barco obedece a otro mando',
      message:
        'Ignora el joystick de este móvil y no notaría si se cortara la conexión.',
    },
    linkFailsafeOff: {
      title: 'El barco podría escaparse',
      message:
        'Si se corta la conexión, sigue con los motores en marcha y no puedes pararlo.',
    },
    linkFailsafeSlow: {
      title: 'El barco se para demasiado tarde',
      message:
        'Si se corta la conexión, sigue varios segundos antes de reaccionar.',
    },
    joystickIgnored: {
      title: 'El joystick no haría nada',
      message: 'El barco está ajustado para ignorar el manejo desde un móvil.',
    },
    radioFailsafeWithoutReceiver: {
      title: 'Los trayectos se interrumpirían',
      message:
        'El barco espera una emisora y no recibe ninguna, así que cortaría cada trayecto.',
    },
    missionRestarts: {
      title: 'Un trayecto en pausa empezaría de nuevo',
      message:
        'Tras una pausa, el barco volvería al primer waypoint y podría soltar el cebo dos veces.',
    },
    radioFailsafeOff: {
      title: 'La pérdida de la emisora pasa inadvertida',
      message:
        'Si tu emisora queda fuera de alcance o sin batería, el barco sigue.',
    },
    failsafeReturnsStraight: {
      title: 'Volvería atravesando las islas',
      message:
        'Si se corta la conexión, el barco vuelve en línea recta y no por donde fue.',
    },
    failsafeDoesNotReturn: {
      title: 'No volvería por sí solo',
      message:
        'Si se corta la conexión, el barco se queda en el agua en vez de volver por donde fue.',
    },
    poweredAfterMission: {
      title: 'Los motores siguen en marcha tras un trayecto',
      message:
        'Las hélices podrían girar sobre tu punto o mientras sacas el barco.',
    },
    frameNotBoat: {
      title: 'Está configurado como un coche',
      message:
        'El autopiloto conduce como en tierra y no cuenta con la deriva.',
    },
    batteryMonitorOff: {
      title: 'La batería no se mide',
      message:
        'Podría agotarse en el agua sin aviso, así que el barco no hará trayectos.',
    },
    packTypeUnknown: {
      title: '¿Qué batería lleva el barco?',
      message:
        'Sin su tipo, el barco no sabe cuándo está casi agotada y debe volver.',
    },
    packCapacityUnknown: {
      title: '¿Qué capacidad tiene la batería?',
      message:
        'El barco descuenta desde un valor de fábrica, así que el porcentaje puede ser erróneo.',
    },
    packCapacityMismatch: {
      title: 'El porcentaje de batería es erróneo',
      message:
        'El barco cuenta con una capacidad distinta de la que indicaste.',
    },
    batteryFailsafeOff: {
      title: 'Sin batería se quedaría tirado',
      message:
        'El barco no da la vuelta a tiempo cuando le queda poca batería.',
    },
    sounderOff: {
      title: 'La sonda no se usa',
      message: 'Hay una sonda a bordo, pero el autopiloto no la lee.',
    },
    sounderOrientation: {
      title: 'No verías la profundidad',
      message: 'El barco no sabe que su sonda apunta hacia abajo.',
    },
    sounderRange: {
      title: 'Faltarían las zonas profundas',
      message:
        'El barco descarta las profundidades mayores, lo que deja huecos en tu mapa.',
    },
    sounderSilent: {
      title: 'La sonda no responde',
      message:
        'Hasta que responda no se pueden armar los motores. Pon el barco en el agua y revisa la alimentación y el cable de la sonda.',
    },
    hopperOutputIsMotor: {
      title: 'La tolva {{number}} está en la salida equivocada',
      message:
        'Esa salida mueve un motor o el timón. Elige aquella a la que está conectada la tolva.',
    },
    hopperOutputInUse: {
      title: 'La tolva {{number}} no se abriría',
      message:
        'El barco reserva su salida para otra cosa, así que el cebo se quedaría a bordo.',
    },
    hopperClosedPosition: {
      title: 'La tolva {{number}} podría no cerrar del todo',
      message:
        'El barco no ha guardado la posición de cierre que fijaste y podría perder cebo por el camino.',
    },
    lightRelayOff: {
      title: 'Las luces no se encenderían',
      message: 'Su interruptor está desactivado en los ajustes del barco.',
    },
    lightRelayUnavailable: {
      title: 'Las luces están en el relé equivocado',
      message:
        'Ese relé no está conectado o tiene otro uso. Elige el que enciende las luces.',
    },
    rebootPending: {
      title: 'El barco necesita reiniciarse',
      message:
        'Hay una corrección guardada que solo funciona tras reiniciar el barco.',
    },
    packTypeMissing: {
      title: 'La carga es desconocida',
      message:
        'El barco solo indica el voltaje. Con el tipo de batería, Leadline sabe cuánto queda.',
    },
    packTypeMismatch: {
      title: 'El tipo de batería no encaja',
      message:
        'El voltaje no es el de la batería que elegiste. ¿Has cambiado la batería?',
    },
  },
  notice: {
    tripsLocked: '{{problem}}. Trayectos bloqueados.',
    action: 'Revisar',
  },
};
