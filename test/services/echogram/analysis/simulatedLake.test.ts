import {ECHO_VARIANTS} from '../../../../dev/simulators/lake/echoVariants';
import {
  scoreFish,
  scoreWeed,
} from '../../../../dev/simulators/lake/scoreEchoAnalysis';

// One seed for each sample count. The `echoAnalysis` benchmark scores more seeds and every variant.
const SEEDS = [501, 502, 503];

describe.each(['unchanged', 'lowGain', 'linearScale'])('%s echoes', name => {
  test('give the true weed', () => {
    const score = scoreWeed(SEEDS, ECHO_VARIANTS[name]);
    expect(score.classAccuracy).toBeGreaterThan(0.9);
    expect(score.heightAccuracy).toBeGreaterThan(0.85);
  });

  test('give the true fish', () => {
    const score = scoreFish(SEEDS, ECHO_VARIANTS[name]);
    expect(score.precision).toBeGreaterThan(0.95);
    expect(score.recall).toBeGreaterThan(0.7);
  });
});
