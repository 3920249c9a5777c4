import {range} from 'd3-array';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {getBoatControls} from '../../../models/boatControls';
import {clamp} from '../../../models/math';
import {isConnected} from '../../../services/connection/selectors';
import {DRIVING_TOUCH_TARGET, SPACING} from '../../../stylesheets';
import {useBoat} from '../../autopilot/useBoat';
import {HopperTile} from './HopperTile';
import {
  ArmingTile,
  FishTile,
  LightsTile,
  OutputSetupTile,
  ReturnTile,
  SaveSpotTile,
} from './tiles';

const MAX_TILE_HEIGHT = 88;

interface ControlGridProps {
  /** Columns are added, up to `maxColumnCount`, when the tiles need more rows than this. */
  preferredRowCount: number;
  maxColumnCount?: number;
  /** Rendered above the tiles, at their width. */
  children?: ReactNode;
  /** False when the sonar panel is on screen with its own Save spot. */
  hasSaveSpot: boolean;
  /** Adds a Fish tile, unless that takes more than `preferredRowCount` rows. */
  onFishPress?(): void;
}

/** The tiles that this boat's capabilities call for. */
export function ControlGrid({
  preferredRowCount,
  maxColumnCount = 3,
  hasSaveSpot,
  onFishPress,
  children,
}: ControlGridProps): ReactElement {
  const deviceId = useBoat(boat => boat?.device.id);
  const disabled = useBoat(boat => !isConnected(boat));
  const controls = useBoat(boat => getBoatControls(boat?.device));
  const {hopperCount} = controls;

  const tiles = [
    ...range(hopperCount).map(index => (
      <HopperTile
        key={`hopper${index}`}
        index={index}
        hopperCount={hopperCount}
        disabled={disabled}
      />
    )),
    controls.hasLights && <LightsTile key="lights" disabled={disabled} />,
    controls.needsOutputSetup && deviceId && (
      <OutputSetupTile key="setup" deviceId={deviceId} />
    ),
    controls.hasAutopilot && <ReturnTile key="return" disabled={disabled} />,
    controls.hasArming && <ArmingTile key="arming" disabled={disabled} />,
    hasSaveSpot && <SaveSpotTile key="saveSpot" />,
  ].filter(Boolean);
  if (onFishPress && tiles.length < preferredRowCount * maxColumnCount) {
    tiles.push(<FishTile key="fish" onPress={onFishPress} />);
  }

  const columnCount = clamp(
    Math.ceil(tiles.length / preferredRowCount),
    tiles.length > 2 ? 2 : 1,
    maxColumnCount,
  );
  const minWidth =
    columnCount * (DRIVING_TOUCH_TARGET + SPACING.sm) - SPACING.sm;
  return (
    <View style={[styles.grid, {minWidth}]}>
      {children}
      {range(0, tiles.length, columnCount).map(startIndex => (
        <View key={startIndex} style={styles.row}>
          {tiles.slice(startIndex, startIndex + columnCount)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flex: 1, justifyContent: 'center', gap: SPACING.sm},
  row: {
    flexDirection: 'row',
    flexGrow: 1,
    maxHeight: MAX_TILE_HEIGHT,
    gap: SPACING.sm,
  },
});
