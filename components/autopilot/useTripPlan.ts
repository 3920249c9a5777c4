import {useEffect, useState} from 'react';

import type {MissionPlan, MissionRequest} from '../../models/missionPlan';
import {Task} from '../../services/common/Task';
import {useServices} from '../generic/hooks/useServices';
import {useMissionValue} from './useMissionValue';

export interface TripPlanState {
  /** Null without a boat that has a position. While `isPlanning`, the previous plan of the same kind. */
  plan: MissionPlan | null;
  isPlanning: boolean;
}

/** Plans `request`, and again whenever the plan is outdated. A new object counts as a new request. */
export function useTripPlan(request: MissionRequest | null): TripPlanState {
  const {missions: missionService} = useServices();
  const [plan, setPlan] = useState<MissionPlan | null>(null);
  const canPlan = useMissionValue(
    missions => request !== null && missions.canPlan(),
  );
  const isCurrent = useMissionValue(
    missions => plan?.request === request && missions.isPlanCurrent(plan),
  );
  const isPlanning = canPlan && !isCurrent;
  if (plan && (!canPlan || plan.request.kind !== request?.kind)) {
    setPlan(null);
  }

  useEffect(() => {
    if (!request || !isPlanning) {
      return undefined;
    }
    const task = new Task();
    let isSuperseded = false;
    missionService.plan(request, task).then(
      newPlan => !isSuperseded && setPlan(newPlan),
      // The request or the boat's position is gone, which ends `isPlanning`.
      () => {},
    );
    return () => {
      isSuperseded = true;
      task.cancel();
    };
    // `plan` is a dependency because it can be outdated on arrival.
  }, [isPlanning, missionService, plan, request]);

  return {plan, isPlanning};
}
