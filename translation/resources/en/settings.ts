export const settings = {
  title: 'Settings',
  onTheWater: 'On the water',
  sonarMode: 'Sonar Mode',
  sonarModeHint: 'Off hides the sonar tools and leaves the boat controls.',
  keepAwake: 'Keep screen awake',
  keepAwakeHint:
    'While connected. It always stays on while driving, on a trip or recording.',
  joystickSide: 'Joystick side',
  sides: {
    left: 'Left',
    right: 'Right',
  },
  units: 'Units',
  batteryUnit: 'Battery',
  batteryUnits: {
    volts: 'Volts',
    percent: '%',
  },
  depthUnit: 'Depth',
  tempUnit: 'Temperature',
  theme: 'Theme',
  themes: {
    system: 'Auto',
    light: 'Light',
    dark: 'Dark',
    night: 'Night',
  },
  data: 'Your data',
  onlineMap: 'Online map',
  onlineMapHint:
    'Loads maps from Yandex, which then sees the area that you view.',
  onlineMapUnavailable: 'This version has no online map. The grid is used.',
  backup: 'Back up and restore',
  import: 'Import spots or depths',
  about: {
    title: 'About Leadline',
    version: 'Version {{version}}',
    tagline:
      'Named after the weighted line that sailors used to sound the depth.',
    privacy: 'Privacy',
    privacyLocal:
      'Your spots, scans and routes stay on this phone. There is no account, no tracking and no cloud backup.',
    privacyMap:
      'If you turn on the online map, Yandex sees the area that you view.',
    privacyFirmware:
      'Checking for a firmware update sends the device’s model name to its maker’s server, and only when you tap.',
    licenses: 'Licences',
    shareLog: 'Share diagnostic log',
    logHint:
      'Recent errors, connections and trips, without positions. Never sent by itself.',
    logFailed:
      'The log could not be shared. Free up some storage and try again.',
  },
};
