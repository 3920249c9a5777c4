import type {BoatServices} from '../boat';
import type {CoreServices} from '../core';
import type {RodService} from './RodService';

interface Dependencies extends CoreServices, BoatServices {
  rods: RodService;
}

/** Updates a rod from the evidence of its trip: when it was baited, and which path may start without a preview. */
export function recordRodTrips({
  autopilot,
  disposer,
  rods,
}: Dependencies): void {
  disposer.add(
    autopilot.onStart(({mission: {rod}}) => {
      // The rig is in the hopper, so the earlier bait has been reeled in.
      if (rod) {
        rods.updateFromTrip(rod, {baitedAt: null});
      }
    }),
  );
  disposer.add(
    autopilot.onRelease(({mission, isLast, position, timeMs}) => {
      const {rod, waypoints} = mission;
      if (rod && isLast) {
        const confirmedPath = waypoints.map(({lat, lon}) => ({lat, lon}));
        rods.updateFromTrip(rod, {
          baitedAt: new Date(timeMs).toISOString(),
          baitPosition: position,
          // Otherwise the small differences between repeated trips would add up unseen.
          ...(rod.isPreviewed && {confirmedPath}),
        });
      }
    }),
  );
  disposer.add(
    autopilot.onMissionEnd(({mission: {rod}, outcome}) => {
      if (rod && outcome === 'stuck') {
        rods.updateFromTrip(rod, {confirmedPath: null});
      }
    }),
  );
}
