import type {Translation} from '../en';

export const deviceless: Translation['deviceless'] = {
  title: 'Geht auch ohne Gerät',
  import: 'Datei importieren',
  importHint: 'Tiefenkarten aus Echolot-Aufzeichnungen',
  spots: 'Spots und Werfen',
  spotsHint: 'Entfernung und Peilung auf der Karte',
  catch: 'Fang eintragen',
  catchHint: 'Gewicht, Köder und Fotos',
};
