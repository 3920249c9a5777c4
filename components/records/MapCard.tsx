import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {createThemedStyles, RADIUS, SPACING} from '../../stylesheets';
import {Touchable} from '../generic/buttons/Touchable';
import {Icon} from '../generic/display/Icon';
import {useLayout} from '../generic/hooks/useLayout';
import {useOpenTab} from '../generic/hooks/useOpenTab';
import {RecordMap} from '../map/RecordMap';
import type {MapStackParams} from '../navigation';

const MAX_HEIGHT = 320;
const WINDOW_HEIGHT_FRACTION = 0.28;
const WHOLE_WATER_HEIGHT_FRACTION = 0.42;

export type MapCardProps = ComponentProps<typeof RecordMap> & {
  /** What the Map tab shows after a tap. */
  target: MapStackParams['MapOverview'];
  /** Fills its parent from edge to edge. */
  isPane?: boolean;
};

/** A still map, so that a drag across it scrolls the page. */
export function MapCard({
  target,
  isPane = false,
  ...mapProps
}: MapCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const openTab = useOpenTab();
  const {height} = useLayout();
  const cardHeight = mapProps.isWholeWater
    ? height * WHOLE_WATER_HEIGHT_FRACTION
    : Math.min(MAX_HEIGHT, height * WINDOW_HEIGHT_FRACTION);
  return (
    <Touchable
      accessibilityLabel={t('records.showOnMap')}
      onPress={() => openTab('MapTab', {screen: 'MapOverview', params: target})}
      style={isPane ? styles.pane : [styles.card, {height: cardHeight}]}>
      <View style={styles.map} aria-hidden>
        <RecordMap {...mapProps} />
      </View>
      <View style={styles.expandBadge}>
        <Icon name="arrow-expand" size={18} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  pane: {
    flex: 1,
    overflow: 'hidden',
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
  },
  map: {flex: 1, pointerEvents: 'none'},
  expandBadge: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: SPACING.xl,
    backgroundColor: colors.overlay,
  },
}));
