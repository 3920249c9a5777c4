import type {Translation} from '../en';

export const alerts: Translation['alerts'] = {
  acknowledge: 'OK',
  queued: 'Weitere Warnungen: {{number}}',
  lowBattery: {
    boat: 'Der Akku von {{name}} hat nur noch {{percentage}}\u00A0%. Hol das Boot zurück.',
    sonar: 'Der Akku von {{name}} hat nur noch {{percentage}}\u00A0%.',
  },
  recording: {
    noPosition: 'Aufnahme ohne GPS: Diese Tiefen fehlen auf der Karte.',
    diskFull: 'Speicher voll. Aufnahme beendet, Scan gespeichert.',
    diskFullDiscarded:
      'Dein Handyspeicher ist voll. Gib Platz frei, um aufzunehmen.',
    writeFailed:
      'Die Aufnahme wurde nach einem Speicherfehler beendet. Der bisherige Scan ist gespeichert.',
    writeFailedDiscarded:
      'Der Scan konnte nicht gespeichert werden. Versuche es erneut.',
    deferred:
      'Der Scan konnte nicht abgeschlossen werden. Gib Speicherplatz frei und starte Leadline neu, um ihn zu retten.',
  },
  failsafe: {
    link: 'Failsafe: Das Boot hat die Verbindung verloren.',
    radio: 'Failsafe: Das Boot empfängt die Fernsteuerung nicht.',
    battery: 'Failsafe: Der Akku des Boots ist schwach.',
    gps: 'Failsafe: Das Boot hat keine Position. Steuere von Hand.',
    fence: 'Failsafe: Das Boot hat seinen Geozaun überquert.',
  },
  noFix: 'Das Boot hat keine verlässliche GPS-Position.',
  missedPasses_one:
    '{{count}} von {{total}} Bahnen wurde nicht vollständig aufgezeichnet.',
  missedPasses_other:
    '{{count}} von {{total}} Bahnen wurden nicht vollständig aufgezeichnet.',
  runMissedPasses: 'Nachholen',
  hazardAhead: {
    land: 'Das Boot fährt auf Land zu.',
    shallow: 'Das Boot fährt auf eine Untiefe zu.',
    exclusionZone: 'Das Boot fährt auf eine Sperrzone zu.',
    exclusionLine: 'Das Boot kreuzt gleich eine Schnur.',
    suspectedLand:
      'Die Tiefen deuten auf Land oder eine Untiefe vor dem Boot hin.',
  },
  linkLost: {
    trip: '{{name}} antwortet nicht mehr.',
    recording: '{{name}} antwortet während der Aufnahme nicht mehr.',
  },
  linkRestored: '{{name}} ist nach {{duration}} ohne Kontakt wieder verbunden.',
  shallowWater: 'Flachwasser: weniger als {{depth}}.',
  depthLimit:
    'Das Boot blendet Tiefen über {{depth}} aus. Erhöhe seine Tiefengrenze, um hier zu kartieren.',
};
