import type {DeviceServices} from '../connection';
import type {CoreServices} from '../core';
import {ScanLibrary} from '../scans/ScanLibrary';
import {raiseRecordingAlerts} from './raiseRecordingAlerts';
import {ScanRecorder} from './ScanRecorder';
import {SonarService} from './SonarService';

export interface SonarServices {
  sonar: SonarService;
  recorder: ScanRecorder;
  scanLibrary: ScanLibrary;
}

export function createSonarServices({
  adapters: {files, appState},
  alerts,
  connections,
  currentWater,
  disposer,
  journal,
  keepAwake,
  lifecycle,
  location,
  records: {scans},
  settings,
}: CoreServices & DeviceServices): SonarServices {
  const sonar = new SonarService({connections, lifecycle, location, settings});
  const recorder = new ScanRecorder({
    sonar,
    files,
    scans,
    currentWater,
    settings,
    keepAwake,
    appState,
  });
  const scanLibrary = new ScanLibrary({files, scans, journal, recorder});
  raiseRecordingAlerts({alerts, disposer, recorder, sonar});
  disposer.add(() => sonar.dispose());
  disposer.add(() => recorder.stop());
  return {sonar, recorder, scanLibrary};
}
