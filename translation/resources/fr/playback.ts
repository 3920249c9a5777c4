import type {Translation} from '../en';

export const playback: Translation['playback'] = {
  play: 'Lire',
  pause: 'Pause',
  position: 'Position de lecture',
  speed: 'Vitesse de lecture {{speed}}×',
  speedValue: '{{speed}}×',
  back: 'Reculer de 10 secondes',
  forward: 'Avancer de 10 secondes',
  failedTitle: 'Impossible de lire ce scan',
  failures: {
    missing:
      'Son fichier n’est plus sur ce téléphone. Restaurez une sauvegarde pour le récupérer. Vos autres scans sont intacts.',
    corrupt:
      'Son fichier est endommagé. Restaurez une sauvegarde pour le récupérer. Vos autres scans sont intacts.',
    newerVersion:
      'Il provient d’une version plus récente de Leadline. Mettez l’app à jour pour le lire.',
    empty: 'Il ne contient aucune mesure.',
    unreadable: 'Impossible de lire son fichier. Réessayez.',
  },
};
