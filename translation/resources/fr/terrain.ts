import type {Translation} from '../en';

export const terrain: Translation['terrain'] = {
  title: 'Vue 3D',
  loading: 'Création de la vue 3D…',
  hint: 'Touchez le fond pour lire sa profondeur',
  partial: 'Les scans très éloignés ne sont pas affichés',
  land: 'Terre ferme',
  reset: 'Voir tout le plan d’eau',
  readCentre: 'Lire la profondeur au centre',
  panMode: 'Déplacer au lieu de tourner',
  orbit: {
    left: 'Tourner dans le sens horaire',
    right: 'Tourner dans le sens antihoraire',
    up: 'Voir davantage de côté',
    down: 'Voir davantage du dessus',
  },
  pan: {
    left: 'Aller à gauche',
    right: 'Aller à droite',
    up: 'Avancer',
    down: 'Reculer',
  },
  exaggeration: {
    less: 'Moins accentuer le relief',
    more: 'Accentuer le relief',
    value: 'Le relief est multiplié par {{factor}}',
  },
  empty: {
    title: 'Aucune profondeur à afficher',
    message:
      'Enregistrez ou importez un scan avec positions GPS pour voir ce plan d’eau en 3D.',
  },
  failed: {
    title: 'Impossible de créer la vue 3D',
    message: 'Vos scans sont inchangés.',
  },
  pings: {
    title: 'Échos enregistrés ici',
    show: 'Voir l’écho',
    searching: 'Recherche d’échos…',
    none: 'Aucun enregistré à moins de {{distance}}',
    distance: 'à {{distance}}',
    unreadable: 'Certains scans sont illisibles',
  },
  nearestSites: 'Les {{shown}} postes les plus proches sur {{total}}',
};
