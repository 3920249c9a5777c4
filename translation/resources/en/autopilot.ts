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
    notArmed: 'Arm the motors on Live first.',
    noHome: 'Set Home first.',
    atHome: 'The boat is already at Home.',
    noSonar: 'A survey needs a connected sonar.',
    invalidRoute: 'A route needs 2 to 20 waypoints.',
    tooManyWaypoints: 'That is more waypoints than this boat can store.',
    tooFar: 'That is over 2 km in one stretch. Check that it is on this water.',
    boatMoved: 'The boat has drifted since. Tap Return again.',
    unsafeSettings:
      'The boat’s settings are not safe for a trip. Correct them in the Boat check.',
    homeUnconfirmed: 'First say whether Home has moved.',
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
      'The boat has not confirmed Stop. It goes out as soon as the connection is back.',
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
    stuck:
      'The boat made no headway and may be stuck, so its motors were stopped. Try reversing by hand.',
  },
  overridden: 'Autopilot paused. You are steering.',
  sendBoat: {
    action: 'Send boat',
    title: 'Send boat to {{name}}',
    summary:
      'The boat goes {{distance}} in a straight line. Check that the way is clear.',
    bait: 'Release bait on arrival',
    noRelease: 'No',
    returnAfter: 'Come back afterwards',
    confirm: 'Send',
  },
  hoppers: {
    single: 'Bait',
    left: 'Bait L',
    right: 'Bait R',
    numbered: 'Bait {{number}}',
  },
  return: {
    action: 'Return',
    accessibilityLabel: 'Return to Home',
    title: 'Check the way back',
    gaps: 'Part of the way out was not recorded, so the boat will cross it in a straight line.',
    simplified:
      'The way out has more turns than the boat can store, so it will cut some corners.',
    confirm: 'Return this way ({{distance}})',
  },
  home: {
    message:
      'The boat is {{distance}} from Home. If you have changed swim, set Home to where the boat is now.',
    move: 'Set Home here',
    keep: 'Keep Home',
  },
  openBoatCheck: 'Open Boat check',
  noFix: 'Waiting for a GPS position',
  releases: {
    released: 'The bait was released.',
    refused: 'The boat refused to open the hopper, so no bait was released.',
    unconfirmed: 'The bait release was not confirmed. Check the hopper.',
  },
  missedPasses: {
    title: 'Run the missed passes',
    summary:
      'The boat follows this path for {{distance}} and records it. Check that the way is clear.',
  },
};
