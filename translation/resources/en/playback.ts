export const playback = {
  title: 'Playback',
  play: 'Play',
  pause: 'Pause',
  position: 'Playback position',
  speed: 'Playback speed {{speed}}×',
  speedValue: '{{speed}}×',
  back: 'Back 10 seconds',
  forward: 'Forward 10 seconds',
  stats: {minDepthM: 'Shallowest', avgDepthM: 'Average', maxDepthM: 'Deepest'},
  failedTitle: 'This scan cannot be played',
  failures: {
    deleted: 'It has been deleted.',
    missing:
      'Its file is no longer on this phone. Restore a backup to get it back. Your other scans are not affected.',
    corrupt:
      'Its file is damaged. Restore a backup to get it back. Your other scans are not affected.',
    newerVersion:
      'It was recorded by a newer Leadline. Update the app to play it.',
    empty: 'It holds no readings.',
    unreadable: 'Its file could not be read. Try again.',
  },
};
