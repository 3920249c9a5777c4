import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {RoundButton} from '../../generic/buttons/RoundButton';
import {ButtonColumn, ZoomButtons} from '../../map/view/CameraButtons';
import type {MapViewport} from '../../map/view/MapViewport';
import {CentreButton} from './CentreButton';

/** On a lower map the zoom buttons fit under no other, so they go last, or there would be three columns. */
const MIN_HEIGHT_FOR_STACKED_ZOOM_DP = 240;

interface MapButtonsProps {
  viewport: MapViewport;
  /** Leaves only layers and zoom, when a panel or the legend takes much of the height. */
  isCompact: boolean;
  /** The legend lies under the buttons. */
  hasLegend: boolean;
  onLayersPress(): void;
  /** Adds a button for it, while the row of tools is hidden. */
  onAddSpot?(): void;
}

export function MapButtons({
  viewport,
  isCompact,
  hasLegend,
  onLayersPress,
  onAddSpot,
}: MapButtonsProps): ReactElement {
  const {t} = useTranslation();
  const isLow = useStore(
    viewport.store,
    ({size}) => (size?.height ?? Infinity) < MIN_HEIGHT_FOR_STACKED_ZOOM_DP,
  );
  return (
    <ButtonColumn hasFooter={hasLegend}>
      <RoundButton
        icon="layers-outline"
        accessibilityLabel={t('map.controls.layers')}
        onPress={onLayersPress}
      />
      {!isLow && <ZoomButtons viewport={viewport} />}
      {!isCompact && <CentreButton viewport={viewport} />}
      {isLow && <ZoomButtons viewport={viewport} />}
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
