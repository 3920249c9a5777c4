import type {Translation} from '../en';

export const autopilot: Translation['autopilot'] = {
  go: 'Start',
  startSurvey: 'Inmeten starten',
  pause: 'Autopiloot pauzeren',
  resume: 'Autopiloot hervatten',
  stop: 'Stop',
  stopping: 'Stopt…',
  reconnect: 'Herverbinden',
  blockers: {
    noBoat: 'Verbind eerst een boot.',
    unsupported: 'Deze boot heeft geen autopiloot.',
    locked: 'De autopiloot is op deze boot vergrendeld.',
    missionActive: 'De autopiloot staat al aan. Stop hem eerst.',
    noFix: 'De boot heeft nog geen gps-fix.',
    batteryUnknown:
      'De boot heeft zijn accuniveau niet gemeld. Controleer de accumonitor.',
    voltageOnly:
      'De boot meldt alleen de spanning. Kies het accutype in de Bootcheck.',
    lowBattery: 'De boot heeft meer dan 20% accu nodig.',
    notArmed: 'Geef eerst de motoren vrij in Live.',
    noHome: 'Stel eerst Home in.',
    atHome: 'De boot is al bij Home.',
    noSonar: 'Voor inmeten moet een fishfinder verbonden zijn.',
    invalidRoute: 'Een route heeft 2 tot 20 waypoints nodig.',
    tooManyWaypoints: 'Zoveel waypoints kan deze boot niet opslaan.',
    tooFar:
      'Dat is meer dan 2\u00A0km in één stuk. Controleer of het op dit water ligt.',
    boatMoved: 'De boot is intussen afgedreven. Tik opnieuw op Terug.',
    unsafeSettings:
      'De instellingen van de boot zijn niet veilig voor een vaart. Herstel ze in de Bootcheck.',
    homeUnconfirmed: 'Geef eerst aan of Home is verplaatst.',
    offPath:
      'De boot heeft zijn pad verlaten en kan niet veilig hervatten. Tik op Stop en start een nieuwe vaart.',
  },
  titles: {
    route: 'Volgt {{name}}',
    sendBoat: 'Vaart naar {{name}}',
    comingBack: 'Komt terug',
    return: 'Terug naar Home',
    survey: 'Aan het inmeten',
    unknown: 'Autopiloot actief',
    starting: 'Autopiloot starten…',
    checking: 'Boot controleren…',
    paused: 'Autopiloot gepauzeerd',
    stopping: 'Boot stoppen…',
    maneuvers: {
      return: 'De boot keert zelf terug',
      positionHold: 'De boot houdt zijn positie met de motoren',
      other: 'De boot stuurt zelf',
    },
  },
  progress: 'Voortgang autopiloot',
  distanceLeft: 'Nog {{distance}}',
  distanceAndTimeLeft: 'Nog {{distance}} · {{time}}',
  lost: {
    failsafe: 'Verbinding weg – de boot volgt zijn failsafe',
    noFailsafe: 'Verbinding weg – de boot heeft geen failsafe en vaart door',
    unknownFailsafe: 'Verbinding weg – de boot vaart misschien nog',
    lastSeen: 'Laatst gezien op {{distance}} van Home, peiling {{bearing}}',
    stopUndelivered:
      'De boot heeft Stop niet bevestigd. Het wordt verstuurd zodra de verbinding terug is.',
    dismiss: 'Verbergen',
    dismissTitle: 'Autopilootbalk verbergen?',
    dismissMessage:
      'Dit stopt de boot niet. Vaart hij nog als je weer verbindt, dan komt de balk terug.',
    notConnected: '{{name}} is niet verbonden en vaart misschien nog',
    actions: {
      continue: 'Hij zet zijn vaart voort.',
      stop: 'Hij is ingesteld om zonder motoren te drijven.',
      return: 'Hij is ingesteld om zelf terug te keren.',
      positionHold: 'Hij is ingesteld om zijn positie te houden.',
    },
    stopNeedsLink:
      'De boot heeft Stop niet bevestigd. Verbind opnieuw om het te versturen.',
  },
  outcomes: {
    arrived: 'De boot is aangekomen.',
    arrivedAt: 'De boot is aangekomen bij {{name}}.',
    returned: 'De boot is terug.',
    surveyed: 'Klaar met inmeten.',
    stopped: 'Autopiloot gestopt.',
    interrupted:
      'De autopiloot staat uit en de boot heeft het einde van de vaart niet gemeld. Kijk waar hij is.',
    awayFromHome:
      'De vaart is afgelopen en de boot ligt {{distance}} van Home.',
    finished: 'De vaart is afgelopen. Kijk waar de boot is.',
    stuck: 'De boot zit misschien vast: motoren gestopt. Vaar achteruit.',
  },
  overridden: 'Autopiloot gepauzeerd. Jij stuurt.',
  sendBoat: {
    action: 'Boot sturen',
    title: 'Boot naar {{name}} sturen',
    summary:
      'De boot vaart {{distance}} in een rechte lijn. Controleer of de weg vrij is.',
    bait: 'Voer lossen bij aankomst',
    noRelease: 'Nee',
    returnAfter: 'Daarna terugkomen',
    confirm: 'Sturen',
  },
  hoppers: {
    single: 'Voer',
    left: 'Voer L',
    right: 'Voer R',
    numbered: 'Voer {{number}}',
  },
  return: {
    action: 'Terug',
    accessibilityLabel: 'Terug naar Home',
    title: 'Controleer de terugweg',
    gaps: 'Een deel van de heenweg is niet vastgelegd. Daar vaart de boot in een rechte lijn.',
    simplified:
      'De heenweg heeft meer bochten dan de boot kan opslaan, dus hij snijdt er een paar af.',
    confirm: 'Zo terugvaren ({{distance}})',
  },
  home: {
    message:
      'De boot ligt {{distance}} van Home. Zit je op een andere visplek?',
    move: 'Home hier zetten',
    keep: 'Home behouden',
    moveToLaunch: 'Home bij het vertrek zetten',
  },
  openBoatCheck: 'Bootcheck openen',
  noFix: 'Wacht op gps',
  releases: {
    released: 'Het voer is gelost.',
    refused:
      'De boot weigerde de voerbak te openen, dus er is geen voer gelost.',
    unconfirmed: 'Het lossen is niet bevestigd. Controleer de voerbak.',
    partial:
      'Lossen bevestigd: {{number}} van {{total}} keer. Controleer de voerbakken.',
  },
  missedPasses: {
    title: 'Gemiste banen opnieuw varen',
    summary:
      'De boot volgt dit pad over {{distance}} en neemt het op. Controleer of de weg vrij is.',
  },
};
