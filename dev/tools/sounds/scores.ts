import {SOUND_DURATION_MS, type SoundName} from '../../../models/sound';

export interface Note {
  startMs: number;
  durationMs: number;
  startHz: number;
  endHz: number;
}

export interface Score {
  /** An alarm is sustained and near full scale; a cue is quieter and decays like a bell. */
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

/** Each has its own rhythm and contour. A phone's speaker gives little below 800 Hz. */
export const SCORES: Record<SoundName, Score> = {
  // A two-tone siren.
  linkLost: createAlarm(
    ...[0, 600].flatMap(startMs => [
      createNote(startMs, 300, 1320),
      createNote(startMs + 300, 300, 990),
    ]),
  ),
  // Two blasts of a horn.
  stuck: createAlarm(createNote(0, 400, 830), createNote(500, 400, 830)),
  // A rising whoop.
  failsafe: createAlarm(createNote(0, 950, 800, 2000)),
  // Three falling steps.
  lowBattery: createAlarm(
    createNote(0, 200, 2090),
    createNote(260, 200, 1570),
    createNote(520, 380, 1050),
  ),
  // Rapid beeps, like a parking sensor.
  shallow: createAlarm(
    ...[0, 150, 300, 450, 600, 750].map(startMs =>
      createNote(startMs, 90, 1760),
    ),
  ),
  warning: createCue(createNote(0, 260, 1568), createNote(220, 420, 1175)),
  arrival: createCue(
    createNote(0, 200, 1047),
    createNote(140, 200, 1319),
    createNote(280, 550, 2093),
  ),
  // A drop of water.
  release: createCue(createNote(0, 160, 900, 2400)),
  fish: createCue(createNote(0, 70, 2637), createNote(160, 130, 2637)),
};
