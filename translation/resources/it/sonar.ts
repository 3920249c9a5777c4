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
    noPosition:
      'Registrazione senza posizione GPS. Queste profondità non compariranno sulla mappa.',
    saved: 'Scansione salvata',
    play: 'Riproduci',
    tooShort: 'La scansione era troppo breve e non è stata salvata.',
    disconnected:
      'L’ecoscandaglio si è scollegato. La scansione fin qui è salvata.',
    diskFull:
      'La memoria del telefono è piena. La scansione fin qui è salvata.',
    diskFullDiscarded:
      'La memoria del telefono è piena. Libera spazio per registrare.',
    writeFailed:
      'Registrazione fermata per un errore di memoria. La scansione fin qui è salvata.',
    writeFailedDiscarded: 'Impossibile salvare la scansione. Riprova.',
    deferred:
      'Impossibile completare la scansione. Libera spazio e riavvia Leadline per recuperarla.',
    recovered_one:
      'È stata recuperata una scansione interrotta. La trovi nel Diario.',
    recovered_other:
      'Sono state recuperate {{count}} scansioni interrotte. Le trovi nel Diario.',
  },
};
