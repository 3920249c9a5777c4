import type {Translation} from '../en';

export const profile: Translation['profile'] = {
  title: 'Profilo di profondità',
  chart: 'Profilo di profondità',
  noDepths: 'In questa scansione l’ecoscandaglio non ha trovato il fondale.',
  unreadable:
    'Impossibile leggere questa scansione. Riprova o ripristina un backup.',
  stepBack: 'Cursore indietro',
  stepForward: 'Cursore avanti',
  distance: 'Distanza',
  time: 'Tempo',
  temperature: 'Acqua',
  noPosition:
    'Per uno spot serve una posizione GPS, e questo ping non ce l’ha.',
  noDepth: 'Nessun fondale',
  compare: {
    title: 'Confronta',
    chart: 'Profili di profondità delle due scansioni',
    cursorAt: {
      distanceM: 'A {{value}} dall’inizio',
      timeMs: '{{value}} dall’inizio delle scansioni',
      frameIndex: 'Al ping {{value}}',
    },
    meanDifference: 'Differenza media',
    secondDeeper: 'B è più profonda di {{depth}}',
    secondShallower: 'B è meno profonda di {{depth}}',
    sameDepth: 'Stessa profondità',
    noOverlap: 'Niente da confrontare',
    reverse: 'Inverti B',
    reverseHint: 'Per una linea percorsa nel senso opposto.',
    byTime: 'Mostrato per tempo, perché una scansione non ha traccia GPS.',
    byPing:
      'Mostrato ping per ping, perché le scansioni non hanno in comune né traccia né tempi.',
    levelCorrected:
      'Le profondità sono riportate al livello normale dell’acqua.',
  },
};
