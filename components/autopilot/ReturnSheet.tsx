import {type ReactElement, useMemo} from 'react';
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
import {useTripSheetStore} from './tripSheetStore';
import {useBoatCommand} from './useBoatCommand';

const MAP_HEIGHT_FRACTION = 0.3;

/** Shows the path of a Return that may leave the outbound trail, and asks first. */
export function ReturnSheet(): ReactElement | null {
  const plan = useStore(useTripSheetStore(), state => state.returnPlan);
  return plan && <ReturnConfirmation plan={plan} />;
}

function ReturnConfirmation({plan}: {plan: ReturnPlan}): ReactElement {
  const {t} = useTranslation();
  const format = useFormat();
  const {height} = useLayout();
  const {currentWater, missions} = useServices();
  const sheetStore = useTripSheetStore();
  const runCommand = useBoatCommand();
  const waterId = useStore(currentWater.store, state => state.waterId);
  const route = useMemo(() => ({waypoints: plan.path}), [plan]);
  const closeSheet = (): void => sheetStore.setState({returnPlan: null});
  const confirmReturn = (): void => {
    closeSheet();
    runCommand(() => missions.returnHome(plan));
  };
  return (
    <Sheet visible title={t('autopilot.return.title')} onClose={closeSheet}>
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
        onPress={confirmReturn}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  map: {borderRadius: RADIUS, overflow: 'hidden'},
});
