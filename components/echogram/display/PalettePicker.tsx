import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';

import {PALETTE_NAMES, type PaletteName} from '../../../models/settings';
import {
  createThemedStyles,
  RADIUS,
  SPACING,
  useTheme,
} from '../../../stylesheets';
import {PALETTES} from '../../../stylesheets/palettes';
import {Touchable} from '../../generic/buttons/Touchable';
import {AppText} from '../../generic/display/AppText';
import {useServices} from '../../generic/hooks/useServices';
import {usePaletteName} from '../usePaletteName';

const SWATCH_HEIGHT = 26;

function PaletteSwatch({name}: {name: PaletteName}): ReactElement {
  const gradientId = `palette-${name}`;
  return (
    <Svg width="100%" height={SWATCH_HEIGHT}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={0}>
          {PALETTES[name].ramp.map(([level, color]) => (
            <Stop key={level} offset={level} stopColor={color} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" rx={6} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

export function PalettePicker(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {settings} = useServices();
  const selectedName = usePaletteName();
  if (useTheme().name === 'night') {
    return (
      <AppText variant="caption" color="secondaryText">
        {t('sonar.display.nightPalette')}
      </AppText>
    );
  }
  return (
    <View
      accessibilityRole="radiogroup"
      accessibilityLabel={t('sonar.display.palette')}
      style={styles.row}>
      {PALETTE_NAMES.map(name => {
        const label = t(`sonar.display.palettes.${name}`);
        const isSelected = name === selectedName;
        return (
          <Touchable
            key={name}
            accessibilityRole="radio"
            accessibilityLabel={label}
            aria-checked={isSelected}
            onPress={() => settings.update({palette: name})}
            style={[styles.option, isSelected && styles.selectedOption]}>
            <PaletteSwatch name={name} />
            <AppText
              variant="caption"
              color={isSelected ? 'accent' : 'secondaryText'}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.1}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  row: {flexDirection: 'row', gap: SPACING.xs},
  option: {
    flex: 1,
    gap: 2,
    padding: SPACING.xs,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selectedOption: {borderColor: colors.accent},
}));
