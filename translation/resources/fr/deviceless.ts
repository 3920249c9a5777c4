import type {Translation} from '../en';

export const deviceless: Translation['deviceless'] = {
  title: 'Fonctionne sans appareil',
  import: 'Importer un fichier',
  importHint: 'Bathymétrie depuis des logs de sondeur',
  spots: 'Spots et lancer',
  spotsHint: 'Distance et direction sur la carte',
  catch: 'Noter une prise',
  catchHint: 'Poids, appât et photos',
};
