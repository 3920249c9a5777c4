import type {Translation} from '../en';

export const alerts: Translation['alerts'] = {
  acknowledge: 'Vale',
  queued: 'Más avisos: {{number}}',
  lowBattery: {
    boat: 'La batería de {{name}} ha bajado al {{percentage}}\u00A0%. Trae el barco de vuelta.',
    sonar: 'La batería de {{name}} ha bajado al {{percentage}}\u00A0%.',
  },
};
