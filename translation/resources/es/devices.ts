import type {Translation} from '../en';

export const devices: Translation['devices'] = {
  title: 'Equipos',
  scan: 'Buscar',
  connectDevice: 'Conectar un equipo',
  emptyTitle: 'Aún no hay equipos',
  emptyMessage:
    'Conecta tu barco cebador o tu sonda para leer el fondo y cebar justo en el punto.',
  openLive: 'Abrir Directo',
  kinds: {
    boat: 'Barco cebador',
    sonar: 'Sonda',
  },
  kindGroups: {
    boat: 'Barcos cebadores',
    sonar: 'Sondas',
  },
  states: {
    connected: 'Conectado',
    connecting: 'Conectando…',
    lost: 'Perdido, reintentando…',
    disconnected: 'Sin conexión',
  },
  modelAndFirmware: '{{model}} · Firmware {{firmware}}',
  lastSeen: 'Última conexión: {{date}}',
  listHint:
    'Toca un equipo para conectarlo. Un barco y una sonda funcionan a la vez.',
  connectNamed: 'Conectar {{name}}',
  detailsOf: 'Detalles de {{name}}',
  connect: 'Conectar',
  reconnect: 'Reconectar',
  reconnectNamed: 'Reconectar {{name}}',
  disconnect: 'Desconectar',
  openWifiSettings: 'Abrir ajustes de wifi',
  openBluetoothSettings: 'Ajustes de Bluetooth',
  notFound: 'Este equipo ya no está en tu lista.',
  interruption: {
    title: '¿Desconectar {{name}}?',
    mission:
      'El barco va con autopiloto. Sin conexión no podrás pararlo ni dirigirlo.',
    recording: 'El sondeo terminará. Se guarda lo grabado hasta ahora.',
    firmwareUpdate: 'Se cancelará la actualización del firmware.',
    failsafe:
      'Sin conexión, el failsafe puede arrancar los motores. Desármalos antes para que el barco no se mueva.',
  },
  battery: {
    left: 'Izq {{value}}',
    right: 'Der {{value}}',
    percentage: '{{value}}\u00A0%',
    voltage: '{{value}}\u00A0V',
    label: 'Batería {{value}}',
    lowLabel: 'Batería baja, {{value}}',
    title: 'Batería',
    notSet: 'Sin definir',
  },
  failures: {
    permissionDenied: {
      title: 'Falta el permiso de Bluetooth',
      message:
        'Permite el Bluetooth y la ubicación a Leadline en los ajustes del móvil. En los Android antiguos, la ubicación también debe estar activada.',
    },
    bluetoothOff: {
      title: 'El Bluetooth está apagado',
      message: 'Activa el Bluetooth y vuelve a intentarlo.',
    },
    pairingFailed: {
      title: 'No se completó la vinculación',
      message:
        'Vuelve a intentarlo y acepta la vinculación cuando el móvil lo pida. Si no lo pide, quita antes el barco de su lista de Bluetooth.',
    },
    unreachableBluetooth: {
      title: 'Sin respuesta',
      message:
        'Comprueba que esté encendido, al alcance y sin conectar a otro móvil.',
    },
    unreachableWifi: {
      title: 'Sin respuesta',
      message:
        'Comprueba que esté encendido y que tu móvil esté en su red wifi.',
    },
    incompatible: {
      title: 'Este equipo necesita una versión más reciente de Leadline',
      message: 'Actualiza la app y vuelve a intentarlo.',
    },
    notABoat: {
      title: 'Eso no es un barco',
      message:
        'El autopiloto que ha respondido controla otro tipo de vehículo. Leadline solo funciona con ArduPilot Rover.',
    },
    differentDevice: {
      title: 'Ha respondido otro equipo',
      message:
        'Puede que tu móvil esté en el wifi de otro equipo. Cambia de red o toca Buscar en Equipos para añadirlo.',
    },
  },
  flow: {
    choose: '¿Qué equipo tienes?',
    searchTitle: 'Buscando tu barco',
    searchHint: 'Enciéndelo y mantenlo cerca del móvil.',
    foundTitle: 'Toca tu barco',
    pairingHint: 'Si el móvil pide vincularse, acepta.',
    scanning: 'Buscando…',
    scanAgain: 'Buscar de nuevo',
    nothingFoundTitle: 'No se encontró ningún barco',
    unnamed: 'Barco sin nombre',
    saved: 'Ya está en tu lista',
    signal: {
      strong: 'Señal fuerte',
      fair: 'Señal media',
      weak: 'Señal débil',
    },
    setupTitle: 'Prepáralo',
    connectionType: 'Conexión',
    options: {
      bluetooth: 'Bluetooth',
      wifi: 'Wifi',
      udp: 'Wifi (UDP)',
      tcp: 'Wifi (TCP)',
      rangeExtender: 'Repetidor',
    },
    bluetoothStep: 'Activa el Bluetooth y mantén el móvil cerca del barco.',
    returnStep: 'Vuelve aquí y conecta.',
    wifiSettingsHint: 'En Ajustes, vuelve a la primera página y toca Wi-Fi.',
    host: 'Dirección IP',
    hostError: 'Escribe cuatro números con puntos, como {{example}}.',
    port: 'Puerto',
    portError: 'Escribe de 1 a 65535.',
    addressHint:
      'Son los valores habituales. Deben coincidir con los de tu equipo.',
    waitingHint: 'Esperando respuesta de {{address}}.',
    connectedTitle: '{{name}} está conectado',
    connectedMessage: 'La próxima vez, solo tienes que tocarlo en Equipos.',
    helpTitle: 'Qué comprobar',
    wifiTip:
      'Si el móvil dice que la red no tiene internet, mantén la conexión. En un iPhone, permite Red local a Leadline en Ajustes.',
    unitTitle: '¿Qué equipo es?',
    unitMessage:
      'No envía número de serie, así que Leadline no puede distinguir dos iguales.',
    newUnit: 'Añadir como equipo nuevo',
  },
  presets: {
    leadlineBoat: {
      title: 'Barco cebador Bluetooth',
      description: 'Barcos compatibles con Leadline',
      powerStep: 'Enciende el barco.',
      joinStep: 'Mantén el móvil cerca.',
      firstTip:
        'Apaga y enciende el barco, y comprueba que la batería esté cargada.',
      secondTip:
        'Un barco solo se conecta a un móvil a la vez. Desconéctalo de los demás.',
      thirdTip:
        'Aquí solo aparecen los barcos con el protocolo Leadline. Un barco que solo tiene emisora no puede conectarse.',
    },
    ardupilotBoat: {
      title: 'Barco ArduPilot',
      description: 'Autopiloto Rover con puente wifi o Bluetooth',
      powerStep: 'Enciende el barco y espera a que arranque el autopiloto.',
      joinStep:
        'Conéctate a la red del puente wifi del barco, como DroneBridge.',
      firstTip:
        'El autopiloto debe usar ArduPilot Rover, con MAVLink en el puerto del puente y a sus mismos baudios.',
      secondTip:
        'La dirección y el puerto deben coincidir con los ajustes del puente. Los que aparecen son los predeterminados de DroneBridge.',
      thirdTip: 'Cierra otras apps de estación de tierra, como QGroundControl.',
    },
    leadlineSonar: {
      title: 'Sonda wifi',
      description: 'Sonda compatible con Leadline',
      powerStep: 'Enciende la sonda.',
      joinStep: 'Conéctate a la red wifi de la sonda.',
      firstTip: 'Comprueba que la sonda esté cargada y encendida.',
      secondTip:
        'El wifi no atraviesa el agua. Mantén la parte superior de la sonda fuera del agua.',
      thirdTip:
        'Puede que tu móvil haya vuelto a otra red. Comprueba en cuál está.',
    },
    deeper: {
      title: 'Deeper',
      description: 'PRO+\u00A02, CHIRP+ o CHIRP+\u00A02',
      powerStep: 'Mete la Deeper en el agua para activarla.',
      joinStep: 'Conéctate al wifi de la Deeper o de tu repetidor.',
      firstTip:
        'Solo la PRO+\u00A02, la CHIRP+ y la CHIRP+\u00A02 comparten la profundidad con otras apps. Actualiza la tuya en la app de Deeper y luego ciérrala.',
      secondTip: 'Una Deeper se apaga en seco, así que déjala en el agua.',
      thirdTip:
        'Envía profundidad, temperatura y posición, pero no ecos. Leadline dibuja el fondo como una línea.',
    },
    kogger: {
      title: 'Kogger',
      description: 'Con el puente wifi de Kogger',
      powerStep: 'Da corriente a la sonda y a su puente wifi.',
      joinStep: 'Conéctate a la red wifi del puente.',
      firstTip:
        'La sonda y el puente deben usar los mismos baudios. Compruébalo en la app de Kogger y luego ciérrala.',
      secondTip:
        'Si la sonda va a la segunda línea serie del puente, suma 1 al puerto.',
      thirdTip:
        'No tiene GPS. Para las batimetrías, elige en sus detalles la posición del barco o del móvil.',
    },
    nmeaSounder: {
      title: 'Otra sonda',
      description: 'Envía NMEA 0183 por wifi',
      powerStep: 'Enciende la sonda y activa su salida NMEA 0183.',
      joinStep: 'Conéctate al wifi de la sonda o de su pasarela.',
      firstTip:
        'Su manual o sus ajustes de red indican la dirección, el puerto y si usa UDP o TCP. Elige TCP si tiene ambos: un iPhone no recibe difusiones UDP.',
      secondTip:
        'Debe enviar la profundidad como DBT, DBS o DPT. Para las batimetrías también necesita una posición, la suya o la del móvil.',
      thirdTip:
        'NMEA no transmite ecos. Leadline dibuja el fondo como una línea.',
    },
  },
  detail: {
    title: 'Equipo',
    rename: 'Renombrar',
    model: 'Modelo',
    firmware: 'Firmware',
    hardwareId: 'ID de hardware',
    copyHardwareId: 'Copiar ID de hardware',
    connection: 'Conexión',
    wifiAddress: 'Wifi · {{address}}',
    features: 'Funciones',
    active: 'Activa',
    activate: 'Activar',
    sonar: 'Configuración de la sonda',
    positionSource: 'Posición de las lecturas',
    positionSources: {
      own: {
        title: 'Su propio GPS',
        subtitle: 'Para una sonda lanzable',
      },
      boat: {
        title: 'El barco cebador',
        subtitle: 'Cuando va montada en tu barco',
      },
      phone: {
        title: 'Este móvil',
        subtitle: 'Solo si tú también vas a bordo',
      },
    },
    transducerOffset: 'Calado del transductor',
    transducerOffsetSubtitle: 'Cuánto queda bajo la superficie',
    transducerOffsetField: 'Profundidad bajo la superficie ({{unit}})',
    transducerOffsetHint:
      'Se suma a las profundidades en directo y a los nuevos sondeos. Los guardados conservan su valor.',
    depthError: 'Escribe una profundidad de 0 a {{max}}.',
    checkForUpdate: 'Buscar actualización',
    forget: 'Olvidar equipo',
    forgetTitle: '¿Olvidar {{name}}?',
    forgetMessage:
      'Su nombre y sus ajustes se borran de este móvil. Tus sondeos, puntos y rutas se conservan.',
    forgetConfirm: 'Olvidar',
    trips: 'Trayectos',
    minDepth: 'Profundidad mínima',
    minDepthSubtitle: 'Los trayectos evitan aguas menos profundas',
    minDepthField: 'Profundidad mínima ({{unit}})',
    minDepthHint:
      'El calado del barco, más un margen para las algas. Se aplica donde el mapa tiene sondeos.',
    noUpdate: 'Actualizaciones de firmware',
    updateByGroundStation:
      'Leadline no puede instalar ArduPilot. Actualízalo por USB con una estación de tierra como Mission Planner.',
    updateByMaker:
      'Leadline no puede actualizar este equipo. Usa la app del fabricante.',
  },
  outputs: {
    title: 'Tolvas y luces',
    hoppers: 'Tolvas',
    hopper: 'Tolva {{number}}',
    lights: 'Luces',
    servo: 'Salida de servo {{number}}',
    relay: 'Relé {{number}}',
    needed: 'Indica dónde están conectadas para usarlas desde Directo.',
    none: 'Ninguno',
    edit: 'Asignar salidas',
    hint: 'Elige las salidas del autopiloto a las que están conectadas. No elijas nunca una que mueva un motor o el timón.',
    duplicate: 'Cada tolva necesita su propia salida.',
    decrease: 'Salida anterior para {{name}}',
    increase: 'Salida siguiente para {{name}}',
  },
  activation: {
    title: 'Activación',
    heading: 'Activar {{feature}}',
    benefits: {
      sonar:
        'Mira el fondo, las algas y los peces en directo, y graba sondeos para tus batimetrías.',
      autopilot: 'El barco va a tus puntos, sigue rutas y vuelve él solo.',
    },
    code: 'Código de activación',
    codeCount: '{{entered}} de {{total}} letras y cifras',
    problems: {
      incomplete: 'El código tiene {{total}} caracteres. Llevas {{entered}}.',
      tooLong: 'El código tiene {{total}} caracteres. Llevas {{entered}}.',
      invalidCharacter: 'Un código solo tiene letras de la A a la Z y cifras.',
    },
    submit: 'Activar',
    sending: 'Enviando el código…',
    source:
      'Los códigos los da el fabricante, que puede pedirte el ID de hardware.',
    notConnected: 'Conecta {{name}} para enviarle el código.',
    otherFeature:
      'El equipo ha aceptado el código, pero no es el de la función {{feature}}.',
    activeTitle: '{{feature}}: función activa',
    activeMessage: 'Queda activa en {{name}}.',
  },
  packType: {
    title: 'Tipo de batería',
    hint: 'Elige lo que pone en la batería. El tipo indica a Leadline y al barco a qué voltaje está agotada.',
    fitting: 'Posible con {{voltage}}',
    notFitting: 'Imposible con {{voltage}}',
    names: {
      leadAcid: 'Plomo {{voltage}}\u00A0V',
      lithium: 'Li-ion o LiPo {{voltage}}\u00A0V ({{cellCount}}S)',
      lifepo: 'LiFePO4 {{voltage}}\u00A0V ({{cellCount}}S)',
    },
  },
  packCapacity: {
    title: 'Capacidad de la batería',
    field: 'Capacidad (mAh)',
    hint: 'Viene impresa en la batería. 10\u00A0Ah son 10000\u00A0mAh.',
    error: 'Escribe de {{min}} a {{max}}. 10\u00A0Ah son 10000\u00A0mAh.',
  },
  gps: {
    title: 'GPS',
    position: 'Posición',
    fix: 'Encontrada',
    noFix: 'Buscando',
    satellites: 'Satélites',
    accuracy: 'Precisión',
  },
  hopper: {
    summary: 'Salida de servo {{number}} · Ajustar y probar',
    hint: 'Vacía la tolva. Ajusta y prueba hasta que abra del todo y cierre sin zumbar.',
    notConnected: 'Conecta el barco para probar la tolva.',
    closed: 'Cerrada',
    open: 'Abierta',
    storedPosition: 'Como en el barco',
    duration: 'Tiempo abierta',
    seconds_one: '{{count}} segundo',
    seconds_other: '{{count}} segundos',
    decrease: '{{name}}: menos',
    increase: '{{name}}: más',
    tooClose: 'Abierta y cerrada son casi iguales. Sepáralas más.',
    test: 'Probar',
    notStored:
      'El barco no ha guardado la posición de cierre. Abre la revisión del barco.',
  },
  range: {
    title: 'Autonomía',
    estimate: 'Unos {{distance}} con esta carga',
    unknown: 'Aparece tras los primeros trayectos, con el barco conectado',
  },
  wifiChange: {
    title: '¿Cambiar de red wifi?',
    message:
      '{{name}} usa wifi. En otra red, Leadline no puede comunicarse con el equipo.',
    confirm: 'Cambiar de wifi',
  },
};
