import {type Position, toPosition} from '../../models/position';
import type {DeviceServices} from '../connection';
import type {CoreServices} from '../core';
import {ScanSeriesService} from '../scans/profiles/ScanSeriesService';
import {PingFinder} from '../scans/search/PingFinder';
import type {SonarServices} from '../sonar';
import {DepthMapService} from './DepthMapService';
import {MapLocator} from './MapLocator';

export interface DepthMapServices {
  depthMaps: DepthMapService;
  scanSeries: ScanSeriesService;
  pingFinder: PingFinder;
}

export function createDepthMapServices({
  adapters,
  connections,
  currentWater,
  disposer,
  lifecycle,
  recorder,
  records,
  scanLibrary,
  settings,
}: CoreServices & DeviceServices & SonarServices): DepthMapServices {
  let devicePosition: Position | null = null;
  const depthMaps = new DepthMapService({
    files: adapters.files,
    scans: records.scans,
    mapAreas: records.mapAreas,
    scanLibrary,
    settings,
    getFocus: () => devicePosition,
  });
  disposer.add(
    connections.onStatus(({status}) => {
      devicePosition = toPosition(status) ?? devicePosition;
    }),
  );
  disposer.add(() => depthMaps.dispose());
  // A kill may have come between a deletion and its cleanup.
  void depthMaps.removeDeletedScans();
  const locator = new MapLocator({files: adapters.files, records, depthMaps});
  currentWater.setLocator(locator);
  // No map is built in the background. On return it reads what the scan files have gained.
  const reloadScans = (): void => depthMaps.handleScansChange();
  disposer.add(
    records.onChange(tableName => {
      if (tableName === 'scans') {
        lifecycle.runInForeground(reloadScans);
        locator.handleScansChange();
      } else if (tableName === 'mapAreas') {
        depthMaps.handleAreasChange();
      }
    }),
  );
  disposer.add(
    settings.store.subscribe(() => depthMaps.handleSettingsChange()),
  );
  disposer.add(
    recorder.onSoundings(event =>
      lifecycle.isForeground()
        ? depthMaps.handleLiveSoundings(event)
        : lifecycle.runInForeground(reloadScans),
    ),
  );
  return {
    depthMaps,
    scanSeries: new ScanSeriesService({scanLibrary}),
    pingFinder: new PingFinder({files: adapters.files, scanLibrary}),
  };
}
