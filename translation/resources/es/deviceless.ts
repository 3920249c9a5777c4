import type {Translation} from '../en';

export const deviceless: Translation['deviceless'] = {
  title: 'Funciona sin equipos',
  import: 'Importar un archivo',
  importHint: 'Mapas de profundidad desde registros de sonda',
  spots: 'Puntos y lance',
  spotsHint: 'Distancia y rumbo en el mapa',
  catch: 'Anotar una captura',
  catchHint: 'Peso, cebo y fotos',
};
