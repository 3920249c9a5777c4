import type {Translation} from '../en';

export const boatCheck: Translation['boatCheck'] = {
  title: 'Bootscheck',
  open: 'Boot prüfen',
  verdicts: {
    checking: {
      title: 'Boot wird geprüft…',
      message:
        'Leadline liest seine Einstellungen. Das dauert ein paar Sekunden.',
    },
    unreadable: {
      title: 'Einstellungen nicht lesbar',
      message:
        'Bis dahin lässt sich das Boot nicht fahren. Leadline versucht es weiter: Geh näher heran und schließe andere Apps, die mit dem Boot verbunden sind.',
    },
    disconnected: {
      title: 'Nicht geprüft',
      message: 'Leadline prüft das Boot bei jeder Verbindung.',
    },
    driving: {
      title: 'Nicht fahrbereit',
      message:
        'Joystick und Fahrten sind gesperrt, bis das korrigiert ist. Stopp und Zurück funktionieren weiter.',
    },
    trips: {
      title: 'Autopilot nicht bereit',
      message:
        'Fahrten sind gesperrt, bis das korrigiert ist. Joystick, Stopp und Zurück nicht.',
    },
    nothing: {
      title: 'Fast geschafft',
      message: 'Was noch offen ist, kann dir den Ansitz verderben.',
    },
    rebootPending: {
      title: 'Neustart nötig',
      message:
        'Die Korrektur ist erst abgeschlossen, wenn das Boot neu gestartet ist.',
    },
    passed: {
      title: 'Alles in Ordnung',
      message: 'In den Einstellungen des Boots gibt es nichts zu korrigieren.',
    },
  },
  groups: {
    driving: 'Vor dem Fahren',
    trips: 'Vor einer Autopilot-Fahrt',
    nothing: 'Empfohlen',
  },
  actions: {
    packType: 'Akkutyp wählen',
    packCapacity: 'Akkugröße eingeben',
    outputs: 'Ausgänge ändern',
  },
  needsHardware: 'Am Boot prüfen',
  correct_one: '{{count}} Problem beheben',
  correct_other: '{{count}} Probleme beheben',
  rebootHint: 'Das Boot startet neu. Hol es dafür ans Ufer.',
  progress: {
    title: 'Boot wird korrigiert',
    message: 'Lass es eingeschaltet und bleib in der Nähe.',
    stages: {
      write: 'Einstellungen ändern',
      reboot: 'Boot neu starten',
      reconnect: 'Auf die Verbindung warten',
      verify: 'Ergebnis prüfen',
    },
  },
  outcomes: {
    corrected: {
      title: 'Korrigiert',
      message: 'Das Boot hat seine neuen Einstellungen bestätigt.',
    },
    rebootPostponed: {
      title: 'Das Boot wurde nicht neu gestartet',
      message:
        'Leadline startet es nur neu, wenn es still bei Home liegt. Hol es heran und korrigiere erneut, oder schalte es aus und ein.',
    },
    refused: {
      title: 'Das Boot hat nicht alles angenommen',
      message:
        'Schalte es aus und ein und versuche es erneut. Hilft das nicht, hat der Hersteller die Einstellungen vielleicht gesperrt.',
    },
    interrupted: {
      title: 'Die Korrektur wurde unterbrochen',
      message:
        'Das Boot hat nicht mehr geantwortet. Manches ist vielleicht unverändert. Geh näher heran und korrigiere erneut.',
    },
    notReconnected: {
      title: 'Die Korrektur ist nicht bestätigt',
      message: 'Das Boot hat seit dem Neustart nicht geantwortet.',
    },
  },
  failsafe: {
    title: 'Wenn die Verbindung abreißt',
    hint: 'Auch wenn Leadline beendet wird oder dein Handy-Akku leer ist.',
    action: 'Das Boot fährt seinen Weg zurück oder stoppt notfalls',
  },
  joystick: {
    locked: 'Boot prüfen',
    checking: 'Prüfung…',
    label: 'Der Joystick ist gesperrt. Bootscheck öffnen',
  },
  problems: {
    groundStationId: {
      title: 'Das Boot hört auf eine andere Steuerung',
      message:
        'Es ignoriert den Joystick dieses Handys und würde nicht merken, wenn die Verbindung abreißt.',
    },
    linkFailsafeOff: {
      title: 'Das Boot könnte davonfahren',
      message:
        'Reißt die Verbindung ab, fährt es mit laufenden Motoren weiter, und du kannst es nicht stoppen.',
    },
    linkFailsafeSlow: {
      title: 'Das Boot stoppt zu spät',
      message:
        'Reißt die Verbindung ab, fährt es mehrere Sekunden weiter, bevor es reagiert.',
    },
    joystickIgnored: {
      title: 'Der Joystick bliebe wirkungslos',
      message:
        'Das Boot ist so eingestellt, dass es die Steuerung per Handy ignoriert.',
    },
    radioFailsafeWithoutReceiver: {
      title: 'Fahrten würden abgebrochen',
      message:
        'Das Boot erwartet eine Fernsteuerung und empfängt keine. Es würde jede Fahrt abbrechen.',
    },
    missionRestarts: {
      title: 'Eine pausierte Fahrt begänne von vorn',
      message:
        'Nach einer Pause führe das Boot zum ersten Wegpunkt zurück und könnte zweimal Futter abwerfen.',
    },
    radioFailsafeOff: {
      title: 'Ein Ausfall der Fernsteuerung bleibt unbemerkt',
      message:
        'Ist deine Fernsteuerung außer Reichweite oder leer, fährt das Boot weiter.',
    },
    failsafeReturnsStraight: {
      title: 'Es käme quer über Inseln zurück',
      message:
        'Reißt die Verbindung ab, kehrt das Boot in gerader Linie zurück statt auf seinem Hinweg.',
    },
    failsafeDoesNotReturn: {
      title: 'Es käme nicht von selbst zurück',
      message:
        'Reißt die Verbindung ab, bleibt das Boot draußen, statt auf seinem Hinweg zu dir zurückzukehren.',
    },
    poweredAfterMission: {
      title: 'Die Motoren bleiben nach einer Fahrt an',
      message:
        'Die Schrauben könnten über deinem Spot weiterdrehen oder während du das Boot heraushebst.',
    },
    frameNotBoat: {
      title: 'Es ist als Auto eingerichtet',
      message:
        'Der Autopilot steuert wie an Land und rechnet nicht mit Abdrift.',
    },
    batteryMonitorOff: {
      title: 'Der Akku wird nicht gemessen',
      message:
        'Er könnte auf dem Wasser ohne Warnung leer werden, deshalb fährt das Boot nicht selbstständig.',
    },
    packTypeUnknown: {
      title: 'Welcher Akku ist im Boot?',
      message:
        'Ohne den Typ erkennt das Boot nicht, wann er fast leer ist und es zurückkommen muss.',
    },
    packCapacityUnknown: {
      title: 'Wie groß ist der Akku?',
      message:
        'Das Boot rechnet mit einem Werkswert, deshalb kann die Prozentangabe falsch sein.',
    },
    packCapacityMismatch: {
      title: 'Die Akkuanzeige stimmt nicht',
      message:
        'Das Boot rechnet mit einer anderen Akkugröße, als du eingegeben hast.',
    },
    batteryFailsafeOff: {
      title: 'Mit leerem Akku bliebe es liegen',
      message:
        'Das Boot kehrt nicht rechtzeitig von selbst um, wenn sein Akku schwach wird.',
    },
    sounderOff: {
      title: 'Das Echolot wird nicht genutzt',
      message:
        'Ein Echolot ist an Bord, aber der Autopilot liest es nicht aus.',
    },
    sounderOrientation: {
      title: 'Du sähest keine Tiefe',
      message: 'Das Boot weiß nicht, dass sein Echolot nach unten zeigt.',
    },
    sounderRange: {
      title: 'Tiefes Wasser würde fehlen',
      message:
        'Das Boot verwirft größere Tiefen. Das hinterlässt Löcher in deiner Tiefenkarte.',
    },
    sounderSilent: {
      title: 'Das Echolot antwortet nicht',
      message:
        'Bis es antwortet, lassen sich die Motoren nicht freigeben. Setze das Boot ins Wasser und prüfe Strom und Kabel des Echolots.',
    },
    hopperOutputIsMotor: {
      title: 'Futterluke {{number}} hat den falschen Ausgang',
      message:
        'Dieser Ausgang steuert einen Motor oder das Ruder. Wähle den, an dem die Luke angeschlossen ist.',
    },
    hopperOutputInUse: {
      title: 'Futterluke {{number}} ginge nicht auf',
      message:
        'Das Boot nutzt ihren Ausgang für etwas anderes. Das Futter bliebe an Bord.',
    },
    hopperClosedPosition: {
      title: 'Futterluke {{number}} schließt evtl. nicht ganz',
      message:
        'Das Boot hat deine Geschlossen-Stellung nicht gespeichert. Unterwegs könnte Futter herausfallen.',
    },
    lightRelayOff: {
      title: 'Das Licht bliebe aus',
      message: 'Sein Schalter ist in den Einstellungen des Boots deaktiviert.',
    },
    lightRelayUnavailable: {
      title: 'Das Licht hat das falsche Relais',
      message:
        'Dieses Relais ist nicht angeschlossen oder anders belegt. Wähle das, das das Licht schaltet.',
    },
    rebootPending: {
      title: 'Das Boot braucht einen Neustart',
      message:
        'Eine Korrektur ist gespeichert und wirkt erst nach einem Neustart des Boots.',
    },
    packTypeMissing: {
      title: 'Die Ladung ist unbekannt',
      message:
        'Das Boot meldet nur die Spannung. Mit dem Akkutyp erkennt Leadline, wie viel noch übrig ist.',
    },
    packTypeMismatch: {
      title: 'Der Akkutyp passt nicht',
      message:
        'Die Spannung passt nicht zum gewählten Akku. Hast du den Akku gewechselt?',
    },
  },
  notice: {
    tripsLocked: '{{problem}}. Fahrten gesperrt.',
    action: 'Prüfen',
  },
};
