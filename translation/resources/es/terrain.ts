import type {Translation} from '../en';

export const terrain: Translation['terrain'] = {
  title: 'Vista 3D',
  loading: 'Dibujando la vista 3D…',
  hint: 'Toca el fondo para ver su profundidad',
  partial: 'No se muestran los sondeos muy lejanos',
  land: 'Tierra firme',
  reset: 'Ver todo el fondo',
  readCentre: 'Ver la profundidad en el centro',
  panMode: 'Mover en vez de girar',
  orbit: {
    left: 'Girar en sentido horario',
    right: 'Girar en sentido antihorario',
    up: 'Ver más de lado',
    down: 'Ver más desde arriba',
  },
  pan: {
    left: 'Ir a la izquierda',
    right: 'Ir a la derecha',
    up: 'Avanzar',
    down: 'Retroceder',
  },
  exaggeration: {
    less: 'Exagerar menos el relieve',
    more: 'Exagerar más el relieve',
    value: 'El relieve está multiplicado por {{factor}}',
  },
  empty: {
    title: 'No hay profundidades',
    message:
      'Graba o importa un sondeo con posiciones GPS para ver el fondo en 3D.',
  },
  failed: {
    title: 'No se pudo dibujar la vista 3D',
    message: 'Tus sondeos no han cambiado.',
  },
  pings: {
    title: 'Ecos grabados aquí',
    show: 'Ver el eco',
    searching: 'Buscando ecos…',
    none: 'Ninguno grabado a menos de {{distance}}',
    distance: 'a {{distance}}',
    unreadable: 'No se pudieron leer todos los sondeos',
  },
  nearestSites: 'Los {{shown}} puestos más cercanos de {{total}}',
};
