import type {Translation} from '../en';

export const ruler: Translation['ruler'] = {
  title: 'Lineal',
  measureFromHere: 'Von hier messen',
  measureToSpot: 'Lineal und Querschnitt',
  hint: 'Ziehe B über das Wasser oder tippe dorthin, wo die Linie enden soll.',
  end: 'Ende {{letter}} des Lineals',
  cursor: 'Cursor auf dem Lineal',
  cursorAt: 'Cursor {{length}}',
  swapEnds: 'A und B tauschen',
  moveEnd: 'B zum Fadenkreuz verschieben',
  chart: 'Querschnitt von A nach B',
  unsurveyed: 'Unvermessen',
  estimatedDepth: 'Etwa {{depth}}',
};
