import type {Translation} from '../en';

export const alerts: Translation['alerts'] = {
  acknowledge: 'OK',
  queued: 'Meer meldingen: {{number}}',
  lowBattery: {
    boat: 'De accu van {{name}} heeft nog maar {{percentage}}%. Haal de boot terug.',
    sonar: 'De accu van {{name}} heeft nog maar {{percentage}}%.',
  },
  recording: {
    noPosition: 'Opname zonder gps: deze dieptes komen niet op de kaart.',
    diskFull: 'Opslag vol. Opname gestopt, scan opgeslagen.',
    diskFullDiscarded:
      'De opslag van je telefoon is vol. Maak ruimte vrij om op te nemen.',
    writeFailed:
      'De opname is gestopt na een opslagfout. De scan tot nu toe is opgeslagen.',
    writeFailedDiscarded:
      'De scan kon niet worden opgeslagen. Probeer het opnieuw.',
    deferred:
      'De scan kon niet worden afgerond. Maak opslagruimte vrij en herstart Leadline om hem te herstellen.',
  },
  failsafe: {
    link: 'Failsafe: de boot is de verbinding kwijt.',
    radio: 'Failsafe: geen signaal van de handzender.',
    battery: 'Failsafe: de accu van de boot is bijna leeg.',
    gps: 'Failsafe: positie kwijt. Stuur met de hand.',
    fence: 'Failsafe: de boot is buiten zijn geofence.',
  },
  noFix: 'De boot heeft geen betrouwbare gps-positie.',
  missedPasses_one:
    '{{count}} van de {{total}} banen is niet volledig opgenomen.',
  missedPasses_other:
    '{{count}} van de {{total}} banen zijn niet volledig opgenomen.',
  runMissedPasses: 'Opnieuw varen',
  hazardAhead: {
    land: 'De boot vaart op land af.',
    shallow: 'De boot vaart op een ondiepte af.',
    exclusionZone: 'De boot vaart op een verboden zone af.',
    exclusionLine: 'De boot dreigt een lijn te kruisen.',
    suspectedLand: 'De dieptes wijzen op land of een ondiepte vóór de boot.',
  },
  linkLost: {
    trip: '{{name}} reageert niet meer.',
    recording: '{{name}} reageert niet meer tijdens de opname.',
  },
  linkRestored: '{{name}} is weer verbonden na {{duration}} zonder contact.',
  shallowWater: 'Ondiep water: minder dan {{depth}}.',
  depthLimit:
    'De boot verbergt dieptes van meer dan {{depth}}. Verhoog de dieptelimiet om hier te karteren.',
};
