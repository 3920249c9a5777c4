import type {Translation} from '../en';

export const background: Translation['background'] = {
  channels: {
    status: 'Verbinding en vaart',
    alerts: 'Waarschuwingen',
  },
  status: {
    connected: 'Verbonden',
    lost: 'Verbinding weg',
    recording: 'Opname · {{minutes}}\u00A0min',
    firmwareUpdate: 'Firmware wordt bijgewerkt',
    transfer: 'Je gegevens worden verwerkt',
    transferHint: 'Dit gaat door met het scherm vergrendeld.',
    reconnecting: 'Opnieuw verbinden met {{name}}…',
    battery: '{{name}}: accu {{percentage}}%',
  },
  alertTitles: {
    safety: 'Alarm',
    warning: 'Waarschuwing',
    info: 'Je boot',
  },
  silence: 'Dempen',
  restrictions: {
    noLocation:
      'Houd Leadline in beeld. Zonder locatietoegang valt de wifi-verbinding weg als je vergrendelt.',
    noService:
      'Houd Leadline in beeld. Je telefoon laat de app niet op de achtergrond werken.',
  },
  allowLocation: 'Locatie toestaan',
  suspended:
    'Open Leadline weer. Op de achtergrond valt de verbinding weg en krijg je geen waarschuwing.',
  offer: {
    title: 'Stop je telefoon gerust weg',
    message:
      'Met meldingen zie je op het vergrendelscherm waarom een alarm afgaat en kun je het dempen.',
    stop: 'Tijdens een vaart staat er ook een Stop-knop.',
    allow: 'Meldingen toestaan',
    decline: 'Niet nu',
  },
  settings: {
    title: 'Geluiden en alarmen',
    notificationsOff:
      'Meldingen staan uit. Alarmen klinken wel, maar het vergrendelscherm toont niet waarom.',
    optional: 'Naar keuze',
    depthAlarm: 'Dieptealarm',
    depthAlarmHint: 'Als de fishfinder ondiep water meet, behalve bij Home.',
    depthLimit: 'Ondieper dan',
    shallower: 'Ondieper',
    deeper: 'Dieper',
    fishAlarm: 'Visalarm',
    fishAlarmHint: 'Als de fishfinder een vis ziet, behalve bij Home.',
    tripSounds: 'Vaartgeluiden',
    tripSoundsHint: 'Bij aankomst en als het voer is gelost.',
    background: 'Met vergrendeld scherm',
    backgroundHint:
      'Vaarten, opnamen en alarmen gaan door. Na {{minutes}} minuten rust met de boot bij Home verbreekt Leadline de verbinding om de accu te sparen. Bij het openen verbindt de app opnieuw.',
    alarms: 'Alarmen testen',
    cues: 'Korte geluiden testen',
    volume: {
      alarm:
        'Alle geluiden klinken ook op stil, op het wekkervolume van je telefoon.',
      media:
        'Alle geluiden klinken ook op stil, op het muziekvolume. Zet dat hoger voor je gaat slapen.',
    },
    play: 'Afspelen: {{name}}',
  },
  sounds: {
    linkLost: 'Verbinding weg tijdens een vaart',
    stuck: 'Boot zit vast',
    failsafe: 'Failsafe of geen gps',
    lowBattery: 'Accu bijna leeg',
    shallow: 'Ondiepte of obstakel',
    warning: 'Andere waarschuwing',
    arrival: 'Aankomst',
    release: 'Voer gelost',
    fish: 'Vis',
  },
  refused: 'Je kunt dit toestaan in je telefooninstellingen.',
  keepOnScreen: 'Houd Leadline tijdens de vaart in beeld.',
  restrictionNote: 'Blijf in Leadline tijdens vaart en opname.',
  transferPauses:
    'Houd Leadline open; het scherm blijft aan. Vergrendel je de telefoon of wissel je van app, dan pauzeert dit tot je terugkomt.',
};
