import {useOverlayStore} from '../generic/overlayStore';
import {useServices} from '../generic/useServices';
import {useBoatCommand} from './useBoatCommand';

/** The returned function starts Return, or opens `ReturnSheet` when the plan has a warning. */
export function useRequestReturn(): () => void {
  const {missions} = useServices();
  const overlayStore = useOverlayStore();
  const runCommand = useBoatCommand();
  return () =>
    runCommand(async () => {
      const plan = missions.planReturn();
      if (plan.warning) {
        overlayStore.setState({returnPlan: plan});
      } else {
        await missions.returnHome(plan);
      }
    });
}
