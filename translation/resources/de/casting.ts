import type {Translation} from '../en';

export const casting: Translation['casting'] = {
  rangeError: 'Gib einen Wert von {{min}} bis {{max}} ein.',
  settings: {
    distance: 'Entfernung',
    speed: 'Tempo',
    wrapLength: 'Wrap-Länge',
    wrapLengthField: 'Abstand der Sticks ({{unit}})',
    wrapLengthHint: 'Meist eine Rutenlänge: 12\u00A0ft oder 3,66\u00A0m.',
  },
  origin: 'Messen ab',
  from: {
    launchSite: 'Ab Platz',
    home: 'Ab Home',
    phone: 'Ab hier',
  },
  wraps: 'Wraps',
  bearing: 'Peilung',
  aim: {
    title: 'Peilen',
    onTarget: 'Auf Linie',
    turnLeft: '{{degrees}}° nach links',
    turnRight: '{{degrees}}° nach rechts',
    atSpot: 'Am Spot',
    noPosition: 'Keine Position',
    starting: 'Suche Norden…',
    northUp: 'Norden ist oben',
  },
  notices: {
    allow: 'Standort erlauben',
    locationDenied:
      'Erlaube den Standort, um ab hier zu messen, oder wähle auf der Karte einen Angelplatz.',
    compassDenied: 'Der Kompass braucht deinen Standort, um Norden zu finden.',
    noFix:
      'Warte auf das GPS deines Handys. Geh ins Freie oder wähle auf der Karte einen Angelplatz.',
    inaccurateFix:
      'Schwaches GPS: Deine Position kann um {{accuracy}} abweichen.',
    unavailable:
      'Dein Handy liefert keine Kompasswerte. Nimm für die Peilung einen Handkompass.',
    uncalibrated:
      'Kalibriere den Kompass: Bewege dein Handy fern von Metall in einer Acht.',
  },
  add: {
    action: 'Per Wraps',
    title: 'Spot per Wraps anlegen',
    wrapsError: 'Gib mehr als 0 und höchstens {{max}} ein.',
    bearingHint: 'Grad ab geogr. Nord',
    useHeading: 'Kompass übernehmen: {{bearing}}',
    depthField: 'Tiefe ({{unit}}), falls bekannt',
    next: 'Weiter',
  },
  move: {
    action: 'Spot verschieben',
    hint: 'Zieh den Pin oder tippe auf die neue Stelle.',
    distance: '{{distance}} von der alten Stelle',
    useMapDepth: 'Tiefe aus der Karte',
  },
};
