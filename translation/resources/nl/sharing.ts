import type {Translation} from '../en';

export const sharing: Translation['sharing'] = {
  title: 'Water delen',
  hint: 'Als afbeelding, of als bestand voor een vriend met Leadline',
  sharePicture: 'Afbeelding delen',
  shareFile: 'Bestand delen',
  fileTitle: 'Bestand van ongeveer {{size}}\u00A0MB',
  fileHint:
    'Je vaste zones en de dieptes langs je sporen, zonder begin, stops en einde. Een spoor dat bij een niet-aangevinkte stek keert of eindigt, valt weg, tenzij het een gebied bestrijkt.',
  echoes: 'Echo’s meesturen',
  echoesHint: 'Om af te spelen. Ongeveer {{size}}\u00A0MB extra.',
  privacyTitle: 'Je stekken blijven geheim',
  privacyHint:
    'Alleen aangevinkte stekken, oeverstekken en routes gaan mee. Vangsten en hengels nooit.',
  kinds: {
    spots: 'Stekken',
    launchSites: 'Oeverstekken',
    routes: 'Routes',
  },
  selectAll: 'Alles aan',
  selectNone: 'Alles uit',
  routeNeedsSpots:
    'Deze zou geheime plekken verraden. Vink eerst de stekken erop aan.',
  routeShortened_one: 'Zonder {{count}} punt op een geheime plek',
  routeShortened_other: 'Zonder {{count}} punten op geheime plekken',
  emptyTitle: 'Nog niets te delen',
  emptyMessage: 'Neem hier eerst een scan op of bewaar een stek.',
  failedTitle: 'Delen lukt nu niet',
  picture: {
    preview: 'Voorbeeld van de kaartafbeelding',
    legend: 'Diepte in {{unit}}',
    summary: '{{area}} gepeild · tot {{depth}} diep',
  },
  importNote:
    'De dieptes worden aan jouw waterpeil aangepast zodra ze je eigen scans overlappen.',
  shorelineOmitted:
    'De gedeelde oever is weggelaten, omdat je eigen scans verder reiken.',
  errors: {
    newer:
      'Dit water komt van een nieuwere Leadline. Werk de app bij om het te importeren.',
    truncated:
      'Dit gedeelde water is onvolledig. Download het opnieuw of vraag een nieuwe kopie.',
    corrupt: 'Dit gedeelde water is beschadigd. Vraag een nieuwe kopie.',
    notAlone:
      'Een van deze bestanden is een gedeeld water. Importeer het apart.',
    notBackup:
      'Dit is een gedeeld water, geen back-up. Importeer het via Instellingen.',
    tooLarge:
      'Eén bestand bevat hoogstens 4\u00A0GB, 200 zones en 20.000 items. Laat de echo’s weg of deel minder.',
    empty: 'Het bestand zou leeg zijn. Vink eerst een stek of oeverstek aan.',
  },
};
