import type {Translation} from '../en';

export const alerts: Translation['alerts'] = {
  acknowledge: 'OK',
  queued: 'Meer meldingen: {{number}}',
  lowBattery: {
    boat: 'De accu van {{name}} heeft nog maar {{percentage}}%. Haal de boot terug.',
    sonar: 'De accu van {{name}} heeft nog maar {{percentage}}%.',
  },
  recording: {
    noPosition:
      'Opname zonder gps-positie. Deze dieptes komen niet op de kaart.',
    diskFull:
      'De opslag van je telefoon is vol, dus de opname is gestopt. De scan tot nu toe is opgeslagen.',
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
    link: 'De boot verloor de verbinding en zijn failsafe heeft het overgenomen.',
    radio:
      'De boot verloor zijn zender en zijn failsafe heeft het overgenomen.',
    battery:
      'De accu van de boot is bijna leeg en zijn failsafe heeft het overgenomen.',
    gps: 'De boot is zijn positie kwijt en zijn failsafe heeft het overgenomen. Je kunt hem met de hand sturen.',
    fence:
      'De boot ging over zijn ingestelde geofence en zijn failsafe heeft het overgenomen.',
  },
  noFix:
    'De boot heeft geen betrouwbare gps-positie. De kaart toont waar hij het laatst was.',
  missedPasses_one:
    '{{count}} van de {{total}} banen is niet volledig opgenomen.',
  missedPasses_other:
    '{{count}} van de {{total}} banen zijn niet volledig opgenomen.',
  runMissedPasses: 'Opnieuw varen',
};
