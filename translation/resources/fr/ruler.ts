import type {Translation} from '../en';

export const ruler: Translation['ruler'] = {
  title: 'Règle',
  measureFromHere: 'Mesurer à partir d’ici',
  measureToSpot: 'Règle et coupe',
  hint: 'Faites glisser B sur l’eau, ou touchez l’endroit où la ligne doit finir.',
  end: 'Extrémité {{letter}} de la règle',
  cursor: 'Curseur sur la règle',
  cursorAt: 'Curseur {{length}}',
  swapEnds: 'Inverser A et B',
  moveEnd: 'Placer B sur le viseur',
  chart: 'Coupe de A à B',
  unsurveyed: 'Non sondé',
  estimatedDepth: 'Env. {{depth}}',
};
