export const importFormats = {
  fileCount: '{{fileCount, number}} files',
  echoes: 'The echoes come along, for playback and bottom hardness.',
  unmapped:
    'A log without GPS or without depths plays back, but is not on the map.',
  foreign: {
    garminFit:
      'This looks like a Garmin FIT file, which Leadline does not read. Open it in Garmin Connect or BaseCamp and export it as GPX.',
    garminAdm:
      'This looks like a Garmin ADM file, which Leadline does not read. On the plotter, open User Data, set the file type to GPX and save to the card.',
    garminRsd:
      'This looks like a Garmin RSD file, which Leadline does not read. On the plotter, open User Data, set the file type to GPX and save to the card. The tracks in that file carry your depths.',
    garminQdc:
      'This looks like a Garmin Quickdraw QDC file, which Leadline does not read. On the plotter, open User Data, set the file type to GPX and save to the card. The tracks in that file carry your depths.',
    humminbirdHwr:
      'This looks like a Humminbird HWR file, which Leadline does not read. Export the navigation data to the card, open it in HumminbirdPC and save it as GPX.',
    humminbirdDat:
      'This looks like a Humminbird DAT/SON file, which Leadline does not read. Export the navigation data to the card, open it in HumminbirdPC and save it as GPX. The tracks in that file carry your depths.',
    lowranceUsr:
      'This looks like a Lowrance USR file, which Leadline does not read. On the plotter, export your waypoints, routes and trails again, with GPX as the format.',
    lowranceSlg:
      'This looks like a Lowrance SLG file, which Leadline does not read. Log as SL2 or SL3, or export your trails from the plotter as GPX.',
  },
  transducerOffset:
    'Depths include the sounder’s transducer offset of {{offset}}.',
};
