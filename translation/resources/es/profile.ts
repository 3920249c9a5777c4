import type {Translation} from '../en';

export const profile: Translation['profile'] = {
  title: 'Perfil de profundidad',
  chart: 'Perfil de profundidad',
  noDepths: 'La sonda no encontró el fondo en este sondeo.',
  unreadable:
    'No se pudo leer este sondeo. Reinténtalo o restaura una copia de seguridad.',
  stepBack: 'Retroceder el cursor',
  stepForward: 'Avanzar el cursor',
  distance: 'Distancia',
  time: 'Tiempo',
  temperature: 'Agua',
  noPosition: 'Un punto necesita una posición GPS y este pulso no la tiene.',
  noDepth: 'Sin fondo',
  compare: {
    title: 'Comparar',
    chart: 'Perfiles de profundidad de los dos sondeos',
    cursorAt: {
      distanceM: 'A {{value}} del inicio',
      timeMs: '{{value}} desde el inicio de los sondeos',
      frameIndex: 'En el pulso {{value}}',
    },
    meanDifference: 'Diferencia media',
    secondDeeper: 'B es {{depth}} más profundo',
    secondShallower: 'B es {{depth}} menos profundo',
    sameDepth: 'Misma profundidad',
    noOverlap: 'Nada que comparar',
    reverse: 'Invertir B',
    reverseHint: 'Para una línea que recorriste en sentido contrario.',
    byTime: 'Se muestra por tiempo porque un sondeo no tiene recorrido GPS.',
    byPing:
      'Se muestra pulso a pulso porque los sondeos no comparten recorrido ni tiempos.',
    levelCorrected:
      'Las profundidades están corregidas al nivel habitual del agua.',
  },
};
