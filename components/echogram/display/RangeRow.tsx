import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';

import {TOUCH_TARGET} from '../../../stylesheets';
import {RoundButton} from '../../generic/buttons/RoundButton';
import {useFormatter} from '../../generic/hooks/useFormatter';
import type {DepthViewport} from '../../../services/echogram/DepthViewport';
import {DisplayRow} from './DisplayRow';

const BUTTON_COUNT = 5;
const ZOOM_STEP = 1.4;
/** Where the automatic range puts the bottom, so that zooming keeps it in view. */
const ZOOM_FOCUS_FRACTION = 0.7;
const PAN_STEP = 0.25;

/** The buttons that stand in for pinching and two-finger panning. */
export function RangeRow({viewport}: {viewport: DepthViewport}): ReactElement {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {depthWindow, mode} = useStore(viewport.store);
  const {topM, bottomM} = depthWindow;
  const isAuto = mode === 'auto';
  const values = {
    auto: t('sonar.display.auto'),
    manual: t('sonar.display.rangeValue', {
      top: formatter.formatDepthValue(topM),
      bottom: formatter.formatDepth(bottomM),
    }),
    bottomLock: `+${formatter.formatDepth(-topM)}`,
  };
  return (
    <DisplayRow
      label={t('sonar.display.range')}
      value={values[mode]}
      controlsWidth={BUTTON_COUNT * TOUCH_TARGET}>
      <RoundButton
        icon="arrow-expand-vertical"
        accessibilityLabel={t('sonar.display.autoRange')}
        selected={isAuto}
        onPress={() => viewport.setMode(isAuto ? 'manual' : 'auto')}
      />
      <RoundButton
        icon="magnify-minus-outline"
        variant="plain"
        accessibilityLabel={t('sonar.display.zoomOut')}
        onPress={() => viewport.zoom(1 / ZOOM_STEP, ZOOM_FOCUS_FRACTION)}
      />
      <RoundButton
        icon="magnify-plus-outline"
        variant="plain"
        accessibilityLabel={t('sonar.display.zoomIn')}
        onPress={() => viewport.zoom(ZOOM_STEP, ZOOM_FOCUS_FRACTION)}
      />
      <RoundButton
        icon="arrow-up"
        variant="plain"
        accessibilityLabel={t('sonar.display.shallower')}
        disabled={topM <= 0}
        onPress={() => viewport.pan(-PAN_STEP)}
      />
      <RoundButton
        icon="arrow-down"
        variant="plain"
        accessibilityLabel={t('sonar.display.deeper')}
        disabled={mode === 'bottomLock'}
        onPress={() => viewport.pan(PAN_STEP)}
      />
    </DisplayRow>
  );
}
