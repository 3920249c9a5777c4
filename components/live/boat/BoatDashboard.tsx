import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {getBoatControls} from '../../../models/boatControls';
import {createThemedStyles, SPACING} from '../../../stylesheets';
import {useBoat} from '../../autopilot/useBoat';
import {useHasMission} from '../../autopilot/useHasMission';
import {useRangeM} from '../../devices/battery/useRangeM';
import {AppText} from '../../generic/display/AppText';
import {Illustration} from '../../generic/display/Illustration';
import {useLayout} from '../../generic/hooks/useLayout';
import {ConnectBoatButton} from './ConnectBoatButton';
import {ControlGrid} from './ControlGrid';
import {Joystick} from './Joystick';
import {MainDial} from './MainDial';
import {ReadoutRow} from './ReadoutRow';
import {RodRow} from './RodRow';
import {useJoystickRowStyle} from './useJoystickRowStyle';

/** In a lower window, a second row of readouts would take the compass's space. */
const MIN_SECOND_ROW_WINDOW_HEIGHT = 720;
/** In less height, the readouts go beside the tiles. */
const MIN_HEIGHT_FOR_STACKED_READOUTS = 208;
const MIN_HEIGHT_FOR_TWO_TILE_ROWS = 136;

interface DashboardProps {
  hasBoat: boolean;
  hasRods: boolean;
}

/** The boat's controls with the whole screen to themselves. With `isRow`, the parent renders the joystick. */
export function BoatDashboard({
  isRow,
  hasRods,
}: {
  isRow: boolean;
  hasRods: boolean;
}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  // During a mission the autopilot bar offers to reconnect.
  const hasMission = useHasMission();
  const hasBoat = useBoat(boat => boat !== null) || hasMission;
  return (
    <View accessibilityLabel={t('live.boat.panel')} style={styles.fill}>
      {isRow ? (
        <>
          <RowDashboard hasBoat={hasBoat} />
          {hasRods && <RodRow isLast />}
        </>
      ) : (
        <ColumnDashboard hasBoat={hasBoat} hasRods={hasRods} />
      )}
    </View>
  );
}

function RowDashboard({hasBoat}: {hasBoat: boolean}): ReactElement {
  const styles = useStyles();
  const rowStyle = useJoystickRowStyle();
  const [height, setHeight] = useState(Infinity);
  const isStacked = height >= MIN_HEIGHT_FOR_STACKED_READOUTS;
  const isOneRow = height < MIN_HEIGHT_FOR_TWO_TILE_ROWS;
  const readouts = hasBoat && (
    <ReadoutRow names={['heading', 'speed']} isColumn={!isStacked} />
  );
  return (
    <View
      // A hidden tab reports no size.
      onLayout={({nativeEvent}) =>
        setHeight(nativeEvent.layout.height || height)
      }
      style={[
        styles.fill,
        styles.wideControls,
        !isStacked && styles.lowControls,
        rowStyle,
      ]}>
      <ControlGrid
        preferredRowCount={isOneRow ? 1 : 2}
        maxColumnCount={isOneRow ? Infinity : undefined}
        hasSaveSpot>
        {isStacked && readouts}
      </ControlGrid>
      {!isStacked && readouts}
      {hasBoat ? <MainDial /> : <ConnectPrompt />}
    </View>
  );
}

function ColumnDashboard({hasBoat, hasRods}: DashboardProps): ReactElement {
  const styles = useStyles();
  const rowStyle = useJoystickRowStyle();
  const {hasGps} = useBoat(boat => getBoatControls(boat?.device));
  const hasSpace = useLayout().height >= MIN_SECOND_ROW_WINDOW_HEIGHT;
  const hasFixQuality = useBoat(
    boat =>
      hasSpace && hasGps && (boat?.status?.satelliteCount ?? null) !== null,
  );
  const hasRange = useRangeM() !== null && hasSpace;
  return (
    <>
      {hasBoat ? (
        <View style={styles.instruments}>
          <ReadoutRow names={['heading', 'speed']} isSpread />
          <MainDial
            style={[
              hasGps && styles.raisedDial,
              (hasFixQuality || hasRange) && styles.loweredDial,
            ]}
          />
          {hasFixQuality ? (
            <ReadoutRow
              names={[hasRange ? 'range' : 'satellites', 'accuracy']}
              isSpread
            />
          ) : (
            hasRange && <ReadoutRow names={['range']} isSpread />
          )}
        </View>
      ) : (
        <ConnectPrompt />
      )}
      {hasRods && <RodRow />}
      <View
        style={[
          styles.controls,
          hasRods && styles.controlsUnderRods,
          rowStyle,
        ]}>
        <ControlGrid preferredRowCount={3} hasSaveSpot />
        <Joystick />
      </View>
    </>
  );
}

function ConnectPrompt(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isTall} = useLayout();
  return (
    <View style={styles.prompt}>
      {isTall && <Illustration icon="ferry" />}
      <AppText color="secondaryText" align="center">
        {t('live.connectBoatMessage')}
      </AppText>
      <ConnectBoatButton />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  fill: {flex: 1},
  wideControls: {
    gap: SPACING.sm,
    padding: SPACING.sm,
  },
  lowControls: {paddingVertical: SPACING.xs},
  controls: {
    flexBasis: '38%',
    minHeight: 220,
    maxHeight: 304,
    gap: SPACING.md,
    padding: SPACING.md,
    backgroundColor: colors.surface,
  },
  controlsUnderRods: {flexBasis: 0},
  instruments: {flex: 1, padding: SPACING.md, overflow: 'hidden'},
  // The round dial reaches between the two readouts of a row.
  raisedDial: {marginTop: -SPACING.xl},
  loweredDial: {marginBottom: -SPACING.xl},
  prompt: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
  },
}));
