import {useServices} from '../generic/hooks/useServices';
import {useTripSheetStore} from './tripSheetStore';
import {useBoatCommand} from './useBoatCommand';

/** The returned function starts Return, or opens `ReturnSheet` when the plan has a warning. */
export function useRequestReturn(): () => void {
  const {missions} = useServices();
  const sheetStore = useTripSheetStore();
  const runCommand = useBoatCommand();
  return () =>
    runCommand(async () => {
      const plan = missions.planReturn();
      if (plan.warning) {
        sheetStore.setState({returnPlan: plan});
      } else {
        await missions.returnHome(plan);
      }
    });
}
