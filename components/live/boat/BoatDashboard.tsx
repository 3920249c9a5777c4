import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {createThemedStyles, SPACING} from '../../../stylesheets';
import {useBoat} from '../../autopilot/useBoat';
import {AppText} from '../../generic/AppText';
import {Illustration} from '../../generic/Illustration';
import {useFormat} from '../../generic/useFormat';
import {useLayout} from '../../generic/useLayout';
import {Compass} from './Compass';
import {ConnectBoatButton} from './ConnectBoatButton';
import {ControlGrid} from './ControlGrid';
import {Joystick} from './Joystick';
import {Readout} from './Readout';
import {SquareFrame} from './SquareFrame';
import {useBoatReadings} from './useBoatReadings';
import {useJoystickRowStyle} from './useJoystickRowStyle';

const MIN_COMPASS_SIZE = 120;
const MAX_COMPASS_SIZE = 420;
const MIN_ILLUSTRATED_HEIGHT = 760;

/** The boat's controls with the whole screen to themselves. */
export function BoatDashboard(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const rowStyle = useJoystickRowStyle();
  const {isShort} = useLayout();
  const hasBoat = useBoat(boat => boat !== null);
  const instruments = hasBoat ? <Instruments /> : <ConnectPrompt />;
  return (
    <View accessibilityLabel={t('live.boat.panel')} style={styles.dashboard}>
      {!isShort && instruments}
      <View
        style={[
          styles.deck,
          isShort ? styles.wideDeck : styles.lowDeck,
          rowStyle,
        ]}>
        <ControlGrid preferredRowCount={isShort ? 2 : 3} hasSaveSpot />
        {isShort && instruments}
        <Joystick />
      </View>
    </View>
  );
}

function Instruments(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const readings = useBoatReadings();
  return (
    <View style={styles.instruments}>
      <View style={styles.readouts}>
        <Readout
          label={t('live.boat.heading')}
          value={format.bearing(readings.headingDeg)}
        />
        <Readout
          align="right"
          label={t('live.boat.speed')}
          value={format.speed(readings.speedMps)}
        />
      </View>
      <SquareFrame
        minSize={MIN_COMPASS_SIZE}
        maxSize={MAX_COMPASS_SIZE}
        style={styles.compass}>
        {size => <Compass size={size} readings={readings} />}
      </SquareFrame>
    </View>
  );
}

function ConnectPrompt(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {height} = useLayout();
  return (
    <View style={styles.prompt}>
      {height >= MIN_ILLUSTRATED_HEIGHT && <Illustration icon="ferry" />}
      <AppText color="secondaryText" align="center">
        {t('live.connectBoatMessage')}
      </AppText>
      <ConnectBoatButton />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  dashboard: {flex: 1},
  deck: {gap: SPACING.md, padding: SPACING.md},
  lowDeck: {
    flexBasis: '40%',
    minHeight: 220,
    maxHeight: 304,
    backgroundColor: colors.surface,
  },
  wideDeck: {flex: 1},
  instruments: {flex: 1.2, margin: SPACING.md},
  readouts: {flexDirection: 'row'},
  // The round compass reaches up between the two readouts.
  compass: {marginTop: -SPACING.lg},
  prompt: {
    flex: 1.2,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
  },
}));
