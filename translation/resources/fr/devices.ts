import type {Translation} from '../en';

export const devices: Translation['devices'] = {
  title: 'Appareils',
  scan: 'Chercher',
  connectDevice: 'Connecter un appareil',
  emptyTitle: 'Aucun appareil',
  emptyMessage:
    'Connectez votre bateau amorceur ou votre sondeur pour lire le fond et amorcer pile sur le spot.',
  openLive: 'Ouvrir Direct',
  kinds: {
    boat: 'Bateau amorceur',
    sonar: 'Sondeur',
  },
  kindGroups: {
    boat: 'Bateaux amorceurs',
    sonar: 'Sondeurs',
  },
  states: {
    connected: 'Connecté',
    connecting: 'Connexion…',
    lost: 'Perdu, nouvel essai…',
    disconnected: 'Non connecté',
  },
  modelAndFirmware: '{{model}} · Firmware {{firmware}}',
  lastSeen: 'Dernière connexion\u00A0: {{date}}',
  listHint:
    'Touchez un appareil pour le connecter. Un bateau et un sondeur fonctionnent ensemble.',
  connectNamed: 'Connecter {{name}}',
  detailsOf: 'Détails de {{name}}',
  connect: 'Connecter',
  reconnect: 'Reconnecter',
  reconnectNamed: 'Reconnecter {{name}}',
  disconnect: 'Déconnecter',
  openWifiSettings: 'Ouvrir les réglages Wi-Fi',
  openBluetoothSettings: 'Réglages Bluetooth',
  notFound: 'Cet appareil n’est plus dans votre liste.',
  interruption: {
    title: 'Déconnecter {{name}}\u00A0?',
    mission:
      'Le bateau est en pilote auto. Sans connexion, vous ne pourrez ni l’arrêter ni le diriger.',
    recording: 'Cela termine le scan. Ce qui est déjà enregistré est conservé.',
    firmwareUpdate: 'La mise à jour du firmware sera annulée.',
    failsafe:
      'Sans connexion, le failsafe peut démarrer les moteurs. Désarmez-les d’abord pour que le bateau reste sur place.',
  },
  battery: {
    left: 'G {{value}}',
    right: 'D {{value}}',
    percentage: '{{value}}\u00A0%',
    voltage: '{{value}}\u00A0V',
    label: 'Batterie {{value}}',
    lowLabel: 'Batterie faible, {{value}}',
    title: 'Batterie',
    notSet: 'Non défini',
  },
  failures: {
    permissionDenied: {
      title: 'Autorisation Bluetooth requise',
      message:
        'Autorisez le Bluetooth et la localisation pour Leadline dans les réglages du téléphone. Sur les anciens Android, la localisation doit aussi être activée.',
    },
    bluetoothOff: {
      title: 'Le Bluetooth est désactivé',
      message: 'Activez le Bluetooth, puis réessayez.',
    },
    pairingFailed: {
      title: 'Le jumelage n’a pas abouti',
      message:
        'Réessayez et acceptez le jumelage quand le téléphone le demande. S’il ne demande rien, retirez d’abord le bateau de sa liste Bluetooth.',
    },
    unreachableBluetooth: {
      title: 'Pas de réponse',
      message:
        'Vérifiez qu’il est allumé, à portée et non connecté à un autre téléphone.',
    },
    unreachableWifi: {
      title: 'Pas de réponse',
      message:
        'Vérifiez qu’il est allumé et que votre téléphone est sur son réseau Wi-Fi.',
    },
    incompatible: {
      title: 'Cet appareil exige une version plus récente de Leadline',
      message: 'Mettez l’app à jour, puis réessayez.',
    },
    notABoat: {
      title: 'Ce n’est pas un bateau',
      message:
        'Le pilote auto qui a répondu commande un autre type de véhicule. Leadline ne fonctionne qu’avec ArduPilot Rover.',
    },
    differentDevice: {
      title: 'Un autre appareil a répondu',
      message:
        'Votre téléphone est peut-être sur le Wi-Fi d’un autre appareil. Changez de réseau, ou touchez Chercher dans Appareils pour l’ajouter.',
    },
  },
  flow: {
    choose: 'Quel est votre matériel\u00A0?',
    searchTitle: 'Recherche de votre bateau',
    searchHint: 'Allumez-le et gardez-le près de votre téléphone.',
    foundTitle: 'Touchez votre bateau',
    pairingHint: 'Si votre téléphone propose le jumelage, acceptez.',
    scanning: 'Recherche…',
    scanAgain: 'Chercher à nouveau',
    nothingFoundTitle: 'Aucun bateau trouvé',
    unnamed: 'Bateau sans nom',
    saved: 'Déjà dans votre liste',
    signal: {
      strong: 'Signal fort',
      fair: 'Signal moyen',
      weak: 'Signal faible',
    },
    setupTitle: 'Préparez-le',
    connectionType: 'Connexion',
    options: {
      bluetooth: 'Bluetooth',
      wifi: 'Wi-Fi',
      udp: 'Wi-Fi (UDP)',
      tcp: 'Wi-Fi (TCP)',
      rangeExtender: 'Amplificateur',
    },
    bluetoothStep:
      'Activez le Bluetooth et gardez votre téléphone près du bateau.',
    returnStep: 'Revenez ici et connectez-vous.',
    wifiSettingsHint:
      'Dans Réglages, revenez à la première page et touchez Wi-Fi.',
    host: 'Adresse IP',
    hostError:
      'Saisissez quatre nombres séparés par des points, comme {{example}}.',
    port: 'Port',
    portError: 'Saisissez de 1 à 65535.',
    addressHint:
      'Ce sont les valeurs habituelles. Elles doivent correspondre à votre appareil.',
    waitingHint: 'En attente d’une réponse de {{address}}.',
    connectedTitle: '{{name}} est connecté',
    connectedMessage:
      'La prochaine fois, touchez-le simplement dans Appareils.',
    helpTitle: 'Points à vérifier',
    wifiTip:
      'Si le téléphone signale que le réseau n’a pas Internet, restez connecté. Sur iPhone, autorisez Réseau local pour Leadline dans Réglages.',
    unitTitle: 'De quel appareil s’agit-il\u00A0?',
    unitMessage:
      'Il n’envoie pas de numéro de série, Leadline ne peut donc pas en distinguer deux.',
    newUnit: 'Ajouter comme nouvel appareil',
  },
  presets: {
    leadlineBoat: {
      title: 'Bateau amorceur Bluetooth',
      description: 'Bateaux compatibles Leadline',
      powerStep: 'Allumez le bateau.',
      joinStep: 'Gardez votre téléphone à proximité.',
      firstTip:
        'Éteignez et rallumez le bateau, et vérifiez que sa batterie est chargée.',
      secondTip:
        'Un bateau ne communique qu’avec un téléphone à la fois. Déconnectez-le des autres.',
      thirdTip:
        'Seuls les bateaux utilisant le protocole Leadline apparaissent ici. Un bateau à simple radiocommande ne peut pas se connecter.',
    },
    ardupilotBoat: {
      title: 'Bateau ArduPilot',
      description: 'Pilote auto Rover avec pont Wi-Fi ou Bluetooth',
      powerStep: 'Allumez le bateau et laissez son pilote auto démarrer.',
      joinStep:
        'Rejoignez le réseau du pont Wi-Fi du bateau, par exemple DroneBridge.',
      firstTip:
        'Le pilote auto doit utiliser ArduPilot Rover, avec MAVLink sur le port relié au pont, au même débit en bauds.',
      secondTip:
        'L’adresse et le port doivent correspondre aux réglages du pont. Les valeurs préremplies sont celles de DroneBridge.',
      thirdTip:
        'Fermez les autres apps de station au sol, comme QGroundControl.',
    },
    leadlineSonar: {
      title: 'Sondeur Wi-Fi',
      description: 'Sondeur compatible Leadline',
      powerStep: 'Allumez le sondeur.',
      joinStep: 'Rejoignez le réseau Wi-Fi du sondeur.',
      firstTip: 'Vérifiez que le sondeur est chargé et allumé.',
      secondTip:
        'Le Wi-Fi ne traverse pas l’eau. Gardez le haut du sondeur hors de l’eau.',
      thirdTip:
        'Votre téléphone est peut-être repassé sur un autre réseau. Vérifiez lequel.',
    },
    deeper: {
      title: 'Deeper',
      description: 'PRO+\u00A02, CHIRP+ ou CHIRP+\u00A02',
      powerStep: 'Mettez le Deeper à l’eau pour le réveiller.',
      joinStep: 'Rejoignez le Wi-Fi du Deeper ou de votre amplificateur.',
      firstTip:
        'Seuls les PRO+\u00A02, CHIRP+ et CHIRP+\u00A02 partagent la profondeur avec d’autres apps. Mettez le vôtre à jour dans l’app Deeper, puis fermez-la.',
      secondTip:
        'Un Deeper se met en veille au sec\u00A0: laissez-le dans l’eau.',
      thirdTip:
        'Il transmet profondeur, température et position, mais pas les échos. Leadline trace le fond sous forme de ligne.',
    },
    kogger: {
      title: 'Kogger',
      description: 'Avec le pont Wi-Fi de Kogger',
      powerStep: 'Alimentez le sondeur et son pont Wi-Fi.',
      joinStep: 'Rejoignez le réseau Wi-Fi du pont.',
      firstTip:
        'Le sondeur et le pont doivent avoir le même débit en bauds. Vérifiez-le dans l’app Kogger, puis fermez-la.',
      secondTip:
        'Si le sondeur est relié à la deuxième liaison série du pont, ajoutez 1 au port.',
      thirdTip:
        'Il n’a pas de GPS. Pour la bathymétrie, choisissez dans ses détails la position du bateau ou du téléphone.',
    },
    nmeaSounder: {
      title: 'Autre sondeur',
      description: 'Envoie du NMEA 0183 en Wi-Fi',
      powerStep: 'Allumez le sondeur et activez sa sortie NMEA 0183.',
      joinStep: 'Rejoignez le Wi-Fi du sondeur ou de sa passerelle.',
      firstTip:
        'Sa notice ou ses réglages réseau indiquent l’adresse, le port et s’il utilise UDP ou TCP. Choisissez TCP s’il propose les deux\u00A0: un iPhone ne reçoit pas les diffusions UDP.',
      secondTip:
        'Il doit envoyer la profondeur en DBT, DBS ou DPT. Pour la bathymétrie, il faut aussi une position\u00A0: la sienne ou celle du téléphone.',
      thirdTip:
        'Le NMEA ne transmet pas les échos. Leadline trace le fond sous forme de ligne.',
    },
  },
  detail: {
    title: 'Appareil',
    rename: 'Renommer',
    model: 'Modèle',
    firmware: 'Firmware',
    hardwareId: 'ID matériel',
    copyHardwareId: 'Copier l’ID matériel',
    connection: 'Connexion',
    wifiAddress: 'Wi-Fi · {{address}}',
    features: 'Fonctions',
    active: 'Actif',
    activate: 'Activer',
    sonar: 'Réglage du sondeur',
    positionSource: 'Position des mesures',
    positionSources: {
      own: {
        title: 'Son propre GPS',
        subtitle: 'Pour un sondeur à lancer',
      },
      boat: {
        title: 'Le bateau amorceur',
        subtitle: 'Quand il est monté sur le bateau',
      },
      phone: {
        title: 'Ce téléphone',
        subtitle: 'Seulement si vous êtes à bord',
      },
    },
    transducerOffset: 'Immersion de la sonde',
    transducerOffsetSubtitle: 'Sa profondeur sous la surface',
    transducerOffsetField: 'Profondeur sous la surface ({{unit}})',
    transducerOffsetHint:
      'S’ajoute aux profondeurs en direct et aux nouveaux scans. Les scans enregistrés gardent leur valeur.',
    depthError: 'Saisissez une profondeur de 0 à {{max}}.',
    checkForUpdate: 'Chercher une mise à jour',
    forget: 'Oublier l’appareil',
    forgetTitle: 'Oublier {{name}}\u00A0?',
    forgetMessage:
      'Son nom et ses réglages sont effacés de ce téléphone. Vos scans, spots et parcours sont conservés.',
    forgetConfirm: 'Oublier',
    trips: 'Trajets',
    minDepth: 'Profondeur minimale',
    minDepthSubtitle: 'Les trajets contournent les eaux moins profondes',
    minDepthField: 'Profondeur minimale ({{unit}})',
    minDepthHint:
      'Le tirant d’eau du bateau, plus une marge pour les herbiers. S’applique là où la carte a des mesures.',
    noUpdate: 'Mises à jour du firmware',
    updateByGroundStation:
      'Leadline ne peut pas installer ArduPilot. Mettez-le à jour par USB avec une station au sol comme Mission Planner.',
    updateByMaker:
      'Leadline ne peut pas mettre cet appareil à jour. Utilisez l’app du fabricant.',
  },
  outputs: {
    title: 'Trémies et feux',
    hoppers: 'Trémies',
    hopper: 'Trémie {{number}}',
    lights: 'Feux',
    servo: 'Sortie servo {{number}}',
    relay: 'Relais {{number}}',
    needed: 'Indiquez où ils sont branchés pour les utiliser dans Direct.',
    none: 'Aucun',
    edit: 'Définir les sorties',
    hint: 'Choisissez les sorties du pilote auto où ils sont branchés. N’en choisissez jamais une qui commande un moteur ou le gouvernail.',
    duplicate: 'Chaque trémie doit avoir sa propre sortie.',
    decrease: 'Sortie précédente pour {{name}}',
    increase: 'Sortie suivante pour {{name}}',
  },
  activation: {
    title: 'Activation',
    heading: 'Activer\u00A0: {{feature}}',
    benefits: {
      sonar:
        'Voyez le fond, les herbiers et les poissons en direct, et enregistrez des scans pour votre bathymétrie.',
      autopilot:
        'Le bateau rejoint vos spots, suit vos parcours et revient tout seul.',
    },
    code: 'Code d’activation',
    codeCount: '{{entered}} sur {{total}} lettres et chiffres',
    problems: {
      incomplete:
        'Le code compte {{total}} caractères. Vous en avez saisi {{entered}}.',
      tooLong:
        'Le code compte {{total}} caractères. Vous en avez saisi {{entered}}.',
      invalidCharacter:
        'Un code ne contient que des lettres de A à Z et des chiffres.',
    },
    submit: 'Activer',
    sending: 'Envoi du code…',
    source:
      'Les codes sont fournis par le fabricant, qui peut demander l’ID matériel.',
    notConnected: 'Connectez {{name}} pour lui envoyer le code.',
    otherFeature:
      'L’appareil a accepté le code, mais ce n’est pas celui de la fonction {{feature}}.',
    activeTitle: '{{feature}} activé',
    activeMessage: 'La fonction reste active sur {{name}}.',
  },
  packType: {
    title: 'Type de batterie',
    hint: 'Choisissez ce qui est inscrit sur la batterie. Le type indique à Leadline et au bateau à quelle tension elle est vide.',
    fitting: 'Possible à {{voltage}}',
    notFitting: 'Impossible à {{voltage}}',
    names: {
      leadAcid: 'Plomb {{voltage}}\u00A0V',
      lithium: 'Li-ion ou LiPo {{voltage}}\u00A0V ({{cellCount}}S)',
      lifepo: 'LiFePO4 {{voltage}}\u00A0V ({{cellCount}}S)',
    },
  },
  packCapacity: {
    title: 'Capacité de la batterie',
    field: 'Capacité (mAh)',
    hint: 'Elle est inscrite sur la batterie. 10\u00A0Ah font 10000\u00A0mAh.',
    error: 'Saisissez de {{min}} à {{max}}. 10\u00A0Ah font 10000\u00A0mAh.',
  },
  gps: {
    title: 'GPS',
    position: 'Position',
    fix: 'Trouvée',
    noFix: 'Recherche',
    satellites: 'Satellites',
    accuracy: 'Précision',
  },
  hopper: {
    summary: 'Sortie servo {{number}} · Régler et tester',
    hint: 'Videz la trémie. Réglez et testez jusqu’à ce qu’elle s’ouvre en grand et se ferme sans bourdonner.',
    notConnected: 'Connectez le bateau pour tester la trémie.',
    closed: 'Fermée',
    open: 'Ouverte',
    storedPosition: 'Réglage du bateau',
    duration: 'Reste ouverte',
    seconds_one: '{{count}} seconde',
    seconds_other: '{{count}} secondes',
    decrease: '{{name}}\u00A0: moins',
    increase: '{{name}}\u00A0: plus',
    tooClose:
      'Les deux positions sont presque identiques. Écartez-les davantage.',
    test: 'Tester',
    notStored:
      'Le bateau n’a pas mémorisé la position fermée. Ouvrez le contrôle du bateau.',
  },
  range: {
    title: 'Autonomie',
    estimate: 'Environ {{distance}} avec cette charge',
    unknown:
      'Affichée après les premiers trajets, quand le bateau est connecté',
  },
  wifiChange: {
    title: 'Changer de réseau Wi-Fi\u00A0?',
    message:
      '{{name}} utilise le Wi-Fi. Sur un autre réseau, Leadline ne peut pas joindre l’appareil.',
    confirm: 'Changer de Wi-Fi',
  },
};
