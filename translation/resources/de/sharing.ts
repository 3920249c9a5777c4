import type {Translation} from '../en';

export const sharing: Translation['sharing'] = {
  title: 'Gewässer teilen',
  hint: 'Als Bild oder als Datei für Freunde mit Leadline',
  sharePicture: 'Bild teilen',
  shareFile: 'Datei teilen',
  fileTitle: 'Datei mit etwa {{size}}\u00A0MB',
  fileHint:
    'Deine dauerhaften Zonen und die Tiefen entlang deiner Spuren, ohne Start, Stopps und Ende. Eine Spur, die an einem nicht angehakten Spot wendet oder endet, entfällt, außer sie deckt eine Fläche ab.',
  echoes: 'Echos mitgeben',
  echoesHint: 'Für die Wiedergabe. Etwa {{size}}\u00A0MB mehr.',
  privacyTitle: 'Deine Spots bleiben geheim',
  privacyHint:
    'Nur angehakte Spots, Angelplätze und Routen gehen mit. Fänge und Ruten nie.',
  kinds: {
    spots: 'Spots',
    launchSites: 'Angelplätze',
    routes: 'Routen',
  },
  selectAll: 'Alle wählen',
  selectNone: 'Alle abwählen',
  routeNeedsSpots:
    'Sie würde geheime Stellen verraten. Hake zuerst ihre Spots an.',
  routeShortened_one: 'Ohne {{count}} Punkt an einer geheimen Stelle',
  routeShortened_other: 'Ohne {{count}} Punkte an geheimen Stellen',
  emptyTitle: 'Noch nichts zu teilen',
  emptyMessage: 'Nimm hier zuerst einen Scan auf oder speichere einen Spot.',
  failedTitle: 'Teilen geht gerade nicht',
  picture: {
    preview: 'Vorschau des Kartenbilds',
    legend: 'Tiefe in {{unit}}',
    summary: '{{area}} vermessen · bis {{depth}} tief',
  },
  importNote:
    'Die Tiefen werden an deinen Wasserstand angepasst, sobald sie sich mit deinen Scans überschneiden.',
  shorelineOmitted:
    'Das geteilte Ufer wurde weggelassen, weil deine Scans darüber hinausreichen.',
  errors: {
    newer:
      'Dieses Gewässer stammt aus einer neueren Leadline-Version. Aktualisiere die App, um es zu importieren.',
    truncated:
      'Dieses geteilte Gewässer ist unvollständig. Lade es erneut herunter oder lass es dir noch einmal schicken.',
    corrupt:
      'Dieses geteilte Gewässer ist beschädigt. Lass es dir noch einmal schicken.',
    notAlone:
      'Eine dieser Dateien ist ein geteiltes Gewässer. Importiere sie einzeln.',
    notBackup:
      'Das ist ein geteiltes Gewässer, kein Backup. Importiere es in den Optionen.',
    tooLarge:
      'Eine Datei fasst bis zu 4\u00A0GB, 200 Zonen und 20.000 Einträge. Lass die Echos weg oder teile weniger.',
    empty: 'Die Datei wäre leer. Hake zuerst einen Spot oder Angelplatz an.',
  },
};
