import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import type {ReturnPlan} from '../../models/trail';
import {Button} from '../generic/buttons/Button';
import {useFormatter} from '../generic/hooks/useFormatter';
import {useServices} from '../generic/hooks/useServices';
import {Sheet} from '../generic/overlays/Sheet';
import {Banner} from '../generic/states/Banner';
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
  const formatter = useFormatter();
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
          distance: formatter.formatDistance(plan.lengthM),
        })}
        onPress={confirmReturn}
      />
    </Sheet>
  );
}
