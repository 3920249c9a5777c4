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
      'Il barchino comunica solo la tensione. Scegli il tipo di batteria nel controllo del barchino.',
    lowBattery: 'Il barchino deve avere più del 20% di batteria.',
    notArmed: 'I motori non sono armati.',
    noHome: 'Prima imposta la base.',
    atHome: 'Il barchino è già alla base.',
    noSonar: 'Per un rilievo serve un ecoscandaglio collegato.',
    unsafeSettings:
      'Le impostazioni del barchino non sono sicure per un tragitto. Correggile nel controllo del barchino.',
    homeUnconfirmed: 'Prima indica se la base è cambiata.',
    offPath:
      'Il barchino ha lasciato il percorso e non può riprendere in sicurezza. Tocca Stop e avvia un nuovo tragitto.',
    outOfRange: 'La batteria non basterebbe per rientrare da questo tragitto.',
    noValidPlan: 'Il percorso è appena cambiato. Controllalo e riprova.',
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
    goingOut: 'In viaggio',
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
      'Il barchino non ha confermato Stop. Il comando sarà inviato alla riconnessione.',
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
      'Il barchino non ha confermato Stop. Ricollegalo per inviare il comando.',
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
    bait: 'Sgancia la pastura all’arrivo',
    returnAfter: 'Poi rientra',
    confirm: 'Invia',
    here: 'Invia qui',
  },
  hoppers: {
    single: 'Pastura',
    left: 'Vasca SX',
    right: 'Vasca DX',
    numbered: 'Vasca {{number}}',
    none: 'Nessuna',
    both: 'Entrambe',
    all: 'Tutte',
  },
  return: {
    action: 'Rientra',
    accessibilityLabel: 'Rientra alla base',
    title: 'Controlla la via del ritorno',
    gaps: 'Una parte dell’andata non è stata registrata, quindi il barchino la farà in linea retta.',
    simplified:
      'L’andata ha più curve di quante il barchino possa memorizzarne, quindi ne taglierà alcune.',
    confirm: 'Rientra così',
    obstructed:
      'La mappa non mostra vie libere verso la base. Questo ripercorre l’andata: controllalo prima.',
    unchecked:
      'Il barchino ripercorre l’andata e può attraversare una zona vietata o una lenza. Controlla prima.',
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
  refusals: {
    invalidRoute: 'Una rotta deve avere da 2 a 20 waypoint.',
    tooFar:
      'Sono più di {{distance}} in un solo tratto. Controlla che si trovi in questo lago.',
    targetObstructed: 'Il punto segnato è {{where}}.',
    startObstructed:
      'Secondo la mappa, il barchino è {{where}}. Portalo prima in acque libere.',
    homeObstructed: 'La base è {{where}}. Spostala in acque libere.',
    noWay: 'Non c’è un passaggio sicuro. La mappa indica dove è bloccato.',
    tooManyWaypoints:
      'Il percorso ha più svolte di quante il barchino possa memorizzare. Dividilo in tragitti più brevi.',
    tooLong:
      'La batteria non basta per una passata e il rientro. Prima ricaricala.',
    noPasses:
      'Qui il barchino non può raggiungere alcuna passata. Segna più acqua libera.',
    invalidOutline:
      'Il contorno si incrocia o è troppo piccolo. Segna i vertici in ordine.',
    missingHopper:
      'Il waypoint segnato apre una vasca che questo barchino non ha.',
    chartUnavailable:
      'Impossibile leggere la mappa di questo lago, quindi il percorso non può essere verificato.',
  },
  obstacles: {
    shoreline: 'sulla terraferma',
    island: 'sulla terraferma',
    exclusionZone: 'in una zona vietata',
    exclusionLine: 'su una lenza',
    shallow: 'in acqua troppo bassa per il barchino',
  },
  approach: {
    title: 'Punto d’ingresso',
    hint: 'Per arrivare da un lato, trascina l’anello sul percorso o tocca la mappa.',
    set: 'Entra da qui',
    remove: 'Rimuovi il punto d’ingresso',
  },
  preview: {
    open: 'Vedi tragitto',
    planning: 'Ricerca del percorso…',
    lengths: '{{out}} andata, {{back}} ritorno',
    options: 'Opzioni del tragitto',
    comeBack: 'Rientro',
    speed: 'Velocità',
    ownSpeed: 'Normale',
    time: 'Durata',
    minutes: '≈\u00A0{{minutes}}\u00A0min',
    leastDepth: 'Prof. minima',
    battery: 'Batteria, con rientro',
    unsurveyed:
      '{{distance}} senza rilievo (tratteggio). Controlla che sia libero.',
    suspect:
      '{{distance}} senza rilievo (tratteggio); le profondità vicine indicano terra o una secca.',
    coverage:
      'Le passate coprono il {{percentage}}% dell’area. Il barchino evita il resto.',
    deferred_one:
      'Troppo lungo per un tragitto: {{count}} passata seguirà dopo.',
    deferred_other:
      'Troppo lungo per un tragitto: {{count}} passate seguiranno dopo.',
    refusalMarker: 'Dove il tragitto è bloccato',
  },
  arming: {
    title: 'Armare i motori?',
    message:
      'Il barchino potrà partire subito. Tieni mani e lenza lontane dalle eliche.',
    confirm: 'Arma e parti',
  },
};
