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
    notArmed: 'Gib zuerst unter Live die Motoren frei.',
    noHome: 'Lege zuerst Home fest.',
    atHome: 'Das Boot ist schon am Homepunkt.',
    noSonar: 'Zum Vermessen muss ein Echolot verbunden sein.',
    invalidRoute: 'Eine Route braucht 2 bis 20 Wegpunkte.',
    tooManyWaypoints: 'So viele Wegpunkte kann dieses Boot nicht speichern.',
    tooFar:
      'Das sind über 2\u00A0km am Stück. Prüfe, ob das Ziel auf diesem Gewässer liegt.',
    boatMoved:
      'Das Boot ist inzwischen abgetrieben. Tippe erneut auf „Zurück“.',
    unsafeSettings:
      'Die Einstellungen des Boots sind für eine Fahrt nicht sicher. Korrigiere sie im Bootscheck.',
    homeUnconfirmed: 'Gib zuerst an, ob sich Home geändert hat.',
    offPath:
      'Das Boot hat seinen Weg verlassen und kann nicht sicher fortsetzen. Tippe auf Stopp und starte neu.',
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
    stuck: 'Das Boot sitzt vielleicht fest. Motoren gestoppt. Setze zurück.',
  },
  overridden: 'Autopilot pausiert. Du steuerst.',
  sendBoat: {
    action: 'Boot schicken',
    title: 'Boot zu {{name}} schicken',
    summary:
      'Das Boot fährt {{distance}} geradeaus. Prüfe, ob der Weg frei ist.',
    bait: 'Am Ziel Futter abwerfen',
    noRelease: 'Nein',
    returnAfter: 'Danach zurückkommen',
    confirm: 'Losschicken',
  },
  hoppers: {
    single: 'Futter',
    left: 'Luke L',
    right: 'Luke R',
    numbered: 'Luke {{number}}',
  },
  return: {
    action: 'Zurück',
    accessibilityLabel: 'Zurück zu Home',
    title: 'Rückweg prüfen',
    gaps: 'Ein Teil des Hinwegs wurde nicht aufgezeichnet. Dort fährt das Boot geradeaus.',
    simplified:
      'Der Hinweg hat mehr Kurven, als das Boot speichern kann. Es kürzt deshalb einige ab.',
    confirm: 'So zurückfahren ({{distance}})',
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
      'Das Boot hat die Futterklappe nicht geöffnet, es wurde kein Futter abgeworfen.',
    unconfirmed:
      'Der Futterabwurf wurde nicht bestätigt. Prüfe die Futterklappe.',
    partial:
      'Bestätigte Futterabwürfe: {{number}} von {{total}}. Prüfe die Futterklappen.',
  },
  missedPasses: {
    title: 'Fehlende Bahnen nachholen',
    summary:
      'Das Boot folgt diesem Weg {{distance}} weit und zeichnet ihn auf. Prüfe, ob der Weg frei ist.',
  },
};
