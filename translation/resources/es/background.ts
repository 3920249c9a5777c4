import type {Translation} from '../en';

export const background: Translation['background'] = {
  channels: {
    status: 'Conexión y trayecto',
    alerts: 'Avisos',
  },
  status: {
    connected: 'Conectado',
    lost: 'Conexión perdida',
    recording: 'Grabando · {{minutes}}\u00A0min',
    firmwareUpdate: 'Actualizando el firmware',
    transfer: 'Procesando tus datos',
    transferHint: 'Continúa con la pantalla bloqueada.',
    reconnecting: 'Reconectando con {{name}}…',
    battery: '{{name}}: batería {{percentage}}\u00A0%',
  },
  alertTitles: {
    safety: 'Alarma',
    warning: 'Aviso',
    info: 'Tu barco',
  },
  silence: 'Silenciar',
  restrictions: {
    noLocation:
      'Mantén Leadline en pantalla. Sin acceso a la ubicación, bloquear el móvil corta la conexión wifi.',
    noService:
      'Mantén Leadline en pantalla. Tu móvil no le deja funcionar en segundo plano.',
  },
  allowLocation: 'Permitir ubicación',
  suspended:
    'Vuelve a abrir Leadline. En segundo plano pierde la conexión y no puede avisarte.',
  offer: {
    title: 'Guarda el móvil',
    message:
      'Con las notificaciones, la pantalla de bloqueo muestra por qué suena una alarma y te deja silenciarla.',
    stop: 'Durante un trayecto también tiene un botón Parar.',
    allow: 'Permitir notificaciones',
    decline: 'Ahora no',
  },
  settings: {
    title: 'Sonidos y alarmas',
    notificationsOff:
      'Las notificaciones están desactivadas. Las alarmas suenan, pero la pantalla de bloqueo no muestra el motivo.',
    optional: 'A tu elección',
    depthAlarm: 'Alarma de profundidad',
    depthAlarmHint:
      'Cuando la sonda detecta poca profundidad, salvo en la base.',
    depthLimit: 'Menos de',
    shallower: 'Menos profundo',
    deeper: 'Más profundo',
    fishAlarm: 'Alarma de peces',
    fishAlarmHint: 'Cuando la sonda marca un pez, salvo en la base.',
    tripSounds: 'Sonidos del trayecto',
    tripSoundsHint: 'Al llegar y al soltar el cebo.',
    background: 'Con la pantalla bloqueada',
    backgroundHint:
      'Los trayectos, las grabaciones y las alarmas continúan. Tras {{minutes}} minutos sin actividad con el barco en la base, Leadline se desconecta para ahorrar batería. Se reconecta al abrirlo.',
    alarms: 'Probar las alarmas',
    cues: 'Probar los sonidos cortos',
    volume: {
      alarm:
        'Todos suenan también en modo silencio, al volumen de alarma del móvil.',
      media:
        'Todos suenan también en modo silencio, al volumen de la música. Súbelo antes de dormir.',
    },
    play: 'Reproducir: {{name}}',
  },
  sounds: {
    linkLost: 'Conexión perdida en trayecto',
    stuck: 'Barco atascado',
    failsafe: 'Failsafe o sin GPS',
    lowBattery: 'Batería baja',
    shallow: 'Poca profundidad u obstáculo',
    warning: 'Otro aviso',
    arrival: 'Llegada',
    release: 'Cebo soltado',
    fish: 'Pez',
  },
  refused: 'Puedes permitirlo en los ajustes del móvil.',
  keepOnScreen: 'Mantén Leadline en pantalla durante el trayecto.',
  restrictionNote: 'Sigue en Leadline en trayectos y grabaciones.',
  transferPauses:
    'Mantén Leadline abierto; la pantalla sigue encendida. Si bloqueas el móvil o cambias de app, el proceso se pausa y continúa cuando vuelves.',
};
