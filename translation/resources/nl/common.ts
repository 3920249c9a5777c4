import type {Translation} from '../en';

export const common: Translation['common'] = {
  appName: 'Leadline',
  tabs: {
    live: 'Live',
    map: 'Kaart',
    records: 'Logboek',
    devices: 'Apparaten',
    settings: 'Instellingen',
  },
  cancel: 'Annuleren',
  close: 'Sluiten',
  done: 'Klaar',
  save: 'Opslaan',
  edit: 'Bewerken',
  delete: 'Verwijderen',
  retry: 'Opnieuw',
  help: 'Hulp',
  copied: 'Gekopieerd',
  loading: 'Laden…',
  name: 'Naam',
  nameError: 'Voer een naam van maximaal {{max}} tekens in.',
  openSettings: 'Instellingen openen',
  saveFailed:
    'Opslaan is mislukt. Maak opslagruimte vrij en probeer het opnieuw.',
  loadFailed:
    'Je logboek kon niet worden gelezen. Probeer het opnieuw of herstart Leadline.',
  discardTitle: 'Wijzigingen weggooien?',
  discardMessage: 'Wat je hebt getypt, is niet opgeslagen.',
  discard: 'Weggooien',
  locked: 'Op slot',
  unlockFeature: '{{feature}} is vergrendeld. Nu activeren',
  features: {sonar: 'Fishfinder', autopilot: 'Autopiloot'},
  wraps: '{{value}}\u00A0wraps',
  locating: 'Je positie wordt bepaald…',
  locationErrors: {
    permissionDenied:
      'Geef Leadline in je telefooninstellingen toegang tot je locatie om je positie te gebruiken.',
    timeout:
      'Je telefoon heeft nog geen gps-fix. Zoek een open plek en probeer het opnieuw.',
  },
  commandErrors: {
    unsupported: 'Dit apparaat kan dat niet.',
    locked: 'Deze functie is vergrendeld. Activeer die eerst.',
    busy: 'Het apparaat is bezig. Probeer het zo opnieuw.',
    noFix: 'De boot heeft nog geen gps-fix.',
    lowBattery: 'De accu is te leeg. Laad hem op of vervang hem.',
    notArmed: 'Geef eerst de motoren vrij.',
    noRoute: 'De boot heeft geen route om te volgen.',
    invalidArgument:
      'Het apparaat accepteert die waarde niet. Controleer de waarde en probeer het opnieuw.',
    invalidCode: 'Die code is niet geldig voor dit apparaat.',
    codeUsed: 'Die code is al gebruikt.',
    invalidImage: 'Het apparaat heeft het updatebestand geweigerd.',
    other:
      'Het apparaat heeft geweigerd. Probeer het opnieuw of herstart het apparaat.',
    timeout:
      'Het apparaat antwoordt niet. Ga dichterbij staan en probeer het opnieuw.',
    unsafeSettings:
      'De instellingen van de boot zijn nog niet veilig. Open de Bootcheck.',
    hopperUnusable: 'Deze voerbak kan niet open. Open de Bootcheck.',
    cancelled: 'Gestopt voor de start.',
    disconnected: 'Het apparaat is niet verbonden.',
    deviceMessage: 'Het apparaat heeft geweigerd: {{message}}',
  },
  recovery: {
    crashTitle: 'Er is iets misgegaan',
    crashMessage: 'De handbesturing is gestopt en je logboek is veilig.',
    reload: 'Scherm opnieuw laden',
    startTitle: 'Je logboek kon niet worden geopend',
    newerVersion:
      'Het is opgeslagen met een nieuwere Leadline. Er is niets gewijzigd. Werk de app bij om het te openen.',
    startFailed:
      'Er is niets gewijzigd. Maak opslagruimte vrij en probeer het opnieuw.',
  },
};
