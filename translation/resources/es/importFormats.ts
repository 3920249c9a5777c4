import type {Translation} from '../en';

export const importFormats: Translation['importFormats'] = {
  fileCount: '{{fileCount, number}} archivos',
  echoes: 'Los ecos se incluyen, para la reproducción y la dureza del fondo.',
  unmapped:
    'Un registro sin GPS o sin profundidades se puede reproducir, pero no sale en el mapa.',
  foreign: {
    garminFit:
      'Parece un archivo FIT de Garmin, que Leadline no lee. Ábrelo en Garmin Connect o BaseCamp y expórtalo como GPX.',
    garminAdm:
      'Parece un archivo ADM de Garmin, que Leadline no lee. En el plóter, abre los datos de usuario, elige el tipo de archivo GPX y guarda en la tarjeta.',
    garminRsd:
      'Parece un archivo RSD de Garmin, que Leadline no lee. En el plóter, abre los datos de usuario, elige el tipo de archivo GPX y guarda en la tarjeta. Los tracks de ese archivo llevan tus profundidades.',
    garminQdc:
      'Parece un archivo QDC de Garmin Quickdraw, que Leadline no lee. En el plóter, abre los datos de usuario, elige el tipo de archivo GPX y guarda en la tarjeta. Los tracks de ese archivo llevan tus profundidades.',
    humminbirdHwr:
      'Parece un archivo HWR de Humminbird, que Leadline no lee. Exporta los datos de navegación a la tarjeta, ábrelos en HumminbirdPC y guárdalos como GPX.',
    humminbirdDat:
      'Parece un archivo DAT/SON de Humminbird, que Leadline no lee. Exporta los datos de navegación a la tarjeta, ábrelos en HumminbirdPC y guárdalos como GPX. Los tracks de ese archivo llevan tus profundidades.',
    lowranceUsr:
      'Parece un archivo USR de Lowrance, que Leadline no lee. En el plóter, exporta de nuevo waypoints, rutas y tracks en formato GPX.',
    lowranceSlg:
      'Parece un archivo SLG de Lowrance, que Leadline no lee. Graba en SL2 o SL3, o exporta tus tracks del plóter como GPX.',
  },
  transducerOffset:
    'Las profundidades incluyen el calado del transductor ({{offset}}).',
};
