export const transfer = {
  counts: {
    spots_one: '{{count, number}}\u00A0spot',
    spots_other: '{{count, number}}\u00A0spots',
    routes_one: '{{count, number}}\u00A0route',
    routes_other: '{{count, number}}\u00A0routes',
    scans_one: '{{count, number}}\u00A0scan',
    scans_other: '{{count, number}}\u00A0scans',
    waters_one: '{{count, number}}\u00A0water',
    waters_other: '{{count, number}}\u00A0waters',
    devices_one: '{{count, number}}\u00A0device',
    devices_other: '{{count, number}}\u00A0devices',
    soundings_one: '{{count, number}}\u00A0depth reading',
    soundings_other: '{{count, number}}\u00A0depth readings',
    mapAreas_one: '{{count, number}}\u00A0area',
    mapAreas_other: '{{count, number}}\u00A0areas',
    baitDrops_one: '{{count, number}}\u00A0bait mark',
    baitDrops_other: '{{count, number}}\u00A0bait marks',
    launchSites_one: '{{count, number}}\u00A0swim',
    launchSites_other: '{{count, number}}\u00A0swims',
    rods_one: '{{count, number}}\u00A0rod',
    rods_other: '{{count, number}}\u00A0rods',
    visits_one: '{{count, number}}\u00A0visit',
    visits_other: '{{count, number}}\u00A0visits',
    catches_one: '{{count, number}}\u00A0catch',
    catches_other: '{{count, number}}\u00A0catches',
    photos_one: '{{count, number}}\u00A0photo',
    photos_other: '{{count, number}}\u00A0photos',
  },
  labels: {
    spots_one: 'Spot',
    spots_other: 'Spots',
    routes_one: 'Route',
    routes_other: 'Routes',
    scans_one: 'Scan',
    scans_other: 'Scans',
    waters_one: 'Water',
    waters_other: 'Waters',
    soundings_one: 'Depth reading',
    soundings_other: 'Depth readings',
    depthRange: 'Depth',
    mapAreas_one: 'Area',
    mapAreas_other: 'Areas',
    catches_one: 'Catch',
    catches_other: 'Catches',
    launchSites_one: 'Swim',
    launchSites_other: 'Swims',
  },
  percent: '{{value}}%',
  cancelling: 'Cancelling…',
  import: {
    title: 'Import',
    introTitle: 'Bring your spots and depths',
    intro: 'You get a preview before anything is added.',
    waypointFormats: 'GPX and KML',
    waypointFormatsHint:
      'Spots, routes and depth tracks from chart plotters, Navionics or Google Earth',
    csvFormat: 'CSV',
    csvFormatHint: 'Any table with latitude, longitude and depth',
    nmeaFormat: 'NMEA and ArduPilot logs',
    nmeaFormatHint: 'Depths and positions logged from a sounder',
    sizeLimit:
      'Choose several files at once, or a ZIP of them. Sonar logs and ZIPs can be up to {{gigabytes}}\u00A0GB, CSV and GPX files {{megabytes}}\u00A0MB.',
    chooseFile: 'Choose a file',
    changeFile: 'Change file',
    chooseAnother: 'Choose another file',
    reading: 'Reading the file…',
    importing: 'Importing…',
    refusedTitle: 'This file cannot be imported',
    failedTitle: 'Nothing was imported',
    nothingNew:
      'There is nothing new in this file. You have imported it before.',
    interpolated_one:
      '{{count, number}} reading had no GPS fix and is placed between the fixes around it.',
    interpolated_other:
      '{{count, number}} readings had no GPS fix and are placed between the fixes around them.',
    undated: 'Scans without a clear date in the file get today’s.',
    unitTitle: 'Depths in this file are in',
    unitHint: 'The file does not say. Check the depths above.',
    metres: 'Metres',
    feet: 'Feet',
    longRoutesTitle_one: '{{count, number}} route has over {{max}} points',
    longRoutesTitle_other: '{{count, number}} routes have over {{max}} points',
    split: 'Split',
    splitHint: 'Keeps every point, in {{partCount, number}} consecutive routes',
    simplify: 'Simplify',
    simplifyHint: 'Cuts corners by up to {{distance}} to fit {{max}} points',
    waterTitle: 'Add to',
    nearestWater: 'The nearest water',
    nearestWaterHint:
      'Anything over {{distance}} from your waters stays unassigned',
    noWater: 'No water',
    noWaterHint: 'You can assign them later',
    changeWater: 'Tap to choose another water',
    newWater: 'A new water',
    waterName: 'Name of the water',
    otherWater: 'One of your waters',
    skippedTitle: 'Left out',
    changesTitle: 'Shortened to fit',
    lines_one: 'Line {{lines}}',
    lines_other: 'Lines {{lines}}',
    submit: 'Import',
    doneTitle: 'Import finished',
    done: 'Added: {{records}}',
    showOnMap: 'Show on map',
    showRecords: 'Show in Records',
    importAnother: 'Import another file',
    areaKindTitle_one: 'What is the outer outline?',
    areaKindTitle_other: 'What are the outer outlines?',
    nothingUsable:
      'Nothing in this file can be used. Correct it and try again.',
    areaFormats: 'KML, KMZ and GeoJSON',
    areaFormatsHint:
      'Banks, islands and no-go areas from Google Earth, OpenStreetMap or QGIS',
    separateWaters: 'Each to its own water',
    separateWatersHint: 'Scans over 1\u00A0km from your waters get a new one',
    depthGroup: 'Depths and echoes',
    placeGroup: 'Spots, routes and areas',
    lowranceFormats: 'Lowrance SL2 and SL3',
    lowranceFormatsHint: 'Sonar logs from the memory card, with their echoes',
    deeperFormat: 'Deeper',
    deeperFormatHint:
      'The “Scan data” ZIP from the Deeper app, with its echoes',
    missionFormat: 'ArduPilot mission',
    missionFormatHint: 'A .waypoints file from Mission Planner',
    sharedFormat: 'Shared water',
    sharedFormatHint: 'A friend’s depth map and spots from Leadline',
  },
  skipped: {
    unreadableValue_one:
      '{{count, number}} row whose position or depth is not a number',
    unreadableValue_other:
      '{{count, number}} rows whose position or depth is not a number',
    extraCells_one: '{{count, number}} row with more values than columns',
    extraCells_other: '{{count, number}} rows with more values than columns',
    invalidSentence_one: '{{count, number}} garbled line',
    invalidSentence_other: '{{count, number}} garbled lines',
    positionOutOfRange_one:
      '{{count, number}} row with an impossible latitude or longitude',
    positionOutOfRange_other:
      '{{count, number}} rows with an impossible latitude or longitude',
    noPosition_one: '{{count, number}} reading too far from any GPS fix',
    noPosition_other: '{{count, number}} readings too far from any GPS fix',
    noDepth_one: '{{count, number}} reading without a depth',
    noDepth_other: '{{count, number}} readings without a depth',
    depthOutOfRange_one: '{{count, number}} reading with an impossible depth',
    depthOutOfRange_other:
      '{{count, number}} readings with an impossible depth',
    oppositeSign_one: '{{count, number}} reading above the surface',
    oppositeSign_other: '{{count, number}} readings above the surface',
    spotWithoutPosition_one: '{{count, number}} spot without a valid position',
    spotWithoutPosition_other:
      '{{count, number}} spots without a valid position',
    trackWithoutDepth_one: '{{count, number}} track without depths',
    trackWithoutDepth_other: '{{count, number}} tracks without depths',
    routeTooShort_one:
      '{{count, number}} route with fewer than 2 different points',
    routeTooShort_other:
      '{{count, number}} routes with fewer than 2 different points',
    routeTooLong_one:
      '{{count, number}} route with over {{maxPoints, number}} points',
    routeTooLong_other:
      '{{count, number}} routes with over {{maxPoints, number}} points',
    routeWithInvalidPoint_one: '{{count, number}} route with an invalid point',
    routeWithInvalidPoint_other:
      '{{count, number}} routes with an invalid point',
    unsupportedShape_one: '{{count, number}} other shape',
    unsupportedShape_other: '{{count, number}} other shapes',
    duplicateSpot_one: '{{count, number}} spot that you already have',
    duplicateSpot_other: '{{count, number}} spots that you already have',
    duplicateRoute_one: '{{count, number}} route that you already have',
    duplicateRoute_other: '{{count, number}} routes that you already have',
    duplicateScan_one: '{{count, number}} scan that you already have',
    duplicateScan_other: '{{count, number}} scans that you already have',
    areaSelfCrossing_one: '{{count, number}} outline that crosses itself',
    areaSelfCrossing_other: '{{count, number}} outlines that cross themselves',
    areaTooSmall_one: '{{count, number}} outline that encloses nothing',
    areaTooSmall_other: '{{count, number}} outlines that enclose nothing',
    areaTooLong_one:
      '{{count, number}} outline with over {{maxPoints, number}} points',
    areaTooLong_other:
      '{{count, number}} outlines with over {{maxPoints, number}} points',
    areaWithInvalidPoint_one:
      '{{count, number}} outline with points that are not latitude and longitude (WGS 84)',
    areaWithInvalidPoint_other:
      '{{count, number}} outlines with points that are not latitude and longitude (WGS 84)',
    duplicateArea_one: '{{count, number}} outline that you already have',
    duplicateArea_other: '{{count, number}} outlines that you already have',
    depthContour_one: '{{count, number}} depth contour',
    depthContour_other: '{{count, number}} depth contours',
    damagedPart_one: '{{count, number}} damaged part of the log',
    damagedPart_other: '{{count, number}} damaged parts of the log',
    missionCommand_one:
      '{{count, number}} mission command that is not a waypoint',
    missionCommand_other:
      '{{count, number}} mission commands that are not waypoints',
    duplicateLaunchSite_one: '{{count, number}} swim that you already have',
    duplicateLaunchSite_other: '{{count, number}} swims that you already have',
  },
  textChanges: {
    spotNameShortened_one:
      '{{count, number}} long spot name, kept in full in its notes',
    spotNameShortened_other:
      '{{count, number}} long spot names, kept in full in their notes',
    spotNotesShortened_one:
      '{{count, number}} note, cut to {{maxNotes}} characters',
    spotNotesShortened_other:
      '{{count, number}} notes, cut to {{maxNotes}} characters',
    nameShortened_one:
      '{{count, number}} route or track name, cut to {{maxName}} characters',
    nameShortened_other:
      '{{count, number}} route or track names, cut to {{maxName}} characters',
    routeNotesDropped_one:
      '{{count, number}} route description, as routes have no notes',
    routeNotesDropped_other:
      '{{count, number}} route descriptions, as routes have no notes',
    areaSimplified_one: '{{count, number}} outline, thinned to fewer corners',
    areaSimplified_other:
      '{{count, number}} outlines, thinned to fewer corners',
  },
  export: {
    title: 'Export',
    gpx: 'Spots and routes (GPX)',
    csv: 'Depth readings (CSV)',
    geojson: 'Depth contours (GeoJSON)',
    gpxHint: '{{records}} for plotters and map apps',
    csvHint: '{{records}} for spreadsheets and mapping',
    geojsonHint: 'This water’s contour lines, for mapping software',
    noSpots: 'There are no spots or valid routes to export',
    noScans: 'There is no finished scan with depths to export',
    writing: 'Preparing the file…',
    unreadableScans_one:
      '{{count, number}} scan was left out because its file is damaged.',
    unreadableScans_other:
      '{{count, number}} scans were left out because their files are damaged.',
    catchesCsv: 'Catches (CSV)',
    catchesCsvHint: '{{records}} with positions, for spreadsheets',
    noCatches: 'There are no catches to export',
  },
  backup: {
    title: 'Backup',
    createTitle: 'Back up this phone',
    createMessage:
      'Your records are only on this phone, not in its cloud backup. Save one file with all your records, scans and settings somewhere safe.',
    share: 'Share',
    writing: 'Writing the backup…',
    created: 'Backup made. Keep the file somewhere other than this phone.',
    createdIncomplete: 'The backup does not hold everything',
    missingFiles:
      'Some files were missing on the phone, so the backup has only the name and details of {{records}}.',
    restoreTitle: 'Restore a backup',
    restoreMessage:
      'A backup replaces all Leadline data on this phone. The file is checked first, and nothing changes if it is damaged.',
    restore: 'Choose a backup',
    checking: 'Checking the backup…',
    restoring: 'Restoring…',
    confirmTitle: 'Restore the backup of {{date}}?',
    confirmContents: 'In the backup: {{records}}.',
    confirmLoss:
      'What is on this phone now will be deleted: {{records}}. Your settings are replaced, and devices disconnect.',
    confirmSettings: 'Your settings are replaced.',
    settingsOnly: 'settings only',
    confirm: 'Restore',
    restored: 'Your backup has been restored.',
    restoreFailedTitle: 'Nothing was changed',
  },
  deleteAll: {
    title: 'Delete all data',
    subtitle: 'Records, devices and settings on this phone',
    confirmTitle: 'Delete all data?',
    confirmMessage:
      'This deletes for good: {{records}}. Settings and downloaded updates go too, and devices disconnect. Only a backup can bring your records back.',
    confirmEmptyMessage: 'This resets your settings. You have no records.',
    confirm: 'Delete everything',
    done: 'All data deleted',
  },
  columns: {
    lat: 'latitude',
    lon: 'longitude',
    depth: 'depth',
  },
  errors: {
    fileTooLarge:
      'The file is over the {{megabytes}}\u00A0MB limit. Export it in smaller parts.',
    tooManySoundings:
      'The file has over {{limit, number}} depth readings. Export it in smaller parts.',
    tooManyRecords:
      'The file has over {{limit, number}} spots, routes and tracks. Export it in smaller parts.',
    emptyFile: 'The file is empty.',
    notUtf8:
      'The file is not UTF-8 text. Save it again as UTF-8 (in Excel, “CSV UTF-8”).',
    archive:
      'This packed file holds nothing that Leadline reads. If it is a spreadsheet, save it as CSV.',
    unknownFormat:
      'Leadline does not know this kind of file. Export your data as GPX, or as a CSV table with latitude, longitude and depth.',
    missingHeader:
      'The table has no headings that say which column is which. Add a first row such as lat,lon,depth.',
    missingColumn:
      'The table has no {{column}} column. Name its columns lat, lon and depth.',
    duplicateColumn:
      'The columns “{{first}}” and “{{second}}” could both be meant. Remove or rename one.',
    unknownDepthUnit:
      'The unit of the column “{{header}}” is unclear. Name it depth_m or depth_ft.',
    projectedCoordinates:
      'The column “{{header}}” holds distances on a grid. Export positions as latitude and longitude in degrees (WGS 84).',
    malformedXml:
      'The file is damaged or cut short at line {{line}}. Export it again.',
    unclosedQuote:
      'A quotation mark in line {{line}} is never closed, or the line is too long. Correct that line.',
    mixedDepthSigns:
      'The depths are partly positive ({{positiveCount, number}}) and partly negative ({{negativeCount, number}}), so it is unclear which are under water. Remove the others.',
    nothingFound: 'The file has no spots, routes or depth readings.',
    nothingUsable: 'Nothing in the file can be used. It has {{skipped}}.',
    decimalCommas:
      'From line {{line}}, rows have more values than columns. If the numbers have decimal commas, save the file with semicolons between the columns.',
    notDegrees:
      'From line {{line}}, the positions are not degrees of latitude and longitude, or the two are swapped. Export them in WGS 84.',
    backupFile:
      'This is a Leadline backup. Restore it under “Back up and restore” in Settings.',
    nothingToExport: 'There is nothing to export in this format.',
    notBackup:
      'This is not a Leadline backup. Choose a file that ends in .leadline.',
    newerBackup:
      'This backup is from a newer Leadline. Update the app to restore it.',
    truncatedBackup:
      'The backup is incomplete. Let it finish downloading, or copy it again.',
    corruptBackup:
      'The backup is damaged. Try another copy or an older backup.',
    recording: 'A scan is being recorded. Stop the recording first.',
    mission: 'The boat is on autopilot. Stop it or let it arrive first.',
    firmwareUpdate: 'A device is being updated. Let the update finish first.',
    diskFull: 'Your phone’s storage is full. Free up some space and try again.',
    other:
      'The file could not be read or written. Check your phone’s free storage and try again.',
    tooManyAreas:
      'The file has over {{limit, number}} outlines. Export only your own water.',
    malformedJson: 'The file is damaged or cut short. Export it again.',
    tooManyPoints:
      'The file’s routes and outlines have over {{limit, number}} points. Export it in smaller parts.',
    tooDeeplyNested:
      'The file has too many folders or elements inside one another. Export it again without them.',
    elementTooLarge:
      'One shape or description in the file is too large to read. Simplify or remove it.',
    positiveElevations:
      'The table has heights above sea level, not depths. Export it with a depth column.',
    tooManyWaters:
      'The tracks lie on over {{limit, number}} different waters. Export them in smaller parts.',
    logTooLarge:
      'The file is over the {{gigabytes}}\u00A0GB limit. Export it in smaller parts.',
    archiveTooLarge:
      'Unpacked, this is over the {{gigabytes}}\u00A0GB limit. Unpack it and import the files in smaller groups.',
    tooManyFiles:
      'The ZIP holds over {{limit, number}} files. Unpack it and import them in smaller groups.',
    damagedArchive:
      'The packed file is damaged or incomplete. Download or copy it again.',
    protectedArchive:
      'This ZIP has a password, or is packed in a way that Leadline cannot open. Unpack it first.',
    damagedLog:
      'This log is damaged, and no reading in it can be used. Copy it from the device again.',
    noDownwardBeam:
      'This log has only side or 3D views. Record with the normal sonar or DownScan switched on.',
    echoesAlone:
      'These are Deeper’s echoes without their depths. Choose the whole ZIP, or sonar.csv together with bathymetry.csv.',
    catchLog:
      'This is a catch log for spreadsheets. To move your catches to another phone, use a backup.',
  },
};
