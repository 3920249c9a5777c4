import {needsConfirmation} from '../../models/missionPlan';
import {useServices} from '../generic/hooks/useServices';
import {useTripStore} from './tripStore';
import {useBoatCommand} from './useBoatCommand';

/** The returned function starts Return, or opens its preview when the way leaves known water. */
export function useRequestReturn(): () => void {
  const {missions} = useServices();
  const tripStore = useTripStore();
  const runCommand = useBoatCommand();
  return () =>
    runCommand(async () => {
      const plan = await missions.planReturn();
      if (needsConfirmation(plan)) {
        tripStore.setState({pendingRequest: plan.request});
      } else {
        await missions.start(plan);
      }
    });
}
