import type {Translation} from '../en';

export const casting: Translation['casting'] = {
  rangeError: 'Introduce un valor de {{min}} a {{max}}.',
  settings: {
    distance: 'Distancia',
    speed: 'Velocidad',
    wrapLength: 'Longitud de vuelta',
    wrapLengthField: 'Distancia entre las picas ({{unit}})',
    wrapLengthHint: 'Suele ser el largo de una caña: 12\u00A0ft o 3,66\u00A0m.',
  },
  origin: 'Medir desde',
  from: {
    launchSite: 'Del puesto',
    home: 'Desde la base',
    phone: 'Desde aquí',
  },
  wraps: 'Vueltas',
  bearing: 'Rumbo',
  aim: {
    title: 'Apuntar',
    onTarget: 'Alineado',
    turnLeft: '{{degrees}}° a la izquierda',
    turnRight: '{{degrees}}° a la derecha',
    atSpot: 'En el punto',
    noPosition: 'Sin posición',
    starting: 'Buscando el norte…',
    northUp: 'Norte arriba',
  },
  notices: {
    allow: 'Permitir ubicación',
    locationDenied:
      'Permite la ubicación para medir desde aquí o elige un puesto en el mapa.',
    compassDenied: 'La brújula necesita tu ubicación para encontrar el norte.',
    noFix:
      'Esperando el GPS del móvil. Sal a cielo abierto o elige un puesto en el mapa.',
    inaccurateFix: 'GPS débil: tu posición puede desviarse {{accuracy}}.',
    unavailable: 'Tu móvil no da lecturas de brújula. Usa una brújula de mano.',
    uncalibrated:
      'Calibra la brújula: mueve el móvil en forma de ocho, lejos del metal.',
  },
  add: {
    action: 'Por vueltas',
    title: 'Añadir punto por vueltas',
    wrapsError: 'Introduce más de 0, hasta {{max}}.',
    bearingHint: 'Grados, norte verdadero',
    useHeading: 'Usar la brújula: {{bearing}}',
    depthField: 'Profundidad ({{unit}}), si la sabes',
    next: 'Siguiente',
  },
  move: {
    action: 'Mover punto',
    hint: 'Arrastra el marcador o toca su nuevo sitio.',
    distance: 'A {{distance}} de donde estaba',
    useMapDepth: 'Profundidad del mapa',
  },
};
