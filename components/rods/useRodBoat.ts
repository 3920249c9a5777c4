import {getBoatControls} from '../../models/boatControls';
import {useBoat} from '../autopilot/useBoat';

export interface RodBoat {
  hopperCount: number;
  needsArming: boolean;
}

/** Null without a boat that could bait a rod by itself. One whose link is being retried counts. */
export function useRodBoat(): RodBoat | null {
  return useBoat(boat => {
    const {hasAutopilot, hopperCount} = getBoatControls(boat?.device);
    return boat &&
      boat.state !== 'disconnected' &&
      hasAutopilot &&
      hopperCount > 0
      ? {hopperCount, needsArming: boat.status?.armed === false}
      : null;
  });
}
