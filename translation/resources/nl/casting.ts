import type {Translation} from '../en';

export const casting: Translation['casting'] = {
  rangeError: 'Voer een waarde van {{min}} tot {{max}} in.',
  settings: {
    distance: 'Afstand',
    speed: 'Snelheid',
    wrapLength: 'Wraplengte',
    wrapLengthField: 'Afstand tussen de sticks ({{unit}})',
    wrapLengthHint: 'Meestal één hengellengte: 12\u00A0ft of 3,66\u00A0m.',
  },
  origin: 'Meten vanaf',
  from: {
    launchSite: 'Van oeverstek',
    home: 'Van Home',
    phone: 'Van hier',
  },
  wraps: 'Wraps',
  bearing: 'Richting',
  aim: {
    title: 'Richten',
    onTarget: 'Op lijn',
    turnLeft: '{{degrees}}° naar links',
    turnRight: '{{degrees}}° naar rechts',
    atSpot: 'Op de stek',
    noPosition: 'Geen positie',
    starting: 'Noorden zoeken…',
    northUp: 'Noord is boven',
  },
  notices: {
    allow: 'Locatie toestaan',
    locationDenied:
      'Sta je locatie toe om van hier te meten, of kies een oeverstek op de kaart.',
    compassDenied:
      'Het kompas heeft je locatie nodig om het noorden te vinden.',
    noFix:
      'Wachten op de gps van je telefoon. Zoek een open plek of kies een oeverstek op de kaart.',
    inaccurateFix: 'Zwakke gps: je positie kan {{accuracy}} afwijken.',
    unavailable: 'Je telefoon geeft geen kompaswaarde. Gebruik een handkompas.',
    uncalibrated:
      'Kalibreer het kompas: beweeg je telefoon in een acht, ver van metaal.',
  },
  add: {
    action: 'Via wraps',
    title: 'Stek toevoegen via wraps',
    wrapsError: 'Voer meer dan 0 in, tot {{max}}.',
    bearingHint: 'Graden vanaf het ware noorden',
    useHeading: 'Kompas overnemen: {{bearing}}',
    depthField: 'Diepte ({{unit}}), indien bekend',
    next: 'Volgende',
  },
  move: {
    action: 'Stek verplaatsen',
    hint: 'Sleep de pin of tik op de nieuwe plek.',
    distance: '{{distance}} van de oude plek',
    useMapDepth: 'Diepte van de kaart',
  },
};
