import type {Translation} from '../en';

export const firmware: Translation['firmware'] = {
  title: 'Aggiornamento firmware',
  checking: 'Ricerca di aggiornamenti…',
  upToDateTitle: 'Aggiornato',
  upToDateMessage: '{{name}} ha il firmware più recente, {{version}}.',
  availableTitle: 'Aggiornamento per {{name}}',
  installedVersion: 'Installata',
  availableVersion: 'Disponibile',
  notes: 'Novità',
  size: '{{size}}\u00A0MB',
  toDownload: 'Download',
  downloaded: 'Scaricato',
  install: 'Installa',
  installHint:
    'Batteria minima: {{percentage}}%. Porta il dispositivo a riva e tieni Leadline aperto.',
  download: 'Scarica per dopo',
  downloadHint:
    'Il Wi-Fi di un dispositivo non ha Internet. Scarica ora l’aggiornamento, poi collegati per installarlo.',
  downloadingTitle: 'Download di {{version}}',
  installingTitle: 'Installazione di {{version}}',
  progress: 'Avanzamento dell’aggiornamento',
  keepOpen: 'Tieni Leadline aperto e il telefono vicino al dispositivo.',
  stages: {
    download: 'Download e controllo del file',
    transfer: 'Trasferimento al dispositivo',
    verify: 'Riavvio e verifica',
  },
  installedTitle: 'Aggiornamento installato',
  installedMessage: '{{name}} ora ha il firmware {{version}}.',
  back: 'Torna al dispositivo',
  percentage: '{{value}}%',
  keepUpdating: 'Continua',
  stop: {
    title: 'Interrompere l’aggiornamento?',
    message:
      'Il dispositivo mantiene il firmware attuale. Puoi ricominciare più tardi.',
    confirm: 'Interrompi',
  },
  leave: {
    title: 'Uscire prima della verifica?',
    message:
      'Il dispositivo finisce da solo. Lascialo acceso e poi controlla la versione del firmware.',
    confirm: 'Esci',
  },
  failures: {
    notConnected: {
      title: 'Non collegato',
      message: 'Collega il dispositivo per installare l’aggiornamento.',
    },
    recording: {
      title: 'Dispositivo occupato',
      message: 'Ferma la registrazione prima di installare l’aggiornamento.',
    },
    autopilot: {
      title: 'Dispositivo occupato',
      message:
        'Ferma l’autopilota e fai rientrare il barchino prima di installare.',
    },
    batteryUnknown: {
      title: 'Livello batteria sconosciuto',
      message:
        'Il dispositivo non ha comunicato il livello della batteria. Minimo per aggiornare: {{percentage}}%.',
    },
    lowBattery: {
      title: 'Batteria troppo scarica',
      message:
        'Ricarica il dispositivo (minimo {{percentage}}%), poi installa.',
    },
    noUpdateAddress: {
      title: 'Aggiornamenti non disponibili',
      message:
        'Questa versione di Leadline non ha un server di aggiornamento. Chiedi il nuovo firmware al produttore.',
    },
    offline: {
      title: 'Internet assente',
      message:
        'Vai online e riprova. Se il telefono è sul Wi-Fi del dispositivo, esci, scarica l’aggiornamento e ricollegati per installarlo.',
    },
    serverError: {
      title: 'Il server di aggiornamento ha un problema',
      message: 'Sul dispositivo non è cambiato nulla. Riprova più tardi.',
    },
    invalidRecord: {
      title: 'Aggiornamento rifiutato',
      message:
        'Il server non ha offerto un aggiornamento valido per questo modello. Al dispositivo non è stato inviato nulla.',
    },
    imageTooLarge: {
      title: 'Aggiornamento rifiutato',
      message:
        'L’aggiornamento supera il limite di {{maxSize}}\u00A0MB di Leadline. Al dispositivo non è stato inviato nulla.',
    },
    downloadStalled: {
      title: 'Il download si è fermato',
      message: 'Cerca un segnale migliore e riprova.',
    },
    hashMismatch: {
      title: 'Il file di aggiornamento è danneggiato',
      message:
        'Non corrisponde al checksum del produttore, quindi al dispositivo non è stato inviato nulla. Riprova per scaricarlo di nuovo.',
    },
    storageError: {
      title: 'Impossibile salvare l’aggiornamento',
      message: 'Libera spazio sul telefono e riprova.',
    },
    deviceBusy: {
      title: 'Dispositivo occupato',
      message: 'Lascialo finire, poi riprova.',
    },
    transferFailed: {
      title: 'Aggiornamento non completato',
      message:
        'Aggiornamento non riuscito – il dispositivo mantiene il firmware precedente. Riprova.',
    },
    unconfirmed: {
      title: 'Il dispositivo non si è ricollegato',
      message:
        'Ha ricevuto l’aggiornamento ma non si è ricollegato. Lascialo acceso, collegalo di nuovo e controlla la versione del firmware.',
    },
    serverUnreachable: {
      title: 'Il server degli aggiornamenti non risponde',
      message:
        'Se il telefono è sul Wi-Fi di un dispositivo, esci, scarica l’aggiornamento e ricollegati per installarlo. Altrimenti riprova più tardi.',
    },
    commitUnanswered: {
      title: 'Connessione persa all’ultimo passaggio',
      message:
        'Il dispositivo potrebbe avere ancora il firmware precedente. Lascialo acceso, collegalo di nuovo e controlla la versione del firmware.',
    },
  },
  noReleaseTitle: 'Nessun aggiornamento disponibile',
  noReleaseMessage:
    'Il server degli aggiornamenti non ha firmware per {{name}}. Resta la versione {{version}}.',
};
