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
      'Il barchino comunica solo la tensione, ma l’autopilota richiede una percentuale. Su ArduPilot, monta un sensore di corrente e imposta BATT_MONITOR e BATT_CAPACITY.',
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
      'Lo stop non ha ancora raggiunto il barchino. Partirà appena torna la connessione.',
    dismiss: 'Nascondi',
    dismissTitle: 'Nascondere la barra dell’autopilota?',
    dismissMessage:
      'Questo non ferma il barchino. Se è ancora in viaggio quando ti ricolleghi, la barra ricompare.',
  },
  outcomes: {
    arrived: 'Il barchino è arrivato.',
    arrivedAt: 'Il barchino ha raggiunto {{name}}.',
    returned: 'Il barchino è rientrato.',
    surveyed: 'Rilievo completato.',
    stopped: 'Autopilota fermato.',
    interrupted:
      'L’autopilota è spento e il tragitto non è finito. Controlla dov’è il barchino.',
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
    title: 'La base è cambiata?',
    message:
      'Il barchino è a {{distance}} dalla base. Se hai cambiato postazione, imposta la base dove si trova ora.',
    move: 'Imposta la base qui',
    keep: 'Mantieni la base',
  },
};
