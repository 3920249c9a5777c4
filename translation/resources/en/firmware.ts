export const firmware = {
  title: 'Firmware update',
  checking: 'Checking for an update…',
  upToDateTitle: 'Up to date',
  upToDateMessage: '{{name}} has the latest firmware, {{version}}.',
  availableTitle: 'Update for {{name}}',
  installedVersion: 'Installed',
  availableVersion: 'Available',
  notes: 'What’s new',
  size: '{{size}}\u00A0MB',
  toDownload: 'Download',
  downloaded: 'Downloaded',
  install: 'Install',
  installHint:
    'Needs {{percentage}}% battery or more. Bring it ashore and keep Leadline open.',
  download: 'Download for later',
  downloadHint:
    'A device’s own Wi-Fi has no internet. Download the update now, then connect to install it.',
  downloadingTitle: 'Downloading {{version}}',
  installingTitle: 'Installing {{version}}',
  progress: 'Update progress',
  keepOpen: 'Keep Leadline open and your phone close to the device.',
  stages: {
    download: 'Download and check the file',
    transfer: 'Transfer it to the device',
    verify: 'Restart and verify',
  },
  installedTitle: 'Update installed',
  installedMessage: '{{name}} now runs firmware {{version}}.',
  back: 'Back to device',
  percentage: '{{value}}%',
  keepUpdating: 'Keep updating',
  stop: {
    title: 'Stop the update?',
    message:
      'The device keeps its current firmware. You can start again later.',
    confirm: 'Stop update',
  },
  leave: {
    title: 'Leave before it is verified?',
    message:
      'The device finishes by itself. Leave it switched on, and check its firmware version afterwards.',
    confirm: 'Leave',
  },
  failures: {
    notConnected: {
      title: 'Not connected',
      message: 'Connect the device to install the update.',
    },
    recording: {
      title: 'Device busy',
      message: 'Stop the recording before you install the update.',
    },
    autopilot: {
      title: 'Device busy',
      message: 'Stop autopilot and bring the boat in before you install.',
    },
    batteryUnknown: {
      title: 'Battery level unknown',
      message:
        'The device has not reported its battery. An update needs {{percentage}}% or more.',
    },
    lowBattery: {
      title: 'Battery too low',
      message: 'Charge the device to {{percentage}}% or more, then install.',
    },
    noUpdateAddress: {
      title: 'Updates are not available',
      message:
        'This version of Leadline has no update server. Ask the device’s maker for new firmware.',
    },
    offline: {
      title: 'No internet',
      message:
        'Go online and try again. If your phone is on the device’s Wi-Fi, leave it, download the update, then reconnect to install.',
    },
    serverError: {
      title: 'The update server has a problem',
      message: 'Nothing was changed on your device. Try again later.',
    },
    invalidRecord: {
      title: 'Update refused',
      message:
        'What the server offered is not a valid update for this model. Nothing was sent to your device.',
    },
    imageTooLarge: {
      title: 'Update refused',
      message:
        'The update is larger than the {{maxSize}}\u00A0MB that Leadline can install. Nothing was sent to your device.',
    },
    downloadStalled: {
      title: 'The download stopped',
      message: 'Find a better signal and try again.',
    },
    hashMismatch: {
      title: 'The update file is damaged',
      message:
        'It does not match the maker’s checksum, so nothing was sent to your device. Retry to download it again.',
    },
    storageError: {
      title: 'The update could not be saved',
      message: 'Free up some storage on your phone and try again.',
    },
    deviceBusy: {
      title: 'Device busy',
      message: 'Let it finish what it is doing, then try again.',
    },
    transferFailed: {
      title: 'The update did not finish',
      message: 'Update failed — device keeps previous firmware; retry',
    },
    unconfirmed: {
      title: 'The device has not come back',
      message:
        'It has the update but has not reconnected. Leave it switched on, connect it again and check its firmware version.',
    },
    serverUnreachable: {
      title: 'The update server did not answer',
      message:
        'If your phone is on a device’s Wi-Fi, leave it, download the update, then reconnect to install. Otherwise try again later.',
    },
    commitUnanswered: {
      title: 'Connection lost at the last step',
      message:
        'The device may still have its previous firmware. Leave it switched on, connect it again and check its firmware version.',
    },
  },
  noReleaseTitle: 'No update available',
  noReleaseMessage:
    'The update server has no firmware for {{name}}. It keeps {{version}}.',
};
