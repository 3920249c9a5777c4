import {getDistanceM} from '../../models/geometry';
import {logEvent} from '../../models/log';
import type {Position} from '../../models/position';
import {WATER_RADIUS_M} from '../../models/water';
import type {BoatServices} from '../boat';
import type {DeviceServices} from '../connection';
import {getFreshPosition} from '../connection/selectors';
import type {CoreServices} from '../core';
import type {RodServices} from '../rods';
import type {SonarServices} from '../sonar';
import type {VisitService} from './VisitService';

const RECORDING_REPORT_INTERVAL_MS = 60_000;

type Dependencies = CoreServices &
  DeviceServices &
  SonarServices &
  BoatServices &
  RodServices & {visits: VisitService};

/** Listens to the angler's actions, not to the records, which an import or a restore changes too. */
export function reportVisitActivity(dependencies: Dependencies): void {
  const {autopilot, boatControls, connections, currentWater} = dependencies;
  const {disposer, launchSites, location} = dependencies;
  const {recorder, rods, sonar, visits} = dependencies;

  /** An action that takes time is reported with its start and its end. */
  function reportAtWater(waterId: string | null, ...timesMs: number[]): void {
    timesMs.forEach(timeMs => visits.reportActivity({waterId, timeMs}));
  }

  /** A boat without a fix may be on the workbench. */
  function reportAtPosition(
    position: Position | null,
    ...timesMs: number[]
  ): void {
    if (position) {
      currentWater.findWaterId(position).then(
        waterId => reportAtWater(waterId, ...timesMs),
        error => logEvent('Failed to find the water of an activity', error),
      );
    }
  }

  function getBoatPosition(): Position | null {
    return getFreshPosition(connections.store.getState().boat);
  }

  let recordingReportMs = -Infinity;
  const subscriptions = [
    autopilot.onStart(({startedAtMs}) =>
      reportAtPosition(getBoatPosition(), startedAtMs),
    ),
    autopilot.onRelease(({openPosition}) =>
      reportAtPosition(openPosition, Date.now()),
    ),
    boatControls.onRelease(({position}) =>
      reportAtPosition(position, Date.now()),
    ),
    recorder.onSoundings(({scan}) => {
      const {position} = sonar.getReading();
      const elapsedMs = performance.now() - recordingReportMs;
      if (position && elapsedMs >= RECORDING_REPORT_INTERVAL_MS) {
        recordingReportMs = performance.now();
        reportAtPosition(position, Date.parse(scan.startedAt), Date.now());
      }
    }),
    // The water of a scan without positions is settled only when it is saved.
    recorder.onStop(({scan}) => {
      if (scan?.endedAt) {
        reportAtWater(
          scan.waterId,
          Date.parse(scan.startedAt),
          Date.parse(scan.endedAt),
        );
      }
    }),
    rods.onCast(
      ({waterId, baitedAt}) =>
        baitedAt && reportAtWater(waterId, Date.parse(baitedAt)),
    ),
    // A launch site can also be selected at home, to plan from it.
    launchSites.onSelect(site => {
      const position = location.getPosition() ?? getBoatPosition();
      if (position && getDistanceM(position, site) <= WATER_RADIUS_M) {
        reportAtWater(site.waterId, Date.now());
      }
    }),
  ];
  subscriptions.forEach(unsubscribe => disposer.add(unsubscribe));
}
