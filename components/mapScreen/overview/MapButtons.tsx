import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {RoundButton} from '../../generic/buttons/RoundButton';
import {
  ButtonColumn,
  FollowButton,
  ZoomButtons,
} from '../../map/view/CameraButtons';
import type {MapViewport} from '../../map/view/MapViewport';
import {useLocatePhone} from './useLocatePhone';

interface MapButtonsProps {
  viewport: MapViewport;
  /** Leaves only layers and zoom, when a panel takes much of the height. */
  isCompact: boolean;
  hasFooter: boolean;
  onLayersPress(): void;
}

export function MapButtons({
  viewport,
  isCompact,
  hasFooter,
  onLayersPress,
}: MapButtonsProps): ReactElement {
  const {t} = useTranslation();
  const {locatePhone, isLocating} = useLocatePhone(viewport);
  return (
    <ButtonColumn hasFooter={hasFooter}>
      <RoundButton
        icon="layers-outline"
        accessibilityLabel={t('map.controls.layers')}
        onPress={onLayersPress}
      />
      <ZoomButtons viewport={viewport} />
      {!isCompact && (
        <>
          <RoundButton
            icon="fit-to-screen-outline"
            accessibilityLabel={t('map.controls.fit')}
            onPress={() => viewport.setFocus({type: 'content'})}
          />
          <RoundButton
            icon="crosshairs-gps"
            accessibilityLabel={t('map.controls.locate')}
            selected={isLocating}
            onPress={locatePhone}
          />
          <FollowButton viewport={viewport} />
        </>
      )}
    </ButtonColumn>
  );
}
