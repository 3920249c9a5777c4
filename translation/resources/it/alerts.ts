import type {Translation} from '../en';

export const alerts: Translation['alerts'] = {
  acknowledge: 'OK',
  queued: 'Altri avvisi: {{number}}',
  lowBattery: {
    boat: 'Batteria di {{name}} in esaurimento: {{percentage}}%. Fai rientrare il barchino.',
    sonar: 'Batteria di {{name}} in esaurimento: {{percentage}}%.',
  },
};
