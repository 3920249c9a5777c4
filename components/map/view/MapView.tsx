import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {useStore} from 'zustand';
import {useShallow} from 'zustand/react/shallow';

import {createThemedStyles} from '../../../stylesheets';
import {MAP_COLORS} from '../../../stylesheets/mapColors';
import {FrozenWhenHidden} from './FrozenWhenHidden';
import {MapLayers, type MapScene} from './MapLayers';

interface MapViewProps extends MapScene {
  /** Shown while there is no position for the camera. */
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
  const {size, camera, request, hasContent} = useStore(
    viewport.store,
    useShallow(state => ({
      size: state.size,
      camera: state.camera,
      request: state.request,
      hasContent: state.contentBounds !== null,
    })),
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
        <FrozenWhenHidden>
          <MapLayers
            {...scene}
            settledCamera={camera}
            request={request}
            size={size}
          />
          {children}
        </FrozenWhenHidden>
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
