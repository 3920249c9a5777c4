import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';

import {MAX_ZOOM, MIN_ZOOM} from '../../../models/mapCamera';
import {createThemedStyles, SPACING, TOUCH_TARGET} from '../../../stylesheets';
import {RoundButton} from '../../generic/buttons/RoundButton';
import {useServices} from '../../generic/hooks/useServices';
import {useSettings} from '../../generic/hooks/useSettings';
import {FOOTER_HEIGHT_DP} from './MapFooter';
import type {MapViewport} from './MapViewport';

/** What one column of buttons covers of the map. */
export const BUTTON_COLUMN_WIDTH_DP = TOUCH_TARGET + SPACING.sm;

/** Buttons down the right edge, which wrap into a second column when they overflow. */
export function ButtonColumn({
  hasFooter = true,
  children,
}: PropsWithChildren<{hasFooter?: boolean}>): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.column, hasFooter && styles.aboveFooter]}>
      {children}
    </View>
  );
}

export function ZoomButtons({viewport}: {viewport: MapViewport}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const zoom = useStore(viewport.store, state => state.camera?.zoom);
  return (
    <View style={styles.zoomButtons}>
      <RoundButton
        variant="plain"
        icon="plus"
        accessibilityLabel={t('map.controls.zoomIn')}
        disabled={zoom === MAX_ZOOM}
        onPress={() => viewport.zoomBy(1)}
      />
      <RoundButton
        variant="plain"
        icon="minus"
        accessibilityLabel={t('map.controls.zoomOut')}
        disabled={zoom === MIN_ZOOM}
        onPress={() => viewport.zoomBy(-1)}
      />
    </View>
  );
}

function FollowButton({
  viewport,
}: {
  viewport: MapViewport;
}): ReactElement | null {
  const {t} = useTranslation();
  const hasBoat = useStore(
    viewport.store,
    state => state.boatPosition !== null,
  );
  return hasBoat ? (
    <RoundButton
      icon="navigation-variant"
      accessibilityLabel={t('map.controls.follow')}
      onPress={() => viewport.followBoat()}
    />
  ) : null;
}

/** Heading up applies only to a followed boat, so Follow replaces it after a pan. */
export function OrientationButton({
  viewport,
}: {
  viewport: MapViewport;
}): ReactElement {
  const {t} = useTranslation();
  const {settings} = useServices();
  const headingUp = useSettings(state => state.headingUp);
  const isFollowing = useStore(
    viewport.store,
    state => state.focus.type === 'boat' && state.boatPosition !== null,
  );
  return isFollowing ? (
    <RoundButton
      icon={headingUp ? 'navigation' : 'compass-outline'}
      accessibilityLabel={t('live.map.headingUp')}
      selected={headingUp}
      onPress={() => settings.update({headingUp: !headingUp})}
    />
  ) : (
    <FollowButton viewport={viewport} />
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  column: {
    ...StyleSheet.absoluteFill,
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    gap: SPACING.sm,
    padding: SPACING.sm,
    pointerEvents: 'box-none',
  },
  aboveFooter: {bottom: FOOTER_HEIGHT_DP},
  zoomButtons: {
    width: TOUCH_TARGET,
    alignItems: 'center',
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.overlay,
  },
}));
