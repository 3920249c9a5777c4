export const playback = {
  play: 'Play',
  pause: 'Pause',
  position: 'Playback position',
  speed: 'Playback speed {{speed}}×',
  speedValue: '{{speed}}×',
  back: 'Back 10 seconds',
  forward: 'Forward 10 seconds',
  failedTitle: 'This scan cannot be played',
  failures: {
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
