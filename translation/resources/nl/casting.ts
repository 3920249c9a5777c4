import type {Translation} from '../en';

export const casting: Translation['casting'] = {
  rangeError: 'Voer een waarde van {{min}} tot {{max}} in.',
  settings: {
    distance: 'Afstand',
    speed: 'Snelheid',
    wrapLength: 'Wraplengte',
    wrapLengthField: 'Afstand tussen de sticks ({{unit}})',
    wrapLengthHint: 'Meestal één hengellengte: 12\u00A0ft of 3,66\u00A0m.',
  },
};
