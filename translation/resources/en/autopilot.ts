export const autopilot = {
  go: 'Go',
  startSurvey: 'Start survey',
  pause: 'Pause autopilot',
  resume: 'Resume autopilot',
  stop: 'Stop',
  stopping: 'Stopping…',
  reconnect: 'Reconnect',
  blockers: {
    noBoat: 'Connect a boat first.',
    unsupported: 'This boat has no Autopilot.',
    locked: 'Autopilot is locked on this boat.',
    missionActive: 'Autopilot is already on. Stop it first.',
    noFix: 'The boat has no GPS fix yet.',
    batteryUnknown:
      'The boat has not reported its battery level. Check its battery monitor.',
    voltageOnly:
      'The boat reports only volts. Choose its battery type in the Boat check.',
    lowBattery: 'The boat needs more than 20% battery.',
    notArmed: 'The motors are not armed.',
    noHome: 'Set Home first.',
    atHome: 'The boat is already at Home.',
    noSonar: 'A survey needs a connected sonar.',
    unsafeSettings:
      'The boat’s settings are not safe for a trip. Correct them in the Boat check.',
    homeUnconfirmed: 'First say whether Home has moved.',
    offPath:
      'The boat has left its path, so it cannot resume safely. Tap Stop and start a new trip.',
    outOfRange: 'The battery would not bring the boat back from this trip.',
    noValidPlan: 'The path has just changed. Check it and try again.',
  },
  titles: {
    route: 'Following {{name}}',
    sendBoat: 'Going to {{name}}',
    comingBack: 'Coming back',
    return: 'Returning to Home',
    survey: 'Surveying',
    unknown: 'Autopilot running',
    starting: 'Starting autopilot…',
    checking: 'Checking the boat…',
    paused: 'Autopilot paused',
    stopping: 'Stopping the boat…',
    maneuvers: {
      return: 'The boat is coming back by itself',
      positionHold: 'The boat is holding its position with the motors',
      other: 'The boat is steering itself',
    },
    goingOut: 'On the way out',
  },
  progress: 'Autopilot progress',
  distanceLeft: '{{distance}} left',
  distanceAndTimeLeft: '{{distance}} · {{time}} left',
  lost: {
    failsafe: 'Connection lost — boat follows its failsafe',
    noFailsafe: 'Connection lost — the boat has no failsafe and keeps going',
    unknownFailsafe: 'Connection lost — the boat may still be moving',
    lastSeen: 'Last seen {{distance}} from Home, bearing {{bearing}}',
    stopUndelivered:
      'The boat has not confirmed Stop. Stop is sent as soon as the connection is back.',
    dismiss: 'Hide',
    dismissTitle: 'Hide the autopilot bar?',
    dismissMessage:
      'This does not stop the boat. If it is still under way when you reconnect, the bar comes back.',
    notConnected: '{{name}} is not connected, and may still be moving',
    actions: {
      continue: 'It carries on with its trip.',
      stop: 'It is set to drift with its motors off.',
      return: 'It is set to come back by itself.',
      positionHold: 'It is set to hold its position.',
    },
    stopNeedsLink: 'The boat has not confirmed Stop. Reconnect to send it.',
  },
  outcomes: {
    arrived: 'The boat has arrived.',
    arrivedAt: 'The boat has arrived at {{name}}.',
    returned: 'The boat is back.',
    surveyed: 'Survey finished.',
    stopped: 'Autopilot stopped.',
    interrupted:
      'Autopilot is off, and the boat did not report finishing the trip. Check where it is.',
    awayFromHome: 'The trip has ended, and the boat is {{distance}} from Home.',
    finished: 'The trip has ended. Check where the boat is.',
    stuck: 'The boat may be stuck, so its motors were stopped. Try reversing.',
  },
  overridden: 'Autopilot paused. You are steering.',
  sendBoat: {
    action: 'Send boat',
    bait: 'Release bait on arrival',
    returnAfter: 'Come back afterwards',
    confirm: 'Send',
    here: 'Send here',
  },
  hoppers: {
    single: 'Bait',
    left: 'Bait L',
    right: 'Bait R',
    numbered: 'Bait {{number}}',
    none: 'No bait',
    both: 'Both',
    all: 'All',
  },
  return: {
    action: 'Return',
    accessibilityLabel: 'Return to Home',
    title: 'Check the way back',
    gaps: 'Part of the way out was not recorded, so the boat will cross it in a straight line.',
    simplified:
      'The way out has more turns than the boat can store, so it will cut some corners.',
    confirm: 'Return this way',
    obstructed:
      'The map shows no free way to Home. This retraces the way out, so check it first.',
    unchecked:
      'This retraces the way out and may cross a no-go area or a line, so check it first.',
  },
  home: {
    message: 'The boat is {{distance}} from Home. Have you changed swim?',
    move: 'Set Home here',
    keep: 'Keep Home',
    moveToLaunch: 'Set Home at the launch',
  },
  openBoatCheck: 'Open Boat check',
  noFix: 'Waiting for GPS',
  releases: {
    released: 'The bait was released.',
    refused: 'The boat refused to open the hopper, so no bait was released.',
    unconfirmed: 'The bait release was not confirmed. Check the hopper.',
    partial:
      'Bait releases confirmed: {{number}} of {{total}}. Check the hoppers.',
  },
  refusals: {
    invalidRoute: 'A route needs 2 to 20 waypoints.',
    tooFar:
      'That is over {{distance}} in one stretch. Check that it is on this water.',
    targetObstructed: 'The marked point is {{where}}.',
    startObstructed:
      'By the map, the boat is {{where}}. Steer it into open water first.',
    homeObstructed: 'Home is {{where}}. Move it into open water.',
    noWay: 'There is no safe way through. The map marks where it is blocked.',
    tooManyWaypoints:
      'The way has more turns than this boat can store. Split it into shorter trips.',
    tooLong:
      'The battery is too low for one pass and the way back. Charge it first.',
    noPasses:
      'This area has no pass that the boat can reach. Mark more open water.',
    invalidOutline:
      'The outline crosses itself or is too small. Mark the corners in order.',
    missingHopper:
      'The marked waypoint opens a hopper that this boat does not have.',
    chartUnavailable:
      'This water’s map could not be read, so the way cannot be checked.',
  },
  obstacles: {
    shoreline: 'on land',
    island: 'on land',
    exclusionZone: 'in a no-go area',
    exclusionLine: 'on a line',
    shallow: 'in water that is too shallow for the boat',
  },
  approach: {
    title: 'Approach point',
    hint: 'To come in from one side, drag the ring on the path or tap the map.',
    set: 'Approach from here',
    remove: 'Remove the approach point',
  },
  preview: {
    open: 'Preview trip',
    planning: 'Finding a way…',
    lengths: '{{out}} out, {{back}} back',
    options: 'Trip options',
    comeBack: 'Come back',
    speed: 'Speed',
    ownSpeed: 'Normal',
    time: 'Time',
    minutes: '≈\u00A0{{minutes}}\u00A0min',
    leastDepth: 'Least depth',
    battery: 'Battery, with return',
    unsurveyed: '{{distance}} not surveyed (dashed). Check that it is clear.',
    suspect:
      '{{distance}} not surveyed (dashed), and the depths nearby suggest land or a shallow.',
    coverage:
      'The passes cover {{percentage}}% of the area. The boat keeps clear of the rest.',
    deferred_one: 'Too long for one trip: {{count}} pass is left for the next.',
    deferred_other:
      'Too long for one trip: {{count}} passes are left for later.',
    refusalMarker: 'Where the trip is blocked',
  },
  arming: {
    title: 'Arm the motors?',
    message:
      'The boat can then move at once. Keep hands and line clear of the propellers.',
    confirm: 'Arm and go',
  },
};
