import type {Translation} from '../en';

export const boatCheck: Translation['boatCheck'] = {
  title: 'Contrôle du bateau',
  open: 'Contrôler le bateau',
  verdicts: {
    checking: {
      title: 'Contrôle du bateau…',
      message: 'Leadline lit ses réglages. Cela prend quelques secondes.',
    },
    unreadable: {
      title: 'Réglages illisibles',
      message:
        'D’ici là, le bateau ne peut pas être piloté. Leadline réessaie\u00A0: rapprochez-vous et fermez les autres apps connectées au bateau.',
    },
    disconnected: {
      title: 'Non contrôlé',
      message: 'Leadline contrôle le bateau à chaque connexion.',
    },
    driving: {
      title: 'Pas prêt à naviguer',
      message:
        'Le joystick et les trajets sont bloqués jusqu’à la correction. Stop et Retour fonctionnent toujours.',
    },
    trips: {
      title: 'Pas prêt pour les trajets',
      message:
        'Les trajets sont bloqués jusqu’à la correction, mais pas le joystick, Stop ni Retour.',
    },
    nothing: {
      title: 'Presque prêt',
      message: 'Ce qui reste pourrait encore gâcher une session.',
    },
    rebootPending: {
      title: 'Redémarrage requis',
      message:
        'La correction ne sera terminée qu’après le redémarrage du bateau.',
    },
    passed: {
      title: 'Tout est bon',
      message:
        'Leadline n’a rien trouvé à corriger dans les réglages du bateau.',
    },
  },
  groups: {
    driving: 'Avant de naviguer',
    trips: 'Avant un trajet',
    nothing: 'Recommandé',
  },
  actions: {
    packType: 'Choisir le type',
    packCapacity: 'Saisir la capacité',
    outputs: 'Modifier les sorties',
  },
  needsHardware: 'À vérifier à bord',
  correct_one: 'Corriger {{count}} problème',
  correct_other: 'Corriger {{count}} problèmes',
  rebootHint: 'Le bateau redémarre\u00A0: gardez-le au bord.',
  progress: {
    title: 'Correction du bateau',
    message: 'Laissez-le allumé et restez à proximité.',
    stages: {
      write: 'Modification des réglages',
      reboot: 'Redémarrage du bateau',
      reconnect: 'Attente de la reconnexion',
      verify: 'Vérification du résultat',
    },
  },
  outcomes: {
    corrected: {
      title: 'Corrigé',
      message: 'Le bateau a confirmé ses nouveaux réglages.',
    },
    rebootPostponed: {
      title: 'Le bateau n’a pas redémarré',
      message:
        'Leadline ne le redémarre qu’à l’arrêt, à la base. Ramenez-le et corrigez à nouveau, ou éteignez-le et rallumez-le.',
    },
    refused: {
      title: 'Le bateau n’a pas tout accepté',
      message:
        'Éteignez-le, rallumez-le et réessayez. Si cela échoue, son fabricant a peut-être verrouillé les réglages.',
    },
    interrupted: {
      title: 'La correction a été interrompue',
      message:
        'Le bateau a cessé de répondre, certains réglages sont peut-être inchangés. Rapprochez-vous et corrigez à nouveau.',
    },
    notReconnected: {
      title: 'La correction n’est pas confirmée',
      message: 'Le bateau n’a pas répondu depuis son redémarrage.',
    },
  },
  failsafe: {
    title: 'Si la connexion est coupée',
    hint: 'Aussi si Leadline est fermé ou si la batterie du téléphone est vide.',
    action: 'Le bateau rebrousse chemin, ou à défaut s’arrête',
  },
  joystick: {
    locked: 'À contrôler',
    checking: 'Contrôle…',
    label: 'Le joystick est bloqué. Ouvrir le contrôle du bateau',
  },
  problems: {
    groundStationId: {
      title: 'Le bateau obéit à une autre commande',
      message:
        'Il ignore le joystick de ce téléphone et ne remarquerait pas une coupure de connexion.',
    },
    linkFailsafeOff: {
      title: 'Le bateau pourrait vous échapper',
      message:
        'Si la connexion est coupée, il continue moteurs en marche et vous ne pouvez pas l’arrêter.',
    },
    linkFailsafeSlow: {
      title: 'Le bateau s’arrête trop tard',
      message:
        'Si la connexion est coupée, il avance encore plusieurs secondes avant de réagir.',
    },
    joystickIgnored: {
      title: 'Le joystick serait sans effet',
      message:
        'Le bateau est réglé pour ignorer le pilotage depuis un téléphone.',
    },
    radioFailsafeWithoutReceiver: {
      title: 'Les trajets seraient interrompus',
      message:
        'Le bateau attend une radiocommande et n’en capte aucune. Il interromprait chaque trajet.',
    },
    missionRestarts: {
      title: 'Un trajet en pause repartirait du début',
      message:
        'Après une pause, le bateau retournerait à sa première étape et pourrait larguer deux fois.',
    },
    radioFailsafeOff: {
      title: 'La perte de la radiocommande passe inaperçue',
      message:
        'Si votre radiocommande est hors de portée ou déchargée, le bateau continue.',
    },
    failsafeReturnsStraight: {
      title: 'Il rentrerait à travers les îles',
      message:
        'Si la connexion est coupée, le bateau revient en ligne droite au lieu de suivre son trajet aller.',
    },
    failsafeDoesNotReturn: {
      title: 'Il ne reviendrait pas tout seul',
      message:
        'Si la connexion est coupée, le bateau reste au large au lieu de revenir vers vous par le même chemin.',
    },
    poweredAfterMission: {
      title: 'Les moteurs restent en marche après un trajet',
      message:
        'Les hélices pourraient tourner au-dessus de votre spot, ou pendant que vous sortez le bateau.',
    },
    frameNotBoat: {
      title: 'Il est réglé comme une voiture',
      message:
        'Le pilote auto dirige comme sur terre et ne tient pas compte de la dérive.',
    },
    batteryMonitorOff: {
      title: 'La batterie n’est pas mesurée',
      message:
        'Elle pourrait se vider sur l’eau sans prévenir, le bateau ne fait donc aucun trajet.',
    },
    packTypeUnknown: {
      title: 'Quelle batterie est à bord\u00A0?',
      message:
        'Sans son type, le bateau ne sait pas quand elle est presque vide et qu’il doit rentrer.',
    },
    packCapacityUnknown: {
      title: 'Quelle est la capacité de la batterie\u00A0?',
      message:
        'Le bateau décompte à partir d’une valeur d’usine, le pourcentage peut donc être faux.',
    },
    packCapacityMismatch: {
      title: 'Le pourcentage de batterie est faux',
      message:
        'Le bateau se base sur une autre capacité que celle que vous avez saisie.',
    },
    batteryFailsafeOff: {
      title: 'Une batterie vide le laisserait en panne',
      message:
        'Le bateau ne fait pas demi-tour à temps quand sa batterie faiblit.',
    },
    sounderOff: {
      title: 'Le sondeur n’est pas utilisé',
      message: 'Un sondeur est à bord, mais le pilote auto ne le lit pas.',
    },
    sounderOrientation: {
      title: 'Vous ne verriez aucune profondeur',
      message: 'Le bateau ne sait pas que son sondeur pointe vers le bas.',
    },
    sounderRange: {
      title: 'Les zones profondes manqueraient',
      message:
        'Le bateau rejette les grandes profondeurs, ce qui laisse des trous dans votre carte.',
    },
    sounderSilent: {
      title: 'Le sondeur ne répond pas',
      message:
        'Les moteurs ne peuvent pas être armés sans lui. Mettez le bateau à l’eau et vérifiez l’alimentation et le câble du sondeur.',
    },
    hopperOutputIsMotor: {
      title: 'La trémie {{number}} est sur la mauvaise sortie',
      message:
        'Cette sortie commande un moteur ou le gouvernail. Choisissez celle où la trémie est branchée.',
    },
    hopperOutputInUse: {
      title: 'La trémie {{number}} ne s’ouvrirait pas',
      message:
        'Le bateau réserve sa sortie à un autre usage, l’amorce resterait donc à bord.',
    },
    hopperClosedPosition: {
      title: 'La trémie {{number}} pourrait mal fermer',
      message:
        'Le bateau n’a pas mémorisé votre position fermée, de l’amorce pourrait tomber en route.',
    },
    lightRelayOff: {
      title: 'Les feux resteraient éteints',
      message: 'Leur interrupteur est désactivé dans les réglages du bateau.',
    },
    lightRelayUnavailable: {
      title: 'Les feux sont sur le mauvais relais',
      message:
        'Ce relais n’est pas câblé ou sert à autre chose. Choisissez celui qui commande les feux.',
    },
    rebootPending: {
      title: 'Le bateau doit redémarrer',
      message:
        'Une correction est enregistrée et ne prend effet qu’après un redémarrage.',
    },
    packTypeMissing: {
      title: 'La charge est inconnue',
      message:
        'Le bateau n’indique que la tension. Avec le type de batterie, Leadline sait ce qu’il reste.',
    },
    packTypeMismatch: {
      title: 'Le type de batterie ne correspond pas',
      message:
        'La tension n’est pas celle de la batterie choisie. Avez-vous changé de batterie\u00A0?',
    },
  },
  notice: {
    tripsLocked: '{{problem}}. Trajets bloqués.',
    action: 'Voir',
  },
};
