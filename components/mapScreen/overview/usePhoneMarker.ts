import {useFocusEffect} from '@react-navigation/native';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import {useServices} from '../../generic/hooks/useServices';
import type {MapMarker} from '../../map/content/mapMarker';

/** The phone's position while the screen has focus, if the permission has been granted. */
export function usePhoneMarker(): MapMarker | null {
  const {t} = useTranslation();
  const {location} = useServices();
  useFocusEffect(location.acquire);
  const position = useStore(
    location.store,
    useShallow(({fix}) => fix && {lat: fix.lat, lon: fix.lon}),
  );
  return useMemo(
    () =>
      position && {
        id: 'phone',
        kind: 'phone',
        position,
        accessibilityLabel: t('map.markers.phone'),
      },
    [position, t],
  );
}
