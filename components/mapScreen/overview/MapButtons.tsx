import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {RoundButton} from '../../generic/buttons/RoundButton';
import {ButtonColumn, ZoomButtons} from '../../map/view/CameraButtons';
import type {MapViewport} from '../../map/view/MapViewport';
import {CentreButton} from './CentreButton';

interface MapButtonsProps {
  viewport: MapViewport;
  /** Leaves only layers and zoom, when a panel takes much of the height. */
  isCompact: boolean;
  hasFooter: boolean;
  onLayersPress(): void;
  /** Adds a button for it, while the row of tools is hidden. */
  onAddSpot?(): void;
}

export function MapButtons({
  viewport,
  isCompact,
  hasFooter,
  onLayersPress,
  onAddSpot,
}: MapButtonsProps): ReactElement {
  const {t} = useTranslation();
  return (
    <ButtonColumn hasFooter={hasFooter}>
      <RoundButton
        icon="layers-outline"
        accessibilityLabel={t('map.controls.layers')}
        onPress={onLayersPress}
      />
      <ZoomButtons viewport={viewport} />
      {!isCompact && <CentreButton viewport={viewport} />}
      {!isCompact && onAddSpot && (
        <RoundButton
          icon="map-marker-plus"
          accessibilityLabel={t('map.tools.spot')}
          onPress={onAddSpot}
        />
      )}
    </ButtonColumn>
  );
}
