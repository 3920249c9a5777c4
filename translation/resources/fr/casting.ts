import type {Translation} from '../en';

export const casting: Translation['casting'] = {
  rangeError: 'Saisissez une valeur de {{min}} à {{max}}.',
  settings: {
    distance: 'Distance',
    speed: 'Vitesse',
    wrapLength: 'Longueur d’un tour',
    wrapLengthField: 'Écart entre les piquets ({{unit}})',
    wrapLengthHint:
      'En général une longueur de canne\u00A0: 12\u00A0ft, soit 3,66\u00A0m.',
  },
};
