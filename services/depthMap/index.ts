import type {CoreServices} from '../core';
import {ScanSeriesService} from '../profiles/ScanSeriesService';
import type {SonarServices} from '../sonar';
import {DepthMapService} from './DepthMapService';

export interface DepthMapServices {
  depthMaps: DepthMapService;
  scanSeries: ScanSeriesService;
}

export function createDepthMapServices({
  disposer,
  recorder,
  records,
  scanLibrary,
  settings,
}: CoreServices & SonarServices): DepthMapServices {
  const depthMaps = new DepthMapService({
    scans: records.scans,
    scanLibrary,
    settings,
  });
  disposer.add(() => depthMaps.dispose());
  disposer.add(
    records.onChange(tableName => {
      if (tableName === 'scans') {
        depthMaps.handleScansChange();
      }
    }),
  );
  disposer.add(
    settings.store.subscribe(() => depthMaps.handleSettingsChange()),
  );
  disposer.add(
    recorder.onSoundings(event => depthMaps.handleLiveSoundings(event)),
  );
  return {depthMaps, scanSeries: new ScanSeriesService({scanLibrary})};
}
