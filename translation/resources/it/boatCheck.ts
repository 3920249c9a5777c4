import type {Translation} from '../en';

export const boatCheck: Translation['boatCheck'] = {
  title: 'Controllo del barchino',
  open: 'Controlla il barchino',
  verdicts: {
    checking: {
      title: 'Controllo in corso…',
      message:
        'Leadline sta leggendo le sue impostazioni. Ci vuole qualche secondo.',
    },
    unreadable: {
      title: 'Impostazioni non leggibili',
      message:
        'Fino ad allora il barchino non si può guidare. Leadline continua a provare: avvicinati e chiudi le altre app collegate al barchino.',
    },
    disconnected: {
      title: 'Non controllato',
      message: 'Leadline controlla il barchino a ogni connessione.',
    },
    driving: {
      title: 'Non pronto a navigare',
      message:
        'Joystick e tragitti sono bloccati fino alla correzione. Stop e Rientra funzionano sempre.',
    },
    trips: {
      title: 'Non pronto per i tragitti',
      message:
        'I tragitti sono bloccati fino alla correzione. Joystick, Stop e Rientra no.',
    },
    nothing: {
      title: 'Quasi pronto',
      message: 'Ciò che resta può ancora rovinarti la pescata.',
    },
    rebootPending: {
      title: 'Serve un riavvio',
      message: 'La correzione è completa solo dopo il riavvio del barchino.',
    },
    passed: {
      title: 'Tutto a posto',
      message:
        'Leadline non ha trovato nulla da correggere nelle impostazioni.',
    },
  },
  groups: {
    driving: 'Prima di navigare',
    trips: 'Prima di un tragitto',
    nothing: 'Consigliato',
  },
  actions: {
    packType: 'Scegli il tipo',
    packCapacity: 'Inserisci la capacità',
    outputs: 'Cambia uscite',
  },
  needsHardware: 'Da verificare a bordo',
  correct_one: 'Correggi {{count}} problema',
  correct_other: 'Correggi {{count}} problemi',
  rebootHint: 'Il barchino si riavvia: tienilo a riva.',
  progress: {
    title: 'Correzione del barchino',
    message: 'Lascialo acceso e resta vicino.',
    stages: {
      write: 'Modifica delle impostazioni',
      reboot: 'Riavvio del barchino',
      reconnect: 'Attesa della riconnessione',
      verify: 'Verifica del risultato',
    },
  },
  outcomes: {
    corrected: {
      title: 'Corretto',
      message: 'Il barchino ha confermato le nuove impostazioni.',
    },
    rebootPostponed: {
      title: 'Il barchino non si è riavviato',
      message:
        'Leadline lo riavvia solo da fermo, alla base. Riportalo a riva e correggi di nuovo, oppure spegnilo e riaccendilo.',
    },
    refused: {
      title: 'Il barchino non ha accettato tutto',
      message:
        'Spegnilo, riaccendilo e riprova. Se non basta, il produttore potrebbe aver bloccato le impostazioni.',
    },
    interrupted: {
      title: 'La correzione è stata interrotta',
      message:
        'Il barchino ha smesso di rispondere e alcune impostazioni potrebbero essere invariate. Avvicinati e correggi di nuovo.',
    },
    notReconnected: {
      title: 'La correzione non è confermata',
      message: 'Il barchino non ha risposto dopo il riavvio.',
    },
  },
  failsafe: {
    title: 'Se la connessione cade',
    hint: 'Anche se Leadline viene chiuso o il telefono si scarica.',
    action: 'Il barchino torna sui suoi passi, o altrimenti si ferma',
  },
  joystick: {
    locked: 'Da controllare',
    checking: 'Controllo…',
    label: 'Il joystick è bloccato. Apri il controllo del barchino',
  },
  problems: {
    groundStationId: {
      title: 'Il barchino obbedisce a un altro controller',
      message:
        'Ignora il joystick di questo telefono e non si accorgerebbe se la connessione cadesse.',
    },
    linkFailsafeOff: {
      title: 'Il barchino potrebbe scappare',
      message:
        'Se la connessione cade, prosegue a motori accesi e non puoi fermarlo.',
    },
    linkFailsafeSlow: {
      title: 'Il barchino si ferma troppo tardi',
      message:
        'Se la connessione cade, prosegue per diversi secondi prima di reagire.',
    },
    joystickIgnored: {
      title: 'Il joystick non avrebbe effetto',
      message: 'Il barchino è impostato per ignorare i comandi da un telefono.',
    },
    radioFailsafeWithoutReceiver: {
      title: 'I tragitti verrebbero interrotti',
      message:
        'Il barchino si aspetta un radiocomando e non ne riceve, quindi interromperebbe ogni tragitto.',
    },
    missionRestarts: {
      title: 'Un tragitto in pausa ripartirebbe da capo',
      message:
        'Dopo una pausa il barchino tornerebbe al primo waypoint e potrebbe sganciare due volte.',
    },
    radioFailsafeOff: {
      title: 'La perdita del radiocomando passa inosservata',
      message:
        'Se il radiocomando è fuori portata o scarico, il barchino prosegue.',
    },
    failsafeReturnsStraight: {
      title: 'Rientrerebbe attraverso le isole',
      message:
        'Se la connessione cade, il barchino torna in linea retta anziché per la via dell’andata.',
    },
    failsafeDoesNotReturn: {
      title: 'Non tornerebbe da solo',
      message:
        'Se la connessione cade, il barchino resta al largo anziché tornare da te per la stessa via.',
    },
    poweredAfterMission: {
      title: 'I motori restano accesi dopo un tragitto',
      message:
        'Le eliche potrebbero girare sopra il tuo spot o mentre sollevi il barchino.',
    },
    frameNotBoat: {
      title: 'È impostato come un’auto',
      message:
        'L’autopilota guida come a terra e non tiene conto della deriva.',
    },
    batteryMonitorOff: {
      title: 'La batteria non viene misurata',
      message:
        'Potrebbe scaricarsi in acqua senza preavviso, quindi il barchino non fa tragitti.',
    },
    packTypeUnknown: {
      title: 'Quale batteria c’è a bordo?',
      message:
        'Senza il tipo, il barchino non sa quando è quasi scarica e deve rientrare.',
    },
    packCapacityUnknown: {
      title: 'Che capacità ha la batteria?',
      message:
        'Il barchino conta da un valore di fabbrica, quindi la percentuale può essere sbagliata.',
    },
    packCapacityMismatch: {
      title: 'La percentuale della batteria è sbagliata',
      message:
        'Il barchino conta con una capacità diversa da quella che hai inserito.',
    },
    batteryFailsafeOff: {
      title: 'Con la batteria scarica resterebbe al largo',
      message:
        'Il barchino non torna da solo in tempo quando la batteria si scarica.',
    },
    sounderOff: {
      title: 'L’ecoscandaglio non viene usato',
      message: 'C’è un ecoscandaglio a bordo, ma l’autopilota non lo legge.',
    },
    sounderOrientation: {
      title: 'Non vedresti la profondità',
      message:
        'Il barchino non sa che il suo ecoscandaglio punta verso il basso.',
    },
    sounderRange: {
      title: 'L’acqua profonda andrebbe persa',
      message:
        'Il barchino scarta le profondità maggiori, lasciando buchi nella tua mappa.',
    },
    sounderSilent: {
      title: 'L’ecoscandaglio non risponde',
      message:
        'Finché non risponde, i motori non si armano. Metti il barchino in acqua e controlla alimentazione e cavo.',
    },
    hopperOutputIsMotor: {
      title: 'La vasca {{number}} è sull’uscita sbagliata',
      message:
        'Quell’uscita comanda un motore o il timone. Scegli quella a cui è collegata la vasca.',
    },
    hopperOutputInUse: {
      title: 'La vasca {{number}} non si aprirebbe',
      message:
        'Il barchino riserva la sua uscita ad altro, quindi la pastura resterebbe a bordo.',
    },
    hopperClosedPosition: {
      title: 'La vasca {{number}} potrebbe non chiudersi bene',
      message:
        'Il barchino non ha salvato la posizione di chiusura impostata, quindi può perdere pastura per strada.',
    },
    lightRelayOff: {
      title: 'Le luci resterebbero spente',
      message:
        'Il loro interruttore è disattivato nelle impostazioni del barchino.',
    },
    lightRelayUnavailable: {
      title: 'Le luci sono sul relè sbagliato',
      message:
        'Quel relè non è collegato o serve ad altro. Scegli quello che accende le luci.',
    },
    rebootPending: {
      title: 'Il barchino va riavviato',
      message: 'Una correzione è salvata e ha effetto solo dopo il riavvio.',
    },
    packTypeMissing: {
      title: 'La carica è sconosciuta',
      message:
        'Il barchino comunica solo la tensione. Con il tipo di batteria, Leadline sa quanta carica resta.',
    },
    packTypeMismatch: {
      title: 'Il tipo di batteria non corrisponde',
      message:
        'La tensione non è quella della batteria scelta. Hai cambiato la batteria?',
    },
  },
  notice: {
    tripsLocked: '{{problem}}. Tragitti bloccati.',
    action: 'Controlla',
  },
};
