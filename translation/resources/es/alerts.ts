import type {Translation} from '../en';

export const alerts: Translation['alerts'] = {
  acknowledge: 'Vale',
  queued: 'Más avisos: {{number}}',
  lowBattery: {
    boat: 'La batería de {{name}} ha bajado al {{percentage}}\u00A0%. Trae el barco de vuelta.',
    sonar: 'La batería de {{name}} ha bajado al {{percentage}}\u00A0%.',
  },
  recording: {
    noPosition: 'Grabando sin GPS: estas profundidades no saldrán en el mapa.',
    diskFull: 'Almacenamiento lleno. Grabación detenida, sondeo guardado.',
    diskFullDiscarded:
      'El almacenamiento del móvil está lleno. Libera espacio para grabar.',
    writeFailed:
      'La grabación se detuvo por un error de almacenamiento. Lo grabado está guardado.',
    writeFailedDiscarded: 'No se pudo guardar el sondeo. Vuelve a intentarlo.',
    deferred:
      'No se pudo terminar el sondeo. Libera espacio y reinicia Leadline para recuperarlo.',
  },
  failsafe: {
    link: 'Failsafe: el barco perdió la conexión.',
    radio: 'Failsafe: el barco no recibe la emisora.',
    battery: 'Failsafe: la batería del barco está baja.',
    gps: 'Failsafe: posición perdida. Pilota a mano.',
    fence: 'Failsafe: el barco cruzó su cerca virtual.',
  },
  noFix: 'El barco no tiene una posición GPS fiable.',
  missedPasses_one: '{{count}} de {{total}} pasadas no se grabó por completo.',
  missedPasses_other:
    '{{count}} de {{total}} pasadas no se grabaron por completo.',
  runMissedPasses: 'Repetir',
  hazardAhead: {
    land: 'El barco va hacia tierra.',
    shallow: 'El barco va hacia un bajío.',
    exclusionZone: 'El barco va hacia una zona prohibida.',
    exclusionLine: 'El barco está a punto de cruzar una línea.',
    suspectedLand:
      'Las profundidades sugieren tierra o un bajío delante del barco.',
  },
  linkLost: {
    trip: '{{name}} ha dejado de responder.',
    recording: '{{name}} ha dejado de responder durante la grabación.',
  },
  linkRestored:
    '{{name}} vuelve a estar conectado tras {{duration}} sin contacto.',
  shallowWater: 'Poca profundidad: menos de {{depth}}.',
  depthLimit:
    'El barco oculta las profundidades de más de {{depth}}. Sube su límite para cartografiar aquí.',
};
