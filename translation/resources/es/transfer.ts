import type {Translation} from '../en';

export const transfer: Translation['transfer'] = {
  counts: {
    spots_one: '{{count, number}}\u00A0punto',
    spots_other: '{{count, number}}\u00A0puntos',
    routes_one: '{{count, number}}\u00A0ruta',
    routes_other: '{{count, number}}\u00A0rutas',
    scans_one: '{{count, number}}\u00A0sondeo',
    scans_other: '{{count, number}}\u00A0sondeos',
    waters_one: '{{count, number}}\u00A0lago',
    waters_other: '{{count, number}}\u00A0lagos',
    devices_one: '{{count, number}}\u00A0equipo',
    devices_other: '{{count, number}}\u00A0equipos',
    soundings_one: '{{count, number}}\u00A0lectura de profundidad',
    soundings_other: '{{count, number}}\u00A0lecturas de profundidad',
    mapAreas_one: '{{count, number}}\u00A0zona',
    mapAreas_other: '{{count, number}}\u00A0zonas',
    baitDrops_one: '{{count, number}}\u00A0marca de cebado',
    baitDrops_other: '{{count, number}}\u00A0marcas de cebado',
    launchSites_one: '{{count, number}}\u00A0puesto',
    launchSites_other: '{{count, number}}\u00A0puestos',
    rods_one: '{{count, number}}\u00A0caña',
    rods_other: '{{count, number}}\u00A0cañas',
    visits_one: '{{count, number}}\u00A0salida',
    visits_other: '{{count, number}}\u00A0salidas',
    catches_one: '{{count, number}}\u00A0captura',
    catches_other: '{{count, number}}\u00A0capturas',
    photos_one: '{{count, number}}\u00A0foto',
    photos_other: '{{count, number}}\u00A0fotos',
  },
  labels: {
    spots_one: 'Punto',
    spots_other: 'Puntos',
    routes_one: 'Ruta',
    routes_other: 'Rutas',
    scans_one: 'Sondeo',
    scans_other: 'Sondeos',
    waters_one: 'Lago',
    waters_other: 'Lagos',
    soundings_one: 'Lectura',
    soundings_other: 'Lecturas',
    depthRange: 'Profundidad',
    mapAreas_one: 'Zona',
    mapAreas_other: 'Zonas',
    catches_one: 'Captura',
    catches_other: 'Capturas',
    launchSites_one: 'Puesto',
    launchSites_other: 'Puestos',
  },
  percent: '{{value}}\u00A0%',
  cancelling: 'Cancelando…',
  import: {
    title: 'Importar',
    introTitle: 'Trae tus puntos y profundidades',
    intro: 'Verás una vista previa antes de añadir nada.',
    waypointFormats: 'GPX y KML',
    waypointFormatsHint:
      'Puntos, rutas y recorridos con profundidad de plóteres, Navionics o Google Earth',
    csvFormat: 'CSV',
    csvFormatHint: 'Cualquier tabla con latitud, longitud y profundidad',
    nmeaFormat: 'Registros NMEA y ArduPilot',
    nmeaFormatHint: 'Profundidades y posiciones registradas por una sonda',
    sizeLimit:
      'Elige varios archivos a la vez, o un ZIP. Los registros de sonda y los ZIP pueden tener hasta {{gigabytes}}\u00A0GB; los CSV y GPX, {{megabytes}}\u00A0MB.',
    chooseFile: 'Elegir un archivo',
    changeFile: 'Cambiar archivo',
    chooseAnother: 'Elegir otro archivo',
    reading: 'Leyendo el archivo…',
    importing: 'Importando…',
    refusedTitle: 'No se puede importar este archivo',
    failedTitle: 'No se ha importado nada',
    nothingNew: 'No hay nada nuevo en este archivo. Ya lo habías importado.',
    interpolated_one:
      '{{count, number}} lectura no tenía señal GPS y se sitúa entre las posiciones vecinas.',
    interpolated_other:
      '{{count, number}} lecturas no tenían señal GPS y se sitúan entre las posiciones vecinas.',
    undated: 'Los sondeos sin fecha clara en el archivo llevan la de hoy.',
    unitTitle: 'Las profundidades del archivo están en',
    unitHint: 'El archivo no lo indica. Comprueba las profundidades de arriba.',
    metres: 'Metros',
    feet: 'Pies',
    longRoutesTitle_one: '{{count, number}} ruta tiene más de {{max}} puntos',
    longRoutesTitle_other:
      '{{count, number}} rutas tienen más de {{max}} puntos',
    split: 'Dividir',
    splitHint:
      'Conserva todos los puntos, en {{partCount, number}} rutas consecutivas',
    simplify: 'Simplificar',
    simplifyHint:
      'Recorta los giros hasta {{distance}} para caber en {{max}} puntos',
    waterTitle: 'Añadir a',
    nearestWater: 'El lago más cercano',
    nearestWaterHint:
      'Lo que esté a más de {{distance}} de tus lagos queda sin asignar',
    noWater: 'Sin lago',
    noWaterHint: 'Puedes asignarlos más tarde',
    changeWater: 'Toca para elegir otro lago',
    newWater: 'Un lago nuevo',
    waterName: 'Nombre del lago',
    otherWater: 'Uno de tus lagos',
    skippedTitle: 'Omitido',
    changesTitle: 'Acortado',
    lines_one: 'Línea {{lines}}',
    lines_other: 'Líneas {{lines}}',
    submit: 'Importar',
    doneTitle: 'Importación terminada',
    done: 'Añadido: {{records}}',
    showOnMap: 'Ver en el mapa',
    showRecords: 'Ver en el Diario',
    importAnother: 'Importar otro archivo',
    areaKindTitle_one: '¿Qué es el contorno exterior?',
    areaKindTitle_other: '¿Qué son los contornos exteriores?',
    nothingUsable:
      'No se puede usar nada de este archivo. Corrígelo y vuelve a intentarlo.',
    areaFormats: 'KML, KMZ y GeoJSON',
    areaFormatsHint:
      'Orillas, islas y zonas prohibidas de Google Earth, OpenStreetMap o QGIS',
    separateWaters: 'Cada uno a su lago',
    separateWatersHint:
      'Los sondeos a más de 1\u00A0km de tus lagos crean uno nuevo',
    depthGroup: 'Profundidades y ecos',
    placeGroup: 'Puntos, rutas y zonas',
    lowranceFormats: 'Lowrance SL2 y SL3',
    lowranceFormatsHint:
      'Registros de sonda de la tarjeta de memoria, con sus ecos',
    deeperFormat: 'Deeper',
    deeperFormatHint:
      'El ZIP de datos de escaneo de la app Deeper, con sus ecos',
    missionFormat: 'Misión de ArduPilot',
    missionFormatHint: 'Un archivo .waypoints de Mission Planner',
    sharedFormat: 'Lago compartido',
    sharedFormatHint: 'El mapa y los puntos de un amigo, desde Leadline',
  },
  skipped: {
    unreadableValue_one:
      '{{count, number}} fila cuya posición o profundidad no es un número',
    unreadableValue_other:
      '{{count, number}} filas cuya posición o profundidad no es un número',
    extraCells_one: '{{count, number}} fila con más valores que columnas',
    extraCells_other: '{{count, number}} filas con más valores que columnas',
    invalidSentence_one: '{{count, number}} línea ilegible',
    invalidSentence_other: '{{count, number}} líneas ilegibles',
    positionOutOfRange_one:
      '{{count, number}} fila con una latitud o longitud imposible',
    positionOutOfRange_other:
      '{{count, number}} filas con una latitud o longitud imposible',
    noPosition_one:
      '{{count, number}} lectura demasiado lejos de una posición GPS',
    noPosition_other:
      '{{count, number}} lecturas demasiado lejos de una posición GPS',
    noDepth_one: '{{count, number}} lectura sin profundidad',
    noDepth_other: '{{count, number}} lecturas sin profundidad',
    depthOutOfRange_one:
      '{{count, number}} lectura con una profundidad imposible',
    depthOutOfRange_other:
      '{{count, number}} lecturas con una profundidad imposible',
    oppositeSign_one: '{{count, number}} lectura por encima de la superficie',
    oppositeSign_other:
      '{{count, number}} lecturas por encima de la superficie',
    spotWithoutPosition_one: '{{count, number}} punto sin posición válida',
    spotWithoutPosition_other: '{{count, number}} puntos sin posición válida',
    trackWithoutDepth_one: '{{count, number}} recorrido sin profundidades',
    trackWithoutDepth_other: '{{count, number}} recorridos sin profundidades',
    routeTooShort_one: '{{count, number}} ruta con menos de 2 puntos distintos',
    routeTooShort_other:
      '{{count, number}} rutas con menos de 2 puntos distintos',
    routeTooLong_one:
      '{{count, number}} ruta con más de {{maxPoints, number}} puntos',
    routeTooLong_other:
      '{{count, number}} rutas con más de {{maxPoints, number}} puntos',
    routeWithInvalidPoint_one: '{{count, number}} ruta con un punto no válido',
    routeWithInvalidPoint_other:
      '{{count, number}} rutas con un punto no válido',
    unsupportedShape_one: '{{count, number}} forma de otro tipo',
    unsupportedShape_other: '{{count, number}} formas de otro tipo',
    duplicateSpot_one: '{{count, number}} punto que ya tienes',
    duplicateSpot_other: '{{count, number}} puntos que ya tienes',
    duplicateRoute_one: '{{count, number}} ruta que ya tienes',
    duplicateRoute_other: '{{count, number}} rutas que ya tienes',
    duplicateScan_one: '{{count, number}} sondeo que ya tienes',
    duplicateScan_other: '{{count, number}} sondeos que ya tienes',
    areaSelfCrossing_one: '{{count, number}} contorno que se cruza',
    areaSelfCrossing_other: '{{count, number}} contornos que se cruzan',
    areaTooSmall_one: '{{count, number}} contorno que no encierra nada',
    areaTooSmall_other: '{{count, number}} contornos que no encierran nada',
    areaTooLong_one:
      '{{count, number}} contorno con más de {{maxPoints, number}} puntos',
    areaTooLong_other:
      '{{count, number}} contornos con más de {{maxPoints, number}} puntos',
    areaWithInvalidPoint_one:
      '{{count, number}} contorno con puntos que no son latitud y longitud (WGS 84)',
    areaWithInvalidPoint_other:
      '{{count, number}} contornos con puntos que no son latitud y longitud (WGS 84)',
    duplicateArea_one: '{{count, number}} contorno que ya tienes',
    duplicateArea_other: '{{count, number}} contornos que ya tienes',
    depthContour_one: '{{count, number}} isóbata',
    depthContour_other: '{{count, number}} isóbatas',
    damagedPart_one: '{{count, number}} parte dañada del registro',
    damagedPart_other: '{{count, number}} partes dañadas del registro',
    missionCommand_one:
      '{{count, number}} orden de misión que no es un waypoint',
    missionCommand_other:
      '{{count, number}} órdenes de misión que no son waypoints',
    duplicateLaunchSite_one: '{{count, number}} puesto que ya tienes',
    duplicateLaunchSite_other: '{{count, number}} puestos que ya tienes',
  },
  textChanges: {
    spotNameShortened_one:
      '{{count, number}} nombre de punto largo, guardado entero en las notas',
    spotNameShortened_other:
      '{{count, number}} nombres de punto largos, guardados enteros en las notas',
    spotNotesShortened_one:
      '{{count, number}} nota recortada a {{maxNotes}} caracteres',
    spotNotesShortened_other:
      '{{count, number}} notas recortadas a {{maxNotes}} caracteres',
    nameShortened_one:
      '{{count, number}} nombre de ruta o recorrido recortado a {{maxName}} caracteres',
    nameShortened_other:
      '{{count, number}} nombres de ruta o recorrido recortados a {{maxName}} caracteres',
    routeNotesDropped_one:
      '{{count, number}} descripción de ruta, porque las rutas no tienen notas',
    routeNotesDropped_other:
      '{{count, number}} descripciones de ruta, porque las rutas no tienen notas',
    areaSimplified_one: '{{count, number}} contorno, con menos vértices',
    areaSimplified_other: '{{count, number}} contornos, con menos vértices',
  },
  export: {
    title: 'Exportar',
    gpx: 'Puntos y rutas (GPX)',
    csv: 'Lecturas de profundidad (CSV)',
    geojson: 'Curvas de profundidad (GeoJSON)',
    gpxHint: '{{records}} para plóteres y apps de mapas',
    csvHint: '{{records}} para hojas de cálculo y cartografía',
    geojsonHint: 'Las curvas de este lago, para programas de cartografía',
    noSpots: 'No hay puntos ni rutas válidas que exportar',
    noScans: 'No hay ningún sondeo terminado con profundidades que exportar',
    writing: 'Preparando el archivo…',
    unreadableScans_one:
      'Se ha omitido {{count, number}} sondeo porque su archivo está dañado.',
    unreadableScans_other:
      'Se han omitido {{count, number}} sondeos porque sus archivos están dañados.',
    catchesCsv: 'Capturas (CSV)',
    catchesCsvHint: '{{records}} con las posiciones, para hojas de cálculo',
    noCatches: 'No hay capturas que exportar',
  },
  backup: {
    title: 'Copia de seguridad',
    createTitle: 'Hacer una copia de este móvil',
    createMessage:
      'Tu diario solo está en este móvil, no en su copia en la nube. Guarda en un lugar seguro un archivo con todas tus entradas, sondeos y ajustes.',
    share: 'Compartir',
    writing: 'Escribiendo la copia…',
    created: 'Copia creada. Guarda el archivo fuera de este móvil.',
    createdIncomplete: 'La copia no lo contiene todo',
    missingFiles:
      'Faltaban archivos en el móvil, así que la copia solo tiene el nombre y los detalles de {{records}}.',
    restoreTitle: 'Restaurar una copia',
    restoreMessage:
      'Una copia sustituye todos los datos de Leadline de este móvil. Primero se comprueba el archivo y, si está dañado, no cambia nada.',
    restore: 'Elegir una copia',
    checking: 'Comprobando la copia…',
    restoring: 'Restaurando…',
    confirmTitle: '¿Restaurar la copia del {{date}}?',
    confirmContents: 'En la copia: {{records}}.',
    confirmLoss:
      'Se eliminarán los datos actuales: {{records}}. Tus ajustes se sustituyen y los equipos se desconectan.',
    confirmSettings: 'Tus ajustes se sustituyen.',
    settingsOnly: 'solo ajustes',
    confirm: 'Restaurar',
    restored: 'Tu copia se ha restaurado.',
    restoreFailedTitle: 'No se ha cambiado nada',
  },
  deleteAll: {
    title: 'Eliminar todos los datos',
    subtitle: 'Diario, equipos y ajustes de este móvil',
    confirmTitle: '¿Eliminar todos los datos?',
    confirmMessage:
      'Esto elimina para siempre: {{records}}. También se borran los ajustes y las actualizaciones descargadas, y los equipos se desconectan. Solo una copia puede devolverte tu diario.',
    confirmEmptyMessage: 'Esto restablece tus ajustes. Tu diario está vacío.',
    confirm: 'Eliminar todo',
    done: 'Todos los datos eliminados',
  },
  columns: {
    lat: 'latitud',
    lon: 'longitud',
    depth: 'profundidad',
  },
  errors: {
    fileTooLarge:
      'El archivo supera el límite de {{megabytes}}\u00A0MB. Expórtalo en partes más pequeñas.',
    tooManySoundings:
      'El archivo tiene más de {{limit, number}} lecturas de profundidad. Expórtalo en partes más pequeñas.',
    tooManyRecords:
      'El archivo tiene más de {{limit, number}} puntos, rutas y recorridos. Expórtalo en partes más pequeñas.',
    emptyFile: 'El archivo está vacío.',
    notUtf8:
      'El archivo no es texto UTF-8. Guárdalo de nuevo como UTF-8 (en Excel, «CSV UTF-8»).',
    archive:
      'Este archivo comprimido no contiene nada que Leadline lea. Si es una hoja de cálculo, guárdala como CSV.',
    unknownFormat:
      'Leadline no conoce este tipo de archivo. Exporta tus datos como GPX, o como tabla CSV con latitud, longitud y profundidad.',
    missingHeader:
      'La tabla no tiene encabezados de columna. Añade una primera fila como lat,lon,depth.',
    missingColumn:
      'La tabla no tiene columna de {{column}}. Llama a sus columnas lat, lon y depth.',
    duplicateColumn:
      'Las columnas «{{first}}» y «{{second}}» podrían valer las dos. Quita o renombra una.',
    unknownDepthUnit:
      'La unidad de la columna «{{header}}» no está clara. Llámala depth_m o depth_ft.',
    projectedCoordinates:
      'La columna «{{header}}» contiene coordenadas proyectadas. Exporta las posiciones en grados de latitud y longitud (WGS 84).',
    malformedXml:
      'El archivo está dañado o cortado en la línea {{line}}. Expórtalo de nuevo.',
    unclosedQuote:
      'En la línea {{line}} hay unas comillas sin cerrar, o la línea es demasiado larga. Corrígela.',
    mixedDepthSigns:
      'Las profundidades son en parte positivas ({{positiveCount, number}}) y en parte negativas ({{negativeCount, number}}), así que no está claro cuáles están bajo el agua. Quita las demás.',
    nothingFound:
      'El archivo no tiene puntos, rutas ni lecturas de profundidad.',
    nothingUsable: 'No se puede usar nada del archivo. Contiene {{skipped}}.',
    decimalCommas:
      'Desde la línea {{line}} hay más valores que columnas. Si los números llevan coma decimal, guarda el archivo con punto y coma entre las columnas.',
    notDegrees:
      'Desde la línea {{line}}, las posiciones no son grados de latitud y longitud, o están intercambiadas. Expórtalas en WGS 84.',
    backupFile:
      'Es una copia de Leadline. Restáurala desde Copia de seguridad, en Ajustes.',
    nothingToExport: 'No hay nada que exportar en este formato.',
    notBackup:
      'No es una copia de Leadline. Elige un archivo que termine en .leadline.',
    newerBackup:
      'Esta copia es de una versión más reciente de Leadline. Actualiza la app para restaurarla.',
    truncatedBackup:
      'La copia está incompleta. Deja que termine de descargarse o cópiala de nuevo.',
    corruptBackup:
      'La copia está dañada. Prueba con otra o con una más antigua.',
    recording: 'Se está grabando un sondeo. Detén primero la grabación.',
    mission: 'El barco va con autopiloto. Páralo o deja que llegue primero.',
    firmwareUpdate: 'Se está actualizando un equipo. Deja que termine primero.',
    diskFull:
      'El almacenamiento del móvil está lleno. Libera espacio y vuelve a intentarlo.',
    other:
      'No se pudo leer o escribir el archivo. Comprueba el espacio libre del móvil y vuelve a intentarlo.',
    tooManyAreas:
      'El archivo tiene más de {{limit, number}} contornos. Exporta solo tu lago.',
    malformedJson: 'El archivo está dañado o incompleto. Vuelve a exportarlo.',
    tooManyPoints:
      'Las rutas y los contornos del archivo tienen más de {{limit, number}} puntos. Expórtalo en partes más pequeñas.',
    tooDeeplyNested:
      'El archivo tiene demasiadas carpetas o elementos anidados. Expórtalo de nuevo sin ellos.',
    elementTooLarge:
      'Una forma o descripción del archivo es demasiado grande. Simplifícala o elimínala.',
    positiveElevations:
      'La tabla tiene alturas sobre el nivel del mar, no profundidades. Expórtala con una columna de profundidad.',
    tooManyWaters:
      'Los recorridos están en más de {{limit, number}} lagos distintos. Expórtalos en partes más pequeñas.',
    logTooLarge:
      'El archivo supera el límite de {{gigabytes}}\u00A0GB. Expórtalo en partes más pequeñas.',
    archiveTooLarge:
      'Descomprimido supera el límite de {{gigabytes}}\u00A0GB. Descomprímelo e importa los archivos en grupos más pequeños.',
    tooManyFiles:
      'El ZIP contiene más de {{limit, number}} archivos. Descomprímelo e impórtalos en grupos más pequeños.',
    damagedArchive:
      'El archivo comprimido está dañado o incompleto. Descárgalo o cópialo de nuevo.',
    protectedArchive:
      'Este ZIP tiene contraseña, o una compresión que Leadline no puede abrir. Descomprímelo primero.',
    damagedLog:
      'Este registro está dañado y ninguna lectura sirve. Cópialo de nuevo desde el dispositivo.',
    noDownwardBeam:
      'Este registro solo tiene vistas laterales o 3D. Graba con la sonda normal o DownScan.',
    echoesAlone:
      'Son los ecos de Deeper sin sus profundidades. Elige el ZIP entero, o sonar.csv junto con bathymetry.csv.',
    catchLog:
      'Es un diario de capturas para hojas de cálculo. Para pasar tus capturas a otro móvil, usa una copia de seguridad.',
  },
};
