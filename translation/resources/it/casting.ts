import type {Translation} from '../en';

export const casting: Translation['casting'] = {
  rangeError: 'Inserisci un valore da {{min}} a {{max}}.',
  settings: {
    distance: 'Distanza',
    speed: 'Velocità',
    wrapLength: 'Lunghezza del giro',
    wrapLengthField: 'Distanza tra i picchetti ({{unit}})',
    wrapLengthHint:
      'Di solito la lunghezza di una canna: 12\u00A0ft, cioè 3,66\u00A0m.',
  },
};
