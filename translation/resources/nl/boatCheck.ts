import type {Translation} from '../en';

export const boatCheck: Translation['boatCheck'] = {
  title: 'Bootcheck',
  open: 'Boot controleren',
  verdicts: {
    checking: {
      title: 'Boot controleren…',
      message: 'Leadline leest de instellingen. Dat duurt een paar seconden.',
    },
    unreadable: {
      title: 'Instellingen niet leesbaar',
      message:
        'Tot die tijd kun je niet varen. Leadline blijft het proberen: ga dichterbij staan en sluit andere apps die met de boot verbonden zijn.',
    },
    disconnected: {
      title: 'Niet gecontroleerd',
      message: 'Leadline controleert de boot bij elke verbinding.',
    },
    driving: {
      title: 'Niet klaar om te varen',
      message:
        'De joystick en vaarten zijn geblokkeerd tot dit is hersteld. Stop en Terug blijven werken.',
    },
    trips: {
      title: 'Niet klaar voor vaarten',
      message:
        'Vaarten zijn geblokkeerd tot dit is hersteld. De joystick, Stop en Terug niet.',
    },
    nothing: {
      title: 'Bijna klaar',
      message: 'Wat nog overblijft, kan je sessie verpesten.',
    },
    rebootPending: {
      title: 'Herstart nodig',
      message: 'De correctie is pas klaar als de boot opnieuw is opgestart.',
    },
    passed: {
      title: 'Alles in orde',
      message: 'Leadline vond niets om te herstellen in de instellingen.',
    },
  },
  groups: {
    driving: 'Voordat je vaart',
    trips: 'Voor een autopilootvaart',
    nothing: 'Aanbevolen',
  },
  actions: {
    packType: 'Accutype kiezen',
    packCapacity: 'Accugrootte invullen',
    outputs: 'Uitgangen wijzigen',
  },
  needsHardware: 'Op de boot nakijken',
  correct_one: '{{count}} probleem herstellen',
  correct_other: '{{count}} problemen herstellen',
  rebootHint: 'De boot herstart, dus houd hem aan de kant.',
  progress: {
    title: 'Boot wordt hersteld',
    message: 'Laat hem aan staan en blijf in de buurt.',
    stages: {
      write: 'Instellingen wijzigen',
      reboot: 'Boot herstarten',
      reconnect: 'Wachten op verbinding',
      verify: 'Resultaat controleren',
    },
  },
  outcomes: {
    corrected: {
      title: 'Hersteld',
      message: 'De boot heeft de nieuwe instellingen bevestigd.',
    },
    rebootPostponed: {
      title: 'De boot is niet herstart',
      message:
        'Leadline herstart hem alleen als hij stil bij Home ligt. Haal hem terug en herstel opnieuw, of zet hem uit en aan.',
    },
    refused: {
      title: 'De boot heeft niet alles geaccepteerd',
      message:
        'Zet hem uit en aan en probeer het opnieuw. Lukt dat niet, dan heeft de maker de instellingen misschien vergrendeld.',
    },
    interrupted: {
      title: 'Het herstel is onderbroken',
      message:
        'De boot antwoordde niet meer, dus sommige instellingen zijn mogelijk ongewijzigd. Ga dichterbij staan en herstel opnieuw.',
    },
    notReconnected: {
      title: 'Het herstel is niet bevestigd',
      message: 'De boot heeft sinds de herstart niet geantwoord.',
    },
  },
  failsafe: {
    title: 'Als de verbinding wegvalt',
    hint: 'Ook als Leadline wordt afgesloten of je telefoon leeg raakt.',
    action: 'De boot vaart zijn weg terug, of stopt als dat niet kan',
  },
  joystick: {
    locked: 'Check de boot',
    checking: 'Controle…',
    label: 'De joystick is geblokkeerd. Bootcheck openen',
  },
  problems: {
    groundStationId: {
      title: 'De boot luistert naar een andere besturing',
      message:
        'Hij negeert de joystick van deze telefoon en merkt het niet als de verbinding wegvalt.',
    },
    linkFailsafeOff: {
      title: 'De boot kan ervandoor gaan',
      message:
        'Als de verbinding wegvalt, vaart hij met draaiende motoren door en kun je hem niet stoppen.',
    },
    linkFailsafeSlow: {
      title: 'De boot stopt te laat',
      message:
        'Als de verbinding wegvalt, vaart hij nog enkele seconden door voordat hij reageert.',
    },
    joystickIgnored: {
      title: 'De joystick zou niets doen',
      message: 'De boot is ingesteld om besturing met een telefoon te negeren.',
    },
    radioFailsafeWithoutReceiver: {
      title: 'Vaarten zouden worden afgebroken',
      message:
        'De boot verwacht een handzender en ontvangt er geen, dus hij zou elke vaart afbreken.',
    },
    missionRestarts: {
      title: 'Een gepauzeerde vaart begint opnieuw',
      message:
        'Na een pauze zou de boot naar het eerste waypoint teruggaan en twee keer kunnen lossen.',
    },
    radioFailsafeOff: {
      title: 'Uitval van de handzender blijft onopgemerkt',
      message:
        'Als je handzender buiten bereik of leeg raakt, vaart de boot door.',
    },
    failsafeReturnsStraight: {
      title: 'Hij zou dwars over eilanden terugkomen',
      message:
        'Als de verbinding wegvalt, keert de boot in een rechte lijn terug in plaats van via de heenweg.',
    },
    failsafeDoesNotReturn: {
      title: 'Hij zou niet vanzelf terugkomen',
      message:
        'Als de verbinding wegvalt, blijft de boot op het water in plaats van via de heenweg terug te komen.',
    },
    poweredAfterMission: {
      title: 'De motoren blijven aan na een vaart',
      message:
        'De schroeven kunnen blijven draaien boven je stek, of terwijl je de boot uit het water tilt.',
    },
    frameNotBoat: {
      title: 'Hij is ingesteld als auto',
      message:
        'De autopiloot stuurt alsof hij op land rijdt en houdt geen rekening met afdrijven.',
    },
    batteryMonitorOff: {
      title: 'De accu wordt niet gemeten',
      message:
        'Hij kan op het water zonder waarschuwing leeg raken, dus de boot vaart niet zelfstandig.',
    },
    packTypeUnknown: {
      title: 'Welke accu zit in de boot?',
      message:
        'Zonder het type weet de boot niet wanneer de accu bijna leeg is en hij terug moet komen.',
    },
    packCapacityUnknown: {
      title: 'Hoe groot is de accu?',
      message:
        'De boot telt af vanaf een fabriekswaarde, dus het percentage kan fout zijn.',
    },
    packCapacityMismatch: {
      title: 'Het accupercentage klopt niet',
      message:
        'De boot rekent met een andere accugrootte dan je hebt ingevoerd.',
    },
    batteryFailsafeOff: {
      title: 'Met een lege accu blijft hij liggen',
      message: 'De boot keert niet op tijd zelf om als de accu bijna leeg is.',
    },
    sounderOff: {
      title: 'De dieptemeter wordt niet gebruikt',
      message:
        'Er is een dieptemeter aan boord, maar de autopiloot leest hem niet uit.',
    },
    sounderOrientation: {
      title: 'Je zou geen diepte zien',
      message: 'De boot weet niet dat zijn dieptemeter omlaag wijst.',
    },
    sounderRange: {
      title: 'Diep water zou ontbreken',
      message:
        'De boot gooit grotere dieptes weg, wat gaten in je dieptekaart geeft.',
    },
    sounderSilent: {
      title: 'De dieptemeter antwoordt niet',
      message:
        'Tot die tijd kun je de motoren niet vrijgeven. Leg de boot in het water en controleer voeding en kabel van de dieptemeter.',
    },
    hopperOutputIsMotor: {
      title: 'Voerbak {{number}} zit op de verkeerde uitgang',
      message:
        'Die uitgang stuurt een motor of het roer aan. Kies de uitgang waarop de voerbak is aangesloten.',
    },
    hopperOutputInUse: {
      title: 'Voerbak {{number}} zou niet opengaan',
      message:
        'De boot gebruikt de uitgang voor iets anders, dus het voer zou aan boord blijven.',
    },
    hopperClosedPosition: {
      title: 'Voerbak {{number}} sluit mogelijk niet goed',
      message:
        'De boot heeft jouw gesloten stand niet opgeslagen, dus onderweg kan er voer uit vallen.',
    },
    lightRelayOff: {
      title: 'Het licht zou uit blijven',
      message: 'De schakelaar staat uit in de instellingen van de boot.',
    },
    lightRelayUnavailable: {
      title: 'Het licht zit op het verkeerde relais',
      message:
        'Dat relais is niet aangesloten of doet iets anders. Kies het relais dat het licht schakelt.',
    },
    rebootPending: {
      title: 'De boot moet herstarten',
      message:
        'Een correctie is opgeslagen en werkt pas nadat de boot is herstart.',
    },
    packTypeMissing: {
      title: 'De lading is onbekend',
      message:
        'De boot meldt alleen de spanning. Met het accutype weet Leadline hoeveel er over is.',
    },
    packTypeMismatch: {
      title: 'Het accutype past niet',
      message:
        'De spanning hoort niet bij de gekozen accu. Heb je de accu gewisseld?',
    },
  },
  notice: {
    tripsLocked: '{{problem}}. Vaarten geblokkeerd.',
    action: 'Check',
  },
};
