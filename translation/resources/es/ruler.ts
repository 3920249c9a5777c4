import type {Translation} from '../en';

export const ruler: Translation['ruler'] = {
  title: 'Regla',
  measureFromHere: 'Medir desde aquí',
  measureToSpot: 'Regla y sección',
  hint: 'Arrastra B por el agua o toca donde debe acabar la línea.',
  end: 'Extremo {{letter}} de la regla',
  cursor: 'Cursor en la regla',
  cursorAt: 'Cursor {{length}}',
  swapEnds: 'Intercambiar A y B',
  moveEnd: 'Mover B a la mira',
  chart: 'Sección de A a B',
  unsurveyed: 'Sin mapear',
  estimatedDepth: 'Unos {{depth}}',
};
