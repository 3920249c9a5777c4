import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createThemedStyles, SPACING, TOUCH_TARGET} from '../../../stylesheets';
import {Touchable} from '../../generic/buttons/Touchable';
import {AppText} from '../../generic/display/AppText';
import {SwitchIndicator} from '../../generic/forms/SwitchRow';
import {useLayout} from '../../generic/hooks/useLayout';
import {useServices} from '../../generic/hooks/useServices';
import {useSettings} from '../../generic/hooks/useSettings';
import {DeviceStatuses} from './DeviceStatuses';

const MIN_WIDTH_FOR_INLINE_LABEL = 480;

/** `children` follow the Sonar Mode switch. */
export function StatusStrip({children}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const isNarrow = useLayout().width < MIN_WIDTH_FOR_INLINE_LABEL;
  const {settings} = useServices();
  const sonarMode = useSettings(state => state.sonarMode);
  return (
    <View style={styles.strip}>
      <DeviceStatuses />
      <Touchable
        accessibilityRole="switch"
        accessibilityLabel={t('live.sonarMode')}
        aria-checked={sonarMode}
        onPress={() => settings.update({sonarMode: !sonarMode})}
        style={[styles.sonarSwitch, isNarrow && styles.stackedSwitch]}>
        <AppText
          variant="label"
          color="secondaryText"
          maxFontSizeMultiplier={1.2}>
          {t('live.sonarModeShort')}
        </AppText>
        <SwitchIndicator value={sonarMode} />
      </Touchable>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.separator,
  },
  sonarSwitch: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET,
    paddingLeft: SPACING.sm,
    paddingRight: SPACING.md,
  },
  stackedSwitch: {
    flexDirection: 'column',
    gap: 0,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.xs,
  },
}));
