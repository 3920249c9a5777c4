import type {BoatStatus} from '../../models/boatStatus';
import type {DeviceKind} from '../../models/device';
import {
  toPosition,
  type OptionalPosition,
  type Position,
} from '../../models/position';
import {
  LivePositionFilter,
  MAX_BOAT_SPEED_MPS,
  MAX_CARRIED_SPEED_MPS,
} from '../../models/positionFilter';
import type {SonarFrame} from '../../models/sonarFrame';

function applyFilter<Reading extends OptionalPosition>(
  filter: LivePositionFilter,
  reading: Reading,
  timeMs: number,
): Reading {
  return filter.filterFix(toPosition(reading), timeMs)
    ? reading
    : {...reading, lat: null, lon: null};
}

/**
 * Removes the implausible positions of one device, across its links.
 * Statuses overtake waiting frames on a slow link, so each stream is a track of its own.
 */
export class DevicePositionFilter {
  private readonly statusFilter: LivePositionFilter;
  private readonly frameFilter: LivePositionFilter;

  constructor(kind: DeviceKind) {
    const maxSpeedMps =
      kind === 'boat' ? MAX_BOAT_SPEED_MPS : MAX_CARRIED_SPEED_MPS;
    this.statusFilter = new LivePositionFilter(maxSpeedMps);
    this.frameFilter = new LivePositionFilter(maxSpeedMps);
  }

  get trackOrigin(): Position | null {
    return this.statusFilter.trackOrigin;
  }

  filterStatus(status: BoatStatus): BoatStatus {
    return applyFilter(this.statusFilter, status, performance.now());
  }

  filterFrame(frame: SonarFrame): SonarFrame {
    return applyFilter(this.frameFilter, frame, frame.t);
  }
}
