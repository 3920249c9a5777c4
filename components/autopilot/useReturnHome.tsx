import {type ReactElement, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import type {ReturnPlan} from '../../models/trail';
import {RADIUS} from '../../stylesheets';
import {Banner} from '../generic/Banner';
import {Button} from '../generic/Button';
import {Sheet} from '../generic/Sheet';
import {useFormat} from '../generic/useFormat';
import {useLayout} from '../generic/useLayout';
import {useServices} from '../generic/useServices';
import {RecordMap} from '../map/RecordMap';
import {useBoatCommand} from './useBoatCommand';

const MAP_HEIGHT_FRACTION = 0.3;

interface ReturnHome {
  /** Starts Return, or first shows the path when it may leave the outbound trail. */
  requestReturn(): void;
  /** The caller renders this. */
  confirmationSheet: ReactElement | null;
}

export function useReturnHome(): ReturnHome {
  const {missions} = useServices();
  const runCommand = useBoatCommand();
  const [unconfirmedPlan, setUnconfirmedPlan] = useState<ReturnPlan | null>(
    null,
  );

  const requestReturn = (): void =>
    runCommand(async () => {
      const plan = missions.planReturn();
      if (plan.warning) {
        setUnconfirmedPlan(plan);
      } else {
        await missions.returnHome(plan);
      }
    });

  const confirmationSheet = unconfirmedPlan && (
    <ReturnSheet
      plan={unconfirmedPlan}
      onClose={() => setUnconfirmedPlan(null)}
      onConfirm={() => {
        setUnconfirmedPlan(null);
        runCommand(() => missions.returnHome(unconfirmedPlan));
      }}
    />
  );
  return {requestReturn, confirmationSheet};
}

interface ReturnSheetProps {
  plan: ReturnPlan;
  onClose(): void;
  onConfirm(): void;
}

function ReturnSheet({
  plan,
  onClose,
  onConfirm,
}: ReturnSheetProps): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {height} = useLayout();
  const {currentWater} = useServices();
  const waterId = useStore(currentWater.store, state => state.waterId);
  const route = useMemo(() => ({waypoints: plan.path}), [plan]);
  return (
    <Sheet visible title={t('autopilot.return.title')} onClose={onClose}>
      <View style={[styles.map, {height: height * MAP_HEIGHT_FRACTION}]}>
        <RecordMap waterId={waterId} route={route} />
      </View>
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
        onPress={onConfirm}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: {borderRadius: RADIUS, overflow: 'hidden'},
});
