import type {Translation} from '../en';

export const transfer: Translation['transfer'] = {
  counts: {
    spots_one: '{{count, number}}\u00A0stek',
    spots_other: '{{count, number}}\u00A0stekken',
    routes_one: '{{count, number}}\u00A0route',
    routes_other: '{{count, number}}\u00A0routes',
    scans_one: '{{count, number}}\u00A0scan',
    scans_other: '{{count, number}}\u00A0scans',
    waters_one: '{{count, number}}\u00A0water',
    waters_other: '{{count, number}}\u00A0wateren',
    devices_one: '{{count, number}}\u00A0apparaat',
    devices_other: '{{count, number}}\u00A0apparaten',
    soundings_one: '{{count, number}}\u00A0dieptemeting',
    soundings_other: '{{count, number}}\u00A0dieptemetingen',
    mapAreas_one: '{{count, number}}\u00A0zone',
    mapAreas_other: '{{count, number}}\u00A0zones',
    baitDrops_one: '{{count, number}}\u00A0voermarkering',
    baitDrops_other: '{{count, number}}\u00A0voermarkeringen',
    launchSites_one: '{{count, number}}\u00A0oeverstek',
    launchSites_other: '{{count, number}}\u00A0oeverstekken',
    rods_one: '{{count, number}}\u00A0hengel',
    rods_other: '{{count, number}}\u00A0hengels',
    visits_one: '{{count, number}}\u00A0sessie',
    visits_other: '{{count, number}}\u00A0sessies',
    catches_one: '{{count, number}}\u00A0vangst',
    catches_other: '{{count, number}}\u00A0vangsten',
    photos_one: '{{count, number}}\u00A0foto',
    photos_other: '{{count, number}}\u00A0foto’s',
  },
  labels: {
    spots_one: 'Stek',
    spots_other: 'Stekken',
    routes_one: 'Route',
    routes_other: 'Routes',
    scans_one: 'Scan',
    scans_other: 'Scans',
    waters_one: 'Water',
    waters_other: 'Wateren',
    soundings_one: 'Dieptemeting',
    soundings_other: 'Dieptemetingen',
    depthRange: 'Diepte',
    mapAreas_one: 'Zone',
    mapAreas_other: 'Zones',
    catches_one: 'Vangst',
    catches_other: 'Vangsten',
    launchSites_one: 'Oeverstek',
    launchSites_other: 'Oeverstekken',
  },
  percent: '{{value}}%',
  cancelling: 'Annuleren…',
  import: {
    title: 'Importeren',
    introTitle: 'Neem je stekken en dieptes mee',
    intro: 'Je ziet een voorbeeld voordat er iets wordt toegevoegd.',
    waypointFormats: 'GPX en KML',
    waypointFormatsHint:
      'Stekken, routes en dieptesporen uit kaartplotters, Navionics of Google Earth',
    csvFormat: 'CSV',
    csvFormatHint: 'Elke tabel met breedtegraad, lengtegraad en diepte',
    nmeaFormat: 'NMEA- en ArduPilot-logs',
    nmeaFormatHint: 'Dieptes en posities, vastgelegd door een dieptemeter',
    sizeLimit:
      'Kies meerdere bestanden tegelijk, of een ZIP. Sonarlogs en ZIP’s mogen {{gigabytes}}\u00A0GB groot zijn, CSV- en GPX-bestanden {{megabytes}}\u00A0MB.',
    chooseFile: 'Kies een bestand',
    changeFile: 'Ander bestand',
    chooseAnother: 'Kies een ander bestand',
    reading: 'Bestand lezen…',
    importing: 'Importeren…',
    refusedTitle: 'Dit bestand kan niet worden geïmporteerd',
    failedTitle: 'Er is niets geïmporteerd',
    nothingNew:
      'Dit bestand bevat niets nieuws. Je hebt het al eerder geïmporteerd.',
    interpolated_one:
      '{{count, number}} meting had geen gps-fix en wordt tussen de omliggende posities geplaatst.',
    interpolated_other:
      '{{count, number}} metingen hadden geen gps-fix en worden tussen de omliggende posities geplaatst.',
    undated:
      'Scans zonder duidelijke datum in het bestand krijgen die van vandaag.',
    unitTitle: 'De dieptes in dit bestand zijn in',
    unitHint: 'Dat staat niet in het bestand. Controleer de dieptes hierboven.',
    metres: 'Meter',
    feet: 'Voet',
    longRoutesTitle_one:
      '{{count, number}} route heeft meer dan {{max}} punten',
    longRoutesTitle_other:
      '{{count, number}} routes hebben meer dan {{max}} punten',
    split: 'Splitsen',
    splitHint:
      'Behoudt elk punt, in {{partCount, number}} opeenvolgende routes',
    simplify: 'Vereenvoudigen',
    simplifyHint:
      'Snijdt bochten tot {{distance}} af om op {{max}} punten uit te komen',
    waterTitle: 'Toevoegen aan',
    nearestWater: 'Het dichtstbijzijnde water',
    nearestWaterHint:
      'Wat meer dan {{distance}} van je wateren ligt, wordt niet toegewezen',
    noWater: 'Geen water',
    noWaterHint: 'Je kunt ze later toewijzen',
    changeWater: 'Tik om een ander water te kiezen',
    newWater: 'Een nieuw water',
    waterName: 'Naam van het water',
    otherWater: 'Een van je wateren',
    skippedTitle: 'Overgeslagen',
    changesTitle: 'Ingekort',
    lines_one: 'Regel {{lines}}',
    lines_other: 'Regels {{lines}}',
    submit: 'Importeren',
    doneTitle: 'Import voltooid',
    done: 'Toegevoegd: {{records}}',
    showOnMap: 'Op kaart tonen',
    showRecords: 'In Logboek tonen',
    importAnother: 'Nog een bestand importeren',
    areaKindTitle_one: 'Wat is de buitenste omtrek?',
    areaKindTitle_other: 'Wat zijn de buitenste omtrekken?',
    nothingUsable:
      'Niets in dit bestand is bruikbaar. Verbeter het en probeer het opnieuw.',
    areaFormats: 'KML, KMZ en GeoJSON',
    areaFormatsHint:
      'Oevers, eilanden en verboden zones uit Google Earth, OpenStreetMap of QGIS',
    separateWaters: 'Elk bij het eigen water',
    separateWatersHint:
      'Scans op meer dan 1\u00A0km van je wateren krijgen een nieuw water',
    depthGroup: 'Dieptes en echo’s',
    placeGroup: 'Stekken, routes en zones',
    lowranceFormats: 'Lowrance SL2 en SL3',
    lowranceFormatsHint: 'Sonarlogs van de geheugenkaart, met echo’s',
    deeperFormat: 'Deeper',
    deeperFormatHint: 'De ZIP met scangegevens uit de Deeper-app, met echo’s',
    missionFormat: 'ArduPilot-missie',
    missionFormatHint: 'Een .waypoints-bestand uit Mission Planner',
    sharedFormat: 'Gedeeld water',
    sharedFormatHint: 'De dieptekaart en stekken van een vriend, uit Leadline',
  },
  skipped: {
    unreadableValue_one:
      '{{count, number}} rij waarvan de positie of diepte geen getal is',
    unreadableValue_other:
      '{{count, number}} rijen waarvan de positie of diepte geen getal is',
    extraCells_one: '{{count, number}} rij met meer waarden dan kolommen',
    extraCells_other: '{{count, number}} rijen met meer waarden dan kolommen',
    invalidSentence_one: '{{count, number}} onleesbare regel',
    invalidSentence_other: '{{count, number}} onleesbare regels',
    positionOutOfRange_one:
      '{{count, number}} rij met een onmogelijke breedte- of lengtegraad',
    positionOutOfRange_other:
      '{{count, number}} rijen met een onmogelijke breedte- of lengtegraad',
    noPosition_one: '{{count, number}} meting te ver van een gps-fix',
    noPosition_other: '{{count, number}} metingen te ver van een gps-fix',
    noDepth_one: '{{count, number}} meting zonder diepte',
    noDepth_other: '{{count, number}} metingen zonder diepte',
    depthOutOfRange_one: '{{count, number}} meting met een onmogelijke diepte',
    depthOutOfRange_other:
      '{{count, number}} metingen met een onmogelijke diepte',
    oppositeSign_one: '{{count, number}} meting boven het oppervlak',
    oppositeSign_other: '{{count, number}} metingen boven het oppervlak',
    spotWithoutPosition_one: '{{count, number}} stek zonder geldige positie',
    spotWithoutPosition_other:
      '{{count, number}} stekken zonder geldige positie',
    trackWithoutDepth_one: '{{count, number}} spoor zonder dieptes',
    trackWithoutDepth_other: '{{count, number}} sporen zonder dieptes',
    routeTooShort_one:
      '{{count, number}} route met minder dan 2 verschillende punten',
    routeTooShort_other:
      '{{count, number}} routes met minder dan 2 verschillende punten',
    routeTooLong_one:
      '{{count, number}} route met meer dan {{maxPoints, number}} punten',
    routeTooLong_other:
      '{{count, number}} routes met meer dan {{maxPoints, number}} punten',
    routeWithInvalidPoint_one: '{{count, number}} route met een ongeldig punt',
    routeWithInvalidPoint_other:
      '{{count, number}} routes met een ongeldig punt',
    unsupportedShape_one: '{{count, number}} andere vorm',
    unsupportedShape_other: '{{count, number}} andere vormen',
    duplicateSpot_one: '{{count, number}} stek die je al hebt',
    duplicateSpot_other: '{{count, number}} stekken die je al hebt',
    duplicateRoute_one: '{{count, number}} route die je al hebt',
    duplicateRoute_other: '{{count, number}} routes die je al hebt',
    duplicateScan_one: '{{count, number}} scan die je al hebt',
    duplicateScan_other: '{{count, number}} scans die je al hebt',
    areaSelfCrossing_one: '{{count, number}} omtrek die zichzelf kruist',
    areaSelfCrossing_other: '{{count, number}} omtrekken die zichzelf kruisen',
    areaTooSmall_one: '{{count, number}} omtrek die niets omsluit',
    areaTooSmall_other: '{{count, number}} omtrekken die niets omsluiten',
    areaTooLong_one:
      '{{count, number}} omtrek met meer dan {{maxPoints, number}} punten',
    areaTooLong_other:
      '{{count, number}} omtrekken met meer dan {{maxPoints, number}} punten',
    areaWithInvalidPoint_one:
      '{{count, number}} omtrek met punten die geen breedte en lengte (WGS 84) zijn',
    areaWithInvalidPoint_other:
      '{{count, number}} omtrekken met punten die geen breedte en lengte (WGS 84) zijn',
    duplicateArea_one: '{{count, number}} omtrek die je al hebt',
    duplicateArea_other: '{{count, number}} omtrekken die je al hebt',
    depthContour_one: '{{count, number}} dieptelijn',
    depthContour_other: '{{count, number}} dieptelijnen',
    damagedPart_one: '{{count, number}} beschadigd deel van de log',
    damagedPart_other: '{{count, number}} beschadigde delen van de log',
    missionCommand_one: '{{count, number}} missieopdracht die geen waypoint is',
    missionCommand_other:
      '{{count, number}} missieopdrachten die geen waypoints zijn',
    duplicateLaunchSite_one: '{{count, number}} oeverstek die je al hebt',
    duplicateLaunchSite_other: '{{count, number}} oeverstekken die je al hebt',
  },
  textChanges: {
    spotNameShortened_one:
      '{{count, number}} lange steknaam, volledig bewaard in de notities',
    spotNameShortened_other:
      '{{count, number}} lange steknamen, volledig bewaard in de notities',
    spotNotesShortened_one:
      '{{count, number}} notitie, ingekort tot {{maxNotes}} tekens',
    spotNotesShortened_other:
      '{{count, number}} notities, ingekort tot {{maxNotes}} tekens',
    nameShortened_one:
      '{{count, number}} route- of spoornaam, ingekort tot {{maxName}} tekens',
    nameShortened_other:
      '{{count, number}} route- of spoornamen, ingekort tot {{maxName}} tekens',
    routeNotesDropped_one:
      '{{count, number}} routebeschrijving, want routes hebben geen notities',
    routeNotesDropped_other:
      '{{count, number}} routebeschrijvingen, want routes hebben geen notities',
    areaSimplified_one: '{{count, number}} omtrek, met minder hoeken',
    areaSimplified_other: '{{count, number}} omtrekken, met minder hoeken',
  },
  export: {
    title: 'Exporteren',
    gpx: 'Stekken en routes (GPX)',
    csv: 'Dieptemetingen (CSV)',
    geojson: 'Dieptelijnen (GeoJSON)',
    gpxHint: '{{records}} voor plotters en kaartapps',
    csvHint: '{{records}} voor spreadsheets en kaartsoftware',
    geojsonHint: 'De dieptelijnen van dit water, voor kaartsoftware',
    noSpots: 'Er zijn geen stekken of geldige routes om te exporteren',
    noScans: 'Er is geen voltooide scan met dieptes om te exporteren',
    writing: 'Bestand voorbereiden…',
    unreadableScans_one:
      '{{count, number}} scan is overgeslagen omdat het bestand beschadigd is.',
    unreadableScans_other:
      '{{count, number}} scans zijn overgeslagen omdat de bestanden beschadigd zijn.',
    catchesCsv: 'Vangsten (CSV)',
    catchesCsvHint: '{{records}} met posities, voor spreadsheets',
    noCatches: 'Er zijn geen vangsten om te exporteren',
  },
  backup: {
    title: 'Back-up',
    createTitle: 'Back-up van deze telefoon',
    createMessage:
      'Je logboek staat alleen op deze telefoon, niet in de cloudback-up. Bewaar één bestand met je hele logboek, scans en instellingen op een veilige plek.',
    share: 'Delen',
    writing: 'Back-up schrijven…',
    created:
      'Back-up gemaakt. Bewaar het bestand ergens anders dan op deze telefoon.',
    createdIncomplete: 'De back-up bevat niet alles',
    missingFiles:
      'Er ontbraken bestanden op de telefoon, dus de back-up bevat alleen de naam en details van {{records}}.',
    restoreTitle: 'Back-up terugzetten',
    restoreMessage:
      'Een back-up vervangt alle Leadline-gegevens op deze telefoon. Het bestand wordt eerst gecontroleerd en er verandert niets als het beschadigd is.',
    restore: 'Kies een back-up',
    checking: 'Back-up controleren…',
    restoring: 'Terugzetten…',
    confirmTitle: 'Back-up van {{date}} terugzetten?',
    confirmContents: 'In de back-up: {{records}}.',
    confirmLoss:
      'Wat nu op deze telefoon staat, wordt verwijderd: {{records}}. Je instellingen worden vervangen en verbindingen met apparaten verbroken.',
    confirmSettings: 'Je instellingen worden vervangen.',
    settingsOnly: 'alleen instellingen',
    confirm: 'Terugzetten',
    restored: 'Je back-up is teruggezet.',
    restoreFailedTitle: 'Er is niets gewijzigd',
  },
  deleteAll: {
    title: 'Alle gegevens verwijderen',
    subtitle: 'Logboek, apparaten en instellingen op deze telefoon',
    confirmTitle: 'Alle gegevens verwijderen?',
    confirmMessage:
      'Dit verwijdert definitief: {{records}}. Ook instellingen en gedownloade updates verdwijnen en verbindingen met apparaten worden verbroken. Alleen een back-up brengt je logboek terug.',
    confirmEmptyMessage:
      'Dit zet je instellingen terug op standaard. Je logboek is leeg.',
    confirm: 'Alles verwijderen',
    done: 'Alle gegevens verwijderd',
  },
  columns: {
    lat: 'breedtegraad',
    lon: 'lengtegraad',
    depth: 'diepte',
  },
  errors: {
    fileTooLarge:
      'Het bestand is groter dan de limiet van {{megabytes}}\u00A0MB. Exporteer het in kleinere delen.',
    tooManySoundings:
      'Het bestand heeft meer dan {{limit, number}} dieptemetingen. Exporteer het in kleinere delen.',
    tooManyRecords:
      'Het bestand heeft meer dan {{limit, number}} stekken, routes en sporen. Exporteer het in kleinere delen.',
    emptyFile: 'Het bestand is leeg.',
    notUtf8:
      'Het bestand is geen UTF-8-tekst. Sla het opnieuw op als UTF-8 (in Excel ‘CSV UTF-8’).',
    archive:
      'Dit ingepakte bestand bevat niets wat Leadline leest. Is het een spreadsheet, sla het dan op als CSV.',
    unknownFormat:
      'Leadline kent dit soort bestand niet. Exporteer je gegevens als GPX, of als CSV-tabel met breedtegraad, lengtegraad en diepte.',
    missingHeader:
      'De tabel heeft geen kolomkoppen. Voeg een eerste rij toe, zoals lat,lon,depth.',
    missingColumn:
      'De tabel heeft geen kolom voor {{column}}. Noem de kolommen lat, lon en depth.',
    duplicateColumn:
      'De kolommen ‘{{first}}’ en ‘{{second}}’ kunnen allebei bedoeld zijn. Verwijder of hernoem er een.',
    unknownDepthUnit:
      'De eenheid van de kolom ‘{{header}}’ is onduidelijk. Noem die depth_m of depth_ft.',
    projectedCoordinates:
      'De kolom ‘{{header}}’ bevat rastercoördinaten. Exporteer posities als breedte- en lengtegraad in graden (WGS 84).',
    malformedXml:
      'Het bestand is beschadigd of afgebroken op regel {{line}}. Exporteer het opnieuw.',
    unclosedQuote:
      'Op regel {{line}} wordt een aanhalingsteken niet gesloten, of de regel is te lang. Verbeter die regel.',
    mixedDepthSigns:
      'De dieptes zijn deels positief ({{positiveCount, number}}) en deels negatief ({{negativeCount, number}}), dus het is onduidelijk welke onder water liggen. Verwijder de andere.',
    nothingFound: 'Het bestand bevat geen stekken, routes of dieptemetingen.',
    nothingUsable: 'Niets in het bestand is bruikbaar. Het bevat {{skipped}}.',
    decimalCommas:
      'Vanaf regel {{line}} hebben rijen meer waarden dan kolommen. Hebben de getallen decimale komma’s, sla het bestand dan op met puntkomma’s tussen de kolommen.',
    notDegrees:
      'Vanaf regel {{line}} zijn de posities geen breedte- en lengtegraden, of zijn die verwisseld. Exporteer ze in WGS 84.',
    backupFile:
      'Dit is een Leadline-back-up. Zet die terug via Back-up en herstel in Instellingen.',
    nothingToExport: 'Er is niets om in dit formaat te exporteren.',
    notBackup:
      'Dit is geen Leadline-back-up. Kies een bestand dat eindigt op .leadline.',
    newerBackup:
      'Deze back-up komt van een nieuwere Leadline. Werk de app bij om hem terug te zetten.',
    truncatedBackup:
      'De back-up is onvolledig. Wacht tot de download klaar is of kopieer hem opnieuw.',
    corruptBackup:
      'De back-up is beschadigd. Probeer een andere kopie of een oudere back-up.',
    recording: 'Er wordt een scan opgenomen. Stop eerst de opname.',
    mission:
      'De boot vaart op de autopiloot. Stop hem of laat hem eerst aankomen.',
    firmwareUpdate:
      'Er wordt een apparaat bijgewerkt. Wacht tot de update klaar is.',
    diskFull:
      'De opslag van je telefoon is vol. Maak ruimte vrij en probeer het opnieuw.',
    other:
      'Het bestand kon niet worden gelezen of geschreven. Controleer de vrije opslag van je telefoon en probeer het opnieuw.',
    tooManyAreas:
      'Het bestand heeft meer dan {{limit, number}} omtrekken. Exporteer alleen je eigen water.',
    malformedJson:
      'Het bestand is beschadigd of onvolledig. Exporteer het opnieuw.',
    tooManyPoints:
      'De routes en omtrekken in het bestand hebben meer dan {{limit, number}} punten. Exporteer het in kleinere delen.',
    tooDeeplyNested:
      'Het bestand heeft te veel mappen of elementen in elkaar. Exporteer het opnieuw zonder deze.',
    elementTooLarge:
      'Een vorm of beschrijving in het bestand is te groot. Vereenvoudig of verwijder deze.',
    positiveElevations:
      'De tabel bevat hoogtes boven zeeniveau, geen dieptes. Exporteer hem met een dieptekolom.',
    tooManyWaters:
      'De sporen liggen op meer dan {{limit, number}} verschillende wateren. Exporteer ze in kleinere delen.',
    logTooLarge:
      'Het bestand is groter dan {{gigabytes}}\u00A0GB. Exporteer het in kleinere delen.',
    archiveTooLarge:
      'Uitgepakt is dit meer dan {{gigabytes}}\u00A0GB. Pak het uit en importeer de bestanden in kleinere groepen.',
    tooManyFiles:
      'De ZIP bevat meer dan {{limit, number}} bestanden. Pak hem uit en importeer ze in kleinere groepen.',
    damagedArchive:
      'Het ingepakte bestand is beschadigd of onvolledig. Download of kopieer het opnieuw.',
    protectedArchive:
      'Deze ZIP heeft een wachtwoord of is zo ingepakt dat Leadline hem niet kan openen. Pak hem eerst uit.',
    damagedLog:
      'Deze log is beschadigd en geen meting is bruikbaar. Kopieer hem opnieuw van het apparaat.',
    noDownwardBeam:
      'Deze log heeft alleen zij- of 3D-beelden. Neem op met de gewone sonar of DownScan.',
    echoesAlone:
      'Dit zijn Deeper-echo’s zonder hun dieptes. Kies de hele ZIP, of sonar.csv samen met bathymetry.csv.',
    catchLog:
      'Dit is een vangstlogboek voor spreadsheets. Gebruik een back-up om je vangsten naar een andere telefoon over te zetten.',
  },
};
