import type {Translation} from '../en';

export const common: Translation['common'] = {
  appName: 'Leadline',
  tabs: {
    live: 'Direct',
    map: 'Carte',
    records: 'Carnet',
    devices: 'Appareils',
    settings: 'Réglages',
  },
  cancel: 'Annuler',
  close: 'Fermer',
  done: 'Terminé',
  save: 'Enregistrer',
  edit: 'Modifier',
  delete: 'Supprimer',
  retry: 'Réessayer',
  help: 'Aide',
  copied: 'Copié',
  loading: 'Chargement…',
  name: 'Nom',
  nameError: 'Saisissez un nom de {{max}} caractères maximum.',
  openSettings: 'Ouvrir les réglages',
  saveFailed: 'Enregistrement impossible. Libérez de l’espace et réessayez.',
  loadFailed:
    'Impossible de lire votre carnet. Réessayez ou relancez Leadline.',
  discardTitle: 'Abandonner les modifications\u00A0?',
  discardMessage: 'Votre saisie n’a pas été enregistrée.',
  discard: 'Abandonner',
  locked: 'Verrouillé',
  unlockFeature: '{{feature}} verrouillé. Activer',
  features: {sonar: 'Sondeur', autopilot: 'Pilote auto'},
  wraps: '{{value}}\u00A0tours',
  locating: 'Recherche de votre position…',
  locationErrors: {
    permissionDenied:
      'Autorisez la localisation pour Leadline dans les réglages du téléphone afin d’utiliser votre position.',
    timeout:
      'Votre téléphone n’a pas encore de position GPS. Placez-vous à découvert et réessayez.',
  },
  commandErrors: {
    unsupported: 'Cet appareil ne le permet pas.',
    locked: 'Cette fonction est verrouillée. Activez-la d’abord.',
    busy: 'L’appareil est occupé. Réessayez dans un instant.',
    noFix: 'Le bateau n’a pas encore de position GPS.',
    lowBattery: 'La batterie est trop faible. Rechargez-la ou changez-la.',
    notArmed: 'Armez d’abord les moteurs.',
    noRoute: 'Le bateau n’a aucun parcours à suivre.',
    invalidArgument:
      'L’appareil n’a pas accepté cette valeur. Vérifiez-la et réessayez.',
    invalidCode: 'Ce code n’est pas valable pour cet appareil.',
    codeUsed: 'Ce code a déjà été utilisé.',
    invalidImage: 'L’appareil a rejeté le fichier de mise à jour.',
    other: 'L’appareil a refusé. Réessayez ou redémarrez-le.',
    timeout: 'L’appareil n’a pas répondu. Rapprochez-vous et réessayez.',
    unsafeSettings:
      'Les réglages du bateau ne sont pas encore sûrs. Ouvrez le contrôle du bateau.',
    hopperUnusable:
      'Cette trémie ne peut pas s’ouvrir. Ouvrez le contrôle du bateau.',
    cancelled: 'Arrêté avant le départ.',
    disconnected: 'L’appareil n’est pas connecté.',
    deviceMessage: 'L’appareil a refusé\u00A0: {{message}}',
  },
  recovery: {
    crashTitle: 'Un problème est survenu',
    crashMessage: 'Le pilotage manuel est arrêté et votre carnet est intact.',
    reload: 'Recharger l’écran',
    startTitle: 'Impossible d’ouvrir votre carnet',
    newerVersion:
      'Il provient d’une version plus récente de Leadline. Rien n’a été modifié. Mettez l’app à jour pour l’ouvrir.',
    startFailed: 'Rien n’a été modifié. Libérez de l’espace et réessayez.',
  },
};
