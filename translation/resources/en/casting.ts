export const casting = {
  rangeError: 'Enter a value from {{min}} to {{max}}.',
  settings: {
    distance: 'Distance',
    speed: 'Speed',
    wrapLength: 'Wrap length',
    wrapLengthField: 'Distance between the sticks ({{unit}})',
    wrapLengthHint: 'Usually one rod length: 12\u00A0ft, or 3.66\u00A0m.',
  },
  origin: 'Measure from',
  from: {
    launchSite: 'From swim',
    home: 'From Home',
    phone: 'From here',
  },
  wraps: 'Wraps',
  bearing: 'Bearing',
  aim: {
    title: 'Aim',
    onTarget: 'On target',
    turnLeft: 'Turn left {{degrees}}°',
    turnRight: 'Turn right {{degrees}}°',
    atSpot: 'At the spot',
    noPosition: 'No position',
    starting: 'Finding north…',
    northUp: 'North is up',
  },
  notices: {
    allow: 'Allow location',
    locationDenied:
      'Allow location to measure from where you stand, or choose a swim on the map.',
    compassDenied: 'The compass needs your location to find true north.',
    noFix:
      'Waiting for your phone’s GPS. Move into the open, or choose a swim on the map.',
    inaccurateFix: 'Weak GPS: your position may be {{accuracy}} out.',
    unavailable:
      'Your phone gives no compass reading. Use a hand compass for the bearing.',
    uncalibrated:
      'Calibrate the compass: move your phone in a figure of eight, away from metal.',
  },
  add: {
    action: 'By wraps',
    title: 'Add a spot by wraps',
    wrapsError: 'Enter more than 0, up to {{max}}.',
    bearingHint: 'Degrees from true north',
    useHeading: 'Use where I point: {{bearing}}',
    depthField: 'Depth ({{unit}}), if you know it',
    next: 'Next',
  },
  move: {
    action: 'Move spot',
    hint: 'Drag the pin, or tap where it belongs.',
    distance: '{{distance}} from where it was',
    useMapDepth: 'Take the depth from the map',
  },
};
