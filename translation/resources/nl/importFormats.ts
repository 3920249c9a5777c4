import type {Translation} from '../en';

export const importFormats: Translation['importFormats'] = {
  fileCount: '{{fileCount, number}} bestanden',
  echoes: 'De echo’s gaan mee, voor afspelen en bodemhardheid.',
  unmapped:
    'Een log zonder gps of zonder dieptes kun je afspelen, maar staat niet op de kaart.',
  foreign: {
    garminFit:
      'Dit lijkt op een FIT-bestand van Garmin. Leadline leest dit formaat niet. Open het in Garmin Connect of BaseCamp en exporteer het als GPX.',
    garminAdm:
      'Dit lijkt op een ADM-bestand van Garmin. Leadline leest dit formaat niet. Open op de plotter de gebruikersgegevens, kies bestandstype GPX en sla het op de geheugenkaart op.',
    garminRsd:
      'Dit lijkt op een RSD-bestand van Garmin. Leadline leest dit formaat niet. Open op de plotter de gebruikersgegevens, kies bestandstype GPX en sla het op de geheugenkaart op. De tracks daarin bevatten je dieptes.',
    garminQdc:
      'Dit lijkt op een QDC-bestand van Garmin Quickdraw. Leadline leest dit formaat niet. Open op de plotter de gebruikersgegevens, kies bestandstype GPX en sla het op de geheugenkaart op. De tracks daarin bevatten je dieptes.',
    humminbirdHwr:
      'Dit lijkt op een HWR-bestand van Humminbird. Leadline leest dit formaat niet. Exporteer de navigatiegegevens naar de geheugenkaart, open ze in HumminbirdPC en sla ze op als GPX.',
    humminbirdDat:
      'Dit lijkt op een DAT/SON-bestand van Humminbird. Leadline leest dit formaat niet. Exporteer de navigatiegegevens naar de geheugenkaart, open ze in HumminbirdPC en sla ze op als GPX. De tracks daarin bevatten je dieptes.',
    lowranceUsr:
      'Dit lijkt op een USR-bestand van Lowrance. Leadline leest dit formaat niet. Exporteer op de plotter je waypoints, routes en trails opnieuw, als GPX.',
    lowranceSlg:
      'Dit lijkt op een SLG-bestand van Lowrance. Leadline leest dit formaat niet. Neem op als SL2 of SL3, of exporteer je trails van de plotter als GPX.',
  },
  transducerOffset:
    'De dieptes zijn inclusief de transducerdiepte van {{offset}}.',
};
