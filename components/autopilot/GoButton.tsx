import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import type {Route} from '../../models/route';
import {useOpenTab} from '../generic/hooks/useOpenTab';
import {MissionButton} from './MissionButton';

/** Opens a route on the Map, which plans it and offers Go. */
export function GoButton({route}: {route: Route}): ReactElement {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  return (
    <MissionButton
      kind="route"
      icon="map-marker-path"
      label={t('autopilot.preview.open')}
      onPress={() =>
        openTab('MapTab', {screen: 'MapOverview', params: {routeId: route.id}})
      }
    />
  );
}
