import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {createThemedStyles, SPACING} from '../../../stylesheets';
import {useBoatCheck} from '../../devices/check/useBoatCheck';
import {Touchable} from '../../generic/buttons/Touchable';
import {AppText} from '../../generic/display/AppText';
import {Icon} from '../../generic/display/Icon';

const SIZE_FRACTION = 0.7;

interface JoystickLockProps {
  deviceId: string;
  padSize: number;
}

/** Covers the knob while the Boat check blocks driving, and opens it. */
export function JoystickLock({
  deviceId,
  padSize,
}: JoystickLockProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const isChecking = useBoatCheck(deviceId).verdict === 'checking';
  const size = padSize * SIZE_FRACTION;
  const color = isChecking ? 'secondaryText' : 'danger';
  return (
    <Touchable
      accessibilityLabel={t('boatCheck.joystick.label')}
      onPress={() => navigation.navigate('BoatCheck', {deviceId})}
      style={[
        styles.lock,
        {width: size, height: size, borderRadius: size / 2},
      ]}>
      <Icon name={isChecking ? 'shield-search' : 'lock'} color={color} />
      <AppText
        variant="label"
        align="center"
        numberOfLines={2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1}
        style={styles.label}>
        {t(`boatCheck.joystick.${isChecking ? 'checking' : 'locked'}`)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  lock: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.sm,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.raisedSurface,
  },
  label: {fontSize: 13, lineHeight: 16},
}));
