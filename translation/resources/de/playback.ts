import type {Translation} from '../en';

export const playback: Translation['playback'] = {
  play: 'Abspielen',
  pause: 'Pause',
  position: 'Wiedergabeposition',
  speed: 'Wiedergabetempo {{speed}}×',
  speedValue: '{{speed}}×',
  back: '10 Sekunden zurück',
  forward: '10 Sekunden vor',
  failedTitle: 'Dieser Scan lässt sich nicht abspielen',
  failures: {
    missing:
      'Seine Datei ist nicht mehr auf diesem Handy. Mit einem Backup bekommst du ihn zurück. Deine anderen Scans sind nicht betroffen.',
    corrupt:
      'Seine Datei ist beschädigt. Mit einem Backup bekommst du ihn zurück. Deine anderen Scans sind nicht betroffen.',
    newerVersion:
      'Er stammt aus einer neueren Leadline-Version. Aktualisiere die App, um ihn abzuspielen.',
    empty: 'Er enthält keine Messungen.',
    unreadable: 'Seine Datei konnte nicht gelesen werden. Versuche es erneut.',
  },
};
