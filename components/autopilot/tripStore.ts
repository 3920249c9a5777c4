import type {SendBoatRequest, MissionRequest} from '../../models/missionPlan';
import {createStoreContext} from '../generic/hooks/createStoreContext';

interface TripState {
  /** A trip that any screen has asked the Map to preview, until the Map takes it. */
  pendingRequest: MissionRequest | null;
  /** The choices that the next Send boat starts with. */
  sendBoatDefaults: Pick<
    SendBoatRequest,
    'hopperIndexes' | 'shouldReturn' | 'speedMps'
  >;
}

export const [TripProvider, useTripStore] = createStoreContext<TripState>({
  pendingRequest: null,
  sendBoatDefaults: {hopperIndexes: [], shouldReturn: false, speedMps: null},
});
