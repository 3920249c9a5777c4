import type {Translation} from '../en';

export const transfer: Translation['transfer'] = {
  counts: {
    spots_one: '{{count, number}}\u00A0Spot',
    spots_other: '{{count, number}}\u00A0Spots',
    routes_one: '{{count, number}}\u00A0Route',
    routes_other: '{{count, number}}\u00A0Routen',
    scans_one: '{{count, number}}\u00A0Scan',
    scans_other: '{{count, number}}\u00A0Scans',
    waters_one: '{{count, number}}\u00A0Gewässer',
    waters_other: '{{count, number}}\u00A0Gewässer',
    devices_one: '{{count, number}}\u00A0Gerät',
    devices_other: '{{count, number}}\u00A0Geräte',
    soundings_one: '{{count, number}}\u00A0Tiefenmessung',
    soundings_other: '{{count, number}}\u00A0Tiefenmessungen',
    mapAreas_one: '{{count, number}}\u00A0Zone',
    mapAreas_other: '{{count, number}}\u00A0Zonen',
    baitDrops_one: '{{count, number}}\u00A0Futtermarke',
    baitDrops_other: '{{count, number}}\u00A0Futtermarken',
    launchSites_one: '{{count, number}}\u00A0Angelplatz',
    launchSites_other: '{{count, number}}\u00A0Angelplätze',
    rods_one: '{{count, number}}\u00A0Rute',
    rods_other: '{{count, number}}\u00A0Ruten',
    visits_one: '{{count, number}}\u00A0Ansitz',
    visits_other: '{{count, number}}\u00A0Ansitze',
    catches_one: '{{count, number}}\u00A0Fang',
    catches_other: '{{count, number}}\u00A0Fänge',
    photos_one: '{{count, number}}\u00A0Foto',
    photos_other: '{{count, number}}\u00A0Fotos',
  },
  labels: {
    spots_one: 'Spot',
    spots_other: 'Spots',
    routes_one: 'Route',
    routes_other: 'Routen',
    scans_one: 'Scan',
    scans_other: 'Scans',
    waters_one: 'Gewässer',
    waters_other: 'Gewässer',
    soundings_one: 'Tiefenmessung',
    soundings_other: 'Tiefenmessungen',
    depthRange: 'Tiefe',
    mapAreas_one: 'Zone',
    mapAreas_other: 'Zonen',
    catches_one: 'Fang',
    catches_other: 'Fänge',
    launchSites_one: 'Angelplatz',
    launchSites_other: 'Angelplätze',
  },
  percent: '{{value}}\u00A0%',
  cancelling: 'Wird abgebrochen…',
  import: {
    title: 'Importieren',
    introTitle: 'Bring deine Spots und Tiefen mit',
    intro: 'Du siehst eine Vorschau, bevor etwas hinzugefügt wird.',
    waypointFormats: 'GPX und KML',
    waypointFormatsHint:
      'Spots, Routen und Tiefenspuren aus Kartenplottern, Navionics oder Google Earth',
    csvFormat: 'CSV',
    csvFormatHint: 'Jede Tabelle mit Breite, Länge und Tiefe',
    nmeaFormat: 'NMEA- und ArduPilot-Logs',
    nmeaFormatHint: 'Von einem Echolot aufgezeichnete Tiefen und Positionen',
    sizeLimit:
      'Mehrere Dateien auf einmal oder als ZIP sind möglich. Sonaraufzeichnungen und ZIPs dürfen bis {{gigabytes}}\u00A0GB groß sein, CSV- und GPX-Dateien bis {{megabytes}}\u00A0MB.',
    chooseFile: 'Datei wählen',
    changeFile: 'Datei ändern',
    chooseAnother: 'Andere Datei wählen',
    reading: 'Datei wird gelesen…',
    importing: 'Import läuft…',
    refusedTitle: 'Diese Datei lässt sich nicht importieren',
    failedTitle: 'Nichts wurde importiert',
    nothingNew:
      'Diese Datei enthält nichts Neues. Du hast sie schon importiert.',
    interpolated_one:
      '{{count, number}} Messung hatte keinen GPS-Fix und wird zwischen die benachbarten Positionen gesetzt.',
    interpolated_other:
      '{{count, number}} Messungen hatten keinen GPS-Fix und werden zwischen die benachbarten Positionen gesetzt.',
    undated: 'Scans ohne eindeutiges Datum in der Datei bekommen das heutige.',
    unitTitle: 'Einheit der Tiefen in dieser Datei',
    unitHint: 'Die Datei nennt sie nicht. Prüfe die Tiefen oben.',
    metres: 'Meter',
    feet: 'Fuß',
    longRoutesTitle_one: '{{count, number}} Route hat mehr als {{max}} Punkte',
    longRoutesTitle_other:
      '{{count, number}} Routen haben mehr als {{max}} Punkte',
    split: 'Aufteilen',
    splitHint:
      'Behält jeden Punkt, in {{partCount, number}} aufeinanderfolgenden Routen',
    simplify: 'Vereinfachen',
    simplifyHint:
      'Kürzt Kurven um bis zu {{distance}} ab, damit {{max}} Punkte reichen',
    waterTitle: 'Hinzufügen zu',
    nearestWater: 'Nächstgelegenes Gewässer',
    nearestWaterHint:
      'Was über {{distance}} von deinen Gewässern entfernt ist, bleibt ohne Zuordnung',
    noWater: 'Kein Gewässer',
    noWaterHint: 'Du kannst sie später zuordnen',
    changeWater: 'Tippe, um ein anderes Gewässer zu wählen',
    newWater: 'Neues Gewässer',
    waterName: 'Name des Gewässers',
    otherWater: 'Eines deiner Gewässer',
    skippedTitle: 'Ausgelassen',
    changesTitle: 'Gekürzt',
    lines_one: 'Zeile {{lines}}',
    lines_other: 'Zeilen {{lines}}',
    submit: 'Importieren',
    doneTitle: 'Import abgeschlossen',
    done: 'Hinzugefügt: {{records}}',
    showOnMap: 'Auf Karte zeigen',
    showRecords: 'Im Logbuch zeigen',
    importAnother: 'Weitere Datei importieren',
    areaKindTitle_one: 'Was ist der äußere Umriss?',
    areaKindTitle_other: 'Was sind die äußeren Umrisse?',
    nothingUsable:
      'Nichts in dieser Datei ist verwendbar. Korrigiere sie und versuche es erneut.',
    areaFormats: 'KML, KMZ und GeoJSON',
    areaFormatsHint:
      'Ufer, Inseln und Sperrzonen aus Google Earth, OpenStreetMap oder QGIS',
    separateWaters: 'Jeweils zum eigenen Gewässer',
    separateWatersHint:
      'Scans über 1\u00A0km von deinen Gewässern bekommen ein neues',
    depthGroup: 'Tiefen und Echos',
    placeGroup: 'Spots, Routen und Zonen',
    lowranceFormats: 'Lowrance SL2 und SL3',
    lowranceFormatsHint: 'Sonaraufzeichnungen von der Speicherkarte, mit Echos',
    deeperFormat: 'Deeper',
    deeperFormatHint: 'Das ZIP „Scandaten“ aus der Deeper-App, mit Echos',
    missionFormat: 'ArduPilot-Mission',
    missionFormatHint: 'Eine .waypoints-Datei aus Mission Planner',
    sharedFormat: 'Geteiltes Gewässer',
    sharedFormatHint: 'Tiefenkarte und Spots von Freunden mit Leadline',
  },
  skipped: {
    unreadableValue_one:
      '{{count, number}} Zeile, deren Position oder Tiefe keine Zahl ist',
    unreadableValue_other:
      '{{count, number}} Zeilen, deren Position oder Tiefe keine Zahl ist',
    extraCells_one: '{{count, number}} Zeile mit mehr Werten als Spalten',
    extraCells_other: '{{count, number}} Zeilen mit mehr Werten als Spalten',
    invalidSentence_one: '{{count, number}} unlesbare Zeile',
    invalidSentence_other: '{{count, number}} unlesbare Zeilen',
    positionOutOfRange_one:
      '{{count, number}} Zeile mit unmöglichem Breiten- oder Längengrad',
    positionOutOfRange_other:
      '{{count, number}} Zeilen mit unmöglichem Breiten- oder Längengrad',
    noPosition_one: '{{count, number}} Messung ohne GPS-Fix in der Nähe',
    noPosition_other: '{{count, number}} Messungen ohne GPS-Fix in der Nähe',
    noDepth_one: '{{count, number}} Messung ohne Tiefe',
    noDepth_other: '{{count, number}} Messungen ohne Tiefe',
    depthOutOfRange_one: '{{count, number}} Messung mit unmöglicher Tiefe',
    depthOutOfRange_other: '{{count, number}} Messungen mit unmöglicher Tiefe',
    oppositeSign_one: '{{count, number}} Messung über der Oberfläche',
    oppositeSign_other: '{{count, number}} Messungen über der Oberfläche',
    spotWithoutPosition_one: '{{count, number}} Spot ohne gültige Position',
    spotWithoutPosition_other: '{{count, number}} Spots ohne gültige Position',
    trackWithoutDepth_one: '{{count, number}} Spur ohne Tiefen',
    trackWithoutDepth_other: '{{count, number}} Spuren ohne Tiefen',
    routeTooShort_one:
      '{{count, number}} Route mit weniger als 2 verschiedenen Punkten',
    routeTooShort_other:
      '{{count, number}} Routen mit weniger als 2 verschiedenen Punkten',
    routeTooLong_one:
      '{{count, number}} Route mit mehr als {{maxPoints, number}} Punkten',
    routeTooLong_other:
      '{{count, number}} Routen mit mehr als {{maxPoints, number}} Punkten',
    routeWithInvalidPoint_one:
      '{{count, number}} Route mit einem ungültigen Punkt',
    routeWithInvalidPoint_other:
      '{{count, number}} Routen mit einem ungültigen Punkt',
    unsupportedShape_one: '{{count, number}} andere Form',
    unsupportedShape_other: '{{count, number}} andere Formen',
    duplicateSpot_one: '{{count, number}} schon vorhandener Spot',
    duplicateSpot_other: '{{count, number}} schon vorhandene Spots',
    duplicateRoute_one: '{{count, number}} schon vorhandene Route',
    duplicateRoute_other: '{{count, number}} schon vorhandene Routen',
    duplicateScan_one: '{{count, number}} schon vorhandener Scan',
    duplicateScan_other: '{{count, number}} schon vorhandene Scans',
    areaSelfCrossing_one: '{{count, number}} Umriss, der sich selbst kreuzt',
    areaSelfCrossing_other:
      '{{count, number}} Umrisse, die sich selbst kreuzen',
    areaTooSmall_one: '{{count, number}} Umriss, der nichts umschließt',
    areaTooSmall_other: '{{count, number}} Umrisse, die nichts umschließen',
    areaTooLong_one:
      '{{count, number}} Umriss mit über {{maxPoints, number}} Punkten',
    areaTooLong_other:
      '{{count, number}} Umrisse mit über {{maxPoints, number}} Punkten',
    areaWithInvalidPoint_one:
      '{{count, number}} Umriss mit Punkten, die nicht Breite und Länge (WGS 84) sind',
    areaWithInvalidPoint_other:
      '{{count, number}} Umrisse mit Punkten, die nicht Breite und Länge (WGS 84) sind',
    duplicateArea_one: '{{count, number}} Umriss, den du schon hast',
    duplicateArea_other: '{{count, number}} Umrisse, die du schon hast',
    depthContour_one: '{{count, number}} Tiefenlinie',
    depthContour_other: '{{count, number}} Tiefenlinien',
    damagedPart_one: '{{count, number}} beschädigter Teil der Aufzeichnung',
    damagedPart_other: '{{count, number}} beschädigte Teile der Aufzeichnung',
    missionCommand_one:
      '{{count, number}} Missionsbefehl, der kein Wegpunkt ist',
    missionCommand_other:
      '{{count, number}} Missionsbefehle, die keine Wegpunkte sind',
    duplicateLaunchSite_one: '{{count, number}} schon vorhandener Angelplatz',
    duplicateLaunchSite_other: '{{count, number}} schon vorhandene Angelplätze',
  },
  textChanges: {
    spotNameShortened_one:
      '{{count, number}} langer Spot-Name, vollständig in den Notizen erhalten',
    spotNameShortened_other:
      '{{count, number}} lange Spot-Namen, vollständig in den Notizen erhalten',
    spotNotesShortened_one:
      '{{count, number}} Notiz, auf {{maxNotes}} Zeichen gekürzt',
    spotNotesShortened_other:
      '{{count, number}} Notizen, auf {{maxNotes}} Zeichen gekürzt',
    nameShortened_one:
      '{{count, number}} Routen- oder Spurname, auf {{maxName}} Zeichen gekürzt',
    nameShortened_other:
      '{{count, number}} Routen- oder Spurnamen, auf {{maxName}} Zeichen gekürzt',
    routeNotesDropped_one:
      '{{count, number}} Routenbeschreibung, da Routen keine Notizen haben',
    routeNotesDropped_other:
      '{{count, number}} Routenbeschreibungen, da Routen keine Notizen haben',
    areaSimplified_one:
      '{{count, number}} Umriss, auf weniger Ecken ausgedünnt',
    areaSimplified_other:
      '{{count, number}} Umrisse, auf weniger Ecken ausgedünnt',
  },
  export: {
    title: 'Exportieren',
    gpx: 'Spots und Routen (GPX)',
    csv: 'Tiefenmessungen (CSV)',
    geojson: 'Tiefenlinien (GeoJSON)',
    gpxHint: '{{records}} für Plotter und Karten-Apps',
    csvHint: '{{records}} für Tabellen und Kartenprogramme',
    geojsonHint: 'Die Tiefenlinien dieses Gewässers, für Kartenprogramme',
    noSpots: 'Keine Spots oder gültigen Routen zum Exportieren',
    noScans: 'Kein abgeschlossener Scan mit Tiefen zum Exportieren',
    writing: 'Datei wird vorbereitet…',
    unreadableScans_one:
      '{{count, number}} Scan wurde ausgelassen, weil seine Datei beschädigt ist.',
    unreadableScans_other:
      '{{count, number}} Scans wurden ausgelassen, weil ihre Dateien beschädigt sind.',
    catchesCsv: 'Fänge (CSV)',
    catchesCsvHint: '{{records}} mit Positionen, für Tabellenprogramme',
    noCatches: 'Es gibt keine Fänge zum Exportieren',
  },
  backup: {
    title: 'Backup',
    createTitle: 'Dieses Handy sichern',
    createMessage:
      'Dein Logbuch liegt nur auf diesem Handy, nicht in dessen Cloud-Backup. Speichere eine Datei mit allen Einträgen, Scans und Optionen an einem sicheren Ort.',
    share: 'Teilen',
    writing: 'Backup wird geschrieben…',
    created: 'Backup erstellt. Bewahre die Datei außerhalb dieses Handys auf.',
    createdIncomplete: 'Das Backup enthält nicht alles',
    missingFiles:
      'Auf dem Handy fehlten Dateien. Hiervon enthält das Backup nur Name und Angaben: {{records}}.',
    restoreTitle: 'Backup wiederherstellen',
    restoreMessage:
      'Ein Backup ersetzt alle Leadline-Daten auf diesem Handy. Die Datei wird zuerst geprüft. Ist sie beschädigt, ändert sich nichts.',
    restore: 'Backup wählen',
    checking: 'Backup wird geprüft…',
    restoring: 'Wird wiederhergestellt…',
    confirmTitle: 'Backup vom {{date}} wiederherstellen?',
    confirmContents: 'Im Backup: {{records}}.',
    confirmLoss:
      'Was jetzt auf diesem Handy ist, wird gelöscht: {{records}}. Deine Optionen werden ersetzt und Geräte getrennt.',
    confirmSettings: 'Deine Optionen werden ersetzt.',
    settingsOnly: 'nur Optionen',
    confirm: 'Wiederherstellen',
    restored: 'Dein Backup wurde wiederhergestellt.',
    restoreFailedTitle: 'Nichts wurde geändert',
  },
  deleteAll: {
    title: 'Alle Daten löschen',
    subtitle: 'Logbuch, Geräte und Optionen auf diesem Handy',
    confirmTitle: 'Alle Daten löschen?',
    confirmMessage:
      'Endgültig gelöscht werden: {{records}}. Auch Optionen und geladene Updates werden gelöscht, Geräte werden getrennt. Nur ein Backup bringt dein Logbuch zurück.',
    confirmEmptyMessage:
      'Das setzt deine Optionen zurück. Dein Logbuch ist leer.',
    confirm: 'Alles löschen',
    done: 'Alle Daten gelöscht',
  },
  columns: {
    lat: 'Breitengrad',
    lon: 'Längengrad',
    depth: 'Tiefe',
  },
  errors: {
    fileTooLarge:
      'Die Datei ist größer als die erlaubten {{megabytes}}\u00A0MB. Exportiere sie in kleineren Teilen.',
    tooManySoundings:
      'Die Datei hat mehr als {{limit, number}} Tiefenmessungen. Exportiere sie in kleineren Teilen.',
    tooManyRecords:
      'Die Datei hat mehr als {{limit, number}} Spots, Routen und Spuren. Exportiere sie in kleineren Teilen.',
    emptyFile: 'Die Datei ist leer.',
    notUtf8:
      'Die Datei ist kein UTF-8-Text. Speichere sie erneut als UTF-8 (in Excel „CSV UTF-8“).',
    archive:
      'Diese gepackte Datei enthält nichts, was Leadline liest. Ist es eine Tabelle, speichere sie als CSV.',
    unknownFormat:
      'Leadline kennt diese Dateiart nicht. Exportiere deine Daten als GPX oder als CSV-Tabelle mit Breite, Länge und Tiefe.',
    missingHeader:
      'Der Tabelle fehlen Spaltenüberschriften. Füge eine erste Zeile wie lat,lon,depth hinzu.',
    missingColumn:
      'In der Tabelle fehlt die Spalte „{{column}}“. Nenne die Spalten lat, lon und depth.',
    duplicateColumn:
      'Die Spalten „{{first}}“ und „{{second}}“ kommen beide infrage. Entferne eine oder benenne sie um.',
    unknownDepthUnit:
      'Die Einheit der Spalte „{{header}}“ ist unklar. Nenne sie depth_m oder depth_ft.',
    projectedCoordinates:
      'Die Spalte „{{header}}“ enthält Gitterkoordinaten. Exportiere Positionen als Breiten- und Längengrad in Grad (WGS 84).',
    malformedXml:
      'Die Datei ist in Zeile {{line}} beschädigt oder abgeschnitten. Exportiere sie erneut.',
    unclosedQuote:
      'In Zeile {{line}} wird ein Anführungszeichen nicht geschlossen, oder die Zeile ist zu lang. Korrigiere sie.',
    mixedDepthSigns:
      'Die Tiefen sind teils positiv ({{positiveCount, number}}), teils negativ ({{negativeCount, number}}). Daher ist unklar, welche unter Wasser liegen. Entferne die anderen.',
    nothingFound: 'Die Datei enthält keine Spots, Routen oder Tiefenmessungen.',
    nothingUsable: 'Nichts in der Datei ist verwendbar. Inhalt: {{skipped}}.',
    decimalCommas:
      'Ab Zeile {{line}} gibt es mehr Werte als Spalten. Haben die Zahlen Dezimalkommas, speichere die Datei mit Semikolons zwischen den Spalten.',
    notDegrees:
      'Ab Zeile {{line}} sind die Positionen keine Breiten- und Längengrade, oder beide sind vertauscht. Exportiere sie in WGS 84.',
    backupFile:
      'Das ist ein Leadline-Backup. Stelle es in den Optionen unter „Backup und Wiederherstellung“ wieder her.',
    nothingToExport: 'In diesem Format gibt es nichts zu exportieren.',
    notBackup:
      'Das ist kein Leadline-Backup. Wähle eine Datei mit der Endung .leadline.',
    newerBackup:
      'Dieses Backup stammt aus einer neueren Leadline-Version. Aktualisiere die App, um es wiederherzustellen.',
    truncatedBackup:
      'Das Backup ist unvollständig. Warte, bis es ganz geladen ist, oder kopiere es erneut.',
    corruptBackup:
      'Das Backup ist beschädigt. Versuche eine andere Kopie oder ein älteres Backup.',
    recording: 'Ein Scan wird gerade aufgenommen. Beende zuerst die Aufnahme.',
    mission:
      'Das Boot fährt mit Autopilot. Stoppe es oder lass es erst ankommen.',
    firmwareUpdate:
      'Ein Gerät wird gerade aktualisiert. Warte, bis das Update fertig ist.',
    diskFull:
      'Dein Handyspeicher ist voll. Gib Platz frei und versuche es erneut.',
    other:
      'Die Datei konnte nicht gelesen oder geschrieben werden. Prüfe den freien Speicher deines Handys und versuche es erneut.',
    tooManyAreas:
      'Die Datei hat über {{limit, number}} Umrisse. Exportiere nur dein Gewässer.',
    malformedJson:
      'Die Datei ist beschädigt oder unvollständig. Exportiere sie erneut.',
    tooManyPoints:
      'Die Routen und Umrisse der Datei haben über {{limit, number}} Punkte. Exportiere sie in kleineren Teilen.',
    tooDeeplyNested:
      'Die Datei hat zu viele ineinander verschachtelte Ordner oder Elemente. Exportiere sie ohne diese erneut.',
    elementTooLarge:
      'Eine Form oder Beschreibung in der Datei ist zu groß. Vereinfache oder entferne sie.',
    positiveElevations:
      'Die Tabelle enthält Höhen über dem Meer, keine Tiefen. Exportiere sie mit einer Tiefenspalte.',
    tooManyWaters:
      'Die Spuren liegen auf über {{limit, number}} verschiedenen Gewässern. Exportiere sie in kleineren Teilen.',
    logTooLarge:
      'Die Datei ist größer als {{gigabytes}}\u00A0GB. Exportiere sie in kleineren Teilen.',
    archiveTooLarge:
      'Entpackt sind das mehr als {{gigabytes}}\u00A0GB. Entpacke die Dateien und importiere sie in kleineren Gruppen.',
    tooManyFiles:
      'Das ZIP enthält über {{limit, number}} Dateien. Entpacke es und importiere sie in kleineren Gruppen.',
    damagedArchive:
      'Die gepackte Datei ist beschädigt oder unvollständig. Lade oder kopiere sie noch einmal.',
    protectedArchive:
      'Dieses ZIP hat ein Passwort oder ist so gepackt, dass Leadline es nicht öffnen kann. Entpacke es zuerst.',
    damagedLog:
      'Diese Aufzeichnung ist beschädigt, keine Messung ist verwendbar. Kopiere sie noch einmal vom Gerät.',
    noDownwardBeam:
      'Diese Aufzeichnung hat nur Seiten- oder 3D-Ansichten. Zeichne mit dem normalen Sonar oder DownScan auf.',
    echoesAlone:
      'Das sind Deeper-Echos ohne ihre Tiefen. Wähle das ganze ZIP oder sonar.csv zusammen mit bathymetry.csv.',
    catchLog:
      'Das ist ein Fangbuch für Tabellenprogramme. Nutze ein Backup, um deine Fänge auf ein anderes Handy zu übertragen.',
  },
};
