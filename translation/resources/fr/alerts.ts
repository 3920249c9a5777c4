import type {Translation} from '../en';

export const alerts: Translation['alerts'] = {
  acknowledge: 'OK',
  queued: 'Autres alertes\u00A0: {{number}}',
  lowBattery: {
    boat: 'La batterie de {{name}} n’est plus qu’à {{percentage}}\u00A0%. Ramenez le bateau.',
    sonar: 'La batterie de {{name}} n’est plus qu’à {{percentage}}\u00A0%.',
  },
  recording: {
    noPosition:
      'Enregistrement sans GPS\u00A0: ces profondeurs manqueront sur la carte.',
    diskFull: 'Stockage plein. Enregistrement arrêté, scan conservé.',
    diskFullDiscarded:
      'Le stockage du téléphone est plein. Libérez de l’espace pour enregistrer.',
    writeFailed:
      'L’enregistrement s’est arrêté sur une erreur de stockage. Le début du scan est conservé.',
    writeFailedDiscarded: 'Impossible d’enregistrer le scan. Réessayez.',
    deferred:
      'Impossible de terminer le scan. Libérez de l’espace et relancez Leadline pour le récupérer.',
  },
  failsafe: {
    link: 'Failsafe\u00A0: le bateau a perdu la connexion.',
    radio: 'Failsafe\u00A0: signal de la radiocommande perdu.',
    battery: 'Failsafe\u00A0: la batterie du bateau est faible.',
    gps: 'Failsafe\u00A0: position perdue. Pilotez à la main.',
    fence: 'Failsafe\u00A0: le bateau a franchi sa barrière virtuelle.',
  },
  noFix: 'Le bateau n’a pas de position GPS fiable.',
  missedPasses_one:
    '{{count}} passage sur {{total}} n’a pas été entièrement enregistré.',
  missedPasses_other:
    '{{count}} passages sur {{total}} n’ont pas été entièrement enregistrés.',
  runMissedPasses: 'Refaire',
  hazardAhead: {
    land: 'Le bateau se dirige vers la terre.',
    shallow: 'Le bateau se dirige vers un haut-fond.',
    exclusionZone: 'Le bateau se dirige vers une zone interdite.',
    exclusionLine: 'Le bateau va croiser une ligne.',
    suspectedLand:
      'Les profondeurs laissent supposer la terre ou un haut-fond devant le bateau.',
  },
  linkLost: {
    trip: '{{name}} ne répond plus.',
    recording: '{{name}} a cessé de répondre pendant l’enregistrement.',
  },
  linkRestored: '{{name}} est reconnecté après {{duration}} sans contact.',
  shallowWater: 'Haut-fond\u00A0: moins de {{depth}}.',
  depthLimit:
    'Le bateau masque les profondeurs de plus de {{depth}}. Augmentez sa limite pour cartographier ici.',
};
