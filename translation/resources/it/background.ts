import type {Translation} from '../en';

export const background: Translation['background'] = {
  channels: {
    status: 'Connessione e tragitto',
    alerts: 'Avvisi',
  },
  status: {
    connected: 'Collegato',
    lost: 'Connessione persa',
    recording: 'Registrazione · {{minutes}}\u00A0min',
    firmwareUpdate: 'Aggiornamento del firmware',
    transfer: 'Elaborazione dei tuoi dati',
    transferHint: 'Continua anche a schermo bloccato.',
    reconnecting: 'Riconnessione a {{name}}…',
    battery: '{{name}}: batteria {{percentage}}%',
  },
  alertTitles: {
    safety: 'Allarme',
    warning: 'Attenzione',
    info: 'Il tuo barchino',
  },
  silence: 'Silenzia',
  restrictions: {
    noLocation:
      'Tieni Leadline sullo schermo. Senza accesso alla posizione, il blocco interrompe la connessione Wi-Fi.',
    noService:
      'Tieni Leadline sullo schermo. Il telefono non gli permette di lavorare in background.',
  },
  allowLocation: 'Consenti posizione',
  suspended:
    'Riapri Leadline. In background perde la connessione e non può avvisarti.',
  offer: {
    title: 'Metti via il telefono',
    message:
      'Con le notifiche, la schermata di blocco mostra perché suona un allarme e ti permette di silenziarlo.',
    stop: 'Durante un tragitto ha anche un pulsante Stop.',
    allow: 'Consenti notifiche',
    decline: 'Non ora',
  },
  settings: {
    title: 'Suoni e allarmi',
    notificationsOff:
      'Le notifiche sono disattivate. Gli allarmi suonano, ma la schermata di blocco non mostra il motivo.',
    optional: 'A tua scelta',
    depthAlarm: 'Allarme profondità',
    depthAlarmHint:
      'Quando l’ecoscandaglio trova acqua bassa, tranne alla base.',
    depthLimit: 'Meno di',
    shallower: 'Meno profondo',
    deeper: 'Più profondo',
    fishAlarm: 'Allarme pesci',
    fishAlarmHint: 'Quando l’ecoscandaglio segna un pesce, tranne alla base.',
    tripSounds: 'Suoni del tragitto',
    tripSoundsHint: 'All’arrivo e allo sgancio della pastura.',
    background: 'A schermo bloccato',
    backgroundHint:
      'Tragitti, registrazioni e allarmi continuano. Dopo {{minutes}} minuti di inattività con il barchino alla base, Leadline si disconnette per risparmiare batteria. Si riconnette quando lo apri.',
    alarms: 'Prova gli allarmi',
    cues: 'Prova i suoni brevi',
    volume: {
      alarm:
        'Tutti i suoni si sentono anche in modalità silenziosa, al volume della sveglia del telefono.',
      media:
        'Tutti i suoni si sentono anche in modalità silenziosa, al volume della musica. Alzalo prima di dormire.',
    },
    play: 'Riproduci: {{name}}',
  },
  sounds: {
    linkLost: 'Connessione persa in tragitto',
    stuck: 'Barchino incagliato',
    failsafe: 'Failsafe o GPS assente',
    lowBattery: 'Batteria scarica',
    shallow: 'Acqua bassa o ostacolo',
    warning: 'Altro avviso',
    arrival: 'Arrivo',
    release: 'Pastura sganciata',
    fish: 'Pesce',
  },
  refused: 'Puoi consentirlo nelle impostazioni del telefono.',
  keepOnScreen: 'Tieni Leadline sullo schermo durante il tragitto.',
  restrictionNote: 'Resta in Leadline durante tragitti e registrazioni.',
  transferPauses:
    'Tieni aperto Leadline; lo schermo resta acceso. Se blocchi il telefono o cambi app, l’operazione si ferma e riprende al tuo ritorno.',
};
