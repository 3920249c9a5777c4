import type {Translation} from '../en';

export const casting: Translation['casting'] = {
  rangeError: 'Gib einen Wert von {{min}} bis {{max}} ein.',
  settings: {
    distance: 'Entfernung',
    speed: 'Tempo',
    wrapLength: 'Wrap-Länge',
    wrapLengthField: 'Abstand der Sticks ({{unit}})',
    wrapLengthHint: 'Meist eine Rutenlänge: 12\u00A0ft oder 3,66\u00A0m.',
  },
};
