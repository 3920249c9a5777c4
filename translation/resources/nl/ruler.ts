import type {Translation} from '../en';

export const ruler: Translation['ruler'] = {
  title: 'Liniaal',
  measureFromHere: 'Vanaf hier meten',
  measureToSpot: 'Liniaal en doorsnede',
  hint: 'Sleep B over het water of tik waar de lijn moet eindigen.',
  end: 'Uiteinde {{letter}} van de liniaal',
  cursor: 'Cursor op de liniaal',
  cursorAt: 'Cursor {{length}}',
  swapEnds: 'A en B omwisselen',
  moveEnd: 'B naar het richtkruis verplaatsen',
  chart: 'Doorsnede van A naar B',
  unsurveyed: 'Niet gemeten',
  estimatedDepth: 'Ca. {{depth}}',
};
