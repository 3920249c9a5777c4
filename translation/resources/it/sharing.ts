import type {Translation} from '../en';

export const sharing: Translation['sharing'] = {
  title: 'Condividi il lago',
  hint: 'Come immagine, o come file per il Leadline di un amico',
  sharePicture: 'Invia immagine',
  shareFile: 'Invia file',
  fileTitle: 'File di circa {{size}}\u00A0MB',
  fileHint:
    'Le tue aree permanenti e le profondità lungo le tue tracce, senza partenze, soste e arrivi. Una traccia che svolta o finisce su uno spot non spuntato viene esclusa, a meno che copra una superficie.',
  echoes: 'Includi gli echi',
  echoesHint: 'Per la riproduzione. Circa {{size}}\u00A0MB in più.',
  privacyTitle: 'I tuoi spot restano segreti',
  privacyHint:
    'Sono inclusi solo gli spot, le postazioni e le rotte che spunti. Catture e canne mai.',
  kinds: {
    spots: 'Spot',
    launchSites: 'Postazioni',
    routes: 'Rotte',
  },
  selectAll: 'Spunta tutto',
  selectNone: 'Togli tutto',
  routeNeedsSpots: 'Rivelerebbe posti segreti. Spunta prima i suoi spot.',
  routeShortened_one: 'Senza {{count}} punto in un posto segreto',
  routeShortened_other: 'Senza {{count}} punti in posti segreti',
  emptyTitle: 'Ancora niente da condividere',
  emptyMessage: 'Prima registra qui una scansione o salva uno spot.',
  failedTitle: 'Ora non si può condividere',
  picture: {
    preview: 'Anteprima dell’immagine della mappa',
    legend: 'Profondità in {{unit}}',
    summary: '{{area}} rilevati · fino a {{depth}} di profondità',
  },
  importNote:
    'Le profondità vengono adattate al tuo livello dell’acqua appena si sovrappongono alle tue scansioni.',
  shorelineOmitted:
    'La riva condivisa è stata esclusa perché le tue scansioni vanno oltre.',
  errors: {
    newer:
      'Questo file è di una versione più recente di Leadline. Aggiorna l’app per importarlo.',
    truncated:
      'Questo file condiviso è incompleto. Scaricalo di nuovo o chiedi una nuova copia.',
    corrupt: 'Questo file condiviso è danneggiato. Chiedi una nuova copia.',
    notAlone: 'Uno di questi file è un lago condiviso. Importalo da solo.',
    notBackup:
      'Questo è un lago condiviso, non un backup. Importalo da Opzioni.',
    tooLarge:
      'Un file contiene fino a 4\u00A0GB, 200 aree e 20.000 voci. Escludi gli echi o condividi meno.',
    empty: 'Il file sarebbe vuoto. Spunta prima uno spot o una postazione.',
  },
};
