import type {Translation} from '../en';

export const alerts: Translation['alerts'] = {
  acknowledge: 'OK',
  queued: 'Autres alertes\u00A0: {{number}}',
  lowBattery: {
    boat: 'La batterie de {{name}} n’est plus qu’à {{percentage}}\u00A0%. Ramenez le bateau.',
    sonar: 'La batterie de {{name}} n’est plus qu’à {{percentage}}\u00A0%.',
  },
};
