export const devices = {
  title: 'Devices',
  scan: 'Scan',
  connectDevice: 'Connect a device',
  emptyTitle: 'No devices yet',
  emptyMessage:
    'Connect your bait boat or sonar to read the bottom and put bait on the spot.',
  openLive: 'Open Live',
  kinds: {
    boat: 'Bait boat',
    sonar: 'Sonar',
  },
  kindGroups: {
    boat: 'Bait boats',
    sonar: 'Sonar',
  },
  states: {
    connected: 'Connected',
    connecting: 'Connecting…',
    lost: 'Lost, retrying…',
    disconnected: 'Not connected',
  },
  modelAndFirmware: '{{model}} · Firmware {{firmware}}',
  lastSeen: 'Last seen {{date}}',
  listHint: 'Tap a device to connect. One boat and one sonar work together.',
  connectNamed: 'Connect {{name}}',
  detailsOf: 'Details of {{name}}',
  connect: 'Connect',
  reconnect: 'Reconnect',
  reconnectNamed: 'Reconnect {{name}}',
  disconnect: 'Disconnect',
  openWifiSettings: 'Open Wi-Fi settings',
  openBluetoothSettings: 'Bluetooth settings',
  notFound: 'This device is no longer in your list.',
  interruption: {
    title: 'Disconnect {{name}}?',
    mission:
      'The boat is on autopilot. Without a connection you cannot stop or steer it.',
    recording: 'This ends the scan. What it has so far is saved.',
    firmwareUpdate: 'The firmware update will be cancelled.',
    failsafe:
      'Without a connection, the boat’s failsafe may start its motors. Disarm it first to keep it still.',
  },
  battery: {
    left: 'L {{value}}',
    right: 'R {{value}}',
    percentage: '{{value}}%',
    voltage: '{{value}}\u00A0V',
    label: 'Battery {{value}}',
    lowLabel: 'Battery low, {{value}}',
    title: 'Battery',
    notSet: 'Not set',
  },
  failures: {
    permissionDenied: {
      title: 'Bluetooth permission needed',
      message:
        'Allow Bluetooth and location for Leadline in your phone’s settings. On older Android phones, location must also be switched on.',
    },
    bluetoothOff: {
      title: 'Bluetooth is off',
      message: 'Turn Bluetooth on, then try again.',
    },
    pairingFailed: {
      title: 'Pairing did not finish',
      message:
        'Try again and tap Pair when your phone asks. If it does not ask, remove the boat from your phone’s Bluetooth list first.',
    },
    unreachableBluetooth: {
      title: 'No answer',
      message:
        'Check that it is switched on, in range and not connected to another phone.',
    },
    unreachableWifi: {
      title: 'No answer',
      message:
        'Check that it is switched on and that your phone is on its Wi-Fi network.',
    },
    incompatible: {
      title: 'This device needs a newer Leadline',
      message: 'Update the app, then try again.',
    },
    notABoat: {
      title: 'That is not a boat',
      message:
        'The autopilot that answered controls another kind of vehicle. Leadline works with ArduPilot Rover only.',
    },
    differentDevice: {
      title: 'Another device answered',
      message:
        'Your phone may be on another device’s Wi-Fi. Switch networks, or tap Scan in Devices to add that one.',
    },
  },
  flow: {
    choose: 'What do you have?',
    searchTitle: 'Looking for your boat',
    searchHint: 'Switch it on and keep it close to your phone.',
    foundTitle: 'Tap your boat',
    pairingHint: 'If your phone asks to pair, accept.',
    scanning: 'Scanning…',
    scanAgain: 'Scan again',
    nothingFoundTitle: 'No boat found',
    unnamed: 'Unnamed boat',
    saved: 'Already in your list',
    signal: {
      strong: 'Strong signal',
      fair: 'Fair signal',
      weak: 'Weak signal',
    },
    setupTitle: 'Get it ready',
    connectionType: 'Connects by',
    options: {
      bluetooth: 'Bluetooth',
      wifi: 'Wi-Fi',
      udp: 'Wi-Fi (UDP)',
      tcp: 'Wi-Fi (TCP)',
      rangeExtender: 'Range extender',
    },
    bluetoothStep: 'Turn Bluetooth on and keep your phone close to the boat.',
    returnStep: 'Come back here and connect.',
    wifiSettingsHint: 'In Settings, go back to the first page and tap Wi-Fi.',
    host: 'IP address',
    hostError: 'Enter four numbers with dots, like {{example}}.',
    port: 'Port',
    portError: 'Enter 1 to 65535.',
    addressHint: 'These are the usual values. They must match your device.',
    waitingHint: 'Waiting for an answer from {{address}}.',
    connectedTitle: '{{name}} is connected',
    connectedMessage: 'Next time, just tap it in Devices.',
    helpTitle: 'Things to check',
    wifiTip:
      'If your phone says that the network has no internet, stay connected. On an iPhone, allow Local Network for Leadline in Settings.',
    unitTitle: 'Which one is this?',
    unitMessage:
      'It sends no serial number, so Leadline cannot tell two of them apart.',
    newUnit: 'Add as a new device',
  },
  presets: {
    leadlineBoat: {
      title: 'Bluetooth bait boat',
      description: 'Leadline-compatible boats',
      powerStep: 'Switch the boat on.',
      joinStep: 'Keep your phone close to it.',
      firstTip:
        'Switch the boat off and on again, and check that its battery is charged.',
      secondTip:
        'A boat talks to one phone at a time. Disconnect it from any other phone.',
      thirdTip:
        'Only boats that speak the Leadline protocol appear here. A boat with just a radio handset cannot connect.',
    },
    ardupilotBoat: {
      title: 'ArduPilot boat',
      description: 'Rover autopilot with a Wi-Fi or Bluetooth bridge',
      powerStep: 'Switch the boat on and give its autopilot time to start.',
      joinStep: 'Join the Wi-Fi of the boat’s bridge, such as DroneBridge.',
      firstTip:
        'The autopilot must run ArduPilot Rover, with MAVLink on the port that the bridge is wired to, at the bridge’s baud rate.',
      secondTip:
        'The address and port must match the bridge’s settings. Those filled in are DroneBridge’s defaults.',
      thirdTip: 'Close other ground station apps, such as QGroundControl.',
    },
    leadlineSonar: {
      title: 'Wi-Fi sonar',
      description: 'Leadline-compatible sonar',
      powerStep: 'Switch the sonar on.',
      joinStep: 'Join the sonar’s own Wi-Fi network.',
      firstTip: 'Check that the sonar is charged and switched on.',
      secondTip:
        'Wi-Fi does not pass through water. Keep the top of the sonar above the surface.',
      thirdTip:
        'Your phone may have gone back to another network. Check which one it is on.',
    },
    deeper: {
      title: 'Deeper',
      description: 'PRO+\u00A02, CHIRP+ or CHIRP+\u00A02',
      powerStep: 'Put the Deeper in the water to wake it.',
      joinStep: 'Join the Deeper’s Wi-Fi, or your range extender’s.',
      firstTip:
        'Only the PRO+\u00A02, CHIRP+ and CHIRP+\u00A02 share their depth with other apps. Update yours in Deeper’s app, then close that app.',
      secondTip: 'A Deeper sleeps when it is dry, so leave it in the water.',
      thirdTip:
        'It shares depth, temperature and position, but no echoes. Leadline draws the bottom as a line.',
    },
    kogger: {
      title: 'Kogger',
      description: 'With Kogger’s Wi-Fi bridge',
      powerStep: 'Power the sonar and its Wi-Fi bridge.',
      joinStep: 'Join the bridge’s Wi-Fi network.',
      firstTip:
        'The sonar and the bridge must be set to the same baud rate. Check them in Kogger’s app, then close that app.',
      secondTip:
        'If the sonar is wired to the bridge’s second serial line, add 1 to the port.',
      thirdTip:
        'It has no GPS. For depth maps, take its position from your boat or phone in its details.',
    },
    nmeaSounder: {
      title: 'Another echo sounder',
      description: 'Sends NMEA 0183 over Wi-Fi',
      powerStep: 'Switch the sounder on and turn on its NMEA 0183 output.',
      joinStep: 'Join the Wi-Fi of the sounder or its gateway.',
      firstTip:
        'Its manual or network settings give the address, the port, and whether it uses UDP or TCP. Choose TCP if it has both: an iPhone cannot receive UDP broadcasts.',
      secondTip:
        'It must send depth as DBT, DBS or DPT. For depth maps it also needs a position, its own or your phone’s.',
      thirdTip: 'NMEA carries no echoes. Leadline draws the bottom as a line.',
    },
  },
  detail: {
    title: 'Device',
    rename: 'Rename',
    model: 'Model',
    firmware: 'Firmware',
    hardwareId: 'Hardware ID',
    copyHardwareId: 'Copy hardware ID',
    connection: 'Connects by',
    wifiAddress: 'Wi-Fi · {{address}}',
    features: 'Features',
    active: 'Active',
    activate: 'Activate',
    sonar: 'Sonar setup',
    positionSource: 'Position of the readings',
    positionSources: {
      own: {
        title: 'Its own GPS',
        subtitle: 'For a sonar that you cast',
      },
      boat: {
        title: 'The bait boat',
        subtitle: 'When your boat carries it',
      },
      phone: {
        title: 'This phone',
        subtitle: 'Only when you are afloat with it',
      },
    },
    transducerOffset: 'Transducer offset',
    transducerOffsetSubtitle: 'How far it sits below the surface',
    transducerOffsetField: 'Depth below the surface ({{unit}})',
    transducerOffsetHint:
      'Added to live depths and new scans. Saved scans keep their own.',
    depthError: 'Enter a depth from 0 to {{max}}.',
    checkForUpdate: 'Check for update',
    forget: 'Forget device',
    forgetTitle: 'Forget {{name}}?',
    forgetMessage:
      'Its name and settings are removed from this phone. Your scans, spots and routes stay.',
    forgetConfirm: 'Forget',
    trips: 'Trips',
    minDepth: 'Minimum depth',
    minDepthSubtitle: 'Trips go around shallower water',
    minDepthField: 'Minimum depth ({{unit}})',
    minDepthHint:
      'The boat’s draught, plus room for weed. It applies where the depth map has soundings.',
    noUpdate: 'Firmware updates',
    updateByGroundStation:
      'Leadline cannot install ArduPilot. Update it by USB with a ground station such as Mission Planner.',
    updateByMaker: 'Leadline cannot update this device. Use its maker’s app.',
  },
  outputs: {
    title: 'Hoppers and lights',
    hoppers: 'Hoppers',
    hopper: 'Hopper {{number}}',
    lights: 'Lights',
    servo: 'Servo output {{number}}',
    relay: 'Relay {{number}}',
    needed: 'Tell Leadline where they are wired to use them from Live.',
    none: 'None',
    edit: 'Set outputs',
    hint: 'Choose the autopilot’s outputs that they are wired to. Never choose one that drives a motor or the rudder.',
    duplicate: 'Each hopper needs its own output.',
    decrease: 'Lower output for {{name}}',
    increase: 'Higher output for {{name}}',
  },
  activation: {
    title: 'Activation',
    heading: 'Activate {{feature}}',
    benefits: {
      sonar:
        'See the bottom, weed and fish live, and record scans for your depth maps.',
      autopilot:
        'Send the boat to your spots, along routes and home again by itself.',
    },
    code: 'Activation code',
    codeCount: '{{entered}} of {{total}} letters and digits',
    problems: {
      incomplete: 'The code has {{total}} characters. You have {{entered}}.',
      tooLong: 'The code has {{total}} characters. You have {{entered}}.',
      invalidCharacter: 'A code has only the letters A to Z and digits.',
    },
    submit: 'Activate',
    sending: 'Sending the code…',
    source:
      'Codes come from the device’s maker, who may ask for its hardware ID.',
    notConnected: 'Connect {{name}} to send it the code.',
    otherFeature:
      'The device accepted the code, but it is not the one for {{feature}}.',
    activeTitle: '{{feature}} is active',
    activeMessage: 'It stays active on {{name}}.',
  },
  packType: {
    title: 'Battery type',
    hint: 'Choose what is printed on the battery. The type tells Leadline and the boat at which voltage it is flat.',
    fitting: 'Possible at {{voltage}}',
    notFitting: 'Not possible at {{voltage}}',
    names: {
      leadAcid: 'Lead-acid {{voltage}}\u00A0V',
      lithium: 'Li-ion or LiPo {{voltage}}\u00A0V ({{cellCount}}S)',
      lifepo: 'LiFePO4 {{voltage}}\u00A0V ({{cellCount}}S)',
    },
  },
  packCapacity: {
    title: 'Battery size',
    field: 'Capacity (mAh)',
    hint: 'It is printed on the battery. 10\u00A0Ah is 10000\u00A0mAh.',
    error: 'Enter {{min}} to {{max}}. 10\u00A0Ah is 10000\u00A0mAh.',
  },
  gps: {
    title: 'GPS',
    position: 'Position',
    fix: 'Found',
    noFix: 'Searching',
    satellites: 'Satellites',
    accuracy: 'Accuracy',
  },
  hopper: {
    summary: 'Servo output {{number}} · Adjust and test',
    hint: 'Empty the hopper. Adjust and test until it opens wide and shuts without buzzing.',
    notConnected: 'Connect the boat to test the hopper.',
    closed: 'Closed',
    open: 'Open',
    storedPosition: 'As set on the boat',
    duration: 'Stays open for',
    seconds_one: '{{count}} second',
    seconds_other: '{{count}} seconds',
    decrease: '{{name}}: less',
    increase: '{{name}}: more',
    tooClose: 'Open and closed are almost the same. Move them further apart.',
    test: 'Test',
    notStored:
      'The boat did not store the closed position. Open the Boat check.',
  },
  range: {
    title: 'Range',
    estimate: 'About {{distance}} on this charge',
    unknown: 'Shown while connected, after the first few trips',
  },
  wifiChange: {
    title: 'Change Wi-Fi network?',
    message:
      '{{name}} uses Wi-Fi. On another network, Leadline cannot reach it.',
    confirm: 'Change Wi-Fi',
  },
};
