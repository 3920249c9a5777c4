export const deviceless = {
  title: 'Works without a device',
  import: 'Import a file',
  importHint: 'Depth maps from sonar logs',
  spots: 'Spots and casting',
  spotsHint: 'Distance and bearing on the map',
  catch: 'Log a catch',
  catchHint: 'Weight, bait and photos',
};
