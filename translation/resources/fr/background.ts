import type {Translation} from '../en';

export const background: Translation['background'] = {
  channels: {
    status: 'Connexion et trajet',
    alerts: 'Alertes',
  },
  status: {
    connected: 'Connecté',
    lost: 'Connexion perdue',
    recording: 'Enregistrement · {{minutes}}\u00A0min',
    firmwareUpdate: 'Mise à jour du firmware',
    transfer: 'Traitement de vos données',
    transferHint: 'Cela continue écran verrouillé.',
    reconnecting: 'Reconnexion à {{name}}…',
    battery: '{{name}}\u00A0: batterie {{percentage}}\u00A0%',
  },
  alertTitles: {
    safety: 'Alarme',
    warning: 'Avertissement',
    info: 'Votre bateau',
  },
  silence: 'Couper le son',
  restrictions: {
    noLocation:
      'Gardez Leadline à l’écran. Sans accès à la position, le verrouillage coupe la connexion Wi-Fi.',
    noService:
      'Gardez Leadline à l’écran. Votre téléphone l’empêche de fonctionner en arrière-plan.',
  },
  allowLocation: 'Autoriser la position',
  suspended:
    'Rouvrez Leadline. En arrière-plan, il perd la connexion et ne peut pas vous alerter.',
  offer: {
    title: 'Rangez votre téléphone',
    message:
      'Avec les notifications, l’écran verrouillé indique pourquoi une alarme sonne et permet de la couper.',
    stop: 'Pendant un trajet, il affiche aussi un bouton Stop.',
    allow: 'Autoriser les notifications',
    decline: 'Plus tard',
  },
  settings: {
    title: 'Sons et alarmes',
    notificationsOff:
      'Les notifications sont désactivées. Les alarmes sonnent, mais l’écran verrouillé n’en dit pas la cause.',
    optional: 'Au choix',
    depthAlarm: 'Alarme de profondeur',
    depthAlarmHint: 'Quand le sondeur trouve un haut-fond, sauf à la base.',
    depthLimit: 'Moins de',
    shallower: 'Moins profond',
    deeper: 'Plus profond',
    fishAlarm: 'Alarme poisson',
    fishAlarmHint: 'Quand le sondeur repère un poisson, sauf à la base.',
    tripSounds: 'Sons de trajet',
    tripSoundsHint: 'À l’arrivée et au largage de l’amorce.',
    background: 'Écran verrouillé',
    backgroundHint:
      'Trajets, enregistrements et alarmes continuent. Après {{minutes}} minutes d’inactivité, bateau à la base, Leadline se déconnecte pour économiser la batterie. Il se reconnecte à l’ouverture.',
    alarms: 'Tester les alarmes',
    cues: 'Tester les sons brefs',
    volume: {
      alarm:
        'Tous les sons retentissent aussi en mode silencieux, au volume des alarmes du téléphone.',
      media:
        'Tous les sons retentissent aussi en mode silencieux, au volume de la musique. Montez-le avant de dormir.',
    },
    play: 'Écouter\u00A0: {{name}}',
  },
  sounds: {
    linkLost: 'Connexion perdue en route',
    stuck: 'Bateau coincé',
    failsafe: 'Failsafe ou pas de GPS',
    lowBattery: 'Batterie faible',
    shallow: 'Haut-fond ou obstacle',
    warning: 'Autre avertissement',
    arrival: 'Arrivée',
    release: 'Amorce larguée',
    fish: 'Poisson',
  },
  refused: 'Vous pouvez l’autoriser dans les réglages du téléphone.',
  keepOnScreen: 'Gardez Leadline à l’écran pendant le trajet.',
  restrictionNote: 'Trajet ou enregistrement\u00A0: restez dans Leadline.',
  transferPauses:
    'Gardez Leadline ouvert\u00A0; l’écran reste allumé. Si vous verrouillez le téléphone ou changez d’application, l’opération reprend à votre retour.',
};
