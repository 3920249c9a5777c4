import type {Translation} from '../en';

export const casting: Translation['casting'] = {
  rangeError: 'Inserisci un valore da {{min}} a {{max}}.',
  settings: {
    distance: 'Distanza',
    speed: 'Velocità',
    wrapLength: 'Lunghezza del giro',
    wrapLengthField: 'Distanza tra i picchetti ({{unit}})',
    wrapLengthHint:
      'Di solito la lunghezza di una canna: 12\u00A0ft, cioè 3,66\u00A0m.',
  },
  origin: 'Misura da',
  from: {
    launchSite: 'Da postazione',
    home: 'Dalla base',
    phone: 'Da qui',
  },
  wraps: 'Giri',
  bearing: 'Direzione',
  aim: {
    title: 'Mira',
    onTarget: 'In linea',
    turnLeft: '{{degrees}}° a sinistra',
    turnRight: '{{degrees}}° a destra',
    atSpot: 'Sullo spot',
    noPosition: 'Nessuna posizione',
    starting: 'Cerco il nord…',
    northUp: 'Nord in alto',
  },
  notices: {
    allow: 'Consenti la posizione',
    locationDenied:
      'Consenti la posizione per misurare da qui, oppure scegli una postazione sulla mappa.',
    compassDenied:
      'La bussola ha bisogno della tua posizione per trovare il nord.',
    noFix:
      'In attesa del GPS del telefono. Spostati all’aperto o scegli una postazione sulla mappa.',
    inaccurateFix: 'GPS debole: la posizione può sbagliare di {{accuracy}}.',
    unavailable:
      'Il telefono non dà letture della bussola. Usa una bussola a mano.',
    uncalibrated:
      'Calibra la bussola: muovi il telefono a forma di otto, lontano dal metallo.',
  },
  add: {
    action: 'Con i giri',
    title: 'Aggiungi spot con i giri',
    wrapsError: 'Inserisci più di 0, fino a {{max}}.',
    bearingHint: 'Gradi dal nord vero',
    useHeading: 'Usa la bussola: {{bearing}}',
    depthField: 'Profondità ({{unit}}), se la conosci',
    next: 'Avanti',
  },
  move: {
    action: 'Sposta lo spot',
    hint: 'Trascina il segnaposto o tocca il nuovo punto.',
    distance: 'A {{distance}} da dov’era',
    useMapDepth: 'Profondità dalla mappa',
  },
};
