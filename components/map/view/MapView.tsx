import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';

import {createThemedStyles} from '../../../stylesheets';
import {MAP_COLORS} from '../../../stylesheets/mapColors';
import {MapLayers, type MapScene} from './MapLayers';

interface MapViewProps extends MapScene {
  /** Shown while there is no position to look at. */
  placeholder: ReactNode;
}

/** Every map of the app. It fills its parent, and `children` float above it. */
export function MapView({
  placeholder,
  children,
  ...scene
}: PropsWithChildren<MapViewProps>): ReactElement {
  const styles = useStyles();
  const {viewport} = scene;
  const size = useStore(viewport.store, state => state.size);
  const camera = useStore(viewport.store, state => state.camera);
  const hasContent = useStore(
    viewport.store,
    state => state.contentBounds !== null,
  );
  return (
    <View
      testID="map"
      style={styles.map}
      onLayout={({nativeEvent: {layout}}) => {
        // A hidden tab reports no size, and must keep its camera.
        if (layout.width > 0 && layout.height > 0) {
          const {width, height} = layout;
          viewport.resize({width, height});
        }
      }}>
      {camera && size ? (
        <>
          <MapLayers {...scene} settledCamera={camera} size={size} />
          {children}
        </>
      ) : (
        !hasContent && placeholder
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({name}) => ({
  map: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: MAP_COLORS[name].background,
  },
}));
