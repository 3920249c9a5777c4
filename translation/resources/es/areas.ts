import type {Translation} from '../en';

export const areas: Translation['areas'] = {
  title: 'Orillas y zonas prohibidas',
  tool: 'Zonas',
  empty:
    'Marca la orilla, las islas y los sitios que evitar. El autopiloto los rodeará.',
  add: 'Añadir una zona',
  import: 'Desde un archivo',
  importHint: 'KML, KMZ o GeoJSON',
  unsaved: 'Sin guardar: {{name}}',
  crossing: 'Se cruza aquí',
  showCrossing: 'Ver dónde',
  kinds: {
    shoreline: 'Orilla',
    island: 'Isla',
    exclusionZone: 'Zona prohibida',
    exclusionLine: 'Línea',
  },
  kindHints: {
    shoreline: 'Alrededor de toda el agua; lo de fuera es tierra',
    island: 'Tierra dentro del agua',
    exclusionZone: 'Enganches, nenúfares, un muelle o una reserva',
    exclusionLine: 'El sedal de un vecino, una cuerda o un límite',
  },
  corners: {
    count_one: '{{count, number}} vértice',
    count_other: '{{count, number}} vértices',
    selected:
      'Vértice {{number}} de {{total}}. Arrástralo o toca su nuevo sitio.',
    add: 'Añadir',
    addLabel: 'Añadir un vértice en la mira',
    move: 'A la mira',
    previous: 'Vértice anterior',
    next: 'Vértice siguiente',
    insertAfter: 'Añadir un vértice tras el vértice {{number}}',
    remove: 'Quitar este vértice',
  },
  problems: {
    tooFewCorners: 'Toca {{min}} o más vértices en el mapa, en orden.',
    tooManyCorners:
      'Un contorno admite hasta {{max, number}} vértices. Quita algunos.',
    tooSmall: 'Este contorno no encierra nada. Separa sus vértices.',
    selfCrossing: 'El contorno se cruza. Mueve o quita un vértice ahí.',
  },
  trace: {
    walk: 'A pie',
    drive: 'Con el barco',
    openLive: 'Pilotar en Directo',
    finish: 'Terminar',
    progress: 'Trazando · {{distance}}',
    hints: {
      phone: 'Camina por el borde con Leadline en pantalla.',
      boat: 'Lleva el barco por el borde y vuelve aquí para terminar.',
    },
    noFix: {
      phone: 'Esperando una buena señal GPS. No te muevas hasta que llegue.',
      boat: 'El barco no da su posición. Déjalo quieto hasta que llegue.',
    },
    gap: 'Faltó el GPS durante {{distance}}. Revisa ese tramo recto.',
    closingGap:
      'El trazado acabó a {{distance}} del inicio, así que lo cierra una recta.',
  },
  expiry: {
    title: 'Cuánto dura',
    always: 'Siempre',
    halfDay: '12\u00A0h',
    day: '24\u00A0h',
    threeDays: '3\u00A0días',
    until: 'Hasta el {{date}}',
    expired: 'Caducada: el barco la ignora',
  },
  details: {
    title: 'Nombre y tipo',
    name: 'Nombre (opcional)',
    deleteMessage: 'El autopiloto dejará de tenerla en cuenta.',
  },
};
