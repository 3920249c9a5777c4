import type {Translation} from '../en';

export const areas: Translation['areas'] = {
  title: 'Rive e zone vietate',
  tool: 'Aree',
  empty:
    'Segna la riva, le isole e i punti da evitare. L’autopilota li aggirerà.',
  add: 'Aggiungi un’area',
  import: 'Da un file',
  importHint: 'KML, KMZ o GeoJSON',
  unsaved: 'Non salvato: {{name}}',
  crossing: 'Si incrocia qui',
  showCrossing: 'Mostra dove',
  kinds: {
    shoreline: 'Riva',
    island: 'Isola',
    exclusionZone: 'Zona vietata',
    exclusionLine: 'Linea',
  },
  kindHints: {
    shoreline: 'Tutto intorno all’acqua; fuori è terra',
    island: 'Terra in mezzo all’acqua',
    exclusionZone: 'Incagli, ninfee, un pontile o una riserva',
    exclusionLine: 'La lenza di un vicino, una cima o un confine',
  },
  corners: {
    count_one: '{{count, number}} vertice',
    count_other: '{{count, number}} vertici',
    selected:
      'Vertice {{number}} di {{total}}. Trascinalo o tocca il nuovo punto.',
    add: 'Aggiungi',
    addLabel: 'Aggiungi un vertice sul mirino',
    move: 'Sul mirino',
    previous: 'Vertice precedente',
    next: 'Vertice successivo',
    insertAfter: 'Aggiungi un vertice dopo il vertice {{number}}',
    remove: 'Rimuovi questo vertice',
  },
  problems: {
    tooFewCorners: 'Tocca almeno {{min}} vertici sulla mappa, in ordine.',
    tooManyCorners:
      'Un contorno può avere fino a {{max, number}} vertici. Rimuovine alcuni.',
    tooSmall: 'Questo contorno non racchiude nulla. Allontana i vertici.',
    selfCrossing:
      'Il contorno si incrocia. Sposta o rimuovi un vertice in quel punto.',
  },
  trace: {
    walk: 'A piedi',
    drive: 'Col barchino',
    openLive: 'Guida in Live',
    finish: 'Fine',
    progress: 'Tracciamento · {{distance}}',
    hints: {
      phone: 'Cammina lungo il bordo e tieni Leadline sullo schermo.',
      boat: 'Guida il barchino lungo il bordo, poi torna qui per finire.',
    },
    noFix: {
      phone: 'In attesa di un buon segnale GPS. Non muoverti finché arriva.',
      boat: 'Nessuna posizione dal barchino. Tienilo fermo finché arriva.',
    },
    gap: 'Il GPS è mancato per {{distance}}. Controlla il tratto rettilineo.',
    closingGap:
      'La traccia è finita a {{distance}} dall’inizio: la chiude una linea retta.',
  },
  expiry: {
    title: 'Per quanto vale',
    always: 'Sempre',
    halfDay: '12\u00A0h',
    day: '24\u00A0h',
    threeDays: '3\u00A0gg',
    until: 'Fino al {{date}}',
    expired: 'Scaduta: il barchino la ignora',
  },
  details: {
    title: 'Nome e tipo',
    name: 'Nome (facoltativo)',
    deleteMessage: 'L’autopilota non ne terrà più conto.',
  },
};
