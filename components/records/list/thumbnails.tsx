import {extent} from 'd3-array';
import {area, curveMonotoneX, line} from 'd3-shape';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Circle, Path, Polyline} from 'react-native-svg';

import {createProjection} from '../../../models/geometry';
import type {Position} from '../../../models/position';
import type {BottomType} from '../../../models/spot';
import {createThemedStyles, SPACING, useTheme} from '../../../stylesheets';
import {Icon, type IconName} from '../../generic/display/Icon';
import {BOTTOM_SYMBOLS} from '../../map/content/bottomSymbols';

const HEIGHT = 44;
const PROFILE_WIDTH = 72;
const ROUTE_MARGIN = 8;
/** The deepest point sits at this fraction of the height, which leaves the bed visible. */
const PROFILE_DEPTH_FRACTION = 0.88;

export function IconThumbnail({icon}: {icon: IconName}): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <Icon name={icon} color="accent" />
    </View>
  );
}

/** The symbol that the spot's pin has on the map. */
export function BottomThumbnail({
  bottomType,
}: {
  bottomType: BottomType | null;
}): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  if (bottomType === null) {
    return <IconThumbnail icon="map-marker" />;
  }
  const {path, strokeWidth} = BOTTOM_SYMBOLS[bottomType];
  return (
    <View style={styles.tile}>
      <Svg width={HEIGHT} height={HEIGHT} viewBox="-11 -11 22 22">
        <Path
          d={path}
          stroke={colors.accent}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          fill="none"
        />
      </Svg>
    </View>
  );
}

/** The water column, filled from the surface down to the bed. */
export function ProfileThumbnail({
  depthsM,
}: {
  depthsM: readonly number[];
}): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const maxDepthM = Math.max(0.1, ...depthsM);
  const points = depthsM.map<[number, number]>((depthM, index) => [
    (index / Math.max(1, depthsM.length - 1)) * PROFILE_WIDTH,
    (depthM / maxDepthM) * HEIGHT * PROFILE_DEPTH_FRACTION,
  ]);
  return (
    <View style={[styles.tile, styles.profileTile]}>
      {points.length < 2 ? (
        <Icon name="radar" color="accent" />
      ) : (
        <Svg width={PROFILE_WIDTH} height={HEIGHT}>
          <Path
            d={area().curve(curveMonotoneX)(points) ?? ''}
            fill={colors.accent}
            opacity={0.4}
          />
          <Path
            d={line().curve(curveMonotoneX)(points) ?? ''}
            stroke={colors.accent}
            strokeWidth={1.5}
            fill="none"
          />
        </Svg>
      )}
    </View>
  );
}

export function RouteThumbnail({
  path,
}: {
  path: readonly Position[];
}): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  if (path.length < 2) {
    return <IconThumbnail icon="map-marker-path" />;
  }
  const metres = path.map(createProjection(path[0]).project);
  const [minX = 0, maxX = 0] = extent(metres, point => point.x);
  const [minY = 0, maxY = 0] = extent(metres, point => point.y);
  const scale =
    (HEIGHT - 2 * ROUTE_MARGIN) / Math.max(1, maxX - minX, maxY - minY);
  const points = metres.map(({x, y}) => [
    HEIGHT / 2 + (x - (minX + maxX) / 2) * scale,
    HEIGHT / 2 - (y - (minY + maxY) / 2) * scale,
  ]);
  return (
    <View style={styles.tile}>
      <Svg width={HEIGHT} height={HEIGHT}>
        <Polyline
          points={points.join(' ')}
          stroke={colors.accent}
          strokeWidth={2}
          strokeLinejoin="round"
          strokeLinecap="round"
          fill="none"
        />
        <Circle
          cx={points[0][0]}
          cy={points[0][1]}
          r={3}
          fill={colors.accent}
        />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  tile: {
    width: HEIGHT,
    height: HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: SPACING.sm,
    backgroundColor: colors.surface,
  },
  profileTile: {width: PROFILE_WIDTH},
}));
