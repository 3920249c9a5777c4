import type {Translation} from '../en';

export const settings: Translation['settings'] = {
  title: 'Réglages',
  onTheWater: 'Au bord de l’eau',
  sonarMode: 'Mode sondeur',
  sonarModeHint:
    'Désactivé, il masque le sondeur et laisse les commandes du bateau.',
  keepAwake: 'Garder l’écran allumé',
  keepAwakeHint:
    'Pendant la connexion. Il reste toujours allumé en pilotage, en trajet ou en enregistrement.',
  joystickSide: 'Côté du joystick',
  sides: {
    left: 'Gauche',
    right: 'Droite',
  },
  units: 'Unités',
  batteryUnit: 'Batterie',
  batteryUnits: {
    volts: 'Volts',
    percent: '%',
  },
  depthUnit: 'Profondeur',
  tempUnit: 'Température',
  theme: 'Thème',
  themes: {
    system: 'Auto',
    light: 'Clair',
    dark: 'Sombre',
    night: 'Nuit',
  },
  data: 'Vos données',
  onlineMap: 'Carte en ligne',
  onlineMapHint:
    'Charge les cartes de Yandex, qui voit alors la zone que vous consultez.',
  onlineMapUnavailable:
    'Cette version n’a pas de carte en ligne. La grille est utilisée.',
  backup: 'Sauvegarder et restaurer',
  import: 'Importer spots ou profondeurs',
  about: {
    title: 'À propos de Leadline',
    version: 'Version {{version}}',
    tagline:
      'Du nom anglais de la ligne de sonde, lestée de plomb, avec laquelle les marins mesuraient le fond.',
    privacy: 'Confidentialité',
    privacyLocal:
      'Vos spots, scans et parcours restent sur ce téléphone. Pas de compte, pas de suivi, pas de sauvegarde dans le cloud.',
    privacyMap:
      'Si vous activez la carte en ligne, Yandex voit la zone que vous consultez.',
    privacyFirmware:
      'La recherche d’une mise à jour envoie le nom du modèle au serveur du fabricant, et seulement à votre demande.',
    licenses: 'Licences',
    shareLog: 'Partager le journal de diagnostic',
    logHint:
      'Erreurs, connexions et trajets récents, sans positions. Jamais envoyé automatiquement.',
    logFailed:
      'Impossible de partager le journal. Libérez de l’espace et réessayez.',
  },
};
