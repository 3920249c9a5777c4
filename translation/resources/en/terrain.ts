export const terrain = {
  title: '3D view',
  loading: 'Drawing the 3D view…',
  hint: 'Tap the bottom to read its depth',
  partial: 'Scans far from this water are not shown',
  land: 'Dry land',
  reset: 'Show the whole water',
  readCentre: 'Read the depth in the middle',
  panMode: 'Move instead of turning',
  orbit: {
    left: 'Turn clockwise',
    right: 'Turn anticlockwise',
    up: 'Look more from the side',
    down: 'Look more from above',
  },
  pan: {
    left: 'Move left',
    right: 'Move right',
    up: 'Move forward',
    down: 'Move back',
  },
  exaggeration: {
    less: 'Stretch depths less',
    more: 'Stretch depths more',
    value: 'Depths are stretched by a factor of {{factor}}',
  },
  empty: {
    title: 'No depths to show',
    message:
      'Record or import a scan with GPS positions to see this water in 3D.',
  },
  failed: {
    title: 'The 3D view could not be drawn',
    message: 'Your scans are unchanged.',
  },
  pings: {
    title: 'Echoes recorded here',
    show: 'See the echo',
    searching: 'Looking for echoes…',
    none: 'None recorded within {{distance}}',
    distance: '{{distance}} away',
    unreadable: 'Not every scan could be read',
  },
  nearestSites: 'Showing the nearest {{shown}} of {{total}} swims',
};
