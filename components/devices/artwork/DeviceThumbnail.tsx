import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';

import {createThemedStyles, RADIUS, useTheme} from '../../../stylesheets';
import {DeviceShape, hasSonarBeam, type ShapeName} from './DeviceShape';

interface DeviceThumbnailProps {
  shape: ShapeName;
  size?: number;
}

export const DeviceThumbnail = memo(function DeviceThumbnail({
  shape,
  size = 68,
}: DeviceThumbnailProps): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.frame} aria-hidden>
      <Svg width={size} height={size} viewBox="-60 -62 120 120">
        {hasSonarBeam(shape) && (
          <Path d="M-3 8h6l22 50h-50z" fill={colors.accent} opacity={0.25} />
        )}
        <DeviceShape name={shape} />
        <Path
          d="M-60 2q10-5 20 0t20 0 20 0 20 0 20 0 20 0v56H-60z"
          fill={colors.accent}
          opacity={0.22}
        />
        <Path
          d="M-60 36c22 0 30 13 54 13s40-14 66-11v20H-60z"
          fill={colors.accent}
          opacity={0.5}
        />
      </Svg>
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
}));
