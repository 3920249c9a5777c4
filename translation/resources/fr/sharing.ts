import type {Translation} from '../en';

export const sharing: Translation['sharing'] = {
  title: 'Partager le plan d’eau',
  hint: 'En image, ou en fichier pour le Leadline d’un ami',
  sharePicture: 'Partager l’image',
  shareFile: 'Partager le fichier',
  fileTitle: 'Fichier d’environ {{size}}\u00A0Mo',
  fileHint:
    'Vos zones permanentes et les profondeurs le long de vos traces, sans départs, arrêts ni arrivées. Une trace qui tourne ou finit sur un spot non coché est omise, sauf si elle couvre une surface.',
  echoes: 'Inclure les échos',
  echoesHint: 'Pour la lecture. Environ {{size}}\u00A0Mo de plus.',
  privacyTitle: 'Vos spots restent secrets',
  privacyHint:
    'Seuls les spots, postes et parcours cochés sont inclus. Jamais les prises ni les cannes.',
  kinds: {
    spots: 'Spots',
    launchSites: 'Postes',
    routes: 'Parcours',
  },
  selectAll: 'Tout cocher',
  selectNone: 'Tout décocher',
  routeNeedsSpots:
    'Il révélerait des endroits secrets. Cochez d’abord ses spots.',
  routeShortened_one: 'Sans {{count}} point à un endroit secret',
  routeShortened_other: 'Sans {{count}} points à des endroits secrets',
  emptyTitle: 'Rien à partager pour l’instant',
  emptyMessage: 'Enregistrez d’abord un scan ou un spot ici.',
  failedTitle: 'Partage impossible pour l’instant',
  picture: {
    preview: 'Aperçu de l’image de la carte',
    legend: 'Profondeur en {{unit}}',
    summary: '{{area}} sondés · jusqu’à {{depth}} de fond',
  },
  importNote:
    'Les profondeurs sont ajustées à votre niveau d’eau dès qu’elles recoupent vos scans.',
  shorelineOmitted:
    'La berge partagée a été omise, car vos scans vont au-delà.',
  errors: {
    newer:
      'Ce fichier provient d’une version plus récente de Leadline. Mettez l’app à jour pour l’importer.',
    truncated:
      'Ce fichier partagé est incomplet. Téléchargez-le à nouveau ou demandez une nouvelle copie.',
    corrupt: 'Ce fichier partagé est endommagé. Demandez une nouvelle copie.',
    notAlone:
      'L’un de ces fichiers est un plan d’eau partagé. Importez-le seul.',
    notBackup:
      'C’est un plan d’eau partagé, pas une sauvegarde. Importez-le dans Réglages.',
    tooLarge:
      'Un fichier contient au plus 4\u00A0Go, 200 zones et 20\u00A0000 éléments. Retirez les échos ou partagez moins.',
    empty: 'Le fichier serait vide. Cochez d’abord un spot ou un poste.',
  },
};
