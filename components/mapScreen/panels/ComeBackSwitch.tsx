import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {SPACING, TOUCH_TARGET} from '../../../stylesheets';
import {Touchable} from '../../generic/buttons/Touchable';
import {AppText} from '../../generic/display/AppText';
import {SwitchIndicator} from '../../generic/forms/SwitchRow';

interface ComeBackSwitchProps {
  value: boolean;
  onChange(value: boolean): void;
}

/** Narrow enough to share a row with the start button. */
export function ComeBackSwitch({
  value,
  onChange,
}: ComeBackSwitchProps): ReactElement {
  const {t} = useTranslation();
  return (
    <Touchable
      accessibilityRole="switch"
      accessibilityLabel={t('autopilot.sendBoat.returnAfter')}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}>
      <SwitchIndicator value={value} />
      <AppText
        variant="label"
        maxFontSizeMultiplier={1.15}
        style={styles.label}>
        {t('autopilot.preview.comeBack')}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  label: {flexShrink: 1},
});
