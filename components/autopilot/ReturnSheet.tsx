import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {ReturnPlan} from '../../models/trail';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';
import {Sheet} from '../generic/Sheet';
import {useFormat} from '../generic/useFormat';
import {useServices} from '../generic/useServices';
import {PathPreview} from './PathPreview';
import {useTripSheetStore} from './tripSheetStore';
import {useBoatCommand} from './useBoatCommand';

/** Shows the path of a Return that may leave the outbound trail, and asks first. */
export function ReturnSheet(): ReactElement | null {
  const plan = useStore(useTripSheetStore(), state => state.returnPlan);
  return plan && <ReturnConfirmation plan={plan} />;
}

function ReturnConfirmation({plan}: {plan: ReturnPlan}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {missions} = useServices();
  const sheetStore = useTripSheetStore();
  const runCommand = useBoatCommand();
  const closeSheet = (): void => sheetStore.setState({returnPlan: null});
  const confirmReturn = (): void => {
    closeSheet();
    runCommand(() => missions.returnHome(plan));
  };
  return (
    <Sheet visible title={t('autopilot.return.title')} onClose={closeSheet}>
      <PathPreview path={plan.path} />
      {plan.warning && (
        <Banner
          tone="warning"
          message={t(`autopilot.return.${plan.warning}`)}
        />
      )}
      <Button
        icon="home-import-outline"
        label={t('autopilot.return.confirm', {
          distance: format.distance(plan.lengthM),
        })}
        onPress={confirmReturn}
      />
    </Sheet>
  );
}
