import {isUnderWay} from '../../models/boatStatus';
import {getDistanceM} from '../../models/geometry';
import {type Position, toPosition} from '../../models/position';
import {splitTrail} from '../../models/trail';
import type {DeviceServices} from '../connection';
import type {CoreServices} from '../core';
import type {DrivingService} from './DrivingService';
import type {HomeService} from './HomeService';

const MIN_POINT_SPACING_M = 2;
const MAX_POINT_COUNT = 3000;

interface Dependencies extends CoreServices, DeviceServices {
  driving: DrivingService;
  home: HomeService;
}

/** Where the boat has been under power since it was connected. Home's trail drops each trip once the boat is back. */
export class CrossedWater {
  private positions: Position[] = [];

  constructor(private readonly dependencies: Dependencies) {
    const {connections, disposer, driving} = dependencies;
    disposer.add(
      connections.onConnected(({kind, isReconnection}) => {
        if (kind === 'boat' && !isReconnection) {
          this.positions = [];
        }
      }),
    );
    disposer.add(
      connections.onStatus(({kind, status}) => {
        const position = kind === 'boat' ? toPosition(status) : null;
        // A boat that moves without power may be carried along the bank.
        if (
          position &&
          (isUnderWay(status) || driving.store.getState().isDriving)
        ) {
          this.addPosition(position);
        }
      }),
    );
  }

  /** Polylines without a gap in their fixes. They include the trail, which outlasts a restart. */
  listPaths(): Position[][] {
    const {trail} = this.dependencies.home.store.getState();
    return [...splitTrail(trail), ...splitTrail(this.positions)];
  }

  private addPosition(position: Position): void {
    const previous = this.positions.at(-1);
    if (!previous || getDistanceM(previous, position) >= MIN_POINT_SPACING_M) {
      this.positions = [...this.positions, position].slice(-MAX_POINT_COUNT);
    }
  }
}
