import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  createThemedStyles,
  SPACING,
  type ThemeColors,
} from '../../../stylesheets';
import {useBoatCommand} from '../../autopilot/useBoatCommand';
import {useRequestArming} from '../../autopilot/useRequestArming';
import {useBoatCheck} from '../../devices/check/useBoatCheck';
import {Touchable} from '../../generic/buttons/Touchable';
import {AppText} from '../../generic/display/AppText';
import {Icon, type IconName} from '../../generic/display/Icon';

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
  const navigation = useNavigation();
  const isChecking = useBoatCheck(deviceId).verdict === 'checking';
  return (
    <KnobCover
      padSize={padSize}
      icon={isChecking ? 'shield-search' : 'lock'}
      color={isChecking ? 'secondaryText' : 'danger'}
      label={t(`boatCheck.joystick.${isChecking ? 'checking' : 'locked'}`)}
      accessibilityLabel={t('boatCheck.joystick.label')}
      onPress={() => navigation.navigate('BoatCheck', {deviceId})}
    />
  );
}

/** Covers the knob while the motors are disarmed, and offers to arm them. */
export function ArmingLock({padSize}: {padSize: number}): ReactElement {
  const {t} = useTranslation();
  const requestArming = useRequestArming();
  const runCommand = useBoatCommand();
  return (
    <KnobCover
      padSize={padSize}
      icon="fan-off"
      color="warning"
      label={t('live.joystick.tapToArm')}
      accessibilityLabel={t('live.joystick.disarmed')}
      onPress={() => runCommand(requestArming)}
    />
  );
}

interface KnobCoverProps {
  padSize: number;
  icon: IconName;
  color: keyof ThemeColors;
  label: string;
  accessibilityLabel: string;
  onPress(): void;
}

function KnobCover({
  padSize,
  icon,
  color,
  label,
  ...touchableProps
}: KnobCoverProps): ReactElement {
  const styles = useStyles();
  const size = padSize * SIZE_FRACTION;
  return (
    <Touchable
      {...touchableProps}
      style={[
        styles.lock,
        {width: size, height: size, borderRadius: size / 2},
      ]}>
      <Icon name={icon} color={color} />
      <AppText
        variant="label"
        align="center"
        numberOfLines={2}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1}
        style={styles.label}>
        {label}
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
