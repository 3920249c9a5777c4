import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {isRouteValid, type Route} from '../../models/route';
import {useServices} from '../generic/hooks/useServices';
import {MissionButton} from './MissionButton';
import {useBoatCommand} from './useBoatCommand';

interface GoButtonProps {
  route: Pick<Route, 'name' | 'waypoints'>;
  onStarted?(): void;
}

export function GoButton({route, onStarted}: GoButtonProps): ReactElement {
  const {t} = useTranslation();
  const {missions} = useServices();
  const runCommand = useBoatCommand();
  return (
    <MissionButton
      kind="route"
      icon="play"
      label={t('autopilot.go')}
      ownBlocker={isRouteValid(route) ? null : 'invalidRoute'}
      onPress={() => runCommand(() => missions.runRoute(route).then(onStarted))}
    />
  );
}
