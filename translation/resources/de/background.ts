import type {Translation} from '../en';

export const background: Translation['background'] = {
  channels: {
    status: 'Verbindung und Fahrt',
    alerts: 'Warnungen',
  },
  status: {
    connected: 'Verbunden',
    lost: 'Verbindung verloren',
    recording: 'Aufnahme · {{minutes}}\u00A0Min.',
    firmwareUpdate: 'Firmware wird aktualisiert',
    transfer: 'Deine Daten werden verarbeitet',
    transferHint: 'Das läuft auch bei gesperrtem Bildschirm weiter.',
    reconnecting: '{{name}} wird neu verbunden…',
    battery: '{{name}}: Akku {{percentage}}\u00A0%',
  },
  alertTitles: {
    safety: 'Alarm',
    warning: 'Warnung',
    info: 'Dein Boot',
  },
  silence: 'Stummschalten',
  restrictions: {
    noLocation:
      'Lass Leadline im Vordergrund. Ohne Standortzugriff reißt die WLAN-Verbindung beim Sperren ab.',
    noService:
      'Lass Leadline im Vordergrund. Dein Handy lässt es nicht im Hintergrund laufen.',
  },
  allowLocation: 'Standort erlauben',
  suspended:
    'Öffne Leadline wieder. Im Hintergrund verliert es die Verbindung und kann dich nicht warnen.',
  offer: {
    title: 'Steck dein Handy ruhig weg',
    message:
      'Mit Mitteilungen zeigt dein Sperrbildschirm, warum ein Alarm ertönt, und du kannst ihn dort stummschalten.',
    stop: 'Während einer Fahrt gibt es dort auch die Stopp-Taste.',
    allow: 'Mitteilungen erlauben',
    decline: 'Jetzt nicht',
  },
  settings: {
    title: 'Töne und Alarme',
    notificationsOff:
      'Mitteilungen sind aus. Alarme ertönen trotzdem, aber der Sperrbildschirm zeigt nicht, warum.',
    optional: 'Deine Wahl',
    depthAlarm: 'Tiefenalarm',
    depthAlarmHint: 'Wenn das Echolot Flachwasser misst, außer bei Home.',
    depthLimit: 'Flacher als',
    shallower: 'Flacher',
    deeper: 'Tiefer',
    fishAlarm: 'Fischalarm',
    fishAlarmHint: 'Wenn das Echolot einen Fisch anzeigt, außer bei Home.',
    tripSounds: 'Fahrttöne',
    tripSoundsHint: 'Bei der Ankunft und beim Abwurf des Futters.',
    background: 'Bei gesperrtem Bildschirm',
    backgroundHint:
      'Fahrten, Aufnahmen und Alarme laufen weiter. Nach {{minutes}} Minuten Ruhe mit dem Boot bei Home trennt Leadline die Verbindung, um Akku zu sparen. Beim Öffnen verbindet es sich wieder.',
    alarms: 'Alarme testen',
    cues: 'Kurze Töne testen',
    volume: {
      alarm:
        'Alle Töne erklingen auch im Lautlos-Modus, in der Wecker-Lautstärke deines Handys.',
      media:
        'Alle Töne erklingen auch im Lautlos-Modus, in der Musik-Lautstärke deines Handys. Dreh sie vor dem Schlafen auf.',
    },
    play: 'Abspielen: {{name}}',
  },
  sounds: {
    linkLost: 'Verbindung unterwegs verloren',
    stuck: 'Boot steckt fest',
    failsafe: 'Failsafe oder kein GPS',
    lowBattery: 'Akku schwach',
    shallow: 'Flachwasser oder Hindernis',
    warning: 'Andere Warnung',
    arrival: 'Ankunft',
    release: 'Futter abgeworfen',
    fish: 'Fisch',
  },
  refused: 'Du kannst das in den Handy-Einstellungen erlauben.',
  keepOnScreen: 'Lass Leadline bei der Fahrt im Vordergrund.',
  restrictionNote: 'Bei Fahrt und Aufnahme in Leadline bleiben.',
  transferPauses:
    'Lass Leadline geöffnet; der Bildschirm bleibt an. Sperrst du das Handy oder wechselst die App, pausiert der Vorgang, bis du zurückkommst.',
};
