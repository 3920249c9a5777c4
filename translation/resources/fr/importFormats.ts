import type {Translation} from '../en';

export const importFormats: Translation['importFormats'] = {
  fileCount: '{{fileCount, number}} fichiers',
  echoes: 'Les échos sont inclus, pour la lecture et la dureté du fond.',
  unmapped:
    'Un enregistrement sans GPS ou sans profondeurs peut être relu, mais n’est pas sur la carte.',
  foreign: {
    garminFit:
      'Cela ressemble à un fichier FIT de Garmin, que Leadline ne lit pas. Ouvrez-le dans Garmin Connect ou BaseCamp et exportez-le en GPX.',
    garminAdm:
      'Cela ressemble à un fichier ADM de Garmin, que Leadline ne lit pas. Sur le traceur, ouvrez les données utilisateur, choisissez le type de fichier GPX et enregistrez sur la carte mémoire.',
    garminRsd:
      'Cela ressemble à un fichier RSD de Garmin, que Leadline ne lit pas. Sur le traceur, ouvrez les données utilisateur, choisissez le type de fichier GPX et enregistrez sur la carte mémoire. Les traces de ce fichier contiennent vos profondeurs.',
    garminQdc:
      'Cela ressemble à un fichier QDC de Garmin Quickdraw, que Leadline ne lit pas. Sur le traceur, ouvrez les données utilisateur, choisissez le type de fichier GPX et enregistrez sur la carte mémoire. Les traces de ce fichier contiennent vos profondeurs.',
    humminbirdHwr:
      'Cela ressemble à un fichier HWR de Humminbird, que Leadline ne lit pas. Exportez les données de navigation sur la carte mémoire, ouvrez-les dans HumminbirdPC et enregistrez-les en GPX.',
    humminbirdDat:
      'Cela ressemble à un fichier DAT/SON de Humminbird, que Leadline ne lit pas. Exportez les données de navigation sur la carte mémoire, ouvrez-les dans HumminbirdPC et enregistrez-les en GPX. Les traces de ce fichier contiennent vos profondeurs.',
    lowranceUsr:
      'Cela ressemble à un fichier USR de Lowrance, que Leadline ne lit pas. Sur le traceur, exportez à nouveau waypoints, routes et traces au format GPX.',
    lowranceSlg:
      'Cela ressemble à un fichier SLG de Lowrance, que Leadline ne lit pas. Enregistrez en SL2 ou SL3, ou exportez vos traces du traceur en GPX.',
  },
  transducerOffset:
    'Les profondeurs incluent l’immersion de la sonde ({{offset}}).',
};
