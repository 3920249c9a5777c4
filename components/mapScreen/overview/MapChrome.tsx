import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {SPACING} from '../../../stylesheets';
import {BUTTON_COLUMN_WIDTH_DP} from '../../map/view/CameraButtons';
import type {MapFrame} from './useMapFrame';

interface MapChromeProps {
  frame: MapFrame;
  /** Fill rows along the top edge. */
  chips: ReactNode;
  buttons: ReactNode;
  tools: ReactNode;
  rods?: ReactNode;
  /** Replaces the tools and the rods. */
  panel: ReactElement | null;
}

/** Arranges the controls over the map. Touches between them reach the map. */
export function MapChrome({
  frame: {
    isWide,
    hasTwoButtonColumns,
    hasRodColumn,
    hasRodRow,
    hasSideDock,
    sideDockWidth,
    safeInsets,
    controlInsets,
    onHeaderLayout,
    onDockLayout,
  },
  chips,
  buttons,
  tools,
  rods,
  panel,
}: MapChromeProps): ReactElement {
  return (
    <>
      <View style={[styles.layer, controlInsets]}>
        <View
          testID="mapHeader"
          onLayout={onHeaderLayout}
          style={[styles.header, hasTwoButtonColumns && styles.narrowHeader]}>
          <View style={styles.chips}>{chips}</View>
          {isWide && !hasSideDock && tools}
        </View>
        {hasRodColumn && <View style={styles.lowTools}>{tools}</View>}
        {buttons}
      </View>
      <View
        style={[
          styles.layer,
          safeInsets,
          (!hasSideDock || hasRodRow) && styles.bottomLayer,
        ]}>
        <View
          testID="mapDock"
          onLayout={onDockLayout}
          style={
            hasSideDock
              ? [styles.sideDock, {width: sideDockWidth}]
              : styles.bottomDock
          }>
          {panel ?? (
            <>
              {!isWide && tools}
              {rods}
            </>
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  layer: {position: 'absolute', pointerEvents: 'box-none'},
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.sm,
    marginRight: BUTTON_COLUMN_WIDTH_DP,
    pointerEvents: 'box-none',
  },
  narrowHeader: {marginRight: 2 * BUTTON_COLUMN_WIDTH_DP},
  chips: {
    flex: 1,
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  lowTools: {
    position: 'absolute',
    left: SPACING.sm,
    right: 2 * BUTTON_COLUMN_WIDTH_DP + SPACING.sm,
    bottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  bottomLayer: {justifyContent: 'flex-end'},
  bottomDock: {
    maxHeight: '62%',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  sideDock: {
    maxHeight: '100%',
    paddingLeft: SPACING.sm,
    paddingVertical: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
