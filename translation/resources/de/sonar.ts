import type {Translation} from '../en';

export const sonar: Translation['sonar'] = {
  echogram: 'Echolotbild',
  bottomProfile: 'Grundprofil',
  depth: 'Tiefe {{depth}}',
  noDepth: 'Keine Tiefenmessung',
  temperature: 'Wassertemperatur {{temperature}}',
  speed: 'Tempo {{speed}}',
  noBottom: 'Grund wird gesucht',
  record: 'Aufnahme',
  stopRecording: 'Aufnahme beenden',
  pause: 'Bild anhalten',
  resume: 'Zurück zu Live',
  paused: 'Angehalten',
  pausedHint: 'Tippen, um Spot zu merken',
  earlier: 'Früheres zeigen',
  later: 'Späteres zeigen',
  saveSpot: 'Spot merken',
  savePausedSpot: 'Spot an der Markierung merken',
  noPingPosition: 'In diesem Moment gab es keine GPS-Position.',
  captions: {
    record: 'Aufnahme',
    pause: 'Pause',
    resume: 'Live',
    saveSpot: 'Spot',
    earlier: 'Früher',
    later: 'Später',
  },
  states: {
    noSignal: 'Kein Echolotsignal',
    waiting: 'Keine Messungen. Ist das Echolot im Wasser?',
  },
  display: {
    title: 'Anzeige',
    palette: 'Farben',
    palettes: {
      classic: 'Klassik',
      day: 'Tag',
      night: 'Nacht',
      greyscale: 'Grau',
    },
    nightPalette: 'Im Nachtdesign bleibt das Bild dunkelrot.',
    gain: 'Empfindlichkeit',
    noiseFilter: 'Rauschfilter',
    percent: '{{value}}\u00A0%',
    range: 'Bereich',
    rangeValue: '{{top}}–{{bottom}}',
    auto: 'Auto',
    autoRange: 'Automatischer Bereich',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    shallower: 'Flacheres Wasser zeigen',
    deeper: 'Tieferes Wasser zeigen',
    fishIcons: 'Fischsymbole',
  },
  recording: {
    noPosition:
      'Aufnahme ohne GPS-Position. Diese Tiefen erscheinen nicht auf der Karte.',
    saved: 'Scan gespeichert',
    play: 'Abspielen',
    tooShort: 'Der Scan war zu kurz und wurde nicht gespeichert.',
    disconnected:
      'Das Echolot wurde getrennt. Der bisherige Scan ist gespeichert.',
    diskFull:
      'Dein Handyspeicher ist voll. Der bisherige Scan ist gespeichert.',
    diskFullDiscarded:
      'Dein Handyspeicher ist voll. Gib Platz frei, um aufzunehmen.',
    writeFailed:
      'Die Aufnahme wurde nach einem Speicherfehler beendet. Der bisherige Scan ist gespeichert.',
    writeFailedDiscarded:
      'Der Scan konnte nicht gespeichert werden. Versuche es erneut.',
    deferred:
      'Der Scan konnte nicht abgeschlossen werden. Gib Speicherplatz frei und starte Leadline neu, um ihn zu retten.',
    recovered_one:
      'Ein unterbrochener Scan wurde gerettet. Du findest ihn im Logbuch.',
    recovered_other:
      '{{count}} unterbrochene Scans wurden gerettet. Du findest sie im Logbuch.',
  },
};
