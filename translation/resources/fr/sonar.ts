import type {Translation} from '../en';

export const sonar: Translation['sonar'] = {
  echogram: 'Image du sondeur',
  bottomProfile: 'Profil du fond',
  depth: 'Profondeur {{depth}}',
  noDepth: 'Aucune mesure de profondeur',
  temperature: 'Température de l’eau {{temperature}}',
  speed: 'Vitesse {{speed}}',
  noBottom: 'Recherche du fond',
  record: 'Enregistrer',
  stopRecording: 'Arrêter l’enregistrement',
  pause: 'Figer l’image',
  resume: 'Retour au direct',
  paused: 'En pause',
  pausedHint: 'Touchez pour marquer un spot',
  earlier: 'Voir plus tôt',
  later: 'Voir plus tard',
  saveSpot: 'Marquer un spot',
  savePausedSpot: 'Marquer un spot au repère',
  noPingPosition: 'Il n’y avait pas de position GPS à ce moment-là.',
  captions: {
    record: 'Enreg.',
    pause: 'Figer',
    resume: 'Direct',
    saveSpot: 'Spot',
    earlier: 'Avant',
    later: 'Après',
  },
  states: {
    noSignal: 'Aucun signal du sondeur',
    waiting: 'Aucune mesure. Le sondeur est-il dans l’eau\u00A0?',
  },
  display: {
    title: 'Affichage',
    palette: 'Couleurs',
    palettes: {
      classic: 'Classique',
      day: 'Jour',
      night: 'Nuit',
      greyscale: 'Gris',
    },
    nightPalette: 'Le thème nuit garde l’image en rouge sombre.',
    gain: 'Sensibilité',
    noiseFilter: 'Filtre de bruit',
    percent: '{{value}}\u00A0%',
    range: 'Échelle',
    rangeValue: '{{top}}–{{bottom}}',
    auto: 'Auto',
    autoRange: 'Échelle automatique',
    zoomIn: 'Zoom avant',
    zoomOut: 'Zoom arrière',
    shallower: 'Voir moins profond',
    deeper: 'Voir plus profond',
    fishIcons: 'Icônes de poissons',
  },
  recording: {
    noPosition:
      'Enregistrement sans position GPS. Ces profondeurs n’apparaîtront pas sur la carte.',
    saved: 'Scan enregistré',
    play: 'Lire',
    tooShort: 'Le scan était trop court et n’a pas été enregistré.',
    disconnected: 'Le sondeur s’est déconnecté. Le début du scan est conservé.',
    diskFull:
      'Le stockage du téléphone est plein. Le début du scan est conservé.',
    diskFullDiscarded:
      'Le stockage du téléphone est plein. Libérez de l’espace pour enregistrer.',
    writeFailed:
      'L’enregistrement s’est arrêté sur une erreur de stockage. Le début du scan est conservé.',
    writeFailedDiscarded: 'Impossible d’enregistrer le scan. Réessayez.',
    deferred:
      'Impossible de terminer le scan. Libérez de l’espace et relancez Leadline pour le récupérer.',
    recovered_one: 'Un scan interrompu a été récupéré. Il est dans le Carnet.',
    recovered_other:
      '{{count}} scans interrompus ont été récupérés. Ils sont dans le Carnet.',
  },
};
