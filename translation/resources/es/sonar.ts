import type {Translation} from '../en';

export const sonar: Translation['sonar'] = {
  echogram: 'Imagen de la sonda',
  bottomProfile: 'Perfil del fondo',
  depth: 'Profundidad {{depth}}',
  noDepth: 'Sin lectura de profundidad',
  temperature: 'Temperatura del agua {{temperature}}',
  speed: 'Velocidad {{speed}}',
  noBottom: 'Buscando el fondo',
  record: 'Grabar',
  stopRecording: 'Detener grabación',
  pause: 'Pausar la imagen',
  resume: 'Volver al directo',
  paused: 'En pausa',
  pausedHint: 'Toca para marcar un punto',
  earlier: 'Ver antes',
  later: 'Ver después',
  saveSpot: 'Marcar punto',
  savePausedSpot: 'Marcar punto en el indicador',
  noPingPosition: 'En ese momento no había posición GPS.',
  captions: {
    record: 'Grabar',
    pause: 'Pausar',
    resume: 'Directo',
    saveSpot: 'Punto',
    earlier: 'Antes',
    later: 'Después',
  },
  states: {
    noSignal: 'Sin señal de la sonda',
    waiting: 'No hay lecturas. ¿Está la sonda en el agua?',
  },
  display: {
    title: 'Pantalla',
    palette: 'Colores',
    palettes: {
      classic: 'Clásico',
      day: 'Día',
      night: 'Noche',
      greyscale: 'Gris',
    },
    nightPalette: 'El tema de noche mantiene la imagen en rojo tenue.',
    gain: 'Sensibilidad',
    noiseFilter: 'Filtro de ruido',
    percent: '{{value}}\u00A0%',
    range: 'Escala',
    rangeValue: '{{top}}–{{bottom}}',
    auto: 'Auto',
    autoRange: 'Escala automática',
    zoomIn: 'Acercar',
    zoomOut: 'Alejar',
    shallower: 'Ver menos profundidad',
    deeper: 'Ver más profundidad',
    fishIcons: 'Iconos de peces',
  },
  recording: {
    noPosition:
      'Grabando sin posición GPS. Estas profundidades no saldrán en el mapa.',
    saved: 'Sondeo guardado',
    play: 'Reproducir',
    tooShort: 'El sondeo era demasiado corto y no se ha guardado.',
    disconnected: 'La sonda se ha desconectado. Lo grabado está guardado.',
    diskFull:
      'El almacenamiento del móvil está lleno. Lo grabado está guardado.',
    diskFullDiscarded:
      'El almacenamiento del móvil está lleno. Libera espacio para grabar.',
    writeFailed:
      'La grabación se detuvo por un error de almacenamiento. Lo grabado está guardado.',
    writeFailedDiscarded: 'No se pudo guardar el sondeo. Vuelve a intentarlo.',
    deferred:
      'No se pudo terminar el sondeo. Libera espacio y reinicia Leadline para recuperarlo.',
    recovered_one:
      'Se ha recuperado un sondeo interrumpido. Está en el Diario.',
    recovered_other:
      'Se han recuperado {{count}} sondeos interrumpidos. Están en el Diario.',
  },
};
