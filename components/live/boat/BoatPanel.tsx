import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {createThemedStyles, SPACING} from '../../../stylesheets';
import {useBoat} from '../../autopilot/useBoat';
import {ConnectBoatButton} from './ConnectBoatButton';
import {ControlGrid} from './ControlGrid';
import {Joystick} from './Joystick';
import {ReadoutRow} from './ReadoutRow';
import {useJoystickRowStyle} from './useJoystickRowStyle';

/** The compact controls that share the screen with the sonar. */
export function BoatPanel({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const rowStyle = useJoystickRowStyle();
  const hasBoat = useBoat(boat => boat !== null);
  return (
    <View
      accessibilityLabel={t('live.boat.panel')}
      style={[styles.panel, rowStyle, style]}>
      <ControlGrid preferredRowCount={2} hasSaveSpot={false}>
        {hasBoat ? (
          <ReadoutRow names={['heading', 'home']} />
        ) : (
          <ConnectBoatButton />
        )}
      </ControlGrid>
      <Joystick />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  panel: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.surface,
  },
}));
