export const alerts = {
  acknowledge: 'OK',
  queued: 'More alerts: {{number}}',
  lowBattery: {
    boat: '{{name}} battery is down to {{percentage}}%. Bring the boat back.',
    sonar: '{{name}} battery is down to {{percentage}}%.',
  },
  recording: {
    noPosition:
      'Recording without a GPS position. These depths will not show on the map.',
    diskFull:
      'Your phone’s storage is full, so recording has stopped. The scan so far is saved.',
    diskFullDiscarded:
      'Your phone’s storage is full. Free up some space to record.',
    writeFailed:
      'Recording stopped after a storage error. The scan so far is saved.',
    writeFailedDiscarded: 'The scan could not be stored. Try again.',
    deferred:
      'The scan could not be finished. Free up some storage and restart Leadline to recover it.',
  },
};
