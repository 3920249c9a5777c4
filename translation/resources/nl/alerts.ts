import type {Translation} from '../en';

export const alerts: Translation['alerts'] = {
  acknowledge: 'OK',
  queued: 'Meer meldingen: {{number}}',
  lowBattery: {
    boat: 'De accu van {{name}} heeft nog maar {{percentage}}%. Haal de boot terug.',
    sonar: 'De accu van {{name}} heeft nog maar {{percentage}}%.',
  },
};
