export const background = {
  channels: {
    status: 'Connection and trip',
    alerts: 'Alerts',
  },
  status: {
    connected: 'Connected',
    lost: 'Connection lost',
    recording: 'Recording · {{minutes}}\u00A0min',
    firmwareUpdate: 'Updating the firmware',
    transfer: 'Working on your data',
    transferHint: 'This goes on with the screen locked.',
    reconnecting: 'Reconnecting to {{name}}…',
    battery: '{{name}}: battery {{percentage}}%',
  },
  alertTitles: {
    safety: 'Alarm',
    warning: 'Warning',
    info: 'Your boat',
  },
  silence: 'Silence',
  restrictions: {
    noLocation:
      'Keep Leadline on screen. Without location access, locking the phone cuts the Wi-Fi connection.',
    noService:
      'Keep Leadline on screen. Your phone does not let it work in the background.',
  },
  allowLocation: 'Allow location',
  suspended:
    'Open Leadline again. Off screen it loses the connection and cannot warn you.',
  offer: {
    title: 'Put your phone away',
    message:
      'With notifications, your lock screen shows why an alarm sounds and lets you silence it.',
    stop: 'During a trip it also has a Stop button.',
    allow: 'Allow notifications',
    decline: 'Not now',
  },
  settings: {
    title: 'Sounds and alarms',
    notificationsOff:
      'Notifications are off. Alarms still sound, but the lock screen cannot show why.',
    optional: 'Your choice',
    depthAlarm: 'Depth alarm',
    depthAlarmHint: 'When the sonar finds shallow water, except at Home.',
    depthLimit: 'Shallower than',
    shallower: 'Shallower',
    deeper: 'Deeper',
    fishAlarm: 'Fish alarm',
    fishAlarmHint: 'When the sonar marks a fish, except at Home.',
    tripSounds: 'Trip sounds',
    tripSoundsHint: 'On arrival and when bait is released.',
    background: 'With the screen locked',
    backgroundHint:
      'Trips, recordings and alarms carry on. After {{minutes}} idle minutes with the boat at Home, Leadline disconnects to save battery. It reconnects when you open it.',
    alarms: 'Test the alarms',
    cues: 'Test the short sounds',
    volume: {
      alarm: 'Every sound plays on silent too, at your phone’s alarm volume.',
      media:
        'Every sound plays on silent too, at your phone’s music volume. Turn that up before you sleep.',
    },
    play: 'Play: {{name}}',
  },
  sounds: {
    linkLost: 'Connection lost on a trip',
    stuck: 'Boat stuck',
    failsafe: 'Failsafe or no GPS',
    lowBattery: 'Low battery',
    shallow: 'Shallow water or obstacle',
    warning: 'Other warning',
    arrival: 'Arrival',
    release: 'Bait released',
    fish: 'Fish',
  },
  refused: 'You can allow this in your phone’s settings.',
  keepOnScreen: 'Keep Leadline on screen during the trip.',
  restrictionNote: 'Stay in Leadline during trips and recordings.',
  transferPauses:
    'Keep Leadline open; the screen stays on. This pauses while your phone is locked or you use another app, and carries on when you return.',
};
