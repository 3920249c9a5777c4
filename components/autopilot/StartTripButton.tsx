import type {ReactElement} from 'react';

import type {MissionKind} from '../../models/mission';
import type {ButtonProps} from '../generic/buttons/Button';
import {useServices} from '../generic/hooks/useServices';
import {MissionButton} from './MissionButton';
import {useBoatCommand} from './useBoatCommand';
import {useMissionValue} from './useMissionValue';
import type {TripPlanState} from './useTripPlan';

interface StartTripButtonProps
  extends TripPlanState, Pick<ButtonProps, 'label' | 'icon'> {
  kind: MissionKind;
  onStarted(): void;
}

/** Uploads the plan that is on screen. `TripSummary` gives the reason for a refused one. */
export function StartTripButton({
  plan,
  isPlanning,
  onStarted,
  ...buttonProps
}: StartTripButtonProps): ReactElement {
  const {missions} = useServices();
  const runCommand = useBoatCommand();
  const isOutOfRange = useMissionValue(
    service => plan?.status === 'ok' && service.isOutOfRange(plan),
  );
  return (
    <MissionButton
      {...buttonProps}
      ownBlocker={isOutOfRange ? 'outOfRange' : null}
      loading={isPlanning}
      disabled={isPlanning || plan?.status !== 'ok'}
      onPress={() =>
        plan && runCommand(() => missions.start(plan).then(onStarted))
      }
    />
  );
}
