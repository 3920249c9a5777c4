import type {Translation} from '../en';

export const transfer: Translation['transfer'] = {
  counts: {
    spots_one: '{{count, number}}\u00A0spot',
    spots_other: '{{count, number}}\u00A0spots',
    routes_one: '{{count, number}}\u00A0parcours',
    routes_other: '{{count, number}}\u00A0parcours',
    scans_one: '{{count, number}}\u00A0scan',
    scans_other: '{{count, number}}\u00A0scans',
    waters_one: '{{count, number}}\u00A0plan d’eau',
    waters_other: '{{count, number}}\u00A0plans d’eau',
    devices_one: '{{count, number}}\u00A0appareil',
    devices_other: '{{count, number}}\u00A0appareils',
    soundings_one: '{{count, number}}\u00A0mesure de profondeur',
    soundings_other: '{{count, number}}\u00A0mesures de profondeur',
    mapAreas_one: '{{count, number}}\u00A0zone',
    mapAreas_other: '{{count, number}}\u00A0zones',
    baitDrops_one: '{{count, number}}\u00A0repère d’amorçage',
    baitDrops_other: '{{count, number}}\u00A0repères d’amorçage',
    launchSites_one: '{{count, number}}\u00A0poste',
    launchSites_other: '{{count, number}}\u00A0postes',
    rods_one: '{{count, number}}\u00A0canne',
    rods_other: '{{count, number}}\u00A0cannes',
    visits_one: '{{count, number}}\u00A0sortie',
    visits_other: '{{count, number}}\u00A0sorties',
    catches_one: '{{count, number}}\u00A0prise',
    catches_other: '{{count, number}}\u00A0prises',
    photos_one: '{{count, number}}\u00A0photo',
    photos_other: '{{count, number}}\u00A0photos',
  },
  labels: {
    spots_one: 'Spot',
    spots_other: 'Spots',
    routes_one: 'Parcours',
    routes_other: 'Parcours',
    scans_one: 'Scan',
    scans_other: 'Scans',
    waters_one: 'Plan d’eau',
    waters_other: 'Plans d’eau',
    soundings_one: 'Mesure',
    soundings_other: 'Mesures',
    depthRange: 'Profondeur',
    mapAreas_one: 'Zone',
    mapAreas_other: 'Zones',
    catches_one: 'Prise',
    catches_other: 'Prises',
    launchSites_one: 'Poste',
    launchSites_other: 'Postes',
  },
  percent: '{{value}}\u00A0%',
  cancelling: 'Annulation…',
  import: {
    title: 'Importer',
    introTitle: 'Retrouvez vos spots et profondeurs',
    intro: 'Un aperçu s’affiche avant tout ajout.',
    waypointFormats: 'GPX et KML',
    waypointFormatsHint:
      'Spots, parcours et traces de profondeur issus de traceurs, de Navionics ou de Google Earth',
    csvFormat: 'CSV',
    csvFormatHint: 'Tout tableau avec latitude, longitude et profondeur',
    nmeaFormat: 'Journaux NMEA et ArduPilot',
    nmeaFormatHint: 'Profondeurs et positions enregistrées par un sondeur',
    sizeLimit:
      'Choisissez plusieurs fichiers à la fois, ou un ZIP. Les enregistrements sonar et les ZIP peuvent faire {{gigabytes}}\u00A0Go, les CSV et GPX {{megabytes}}\u00A0Mo.',
    chooseFile: 'Choisir un fichier',
    changeFile: 'Changer de fichier',
    chooseAnother: 'Choisir un autre fichier',
    reading: 'Lecture du fichier…',
    importing: 'Importation…',
    refusedTitle: 'Impossible d’importer ce fichier',
    failedTitle: 'Rien n’a été importé',
    nothingNew:
      'Ce fichier ne contient rien de nouveau. Vous l’avez déjà importé.',
    interpolated_one:
      '{{count, number}} mesure sans position GPS est placée entre les positions voisines.',
    interpolated_other:
      '{{count, number}} mesures sans position GPS sont placées entre les positions voisines.',
    undated:
      'Les scans sans date claire dans le fichier prennent celle du jour.',
    unitTitle: 'Les profondeurs du fichier sont en',
    unitHint:
      'Le fichier ne le précise pas. Vérifiez les profondeurs ci-dessus.',
    metres: 'Mètres',
    feet: 'Pieds',
    longRoutesTitle_one: '{{count, number}} parcours a plus de {{max}} points',
    longRoutesTitle_other:
      '{{count, number}} parcours ont plus de {{max}} points',
    split: 'Scinder',
    splitHint:
      'Garde tous les points, en {{partCount, number}} parcours consécutifs',
    simplify: 'Simplifier',
    simplifyHint:
      'Coupe les virages de {{distance}} au plus pour tenir en {{max}} points',
    waterTitle: 'Ajouter à',
    nearestWater: 'Le plan d’eau le plus proche',
    nearestWaterHint:
      'Ce qui est à plus de {{distance}} de vos plans d’eau reste non classé',
    noWater: 'Aucun plan d’eau',
    noWaterHint: 'Vous pourrez les classer plus tard',
    changeWater: 'Touchez pour choisir un autre plan d’eau',
    newWater: 'Un nouveau plan d’eau',
    waterName: 'Nom du plan d’eau',
    otherWater: 'Un de vos plans d’eau',
    skippedTitle: 'Ignorés',
    changesTitle: 'Raccourcis',
    lines_one: 'Ligne {{lines}}',
    lines_other: 'Lignes {{lines}}',
    submit: 'Importer',
    doneTitle: 'Importation terminée',
    done: 'Ajouts\u00A0: {{records}}',
    showOnMap: 'Voir sur la carte',
    showRecords: 'Voir dans le Carnet',
    importAnother: 'Importer un autre fichier',
    areaKindTitle_one: 'Que représente le contour extérieur\u00A0?',
    areaKindTitle_other: 'Que représentent les contours extérieurs\u00A0?',
    nothingUsable:
      'Rien n’est utilisable dans ce fichier. Corrigez-le et réessayez.',
    areaFormats: 'KML, KMZ et GeoJSON',
    areaFormatsHint:
      'Berges, îles et zones interdites de Google Earth, OpenStreetMap ou QGIS',
    separateWaters: 'Chacun à son plan d’eau',
    separateWatersHint:
      'Les scans à plus de 1\u00A0km de vos plans d’eau en créent un nouveau',
    depthGroup: 'Profondeurs et échos',
    placeGroup: 'Spots, parcours et zones',
    lowranceFormats: 'Lowrance SL2 et SL3',
    lowranceFormatsHint:
      'Enregistrements sonar de la carte mémoire, avec leurs échos',
    deeperFormat: 'Deeper',
    deeperFormatHint:
      'Le ZIP des données de scan de l’app Deeper, avec ses échos',
    missionFormat: 'Mission ArduPilot',
    missionFormatHint: 'Un fichier .waypoints de Mission Planner',
    sharedFormat: 'Plan d’eau partagé',
    sharedFormatHint: 'La carte et les spots d’un ami, depuis Leadline',
  },
  skipped: {
    unreadableValue_one:
      '{{count, number}} ligne dont la position ou la profondeur n’est pas un nombre',
    unreadableValue_other:
      '{{count, number}} lignes dont la position ou la profondeur n’est pas un nombre',
    extraCells_one:
      '{{count, number}} ligne avec plus de valeurs que de colonnes',
    extraCells_other:
      '{{count, number}} lignes avec plus de valeurs que de colonnes',
    invalidSentence_one: '{{count, number}} ligne illisible',
    invalidSentence_other: '{{count, number}} lignes illisibles',
    positionOutOfRange_one:
      '{{count, number}} ligne avec une latitude ou une longitude impossible',
    positionOutOfRange_other:
      '{{count, number}} lignes avec une latitude ou une longitude impossible',
    noPosition_one: '{{count, number}} mesure trop loin de toute position GPS',
    noPosition_other:
      '{{count, number}} mesures trop loin de toute position GPS',
    noDepth_one: '{{count, number}} mesure sans profondeur',
    noDepth_other: '{{count, number}} mesures sans profondeur',
    depthOutOfRange_one:
      '{{count, number}} mesure avec une profondeur impossible',
    depthOutOfRange_other:
      '{{count, number}} mesures avec une profondeur impossible',
    oppositeSign_one: '{{count, number}} mesure au-dessus de la surface',
    oppositeSign_other: '{{count, number}} mesures au-dessus de la surface',
    spotWithoutPosition_one: '{{count, number}} spot sans position valide',
    spotWithoutPosition_other: '{{count, number}} spots sans position valide',
    trackWithoutDepth_one: '{{count, number}} trace sans profondeurs',
    trackWithoutDepth_other: '{{count, number}} traces sans profondeurs',
    routeTooShort_one:
      '{{count, number}} parcours de moins de 2 points distincts',
    routeTooShort_other:
      '{{count, number}} parcours de moins de 2 points distincts',
    routeTooLong_one:
      '{{count, number}} parcours de plus de {{maxPoints, number}} points',
    routeTooLong_other:
      '{{count, number}} parcours de plus de {{maxPoints, number}} points',
    routeWithInvalidPoint_one:
      '{{count, number}} parcours avec un point non valide',
    routeWithInvalidPoint_other:
      '{{count, number}} parcours avec un point non valide',
    unsupportedShape_one: '{{count, number}} autre forme',
    unsupportedShape_other: '{{count, number}} autres formes',
    duplicateSpot_one: '{{count, number}} spot que vous avez déjà',
    duplicateSpot_other: '{{count, number}} spots que vous avez déjà',
    duplicateRoute_one: '{{count, number}} parcours que vous avez déjà',
    duplicateRoute_other: '{{count, number}} parcours que vous avez déjà',
    duplicateScan_one: '{{count, number}} scan que vous avez déjà',
    duplicateScan_other: '{{count, number}} scans que vous avez déjà',
    areaSelfCrossing_one: '{{count, number}} contour qui se croise',
    areaSelfCrossing_other: '{{count, number}} contours qui se croisent',
    areaTooSmall_one: '{{count, number}} contour qui n’entoure rien',
    areaTooSmall_other: '{{count, number}} contours qui n’entourent rien',
    areaTooLong_one:
      '{{count, number}} contour de plus de {{maxPoints, number}} points',
    areaTooLong_other:
      '{{count, number}} contours de plus de {{maxPoints, number}} points',
    areaWithInvalidPoint_one:
      '{{count, number}} contour dont des points ne sont pas en latitude et longitude (WGS 84)',
    areaWithInvalidPoint_other:
      '{{count, number}} contours dont des points ne sont pas en latitude et longitude (WGS 84)',
    duplicateArea_one: '{{count, number}} contour que vous avez déjà',
    duplicateArea_other: '{{count, number}} contours que vous avez déjà',
    depthContour_one: '{{count, number}} isobathe',
    depthContour_other: '{{count, number}} isobathes',
    damagedPart_one: '{{count, number}} partie endommagée de l’enregistrement',
    damagedPart_other:
      '{{count, number}} parties endommagées de l’enregistrement',
    missionCommand_one:
      '{{count, number}} commande de mission qui n’est pas une étape',
    missionCommand_other:
      '{{count, number}} commandes de mission qui ne sont pas des étapes',
    duplicateLaunchSite_one: '{{count, number}} poste que vous avez déjà',
    duplicateLaunchSite_other: '{{count, number}} postes que vous avez déjà',
  },
  textChanges: {
    spotNameShortened_one:
      '{{count, number}} nom de spot trop long, gardé en entier dans les notes',
    spotNameShortened_other:
      '{{count, number}} noms de spot trop longs, gardés en entier dans les notes',
    spotNotesShortened_one:
      '{{count, number}} note réduite à {{maxNotes}} caractères',
    spotNotesShortened_other:
      '{{count, number}} notes réduites à {{maxNotes}} caractères',
    nameShortened_one:
      '{{count, number}} nom de parcours ou de trace réduit à {{maxName}} caractères',
    nameShortened_other:
      '{{count, number}} noms de parcours ou de trace réduits à {{maxName}} caractères',
    routeNotesDropped_one:
      '{{count, number}} description de parcours, car les parcours n’ont pas de notes',
    routeNotesDropped_other:
      '{{count, number}} descriptions de parcours, car les parcours n’ont pas de notes',
    areaSimplified_one: '{{count, number}} contour, avec moins d’angles',
    areaSimplified_other: '{{count, number}} contours, avec moins d’angles',
  },
  export: {
    title: 'Exporter',
    gpx: 'Spots et parcours (GPX)',
    csv: 'Mesures de profondeur (CSV)',
    geojson: 'Courbes de profondeur (GeoJSON)',
    gpxHint: '{{records}} pour traceurs et apps de cartes',
    csvHint: '{{records}} pour tableurs et cartographie',
    geojsonHint:
      'Les courbes de ce plan d’eau, pour les logiciels de cartographie',
    noSpots: 'Aucun spot ni parcours valide à exporter',
    noScans: 'Aucun scan terminé avec des profondeurs à exporter',
    writing: 'Préparation du fichier…',
    unreadableScans_one:
      '{{count, number}} scan a été ignoré, car son fichier est endommagé.',
    unreadableScans_other:
      '{{count, number}} scans ont été ignorés, car leurs fichiers sont endommagés.',
    catchesCsv: 'Prises (CSV)',
    catchesCsvHint: '{{records}} avec les positions, pour les tableurs',
    noCatches: 'Aucune prise à exporter',
  },
  backup: {
    title: 'Sauvegarde',
    createTitle: 'Sauvegarder ce téléphone',
    createMessage:
      'Votre carnet n’existe que sur ce téléphone, pas dans sa sauvegarde cloud. Gardez en lieu sûr un fichier avec toutes vos fiches, vos scans et vos réglages.',
    share: 'Partager',
    writing: 'Écriture de la sauvegarde…',
    created:
      'Sauvegarde créée. Gardez le fichier ailleurs que sur ce téléphone.',
    createdIncomplete: 'La sauvegarde ne contient pas tout',
    missingFiles:
      'Des fichiers manquaient sur le téléphone. La sauvegarde ne contient que le nom et les détails de {{records}}.',
    restoreTitle: 'Restaurer une sauvegarde',
    restoreMessage:
      'Une sauvegarde remplace toutes les données Leadline de ce téléphone. Le fichier est d’abord vérifié, et rien ne change s’il est endommagé.',
    restore: 'Choisir une sauvegarde',
    checking: 'Vérification de la sauvegarde…',
    restoring: 'Restauration…',
    confirmTitle: 'Restaurer la sauvegarde du {{date}}\u00A0?',
    confirmContents: 'Dans la sauvegarde\u00A0: {{records}}.',
    confirmLoss:
      'Les données actuelles seront supprimées\u00A0: {{records}}. Vos réglages sont remplacés et les appareils déconnectés.',
    confirmSettings: 'Vos réglages sont remplacés.',
    settingsOnly: 'réglages uniquement',
    confirm: 'Restaurer',
    restored: 'Votre sauvegarde a été restaurée.',
    restoreFailedTitle: 'Rien n’a été modifié',
  },
  deleteAll: {
    title: 'Supprimer toutes les données',
    subtitle: 'Carnet, appareils et réglages de ce téléphone',
    confirmTitle: 'Supprimer toutes les données\u00A0?',
    confirmMessage:
      'Suppression définitive\u00A0: {{records}}. Les réglages et les mises à jour téléchargées sont aussi effacés, et les appareils déconnectés. Seule une sauvegarde peut rétablir votre carnet.',
    confirmEmptyMessage:
      'Cela réinitialise vos réglages. Votre carnet est vide.',
    confirm: 'Tout supprimer',
    done: 'Toutes les données sont supprimées',
  },
  columns: {
    lat: 'latitude',
    lon: 'longitude',
    depth: 'profondeur',
  },
  errors: {
    fileTooLarge:
      'Le fichier dépasse la limite de {{megabytes}}\u00A0Mo. Exportez-le en plusieurs parties.',
    tooManySoundings:
      'Le fichier dépasse la limite de mesures de profondeur ({{limit, number}}). Exportez-le en plusieurs parties.',
    tooManyRecords:
      'Le fichier contient plus de {{limit, number}} spots, parcours et traces. Exportez-le en plusieurs parties.',
    emptyFile: 'Le fichier est vide.',
    notUtf8:
      'Le fichier n’est pas du texte UTF-8. Réenregistrez-le en UTF-8 (dans Excel, «\u00A0CSV UTF-8\u00A0»).',
    archive:
      'Ce fichier compressé ne contient rien que Leadline sache lire. Si c’est un classeur, enregistrez-le en CSV.',
    unknownFormat:
      'Leadline ne connaît pas ce type de fichier. Exportez vos données en GPX, ou en tableau CSV avec latitude, longitude et profondeur.',
    missingHeader:
      'Le tableau n’a pas d’en-têtes de colonnes. Ajoutez une première ligne comme lat,lon,depth.',
    missingColumn:
      'Le tableau n’a pas de colonne de {{column}}. Nommez ses colonnes lat, lon et depth.',
    duplicateColumn:
      'Les colonnes «\u00A0{{first}}\u00A0» et «\u00A0{{second}}\u00A0» conviennent toutes les deux. Supprimez ou renommez l’une d’elles.',
    unknownDepthUnit:
      'L’unité de la colonne «\u00A0{{header}}\u00A0» n’est pas claire. Nommez-la depth_m ou depth_ft.',
    projectedCoordinates:
      'La colonne «\u00A0{{header}}\u00A0» contient des coordonnées projetées. Exportez les positions en degrés de latitude et de longitude (WGS 84).',
    malformedXml:
      'Le fichier est endommagé ou tronqué à la ligne {{line}}. Exportez-le à nouveau.',
    unclosedQuote:
      'À la ligne {{line}}, un guillemet n’est pas refermé ou la ligne est trop longue. Corrigez-la.',
    mixedDepthSigns:
      'Les profondeurs sont en partie positives ({{positiveCount, number}}) et en partie négatives ({{negativeCount, number}})\u00A0: on ne sait pas lesquelles sont sous l’eau. Retirez les autres.',
    nothingFound:
      'Le fichier ne contient ni spots, ni parcours, ni mesures de profondeur.',
    nothingUsable:
      'Rien n’est utilisable dans ce fichier. Il contient {{skipped}}.',
    decimalCommas:
      'À partir de la ligne {{line}}, il y a plus de valeurs que de colonnes. Si les nombres ont des virgules, enregistrez le fichier avec des points-virgules entre les colonnes.',
    notDegrees:
      'À partir de la ligne {{line}}, les positions ne sont pas des degrés de latitude et de longitude, ou sont inversées. Exportez-les en WGS 84.',
    backupFile:
      'C’est une sauvegarde Leadline. Restaurez-la dans Réglages, sous «\u00A0Sauvegarder et restaurer\u00A0».',
    nothingToExport: 'Il n’y a rien à exporter dans ce format.',
    notBackup:
      'Ce n’est pas une sauvegarde Leadline. Choisissez un fichier se terminant par .leadline.',
    newerBackup:
      'Cette sauvegarde provient d’une version plus récente de Leadline. Mettez l’app à jour pour la restaurer.',
    truncatedBackup:
      'La sauvegarde est incomplète. Attendez la fin du téléchargement ou copiez-la à nouveau.',
    corruptBackup:
      'La sauvegarde est endommagée. Essayez une autre copie ou une sauvegarde plus ancienne.',
    recording: 'Un scan est en cours. Arrêtez d’abord l’enregistrement.',
    mission:
      'Le bateau est en pilote auto. Arrêtez-le ou laissez-le d’abord arriver.',
    firmwareUpdate:
      'Un appareil est en cours de mise à jour. Attendez qu’elle se termine.',
    diskFull:
      'Le stockage du téléphone est plein. Libérez de l’espace et réessayez.',
    other:
      'Impossible de lire ou d’écrire le fichier. Vérifiez l’espace libre du téléphone et réessayez.',
    tooManyAreas:
      'Le fichier contient plus de {{limit, number}} contours. N’exportez que votre plan d’eau.',
    malformedJson:
      'Le fichier est endommagé ou incomplet. Exportez-le à nouveau.',
    tooManyPoints:
      'Les parcours et contours du fichier comptent plus de {{limit, number}} points. Exportez-le en plusieurs parties.',
    tooDeeplyNested:
      'Le fichier contient trop de dossiers ou d’éléments imbriqués. Exportez-le de nouveau sans eux.',
    elementTooLarge:
      'Une forme ou une description du fichier est trop volumineuse. Simplifiez-la ou supprimez-la.',
    positiveElevations:
      'Le tableau contient des altitudes, pas des profondeurs. Exportez-le avec une colonne de profondeur.',
    tooManyWaters:
      'Les traces couvrent plus de {{limit, number}} plans d’eau. Exportez-les en plusieurs parties.',
    logTooLarge:
      'Le fichier dépasse la limite de {{gigabytes}}\u00A0Go. Exportez-le en plusieurs parties.',
    archiveTooLarge:
      'Décompressé, le contenu dépasse {{gigabytes}}\u00A0Go. Décompressez-le et importez les fichiers par petits groupes.',
    tooManyFiles:
      'Le ZIP contient plus de {{limit, number}} fichiers. Décompressez-le et importez-les par petits groupes.',
    damagedArchive:
      'Le fichier compressé est endommagé ou incomplet. Téléchargez-le ou copiez-le à nouveau.',
    protectedArchive:
      'Ce ZIP a un mot de passe, ou une compression que Leadline ne peut pas ouvrir. Décompressez-le d’abord.',
    damagedLog:
      'Cet enregistrement est endommagé et aucune mesure n’est utilisable. Copiez-le à nouveau depuis l’appareil.',
    noDownwardBeam:
      'Cet enregistrement n’a que des vues latérales ou 3D. Enregistrez avec le sondeur classique ou DownScan.',
    echoesAlone:
      'Ce sont les échos Deeper sans leurs profondeurs. Choisissez le ZIP entier, ou sonar.csv avec bathymetry.csv.',
    catchLog:
      'Ceci est un carnet de prises pour tableur. Pour transférer vos prises sur un autre téléphone, utilisez une sauvegarde.',
  },
};
