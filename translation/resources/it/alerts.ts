import type {Translation} from '../en';

export const alerts: Translation['alerts'] = {
  acknowledge: 'OK',
  queued: 'Altri avvisi: {{number}}',
  lowBattery: {
    boat: 'Batteria di {{name}} in esaurimento: {{percentage}}%. Fai rientrare il barchino.',
    sonar: 'Batteria di {{name}} in esaurimento: {{percentage}}%.',
  },
  recording: {
    noPosition:
      'Registrazione senza posizione GPS. Queste profondità non compariranno sulla mappa.',
    diskFull:
      'La memoria del telefono è piena e la registrazione si è fermata. La scansione fin qui è salvata.',
    diskFullDiscarded:
      'La memoria del telefono è piena. Libera spazio per registrare.',
    writeFailed:
      'Registrazione fermata per un errore di memoria. La scansione fin qui è salvata.',
    writeFailedDiscarded: 'Impossibile salvare la scansione. Riprova.',
    deferred:
      'Impossibile completare la scansione. Libera spazio e riavvia Leadline per recuperarla.',
  },
  failsafe: {
    link: 'Il barchino ha perso la connessione ed è intervenuto il failsafe.',
    radio: 'Il barchino ha perso il radiocomando ed è intervenuto il failsafe.',
    battery: 'La batteria del barchino è scarica ed è intervenuto il failsafe.',
    gps: 'Il barchino ha perso la posizione ed è intervenuto il failsafe. Puoi guidarlo a mano.',
    fence:
      'Il barchino ha superato il suo recinto virtuale ed è intervenuto il failsafe.',
  },
  noFix:
    'Il barchino non ha una posizione GPS affidabile. La mappa mostra l’ultima posizione.',
  missedPasses_one:
    '{{count}} passaggio su {{total}} non è stato registrato per intero.',
  missedPasses_other:
    '{{count}} passaggi su {{total}} non sono stati registrati per intero.',
  runMissedPasses: 'Ripeti',
};
