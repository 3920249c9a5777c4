import type {Translation} from '../en';

export const playback: Translation['playback'] = {
  play: 'Reproducir',
  pause: 'Pausa',
  position: 'Posición de reproducción',
  speed: 'Velocidad de reproducción {{speed}}×',
  speedValue: '{{speed}}×',
  back: 'Retroceder 10 segundos',
  forward: 'Avanzar 10 segundos',
  failedTitle: 'No se puede reproducir este sondeo',
  failures: {
    missing:
      'Su archivo ya no está en este móvil. Restaura una copia para recuperarlo. Tus otros sondeos están intactos.',
    corrupt:
      'Su archivo está dañado. Restaura una copia para recuperarlo. Tus otros sondeos están intactos.',
    newerVersion:
      'Se grabó con una versión más reciente de Leadline. Actualiza la app para reproducirlo.',
    empty: 'No contiene lecturas.',
    unreadable: 'No se pudo leer su archivo. Vuelve a intentarlo.',
  },
};
