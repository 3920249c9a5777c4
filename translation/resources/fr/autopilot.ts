import type {Translation} from '../en';

export const autopilot: Translation['autopilot'] = {
  go: 'Lancer',
  startSurvey: 'Lancer le relevé',
  pause: 'Mettre le pilote auto en pause',
  resume: 'Relancer le pilote auto',
  stop: 'Stop',
  stopping: 'Arrêt…',
  reconnect: 'Reconnecter',
  blockers: {
    noBoat: 'Connectez d’abord un bateau.',
    unsupported: 'Ce bateau n’a pas de pilote auto.',
    locked: 'Le pilote auto est verrouillé sur ce bateau.',
    missionActive: 'Le pilote auto est déjà en marche. Arrêtez-le d’abord.',
    noFix: 'Le bateau n’a pas encore de position GPS.',
    batteryUnknown:
      'Le bateau n’a pas indiqué son niveau de batterie. Vérifiez son capteur de batterie.',
    voltageOnly:
      'Le bateau n’indique que la tension. Choisissez son type de batterie dans le contrôle du bateau.',
    lowBattery: 'Le bateau doit avoir plus de 20\u00A0% de batterie.',
    notArmed: 'Les moteurs ne sont pas armés.',
    noHome: 'Définissez d’abord la base.',
    atHome: 'Le bateau est déjà à la base.',
    noSonar: 'Un relevé nécessite un sondeur connecté.',
    unsafeSettings:
      'Les réglages du bateau ne sont pas sûrs pour un trajet. Corrigez-les dans le contrôle du bateau.',
    homeUnconfirmed: 'Indiquez d’abord si la base a changé.',
    offPath:
      'Le bateau a quitté son tracé et ne peut pas reprendre sans risque. Touchez Stop et relancez un trajet.',
    outOfRange:
      'La batterie ne permettrait pas au bateau de revenir de ce trajet.',
    noValidPlan: 'Le tracé vient de changer. Vérifiez-le et réessayez.',
  },
  titles: {
    route: 'Suit {{name}}',
    sendBoat: 'En route vers {{name}}',
    comingBack: 'Sur le retour',
    return: 'Retour à la base',
    survey: 'Relevé en cours',
    unknown: 'Pilote auto en marche',
    starting: 'Démarrage du pilote auto…',
    checking: 'Vérification du bateau…',
    paused: 'Pilote auto en pause',
    stopping: 'Arrêt du bateau…',
    maneuvers: {
      return: 'Le bateau revient de lui-même',
      positionHold: 'Le bateau tient sa position au moteur',
      other: 'Le bateau se dirige seul',
    },
    goingOut: 'En route',
  },
  progress: 'Progression du pilote auto',
  distanceLeft: 'Encore {{distance}}',
  distanceAndTimeLeft: 'Encore {{distance}} · {{time}}',
  lost: {
    failsafe: 'Connexion perdue – le bateau suit son failsafe',
    noFailsafe: 'Connexion perdue – sans failsafe, le bateau continue',
    unknownFailsafe: 'Connexion perdue – le bateau avance peut-être encore',
    lastSeen: 'Dernière position à {{distance}} de la base, azimut {{bearing}}',
    stopUndelivered:
      'Le bateau n’a pas confirmé Stop. L’ordre sera envoyé dès la reconnexion.',
    dismiss: 'Masquer',
    dismissTitle: 'Masquer la barre du pilote auto\u00A0?',
    dismissMessage:
      'Cela n’arrête pas le bateau. S’il navigue encore à la reconnexion, la barre réapparaît.',
    notConnected: '{{name}} n’est pas connecté et avance peut-être encore',
    actions: {
      continue: 'Il poursuit son trajet.',
      stop: 'Il est réglé pour dériver, moteurs coupés.',
      return: 'Il est réglé pour revenir de lui-même.',
      positionHold: 'Il est réglé pour tenir sa position.',
    },
    stopNeedsLink:
      'Le bateau n’a pas confirmé Stop. Reconnectez-le pour envoyer l’ordre.',
  },
  outcomes: {
    arrived: 'Le bateau est arrivé.',
    arrivedAt: 'Le bateau a atteint {{name}}.',
    returned: 'Le bateau est de retour.',
    surveyed: 'Relevé terminé.',
    stopped: 'Pilote auto arrêté.',
    interrupted:
      'Le pilote auto est coupé et le bateau n’a pas signalé la fin du trajet. Vérifiez où il est.',
    awayFromHome:
      'Le trajet est terminé et le bateau est à {{distance}} de la base.',
    finished: 'Le trajet est terminé. Vérifiez où est le bateau.',
    stuck:
      'Bateau peut-être coincé\u00A0: moteurs coupés. Tentez la marche arrière.',
  },
  overridden: 'Pilote auto en pause. Vous avez la barre.',
  sendBoat: {
    action: 'Envoyer le bateau',
    bait: 'Larguer l’amorce à l’arrivée',
    returnAfter: 'Revenir ensuite',
    confirm: 'Envoyer',
    here: 'Envoyer ici',
  },
  hoppers: {
    single: 'Amorce',
    left: 'Trémie G',
    right: 'Trémie D',
    numbered: 'Trémie {{number}}',
    none: 'Aucune',
    both: 'Les deux',
    all: 'Toutes',
  },
  return: {
    action: 'Retour',
    accessibilityLabel: 'Retour à la base',
    title: 'Vérifiez le trajet de retour',
    gaps: 'Une partie de l’aller n’a pas été enregistrée\u00A0: le bateau la franchira en ligne droite.',
    simplified:
      'L’aller compte plus de virages que le bateau ne peut en mémoriser\u00A0: il en coupera certains.',
    confirm: 'Revenir par là',
    obstructed:
      'La carte ne montre aucune voie libre vers la base. Ce tracé reprend l’aller\u00A0: vérifiez-le d’abord.',
    unchecked:
      'Le bateau refait le trajet aller et peut traverser une zone interdite ou une ligne. Vérifiez d’abord.',
  },
  home: {
    message:
      'Le bateau est à {{distance}} de la base. Avez-vous changé de poste\u00A0?',
    move: 'Placer la base ici',
    keep: 'Garder la base',
    moveToLaunch: 'Base au point de départ',
  },
  openBoatCheck: 'Ouvrir le contrôle du bateau',
  noFix: 'En attente du GPS',
  releases: {
    released: 'L’amorce a été larguée.',
    refused:
      'Le bateau a refusé d’ouvrir la trémie\u00A0: aucune amorce n’a été larguée.',
    unconfirmed: 'Le largage n’a pas été confirmé. Vérifiez la trémie.',
    partial:
      'Largages confirmés\u00A0: {{number}} sur {{total}}. Vérifiez les trémies.',
  },
  refusals: {
    invalidRoute: 'Un parcours doit compter de 2 à 20 étapes.',
    tooFar:
      'Cela fait plus de {{distance}} d’une traite. Vérifiez que c’est bien sur ce plan d’eau.',
    targetObstructed: 'Le point marqué est {{where}}.',
    startObstructed:
      'D’après la carte, le bateau est {{where}}. Menez-le d’abord en eau libre.',
    homeObstructed: 'La base est {{where}}. Déplacez-la en eau libre.',
    noWay: 'Il n’y a aucun passage sûr. La carte indique où il est bloqué.',
    tooManyWaypoints:
      'Le tracé a plus de virages que le bateau ne peut en stocker. Faites des trajets plus courts.',
    tooLong:
      'La batterie est trop faible pour un passage et le retour. Rechargez-la.',
    noPasses:
      'Le bateau ne peut atteindre aucun passage ici. Marquez davantage d’eau libre.',
    invalidOutline:
      'Le contour se croise ou est trop petit. Marquez les angles dans l’ordre.',
    missingHopper: 'L’étape marquée ouvre une trémie que ce bateau n’a pas.',
    chartUnavailable:
      'La carte de ce plan d’eau est illisible\u00A0: le trajet ne peut pas être vérifié.',
  },
  obstacles: {
    shoreline: 'sur la terre ferme',
    island: 'sur la terre ferme',
    exclusionZone: 'dans une zone interdite',
    exclusionLine: 'sur une ligne',
    shallow: 'dans une eau trop peu profonde pour le bateau',
  },
  approach: {
    title: 'Point d’approche',
    hint: 'Pour arriver par un côté, faites glisser l’anneau du tracé ou touchez la carte.',
    set: 'Approcher par ici',
    remove: 'Retirer le point d’approche',
  },
  preview: {
    open: 'Voir le trajet',
    planning: 'Recherche d’un tracé…',
    lengths: '{{out}} aller, {{back}} retour',
    options: 'Options du trajet',
    comeBack: 'Retour',
    speed: 'Vitesse',
    ownSpeed: 'Normale',
    time: 'Durée',
    minutes: '≈\u00A0{{minutes}}\u00A0min',
    leastDepth: 'Prof. min.',
    battery: 'Batterie, avec retour',
    unsurveyed:
      '{{distance}} sans relevé (tirets). Vérifiez que la voie est libre.',
    suspect:
      '{{distance}} sans relevé (tirets)\u00A0; les profondeurs voisines suggèrent la terre ou un haut-fond.',
    coverage:
      'Les passages couvrent {{percentage}}\u00A0% de la zone. Le bateau évite le reste.',
    deferred_one: 'Trop long pour un trajet\u00A0: {{count}} passage suivra.',
    deferred_other:
      'Trop long pour un trajet\u00A0: {{count}} passages suivront.',
    refusalMarker: 'Là où le trajet est bloqué',
  },
  arming: {
    title: 'Armer les moteurs\u00A0?',
    message:
      'Le bateau peut alors partir aussitôt. Éloignez mains et ligne des hélices.',
    confirm: 'Armer et partir',
  },
};
