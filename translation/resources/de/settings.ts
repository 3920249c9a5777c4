import type {Translation} from '../en';

export const settings: Translation['settings'] = {
  title: 'Optionen',
  onTheWater: 'Am Wasser',
  sonarMode: 'Echolot-Modus',
  sonarModeHint: 'Ist er aus, siehst du nur die Bootssteuerung, ohne Echolot.',
  keepAwake: 'Bildschirm anlassen',
  keepAwakeHint:
    'Solange verbunden. Beim Steuern, auf Fahrten und beim Aufnehmen bleibt er immer an.',
  joystickSide: 'Joystick-Seite',
  sides: {
    left: 'Links',
    right: 'Rechts',
  },
  units: 'Einheiten',
  batteryUnit: 'Akku',
  batteryUnits: {
    volts: 'Volt',
    percent: '%',
  },
  depthUnit: 'Tiefe',
  tempUnit: 'Temperatur',
  theme: 'Design',
  themes: {
    system: 'Auto',
    light: 'Hell',
    dark: 'Dunkel',
    night: 'Nacht',
  },
  data: 'Deine Daten',
  onlineMap: 'Online-Karte',
  onlineMapHint:
    'Lädt Karten von Yandex, das dann sieht, welches Gebiet du ansiehst.',
  onlineMapUnavailable:
    'Diese Version hat keine Online-Karte. Das Raster wird verwendet.',
  backup: 'Backup und Wiederherstellung',
  import: 'Spots oder Tiefen importieren',
  about: {
    title: 'Über Leadline',
    version: 'Version {{version}}',
    tagline:
      'Benannt nach der Lotleine, mit der Seeleute früher die Tiefe maßen.',
    privacy: 'Datenschutz',
    privacyLocal:
      'Deine Spots, Scans und Routen bleiben auf diesem Handy. Es gibt kein Konto, kein Tracking und kein Cloud-Backup.',
    privacyMap:
      'Wenn du die Online-Karte einschaltest, sieht Yandex, welches Gebiet du ansiehst.',
    privacyFirmware:
      'Die Suche nach einem Firmware-Update sendet den Modellnamen des Geräts an den Server des Herstellers, und nur, wenn du sie antippst.',
    licenses: 'Lizenzen',
    shareLog: 'Diagnoseprotokoll teilen',
    logHint:
      'Letzte Fehler, Verbindungen und Fahrten, ohne Positionen. Wird nie von selbst gesendet.',
    logFailed:
      'Das Protokoll konnte nicht geteilt werden. Gib Speicher frei und versuche es erneut.',
  },
};
