import type {Translation} from '../en';

export const firmware: Translation['firmware'] = {
  title: 'Firmware-update',
  checking: 'Zoeken naar een update…',
  upToDateTitle: 'Up-to-date',
  upToDateMessage: '{{name}} heeft de nieuwste firmware, {{version}}.',
  availableTitle: 'Update voor {{name}}',
  installedVersion: 'Geïnstalleerd',
  availableVersion: 'Beschikbaar',
  notes: 'Wat is er nieuw',
  size: '{{size}}\u00A0MB',
  toDownload: 'Download',
  downloaded: 'Gedownload',
  install: 'Installeren',
  installHint:
    'Minstens {{percentage}}% accu nodig. Haal het apparaat aan wal en houd Leadline open.',
  download: 'Downloaden voor later',
  downloadHint:
    'De wifi van een apparaat heeft geen internet. Download de update nu en verbind daarna om te installeren.',
  downloadingTitle: '{{version}} downloaden',
  installingTitle: '{{version}} installeren',
  progress: 'Voortgang update',
  keepOpen: 'Houd Leadline open en je telefoon dicht bij het apparaat.',
  stages: {
    download: 'Bestand downloaden en controleren',
    transfer: 'Naar het apparaat overzetten',
    verify: 'Herstarten en controleren',
  },
  installedTitle: 'Update geïnstalleerd',
  installedMessage: '{{name}} heeft nu firmware {{version}}.',
  back: 'Terug naar apparaat',
  percentage: '{{value}}%',
  keepUpdating: 'Doorgaan met update',
  stop: {
    title: 'Update stoppen?',
    message:
      'Het apparaat houdt zijn huidige firmware. Je kunt later opnieuw beginnen.',
    confirm: 'Update stoppen',
  },
  leave: {
    title: 'Verlaten vóór de controle?',
    message:
      'Het apparaat maakt het zelf af. Laat het aanstaan en controleer daarna de firmwareversie.',
    confirm: 'Verlaten',
  },
  failures: {
    notConnected: {
      title: 'Niet verbonden',
      message: 'Verbind het apparaat om de update te installeren.',
    },
    recording: {
      title: 'Apparaat is bezig',
      message: 'Stop de opname voordat je de update installeert.',
    },
    autopilot: {
      title: 'Apparaat is bezig',
      message:
        'Stop de autopiloot en haal de boot binnen voordat je installeert.',
    },
    batteryUnknown: {
      title: 'Accuniveau onbekend',
      message:
        'Het apparaat heeft zijn accuniveau niet gemeld. Voor een update is minstens {{percentage}}% nodig.',
    },
    lowBattery: {
      title: 'Accu te leeg',
      message:
        'Laad het apparaat op tot minstens {{percentage}}% en installeer dan.',
    },
    noUpdateAddress: {
      title: 'Updates zijn niet beschikbaar',
      message:
        'Deze versie van Leadline heeft geen updateserver. Vraag de fabrikant om nieuwe firmware.',
    },
    offline: {
      title: 'Geen internet',
      message:
        'Ga online en probeer het opnieuw. Zit je telefoon op de wifi van het apparaat, verlaat die dan, download de update en verbind opnieuw om te installeren.',
    },
    serverError: {
      title: 'De updateserver heeft een probleem',
      message:
        'Er is niets gewijzigd op je apparaat. Probeer het later opnieuw.',
    },
    invalidRecord: {
      title: 'Update geweigerd',
      message:
        'De server bood geen geldige update voor dit model aan. Er is niets naar je apparaat gestuurd.',
    },
    imageTooLarge: {
      title: 'Update geweigerd',
      message:
        'De update is groter dan de {{maxSize}}\u00A0MB die Leadline kan installeren. Er is niets naar je apparaat gestuurd.',
    },
    downloadStalled: {
      title: 'De download is gestopt',
      message: 'Zoek beter bereik en probeer het opnieuw.',
    },
    hashMismatch: {
      title: 'Het updatebestand is beschadigd',
      message:
        'Het klopt niet met de controlesom van de fabrikant, dus er is niets naar je apparaat gestuurd. Tik op Opnieuw om het nog eens te downloaden.',
    },
    storageError: {
      title: 'De update kon niet worden opgeslagen',
      message: 'Maak opslagruimte vrij op je telefoon en probeer het opnieuw.',
    },
    deviceBusy: {
      title: 'Apparaat is bezig',
      message: 'Wacht tot het klaar is en probeer het dan opnieuw.',
    },
    transferFailed: {
      title: 'De update is niet voltooid',
      message:
        'Update mislukt – het apparaat houdt de vorige firmware. Probeer het opnieuw.',
    },
    unconfirmed: {
      title: 'Het apparaat is niet teruggekomen',
      message:
        'Het heeft de update, maar is niet opnieuw verbonden. Laat het aanstaan, verbind opnieuw en controleer de firmwareversie.',
    },
    serverUnreachable: {
      title: 'De updateserver antwoordt niet',
      message:
        'Zit je telefoon op de wifi van een apparaat, verlaat die dan, download de update en verbind opnieuw om te installeren. Probeer het anders later opnieuw.',
    },
    commitUnanswered: {
      title: 'Verbinding verbroken bij de laatste stap',
      message:
        'Het apparaat heeft misschien nog de vorige firmware. Laat het aanstaan, verbind opnieuw en controleer de firmwareversie.',
    },
  },
  noReleaseTitle: 'Geen update beschikbaar',
  noReleaseMessage:
    'De updateserver heeft geen firmware voor {{name}}. Versie {{version}} blijft staan.',
};
