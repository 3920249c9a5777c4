import {testReportedFailsafe} from './support/testReportedFailsafe';

for (const [expectedAction, parameters, isPaused] of [
  ['none', {FS_GCS_ENABLE: 0, FS_THR_ENABLE: 1}],
  ['none', {FS_GCS_ENABLE: 1, FS_THR_ENABLE: 2}],
  ['stop', {FS_GCS_ENABLE: 2, FS_THR_ENABLE: 1, FS_ACTION: 2}],
  ['none', {FS_GCS_ENABLE: 2, FS_THR_ENABLE: 0}],
  ['return', {FS_GCS_ENABLE: 1, FS_THR_ENABLE: 1, FS_ACTION: 4}],
  ['stop', {FS_GCS_ENABLE: 1, FS_THR_ENABLE: 1, FS_ACTION: 4}, true],
]) {
  testReportedFailsafe(expectedAction, {
    hasReceiver: true,
    parameters,
    isPaused,
  });
}
