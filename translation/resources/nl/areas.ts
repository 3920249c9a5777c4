import type {Translation} from '../en';

export const areas: Translation['areas'] = {
  title: 'Oevers en verboden zones',
  tool: 'Zones',
  empty:
    'Markeer de oever, eilanden en plekken om te mijden. De autopiloot vaart er dan omheen.',
  add: 'Zone toevoegen',
  import: 'Uit een bestand',
  importHint: 'KML, KMZ of GeoJSON',
  unsaved: 'Niet opgeslagen: {{name}}',
  crossing: 'Kruist hier',
  showCrossing: 'Toon waar',
  kinds: {
    shoreline: 'Oever',
    island: 'Eiland',
    exclusionZone: 'Verboden zone',
    exclusionLine: 'Lijn',
  },
  kindHints: {
    shoreline: 'Rond het hele water; alles daarbuiten is land',
    island: 'Land in het water',
    exclusionZone: 'Obstakels, lelies, een steiger of een reservaat',
    exclusionLine: 'De lijn van een buurman, een touw of een grens',
  },
  corners: {
    count_one: '{{count, number}} hoek',
    count_other: '{{count, number}} hoeken',
    selected:
      'Hoek {{number}} van {{total}}. Sleep hem of tik op de nieuwe plek.',
    add: 'Hoek zetten',
    addLabel: 'Hoek zetten op het richtkruis',
    move: 'Naar kruis',
    previous: 'Vorige hoek',
    next: 'Volgende hoek',
    insertAfter: 'Hoek toevoegen na hoek {{number}}',
    remove: 'Deze hoek verwijderen',
  },
  problems: {
    tooFewCorners: 'Tik op volgorde {{min}} of meer hoeken aan op de kaart.',
    tooManyCorners:
      'Een omtrek kan tot {{max, number}} hoeken hebben. Verwijder er een paar.',
    tooSmall: 'Deze omtrek omsluit niets. Zet de hoeken verder uit elkaar.',
    selfCrossing:
      'De omtrek kruist zichzelf. Verplaats of verwijder daar een hoek.',
  },
  trace: {
    walk: 'Lopen',
    drive: 'Varen',
    openLive: 'Varen in Live',
    finish: 'Klaar',
    progress: 'Vastleggen · {{distance}}',
    hints: {
      phone: 'Loop langs de rand en houd Leadline op het scherm.',
      boat: 'Vaar met de boot langs de rand en rond daarna hier af.',
    },
    noFix: {
      phone: 'Wachten op een goed gps-signaal. Blijf zolang staan.',
      boat: 'Geen positie van de boot. Laat hem zolang stilliggen.',
    },
    gap: 'Over {{distance}} ontbrak gps. Controleer het rechte stuk daar.',
    closingGap:
      'Het spoor eindigde {{distance}} van het begin; een rechte lijn sluit het.',
  },
  expiry: {
    title: 'Hoelang het geldt',
    always: 'Altijd',
    halfDay: '12\u00A0u',
    day: '24\u00A0u',
    threeDays: '3\u00A0d',
    until: 'Tot {{date}}',
    expired: 'Verlopen: de boot negeert dit',
  },
  details: {
    title: 'Naam en soort',
    name: 'Naam (optioneel)',
    deleteMessage: 'De autopiloot houdt er dan geen rekening meer mee.',
  },
};
