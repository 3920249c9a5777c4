import type {Translation} from '../en';

export const playback: Translation['playback'] = {
  play: 'Afspelen',
  pause: 'Pauze',
  position: 'Afspeelpositie',
  speed: 'Afspeelsnelheid {{speed}}×',
  speedValue: '{{speed}}×',
  back: '10 seconden terug',
  forward: '10 seconden vooruit',
  failedTitle: 'Deze scan kan niet worden afgespeeld',
  failures: {
    missing:
      'Het bestand staat niet meer op deze telefoon. Zet een back-up terug om het te herstellen. Je andere scans zijn in orde.',
    corrupt:
      'Het bestand is beschadigd. Zet een back-up terug om het te herstellen. Je andere scans zijn in orde.',
    newerVersion:
      'Hij is opgenomen met een nieuwere Leadline. Werk de app bij om hem af te spelen.',
    empty: 'Hij bevat geen metingen.',
    unreadable: 'Het bestand kon niet worden gelezen. Probeer het opnieuw.',
  },
};
