import {range} from 'd3-array';

import {SurveyCoverage} from '../../models/surveyCoverage';
import {getLakePosition} from '../support/createRecord';

function createPass(northM, isRecorded = false) {
  return {
    from: getLakePosition(0, northM),
    to: getLakePosition(40, northM),
    isRecorded,
  };
}

function getRecordedFlags(northM, eastsM) {
  const coverage = new SurveyCoverage([createPass(0), createPass(3)]);
  eastsM.forEach(eastM => coverage.addSounding(getLakePosition(eastM, northM)));
  return coverage.getPasses().map(pass => pass.isRecorded);
}

it('counts 1 Hz soundings beside the line for the nearest pass only', () => {
  expect(getRecordedFlags(1, range(1, 40, 2))).toEqual([true, false]);
});

it('counts a pass with a 12 m gap as missed', () => {
  const eastsM = [...range(0, 15), ...range(26, 40)];
  expect(getRecordedFlags(0, eastsM)).toEqual([false, false]);
});

it('counts soundings for the second of two passes on one line', () => {
  const second = {
    ...createPass(0),
    from: getLakePosition(60, 0),
    to: getLakePosition(100, 0),
  };
  const coverage = new SurveyCoverage([createPass(0), second]);
  range(61, 100, 2).forEach(eastM =>
    coverage.addSounding(getLakePosition(eastM, 2.5)),
  );
  expect(coverage.getPasses().map(pass => pass.isRecorded)).toEqual([
    false,
    true,
  ]);
});

it('counts a pass that was driven halfway to its neighbour', () => {
  expect(getRecordedFlags(1.6, range(1, 40, 2))[0]).toBe(true);
});
