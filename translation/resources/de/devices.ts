import type {Translation} from '../en';

export const devices: Translation['devices'] = {
  title: 'Geräte',
  scan: 'Suchen',
  connectDevice: 'Gerät verbinden',
  emptyTitle: 'Noch keine Geräte',
  emptyMessage:
    'Verbinde dein Futterboot oder Echolot, um den Grund zu lesen und punktgenau zu füttern.',
  openLive: 'Live öffnen',
  kinds: {
    boat: 'Futterboot',
    sonar: 'Echolot',
  },
  kindGroups: {
    boat: 'Futterboote',
    sonar: 'Echolote',
  },
  states: {
    connected: 'Verbunden',
    connecting: 'Verbindet…',
    lost: 'Verloren, suche…',
    disconnected: 'Nicht verbunden',
  },
  modelAndFirmware: '{{model}} · Firmware {{firmware}}',
  lastSeen: 'Zuletzt gesehen: {{date}}',
  listHint:
    'Tippe zum Verbinden auf ein Gerät. Ein Boot und ein Echolot laufen gleichzeitig.',
  connectNamed: '{{name}} verbinden',
  detailsOf: 'Details zu {{name}}',
  connect: 'Verbinden',
  reconnect: 'Neu verbinden',
  reconnectNamed: '{{name}} neu verbinden',
  disconnect: 'Trennen',
  openWifiSettings: 'WLAN-Einstellungen öffnen',
  openBluetoothSettings: 'Bluetooth-Einstellungen',
  notFound: 'Dieses Gerät ist nicht mehr in deiner Liste.',
  interruption: {
    title: '{{name}} trennen?',
    mission:
      'Das Boot fährt mit Autopilot. Ohne Verbindung kannst du es weder stoppen noch steuern.',
    recording:
      'Der Scan endet damit. Das bisher Aufgenommene wird gespeichert.',
    firmwareUpdate: 'Das Firmware-Update wird abgebrochen.',
    failsafe:
      'Ohne Verbindung kann das Failsafe die Motoren starten. Sichere sie zuerst, damit das Boot liegen bleibt.',
  },
  battery: {
    left: 'L {{value}}',
    right: 'R {{value}}',
    percentage: '{{value}}\u00A0%',
    voltage: '{{value}}\u00A0V',
    label: 'Akku {{value}}',
    lowLabel: 'Akku schwach, {{value}}',
    title: 'Akku',
    notSet: 'Nicht festgelegt',
  },
  failures: {
    permissionDenied: {
      title: 'Bluetooth-Berechtigung nötig',
      message:
        'Erlaube Leadline in den Handy-Einstellungen Bluetooth und Standort. Auf älteren Android-Handys muss der Standort auch eingeschaltet sein.',
    },
    bluetoothOff: {
      title: 'Bluetooth ist aus',
      message: 'Schalte Bluetooth ein und versuche es erneut.',
    },
    pairingFailed: {
      title: 'Kopplung nicht abgeschlossen',
      message:
        'Versuche es erneut und tippe auf „Koppeln“, wenn dein Handy fragt. Fragt es nicht, entferne das Boot zuerst aus seiner Bluetooth-Liste.',
    },
    unreachableBluetooth: {
      title: 'Keine Antwort',
      message:
        'Prüfe, ob das Gerät eingeschaltet, in Reichweite und mit keinem anderen Handy verbunden ist.',
    },
    unreachableWifi: {
      title: 'Keine Antwort',
      message:
        'Prüfe, ob das Gerät eingeschaltet und dein Handy in seinem WLAN ist.',
    },
    incompatible: {
      title: 'Dieses Gerät braucht eine neuere Leadline-Version',
      message: 'Aktualisiere die App und versuche es erneut.',
    },
    notABoat: {
      title: 'Das ist kein Boot',
      message:
        'Der Autopilot, der geantwortet hat, steuert eine andere Fahrzeugart. Leadline funktioniert nur mit ArduPilot Rover.',
    },
    differentDevice: {
      title: 'Ein anderes Gerät hat geantwortet',
      message:
        'Dein Handy ist vielleicht im WLAN eines anderen Geräts. Wechsle das Netz oder tippe unter Geräte auf „Suchen“, um es hinzuzufügen.',
    },
  },
  flow: {
    choose: 'Was hast du?',
    searchTitle: 'Dein Boot wird gesucht',
    searchHint: 'Schalte es ein und lass es nah bei deinem Handy.',
    foundTitle: 'Tippe auf dein Boot',
    pairingHint: 'Bestätige, wenn dein Handy koppeln möchte.',
    scanning: 'Suche läuft…',
    scanAgain: 'Erneut suchen',
    nothingFoundTitle: 'Kein Boot gefunden',
    unnamed: 'Boot ohne Namen',
    saved: 'Schon in deiner Liste',
    signal: {
      strong: 'Starkes Signal',
      fair: 'Mittleres Signal',
      weak: 'Schwaches Signal',
    },
    setupTitle: 'Gerät vorbereiten',
    connectionType: 'Verbindung',
    options: {
      bluetooth: 'Bluetooth',
      wifi: 'WLAN',
      udp: 'WLAN UDP',
      tcp: 'WLAN TCP',
      rangeExtender: 'Range Extender',
    },
    bluetoothStep: 'Schalte Bluetooth ein und halte dein Handy nah ans Boot.',
    returnStep: 'Komm hierher zurück und verbinde.',
    wifiSettingsHint:
      'Geh in den Einstellungen zurück zur ersten Seite und tippe auf „WLAN“.',
    host: 'IP-Adresse',
    hostError: 'Gib vier Zahlen mit Punkten ein, z. B. {{example}}.',
    port: 'Port',
    portError: 'Gib 1 bis 65535 ein.',
    addressHint:
      'Das sind die üblichen Werte. Sie müssen zu deinem Gerät passen.',
    waitingHint: 'Warten auf Antwort von {{address}}.',
    connectedTitle: '{{name}} ist verbunden',
    connectedMessage: 'Beim nächsten Mal tippst du es einfach unter Geräte an.',
    helpTitle: 'Das kannst du prüfen',
    wifiTip:
      'Meldet dein Handy, das Netz habe kein Internet, bleib trotzdem verbunden. Erlaube Leadline auf dem iPhone in den Einstellungen „Lokales Netzwerk“.',
    unitTitle: 'Welches Gerät ist das?',
    unitMessage:
      'Es sendet keine Seriennummer, daher kann Leadline zwei davon nicht unterscheiden.',
    newUnit: 'Als neues Gerät hinzufügen',
  },
  presets: {
    leadlineBoat: {
      title: 'Bluetooth-Futterboot',
      description: 'Leadline-kompatible Boote',
      powerStep: 'Schalte das Boot ein.',
      joinStep: 'Halte dein Handy in seiner Nähe.',
      firstTip:
        'Schalte das Boot aus und wieder ein und prüfe, ob der Akku geladen ist.',
      secondTip:
        'Ein Boot verbindet sich immer nur mit einem Handy. Trenne es von allen anderen.',
      thirdTip:
        'Hier erscheinen nur Boote mit Leadline-Protokoll. Ein Boot, das nur eine Fernsteuerung hat, lässt sich nicht verbinden.',
    },
    ardupilotBoat: {
      title: 'ArduPilot-Boot',
      description: 'Rover-Autopilot mit WLAN- oder Bluetooth-Bridge',
      powerStep:
        'Schalte das Boot ein und warte, bis der Autopilot gestartet ist.',
      joinStep:
        'Verbinde dich mit dem WLAN der Bridge im Boot, z. B. DroneBridge.',
      firstTip:
        'Auf dem Autopiloten muss ArduPilot Rover laufen, mit MAVLink am Anschluss der Bridge und mit deren Baudrate.',
      secondTip:
        'Adresse und Port müssen zu den Einstellungen der Bridge passen. Eingetragen sind die Standardwerte von DroneBridge.',
      thirdTip: 'Schließe andere Bodenstations-Apps wie QGroundControl.',
    },
    leadlineSonar: {
      title: 'WLAN-Echolot',
      description: 'Leadline-kompatibles Echolot',
      powerStep: 'Schalte das Echolot ein.',
      joinStep: 'Verbinde dich mit dem WLAN des Echolots.',
      firstTip: 'Prüfe, ob das Echolot geladen und eingeschaltet ist.',
      secondTip:
        'WLAN dringt nicht durch Wasser. Die Oberseite des Echolots muss herausragen.',
      thirdTip:
        'Dein Handy ist vielleicht in ein anderes Netz gewechselt. Prüfe, in welchem es ist.',
    },
    deeper: {
      title: 'Deeper',
      description: 'PRO+\u00A02, CHIRP+ oder CHIRP+\u00A02',
      powerStep: 'Leg den Deeper ins Wasser, um ihn zu wecken.',
      joinStep:
        'Verbinde dich mit dem WLAN des Deepers oder deines Range Extenders.',
      firstTip:
        'Nur PRO+\u00A02, CHIRP+ und CHIRP+\u00A02 geben die Tiefe an andere Apps weiter. Aktualisiere deinen in der Deeper-App und schließe sie dann.',
      secondTip:
        'Im Trockenen schaltet sich ein Deeper ab. Lass ihn also im Wasser.',
      thirdTip:
        'Er liefert Tiefe, Temperatur und Position, aber keine Echos. Leadline zeichnet den Grund als Linie.',
    },
    kogger: {
      title: 'Kogger',
      description: 'Mit der WLAN-Bridge von Kogger',
      powerStep: 'Versorge das Echolot und seine WLAN-Bridge mit Strom.',
      joinStep: 'Verbinde dich mit dem WLAN der Bridge.',
      firstTip:
        'Echolot und Bridge brauchen dieselbe Baudrate. Prüfe das in der Kogger-App und schließe sie dann.',
      secondTip:
        'Hängt das Echolot am zweiten seriellen Anschluss der Bridge, erhöhe den Port um 1.',
      thirdTip:
        'Es hat kein GPS. Wähle für Tiefenkarten in seinen Details die Position deines Boots oder Handys.',
    },
    nmeaSounder: {
      title: 'Anderes Echolot',
      description: 'Sendet NMEA 0183 über WLAN',
      powerStep: 'Schalte das Echolot und seine NMEA-0183-Ausgabe ein.',
      joinStep: 'Verbinde dich mit dem WLAN des Echolots oder seines Gateways.',
      firstTip:
        'Adresse, Port und ob es UDP oder TCP nutzt, stehen in seiner Anleitung oder seinen Netzwerkeinstellungen. Wähle TCP, wenn es beides kann: Ein iPhone empfängt keine UDP-Broadcasts.',
      secondTip:
        'Es muss die Tiefe als DBT, DBS oder DPT senden. Für Tiefenkarten braucht es auch eine Position: die eigene oder die deines Handys.',
      thirdTip:
        'NMEA überträgt keine Echos. Leadline zeichnet den Grund als Linie.',
    },
  },
  detail: {
    title: 'Gerät',
    rename: 'Umbenennen',
    model: 'Modell',
    firmware: 'Firmware',
    hardwareId: 'Hardware-ID',
    copyHardwareId: 'Hardware-ID kopieren',
    connection: 'Verbindung',
    wifiAddress: 'WLAN · {{address}}',
    features: 'Funktionen',
    active: 'Aktiv',
    activate: 'Aktivieren',
    sonar: 'Echolot einrichten',
    positionSource: 'Position der Messungen',
    positionSources: {
      own: {
        title: 'Eigenes GPS',
        subtitle: 'Für ein Echolot zum Auswerfen',
      },
      boat: {
        title: 'Das Futterboot',
        subtitle: 'Wenn es an deinem Boot sitzt',
      },
      phone: {
        title: 'Dieses Handy',
        subtitle: 'Nur wenn du mit auf dem Wasser bist',
      },
    },
    transducerOffset: 'Gebertiefe',
    transducerOffsetSubtitle: 'Wie tief er unter der Oberfläche sitzt',
    transducerOffsetField: 'Tiefe unter der Oberfläche ({{unit}})',
    transducerOffsetHint:
      'Wird zu Live-Tiefen und neuen Scans addiert. Gespeicherte Scans behalten ihren Wert.',
    depthError: 'Gib eine Tiefe von 0 bis {{max}} ein.',
    checkForUpdate: 'Nach Update suchen',
    forget: 'Gerät entfernen',
    forgetTitle: '{{name}} entfernen?',
    forgetMessage:
      'Sein Name und seine Einstellungen werden von diesem Handy gelöscht. Deine Scans, Spots und Routen bleiben.',
    forgetConfirm: 'Entfernen',
    trips: 'Fahrten',
    minDepth: 'Mindesttiefe',
    minDepthSubtitle: 'Fahrten umgehen flacheres Wasser',
    minDepthField: 'Mindesttiefe ({{unit}})',
    minDepthHint:
      'Der Tiefgang des Boots plus Reserve für Kraut. Gilt dort, wo die Tiefenkarte Messwerte hat.',
    noUpdate: 'Firmware-Updates',
    updateByGroundStation:
      'Leadline kann ArduPilot nicht installieren. Aktualisiere es per USB mit einer Bodenstation wie Mission Planner.',
    updateByMaker:
      'Leadline kann dieses Gerät nicht aktualisieren. Nutze die App des Herstellers.',
  },
  outputs: {
    title: 'Futterluken und Licht',
    hoppers: 'Futterluken',
    hopper: 'Futterluke {{number}}',
    lights: 'Licht',
    servo: 'Servoausgang {{number}}',
    relay: 'Relais {{number}}',
    needed: 'Gib an, wo sie angeschlossen sind, um sie unter Live zu nutzen.',
    none: 'Keins',
    edit: 'Ausgänge festlegen',
    hint: 'Wähle die Ausgänge des Autopiloten, an denen sie angeschlossen sind. Wähle nie einen, der einen Motor oder das Ruder steuert.',
    duplicate: 'Jede Futterluke braucht einen eigenen Ausgang.',
    decrease: 'Niedrigerer Ausgang für {{name}}',
    increase: 'Höherer Ausgang für {{name}}',
  },
  activation: {
    title: 'Aktivierung',
    heading: '{{feature}} aktivieren',
    benefits: {
      sonar:
        'Sieh Grund, Kraut und Fische live und nimm Scans für deine Tiefenkarten auf.',
      autopilot:
        'Lass das Boot von selbst zu deinen Spots, entlang von Routen und wieder zurück fahren.',
    },
    code: 'Aktivierungscode',
    codeCount: '{{entered}} von {{total}} Buchstaben und Ziffern',
    problems: {
      incomplete:
        'Der Code hat {{total}} Zeichen. Du hast {{entered}} eingegeben.',
      tooLong:
        'Der Code hat {{total}} Zeichen. Du hast {{entered}} eingegeben.',
      invalidCharacter:
        'Ein Code enthält nur die Buchstaben A bis Z und Ziffern.',
    },
    submit: 'Aktivieren',
    sending: 'Code wird gesendet…',
    source:
      'Codes bekommst du vom Hersteller. Er fragt eventuell nach der Hardware-ID.',
    notConnected: 'Verbinde {{name}}, um den Code zu senden.',
    otherFeature:
      'Das Gerät hat den Code angenommen, er gilt aber nicht für die Funktion {{feature}}.',
    activeTitle: '{{feature}} ist aktiv',
    activeMessage: 'Die Funktion bleibt auf {{name}} aktiv.',
  },
  packType: {
    title: 'Akkutyp',
    hint: 'Wähle, was auf dem Akku steht. Am Typ erkennen Leadline und das Boot, bei welcher Spannung er leer ist.',
    fitting: 'Möglich bei {{voltage}}',
    notFitting: 'Nicht möglich bei {{voltage}}',
    names: {
      leadAcid: 'Blei {{voltage}}\u00A0V',
      lithium: 'Li-Ion oder LiPo {{voltage}}\u00A0V ({{cellCount}}S)',
      lifepo: 'LiFePO4 {{voltage}}\u00A0V ({{cellCount}}S)',
    },
  },
  packCapacity: {
    title: 'Akkugröße',
    field: 'Kapazität (mAh)',
    hint: 'Sie steht auf dem Akku. 10\u00A0Ah sind 10000\u00A0mAh.',
    error: 'Gib {{min}} bis {{max}} ein. 10\u00A0Ah sind 10000\u00A0mAh.',
  },
  gps: {
    title: 'GPS',
    position: 'Position',
    fix: 'Gefunden',
    noFix: 'Wird gesucht',
    satellites: 'Satelliten',
    accuracy: 'Präzision',
  },
  hopper: {
    summary: 'Servoausgang {{number}} · Einstellen und testen',
    hint: 'Leere die Futterluke. Stelle ein und teste, bis sie ganz öffnet und ohne Brummen schließt.',
    notConnected: 'Verbinde das Boot, um die Futterluke zu testen.',
    closed: 'Geschlossen',
    open: 'Offen',
    storedPosition: 'Wie im Boot',
    duration: 'Bleibt offen für',
    seconds_one: '{{count}} Sekunde',
    seconds_other: '{{count}} Sekunden',
    decrease: '{{name}}: weniger',
    increase: '{{name}}: mehr',
    tooClose:
      'Offen und geschlossen sind fast gleich. Stelle sie weiter auseinander.',
    test: 'Testen',
    notStored:
      'Das Boot hat die Geschlossen-Stellung nicht gespeichert. Öffne den Bootscheck.',
  },
  range: {
    title: 'Reichweite',
    estimate: 'Etwa {{distance}} mit dieser Ladung',
    unknown:
      'Erscheint nach den ersten Fahrten, solange das Boot verbunden ist',
  },
  wifiChange: {
    title: 'WLAN wechseln?',
    message:
      '{{name}} nutzt WLAN. In einem anderen Netz ist das Gerät für Leadline nicht erreichbar.',
    confirm: 'WLAN wechseln',
  },
};
