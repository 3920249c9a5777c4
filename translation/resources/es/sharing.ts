import type {Translation} from '../en';

export const sharing: Translation['sharing'] = {
  title: 'Compartir el lago',
  hint: 'Como imagen, o como archivo para el Leadline de un amigo',
  sharePicture: 'Enviar imagen',
  shareFile: 'Enviar archivo',
  fileTitle: 'Archivo de unos {{size}}\u00A0MB',
  fileHint:
    'Tus zonas permanentes y las profundidades de tus recorridos, sin inicios, paradas ni finales. Se omite un recorrido que gira o termina en un punto no seleccionado, salvo que cubra un área.',
  echoes: 'Incluir los ecos',
  echoesHint: 'Para la reproducción. Unos {{size}}\u00A0MB más.',
  privacyTitle: 'Tus puntos siguen siendo secretos',
  privacyHint:
    'Solo se incluyen los puntos, puestos y rutas que selecciones. Las capturas y las cañas, nunca.',
  kinds: {
    spots: 'Puntos',
    launchSites: 'Puestos',
    routes: 'Rutas',
  },
  selectAll: 'Marcar todo',
  selectNone: 'Desmarcar todo',
  routeNeedsSpots: 'Revelaría lugares secretos. Selecciona primero sus puntos.',
  routeShortened_one: 'Sin {{count}} waypoint en un lugar secreto',
  routeShortened_other: 'Sin {{count}} waypoints en lugares secretos',
  emptyTitle: 'Aún no hay nada que compartir',
  emptyMessage: 'Primero graba aquí un sondeo o guarda un punto.',
  failedTitle: 'Ahora no se puede compartir',
  picture: {
    preview: 'Vista previa de la imagen del mapa',
    legend: 'Profundidad en {{unit}}',
    summary: '{{area}} de sondeo · hasta {{depth}} de profundidad',
  },
  importNote:
    'Las profundidades se ajustan a tu nivel del agua en cuanto se solapan con tus sondeos.',
  shorelineOmitted:
    'Se ha omitido la orilla compartida porque tus sondeos llegan más allá.',
  errors: {
    newer:
      'Este archivo es de una versión más reciente de Leadline. Actualiza la app para importarlo.',
    truncated:
      'Este archivo compartido está incompleto. Descárgalo de nuevo o pide otra copia.',
    corrupt: 'Este archivo compartido está dañado. Pide otra copia.',
    notAlone:
      'Uno de estos archivos es un lago compartido. Impórtalo por separado.',
    notBackup:
      'Es un lago compartido, no una copia de seguridad. Impórtalo desde Ajustes.',
    tooLarge:
      'Un archivo admite hasta 4\u00A0GB, 200 zonas y 20.000 entradas. Quita los ecos o comparte menos.',
    empty: 'El archivo estaría vacío. Selecciona primero un punto o un puesto.',
  },
};
