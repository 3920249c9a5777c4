import {v4 as createUuid} from 'uuid';

import {type CatchRecord, createEmptyCatch} from '../../models/catchRecord';
import type {Rod, RodWithSpot} from '../../models/rod';
import type {Spot} from '../../models/spot';
import {isTimedOut, type Visit} from '../../models/visit';
import type {CoreServices} from '../core';
import type {DepthMapServices} from '../depthMap';
import type {RodServices} from '../rods';
import type {SonarServices} from '../sonar';
import {getWaterTempC} from './recordWaterTemperature';
import type {VisitService} from './VisitService';

export type DraftDependencies = CoreServices &
  RodServices &
  SonarServices &
  DepthMapServices & {visits: VisitService};

export interface CatchDraft {
  /** It already has its ID, so saving it twice stores one catch. */
  record: CatchRecord;
  spotName: string | null;
  /** When the temperature was measured; null when it is live or unknown. */
  waterTempAt: string | null;
}

/** A fish on `rod` now, with only the values that have evidence. It reads no storage, which can be busy or failing. */
export function createCatchDraft(
  dependencies: DraftDependencies,
  rod: RodWithSpot | null,
): CatchDraft {
  const {currentWater, launchSites, location, sonar, visits} = dependencies;
  const nowMs = Date.now();
  const unfinishedVisit = visits.store.getState().visit;
  const {waterId} = rod ?? unfinishedVisit ?? currentWater.store.getState();
  const visit = unfinishedVisit?.waterId === waterId ? unfinishedVisit : null;
  const {selectedSite} = launchSites.store.getState();
  const site = selectedSite?.waterId === waterId ? selectedSite : null;
  const spot = rod?.spot ?? null;
  const position = spot ?? location.getPosition() ?? site;
  const liveTempC = getWaterTempC(sonar.store.getState());
  const {waterTempC, waterTempAt} =
    liveTempC === null &&
    visit?.waterTempAt &&
    !isTimedOut(visit.waterTempAt, nowMs)
      ? visit
      : {waterTempC: liveTempC, waterTempAt: null};
  return {
    spotName: spot?.name ?? null,
    waterTempAt,
    record: {
      ...createEmptyCatch(createUuid(), nowMs),
      lat: position?.lat ?? null,
      lon: position?.lon ?? null,
      waterId,
      spotId: spot?.id ?? null,
      launchSiteId: site?.id ?? null,
      rodNumber: rod?.number ?? null,
      depthM: spot && getSpotDepthM(dependencies, spot),
      waterTempC,
      baitDurationS: rod && visit && getBaitDurationS(rod, visit, nowMs),
    },
  };
}

/** At today's level if the water's map is open and knows it; a fish does not wait for a map. */
function getSpotDepthM(
  {depthMaps}: DraftDependencies,
  spot: Spot,
): number | null {
  const map = spot.waterId === null ? undefined : depthMaps.find(spot.waterId);
  const levelM = map?.store.getState().todayLevelM;
  return (levelM ? map?.getDepth(spot, levelM)?.depthM : null) ?? spot.depthM;
}

/** A time from before the visit is left over from packing up. */
function getBaitDurationS(
  {baitedAt}: Rod,
  visit: Visit,
  nowMs: number,
): number | null {
  if (baitedAt === null || baitedAt < visit.startedAt) {
    return null;
  }
  const durationS = Math.round((nowMs - Date.parse(baitedAt)) / 1000);
  return durationS < 0 ? null : durationS;
}
