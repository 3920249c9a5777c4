import type {Translation} from '../en';

export const deviceless: Translation['deviceless'] = {
  title: 'Werkt zonder apparaat',
  import: 'Bestand importeren',
  importHint: 'Dieptekaarten uit sonarlogs',
  spots: 'Stekken en werpen',
  spotsHint: 'Afstand en richting op de kaart',
  catch: 'Vangst noteren',
  catchHint: 'Gewicht, aas en foto’s',
};
