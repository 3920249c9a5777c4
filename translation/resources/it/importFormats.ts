import type {Translation} from '../en';

export const importFormats: Translation['importFormats'] = {
  fileCount: '{{fileCount, number}} file',
  echoes:
    'Gli echi sono inclusi, per la riproduzione e la durezza del fondale.',
  unmapped:
    'Una registrazione senza GPS o senza profondità si può riprodurre, ma non è sulla mappa.',
  foreign: {
    garminFit:
      'Sembra un file FIT di Garmin, che Leadline non legge. Aprilo in Garmin Connect o BaseCamp ed esportalo come GPX.',
    garminAdm:
      'Sembra un file ADM di Garmin, che Leadline non legge. Sul plotter apri i dati utente, imposta il tipo di file su GPX e salva sulla scheda.',
    garminRsd:
      'Sembra un file RSD di Garmin, che Leadline non legge. Sul plotter apri i dati utente, imposta il tipo di file su GPX e salva sulla scheda. Le tracce di quel file contengono le profondità.',
    garminQdc:
      'Sembra un file QDC di Garmin Quickdraw, che Leadline non legge. Sul plotter apri i dati utente, imposta il tipo di file su GPX e salva sulla scheda. Le tracce di quel file contengono le profondità.',
    humminbirdHwr:
      'Sembra un file HWR di Humminbird, che Leadline non legge. Esporta i dati di navigazione sulla scheda, aprili in HumminbirdPC e salvali come GPX.',
    humminbirdDat:
      'Sembra un file DAT/SON di Humminbird, che Leadline non legge. Esporta i dati di navigazione sulla scheda, aprili in HumminbirdPC e salvali come GPX. Le tracce di quel file contengono le profondità.',
    lowranceUsr:
      'Sembra un file USR di Lowrance, che Leadline non legge. Sul plotter esporta di nuovo waypoint, rotte e tracce in formato GPX.',
    lowranceSlg:
      'Sembra un file SLG di Lowrance, che Leadline non legge. Registra in SL2 o SL3, oppure esporta le tracce dal plotter come GPX.',
  },
  transducerOffset:
    'Le profondità includono l’immersione del trasduttore ({{offset}}).',
};
