import {max, sum} from 'd3-array';

import type {Note, Score} from './scores';

/** Keeps the highest harmonic below the cutoff of the phone's resampler. */
const SAMPLE_RATE_HZ = 16_000;
const HEADER_BYTES = 44;
/** A note that starts or ends faster clicks. */
const FADE_MS = 6;

/** Each `peak` leaves 1 dB of headroom, because resampling can overshoot. */
const VOICES = {
  alarm: {harmonicGains: [1, 0.2, 0.33], decayRate: 0, peak: 0.89},
  cue: {harmonicGains: [1, 0.2], decayRate: 2, peak: 0.6},
};

function getNoteSample(
  {startMs, durationMs, startHz, endHz}: Note,
  voice: Score['voice'],
  timeMs: number,
): number {
  const elapsedMs = timeMs - startMs;
  if (elapsedMs < 0 || elapsedMs > durationMs) {
    return 0;
  }
  const {harmonicGains, decayRate} = VOICES[voice];
  const fraction = elapsedMs / durationMs;
  const meanHz = startHz + ((endHz - startHz) * fraction) / 2;
  const phase = (2 * Math.PI * meanHz * elapsedMs) / 1000;
  const envelope =
    Math.min(1, elapsedMs / FADE_MS, (durationMs - elapsedMs) / FADE_MS) *
    Math.exp(-decayRate * fraction);
  return (
    envelope *
    sum(harmonicGains, (gain, index) => gain * Math.sin((index + 1) * phase))
  );
}

/** 16-bit mono PCM. */
export function createWavFile({voice, durationMs, notes}: Score): Buffer {
  const samples = Array.from(
    {length: Math.round((durationMs * SAMPLE_RATE_HZ) / 1000)},
    (_, index) =>
      sum(notes, note =>
        getNoteSample(note, voice, (1000 * index) / SAMPLE_RATE_HZ),
      ),
  );
  const scale = (VOICES[voice].peak * 0x7fff) / max(samples, Math.abs)!;

  const file = Buffer.alloc(HEADER_BYTES + 2 * samples.length);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  file.writeUInt32LE(16, 16); // Size of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // Channels
  file.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  file.writeUInt32LE(2 * SAMPLE_RATE_HZ, 28); // Bytes per second
  file.writeUInt16LE(2, 32); // Bytes per sample
  file.writeUInt16LE(16, 34); // Bits per sample
  file.write('data', 36);
  file.writeUInt32LE(file.length - HEADER_BYTES, 40);
  samples.forEach((sample, index) =>
    file.writeInt16LE(Math.round(sample * scale), HEADER_BYTES + 2 * index),
  );
  return file;
}
