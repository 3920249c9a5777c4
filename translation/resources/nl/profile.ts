import type {Translation} from '../en';

export const profile: Translation['profile'] = {
  title: 'Diepteprofiel',
  chart: 'Diepteprofiel',
  noDepths: 'De fishfinder vond geen bodem in deze scan.',
  unreadable:
    'Deze scan kon niet worden gelezen. Probeer het opnieuw of zet een back-up terug.',
  stepBack: 'Cursor terug',
  stepForward: 'Cursor vooruit',
  distance: 'Afstand',
  time: 'Tijd',
  temperature: 'Water',
  noPosition:
    'Een stek heeft een gps-positie nodig en deze ping heeft er geen.',
  noDepth: 'Geen bodem',
  compare: {
    title: 'Vergelijken',
    chart: 'Diepteprofielen van beide scans',
    cursorAt: {
      distanceM: '{{value}} vanaf de start',
      timeMs: '{{value}} na het begin van de scans',
      frameIndex: 'Bij ping {{value}}',
    },
    meanDifference: 'Gemiddeld verschil',
    secondDeeper: 'B is {{depth}} dieper',
    secondShallower: 'B is {{depth}} ondieper',
    sameDepth: 'Even diep',
    noOverlap: 'Niets te vergelijken',
    reverse: 'B omkeren',
    reverseHint: 'Voor een lijn die je in de andere richting hebt gevaren.',
    byTime: 'Weergegeven naar tijd, omdat een scan geen gps-spoor heeft.',
    byPing:
      'Per ping weergegeven, omdat de scans geen spoor of tijden gemeen hebben.',
    levelCorrected: 'Dieptes zijn omgerekend naar het normale waterpeil.',
  },
};
