import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {RoundButton} from '../../generic/buttons/RoundButton';
import type {IconName} from '../../generic/display/Icon';
import {ListRow} from '../../generic/layout/ListRow';
import {Sheet} from '../../generic/overlays/Sheet';
import type {MapViewport} from '../../map/view/MapViewport';
import {useLocatePhone} from './useLocatePhone';

/** Offers the water, the phone and the boat as the camera's focus, and shows when the boat is followed. */
export function CentreButton({
  viewport,
}: {
  viewport: MapViewport;
}): ReactElement {
  const {t} = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {locatePhone, isLocating} = useLocatePhone(viewport);
  const hasBoat = useStore(
    viewport.store,
    state => state.boatPosition !== null,
  );
  const isFollowing =
    useStore(viewport.store, state => state.focus.type === 'boat') && hasBoat;

  const renderOption = (
    title: string,
    icon: IconName,
    moveCamera: () => void,
  ): ReactElement => (
    <ListRow
      title={title}
      icon={icon}
      trailing={null}
      onPress={() => {
        setIsSheetOpen(false);
        moveCamera();
      }}
    />
  );
  return (
    <>
      <RoundButton
        icon={isFollowing ? 'navigation-variant' : 'crosshairs-gps'}
        accessibilityLabel={t('map.controls.centre')}
        selected={isFollowing || isLocating}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        visible={isSheetOpen}
        title={t('map.controls.centre')}
        onClose={() => setIsSheetOpen(false)}>
        <View>
          {renderOption(t('map.controls.fit'), 'fit-to-screen-outline', () =>
            viewport.setFocus({type: 'content'}),
          )}
          {renderOption(
            t('map.controls.locate'),
            'cellphone-marker',
            locatePhone,
          )}
          {hasBoat &&
            renderOption(t('map.controls.follow'), 'navigation-variant', () =>
              viewport.followBoat(),
            )}
        </View>
      </Sheet>
    </>
  );
}
