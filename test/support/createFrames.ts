const SAMPLE_COUNT = 240;
export const WATER_LEVEL = 20;
export const BOTTOM_LEVEL = 200;
export const FRAME_POSITION = {lat: 52.5, lon: 13.25};

/** A frame whose echo is weak above `depthM` and strong from there down. */
export function createFrame({
  depthM = 3,
  rangeM = 8,
  sampleCount = SAMPLE_COUNT,
  ...fields
} = {}) {
  const echo = Uint8Array.from({length: sampleCount}, (_, index) =>
    depthM !== null && ((index + 0.5) * rangeM) / sampleCount >= depthM
      ? BOTTOM_LEVEL
      : WATER_LEVEL,
  );
  return {
    t: 0,
    depthM,
    rangeM,
    echo,
    tempC: 12.5,
    fish: [],
    ...FRAME_POSITION,
    ...fields,
  };
}

/** `getFields` receives each frame's index. The frames are 100 ms apart. */
export function createFrames(count, getFields = () => ({})) {
  return Array.from({length: count}, (_, index) =>
    createFrame({t: index * 100, ...getFields(index)}),
  );
}

export function createPings(count, getFields = undefined) {
  return createFrames(count, getFields).map(frame => ({
    hardness: null,
    ...frame,
  }));
}
