import type {Translation} from '../en';

export const settings: Translation['settings'] = {
  title: 'Opzioni',
  onTheWater: 'A pesca',
  sonarMode: 'Modalità sonar',
  sonarModeHint:
    'Se è spenta, nasconde l’ecoscandaglio e lascia i comandi del barchino.',
  keepAwake: 'Schermo sempre acceso',
  keepAwakeHint:
    'Finché c’è connessione. Resta sempre acceso durante guida, tragitti e registrazioni.',
  joystickSide: 'Lato del joystick',
  sides: {
    left: 'Sinistra',
    right: 'Destra',
  },
  units: 'Unità',
  batteryUnit: 'Batteria',
  batteryUnits: {
    volts: 'Volt',
    percent: '%',
  },
  depthUnit: 'Profondità',
  tempUnit: 'Temperatura',
  theme: 'Tema',
  themes: {
    system: 'Auto',
    light: 'Chiaro',
    dark: 'Scuro',
    night: 'Notte',
  },
  data: 'I tuoi dati',
  onlineMap: 'Mappa online',
  onlineMapHint: 'Carica le mappe da Yandex, che così vede la zona che guardi.',
  onlineMapUnavailable:
    'Questa versione non ha la mappa online. Viene usata la griglia.',
  backup: 'Backup e ripristino',
  import: 'Importa spot o profondità',
  about: {
    title: 'Info su Leadline',
    version: 'Versione {{version}}',
    tagline:
      'Dal nome inglese dello scandaglio a mano, la sagola piombata con cui i marinai misuravano il fondo.',
    privacy: 'Privacy',
    privacyLocal:
      'Spot, scansioni e rotte restano su questo telefono. Niente account, niente tracciamento, niente backup nel cloud.',
    privacyMap: 'Se attivi la mappa online, Yandex vede la zona che guardi.',
    privacyFirmware:
      'La ricerca di aggiornamenti invia il nome del modello al server del produttore, e solo quando lo chiedi tu.',
    licenses: 'Licenze',
    shareLog: 'Condividi il registro diagnostico',
    logHint:
      'Errori, connessioni e tragitti recenti, senza posizioni. Mai inviato da solo.',
    logFailed: 'Impossibile condividere il registro. Libera spazio e riprova.',
  },
};
