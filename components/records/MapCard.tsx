import type {ComponentProps, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {createThemedStyles, RADIUS, SPACING} from '../../stylesheets';
import {Icon} from '../generic/Icon';
import {Touchable} from '../generic/Touchable';
import {useLayout} from '../generic/useLayout';
import {useOpenTab} from '../generic/useOpenTab';
import {RecordMap} from '../map/RecordMap';
import type {MapStackParams} from '../navigation';

const MAX_HEIGHT = 320;
const WINDOW_HEIGHT_FRACTION = 0.28;

type MapCardProps = ComponentProps<typeof RecordMap> & {
  /** What the Map tab shows after a tap. */
  target: MapStackParams['MapOverview'];
};

/** A still map, so that a drag across it scrolls the page. */
export function MapCard({target, ...mapProps}: MapCardProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const openTab = useOpenTab();
  const {width, height} = useLayout();
  return (
    <Touchable
      accessibilityLabel={t('records.showOnMap')}
      onPress={() => openTab('MapTab', {screen: 'MapOverview', params: target})}
      style={[
        styles.card,
        {
          height: Math.min(
            MAX_HEIGHT,
            Math.max(width, height) * WINDOW_HEIGHT_FRACTION,
          ),
        },
      ]}>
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
