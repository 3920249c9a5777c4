import {v4 as createUuid} from 'uuid';

import {getDistanceM} from '../../models/geometry';
import {logWarning} from '../../models/log';
import type {Position} from '../../models/position';
import type {CoreServices} from '../core';
import type {AutopilotService} from './AutopilotService';
import type {BoatControlService} from './BoatControlService';

/** A waypoint at a spot has the spot's own position. */
const SPOT_TOLERANCE_M = 0.1;

interface Dependencies extends CoreServices {
  autopilot: AutopilotService;
  boatControls: BoatControlService;
}

interface Release {
  id: string;
  hopperIndex: number;
  position: Position;
  timeMs: number;
  /** Null for a release by hand. */
  target: Position | null;
}

/** Stores each confirmed release that has a position. */
export function recordBaitDrops(dependencies: Dependencies): void {
  const {autopilot, boatControls, currentWater, disposer, records} =
    dependencies;

  async function saveDrop({
    id,
    hopperIndex,
    position,
    timeMs,
    target,
  }: Release): Promise<void> {
    try {
      const waterId = await currentWater.findWaterId(position);
      const spot =
        target &&
        (await records.spots.list({waterId})).find(
          candidate => getDistanceM(candidate, target) <= SPOT_TOLERANCE_M,
        );
      await records.baitDrops.save({
        id,
        ...position,
        releasedAt: new Date(timeMs).toISOString(),
        hopperIndexes: [hopperIndex],
        waterId,
        spotId: spot?.id ?? null,
        rodNumber: null,
      });
    } catch (error) {
      logWarning(`Failed to save bait drop ${id}`, error);
    }
  }

  disposer.add(
    autopilot.onRelease(
      ({hopperIndex, openPosition, position, startedAtMs, waypointIndex}) => {
        saveDrop({
          // A restart can confirm a release again, which then replaces its record.
          id: `${startedAtMs}-${waypointIndex}`,
          hopperIndex,
          position: openPosition ?? position,
          // A release during a link gap can be confirmed hours later; the start is nearer to it.
          timeMs: openPosition ? Date.now() : startedAtMs,
          target: position,
        });
      },
    ),
  );
  disposer.add(
    boatControls.onRelease(({hopperIndex, position}) => {
      if (position) {
        saveDrop({
          id: createUuid(),
          hopperIndex,
          position,
          timeMs: Date.now(),
          target: null,
        });
      }
    }),
  );
}
