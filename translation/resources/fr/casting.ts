import type {Translation} from '../en';

export const casting: Translation['casting'] = {
  rangeError: 'Saisissez une valeur de {{min}} à {{max}}.',
  settings: {
    distance: 'Distance',
    speed: 'Vitesse',
    wrapLength: 'Longueur d’un tour',
    wrapLengthField: 'Écart entre les piquets ({{unit}})',
    wrapLengthHint:
      'En général une longueur de canne\u00A0: 12\u00A0ft, soit 3,66\u00A0m.',
  },
  origin: 'Mesurer depuis',
  from: {
    launchSite: 'Du poste',
    home: 'De la base',
    phone: 'D’ici',
  },
  wraps: 'Tours',
  bearing: 'Azimut',
  aim: {
    title: 'Viser',
    onTarget: 'Dans l’axe',
    turnLeft: '{{degrees}}° à gauche',
    turnRight: '{{degrees}}° à droite',
    atSpot: 'Sur le spot',
    noPosition: 'Pas de position',
    starting: 'Recherche du nord…',
    northUp: 'Nord en haut',
  },
  notices: {
    allow: 'Autoriser la localisation',
    locationDenied:
      'Autorisez la localisation pour mesurer d’ici, ou choisissez un poste sur la carte.',
    compassDenied:
      'La boussole a besoin de votre position pour trouver le nord.',
    noFix:
      'En attente du GPS du téléphone. Placez-vous à découvert ou choisissez un poste sur la carte.',
    inaccurateFix:
      'GPS faible\u00A0: votre position peut être fausse de {{accuracy}}.',
    unavailable:
      'La boussole du téléphone ne donne rien. Utilisez une boussole à main.',
    uncalibrated:
      'Calibrez la boussole\u00A0: dessinez un 8 avec le téléphone, loin du métal.',
  },
  add: {
    action: 'Par tours',
    title: 'Ajouter un spot par tours',
    wrapsError: 'Saisissez plus de 0, jusqu’à {{max}}.',
    bearingHint: 'Degrés, nord vrai',
    useHeading: 'Utiliser ma visée\u00A0: {{bearing}}',
    depthField: 'Profondeur ({{unit}}), si connue',
    next: 'Suivant',
  },
  move: {
    action: 'Déplacer le spot',
    hint: 'Faites glisser le repère ou touchez sa place.',
    distance: 'À {{distance}} de son ancienne place',
    useMapDepth: 'Profondeur de la carte',
  },
};
