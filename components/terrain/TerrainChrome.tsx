import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import type {Terrain} from '../../services/terrain/buildTerrain';
import {createThemedStyles, RADIUS, SPACING} from '../../stylesheets';
import {RoundButton} from '../generic/buttons/RoundButton';
import {AppText} from '../generic/display/AppText';
import {useAnnouncement} from '../generic/hooks/useAnnouncement';
import {useLayout} from '../generic/hooks/useLayout';
import type {DepthOverlay} from '../map/content/useDepthOverlay';
import {BUTTON_COLUMN_WIDTH_DP, ButtonColumn} from '../map/view/CameraButtons';
import {MapLegend} from '../map/view/MapLegend';
import {ExaggerationStepper} from './ExaggerationStepper';
import {ArrowButtons, ResetButton, TerrainZoomButtons} from './TerrainButtons';
import type {ChromeLayoutHandlers} from './useControlBoxes';
import type {CameraControls} from './useTerrainCamera';
import type {DragMode} from './useTerrainGestures';

interface TerrainChromeProps extends ChromeLayoutHandlers {
  terrain: Terrain;
  overlay: DepthOverlay;
  controls: CameraControls;
  /** Null shows a hint. */
  readingText: string | null;
  limitText: string | null;
  onReadCentre(): void;
  dragMode: DragMode;
  onDragModeChange(dragMode: DragMode): void;
}

/** The reading, the buttons and the legend over the 3D picture. */
export function TerrainChrome({
  terrain,
  overlay,
  controls,
  readingText,
  limitText,
  onReadCentre,
  onBodyLayout,
  onReadingLayout,
  ...dragProps
}: TerrainChromeProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isLandscape} = useLayout();
  const {left, right, bottom} = useSafeAreaInsets();
  useAnnouncement(readingText);
  const arrowButtons = <ArrowButtons controls={controls} {...dragProps} />;
  return (
    <View style={[styles.chrome, {left, right, bottom}]}>
      <View onLayout={onBodyLayout} style={styles.body}>
        <View onLayout={onReadingLayout} style={styles.reading}>
          <AppText variant={readingText === null ? 'caption' : 'heading'}>
            {readingText ?? t('terrain.hint')}
          </AppText>
          {terrain.isPartial && (
            <AppText variant="caption">{t('terrain.partial')}</AppText>
          )}
          {limitText !== null && (
            <AppText variant="caption">{limitText}</AppText>
          )}
        </View>
        <ButtonColumn hasFooter={false}>
          <ResetButton controls={controls} terrain={terrain} />
          <TerrainZoomButtons controls={controls} />
          <RoundButton
            icon="image-filter-center-focus"
            accessibilityLabel={t('terrain.readCentre')}
            onPress={onReadCentre}
          />
        </ButtonColumn>
      </View>
      {!isLandscape && <View style={styles.arrows}>{arrowButtons}</View>}
      <View style={styles.footer}>
        <MapLegend
          isAlwaysHatched
          overlay={overlay}
          scale={overlay.layer.scale}
        />
        {isLandscape && arrowButtons}
        <ExaggerationStepper controls={controls} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  chrome: {position: 'absolute', top: 0, pointerEvents: 'box-none'},
  body: {flex: 1, alignItems: 'flex-start', pointerEvents: 'box-none'},
  reading: {
    margin: SPACING.sm,
    marginRight: BUTTON_COLUMN_WIDTH_DP + SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS,
    backgroundColor: colors.overlay,
    pointerEvents: 'none',
  },
  arrows: {alignItems: 'center', pointerEvents: 'box-none'},
  footer: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    padding: SPACING.sm,
    pointerEvents: 'box-none',
  },
}));
