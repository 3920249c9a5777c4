import type {Translation} from '../en';

export const devices: Translation['devices'] = {
  title: 'Dispositivi',
  scan: 'Cerca',
  connectDevice: 'Collega un dispositivo',
  emptyTitle: 'Ancora nessun dispositivo',
  emptyMessage:
    'Collega il barchino o l’ecoscandaglio per leggere il fondale e pasturare proprio sullo spot.',
  openLive: 'Apri Live',
  kinds: {
    boat: 'Barchino',
    sonar: 'Ecoscandaglio',
  },
  kindGroups: {
    boat: 'Barchini',
    sonar: 'Ecoscandagli',
  },
  states: {
    connected: 'Collegato',
    connecting: 'Connessione…',
    lost: 'Perso, nuovo tentativo…',
    disconnected: 'Non collegato',
  },
  modelAndFirmware: '{{model}} · Firmware {{firmware}}',
  lastSeen: 'Ultima connessione: {{date}}',
  listHint:
    'Tocca un dispositivo per collegarlo. Un barchino e un ecoscandaglio funzionano insieme.',
  connectNamed: 'Collega {{name}}',
  detailsOf: 'Dettagli di {{name}}',
  connect: 'Collega',
  reconnect: 'Ricollega',
  reconnectNamed: 'Ricollega {{name}}',
  disconnect: 'Scollega',
  openWifiSettings: 'Apri impostazioni Wi-Fi',
  openBluetoothSettings: 'Impostazioni Bluetooth',
  notFound: 'Questo dispositivo non è più nel tuo elenco.',
  interruption: {
    title: 'Scollegare {{name}}?',
    mission:
      'Il barchino va con l’autopilota. Senza connessione non puoi fermarlo né guidarlo.',
    recording:
      'La scansione terminerà. Quanto registrato finora viene salvato.',
    firmwareUpdate: 'L’aggiornamento del firmware verrà annullato.',
    failsafe:
      'Senza connessione il failsafe può avviare i motori. Disarmali prima, così il barchino resta fermo.',
  },
  battery: {
    left: 'SX {{value}}',
    right: 'DX {{value}}',
    percentage: '{{value}}%',
    voltage: '{{value}}\u00A0V',
    label: 'Batteria {{value}}',
    lowLabel: 'Batteria scarica, {{value}}',
    title: 'Batteria',
    notSet: 'Non impostato',
  },
  failures: {
    permissionDenied: {
      title: 'Serve il permesso Bluetooth',
      message:
        'Consenti Bluetooth e posizione a Leadline nelle impostazioni del telefono. Sugli Android meno recenti la posizione deve anche essere attiva.',
    },
    bluetoothOff: {
      title: 'Il Bluetooth è spento',
      message: 'Attiva il Bluetooth e riprova.',
    },
    pairingFailed: {
      title: 'Abbinamento non completato',
      message:
        'Riprova e accetta l’abbinamento quando il telefono lo chiede. Se non lo chiede, rimuovi prima il barchino dal suo elenco Bluetooth.',
    },
    unreachableBluetooth: {
      title: 'Nessuna risposta',
      message:
        'Controlla che sia acceso, a portata e non collegato a un altro telefono.',
    },
    unreachableWifi: {
      title: 'Nessuna risposta',
      message:
        'Controlla che sia acceso e che il telefono sia sulla sua rete Wi-Fi.',
    },
    incompatible: {
      title: 'Questo dispositivo richiede una versione più recente di Leadline',
      message: 'Aggiorna l’app e riprova.',
    },
    notABoat: {
      title: 'Non è un barchino',
      message:
        'L’autopilota che ha risposto comanda un altro tipo di veicolo. Leadline funziona solo con ArduPilot Rover.',
    },
    differentDevice: {
      title: 'Ha risposto un altro dispositivo',
      message:
        'Forse il telefono è sul Wi-Fi di un altro dispositivo. Cambia rete, oppure tocca Cerca in Dispositivi per aggiungerlo.',
    },
  },
  flow: {
    choose: 'Che cosa hai?',
    searchTitle: 'Ricerca del barchino',
    searchHint: 'Accendilo e tienilo vicino al telefono.',
    foundTitle: 'Tocca il tuo barchino',
    pairingHint: 'Se il telefono chiede l’abbinamento, accetta.',
    scanning: 'Ricerca…',
    scanAgain: 'Cerca ancora',
    nothingFoundTitle: 'Nessun barchino trovato',
    unnamed: 'Barchino senza nome',
    saved: 'Già nel tuo elenco',
    signal: {
      strong: 'Segnale forte',
      fair: 'Segnale medio',
      weak: 'Segnale debole',
    },
    setupTitle: 'Preparalo',
    connectionType: 'Connessione',
    options: {
      bluetooth: 'Bluetooth',
      wifi: 'Wi-Fi',
      udp: 'Wi-Fi (UDP)',
      tcp: 'Wi-Fi (TCP)',
      rangeExtender: 'Range extender',
    },
    bluetoothStep:
      'Attiva il Bluetooth e tieni il telefono vicino al barchino.',
    returnStep: 'Torna qui e collegati.',
    wifiSettingsHint: 'In Impostazioni, torna alla prima pagina e tocca Wi-Fi.',
    host: 'Indirizzo IP',
    hostError: 'Inserisci quattro numeri separati da punti, come {{example}}.',
    port: 'Porta',
    portError: 'Inserisci da 1 a 65535.',
    addressHint:
      'Questi sono i valori abituali. Devono corrispondere al tuo dispositivo.',
    waitingHint: 'In attesa di risposta da {{address}}.',
    connectedTitle: '{{name}} è collegato',
    connectedMessage: 'La prossima volta basta toccarlo in Dispositivi.',
    helpTitle: 'Cosa controllare',
    wifiTip:
      'Se il telefono dice che la rete non ha Internet, mantieni la connessione. Su iPhone, consenti Rete locale a Leadline in Impostazioni.',
    unitTitle: 'Quale dispositivo è?',
    unitMessage:
      'Non invia un numero di serie, quindi Leadline non può distinguerne due.',
    newUnit: 'Aggiungi come nuovo dispositivo',
  },
  presets: {
    leadlineBoat: {
      title: 'Barchino Bluetooth',
      description: 'Barchini compatibili con Leadline',
      powerStep: 'Accendi il barchino.',
      joinStep: 'Tieni il telefono vicino.',
      firstTip:
        'Spegni e riaccendi il barchino e controlla che la batteria sia carica.',
      secondTip:
        'Un barchino comunica con un telefono alla volta. Scollegalo dagli altri.',
      thirdTip:
        'Qui compaiono solo i barchini con protocollo Leadline. Uno con il solo radiocomando non può collegarsi.',
    },
    ardupilotBoat: {
      title: 'Barchino ArduPilot',
      description: 'Autopilota Rover con bridge Wi-Fi o Bluetooth',
      powerStep: 'Accendi il barchino e attendi l’avvio dell’autopilota.',
      joinStep:
        'Collegati al Wi-Fi del bridge del barchino, ad esempio DroneBridge.',
      firstTip:
        'L’autopilota deve usare ArduPilot Rover, con MAVLink sulla porta del bridge e al suo stesso baud rate.',
      secondTip:
        'Indirizzo e porta devono corrispondere alle impostazioni del bridge. Quelli inseriti sono i predefiniti di DroneBridge.',
      thirdTip:
        'Chiudi le altre app di stazione di terra, come QGroundControl.',
    },
    leadlineSonar: {
      title: 'Ecoscandaglio Wi-Fi',
      description: 'Ecoscandaglio compatibile con Leadline',
      powerStep: 'Accendi l’ecoscandaglio.',
      joinStep: 'Collegati alla rete Wi-Fi dell’ecoscandaglio.',
      firstTip: 'Controlla che l’ecoscandaglio sia carico e acceso.',
      secondTip:
        'Il Wi-Fi non passa nell’acqua. Tieni la parte alta dell’ecoscandaglio sopra la superficie.',
      thirdTip:
        'Forse il telefono è tornato su un’altra rete. Controlla su quale si trova.',
    },
    deeper: {
      title: 'Deeper',
      description: 'PRO+\u00A02, CHIRP+ o CHIRP+\u00A02',
      powerStep: 'Metti il Deeper in acqua per attivarlo.',
      joinStep: 'Collegati al Wi-Fi del Deeper o del tuo range extender.',
      firstTip:
        'Solo PRO+\u00A02, CHIRP+ e CHIRP+\u00A02 condividono la profondità con altre app. Aggiorna il tuo nell’app Deeper, poi chiudila.',
      secondTip:
        'All’asciutto un Deeper va in standby, quindi lascialo in acqua.',
      thirdTip:
        'Trasmette profondità, temperatura e posizione, ma non gli echi. Leadline disegna il fondale come una linea.',
    },
    kogger: {
      title: 'Kogger',
      description: 'Con il bridge Wi-Fi di Kogger',
      powerStep: 'Alimenta l’ecoscandaglio e il suo bridge Wi-Fi.',
      joinStep: 'Collegati alla rete Wi-Fi del bridge.',
      firstTip:
        'Ecoscandaglio e bridge devono avere lo stesso baud rate. Controllali nell’app Kogger, poi chiudila.',
      secondTip:
        'Se l’ecoscandaglio è sulla seconda seriale del bridge, aggiungi 1 alla porta.',
      thirdTip:
        'Non ha il GPS. Per le batimetrie, scegli nei suoi dettagli la posizione del barchino o del telefono.',
    },
    nmeaSounder: {
      title: 'Altro ecoscandaglio',
      description: 'Invia NMEA 0183 via Wi-Fi',
      powerStep: 'Accendi l’ecoscandaglio e attiva l’uscita NMEA 0183.',
      joinStep: 'Collegati al Wi-Fi dell’ecoscandaglio o del suo gateway.',
      firstTip:
        'Il manuale o le impostazioni di rete indicano indirizzo, porta e se usa UDP o TCP. Se li ha entrambi scegli TCP: un iPhone non riceve i broadcast UDP.',
      secondTip:
        'Deve inviare la profondità come DBT, DBS o DPT. Per le batimetrie serve anche una posizione, la sua o quella del telefono.',
      thirdTip:
        'NMEA non trasmette gli echi. Leadline disegna il fondale come una linea.',
    },
  },
  detail: {
    title: 'Dispositivo',
    rename: 'Rinomina',
    model: 'Modello',
    firmware: 'Firmware',
    hardwareId: 'ID hardware',
    copyHardwareId: 'Copia ID hardware',
    connection: 'Connessione',
    wifiAddress: 'Wi-Fi · {{address}}',
    features: 'Funzioni',
    active: 'Attivo',
    activate: 'Attiva',
    sonar: 'Configurazione ecoscandaglio',
    positionSource: 'Posizione delle letture',
    positionSources: {
      own: {
        title: 'Il suo GPS',
        subtitle: 'Per un ecoscandaglio da lancio',
      },
      boat: {
        title: 'Il barchino',
        subtitle: 'Quando è montato sul barchino',
      },
      phone: {
        title: 'Questo telefono',
        subtitle: 'Solo se sei a bordo anche tu',
      },
    },
    transducerOffset: 'Immersione del trasduttore',
    transducerOffsetSubtitle: 'Quanto sta sotto la superficie',
    transducerOffsetField: 'Profondità sotto la superficie ({{unit}})',
    transducerOffsetHint:
      'Si somma alle profondità live e alle nuove scansioni. Quelle salvate mantengono il loro valore.',
    depthError: 'Inserisci una profondità da 0 a {{max}}.',
    checkForUpdate: 'Cerca aggiornamenti',
    forget: 'Dimentica dispositivo',
    forgetTitle: 'Dimenticare {{name}}?',
    forgetMessage:
      'Nome e impostazioni vengono rimossi da questo telefono. Scansioni, spot e rotte restano.',
    forgetConfirm: 'Dimentica',
    trips: 'Tragitti',
    minDepth: 'Profondità minima',
    minDepthSubtitle: 'I tragitti evitano l’acqua più bassa',
    minDepthField: 'Profondità minima ({{unit}})',
    minDepthHint:
      'Il pescaggio del barchino, più un margine per gli erbai. Vale dove la mappa ha misure.',
    noUpdate: 'Aggiornamenti firmware',
    updateByGroundStation:
      'Leadline non può installare ArduPilot. Aggiornalo via USB con una stazione di terra come Mission Planner.',
    updateByMaker:
      'Leadline non può aggiornare questo dispositivo. Usa l’app del produttore.',
  },
  outputs: {
    title: 'Vasche e luci',
    hoppers: 'Vasche',
    hopper: 'Vasca {{number}}',
    lights: 'Luci',
    servo: 'Uscita servo {{number}}',
    relay: 'Relè {{number}}',
    needed: 'Indica dove sono collegate per usarle da Live.',
    none: 'Nessuno',
    edit: 'Imposta uscite',
    hint: 'Scegli le uscite dell’autopilota a cui sono collegate. Non sceglierne mai una che comanda un motore o il timone.',
    duplicate: 'Ogni vasca deve avere la sua uscita.',
    decrease: 'Uscita precedente per {{name}}',
    increase: 'Uscita successiva per {{name}}',
  },
  activation: {
    title: 'Attivazione',
    heading: 'Attiva {{feature}}',
    benefits: {
      sonar:
        'Guarda fondale, erbai e pesci dal vivo e registra scansioni per le tue batimetrie.',
      autopilot:
        'Il barchino raggiunge i tuoi spot, segue le rotte e rientra da solo.',
    },
    code: 'Codice di attivazione',
    codeCount: '{{entered}} di {{total}} lettere e cifre',
    problems: {
      incomplete: 'Il codice ha {{total}} caratteri. Inseriti: {{entered}}.',
      tooLong: 'Il codice ha {{total}} caratteri. Inseriti: {{entered}}.',
      invalidCharacter:
        'Un codice contiene solo lettere dalla A alla Z e cifre.',
    },
    submit: 'Attiva',
    sending: 'Invio del codice…',
    source:
      'I codici li fornisce il produttore, che può chiederti l’ID hardware.',
    notConnected: 'Collega {{name}} per inviargli il codice.',
    otherFeature:
      'Il dispositivo ha accettato il codice, ma non è quello della funzione {{feature}}.',
    activeTitle: '{{feature}} attivo',
    activeMessage: 'Resta attivo su {{name}}.',
  },
  packType: {
    title: 'Tipo di batteria',
    hint: 'Scegli ciò che è scritto sulla batteria. Il tipo dice a Leadline e al barchino a quale tensione è scarica.',
    fitting: 'Possibile a {{voltage}}',
    notFitting: 'Impossibile a {{voltage}}',
    names: {
      leadAcid: 'Piombo {{voltage}}\u00A0V',
      lithium: 'Li-ion o LiPo {{voltage}}\u00A0V ({{cellCount}}S)',
      lifepo: 'LiFePO4 {{voltage}}\u00A0V ({{cellCount}}S)',
    },
  },
  packCapacity: {
    title: 'Capacità della batteria',
    field: 'Capacità (mAh)',
    hint: 'È scritta sulla batteria. 10\u00A0Ah sono 10000\u00A0mAh.',
    error: 'Inserisci da {{min}} a {{max}}. 10\u00A0Ah sono 10000\u00A0mAh.',
  },
  gps: {
    title: 'GPS',
    position: 'Posizione',
    fix: 'Trovata',
    noFix: 'In ricerca',
    satellites: 'Satelliti',
    accuracy: 'Precisione',
  },
  hopper: {
    summary: 'Uscita servo {{number}} · Regola e prova',
    hint: 'Svuota la vasca. Regola e prova finché si apre del tutto e si chiude senza ronzare.',
    notConnected: 'Collega il barchino per provare la vasca.',
    closed: 'Chiusa',
    open: 'Aperta',
    storedPosition: 'Come sul barchino',
    duration: 'Resta aperta per',
    seconds_one: '{{count}} secondo',
    seconds_other: '{{count}} secondi',
    decrease: '{{name}}: meno',
    increase: '{{name}}: più',
    tooClose: 'Aperta e chiusa sono quasi uguali. Allontanale di più.',
    test: 'Prova',
    notStored:
      'Il barchino non ha salvato la posizione di chiusura. Apri il controllo del barchino.',
  },
  range: {
    title: 'Autonomia',
    estimate: 'Circa {{distance}} con questa carica',
    unknown: 'Appare dopo i primi tragitti, con il barchino collegato',
  },
  wifiChange: {
    title: 'Cambiare rete Wi-Fi?',
    message:
      '{{name}} usa il Wi-Fi. Su un’altra rete Leadline non può raggiungere il dispositivo.',
    confirm: 'Cambia Wi-Fi',
  },
};
