import type {Translation} from '../en';

export const areas: Translation['areas'] = {
  title: 'Ufer und Sperrzonen',
  tool: 'Zonen',
  empty:
    'Markiere Ufer, Inseln und Stellen, die tabu sind. Der Autopilot umfährt sie dann.',
  add: 'Zone hinzufügen',
  import: 'Aus einer Datei',
  importHint: 'KML, KMZ oder GeoJSON',
  unsaved: 'Nicht gespeichert: {{name}}',
  crossing: 'Kreuzt sich hier',
  showCrossing: 'Stelle zeigen',
  kinds: {
    shoreline: 'Ufer',
    island: 'Insel',
    exclusionZone: 'Sperrzone',
    exclusionLine: 'Linie',
  },
  kindHints: {
    shoreline: 'Rund um das Gewässer; alles außerhalb ist Land',
    island: 'Land im Gewässer',
    exclusionZone: 'Hindernisse, Seerosen, ein Steg oder ein Schongebiet',
    exclusionLine: 'Die Schnur des Nachbarn, ein Seil oder eine Grenze',
  },
  corners: {
    count_one: '{{count, number}} Ecke',
    count_other: '{{count, number}} Ecken',
    selected:
      'Ecke {{number}} von {{total}}. Ziehe sie oder tippe auf die neue Stelle.',
    add: 'Ecke setzen',
    addLabel: 'Ecke setzen, am Fadenkreuz',
    move: 'Zum Kreuz',
    previous: 'Vorherige Ecke',
    next: 'Nächste Ecke',
    insertAfter: 'Ecke nach Ecke {{number}} einfügen',
    remove: 'Diese Ecke entfernen',
  },
  problems: {
    tooFewCorners:
      'Tippe der Reihe nach {{min}} oder mehr Ecken auf die Karte.',
    tooManyCorners:
      'Ein Umriss kann bis zu {{max, number}} Ecken haben. Entferne einige.',
    tooSmall: 'Dieser Umriss umschließt nichts. Ziehe die Ecken auseinander.',
    selfCrossing:
      'Der Umriss kreuzt sich selbst. Verschiebe oder entferne dort eine Ecke.',
  },
  trace: {
    walk: 'Ablaufen',
    drive: 'Abfahren',
    openLive: 'In Live fahren',
    finish: 'Fertig',
    progress: 'Aufzeichnung · {{distance}}',
    hints: {
      phone: 'Geh am Rand entlang und lass Leadline im Vordergrund.',
      boat: 'Fahre mit dem Boot am Rand entlang und schließe dann hier ab.',
    },
    noFix: {
      phone: 'Warte auf ein gutes GPS-Signal. Bleib so lange stehen.',
      boat: 'Keine Position vom Boot. Lass es so lange warten.',
    },
    gap: 'Auf {{distance}} fehlte GPS. Prüfe dort das gerade Stück.',
    closingGap:
      'Die Spur endete {{distance}} vom Start, daher schließt eine Gerade sie.',
  },
  expiry: {
    title: 'Wie lange es gilt',
    always: 'Immer',
    halfDay: '12\u00A0h',
    day: '24\u00A0h',
    threeDays: '3\u00A0Tage',
    until: 'Bis {{date}}',
    expired: 'Abgelaufen: gilt nicht mehr',
  },
  details: {
    title: 'Name und Art',
    name: 'Name (optional)',
    deleteMessage: 'Der Autopilot weicht dann nicht mehr aus.',
  },
};
