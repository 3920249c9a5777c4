import type {Translation} from '../en';

export const terrain: Translation['terrain'] = {
  title: '3D-weergave',
  loading: '3D-weergave tekenen…',
  hint: 'Tik op de bodem voor de diepte',
  partial: 'Scans ver van dit water worden niet getoond',
  land: 'Land',
  reset: 'Hele water tonen',
  readCentre: 'Diepte in het midden aflezen',
  panMode: 'Verschuiven in plaats van draaien',
  orbit: {
    left: 'Rechtsom draaien',
    right: 'Linksom draaien',
    up: 'Meer van opzij bekijken',
    down: 'Meer van boven bekijken',
  },
  pan: {
    left: 'Naar links',
    right: 'Naar rechts',
    up: 'Naar voren',
    down: 'Naar achteren',
  },
  exaggeration: {
    less: 'Dieptes minder uitrekken',
    more: 'Dieptes meer uitrekken',
    value: 'Dieptes zijn {{factor}} keer uitgerekt',
  },
  empty: {
    title: 'Geen dieptes om te tonen',
    message:
      'Neem een scan met gps-posities op of importeer er een om dit water in 3D te zien.',
  },
  failed: {
    title: 'De 3D-weergave kon niet worden getekend',
    message: 'Je scans zijn ongewijzigd.',
  },
  pings: {
    title: 'Hier opgenomen echo’s',
    show: 'Echo bekijken',
    searching: 'Echo’s zoeken…',
    none: 'Niets opgenomen binnen {{distance}}',
    distance: 'op {{distance}}',
    unreadable: 'Niet elke scan was leesbaar',
  },
  nearestSites: 'De dichtstbijzijnde {{shown}} van {{total}} oeverstekken',
};
