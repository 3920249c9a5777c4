import type {Translation} from '../en';

export const firmware: Translation['firmware'] = {
  title: 'Firmware-Update',
  checking: 'Update wird gesucht…',
  upToDateTitle: 'Alles aktuell',
  upToDateMessage: '{{name}} hat die neueste Firmware, {{version}}.',
  availableTitle: 'Update für {{name}}',
  installedVersion: 'Installiert',
  availableVersion: 'Verfügbar',
  notes: 'Das ist neu',
  size: '{{size}}\u00A0MB',
  toDownload: 'Download',
  downloaded: 'Heruntergeladen',
  install: 'Installieren',
  installHint:
    'Braucht mindestens {{percentage}}\u00A0% Akku. Hol das Gerät an Land und lass Leadline geöffnet.',
  download: 'Für später herunterladen',
  downloadHint:
    'Im WLAN des Geräts gibt es kein Internet. Lade das Update jetzt herunter und verbinde dich dann zum Installieren.',
  downloadingTitle: '{{version}} wird geladen',
  installingTitle: '{{version}} wird installiert',
  progress: 'Update-Fortschritt',
  keepOpen: 'Lass Leadline geöffnet und dein Handy nah am Gerät.',
  stages: {
    download: 'Datei laden und prüfen',
    transfer: 'Auf das Gerät übertragen',
    verify: 'Neu starten und prüfen',
  },
  installedTitle: 'Update installiert',
  installedMessage: '{{name}} läuft jetzt mit Firmware {{version}}.',
  back: 'Zurück zum Gerät',
  percentage: '{{value}}\u00A0%',
  keepUpdating: 'Update fortsetzen',
  stop: {
    title: 'Update stoppen?',
    message:
      'Das Gerät behält seine jetzige Firmware. Du kannst später neu beginnen.',
    confirm: 'Update stoppen',
  },
  leave: {
    title: 'Vor der Prüfung verlassen?',
    message:
      'Das Gerät schließt das Update selbst ab. Lass es eingeschaltet und prüfe danach die Firmware-Version.',
    confirm: 'Verlassen',
  },
  failures: {
    notConnected: {
      title: 'Nicht verbunden',
      message: 'Verbinde das Gerät, um das Update zu installieren.',
    },
    recording: {
      title: 'Gerät beschäftigt',
      message: 'Beende die Aufnahme, bevor du das Update installierst.',
    },
    autopilot: {
      title: 'Gerät beschäftigt',
      message:
        'Stoppe den Autopiloten und hol das Boot zurück, bevor du installierst.',
    },
    batteryUnknown: {
      title: 'Akkustand unbekannt',
      message:
        'Das Gerät hat seinen Akkustand nicht gemeldet. Ein Update braucht mindestens {{percentage}}\u00A0%.',
    },
    lowBattery: {
      title: 'Akku zu schwach',
      message:
        'Lade das Gerät auf mindestens {{percentage}}\u00A0% und installiere dann.',
    },
    noUpdateAddress: {
      title: 'Updates nicht verfügbar',
      message:
        'Diese Leadline-Version hat keinen Update-Server. Frag den Hersteller nach neuer Firmware.',
    },
    offline: {
      title: 'Kein Internet',
      message:
        'Geh online und versuche es erneut. Ist dein Handy im WLAN des Geräts, verlasse es, lade das Update und verbinde dich zum Installieren wieder.',
    },
    serverError: {
      title: 'Der Update-Server hat ein Problem',
      message:
        'An deinem Gerät wurde nichts geändert. Versuche es später erneut.',
    },
    invalidRecord: {
      title: 'Update abgelehnt',
      message:
        'Der Server hat kein gültiges Update für dieses Modell geliefert. An dein Gerät wurde nichts gesendet.',
    },
    imageTooLarge: {
      title: 'Update abgelehnt',
      message:
        'Das Update ist größer als die {{maxSize}}\u00A0MB, die Leadline installieren kann. An dein Gerät wurde nichts gesendet.',
    },
    downloadStalled: {
      title: 'Download abgebrochen',
      message: 'Such dir besseren Empfang und versuche es erneut.',
    },
    hashMismatch: {
      title: 'Die Update-Datei ist beschädigt',
      message:
        'Sie passt nicht zur Prüfsumme des Herstellers, daher wurde nichts an dein Gerät gesendet. Tippe auf „Wiederholen“, um sie neu zu laden.',
    },
    storageError: {
      title: 'Das Update konnte nicht gespeichert werden',
      message:
        'Gib auf deinem Handy Speicherplatz frei und versuche es erneut.',
    },
    deviceBusy: {
      title: 'Gerät beschäftigt',
      message: 'Warte, bis es fertig ist, und versuche es dann erneut.',
    },
    transferFailed: {
      title: 'Update nicht abgeschlossen',
      message:
        'Update fehlgeschlagen – das Gerät behält die bisherige Firmware. Versuche es erneut.',
    },
    unconfirmed: {
      title: 'Das Gerät meldet sich nicht zurück',
      message:
        'Es hat das Update, sich aber nicht wieder verbunden. Lass es eingeschaltet, verbinde es erneut und prüfe die Firmware-Version.',
    },
    serverUnreachable: {
      title: 'Der Update-Server antwortet nicht',
      message:
        'Ist dein Handy im WLAN eines Geräts, verlasse es, lade das Update und verbinde dich zum Installieren wieder. Sonst versuche es später erneut.',
    },
    commitUnanswered: {
      title: 'Verbindung beim letzten Schritt verloren',
      message:
        'Das Gerät hat vielleicht noch die bisherige Firmware. Lass es eingeschaltet, verbinde es erneut und prüfe die Firmware-Version.',
    },
  },
  noReleaseTitle: 'Kein Update verfügbar',
  noReleaseMessage:
    'Der Update-Server hat keine Firmware für {{name}}. Es bleibt bei {{version}}.',
};
