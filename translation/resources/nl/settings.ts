import type {Translation} from '../en';

export const settings: Translation['settings'] = {
  title: 'Instellingen',
  onTheWater: 'Aan het water',
  sonarMode: 'Sonarmodus',
  sonarModeHint: 'Staat dit uit, dan zie je alleen de bootbesturing.',
  keepAwake: 'Scherm aan laten',
  keepAwakeHint:
    'Zolang er verbinding is. Bij sturen, een vaart of een opname blijft het altijd aan.',
  joystickSide: 'Kant van de joystick',
  sides: {
    left: 'Links',
    right: 'Rechts',
  },
  units: 'Eenheden',
  batteryUnit: 'Accu',
  batteryUnits: {
    volts: 'Volt',
    percent: '%',
  },
  depthUnit: 'Diepte',
  tempUnit: 'Temperatuur',
  theme: 'Thema',
  themes: {
    system: 'Auto',
    light: 'Licht',
    dark: 'Donker',
    night: 'Nacht',
  },
  data: 'Je gegevens',
  onlineMap: 'Online kaart',
  onlineMapHint:
    'Laadt kaarten van Yandex, dat dan ziet welk gebied je bekijkt.',
  onlineMapUnavailable:
    'Deze versie heeft geen online kaart. Het raster wordt gebruikt.',
  backup: 'Back-up en herstel',
  import: 'Stekken of dieptes importeren',
  about: {
    title: 'Over Leadline',
    version: 'Versie {{version}}',
    tagline:
      'Genoemd naar de loodlijn waarmee zeelieden vroeger de diepte peilden.',
    privacy: 'Privacy',
    privacyLocal:
      'Je stekken, scans en routes blijven op deze telefoon. Er is geen account, geen tracking en geen cloudback-up.',
    privacyMap:
      'Als je de online kaart aanzet, ziet Yandex welk gebied je bekijkt.',
    privacyFirmware:
      'Bij het zoeken naar een firmware-update gaat de modelnaam van het apparaat naar de server van de fabrikant, en alleen als jij erop tikt.',
    licenses: 'Licenties',
    shareLog: 'Diagnoselogboek delen',
    logHint:
      'Recente fouten, verbindingen en vaarten, zonder posities. Wordt nooit vanzelf verstuurd.',
    logFailed:
      'Het diagnoselogboek kon niet worden gedeeld. Maak ruimte vrij en probeer het opnieuw.',
  },
};
