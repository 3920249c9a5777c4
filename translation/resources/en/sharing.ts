export const sharing = {
  title: 'Share water',
  hint: 'As a picture, or as a file for a friend’s Leadline',
  sharePicture: 'Share picture',
  shareFile: 'Share file',
  fileTitle: 'File of about {{size}}\u00A0MB',
  fileHint:
    'Your permanent areas, and the depths along your tracks without their starts, stops and ends. A track that turns or ends at an unticked spot is left out, unless it covers an area.',
  echoes: 'Include echoes',
  echoesHint: 'For playback. Adds about {{size}}\u00A0MB.',
  privacyTitle: 'Your spots stay secret',
  privacyHint:
    'Only the spots, swims and routes that you tick go along. Catches and rods never do.',
  kinds: {
    spots: 'Spots',
    launchSites: 'Swims',
    routes: 'Routes',
  },
  selectAll: 'Tick all',
  selectNone: 'Untick all',
  routeNeedsSpots:
    'It would give away secret places. Tick the spots on it first.',
  routeShortened_one: 'Without {{count}} point at a secret place',
  routeShortened_other: 'Without {{count}} points at secret places',
  emptyTitle: 'Nothing to share yet',
  emptyMessage: 'Record a scan or save a spot on this water first.',
  failedTitle: 'Can’t share right now',
  picture: {
    preview: 'Preview of the map picture',
    legend: 'Depth in {{unit}}',
    summary: '{{area}} surveyed · up to {{depth}} deep',
  },
  importNote:
    'The depths are matched to your water level once they overlap your own scans.',
  shorelineOmitted:
    'The shared bank was left out, because your own scans reach beyond it.',
  errors: {
    newer:
      'This water was shared from a newer Leadline. Update the app to import it.',
    truncated:
      'This shared water is incomplete. Download it again, or ask for a new copy.',
    corrupt: 'This shared water is damaged. Ask for a new copy.',
    notAlone: 'One of these files is a shared water. Import it on its own.',
    notBackup:
      'This is a shared water, not a backup. Add it to your records under “Import” in Settings.',
    tooLarge:
      'One file holds up to 4\u00A0GB, 200 areas and 20,000 records. Leave out the echoes, or share less.',
    empty: 'The file would be empty. Tick a spot or a swim first.',
  },
};
