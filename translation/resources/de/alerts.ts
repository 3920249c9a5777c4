import type {Translation} from '../en';

export const alerts: Translation['alerts'] = {
  acknowledge: 'OK',
  queued: 'Weitere Warnungen: {{number}}',
  lowBattery: {
    boat: 'Der Akku von {{name}} hat nur noch {{percentage}}\u00A0%. Hol das Boot zurück.',
    sonar: 'Der Akku von {{name}} hat nur noch {{percentage}}\u00A0%.',
  },
};
