import {testReportedFailsafe} from './support/testReportedFailsafe';

for (const [expectedAction, parameters, isPaused] of [
  ['none', {FS_GCS_ENABLE: 2}],
  ['return', {FS_GCS_ENABLE: 1, FS_ACTION: 1}],
  ['stop', {FS_GCS_ENABLE: 1, FS_ACTION: 5}],
  ['positionHold', {FS_GCS_ENABLE: 1, FS_ACTION: 6}],
  ['stop', {FS_GCS_ENABLE: 1, FS_ACTION: 4}, true],
  ['return', {FS_GCS_ENABLE: 1, FS_ACTION: 4, FS_OPTIONS: 1}, true],
]) {
  testReportedFailsafe(expectedAction, {
    hasReceiver: false,
    parameters: parameters,
    isPaused,
  });
}
