import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import type {Route} from '../../../models/route';
import {ListRow} from '../../generic/layout/ListRow';
import {Sheet} from '../../generic/overlays/Sheet';
import {useRouteSummary} from './useRouteSummary';

interface SavedRoutesSheetProps {
  routes: Route[];
  onSelect(route: Route): void;
  onClose(): void;
}

export function SavedRoutesSheet({
  routes,
  onSelect,
  onClose,
}: SavedRoutesSheetProps): ReactElement {
  const {t} = useTranslation();
  const summarizeRoute = useRouteSummary();
  return (
    <Sheet visible title={t('map.route.saved')} onClose={onClose}>
      <View>
        {routes.map(route => (
          <ListRow
            key={route.id}
            icon="map-marker-path"
            title={route.name}
            subtitle={summarizeRoute(route.waypoints)}
            onPress={() => onSelect(route)}
          />
        ))}
      </View>
    </Sheet>
  );
}
