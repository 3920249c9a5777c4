import type {Translation} from '../en';

export const terrain: Translation['terrain'] = {
  title: 'Vista 3D',
  loading: 'Creazione della vista 3D…',
  hint: 'Tocca il fondale per leggerne la profondità',
  partial: 'Le scansioni molto lontane non sono mostrate',
  land: 'Terraferma',
  reset: 'Mostra tutto il fondale',
  readCentre: 'Leggi la profondità al centro',
  panMode: 'Sposta invece di ruotare',
  orbit: {
    left: 'Ruota in senso orario',
    right: 'Ruota in senso antiorario',
    up: 'Guarda più di lato',
    down: 'Guarda più dall’alto',
  },
  pan: {
    left: 'Vai a sinistra',
    right: 'Vai a destra',
    up: 'Vai avanti',
    down: 'Vai indietro',
  },
  exaggeration: {
    less: 'Accentua meno le profondità',
    more: 'Accentua di più le profondità',
    value: 'Le profondità sono moltiplicate per {{factor}}',
  },
  empty: {
    title: 'Nessuna profondità da mostrare',
    message:
      'Registra o importa una scansione con posizioni GPS per vedere il fondale in 3D.',
  },
  failed: {
    title: 'Impossibile creare la vista 3D',
    message: 'Le scansioni sono invariate.',
  },
  pings: {
    title: 'Echi registrati qui',
    show: 'Guarda l’eco',
    searching: 'Ricerca degli echi…',
    none: 'Nessuno registrato entro {{distance}}',
    distance: 'a {{distance}}',
    unreadable: 'Alcune scansioni non sono leggibili',
  },
  nearestSites: 'Le {{shown}} postazioni più vicine su {{total}}',
};
