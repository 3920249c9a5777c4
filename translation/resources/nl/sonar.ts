import type {Translation} from '../en';

export const sonar: Translation['sonar'] = {
  echogram: 'Sonarbeeld',
  bottomProfile: 'Bodemprofiel',
  depth: 'Diepte {{depth}}',
  noDepth: 'Geen dieptemeting',
  temperature: 'Watertemperatuur {{temperature}}',
  speed: 'Snelheid {{speed}}',
  noBottom: 'Bodem zoeken',
  record: 'Opnemen',
  stopRecording: 'Opname stoppen',
  pause: 'Beeld pauzeren',
  resume: 'Terug naar live',
  paused: 'Gepauzeerd',
  pausedHint: 'Tik om een stek op te slaan',
  earlier: 'Eerder bekijken',
  later: 'Later bekijken',
  saveSpot: 'Stek opslaan',
  savePausedSpot: 'Stek opslaan bij de markering',
  noPingPosition: 'Op dat moment was er geen gps-positie.',
  captions: {
    record: 'Opnemen',
    pause: 'Pauze',
    resume: 'Live',
    saveSpot: 'Stek',
    earlier: 'Eerder',
    later: 'Later',
  },
  states: {
    noSignal: 'Geen sonarsignaal',
    waiting: 'Geen metingen. Ligt de fishfinder in het water?',
  },
  display: {
    title: 'Beeld',
    palette: 'Kleuren',
    palettes: {
      classic: 'Klassiek',
      day: 'Dag',
      night: 'Nacht',
      greyscale: 'Grijs',
    },
    nightPalette: 'Het nachtthema houdt het beeld gedimd rood.',
    gain: 'Gevoeligheid',
    noiseFilter: 'Ruisfilter',
    percent: '{{value}}%',
    range: 'Bereik',
    rangeValue: '{{top}}–{{bottom}}',
    auto: 'Auto',
    autoRange: 'Automatisch bereik',
    zoomIn: 'Inzoomen',
    zoomOut: 'Uitzoomen',
    shallower: 'Ondieper water tonen',
    deeper: 'Dieper water tonen',
    fishIcons: 'Vissymbolen',
  },
  recording: {
    noPosition:
      'Opname zonder gps-positie. Deze dieptes komen niet op de kaart.',
    saved: 'Scan opgeslagen',
    play: 'Afspelen',
    tooShort: 'De scan was te kort en is niet opgeslagen.',
    disconnected:
      'De verbinding met de fishfinder is verbroken. De scan tot nu toe is opgeslagen.',
    diskFull:
      'De opslag van je telefoon is vol. De scan tot nu toe is opgeslagen.',
    diskFullDiscarded:
      'De opslag van je telefoon is vol. Maak ruimte vrij om op te nemen.',
    writeFailed:
      'De opname is gestopt na een opslagfout. De scan tot nu toe is opgeslagen.',
    writeFailedDiscarded:
      'De scan kon niet worden opgeslagen. Probeer het opnieuw.',
    deferred:
      'De scan kon niet worden afgerond. Maak opslagruimte vrij en herstart Leadline om hem te herstellen.',
    recovered_one: 'Een onderbroken scan is hersteld. Je vindt hem in Logboek.',
    recovered_other:
      '{{count}} onderbroken scans zijn hersteld. Je vindt ze in Logboek.',
  },
};
