import {EchoSynthesizer} from '../../../dev/simulators/lake/EchoSynthesizer';
import {
  getBottom,
  LAKE_PROJECTION,
  LANDMARKS,
} from '../../../dev/simulators/lake/lake';
import {estimateHardness} from '../../../models/hardness';

function getMean(frames, getValue) {
  return (
    frames.reduce((sum, frame) => sum + getValue(frame), 0) / frames.length
  );
}

function createFrames(getPosition, frameCount = 20) {
  const synthesizer = new EchoSynthesizer(480);
  return Array.from({length: frameCount}, (_, index) =>
    synthesizer.createFrame(getPosition(index), 100 * index),
  );
}

function createTransect() {
  return createFrames(
    index => LAKE_PROJECTION.unproject({x: 0, y: index / 8 - 130}),
    2000,
  );
}

/** Mean intensity at `depthM` over `frames`. */
function getIntensity(frames, depthM) {
  return getMean(
    frames,
    ({echo, rangeM}) => echo[Math.floor((depthM / rangeM) * echo.length)],
  );
}

test('the same calls give the same frames', () => {
  const getPosition = () => LANDMARKS.siltBed;
  expect(createFrames(getPosition)).toEqual(createFrames(getPosition));
});

test('the bottom echo starts at the reported depth', () => {
  const frames = createFrames(() => LANDMARKS.dropOff);
  const {depthM} = frames[0];
  expect(getIntensity(frames, depthM - 0.2)).toBeLessThan(90);
  expect(getIntensity(frames, depthM + 0.1)).toBeGreaterThan(170);
});

test('a hard bottom has a second echo at twice its depth', () => {
  const frames = createFrames(() => LANDMARKS.gravelBar);
  const {depthM} = frames[0];
  expect(getIntensity(frames, 2 * depthM + 0.1)).toBeGreaterThan(
    getIntensity(frames, 2 * depthM - 0.3) + 20,
  );
});

test('weed shows above the bottom', () => {
  const frames = createFrames(() => LANDMARKS.weedBed);
  expect(getIntensity(frames, frames[0].depthM - 0.5)).toBeGreaterThan(100);
});

test('the app reads gravel as hard and silt as soft', () => {
  const getHardness = position =>
    getMean(
      createFrames(() => position),
      estimateHardness,
    );
  expect(getHardness(LANDMARKS.gravelBar)).toBeGreaterThan(0.8);
  expect(getHardness(LANDMARKS.siltBed)).toBeLessThan(0.35);
});

test('the range changes to keep the bottom inside it', () => {
  const frames = createTransect();
  expect(new Set(frames.map(({rangeM}) => rangeM)).size).toBeGreaterThan(2);
  expect(frames.filter(({depthM, rangeM}) => depthM >= rangeM)).toHaveLength(0);
});

test('fish are reported above the bottom', () => {
  const clearancesM = createTransect().flatMap(({fish, depthM}) =>
    fish.map(target => depthM - target.depthM),
  );
  expect(clearancesM.length).toBeGreaterThan(10);
  expect(Math.min(...clearancesM)).toBeGreaterThan(0);
});

test('land gives no bottom lock', () => {
  expect(getBottom(LANDMARKS.island).depthM).toBeLessThan(0);
  expect(createFrames(() => LANDMARKS.island)[0].depthM).toBeNull();
});
