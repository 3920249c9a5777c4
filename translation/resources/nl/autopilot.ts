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
    notArmed: 'De motoren zijn niet vrijgegeven.',
    noHome: 'Stel eerst Home in.',
    atHome: 'De boot is al bij Home.',
    noSonar: 'Voor inmeten moet een fishfinder verbonden zijn.',
    unsafeSettings:
      'De instellingen van de boot zijn niet veilig voor een vaart. Herstel ze in de Bootcheck.',
    homeUnconfirmed: 'Geef eerst aan of Home is verplaatst.',
    offPath:
      'De boot heeft zijn pad verlaten en kan niet veilig hervatten. Tik op Stop en start een nieuwe vaart.',
    outOfRange: 'De accu haalt de terugweg van deze vaart niet.',
    noValidPlan:
      'Het pad is net gewijzigd. Controleer het en probeer het opnieuw.',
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
    goingOut: 'Onderweg',
  },
  progress: 'Voortgang autopiloot',
  distanceLeft: 'Nog {{distance}}',
  distanceAndTimeLeft: 'Nog {{distance}} · {{time}}',
  lost: {
    failsafe: 'Verbinding weg – de boot volgt zijn failsafe',
    noFailsafe: 'Verbinding weg – de boot heeft geen failsafe en vaart door',
    unknownFailsafe: 'Verbinding weg – de boot vaart misschien nog',
    lastSeen: 'Laatst gezien op {{distance}} van Home, richting {{bearing}}',
    stopUndelivered:
      'De boot heeft Stop niet bevestigd. De opdracht volgt zodra de verbinding terug is.',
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
    action: 'Uitvaren',
    bait: 'Voer lossen bij aankomst',
    returnAfter: 'Daarna terugkomen',
    confirm: 'Start',
    here: 'Hierheen varen',
  },
  hoppers: {
    single: 'Voer',
    left: 'Voer L',
    right: 'Voer R',
    numbered: 'Voer {{number}}',
    none: 'Geen voer',
    both: 'Beide',
    all: 'Alle',
  },
  return: {
    action: 'Terug',
    accessibilityLabel: 'Terug naar Home',
    title: 'Controleer de terugweg',
    gaps: 'Een deel van de heenweg is niet vastgelegd. Daar vaart de boot in een rechte lijn.',
    simplified:
      'De heenweg heeft meer bochten dan de boot kan opslaan, dus hij snijdt er een paar af.',
    confirm: 'Zo terugvaren',
    obstructed:
      'De kaart toont geen vrije weg naar Home. Dit volgt de heenweg terug, dus controleer die eerst.',
    unchecked:
      'De boot vaart de heenweg terug en kan een verboden zone of een lijn kruisen. Controleer dit eerst.',
  },
  home: {
    message:
      'De boot ligt {{distance}} van Home. Zit je op een andere oeverstek?',
    move: 'Home hier zetten',
    keep: 'Home behouden',
    moveToLaunch: 'Home op vertrekpunt zetten',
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
  refusals: {
    invalidRoute: 'Een route heeft 2 tot 20 waypoints nodig.',
    tooFar:
      'Dat is meer dan {{distance}} in één stuk. Controleer of het op dit water ligt.',
    targetObstructed: 'Het gemarkeerde punt ligt {{where}}.',
    startObstructed:
      'Volgens de kaart ligt de boot {{where}}. Stuur hem eerst naar open water.',
    homeObstructed: 'Home ligt {{where}}. Verplaats het naar open water.',
    noWay: 'Er is geen veilige doorgang. De kaart toont waar die versperd is.',
    tooManyWaypoints:
      'De weg heeft meer bochten dan de boot kan opslaan. Verdeel hem in kortere vaarten.',
    tooLong:
      'De accu is te leeg voor één baan en de terugweg. Laad hem eerst op.',
    noPasses:
      'De boot kan hier geen enkele baan bereiken. Markeer meer open water.',
    invalidOutline:
      'De omtrek kruist zichzelf of is te klein. Markeer de hoeken op volgorde.',
    missingHopper:
      'Het gemarkeerde waypoint opent een voerbak die deze boot niet heeft.',
    chartUnavailable:
      'De kaart van dit water kon niet worden gelezen, dus de weg is niet te controleren.',
  },
  obstacles: {
    shoreline: 'op het land',
    island: 'op het land',
    exclusionZone: 'in een verboden zone',
    exclusionLine: 'op een lijn',
    shallow: 'in water dat te ondiep is voor de boot',
  },
  approach: {
    title: 'Aanvaarpunt',
    hint: 'Sleep de ring op het pad of tik op de kaart om van één kant aan te varen.',
    set: 'Van hier aanvaren',
    remove: 'Aanvaarpunt verwijderen',
  },
  preview: {
    open: 'Vaart bekijken',
    planning: 'Weg zoeken…',
    lengths: '{{out}} heen, {{back}} terug',
    options: 'Vaartopties',
    comeBack: 'Terugkomen',
    speed: 'Snelheid',
    ownSpeed: 'Normaal',
    time: 'Duur',
    minutes: '≈\u00A0{{minutes}}\u00A0min',
    leastDepth: 'Min. diepte',
    battery: 'Accu, met terugweg',
    unsurveyed: '{{distance}} niet ingemeten (gestreept). Kijk of het vrij is.',
    suspect:
      '{{distance}} niet ingemeten (gestreept); de dieptes eromheen wijzen op land of een ondiepte.',
    coverage:
      'De banen dekken {{percentage}}% van het gebied. De boot mijdt de rest.',
    deferred_one: 'Te lang voor één vaart: {{count}} baan volgt later.',
    deferred_other: 'Te lang voor één vaart: {{count}} banen volgen later.',
    refusalMarker: 'Waar de vaart versperd is',
  },
  arming: {
    title: 'Motoren vrijgeven?',
    message:
      'De boot kan dan meteen wegvaren. Houd handen en lijn weg van de schroeven.',
    confirm: 'Vrijgeven en varen',
  },
};
