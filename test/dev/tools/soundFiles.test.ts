// Measures the files that ship, without the generator's code.
import fs from 'node:fs';
import path from 'node:path';

import {cross, max, mean, median, pairs, range} from 'd3-array';

import {ALARM_NAMES, CUE_NAMES, SOUND_DURATION_MS} from '../../../models/sound';

const SOUND_NAMES = [...ALARM_NAMES, ...CUE_NAMES];
const HEADER_BYTES = 44;
const FRAME_MS = 25;
/** A phone's speaker loses about 12 dB per octave below this. */
const SPEAKER_CUTOFF_HZ = 800;

const toDecibels = amplitude => 20 * Math.log10(amplitude);
const getLevelDb = samples =>
  toDecibels(Math.sqrt(mean(samples, sample => sample ** 2) ?? 0));

function readSound(name) {
  const file = fs.readFileSync(
    path.join(__dirname, `../../../assets/sounds/${name}.wav`),
  );
  const samples = range(HEADER_BYTES, file.length, 2).map(
    offset => file.readInt16LE(offset) / 0x8000,
  );
  return {file, samples, rateHz: file.readUInt32LE(24)};
}

/** The level and pitch of each frame. The pitch comes from the zero crossings. */
function listFrames(name) {
  const {samples, rateHz} = readSound(name);
  const getIndex = timeMs => Math.round((timeMs * rateHz) / 1000);
  return range(0, SOUND_DURATION_MS, FRAME_MS).map(timeMs => {
    const frame = samples.slice(getIndex(timeMs), getIndex(timeMs + FRAME_MS));
    const cycleCount = pairs(frame).filter(([a, b]) => a < 0 && b >= 0).length;
    return {
      levelDb: getLevelDb(frame),
      pitchHz: (1000 * cycleCount) / FRAME_MS,
    };
  });
}

const FRAMES = Object.fromEntries(
  SOUND_NAMES.map(name => [name, listFrames(name)]),
);
const isAudible = ({levelDb}) => levelDb > -30;

/** The mean level of the audible frames after a second-order high-pass filter. */
function getSpeakerLevelDb(name) {
  const powers = FRAMES[name]
    .filter(isAudible)
    .map(
      ({levelDb, pitchHz}) =>
        10 ** (levelDb / 10) / (1 + (SPEAKER_CUTOFF_HZ / pitchHz) ** 4),
    );
  return 10 * Math.log10(mean(powers));
}

describe.each(SOUND_NAMES)('%s.wav', name => {
  it('is 16-bit mono PCM with consistent sizes', () => {
    const {file, rateHz} = readSound(name);
    expect({
      tags: [0, 8, 12, 36].map(start =>
        file.toString('ascii', start, start + 4),
      ),
      sizes: [4, 16, 28, 40].map(offset => file.readUInt32LE(offset)),
      format: [20, 22, 32, 34].map(offset => file.readUInt16LE(offset)),
    }).toEqual({
      tags: ['RIFF', 'WAVE', 'fmt ', 'data'],
      sizes: [file.length - 8, 16, 2 * rateHz, file.length - HEADER_BYTES],
      format: [1, 1, 2, 16],
    });
  });

  it("leaves 1 dB of headroom for the phone's resampler", () => {
    expect(toDecibels(max(readSound(name).samples, Math.abs))).toBeLessThan(-1);
  });
});

test.each(ALARM_NAMES)('alarm %s exceeds -8 dBFS on a speaker', name => {
  expect(getSpeakerLevelDb(name)).toBeGreaterThan(-8);
});

test.each(CUE_NAMES)('cue %s exceeds -16 dBFS on a speaker', name => {
  expect(getSpeakerLevelDb(name)).toBeGreaterThan(-16);
});

describe.each(
  cross(SOUND_NAMES, SOUND_NAMES).filter(([first, second]) => first < second),
)('%s and %s', (first, second) => {
  const framePairs = FRAMES[first].map((frame, index) => [
    frame,
    FRAMES[second][index],
  ]);

  it('differ in rhythm for at least 100 ms', () => {
    const frameCount = framePairs.filter(
      ([a, b]) => isAudible(a) !== isAudible(b),
    ).length;
    expect(frameCount * FRAME_MS).toBeGreaterThanOrEqual(100);
  });

  it('differ in pitch by over 2 semitones', () => {
    const semitones = framePairs
      .filter(frames => frames.every(isAudible))
      .map(([a, b]) => Math.abs(12 * Math.log2(a.pitchHz / b.pitchHz)));
    expect(median(semitones)).toBeGreaterThan(2);
  });
});
