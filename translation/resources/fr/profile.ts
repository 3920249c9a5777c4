import type {Translation} from '../en';

export const profile: Translation['profile'] = {
  title: 'Profil de profondeur',
  chart: 'Profil de profondeur',
  noDepths: 'Le sondeur n’a pas trouvé le fond dans ce scan.',
  unreadable:
    'Impossible de lire ce scan. Réessayez ou restaurez une sauvegarde.',
  stepBack: 'Reculer le curseur',
  stepForward: 'Avancer le curseur',
  distance: 'Distance',
  time: 'Temps',
  temperature: 'Eau',
  noPosition: 'Un spot nécessite une position GPS, et ce ping n’en a pas.',
  noDepth: 'Pas de fond',
  compare: {
    title: 'Comparer',
    chart: 'Profils de profondeur des deux scans',
    cursorAt: {
      distanceM: 'À {{value}} du départ',
      timeMs: '{{value}} après le début des scans',
      frameIndex: 'Au ping {{value}}',
    },
    meanDifference: 'Écart moyen',
    secondDeeper: 'B est {{depth}} plus profond',
    secondShallower: 'B est {{depth}} moins profond',
    sameDepth: 'Même profondeur',
    noOverlap: 'Rien à comparer',
    reverse: 'Inverser B',
    reverseHint: 'Pour une ligne parcourue dans l’autre sens.',
    byTime: 'Affiché selon le temps, car un scan n’a pas de trace GPS.',
    byPing:
      'Affiché ping par ping, car les scans n’ont en commun ni trace ni horaires.',
    levelCorrected: 'Les profondeurs sont ramenées au niveau d’eau habituel.',
  },
};
