import type {Translation} from '../en';

export const firmware: Translation['firmware'] = {
  title: 'Mise à jour du firmware',
  checking: 'Recherche d’une mise à jour…',
  upToDateTitle: 'À jour',
  upToDateMessage: '{{name}} a le dernier firmware, {{version}}.',
  availableTitle: 'Mise à jour pour {{name}}',
  installedVersion: 'Installée',
  availableVersion: 'Disponible',
  notes: 'Nouveautés',
  size: '{{size}}\u00A0Mo',
  toDownload: 'À télécharger',
  downloaded: 'Téléchargée',
  install: 'Installer',
  installHint:
    'Il faut au moins {{percentage}}\u00A0% de batterie. Ramenez l’appareil au bord et gardez Leadline ouvert.',
  download: 'Télécharger pour plus tard',
  downloadHint:
    'Le Wi-Fi d’un appareil n’a pas Internet. Téléchargez la mise à jour maintenant, puis connectez-vous pour l’installer.',
  downloadingTitle: 'Téléchargement de {{version}}',
  installingTitle: 'Installation de {{version}}',
  progress: 'Progression de la mise à jour',
  keepOpen: 'Gardez Leadline ouvert et votre téléphone près de l’appareil.',
  stages: {
    download: 'Télécharger et vérifier le fichier',
    transfer: 'Le transférer à l’appareil',
    verify: 'Redémarrer et vérifier',
  },
  installedTitle: 'Mise à jour installée',
  installedMessage: '{{name}} utilise maintenant le firmware {{version}}.',
  back: 'Retour à l’appareil',
  percentage: '{{value}}\u00A0%',
  keepUpdating: 'Continuer',
  stop: {
    title: 'Arrêter la mise à jour\u00A0?',
    message:
      'L’appareil garde son firmware actuel. Vous pourrez recommencer plus tard.',
    confirm: 'Arrêter',
  },
  leave: {
    title: 'Quitter avant la vérification\u00A0?',
    message:
      'L’appareil termine tout seul. Laissez-le allumé, puis vérifiez la version de son firmware.',
    confirm: 'Quitter',
  },
  failures: {
    notConnected: {
      title: 'Non connecté',
      message: 'Connectez l’appareil pour installer la mise à jour.',
    },
    recording: {
      title: 'Appareil occupé',
      message: 'Arrêtez l’enregistrement avant d’installer la mise à jour.',
    },
    autopilot: {
      title: 'Appareil occupé',
      message: 'Arrêtez le pilote auto et ramenez le bateau avant d’installer.',
    },
    batteryUnknown: {
      title: 'Niveau de batterie inconnu',
      message:
        'L’appareil n’a pas indiqué son niveau de batterie. Une mise à jour exige au moins {{percentage}}\u00A0%.',
    },
    lowBattery: {
      title: 'Batterie trop faible',
      message:
        'Chargez l’appareil à {{percentage}}\u00A0% au moins, puis installez.',
    },
    noUpdateAddress: {
      title: 'Mises à jour indisponibles',
      message:
        'Cette version de Leadline n’a pas de serveur de mise à jour. Demandez le nouveau firmware au fabricant.',
    },
    offline: {
      title: 'Pas d’Internet',
      message:
        'Connectez-vous à Internet et réessayez. Si le téléphone est sur le Wi-Fi de l’appareil, quittez-le, téléchargez la mise à jour, puis reconnectez-vous pour l’installer.',
    },
    serverError: {
      title: 'Le serveur de mise à jour a un problème',
      message: 'Rien n’a été modifié sur votre appareil. Réessayez plus tard.',
    },
    invalidRecord: {
      title: 'Mise à jour refusée',
      message:
        'Le serveur n’a pas proposé de mise à jour valable pour ce modèle. Rien n’a été envoyé à votre appareil.',
    },
    imageTooLarge: {
      title: 'Mise à jour refusée',
      message:
        'La mise à jour dépasse les {{maxSize}}\u00A0Mo que Leadline peut installer. Rien n’a été envoyé à votre appareil.',
    },
    downloadStalled: {
      title: 'Le téléchargement s’est arrêté',
      message: 'Cherchez un meilleur réseau et réessayez.',
    },
    hashMismatch: {
      title: 'Le fichier de mise à jour est endommagé',
      message:
        'Il ne correspond pas à la somme de contrôle du fabricant\u00A0: rien n’a été envoyé à votre appareil. Réessayez pour le retélécharger.',
    },
    storageError: {
      title: 'Impossible d’enregistrer la mise à jour',
      message: 'Libérez de l’espace sur votre téléphone et réessayez.',
    },
    deviceBusy: {
      title: 'Appareil occupé',
      message: 'Laissez-le terminer, puis réessayez.',
    },
    transferFailed: {
      title: 'La mise à jour n’a pas abouti',
      message:
        'Échec de la mise à jour – l’appareil garde son ancien firmware. Réessayez.',
    },
    unconfirmed: {
      title: 'L’appareil ne répond plus',
      message:
        'Il a reçu la mise à jour mais ne s’est pas reconnecté. Laissez-le allumé, reconnectez-le et vérifiez la version de son firmware.',
    },
    serverUnreachable: {
      title: 'Le serveur de mises à jour ne répond pas',
      message:
        'Si le téléphone est sur le Wi-Fi d’un appareil, quittez-le, téléchargez la mise à jour, puis reconnectez-vous pour l’installer. Sinon, réessayez plus tard.',
    },
    commitUnanswered: {
      title: 'Connexion perdue à la dernière étape',
      message:
        'L’appareil a peut-être encore son ancien firmware. Laissez-le allumé, reconnectez-le et vérifiez la version de son firmware.',
    },
  },
  noReleaseTitle: 'Aucune mise à jour disponible',
  noReleaseMessage:
    'Le serveur de mises à jour n’a aucun firmware pour {{name}}. La version {{version}} reste en place.',
};
