export const boatCheck = {
  title: 'Boat check',
  open: 'Check the boat',
  verdicts: {
    checking: {
      title: 'Checking the boat…',
      message: 'Leadline is reading its settings. That takes a few seconds.',
    },
    unreadable: {
      title: 'The settings could not be read',
      message:
        'Until they are, the boat cannot be driven. Leadline keeps trying: move closer, and close other apps that talk to the boat.',
    },
    disconnected: {
      title: 'Not checked',
      message: 'Leadline checks the boat each time it connects.',
    },
    driving: {
      title: 'Not ready to drive',
      message:
        'The joystick and trips are locked until this is corrected. Stop and Return still work.',
    },
    trips: {
      title: 'Not ready for trips',
      message:
        'Trips are locked until this is corrected. The joystick, Stop and Return are not.',
    },
    nothing: {
      title: 'Almost there',
      message: 'What is left could still spoil a session.',
    },
    rebootPending: {
      title: 'Restart needed',
      message: 'The correction is not finished until the boat has restarted.',
    },
    passed: {
      title: 'All good',
      message: 'Leadline found nothing to correct in the boat’s settings.',
    },
  },
  groups: {
    driving: 'Before you drive',
    trips: 'Before a trip',
    nothing: 'Recommended',
  },
  actions: {
    packType: 'Choose battery type',
    packCapacity: 'Enter battery size',
    outputs: 'Change outputs',
  },
  needsHardware: 'Check on the boat',
  correct_one: 'Correct {{count}} problem',
  correct_other: 'Correct {{count}} problems',
  rebootHint: 'The boat restarts, so have it at the bank.',
  progress: {
    title: 'Correcting the boat',
    message: 'Leave it switched on, and stay close.',
    stages: {
      write: 'Changing its settings',
      reboot: 'Restarting the boat',
      reconnect: 'Waiting for it to reconnect',
      verify: 'Checking the result',
    },
  },
  outcomes: {
    corrected: {
      title: 'Corrected',
      message: 'The boat has confirmed its new settings.',
    },
    rebootPostponed: {
      title: 'The boat has not restarted',
      message:
        'Leadline restarts it only while it lies still at Home. Bring it in and correct again, or switch it off and on.',
    },
    refused: {
      title: 'The boat did not accept everything',
      message:
        'Switch it off and on, then try again. If that fails, its maker may have locked the settings.',
    },
    interrupted: {
      title: 'The correction was interrupted',
      message:
        'The boat stopped answering, so some settings may be unchanged. Move closer and correct again.',
    },
    notReconnected: {
      title: 'The correction is not confirmed',
      message: 'The boat has not answered since its restart.',
    },
  },
  failsafe: {
    title: 'If the connection drops',
    hint: 'Also when Leadline is closed or your phone’s battery runs out.',
    action: 'The boat retraces its way, or stops if it cannot',
  },
  joystick: {
    locked: 'Check the boat',
    checking: 'Checking…',
    label: 'The joystick is locked. Open the Boat check',
  },
  problems: {
    groundStationId: {
      title: 'The boat listens to another controller',
      message:
        'It ignores this phone’s joystick, and would not notice if the connection dropped.',
    },
    linkFailsafeOff: {
      title: 'The boat could run away',
      message:
        'If the connection drops, it keeps going with its motors running, and you cannot stop it.',
    },
    linkFailsafeSlow: {
      title: 'The boat stops too late',
      message:
        'If the connection drops, it drives on for several seconds before it reacts.',
    },
    joystickIgnored: {
      title: 'The joystick would do nothing',
      message: 'The boat is set to ignore steering from a phone.',
    },
    radioFailsafeWithoutReceiver: {
      title: 'Trips would be cut short',
      message:
        'The boat expects a radio handset and hears none, so it would break off each trip.',
    },
    missionRestarts: {
      title: 'A paused trip would start over',
      message:
        'After a pause the boat would head back to its first waypoint, and could drop bait twice.',
    },
    radioFailsafeOff: {
      title: 'Losing the handset goes unnoticed',
      message:
        'If your radio handset goes out of range or runs flat, the boat carries on.',
    },
    failsafeReturnsStraight: {
      title: 'It would come home across islands',
      message:
        'If the connection drops, the boat returns in a straight line instead of the way it went out.',
    },
    failsafeDoesNotReturn: {
      title: 'It would not come back by itself',
      message:
        'If the connection drops, the boat stays out on the water instead of retracing its way to you.',
    },
    poweredAfterMission: {
      title: 'The motors stay on after a trip',
      message:
        'The propellers could keep turning over your spot, or while you lift the boat out.',
    },
    frameNotBoat: {
      title: 'It is set up as a car',
      message:
        'The autopilot steers as if on land, and does not allow for drifting.',
    },
    batteryMonitorOff: {
      title: 'The battery is not measured',
      message:
        'It could run flat on the water without a warning, so the boat makes no trips.',
    },
    packTypeUnknown: {
      title: 'Which battery is in the boat?',
      message:
        'Without its type, the boat cannot tell when it is nearly flat and must come back.',
    },
    packCapacityUnknown: {
      title: 'How big is the battery?',
      message:
        'The boat counts down from a factory figure, so the percentage may be wrong.',
    },
    packCapacityMismatch: {
      title: 'The battery percentage is wrong',
      message:
        'The boat is set to a different battery size from the one you entered.',
    },
    batteryFailsafeOff: {
      title: 'A flat battery would strand it',
      message:
        'The boat does not turn back by itself in time when its battery runs low.',
    },
    sounderOff: {
      title: 'The echo sounder is not used',
      message: 'A sounder is on board, but the autopilot does not read it.',
    },
    sounderOrientation: {
      title: 'You would see no depth',
      message: 'The boat does not know that its echo sounder points down.',
    },
    sounderRange: {
      title: 'Deep water would go missing',
      message:
        'The boat throws away deeper readings, which leaves holes in your depth map.',
    },
    sounderSilent: {
      title: 'The echo sounder is silent',
      message:
        'The motors cannot be armed until it answers. Put the boat in the water, and check the sounder’s power and cable.',
    },
    hopperOutputIsMotor: {
      title: 'Hopper {{number}} is on the wrong output',
      message:
        'That output drives a motor or the rudder. Choose the one that the hopper is wired to.',
    },
    hopperOutputInUse: {
      title: 'Hopper {{number}} would not open',
      message:
        'The boat keeps its output for another job, so the bait would stay on board.',
    },
    hopperClosedPosition: {
      title: 'Hopper {{number}} may not close fully',
      message:
        'The boat has not stored the closed position that you set, so bait could spill on the way.',
    },
    lightRelayOff: {
      title: 'The lights would stay dark',
      message: 'Their switch is turned off in the boat’s settings.',
    },
    lightRelayUnavailable: {
      title: 'The lights are on the wrong relay',
      message:
        'That relay is not wired, or has another job. Choose the one that switches the lights.',
    },
    rebootPending: {
      title: 'The boat needs a restart',
      message:
        'A correction is stored, and works only after the boat has restarted.',
    },
    packTypeMissing: {
      title: 'The charge is unknown',
      message:
        'The boat reports only a voltage. With its battery type, Leadline can tell how much is left.',
    },
    packTypeMismatch: {
      title: 'The battery type does not fit',
      message:
        'The voltage is not that of the battery you chose. Did you change the battery?',
    },
  },
  notice: {
    tripsLocked: '{{problem}}. Trips are locked.',
    action: 'Check',
  },
};
