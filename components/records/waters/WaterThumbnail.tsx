import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import Svg, {Path} from 'react-native-svg';

import {Icon} from '../../generic/display/Icon';
import {useLayout} from '../../generic/hooks/useLayout';
import {sampleRamp} from '../../map/content/bandScales';
import {useMapColors} from '../../map/useMapColors';
import {useThumbnail} from './useThumbnail';

const HEIGHT_FRACTION = 0.2;
const MIN_HEIGHT = 112;
// In the thumbnail's units.
const MARGIN = 24;
const SPOT_DIAMETER = 14;

/** A static drawing, because a map view in each row would slow the list. */
export const WaterThumbnail = memo(function WaterThumbnail({
  waterId,
}: {
  waterId: string;
}): ReactElement {
  const colors = useMapColors();
  const height = Math.max(MIN_HEIGHT, useLayout().height * HEIGHT_FRACTION);
  const thumbnail = useThumbnail(waterId);
  if (!thumbnail) {
    return (
      <View
        style={[
          styles.placeholder,
          {height, backgroundColor: colors.background},
        ]}>
        {thumbnail === null ? (
          <Icon name="waves" size={40} color="accent" />
        ) : (
          <ActivityIndicator testID="loadingState" />
        )}
      </View>
    );
  }
  const {shorelinePath, islandPath, bandPaths, spots} = thumbnail;
  const bandColors = sampleRamp(colors.depthRamp, bandPaths.length);
  // Round caps draw all spots as dots in one path.
  const spotsPath = spots.map(({x, y}) => `M${x} ${y}h0.1`).join('');
  return (
    <View
      aria-hidden
      style={{
        backgroundColor: shorelinePath ? colors.land : colors.background,
      }}>
      <Svg
        width="100%"
        height={height}
        viewBox={`${-MARGIN} ${-MARGIN} ${thumbnail.width + 2 * MARGIN} ${thumbnail.height + 2 * MARGIN}`}>
        <Path d={shorelinePath} fill={colors.water} />
        {bandPaths.map((path, index) => (
          <Path key={index} d={path} fill={bandColors[index]} />
        ))}
        <Path d={islandPath} fill={colors.land} />
        <Path
          d={shorelinePath + islandPath}
          fill="none"
          stroke={colors.bank}
          strokeWidth={2}
        />
        <Path
          d={spotsPath}
          stroke={colors.outline}
          strokeWidth={1.5 * SPOT_DIAMETER}
          strokeLinecap="round"
        />
        <Path
          d={spotsPath}
          stroke={colors.spot}
          strokeWidth={SPOT_DIAMETER}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  placeholder: {alignItems: 'center', justifyContent: 'center'},
});
