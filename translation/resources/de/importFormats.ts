import type {Translation} from '../en';

export const importFormats: Translation['importFormats'] = {
  fileCount: '{{fileCount, number}} Dateien',
  echoes: 'Die Echos kommen mit, für Wiedergabe und Bodenhärte.',
  unmapped:
    'Eine Aufzeichnung ohne GPS oder ohne Tiefen lässt sich abspielen, fehlt aber auf der Karte.',
  foreign: {
    garminFit:
      'Das sieht aus wie eine FIT-Datei von Garmin. Leadline liest dieses Format nicht. Öffne sie in Garmin Connect oder BaseCamp und exportiere sie als GPX.',
    garminAdm:
      'Das sieht aus wie eine ADM-Datei von Garmin. Leadline liest dieses Format nicht. Öffne am Plotter die Benutzerdaten, stelle den Dateityp auf GPX und speichere auf die Speicherkarte.',
    garminRsd:
      'Das sieht aus wie eine RSD-Datei von Garmin. Leadline liest dieses Format nicht. Öffne am Plotter die Benutzerdaten, stelle den Dateityp auf GPX und speichere auf die Speicherkarte. Die Tracks darin enthalten deine Tiefen.',
    garminQdc:
      'Das sieht aus wie eine QDC-Datei von Garmin Quickdraw. Leadline liest dieses Format nicht. Öffne am Plotter die Benutzerdaten, stelle den Dateityp auf GPX und speichere auf die Speicherkarte. Die Tracks darin enthalten deine Tiefen.',
    humminbirdHwr:
      'Das sieht aus wie eine HWR-Datei von Humminbird. Leadline liest dieses Format nicht. Exportiere die Navigationsdaten auf die Speicherkarte, öffne sie in HumminbirdPC und speichere sie als GPX.',
    humminbirdDat:
      'Das sieht aus wie eine DAT/SON-Datei von Humminbird. Leadline liest dieses Format nicht. Exportiere die Navigationsdaten auf die Speicherkarte, öffne sie in HumminbirdPC und speichere sie als GPX. Die Tracks darin enthalten deine Tiefen.',
    lowranceUsr:
      'Das sieht aus wie eine USR-Datei von Lowrance. Leadline liest dieses Format nicht. Exportiere am Plotter Wegpunkte, Routen und Trails noch einmal im Format GPX.',
    lowranceSlg:
      'Das sieht aus wie eine SLG-Datei von Lowrance. Leadline liest dieses Format nicht. Zeichne als SL2 oder SL3 auf oder exportiere deine Trails am Plotter als GPX.',
  },
  transducerOffset:
    'Die Tiefen enthalten die Gebertiefe des Echolots von {{offset}}.',
};
