import type {Translation} from '../en';

export const playback: Translation['playback'] = {
  play: 'Riproduci',
  pause: 'Pausa',
  position: 'Posizione di riproduzione',
  speed: 'Velocità di riproduzione {{speed}}×',
  speedValue: '{{speed}}×',
  back: 'Indietro di 10 secondi',
  forward: 'Avanti di 10 secondi',
  failedTitle: 'Impossibile riprodurre la scansione',
  failures: {
    missing:
      'Il file non è più su questo telefono. Ripristina un backup per recuperarlo. Le altre scansioni sono intatte.',
    corrupt:
      'Il file è danneggiato. Ripristina un backup per recuperarlo. Le altre scansioni sono intatte.',
    newerVersion:
      'È stata registrata da una versione più recente di Leadline. Aggiorna l’app per riprodurla.',
    empty: 'Non contiene letture.',
    unreadable: 'Impossibile leggere il file. Riprova.',
  },
};
