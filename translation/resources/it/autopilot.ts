import type {Translation} from '../en';

export const autopilot: Translation['autopilot'] = {
  go: 'Vai',
  startSurvey: 'Avvia rilievo',
  pause: 'Metti in pausa l’autopilota',
  resume: 'Riprendi l’autopilota',
  stop: 'Stop',
  stopping: 'Arresto…',
  reconnect: 'Ricollega',
  blockers: {
    noBoat: 'Collega prima un barchino.',
    unsupported: 'Questo barchino non ha l’autopilota.',
    locked: 'L’autopilota è bloccato su questo barchino.',
    missionActive: 'L’autopilota è già attivo. Prima fermalo.',
    noFix: 'Il barchino non ha ancora il segnale GPS.',
    batteryUnknown:
      'Il barchino non ha comunicato il livello della batteria. Controlla il sensore della batteria.',
    voltageOnly:
      'Il barchino comunica solo la tensione. Scegli il tipo di batteria nel controllo barchino.',
    lowBattery: 'Il barchino deve avere più del 20% di batteria.',
    notArmed: 'Prima arma i motori in Live.',
    noHome: 'Prima imposta la base.',
    atHome: 'Il barchino è già alla base.',
    noSonar: 'Per un rilievo serve un ecoscandaglio collegato.',
    invalidRoute: 'Una rotta deve avere da 2 a 20 waypoint.',
    tooManyWaypoints: 'Questo barchino non può memorizzare tanti waypoint.',
    tooFar:
      'Sono più di 2\u00A0km in un solo tratto. Controlla che si trovi in questo lago.',
    boatMoved:
      'Nel frattempo il barchino si è spostato. Tocca di nuovo Rientra.',
    unsafeSettings:
      'Le impostazioni del barchino non sono sicure per un tragitto. Correggile nel controllo barchino.',
    homeUnconfirmed: 'Prima indica se la base è cambiata.',
    offPath:
      'Il barchino ha lasciato il percorso e non può riprendere in sicurezza. Tocca Stop e avvia un nuovo tragitto.',
  },
  titles: {
    route: 'Segue {{name}}',
    sendBoat: 'Verso {{name}}',
    comingBack: 'In rientro',
    return: 'Rientro alla base',
    survey: 'Rilievo in corso',
    unknown: 'Autopilota attivo',
    starting: 'Avvio dell’autopilota…',
    checking: 'Controllo del barchino…',
    paused: 'Autopilota in pausa',
    stopping: 'Arresto del barchino…',
    maneuvers: {
      return: 'Il barchino rientra da solo',
      positionHold: 'Il barchino mantiene la posizione con i motori',
      other: 'Il barchino si guida da solo',
    },
  },
  progress: 'Avanzamento dell’autopilota',
  distanceLeft: 'Ancora {{distance}}',
  distanceAndTimeLeft: 'Ancora {{distance}} · {{time}}',
  lost: {
    failsafe: 'Connessione persa – il barchino segue il failsafe',
    noFailsafe: 'Connessione persa – il barchino non ha failsafe e prosegue',
    unknownFailsafe: 'Connessione persa – il barchino potrebbe muoversi ancora',
    lastSeen:
      'Ultima posizione a {{distance}} dalla base, direzione {{bearing}}',
    stopUndelivered:
      'Il barchino non ha confermato lo stop. Partirà appena torna la connessione.',
    dismiss: 'Nascondi',
    dismissTitle: 'Nascondere la barra dell’autopilota?',
    dismissMessage:
      'Questo non ferma il barchino. Se è ancora in viaggio quando ti ricolleghi, la barra ricompare.',
    notConnected: '{{name}} non è collegato e potrebbe muoversi ancora',
    actions: {
      continue: 'Prosegue il suo tragitto.',
      stop: 'È impostato per restare alla deriva a motori spenti.',
      return: 'È impostato per rientrare da solo.',
      positionHold: 'È impostato per mantenere la posizione.',
    },
    stopNeedsLink:
      'Il barchino non ha confermato lo stop. Ricollegalo per inviarlo.',
  },
  outcomes: {
    arrived: 'Il barchino è arrivato.',
    arrivedAt: 'Il barchino ha raggiunto {{name}}.',
    returned: 'Il barchino è rientrato.',
    surveyed: 'Rilievo completato.',
    stopped: 'Autopilota fermato.',
    interrupted:
      'L’autopilota è spento e il barchino non ha segnalato la fine del tragitto. Controlla dov’è.',
    awayFromHome:
      'Il tragitto è finito e il barchino è a {{distance}} dalla base.',
    finished: 'Il tragitto è finito. Controlla dov’è il barchino.',
    stuck: 'Barchino forse incagliato: motori fermati. Prova la retromarcia.',
  },
  overridden: 'Autopilota in pausa. Guidi tu.',
  sendBoat: {
    action: 'Invia barchino',
    title: 'Invia il barchino a {{name}}',
    summary:
      'Il barchino percorre {{distance}} in linea retta. Controlla che la via sia libera.',
    bait: 'Sgancia la pastura all’arrivo',
    noRelease: 'No',
    returnAfter: 'Poi rientra',
    confirm: 'Invia',
  },
  hoppers: {
    single: 'Pastura',
    left: 'Vasca SX',
    right: 'Vasca DX',
    numbered: 'Vasca {{number}}',
  },
  return: {
    action: 'Rientra',
    accessibilityLabel: 'Rientra alla base',
    title: 'Controlla la via del ritorno',
    gaps: 'Una parte dell’andata non è stata registrata, quindi il barchino la farà in linea retta.',
    simplified:
      'L’andata ha più curve di quante il barchino possa memorizzarne, quindi ne taglierà alcune.',
    confirm: 'Rientra da qui ({{distance}})',
  },
  home: {
    message:
      'Il barchino è a {{distance}} dalla base. Hai cambiato postazione?',
    move: 'Imposta la base qui',
    keep: 'Mantieni la base',
    moveToLaunch: 'Base al punto di partenza',
  },
  openBoatCheck: 'Apri il controllo barchino',
  noFix: 'In attesa del GPS',
  releases: {
    released: 'La pastura è stata sganciata.',
    refused:
      'Il barchino ha rifiutato di aprire la vasca: nessuna pastura è stata sganciata.',
    unconfirmed: 'Lo sgancio non è stato confermato. Controlla la vasca.',
    partial: 'Sganci confermati: {{number}} su {{total}}. Controlla le vasche.',
  },
  missedPasses: {
    title: 'Ripeti i passaggi mancanti',
    summary:
      'Il barchino segue questo percorso per {{distance}} e lo registra. Controlla che la via sia libera.',
  },
};
