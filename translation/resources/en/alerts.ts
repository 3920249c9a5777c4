export const alerts = {
  acknowledge: 'OK',
  queued: 'More alerts: {{number}}',
  lowBattery: {
    boat: '{{name}} battery is down to {{percentage}}%. Bring the boat back.',
    sonar: '{{name}} battery is down to {{percentage}}%.',
  },
  recording: {
    noPosition: 'Recording without GPS: these depths will not be mapped.',
    diskFull: 'Storage full. Recording has stopped; the scan is saved.',
    diskFullDiscarded:
      'Your phone’s storage is full. Free up some space to record.',
    writeFailed:
      'Recording stopped after a storage error. The scan so far is saved.',
    writeFailedDiscarded: 'The scan could not be stored. Try again.',
    deferred:
      'The scan could not be finished. Free up some storage and restart Leadline to recover it.',
  },
  failsafe: {
    link: 'Failsafe: the boat lost the connection.',
    radio: 'Failsafe: the boat lost its handset.',
    battery: 'Failsafe: the boat’s battery is low.',
    gps: 'Failsafe: the boat lost its position. Steer it by hand.',
    fence: 'Failsafe: the boat crossed its fence.',
  },
  noFix: 'The boat has no reliable GPS position.',
  missedPasses_one: '{{count}} of {{total}} passes was not fully recorded.',
  missedPasses_other: '{{count}} of {{total}} passes were not fully recorded.',
  runMissedPasses: 'Run again',
  hazardAhead: {
    land: 'The boat is heading for land.',
    shallow: 'The boat is heading for a shallow.',
    exclusionZone: 'The boat is heading for a no-go area.',
    exclusionLine: 'The boat is about to cross a line.',
    suspectedLand: 'The depths suggest land or a shallow ahead of the boat.',
  },
  linkLost: {
    trip: '{{name}} has stopped answering.',
    recording: '{{name}} has stopped answering during the recording.',
  },
  linkRestored:
    '{{name}} is connected again after {{duration}} without contact.',
  shallowWater: 'Shallow water: less than {{depth}}.',
  depthLimit:
    'The boat hides depths over {{depth}}. Raise its depth limit to map this water.',
};
