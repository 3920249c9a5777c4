import {v4 as createUuid} from 'uuid';

import {logWarning} from '../../models/log';
import {isWaypointAtSpot} from '../../models/missionWaypoint';
import type {Position} from '../../models/position';
import type {CoreServices} from '../core';
import type {AutopilotService} from './AutopilotService';
import type {BoatControlService} from './BoatControlService';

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
  rodNumber: number | null;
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
    rodNumber,
  }: Release): Promise<void> {
    try {
      const waterId = await currentWater.findWaterId(position);
      const spot =
        target &&
        (await records.spots.list({waterId})).find(candidate =>
          isWaypointAtSpot(target, candidate),
        );
      await records.baitDrops.save({
        id,
        ...position,
        releasedAt: new Date(timeMs).toISOString(),
        hopperIndexes: [hopperIndex],
        waterId,
        spotId: spot?.id ?? null,
        rodNumber,
      });
    } catch (error) {
      logWarning(`Failed to save bait drop ${id}`, error);
    }
  }

  disposer.add(
    autopilot.onRelease(release => {
      const {hopperIndex, mission, openPosition, position, timeMs} = release;
      saveDrop({
        // A restart can confirm a release again, which then replaces its record.
        id: `${release.startedAtMs}-${release.waypointIndex}`,
        hopperIndex,
        position: openPosition ?? position,
        timeMs,
        target: position,
        rodNumber: mission.rod?.number ?? null,
      });
    }),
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
          rodNumber: null,
        });
      }
    }),
  );
}
