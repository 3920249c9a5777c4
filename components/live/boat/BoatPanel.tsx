import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {type StyleProp, View, type ViewStyle} from 'react-native';

import {createThemedStyles, SPACING} from '../../../stylesheets';
import {useBoat} from '../../autopilot/useBoat';
import {useHasMission} from '../../autopilot/useHasMission';
import {useRods} from '../../queries/useRods';
import {FishSheet} from '../../rods/FishSheet';
import {useIsSonarShown} from '../useLiveLayout';
import {ConnectBoatButton} from './ConnectBoatButton';
import {ControlGrid} from './ControlGrid';
import {Joystick} from './Joystick';
import {ReadoutRow} from './ReadoutRow';
import {RodRow} from './RodRow';
import {useJoystickRowStyle} from './useJoystickRowStyle';

interface BoatPanelProps {
  hasRods: boolean;
  hasReadouts: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The compact controls that share the screen with the sonar or the map. */
export function BoatPanel({
  hasRods,
  hasReadouts,
  style,
}: BoatPanelProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const rowStyle = useJoystickRowStyle();
  const hasBoat = useBoat(boat => boat !== null);
  const hasSonar = useIsSonarShown();
  const hasMission = useHasMission();
  const hasFishTile = useRods().length > 0 && hasMission && !hasRods;
  // Outside the tile, so that the sheet stays open when the mission ends.
  const [isFishSheetVisible, setFishSheetVisible] = useState(false);
  return (
    <View accessibilityLabel={t('live.boat.panel')} style={style}>
      {hasRods && <RodRow />}
      <View style={[styles.controls, rowStyle]}>
        {/* Without a boat, the Connect button takes the height of a row. */}
        <ControlGrid
          preferredRowCount={hasBoat ? 2 : 1}
          hasSaveSpot={!hasSonar}
          onFishPress={
            hasFishTile ? () => setFishSheetVisible(true) : undefined
          }>
          {hasBoat ? (
            hasReadouts && <ReadoutRow names={['heading', 'home']} />
          ) : (
            <ConnectBoatButton />
          )}
        </ControlGrid>
        {/* A new joystick starts at zero: the tile for Save spot moves it from under the finger. */}
        <Joystick key={String(hasSonar)} />
      </View>
      <FishSheet
        visible={isFishSheetVisible}
        onClose={() => setFishSheetVisible(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  controls: {
    flexGrow: 1,
    flexShrink: 1,
    gap: SPACING.sm,
    padding: SPACING.sm,
    backgroundColor: colors.surface,
  },
}));
