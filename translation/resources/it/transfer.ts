import type {Translation} from '../en';

export const transfer: Translation['transfer'] = {
  counts: {
    spots_one: '{{count, number}}\u00A0spot',
    spots_other: '{{count, number}}\u00A0spot',
    routes_one: '{{count, number}}\u00A0rotta',
    routes_other: '{{count, number}}\u00A0rotte',
    scans_one: '{{count, number}}\u00A0scansione',
    scans_other: '{{count, number}}\u00A0scansioni',
    waters_one: '{{count, number}}\u00A0lago',
    waters_other: '{{count, number}}\u00A0laghi',
    devices_one: '{{count, number}}\u00A0dispositivo',
    devices_other: '{{count, number}}\u00A0dispositivi',
    soundings_one: '{{count, number}}\u00A0lettura di profondità',
    soundings_other: '{{count, number}}\u00A0letture di profondità',
    mapAreas_one: '{{count, number}}\u00A0area',
    mapAreas_other: '{{count, number}}\u00A0aree',
    baitDrops_one: '{{count, number}}\u00A0punto di pasturazione',
    baitDrops_other: '{{count, number}}\u00A0punti di pasturazione',
    launchSites_one: '{{count, number}}\u00A0postazione',
    launchSites_other: '{{count, number}}\u00A0postazioni',
    rods_one: '{{count, number}}\u00A0canna',
    rods_other: '{{count, number}}\u00A0canne',
    visits_one: '{{count, number}}\u00A0uscita',
    visits_other: '{{count, number}}\u00A0uscite',
    catches_one: '{{count, number}}\u00A0cattura',
    catches_other: '{{count, number}}\u00A0catture',
    photos_one: '{{count, number}}\u00A0foto',
    photos_other: '{{count, number}}\u00A0foto',
  },
  labels: {
    spots_one: 'Spot',
    spots_other: 'Spot',
    routes_one: 'Rotta',
    routes_other: 'Rotte',
    scans_one: 'Scansione',
    scans_other: 'Scansioni',
    waters_one: 'Lago',
    waters_other: 'Laghi',
    soundings_one: 'Lettura',
    soundings_other: 'Letture',
    depthRange: 'Profondità',
    mapAreas_one: 'Area',
    mapAreas_other: 'Aree',
    catches_one: 'Cattura',
    catches_other: 'Catture',
    launchSites_one: 'Postazione',
    launchSites_other: 'Postazioni',
  },
  percent: '{{value}}%',
  cancelling: 'Annullamento…',
  import: {
    title: 'Importa',
    introTitle: 'Porta qui spot e profondità',
    intro: 'Vedi un’anteprima prima che venga aggiunto qualcosa.',
    waypointFormats: 'GPX e KML',
    waypointFormatsHint:
      'Spot, rotte e tracce di profondità da plotter, Navionics o Google Earth',
    csvFormat: 'CSV',
    csvFormatHint: 'Qualsiasi tabella con latitudine, longitudine e profondità',
    nmeaFormat: 'Log NMEA e ArduPilot',
    nmeaFormatHint: 'Profondità e posizioni registrate da un ecoscandaglio',
    sizeLimit:
      'Scegli più file insieme, o uno ZIP. Le registrazioni sonar e gli ZIP possono arrivare a {{gigabytes}}\u00A0GB, i CSV e i GPX a {{megabytes}}\u00A0MB.',
    chooseFile: 'Scegli un file',
    changeFile: 'Cambia file',
    chooseAnother: 'Scegli un altro file',
    reading: 'Lettura del file…',
    importing: 'Importazione…',
    refusedTitle: 'Impossibile importare questo file',
    failedTitle: 'Non è stato importato nulla',
    nothingNew: 'In questo file non c’è niente di nuovo. L’hai già importato.',
    interpolated_one:
      '{{count, number}} lettura senza segnale GPS viene collocata tra le posizioni vicine.',
    interpolated_other:
      '{{count, number}} letture senza segnale GPS vengono collocate tra le posizioni vicine.',
    undated:
      'Le scansioni senza una data chiara nel file prendono quella di oggi.',
    unitTitle: 'Le profondità del file sono in',
    unitHint: 'Il file non lo dice. Controlla le profondità qui sopra.',
    metres: 'Metri',
    feet: 'Piedi',
    longRoutesTitle_one: '{{count, number}} rotta ha più di {{max}} punti',
    longRoutesTitle_other: '{{count, number}} rotte hanno più di {{max}} punti',
    split: 'Dividi',
    splitHint:
      'Mantiene tutti i punti, in {{partCount, number}} rotte consecutive',
    simplify: 'Semplifica',
    simplifyHint:
      'Taglia le curve fino a {{distance}} per stare in {{max}} punti',
    waterTitle: 'Aggiungi a',
    nearestWater: 'Il lago più vicino',
    nearestWaterHint:
      'Ciò che dista più di {{distance}} dai tuoi laghi resta non assegnato',
    noWater: 'Nessun lago',
    noWaterHint: 'Puoi assegnarli più tardi',
    changeWater: 'Tocca per scegliere un altro lago',
    newWater: 'Un nuovo lago',
    waterName: 'Nome del lago',
    otherWater: 'Uno dei tuoi laghi',
    skippedTitle: 'Esclusi',
    changesTitle: 'Accorciati',
    lines_one: 'Riga {{lines}}',
    lines_other: 'Righe {{lines}}',
    submit: 'Importa',
    doneTitle: 'Importazione completata',
    done: 'Aggiunti: {{records}}',
    showOnMap: 'Mostra sulla mappa',
    showRecords: 'Mostra nel Diario',
    importAnother: 'Importa un altro file',
    areaKindTitle_one: 'Che cos’è il contorno esterno?',
    areaKindTitle_other: 'Che cosa sono i contorni esterni?',
    nothingUsable: 'Nulla in questo file è utilizzabile. Correggilo e riprova.',
    areaFormats: 'KML, KMZ e GeoJSON',
    areaFormatsHint:
      'Rive, isole e zone vietate da Google Earth, OpenStreetMap o QGIS',
    separateWaters: 'Ognuna al suo lago',
    separateWatersHint:
      'Le scansioni a più di 1\u00A0km dai tuoi laghi ne creano uno nuovo',
    depthGroup: 'Profondità ed echi',
    placeGroup: 'Spot, rotte e aree',
    lowranceFormats: 'Lowrance SL2 e SL3',
    lowranceFormatsHint:
      'Registrazioni sonar dalla scheda di memoria, con gli echi',
    deeperFormat: 'Deeper',
    deeperFormatHint:
      'Lo ZIP dei dati di scansione dell’app Deeper, con gli echi',
    missionFormat: 'Missione ArduPilot',
    missionFormatHint: 'Un file .waypoints di Mission Planner',
    sharedFormat: 'Lago condiviso',
    sharedFormatHint: 'La mappa e gli spot di un amico, da Leadline',
  },
  skipped: {
    unreadableValue_one:
      '{{count, number}} riga in cui posizione o profondità non è un numero',
    unreadableValue_other:
      '{{count, number}} righe in cui posizione o profondità non è un numero',
    extraCells_one: '{{count, number}} riga con più valori che colonne',
    extraCells_other: '{{count, number}} righe con più valori che colonne',
    invalidSentence_one: '{{count, number}} riga illeggibile',
    invalidSentence_other: '{{count, number}} righe illeggibili',
    positionOutOfRange_one:
      '{{count, number}} riga con latitudine o longitudine impossibile',
    positionOutOfRange_other:
      '{{count, number}} righe con latitudine o longitudine impossibile',
    noPosition_one:
      '{{count, number}} lettura troppo lontana da una posizione GPS',
    noPosition_other:
      '{{count, number}} letture troppo lontane da una posizione GPS',
    noDepth_one: '{{count, number}} lettura senza profondità',
    noDepth_other: '{{count, number}} letture senza profondità',
    depthOutOfRange_one: '{{count, number}} lettura con profondità impossibile',
    depthOutOfRange_other:
      '{{count, number}} letture con profondità impossibile',
    oppositeSign_one: '{{count, number}} lettura sopra la superficie',
    oppositeSign_other: '{{count, number}} letture sopra la superficie',
    spotWithoutPosition_one: '{{count, number}} spot senza posizione valida',
    spotWithoutPosition_other: '{{count, number}} spot senza posizione valida',
    trackWithoutDepth_one: '{{count, number}} traccia senza profondità',
    trackWithoutDepth_other: '{{count, number}} tracce senza profondità',
    routeTooShort_one: '{{count, number}} rotta con meno di 2 punti diversi',
    routeTooShort_other: '{{count, number}} rotte con meno di 2 punti diversi',
    routeTooLong_one:
      '{{count, number}} rotta con più di {{maxPoints, number}} punti',
    routeTooLong_other:
      '{{count, number}} rotte con più di {{maxPoints, number}} punti',
    routeWithInvalidPoint_one:
      '{{count, number}} rotta con un punto non valido',
    routeWithInvalidPoint_other:
      '{{count, number}} rotte con un punto non valido',
    unsupportedShape_one: '{{count, number}} altra forma',
    unsupportedShape_other: '{{count, number}} altre forme',
    duplicateSpot_one: '{{count, number}} spot che hai già',
    duplicateSpot_other: '{{count, number}} spot che hai già',
    duplicateRoute_one: '{{count, number}} rotta che hai già',
    duplicateRoute_other: '{{count, number}} rotte che hai già',
    duplicateScan_one: '{{count, number}} scansione che hai già',
    duplicateScan_other: '{{count, number}} scansioni che hai già',
    areaSelfCrossing_one: '{{count, number}} contorno che si incrocia',
    areaSelfCrossing_other: '{{count, number}} contorni che si incrociano',
    areaTooSmall_one: '{{count, number}} contorno che non racchiude nulla',
    areaTooSmall_other: '{{count, number}} contorni che non racchiudono nulla',
    areaTooLong_one:
      '{{count, number}} contorno con oltre {{maxPoints, number}} punti',
    areaTooLong_other:
      '{{count, number}} contorni con oltre {{maxPoints, number}} punti',
    areaWithInvalidPoint_one:
      '{{count, number}} contorno con punti che non sono latitudine e longitudine (WGS 84)',
    areaWithInvalidPoint_other:
      '{{count, number}} contorni con punti che non sono latitudine e longitudine (WGS 84)',
    duplicateArea_one: '{{count, number}} contorno che hai già',
    duplicateArea_other: '{{count, number}} contorni che hai già',
    depthContour_one: '{{count, number}} isobata',
    depthContour_other: '{{count, number}} isobate',
    damagedPart_one: '{{count, number}} parte danneggiata della registrazione',
    damagedPart_other:
      '{{count, number}} parti danneggiate della registrazione',
    missionCommand_one:
      '{{count, number}} comando di missione che non è un waypoint',
    missionCommand_other:
      '{{count, number}} comandi di missione che non sono waypoint',
    duplicateLaunchSite_one: '{{count, number}} postazione che hai già',
    duplicateLaunchSite_other: '{{count, number}} postazioni che hai già',
  },
  textChanges: {
    spotNameShortened_one:
      '{{count, number}} nome di spot lungo, conservato per intero nelle note',
    spotNameShortened_other:
      '{{count, number}} nomi di spot lunghi, conservati per intero nelle note',
    spotNotesShortened_one:
      '{{count, number}} nota ridotta a {{maxNotes}} caratteri',
    spotNotesShortened_other:
      '{{count, number}} note ridotte a {{maxNotes}} caratteri',
    nameShortened_one:
      '{{count, number}} nome di rotta o traccia ridotto a {{maxName}} caratteri',
    nameShortened_other:
      '{{count, number}} nomi di rotta o traccia ridotti a {{maxName}} caratteri',
    routeNotesDropped_one:
      '{{count, number}} descrizione di rotta, perché le rotte non hanno note',
    routeNotesDropped_other:
      '{{count, number}} descrizioni di rotta, perché le rotte non hanno note',
    areaSimplified_one: '{{count, number}} contorno, con meno vertici',
    areaSimplified_other: '{{count, number}} contorni, con meno vertici',
  },
  export: {
    title: 'Esporta',
    gpx: 'Spot e rotte (GPX)',
    csv: 'Letture di profondità (CSV)',
    geojson: 'Linee batimetriche (GeoJSON)',
    gpxHint: '{{records}} per plotter e app di mappe',
    csvHint: '{{records}} per fogli di calcolo e cartografia',
    geojsonHint:
      'Le linee batimetriche di questo lago, per software cartografici',
    noSpots: 'Non ci sono spot o rotte valide da esportare',
    noScans: 'Non c’è una scansione completata con profondità da esportare',
    writing: 'Preparazione del file…',
    unreadableScans_one:
      '{{count, number}} scansione è stata esclusa perché il file è danneggiato.',
    unreadableScans_other:
      '{{count, number}} scansioni sono state escluse perché i file sono danneggiati.',
    catchesCsv: 'Catture (CSV)',
    catchesCsvHint: '{{records}} con le posizioni, per i fogli di calcolo',
    noCatches: 'Non ci sono catture da esportare',
  },
  backup: {
    title: 'Backup',
    createTitle: 'Backup di questo telefono',
    createMessage:
      'Il tuo diario è solo su questo telefono, non nel suo backup cloud. Salva in un posto sicuro un file con tutte le voci, le scansioni e le opzioni.',
    share: 'Condividi',
    writing: 'Scrittura del backup…',
    created: 'Backup creato. Conserva il file fuori da questo telefono.',
    createdIncomplete: 'Il backup non contiene tutto',
    missingFiles:
      'Sul telefono mancavano dei file, quindi il backup contiene solo nome e dettagli di {{records}}.',
    restoreTitle: 'Ripristina un backup',
    restoreMessage:
      'Un backup sostituisce tutti i dati di Leadline su questo telefono. Il file viene prima controllato e, se è danneggiato, non cambia nulla.',
    restore: 'Scegli un backup',
    checking: 'Controllo del backup…',
    restoring: 'Ripristino…',
    confirmTitle: 'Ripristinare il backup in data {{date}}?',
    confirmContents: 'Nel backup: {{records}}.',
    confirmLoss:
      'I dati attuali verranno eliminati: {{records}}. Le opzioni vengono sostituite e i dispositivi scollegati.',
    confirmSettings: 'Le tue opzioni vengono sostituite.',
    settingsOnly: 'solo opzioni',
    confirm: 'Ripristina',
    restored: 'Il backup è stato ripristinato.',
    restoreFailedTitle: 'Nulla è stato modificato',
  },
  deleteAll: {
    title: 'Elimina tutti i dati',
    subtitle: 'Diario, dispositivi e opzioni su questo telefono',
    confirmTitle: 'Eliminare tutti i dati?',
    confirmMessage:
      'Elimini per sempre: {{records}}. Spariscono anche le opzioni e gli aggiornamenti scaricati, e i dispositivi si scollegano. Solo un backup può restituirti il diario.',
    confirmEmptyMessage: 'Le tue opzioni vengono azzerate. Il diario è vuoto.',
    confirm: 'Elimina tutto',
    done: 'Tutti i dati eliminati',
  },
  columns: {
    lat: 'latitudine',
    lon: 'longitudine',
    depth: 'profondità',
  },
  errors: {
    fileTooLarge:
      'Il file supera il limite di {{megabytes}}\u00A0MB. Esportalo in parti più piccole.',
    tooManySoundings:
      'Il file ha più di {{limit, number}} letture di profondità. Esportalo in parti più piccole.',
    tooManyRecords:
      'Il file ha più di {{limit, number}} tra spot, rotte e tracce. Esportalo in parti più piccole.',
    emptyFile: 'Il file è vuoto.',
    notUtf8:
      'Il file non è testo UTF-8. Salvalo di nuovo come UTF-8 (in Excel, “CSV UTF-8”).',
    archive:
      'Questo file compresso non contiene nulla che Leadline legga. Se è un foglio di calcolo, salvalo come CSV.',
    unknownFormat:
      'Leadline non conosce questo tipo di file. Esporta i dati in GPX, o in una tabella CSV con latitudine, longitudine e profondità.',
    missingHeader:
      'La tabella non ha intestazioni di colonna. Aggiungi una prima riga come lat,lon,depth.',
    missingColumn:
      'La tabella non ha la colonna della {{column}}. Chiama le colonne lat, lon e depth.',
    duplicateColumn:
      'Le colonne “{{first}}” e “{{second}}” potrebbero valere entrambe. Rimuovine o rinominane una.',
    unknownDepthUnit:
      'L’unità della colonna “{{header}}” non è chiara. Chiamala depth_m o depth_ft.',
    projectedCoordinates:
      'La colonna “{{header}}” contiene coordinate proiettate. Esporta le posizioni in gradi di latitudine e longitudine (WGS 84).',
    malformedXml:
      'Il file è danneggiato o troncato alla riga {{line}}. Esportalo di nuovo.',
    unclosedQuote:
      'Alla riga {{line}} le virgolette non sono chiuse, o la riga è troppo lunga. Correggila.',
    mixedDepthSigns:
      'Le profondità sono in parte positive ({{positiveCount, number}}) e in parte negative ({{negativeCount, number}}), quindi non è chiaro quali siano sott’acqua. Rimuovi le altre.',
    nothingFound: 'Il file non contiene spot, rotte o letture di profondità.',
    nothingUsable:
      'Nel file non c’è nulla di utilizzabile. Contiene {{skipped}}.',
    decimalCommas:
      'Dalla riga {{line}} ci sono più valori che colonne. Se i numeri hanno la virgola decimale, salva il file con il punto e virgola tra le colonne.',
    notDegrees:
      'Dalla riga {{line}} le posizioni non sono gradi di latitudine e longitudine, oppure sono invertite. Esportale in WGS 84.',
    backupFile:
      'Questo è un backup di Leadline. Ripristinalo da “Backup e ripristino” in Opzioni.',
    nothingToExport: 'Non c’è nulla da esportare in questo formato.',
    notBackup:
      'Questo non è un backup di Leadline. Scegli un file che termina con .leadline.',
    newerBackup:
      'Questo backup è di una versione più recente di Leadline. Aggiorna l’app per ripristinarlo.',
    truncatedBackup:
      'Il backup è incompleto. Attendi la fine del download o copialo di nuovo.',
    corruptBackup:
      'Il backup è danneggiato. Prova un’altra copia o un backup precedente.',
    recording: 'È in corso una scansione. Prima ferma la registrazione.',
    mission:
      'Il barchino va con l’autopilota. Prima fermalo o lascialo arrivare.',
    firmwareUpdate: 'Un dispositivo è in aggiornamento. Attendi che finisca.',
    diskFull: 'La memoria del telefono è piena. Libera spazio e riprova.',
    other:
      'Impossibile leggere o scrivere il file. Controlla lo spazio libero del telefono e riprova.',
    tooManyAreas:
      'Il file ha oltre {{limit, number}} contorni. Esporta solo il tuo lago.',
    malformedJson: 'Il file è danneggiato o incompleto. Esportalo di nuovo.',
    tooManyPoints:
      'Le rotte e i contorni del file hanno oltre {{limit, number}} punti. Esportalo in parti più piccole.',
    tooDeeplyNested:
      'Il file ha troppe cartelle o elementi uno dentro l’altro. Esportalo di nuovo senza.',
    elementTooLarge:
      'Una forma o descrizione nel file è troppo grande. Semplificala o rimuovila.',
    positiveElevations:
      'La tabella contiene quote sul livello del mare, non profondità. Esportala con una colonna di profondità.',
    tooManyWaters:
      'Le tracce si trovano su oltre {{limit, number}} laghi diversi. Esportale in parti più piccole.',
    logTooLarge:
      'Il file supera il limite di {{gigabytes}}\u00A0GB. Esportalo in parti più piccole.',
    archiveTooLarge:
      'Una volta estratto supera il limite di {{gigabytes}}\u00A0GB. Estrailo e importa i file in gruppi più piccoli.',
    tooManyFiles:
      'Lo ZIP contiene più di {{limit, number}} file. Estrailo e importali in gruppi più piccoli.',
    damagedArchive:
      'Il file compresso è danneggiato o incompleto. Scaricalo o copialo di nuovo.',
    protectedArchive:
      'Questo ZIP ha una password, o una compressione che Leadline non può aprire. Prima estrailo.',
    damagedLog:
      'Questa registrazione è danneggiata e nessuna lettura è utilizzabile. Copiala di nuovo dal dispositivo.',
    noDownwardBeam:
      'Questa registrazione ha solo viste laterali o 3D. Registra con il sonar normale o DownScan.',
    echoesAlone:
      'Sono gli echi Deeper senza le profondità. Scegli l’intero ZIP, o sonar.csv insieme a bathymetry.csv.',
    catchLog:
      'Questo è un diario delle catture per fogli di calcolo. Per spostare le catture su un altro telefono, usa un backup.',
  },
};
