import type {Translation} from '../en';

export const terrain: Translation['terrain'] = {
  title: '3D-Ansicht',
  loading: '3D-Ansicht wird gezeichnet…',
  hint: 'Auf den Grund tippen zeigt die Tiefe',
  partial: 'Weit entfernte Scans werden nicht gezeigt',
  land: 'Land',
  reset: 'Ganzes Gewässer zeigen',
  readCentre: 'Tiefe in der Mitte ablesen',
  panMode: 'Verschieben statt drehen',
  orbit: {
    left: 'Im Uhrzeigersinn drehen',
    right: 'Gegen den Uhrzeigersinn drehen',
    up: 'Mehr von der Seite ansehen',
    down: 'Mehr von oben ansehen',
  },
  pan: {
    left: 'Nach links',
    right: 'Nach rechts',
    up: 'Nach vorn',
    down: 'Nach hinten',
  },
  exaggeration: {
    less: 'Tiefen weniger überhöhen',
    more: 'Tiefen stärker überhöhen',
    value: 'Tiefen sind {{factor}}-fach überhöht',
  },
  empty: {
    title: 'Keine Tiefen vorhanden',
    message:
      'Für die 3D-Ansicht braucht dieses Gewässer einen aufgenommenen oder importierten Scan mit GPS-Positionen.',
  },
  failed: {
    title: 'Die 3D-Ansicht konnte nicht gezeichnet werden',
    message: 'Die Scans sind unverändert.',
  },
  pings: {
    title: 'Hier aufgenommene Echos',
    show: 'Echo ansehen',
    searching: 'Echos werden gesucht…',
    none: 'Keines im Umkreis von {{distance}} aufgenommen',
    distance: '{{distance}} entfernt',
    unreadable: 'Nicht jeder Scan war lesbar',
  },
  nearestSites: 'Gezeigt: die nächsten {{shown}} von {{total}} Angelplätzen',
};
