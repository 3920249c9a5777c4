import type {Translation} from '../en';

export const profile: Translation['profile'] = {
  title: 'Tiefenprofil',
  chart: 'Tiefenprofil',
  noDepths: 'Das Echolot hat in diesem Scan keinen Grund gefunden.',
  unreadable:
    'Dieser Scan konnte nicht gelesen werden. Versuche es erneut oder stelle ein Backup wieder her.',
  stepBack: 'Cursor zurück',
  stepForward: 'Cursor vor',
  distance: 'Strecke',
  time: 'Zeit',
  temperature: 'Wasser',
  noPosition: 'Ein Spot braucht eine GPS-Position, und dieser Ping hat keine.',
  noDepth: 'Kein Boden',
  compare: {
    title: 'Vergleichen',
    chart: 'Tiefenprofile beider Scans',
    cursorAt: {
      distanceM: '{{value}} ab Start',
      timeMs: '{{value}} nach Beginn der Scans',
      frameIndex: 'Bei Ping {{value}}',
    },
    meanDifference: 'Mittlerer Unterschied',
    secondDeeper: 'B ist {{depth}} tiefer',
    secondShallower: 'B ist {{depth}} flacher',
    sameDepth: 'Gleiche Tiefe',
    noOverlap: 'Nichts zu vergleichen',
    reverse: 'B umkehren',
    reverseHint: 'Für eine Strecke, die du in Gegenrichtung gefahren bist.',
    byTime: 'Nach Zeit dargestellt, weil ein Scan keine GPS-Spur hat.',
    byPing:
      'Ping für Ping dargestellt, weil die Scans weder Spur noch Zeiten gemeinsam haben.',
    levelCorrected: 'Die Tiefen sind auf den normalen Wasserstand umgerechnet.',
  },
};
