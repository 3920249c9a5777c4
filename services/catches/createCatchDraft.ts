import {v4 as createUuid} from 'uuid';
import {z} from 'zod';

import {catchRecordSchema, createEmptyCatch} from '../../models/catchRecord';
import {dateSchema} from '../../models/fields';
import {getDistanceM} from '../../models/geometry';
import type {Position} from '../../models/position';
import {isRodOut, type Rod, type RodWithSpot} from '../../models/rod';
import type {Spot} from '../../models/spot';
import {isTimedOut} from '../../models/visit';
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

/** A spot that was moved less than this since the baiting was only corrected. */
const MAX_SPOT_OFFSET_M = 10;

export const catchDraftSchema = z.object({
  /** It already has its ID, so saving it twice stores one catch. */
  record: catchRecordSchema,
  spotName: z.string().nullable(),
  /** When the temperature was measured; null when it is live or unknown. */
  waterTempAt: dateSchema.nullable(),
  hasSaveFailed: z.boolean(),
});

export type CatchDraft = z.infer<typeof catchDraftSchema>;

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
  const bait = rod && findBait(dependencies, rod, nowMs);
  const position =
    bait?.position ?? rod?.spot ?? location.getPosition() ?? site;
  const spot =
    rod?.spot &&
    position &&
    getDistanceM(rod.spot, position) <= MAX_SPOT_OFFSET_M
      ? rod.spot
      : null;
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
    hasSaveFailed: false,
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
      baitDurationS: bait?.durationS ?? null,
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

/** Null for a rod that is reeled in, or whose `baitedAt` is left over from packing up. */
function findBait(
  {visits}: DraftDependencies,
  rod: Rod,
  nowMs: number,
): {position: Position | null; durationS: number | null} | null {
  const {baitedAt, baitPosition, waterId} = rod;
  if (
    !baitedAt ||
    !isRodOut(rod, nowMs) ||
    visits.hasLeftSince(waterId, baitedAt)
  ) {
    return null;
  }
  const durationS = Math.round((nowMs - Date.parse(baitedAt)) / 1000);
  return {position: baitPosition, durationS: durationS < 0 ? null : durationS};
}
