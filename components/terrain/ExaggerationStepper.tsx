import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {anchorCamera} from '../../services/terrain/rayCasting';
import {EXAGGERATIONS} from '../../services/terrain/terrainCamera';
import {createThemedStyles, TOUCH_TARGET} from '../../stylesheets';
import {RoundButton} from '../generic/buttons/RoundButton';
import {AppText} from '../generic/display/AppText';
import {MAX_LABEL_FONT_SCALE} from '../map/view/labelMetrics';
import type {CameraControls} from './useTerrainCamera';

export function ExaggerationStepper({
  controls: {settledView, animateCamera},
}: {
  controls: CameraControls;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const factor = settledView.camera.exaggeration;
  const index = EXAGGERATIONS.indexOf(factor);
  const selectStep = (stepIndex: number): void =>
    animateCamera({
      ...anchorCamera(settledView),
      exaggeration: EXAGGERATIONS[stepIndex],
    });
  return (
    <View style={styles.stepper}>
      <RoundButton
        icon="arrow-collapse-vertical"
        variant="plain"
        accessibilityLabel={t('terrain.exaggeration.less')}
        disabled={index === 0}
        onPress={() => selectStep(index - 1)}
      />
      <AppText
        variant="strong"
        align="center"
        accessibilityLabel={t('terrain.exaggeration.value', {factor})}
        accessibilityLiveRegion="polite"
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={styles.value}>
        {`×${factor}`}
      </AppText>
      <RoundButton
        icon="arrow-expand-vertical"
        variant="plain"
        accessibilityLabel={t('terrain.exaggeration.more')}
        disabled={index === EXAGGERATIONS.length - 1}
        onPress={() => selectStep(index + 1)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.overlay,
  },
  value: {minWidth: 32},
}));
