import {SOUND_DURATION_MS, type SoundName} from '../../../models/sound';

export interface Note {
  startMs: number;
  durationMs: number;
  startHz: number;
  endHz: number;
}

export interface Score {
  /** An alarm is sustained and at full scale; a cue decays like a bell, at a third of it. */
  voice: 'alarm' | 'cue';
  /** An alarm's includes the pause before it repeats. */
  durationMs: number;
  notes: Note[];
}

function createNote(
  startMs: number,
  durationMs: number,
  startHz: number,
  endHz = startHz,
): Note {
  return {startMs, durationMs, startHz, endHz};
}

function createAlarm(...notes: Note[]): Score {
  return {voice: 'alarm', durationMs: SOUND_DURATION_MS, notes};
}

function createCue(...notes: Note[]): Score {
  const endTimesMs = notes.map(note => note.startMs + note.durationMs);
  return {voice: 'cue', durationMs: Math.max(...endTimesMs), notes};
}

/** Each has its own rhythm and contour. A phone's speaker gives little below 500 Hz. */
export const SCORES: Record<SoundName, Score> = {
  // A two-tone siren.
  linkLost: createAlarm(
    ...[0, 600].flatMap(startMs => [
      createNote(startMs, 300, 1320),
      createNote(startMs + 300, 300, 990),
    ]),
  ),
  // Two blasts of a horn.
  stuck: createAlarm(createNote(0, 400, 520), createNote(500, 400, 520)),
  // A rising whoop.
  failsafe: createAlarm(createNote(0, 950, 600, 1600)),
  // Three falling steps.
  lowBattery: createAlarm(
    createNote(0, 200, 1400),
    createNote(260, 200, 1050),
    createNote(520, 380, 700),
  ),
  // Rapid beeps, like a parking sensor.
  shallow: createAlarm(
    ...[0, 150, 300, 450, 600, 750].map(startMs =>
      createNote(startMs, 90, 1760),
    ),
  ),
  warning: createCue(createNote(0, 260, 880), createNote(220, 420, 622)),
  arrival: createCue(
    createNote(0, 200, 784),
    createNote(140, 200, 988),
    createNote(280, 450, 1319),
  ),
  // A drop of water.
  release: createCue(createNote(0, 220, 550, 1700)),
  fish: createCue(createNote(0, 90, 1568), createNote(110, 130, 1568)),
};
