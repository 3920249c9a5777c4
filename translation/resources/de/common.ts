import type {Translation} from '../en';

export const common: Translation['common'] = {
  appName: 'Leadline',
  tabs: {
    live: 'Live',
    map: 'Karte',
    records: 'Logbuch',
    devices: 'Geräte',
    settings: 'Optionen',
  },
  cancel: 'Abbrechen',
  close: 'Schließen',
  done: 'Fertig',
  save: 'Speichern',
  edit: 'Bearbeiten',
  delete: 'Löschen',
  retry: 'Wiederholen',
  help: 'Hilfe',
  copied: 'Kopiert',
  loading: 'Lädt…',
  name: 'Name',
  nameError: 'Gib einen Namen mit bis zu {{max}} Zeichen ein.',
  openSettings: 'Einstellungen öffnen',
  saveFailed:
    'Speichern fehlgeschlagen. Gib Speicherplatz frei und versuche es erneut.',
  loadFailed:
    'Dein Logbuch konnte nicht gelesen werden. Versuche es erneut oder starte Leadline neu.',
  discardTitle: 'Änderungen verwerfen?',
  discardMessage: 'Deine Eingaben wurden nicht gespeichert.',
  discard: 'Verwerfen',
  locked: 'Gesperrt',
  unlockFeature: '{{feature}} ist gesperrt. Jetzt aktivieren',
  features: {sonar: 'Echolot', autopilot: 'Autopilot'},
  wraps: '{{value}}\u00A0Wraps',
  locating: 'Deine Position wird ermittelt…',
  locationErrors: {
    permissionDenied:
      'Erlaube Leadline in den Handy-Einstellungen den Standortzugriff, um deine Position zu nutzen.',
    timeout:
      'Dein Handy hat noch keinen GPS-Fix. Geh unter freien Himmel und versuche es erneut.',
  },
  commandErrors: {
    unsupported: 'Das kann dieses Gerät nicht.',
    locked: 'Diese Funktion ist gesperrt. Aktiviere sie zuerst.',
    busy: 'Das Gerät ist beschäftigt. Versuche es gleich noch einmal.',
    noFix: 'Das Boot hat noch keinen GPS-Fix.',
    lowBattery: 'Der Akku ist zu schwach. Lade oder wechsle ihn.',
    notArmed: 'Gib zuerst die Motoren frei.',
    noRoute: 'Das Boot hat keine Route, der es folgen kann.',
    invalidArgument:
      'Das Gerät hat diesen Wert nicht angenommen. Prüfe ihn und versuche es erneut.',
    invalidCode: 'Dieser Code gilt nicht für dieses Gerät.',
    codeUsed: 'Dieser Code wurde schon verwendet.',
    invalidImage: 'Das Gerät hat die Update-Datei abgelehnt.',
    other: 'Das Gerät hat abgelehnt. Versuche es erneut oder starte es neu.',
    timeout:
      'Das Gerät antwortet nicht. Geh näher heran und versuche es erneut.',
    unsafeSettings:
      'Die Einstellungen des Boots sind noch nicht sicher. Öffne den Bootscheck.',
    hopperUnusable:
      'Diese Futterluke lässt sich nicht öffnen. Öffne den Bootscheck.',
    cancelled: 'Vor dem Start gestoppt.',
    disconnected: 'Das Gerät ist nicht verbunden.',
    deviceMessage: 'Das Gerät hat abgelehnt: {{message}}',
  },
  recovery: {
    crashTitle: 'Etwas ist schiefgelaufen',
    crashMessage: 'Die Handsteuerung wurde gestoppt. Dein Logbuch ist sicher.',
    reload: 'Ansicht neu laden',
    startTitle: 'Dein Logbuch konnte nicht geöffnet werden',
    newerVersion:
      'Es stammt aus einer neueren Leadline-Version. Nichts wurde geändert. Aktualisiere die App, um es zu öffnen.',
    startFailed:
      'Nichts wurde geändert. Gib Speicherplatz frei und versuche es erneut.',
  },
};
