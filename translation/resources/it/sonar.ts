import type {Translation} from '../en';

export const sonar: Translation['sonar'] = {
  echogram: 'Immagine dell’ecoscandaglio',
  bottomProfile: 'Profilo del fondale',
  depth: 'Profondità {{depth}}',
  noDepth: 'Nessuna lettura di profondità',
  temperature: 'Temperatura dell’acqua {{temperature}}',
  speed: 'Velocità {{speed}}',
  noBottom: 'Ricerca del fondale',
  record: 'Registra',
  stopRecording: 'Ferma registrazione',
  stopWaiting: 'Ferma la registrazione, in attesa dell’ecoscandaglio',
  pause: 'Ferma l’immagine',
  resume: 'Torna al live',
  paused: 'In pausa',
  pausedHint: 'Tocca per salvare uno spot',
  earlier: 'Guarda prima',
  later: 'Guarda dopo',
  saveSpot: 'Salva spot',
  savePausedSpot: 'Salva spot sul segno',
  noPingPosition: 'In quel momento non c’era posizione GPS.',
  captions: {
    record: 'Registra',
    waiting: 'In attesa',
    pause: 'Ferma',
    resume: 'Live',
    saveSpot: 'Spot',
    earlier: 'Prima',
    later: 'Dopo',
  },
  states: {
    noSignal: 'Nessun segnale eco',
    waiting: 'Nessuna lettura. L’ecoscandaglio è in acqua?',
  },
  display: {
    title: 'Schermo',
    palette: 'Colori',
    palettes: {
      classic: 'Classico',
      day: 'Giorno',
      night: 'Notte',
      greyscale: 'Grigio',
    },
    nightPalette: 'Il tema notte mantiene l’immagine in rosso tenue.',
    gain: 'Sensibilità',
    noiseFilter: 'Filtro rumore',
    percent: '{{value}}%',
    range: 'Scala',
    rangeValue: '{{top}}–{{bottom}}',
    auto: 'Auto',
    autoRange: 'Scala automatica',
    zoomIn: 'Ingrandisci',
    zoomOut: 'Riduci',
    shallower: 'Mostra acqua più bassa',
    deeper: 'Mostra acqua più profonda',
    fishIcons: 'Icone dei pesci',
  },
  recording: {
    saved: 'Scansione salvata',
    play: 'Riproduci',
    tooShort: 'La scansione era troppo breve e non è stata salvata.',
    disconnected:
      'L’ecoscandaglio si è scollegato. La scansione fin qui è salvata.',
    savedInParts: 'Registrazione salvata in {{number}} scansioni.',
    lastPartTooShort:
      'Gli ultimi secondi erano troppo brevi per essere salvati.',
    savedFirstPart: 'La scansione è salvata.',
    linkLost:
      'La scansione fin qui è salvata. La registrazione riprende al ritorno dell’ecoscandaglio.',
    sourceChanged:
      'La registrazione continua con {{name}}, in una nuova scansione.',
    sonarModeOff: 'La registrazione è in pausa finché non riattivi Eco.',
    recovered_one:
      'È stata recuperata una scansione interrotta. La trovi nel Diario.',
    recovered_other:
      'Sono state recuperate {{count}} scansioni interrotte. Le trovi nel Diario.',
  },
};
