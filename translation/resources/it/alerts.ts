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
      'Registrazione senza GPS: queste profondità mancheranno sulla mappa.',
    diskFull: 'Memoria piena. Registrazione fermata, scansione salvata.',
    diskFullDiscarded:
      'La memoria del telefono è piena. Libera spazio per registrare.',
    writeFailed:
      'Registrazione fermata per un errore di memoria. La scansione fin qui è salvata.',
    writeFailedDiscarded: 'Impossibile salvare la scansione. Riprova.',
    deferred:
      'Impossibile completare la scansione. Libera spazio e riavvia Leadline per recuperarla.',
  },
  failsafe: {
    link: 'Failsafe: il barchino ha perso la connessione.',
    radio: 'Failsafe: segnale del radiocomando perso.',
    battery: 'Failsafe: batteria del barchino quasi scarica.',
    gps: 'Failsafe: posizione persa. Guida a mano.',
    fence: 'Failsafe: il barchino ha superato il recinto virtuale.',
  },
  noFix: 'Il barchino non ha una posizione GPS affidabile.',
  missedPasses_one:
    '{{count}} passata su {{total}} non è stata registrata per intero.',
  missedPasses_other:
    '{{count}} passate su {{total}} non sono state registrate per intero.',
  runMissedPasses: 'Ripeti',
  hazardAhead: {
    land: 'Il barchino va verso terra.',
    shallow: 'Il barchino va verso una secca.',
    exclusionZone: 'Il barchino va verso una zona vietata.',
    exclusionLine: 'Il barchino sta per incrociare una lenza.',
    suspectedLand:
      'Le profondità fanno pensare a terra o a una secca davanti al barchino.',
  },
  linkLost: {
    trip: '{{name}} non risponde più.',
    recording: '{{name}} ha smesso di rispondere durante la registrazione.',
  },
  linkRestored:
    '{{name}} è di nuovo collegato dopo {{duration}} senza contatto.',
  shallowWater: 'Acqua bassa: meno di {{depth}}.',
  depthLimit:
    'Il barchino nasconde le profondità oltre {{depth}}. Alza il suo limite per mappare qui.',
};
