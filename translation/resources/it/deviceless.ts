import type {Translation} from '../en';

export const deviceless: Translation['deviceless'] = {
  title: 'Funziona senza dispositivo',
  import: 'Importa un file',
  importHint: 'Mappe di profondità dai log del sonar',
  spots: 'Spot e lancio',
  spotsHint: 'Distanza e direzione sulla mappa',
  catch: 'Registra una cattura',
  catchHint: 'Peso, esca e foto',
};
