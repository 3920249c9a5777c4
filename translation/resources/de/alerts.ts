import type {Translation} from '../en';

export const alerts: Translation['alerts'] = {
  acknowledge: 'OK',
  queued: 'Weitere Warnungen: {{number}}',
  lowBattery: {
    boat: 'Der Akku von {{name}} hat nur noch {{percentage}}\u00A0%. Hol das Boot zurück.',
    sonar: 'Der Akku von {{name}} hat nur noch {{percentage}}\u00A0%.',
  },
  recording: {
    noPosition:
      'Aufnahme ohne GPS-Position. Diese Tiefen erscheinen nicht auf der Karte.',
    diskFull:
      'Dein Handyspeicher ist voll, die Aufnahme ist beendet. Der bisherige Scan ist gespeichert.',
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
    link: 'Das Boot hat die Verbindung verloren, sein Failsafe hat übernommen.',
    radio:
      'Das Boot hat die Fernsteuerung verloren, sein Failsafe hat übernommen.',
    battery: 'Der Akku des Boots ist schwach, sein Failsafe hat übernommen.',
    gps: 'Das Boot hat seine Position verloren, sein Failsafe hat übernommen. Du kannst es von Hand steuern.',
    fence:
      'Das Boot hat seinen eingestellten Geozaun überquert, sein Failsafe hat übernommen.',
  },
  noFix:
    'Das Boot hat keine verlässliche GPS-Position. Die Karte zeigt, wo es zuletzt war.',
  missedPasses_one:
    '{{count}} von {{total}} Bahnen wurde nicht vollständig aufgezeichnet.',
  missedPasses_other:
    '{{count}} von {{total}} Bahnen wurden nicht vollständig aufgezeichnet.',
  runMissedPasses: 'Nachholen',
};
