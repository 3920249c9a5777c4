import type {Translation} from '../en';

export const devices: Translation['devices'] = {
  title: 'Apparaten',
  scan: 'Zoeken',
  connectDevice: 'Apparaat verbinden',
  emptyTitle: 'Nog geen apparaten',
  emptyMessage:
    'Verbind je voerboot of fishfinder om de bodem te lezen en precies op de stek te voeren.',
  openLive: 'Live openen',
  kinds: {
    boat: 'Voerboot',
    sonar: 'Fishfinder',
  },
  kindGroups: {
    boat: 'Voerboten',
    sonar: 'Fishfinders',
  },
  states: {
    connected: 'Verbonden',
    connecting: 'Verbinden…',
    lost: 'Weg, nieuwe poging…',
    disconnected: 'Niet verbonden',
  },
  modelAndFirmware: '{{model}} · Firmware {{firmware}}',
  lastSeen: 'Laatst gezien: {{date}}',
  listHint:
    'Tik op een apparaat om te verbinden. Eén boot en één fishfinder werken tegelijk.',
  connectNamed: '{{name}} verbinden',
  detailsOf: 'Details van {{name}}',
  connect: 'Verbinden',
  reconnect: 'Herverbinden',
  reconnectNamed: '{{name}} herverbinden',
  disconnect: 'Verbreken',
  openWifiSettings: 'Wifi-instellingen openen',
  openBluetoothSettings: 'Bluetooth-instellingen',
  notFound: 'Dit apparaat staat niet meer in je lijst.',
  interruption: {
    title: 'Verbinding met {{name}} verbreken?',
    mission:
      'De boot vaart op de autopiloot. Zonder verbinding kun je hem niet stoppen of besturen.',
    recording: 'De scan eindigt dan. Wat al is opgenomen, wordt opgeslagen.',
    firmwareUpdate: 'De firmware-update wordt afgebroken.',
    failsafe:
      'Zonder verbinding kan de failsafe de motoren starten. Blokkeer ze eerst, zodat de boot stil blijft liggen.',
  },
  battery: {
    left: 'L {{value}}',
    right: 'R {{value}}',
    percentage: '{{value}}%',
    voltage: '{{value}}\u00A0V',
    label: 'Accu {{value}}',
    lowLabel: 'Accu bijna leeg, {{value}}',
    title: 'Accu',
    notSet: 'Niet ingesteld',
  },
  failures: {
    permissionDenied: {
      title: 'Toestemming voor Bluetooth nodig',
      message:
        'Geef Leadline in je telefooninstellingen toegang tot Bluetooth en locatie. Op oudere Android-telefoons moet locatie ook aanstaan.',
    },
    bluetoothOff: {
      title: 'Bluetooth staat uit',
      message: 'Zet Bluetooth aan en probeer het opnieuw.',
    },
    pairingFailed: {
      title: 'Koppelen is niet voltooid',
      message:
        'Probeer het opnieuw en tik op Koppelen als je telefoon erom vraagt. Vraagt hij niets, verwijder de boot dan eerst uit de Bluetooth-lijst van je telefoon.',
    },
    unreachableBluetooth: {
      title: 'Geen antwoord',
      message:
        'Controleer of het apparaat aanstaat, binnen bereik is en niet met een andere telefoon is verbonden.',
    },
    unreachableWifi: {
      title: 'Geen antwoord',
      message:
        'Controleer of het apparaat aanstaat en je telefoon op zijn wifinetwerk zit.',
    },
    incompatible: {
      title: 'Dit apparaat heeft een nieuwere Leadline nodig',
      message: 'Werk de app bij en probeer het opnieuw.',
    },
    notABoat: {
      title: 'Dat is geen boot',
      message:
        'De autopiloot die antwoordde, bestuurt een ander soort voertuig. Leadline werkt alleen met ArduPilot Rover.',
    },
    differentDevice: {
      title: 'Een ander apparaat antwoordde',
      message:
        'Je telefoon zit misschien op de wifi van een ander apparaat. Wissel van netwerk of tik in Apparaten op Zoeken om het toe te voegen.',
    },
  },
  flow: {
    choose: 'Wat heb je?',
    searchTitle: 'Je boot zoeken',
    searchHint: 'Zet hem aan en houd hem dicht bij je telefoon.',
    foundTitle: 'Tik op je boot',
    pairingHint: 'Vraagt je telefoon om te koppelen, ga dan akkoord.',
    scanning: 'Zoeken…',
    scanAgain: 'Opnieuw zoeken',
    nothingFoundTitle: 'Geen boot gevonden',
    unnamed: 'Naamloze boot',
    saved: 'Staat al in je lijst',
    signal: {
      strong: 'Sterk signaal',
      fair: 'Redelijk signaal',
      weak: 'Zwak signaal',
    },
    setupTitle: 'Voorbereiden',
    connectionType: 'Verbinding',
    options: {
      bluetooth: 'Bluetooth',
      wifi: 'Wifi',
      udp: 'Wifi (UDP)',
      tcp: 'Wifi (TCP)',
      rangeExtender: 'Range extender',
    },
    bluetoothStep: 'Zet Bluetooth aan en houd je telefoon dicht bij de boot.',
    returnStep: 'Kom hier terug en maak verbinding.',
    wifiSettingsHint:
      'Ga in Instellingen terug naar de eerste pagina en tik op Wifi.',
    host: 'IP-adres',
    hostError: 'Voer vier getallen met punten in, zoals {{example}}.',
    port: 'Poort',
    portError: 'Voer 1 tot 65535 in.',
    addressHint:
      'Dit zijn de gebruikelijke waarden. Ze moeten kloppen met je apparaat.',
    waitingHint: 'Wachten op antwoord van {{address}}.',
    connectedTitle: '{{name}} is verbonden',
    connectedMessage: 'Tik er de volgende keer gewoon op in Apparaten.',
    helpTitle: 'Controleer dit',
    wifiTip:
      'Meldt je telefoon dat het netwerk geen internet heeft, blijf dan verbonden. Sta op een iPhone in Instellingen Lokaal netwerk toe voor Leadline.',
    unitTitle: 'Welk apparaat is dit?',
    unitMessage:
      'Het stuurt geen serienummer, dus Leadline kan er geen twee uit elkaar houden.',
    newUnit: 'Toevoegen als nieuw apparaat',
  },
  presets: {
    leadlineBoat: {
      title: 'Bluetooth-voerboot',
      description: 'Boten die met Leadline werken',
      powerStep: 'Zet de boot aan.',
      joinStep: 'Houd je telefoon er dichtbij.',
      firstTip:
        'Zet de boot uit en weer aan en controleer of de accu is opgeladen.',
      secondTip:
        'Een boot verbindt met één telefoon tegelijk. Verbreek de verbinding met andere telefoons.',
      thirdTip:
        'Hier verschijnen alleen boten met het Leadline-protocol. Een boot met alleen een handzender kan niet verbinden.',
    },
    ardupilotBoat: {
      title: 'ArduPilot-boot',
      description: 'Rover-autopiloot met wifi- of Bluetooth-bridge',
      powerStep: 'Zet de boot aan en wacht tot de autopiloot is opgestart.',
      joinStep:
        'Verbind met de wifi van de bridge in de boot, zoals DroneBridge.',
      firstTip:
        'De autopiloot moet ArduPilot Rover draaien, met MAVLink op de poort van de bridge en op dezelfde baudrate.',
      secondTip:
        'Adres en poort moeten kloppen met de instellingen van de bridge. De standaardwaarden van DroneBridge zijn ingevuld.',
      thirdTip: 'Sluit andere grondstation-apps, zoals QGroundControl.',
    },
    leadlineSonar: {
      title: 'Wifi-fishfinder',
      description: 'Fishfinder die met Leadline werkt',
      powerStep: 'Zet de fishfinder aan.',
      joinStep: 'Verbind met het wifinetwerk van de fishfinder.',
      firstTip: 'Controleer of de fishfinder is opgeladen en aanstaat.',
      secondTip:
        'Wifi gaat niet door water. Houd de bovenkant van de fishfinder boven water.',
      thirdTip:
        'Je telefoon is misschien naar een ander netwerk overgeschakeld. Kijk op welk netwerk hij zit.',
    },
    deeper: {
      title: 'Deeper',
      description: 'PRO+\u00A02, CHIRP+ of CHIRP+\u00A02',
      powerStep: 'Leg de Deeper in het water om hem te wekken.',
      joinStep: 'Verbind met de wifi van de Deeper of van je range extender.',
      firstTip:
        'Alleen de PRO+\u00A02, CHIRP+ en CHIRP+\u00A02 delen hun diepte met andere apps. Werk de jouwe bij in de Deeper-app en sluit die daarna.',
      secondTip:
        'Een droge Deeper gaat in slaapstand, dus laat hem in het water.',
      thirdTip:
        'Hij deelt diepte, temperatuur en positie, maar geen echo’s. Leadline tekent de bodem als een lijn.',
    },
    kogger: {
      title: 'Kogger',
      description: 'Met de wifi-bridge van Kogger',
      powerStep: 'Zet stroom op de fishfinder en de wifi-bridge.',
      joinStep: 'Verbind met het wifinetwerk van de bridge.',
      firstTip:
        'Fishfinder en bridge moeten dezelfde baudrate hebben. Controleer dat in de Kogger-app en sluit die daarna.',
      secondTip:
        'Zit de fishfinder op de tweede seriële aansluiting van de bridge, tel dan 1 bij de poort op.',
      thirdTip:
        'Hij heeft geen gps. Kies voor dieptekaarten in zijn details de positie van je boot of telefoon.',
    },
    nmeaSounder: {
      title: 'Andere dieptemeter',
      description: 'Verstuurt NMEA 0183 via wifi',
      powerStep: 'Zet de dieptemeter en zijn NMEA 0183-uitvoer aan.',
      joinStep: 'Verbind met de wifi van de dieptemeter of zijn gateway.',
      firstTip:
        'In de handleiding of netwerkinstellingen staan het adres, de poort en of hij UDP of TCP gebruikt. Kies TCP als beide kunnen: een iPhone ontvangt geen UDP-broadcasts.',
      secondTip:
        'Hij moet de diepte als DBT, DBS of DPT versturen. Voor dieptekaarten is ook een positie nodig: zijn eigen of die van je telefoon.',
      thirdTip:
        'NMEA bevat geen echo’s. Leadline tekent de bodem als een lijn.',
    },
  },
  detail: {
    title: 'Apparaat',
    rename: 'Naam wijzigen',
    model: 'Model',
    firmware: 'Firmware',
    hardwareId: 'Hardware-ID',
    copyHardwareId: 'Hardware-ID kopiëren',
    connection: 'Verbinding',
    wifiAddress: 'Wifi · {{address}}',
    features: 'Functies',
    active: 'Actief',
    activate: 'Activeren',
    sonar: 'Fishfinder instellen',
    positionSource: 'Positie van de metingen',
    positionSources: {
      own: {
        title: 'Eigen gps',
        subtitle: 'Voor een fishfinder die je uitwerpt',
      },
      boat: {
        title: 'De voerboot',
        subtitle: 'Als hij aan je boot zit',
      },
      phone: {
        title: 'Deze telefoon',
        subtitle: 'Alleen als je zelf meevaart',
      },
    },
    transducerOffset: 'Transducerdiepte',
    transducerOffsetSubtitle: 'Hoe ver hij onder het oppervlak zit',
    transducerOffsetField: 'Diepte onder het oppervlak ({{unit}})',
    transducerOffsetHint:
      'Wordt opgeteld bij live dieptes en nieuwe scans. Opgeslagen scans houden hun eigen waarde.',
    depthError: 'Voer een diepte van 0 tot {{max}} in.',
    checkForUpdate: 'Zoeken naar update',
    forget: 'Apparaat vergeten',
    forgetTitle: '{{name}} vergeten?',
    forgetMessage:
      'De naam en instellingen worden van deze telefoon verwijderd. Je scans, stekken en routes blijven.',
    forgetConfirm: 'Vergeten',
    trips: 'Vaarten',
    minDepth: 'Minimale diepte',
    minDepthSubtitle: 'Vaarten mijden ondieper water',
    minDepthField: 'Minimale diepte ({{unit}})',
    minDepthHint:
      'De diepgang van de boot, plus marge voor wier. Geldt waar de dieptekaart metingen heeft.',
    noUpdate: 'Firmware-updates',
    updateByGroundStation:
      'Leadline kan ArduPilot niet installeren. Werk het via USB bij met een grondstation zoals Mission Planner.',
    updateByMaker:
      'Leadline kan dit apparaat niet bijwerken. Gebruik de app van de fabrikant.',
  },
  outputs: {
    title: 'Voerbakken en licht',
    hoppers: 'Voerbakken',
    hopper: 'Voerbak {{number}}',
    lights: 'Licht',
    servo: 'Servo-uitgang {{number}}',
    relay: 'Relais {{number}}',
    needed: 'Geef aan waar ze zijn aangesloten om ze in Live te gebruiken.',
    none: 'Geen',
    edit: 'Uitgangen instellen',
    hint: 'Kies de uitgangen van de autopiloot waarop ze zijn aangesloten. Kies er nooit een die een motor of het roer aanstuurt.',
    duplicate: 'Elke voerbak heeft een eigen uitgang nodig.',
    decrease: 'Lagere uitgang voor {{name}}',
    increase: 'Hogere uitgang voor {{name}}',
  },
  activation: {
    title: 'Activering',
    heading: '{{feature}} activeren',
    benefits: {
      sonar:
        'Zie bodem, wier en vis live en neem scans op voor je dieptekaarten.',
      autopilot:
        'Laat de boot zelf naar je stekken, langs routes en weer terug varen.',
    },
    code: 'Activeringscode',
    codeCount: '{{entered}} van {{total}} letters en cijfers',
    problems: {
      incomplete: 'De code heeft {{total}} tekens. Je hebt er {{entered}}.',
      tooLong: 'De code heeft {{total}} tekens. Je hebt er {{entered}}.',
      invalidCharacter:
        'Een code bevat alleen de letters A tot en met Z en cijfers.',
    },
    submit: 'Activeren',
    sending: 'Code versturen…',
    source:
      'Codes krijg je van de fabrikant, die om de hardware-ID kan vragen.',
    notConnected: 'Verbind {{name}} om de code te versturen.',
    otherFeature:
      'Het apparaat heeft de code geaccepteerd, maar het is niet die voor {{feature}}.',
    activeTitle: '{{feature}} is actief',
    activeMessage: 'De functie blijft actief op {{name}}.',
  },
  packType: {
    title: 'Accutype',
    hint: 'Kies wat er op de accu staat. Aan het type zien Leadline en de boot bij welke spanning hij leeg is.',
    fitting: 'Mogelijk bij {{voltage}}',
    notFitting: 'Niet mogelijk bij {{voltage}}',
    names: {
      leadAcid: 'Lood {{voltage}}\u00A0V',
      lithium: 'Li-ion of LiPo {{voltage}}\u00A0V ({{cellCount}}S)',
      lifepo: 'LiFePO4 {{voltage}}\u00A0V ({{cellCount}}S)',
    },
  },
  packCapacity: {
    title: 'Accugrootte',
    field: 'Capaciteit (mAh)',
    hint: 'Die staat op de accu. 10\u00A0Ah is 10000\u00A0mAh.',
    error: 'Vul {{min}} tot {{max}} in. 10\u00A0Ah is 10000\u00A0mAh.',
  },
  gps: {
    title: 'Gps',
    position: 'Positie',
    fix: 'Gevonden',
    noFix: 'Zoeken',
    satellites: 'Satellieten',
    accuracy: 'Precisie',
  },
  hopper: {
    summary: 'Servo-uitgang {{number}} · Afstellen en testen',
    hint: 'Maak de voerbak leeg. Stel af en test tot hij helemaal opengaat en zonder brommen sluit.',
    notConnected: 'Verbind de boot om de voerbak te testen.',
    closed: 'Dicht',
    open: 'Open',
    storedPosition: 'Zoals in de boot',
    duration: 'Blijft open',
    seconds_one: '{{count}} seconde',
    seconds_other: '{{count}} seconden',
    decrease: '{{name}}: minder',
    increase: '{{name}}: meer',
    tooClose: 'Open en dicht zijn bijna gelijk. Zet ze verder uit elkaar.',
    test: 'Testen',
    notStored:
      'De boot heeft de gesloten stand niet opgeslagen. Open de Bootcheck.',
  },
  range: {
    title: 'Actieradius',
    estimate: 'Ongeveer {{distance}} met deze lading',
    unknown: 'Verschijnt na de eerste vaarten, zolang de boot verbonden is',
  },
  wifiChange: {
    title: 'Van wifinetwerk wisselen?',
    message:
      '{{name}} gebruikt wifi. Op een ander netwerk kan Leadline het apparaat niet bereiken.',
    confirm: 'Wifi wisselen',
  },
};
