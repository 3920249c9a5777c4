import type {Translation} from '../en';

export const common: Translation['common'] = {
  appName: 'Leadline',
  tabs: {
    live: 'Live',
    map: 'Mappa',
    records: 'Diario',
    devices: 'Dispositivi',
    settings: 'Opzioni',
  },
  cancel: 'Annulla',
  close: 'Chiudi',
  done: 'Fine',
  save: 'Salva',
  edit: 'Modifica',
  delete: 'Elimina',
  retry: 'Riprova',
  help: 'Aiuto',
  copied: 'Copiato',
  loading: 'Caricamento…',
  name: 'Nome',
  nameError: 'Inserisci un nome di massimo {{max}} caratteri.',
  openSettings: 'Apri impostazioni',
  saveFailed: 'Impossibile salvare. Libera spazio e riprova.',
  loadFailed: 'Impossibile leggere il tuo diario. Riprova o riavvia Leadline.',
  discardTitle: 'Scartare le modifiche?',
  discardMessage: 'Quello che hai scritto non è stato salvato.',
  discard: 'Scarta',
  locked: 'Bloccato',
  unlockFeature: '{{feature}} bloccato. Attivalo',
  features: {sonar: 'Ecoscandaglio', autopilot: 'Autopilota'},
  wraps: '{{value}}\u00A0giri',
  locating: 'Ricerca della tua posizione…',
  locationErrors: {
    permissionDenied:
      'Per usare la tua posizione, consentila a Leadline nelle impostazioni del telefono.',
    timeout:
      'Il telefono non ha ancora il segnale GPS. Spostati all’aperto e riprova.',
  },
  commandErrors: {
    unsupported: 'Questo dispositivo non può farlo.',
    locked: 'Questa funzione è bloccata. Prima attivala.',
    busy: 'Il dispositivo è occupato. Riprova tra poco.',
    noFix: 'Il barchino non ha ancora il segnale GPS.',
    lowBattery: 'La batteria è troppo scarica. Caricala o sostituiscila.',
    notArmed: 'Prima arma i motori.',
    noRoute: 'Il barchino non ha una rotta da seguire.',
    invalidArgument:
      'Il dispositivo non ha accettato questo valore. Controllalo e riprova.',
    invalidCode: 'Questo codice non è valido per il dispositivo.',
    codeUsed: 'Questo codice è già stato usato.',
    invalidImage: 'Il dispositivo ha rifiutato il file di aggiornamento.',
    other: 'Il dispositivo ha rifiutato. Riprova o riavvialo.',
    timeout: 'Il dispositivo non ha risposto. Avvicinati e riprova.',
    unsafeSettings:
      'Le impostazioni del barchino non sono ancora sicure. Apri il controllo del barchino.',
    hopperUnusable:
      'Questa vasca non può aprirsi. Apri il controllo del barchino.',
    cancelled: 'Fermato prima di partire.',
    disconnected: 'Il dispositivo non è collegato.',
    deviceMessage: 'Il dispositivo ha rifiutato: {{message}}',
  },
  recovery: {
    crashTitle: 'Qualcosa è andato storto',
    crashMessage: 'La guida manuale si è fermata e il tuo diario è al sicuro.',
    reload: 'Ricarica la schermata',
    startTitle: 'Impossibile aprire il tuo diario',
    newerVersion:
      'È stato salvato da una versione più recente di Leadline. Nulla è stato modificato. Aggiorna l’app per aprirlo.',
    startFailed: 'Nulla è stato modificato. Libera spazio e riprova.',
  },
};
