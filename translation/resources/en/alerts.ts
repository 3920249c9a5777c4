export const alerts = {
  acknowledge: 'OK',
  queued: 'More alerts: {{number}}',
  lowBattery: {
    boat: '{{name}} battery is down to {{percentage}}%. Bring the boat back.',
    sonar: '{{name}} battery is down to {{percentage}}%.',
  },
};
