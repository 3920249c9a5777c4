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
};
