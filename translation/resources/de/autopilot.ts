import type {Translation} from '../en';

export const autopilot: Translation['autopilot'] = {
  go: 'Los',
  startSurvey: 'Vermessung starten',
  pause: 'Autopilot pausieren',
  resume: 'Autopilot fortsetzen',
  stop: 'Stopp',
  stopping: 'Stoppt…',
  reconnect: 'Neu verbinden',
  blockers: {
    noBoat: 'Verbinde zuerst ein Boot.',
    unsupported: 'Dieses Boot hat keinen Autopiloten.',
    locked: 'Der Autopilot ist auf diesem Boot gesperrt.',
    missionActive: 'Der Autopilot läuft schon. Stoppe ihn zuerst.',
    noFix: 'Das Boot hat noch keinen GPS-Fix.',
    batteryUnknown:
      'Das Boot hat seinen Akkustand nicht gemeldet. Prüfe seine Akkuüberwachung.',
    voltageOnly:
      'Das Boot meldet nur die Spannung. Wähle im Bootscheck seinen Akkutyp.',
    lowBattery: 'Das Boot braucht mehr als 20\u00A0% Akku.',
    notArmed: 'Die Motoren sind nicht freigegeben.',
    noHome: 'Lege zuerst Home fest.',
    atHome: 'Das Boot ist schon bei Home.',
    noSonar: 'Zum Vermessen muss ein Echolot verbunden sein.',
    unsafeSettings:
      'Die Einstellungen des Boots sind für eine Fahrt nicht sicher. Korrigiere sie im Bootscheck.',
    homeUnconfirmed: 'Gib zuerst an, ob sich Home geändert hat.',
    offPath:
      'Das Boot hat seinen Weg verlassen und kann nicht sicher weiterfahren. Tippe auf Stopp und starte eine neue Fahrt.',
    outOfRange: 'Der Akku reicht bei dieser Fahrt nicht für den Rückweg.',
    noValidPlan:
      'Der Weg hat sich gerade geändert. Prüfe ihn und versuche es erneut.',
  },
  titles: {
    route: 'Folgt {{name}}',
    sendBoat: 'Fährt zu {{name}}',
    comingBack: 'Kommt zurück',
    return: 'Zurück zu Home',
    survey: 'Vermessung läuft',
    unknown: 'Autopilot läuft',
    starting: 'Autopilot startet…',
    checking: 'Boot wird geprüft…',
    paused: 'Autopilot pausiert',
    stopping: 'Boot wird gestoppt…',
    maneuvers: {
      return: 'Das Boot kehrt von selbst zurück',
      positionHold: 'Das Boot hält seine Position mit den Motoren',
      other: 'Das Boot steuert selbst',
    },
    goingOut: 'Auf dem Hinweg',
  },
  progress: 'Fortschritt des Autopiloten',
  distanceLeft: 'Noch {{distance}}',
  distanceAndTimeLeft: 'Noch {{distance}} · {{time}}',
  lost: {
    failsafe: 'Verbindung verloren – Boot folgt seinem Failsafe',
    noFailsafe:
      'Verbindung verloren – das Boot hat kein Failsafe und fährt weiter',
    unknownFailsafe: 'Verbindung verloren – das Boot fährt vielleicht noch',
    lastSeen: 'Zuletzt {{distance}} von Home entfernt, Peilung {{bearing}}',
    stopUndelivered:
      'Das Boot hat den Stopp nicht bestätigt. Er wird gesendet, sobald die Verbindung wieder steht.',
    dismiss: 'Ausblenden',
    dismissTitle: 'Autopilot-Leiste ausblenden?',
    dismissMessage:
      'Das stoppt das Boot nicht. Fährt es beim nächsten Verbinden noch, erscheint die Leiste wieder.',
    notConnected: '{{name}} ist nicht verbunden und fährt vielleicht noch',
    actions: {
      continue: 'Es setzt seine Fahrt fort.',
      stop: 'Es ist so eingestellt, dass es ohne Motoren treibt.',
      return: 'Es ist so eingestellt, dass es selbst zurückkehrt.',
      positionHold: 'Es ist so eingestellt, dass es seine Position hält.',
    },
    stopNeedsLink:
      'Das Boot hat den Stopp nicht bestätigt. Verbinde neu, um ihn zu senden.',
  },
  outcomes: {
    arrived: 'Das Boot ist angekommen.',
    arrivedAt: 'Das Boot hat {{name}} erreicht.',
    returned: 'Das Boot ist zurück.',
    surveyed: 'Vermessung abgeschlossen.',
    stopped: 'Autopilot gestoppt.',
    interrupted:
      'Der Autopilot ist aus, und das Boot hat kein Fahrtende gemeldet. Sieh nach, wo es ist.',
    awayFromHome:
      'Die Fahrt ist zu Ende, das Boot ist {{distance}} von Home entfernt.',
    finished: 'Die Fahrt ist zu Ende. Sieh nach, wo das Boot ist.',
    stuck: 'Das Boot sitzt evtl. fest. Motoren gestoppt. Fahre rückwärts.',
  },
  overridden: 'Autopilot pausiert. Du steuerst.',
  sendBoat: {
    action: 'Boot schicken',
    bait: 'Am Ziel Futter abwerfen',
    returnAfter: 'Danach zurückkommen',
    confirm: 'Losschicken',
    here: 'Hierher schicken',
  },
  hoppers: {
    single: 'Futter',
    left: 'Luke L',
    right: 'Luke R',
    numbered: 'Luke {{number}}',
    none: 'Ohne',
    both: 'Beide',
    all: 'Alle',
  },
  return: {
    action: 'Zurück',
    accessibilityLabel: 'Zurück zu Home',
    title: 'Rückweg prüfen',
    gaps: 'Ein Teil des Hinwegs wurde nicht aufgezeichnet. Dort fährt das Boot geradeaus.',
    simplified:
      'Der Hinweg hat mehr Kurven, als das Boot speichern kann. Es kürzt deshalb einige ab.',
    confirm: 'So zurückfahren',
    obstructed:
      'Die Karte zeigt keinen freien Weg zu Home. Dies ist der Hinweg rückwärts; prüfe ihn zuerst.',
    unchecked:
      'Das Boot fährt den Hinweg zurück und kann eine Sperrzone oder eine Schnur kreuzen. Prüfe den Weg zuerst.',
  },
  home: {
    message: 'Das Boot ist {{distance}} von Home entfernt. Neuer Angelplatz?',
    move: 'Home hier setzen',
    keep: 'Home behalten',
    moveToLaunch: 'Home an den Start setzen',
  },
  openBoatCheck: 'Bootscheck öffnen',
  noFix: 'Warte auf GPS',
  releases: {
    released: 'Das Futter wurde abgeworfen.',
    refused:
      'Das Boot hat die Futterluke nicht geöffnet, es wurde kein Futter abgeworfen.',
    unconfirmed:
      'Der Futterabwurf wurde nicht bestätigt. Prüfe die Futterluke.',
    partial:
      'Bestätigte Futterabwürfe: {{number}} von {{total}}. Prüfe die Futterluken.',
  },
  refusals: {
    invalidRoute: 'Eine Route braucht 2 bis 20 Wegpunkte.',
    tooFar:
      'Das sind über {{distance}} am Stück. Prüfe, ob das Ziel auf diesem Gewässer liegt.',
    targetObstructed: 'Der markierte Punkt liegt {{where}}.',
    startObstructed:
      'Laut Karte liegt das Boot {{where}}. Steuere es zuerst ins offene Wasser.',
    homeObstructed: 'Home liegt {{where}}. Verlege es ins offene Wasser.',
    noWay: 'Es gibt keinen sicheren Weg. Die Karte zeigt, wo er versperrt ist.',
    tooManyWaypoints:
      'Der Weg hat mehr Wendepunkte, als das Boot speichern kann. Teile ihn in kürzere Fahrten.',
    tooLong:
      'Der Akku reicht nicht für eine Bahn und den Rückweg. Lade ihn zuerst.',
    noPasses:
      'In diesem Bereich erreicht das Boot keine Bahn. Markiere mehr offenes Wasser.',
    invalidOutline:
      'Der Umriss kreuzt sich oder ist zu klein. Setze die Ecken der Reihe nach.',
    missingHopper:
      'Der markierte Wegpunkt öffnet eine Luke, die dieses Boot nicht hat.',
    chartUnavailable:
      'Die Karte dieses Gewässers ließ sich nicht lesen, daher kann der Weg nicht geprüft werden.',
  },
  obstacles: {
    shoreline: 'an Land',
    island: 'an Land',
    exclusionZone: 'in einer Sperrzone',
    exclusionLine: 'auf einer Schnur',
    shallow: 'in zu flachem Wasser für das Boot',
  },
  approach: {
    title: 'Anfahrpunkt',
    hint: 'Um von einer Seite anzufahren, ziehe den Ring auf dem Weg oder tippe auf die Karte.',
    set: 'Von hier anfahren',
    remove: 'Anfahrpunkt entfernen',
  },
  preview: {
    open: 'Fahrt ansehen',
    planning: 'Weg wird gesucht…',
    lengths: '{{out}} hin, {{back}} zurück',
    options: 'Fahrtoptionen',
    comeBack: 'Rückfahrt',
    speed: 'Tempo',
    ownSpeed: 'Normal',
    time: 'Dauer',
    minutes: '≈\u00A0{{minutes}}\u00A0Min.',
    leastDepth: 'Min. Tiefe',
    battery: 'Akku mit Rückweg',
    unsurveyed: '{{distance}} unvermessen (gestrichelt). Prüfe den Weg.',
    suspect:
      '{{distance}} nicht vermessen (gestrichelt); die Tiefen ringsum deuten auf Land oder eine Untiefe.',
    coverage:
      'Die Bahnen decken {{percentage}}\u00A0% des Bereichs ab. Den Rest meidet das Boot.',
    deferred_one: 'Zu lang für eine Fahrt: {{count}} Bahn folgt später.',
    deferred_other: 'Zu lang für eine Fahrt: {{count}} Bahnen folgen später.',
    refusalMarker: 'Wo die Fahrt scheitert',
  },
  arming: {
    title: 'Motoren freigeben?',
    message:
      'Das Boot kann dann sofort losfahren. Halte Hände und Schnur von den Schrauben fern.',
    confirm: 'Freigeben und los',
  },
};
