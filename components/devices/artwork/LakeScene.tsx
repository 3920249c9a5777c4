import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {G, Path, Rect} from 'react-native-svg';

import {createThemedStyles, RADIUS, useTheme} from '../../../stylesheets';
import {DeviceShape, hasSonarBeam, type ShapeName} from './DeviceShape';
import {LinkShape, type LinkState} from './LinkShape';

const FISH_PATH = 'M-9 0q8-7 16-1l5-4v10l-5-4q-8 6-16-1z';

function Bank(): ReactElement {
  const {colors} = useTheme();
  return (
    <G>
      <Path
        d="M0 88h62c14 0 20 12 32 26s30 24 62 25 40-14 68-12 44 18 96 10v23H0z"
        fill={colors.accent}
        opacity={0.32}
      />
      <Path
        d="M0 104c40-4 56 6 72 22s40 26 84 26 44-11 70-9 50 13 94 8v9H0z"
        fill={colors.accent}
        opacity={0.5}
      />
      <G stroke={colors.secondaryText} strokeLinecap="round" fill="none">
        <Path
          d="M12 88q1-16-2-30M19 88q0-20 3-38M15 88q2-10 10-17"
          strokeWidth={1.4}
        />
        <Path d="M10 60l-1.5-9M21.6 53l1.2-9" strokeWidth={4} />
      </G>
      <Rect x={35} y={38} width={29} height={50} rx={6} fill={colors.text} />
      <Rect x={38} y={42} width={23} height={42} rx={3} fill={colors.surface} />
      <Path
        d="M38 66c6 0 7 8 12 8s6-4 11-4v11q0 3-3 3H41q-3 0-3-3z"
        fill={colors.accent}
      />
    </G>
  );
}

interface LakeSceneProps {
  shape: ShapeName;
  link: LinkState;
}

/** A phone on the bank, a device on the water, and the state of the link between them. */
export function LakeScene({shape, link}: LakeSceneProps): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.frame} aria-hidden>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 320 160"
        preserveAspectRatio="xMidYMin slice">
        <Path
          d="M96 94c8-14 22-14 28-7 6-14 26-14 32-2 8-6 18-4 22 2 10-16 30-14 36-4 10-16 34-16 42-2 8-12 24-12 30-2 8-12 24-14 34-6v21z"
          fill={colors.secondaryText}
          opacity={0.12}
        />
        {hasSonarBeam(shape) && (
          <Path d="M231 104h6l22 56h-50z" fill={colors.accent} opacity={0.22} />
        )}
        <G transform="translate(234 93)">
          <DeviceShape name={shape} />
        </G>
        <Path
          d="M0 94h80q10-5 20 0t20 0 20 0 20 0 20 0 20 0 20 0 20 0 20 0 20 0 20 0 20 0v66H0z"
          fill={colors.accent}
          opacity={0.18}
        />
        <G fill={colors.accent} opacity={0.75}>
          <Path d={FISH_PATH} transform="translate(152 120)" />
          <Path d={FISH_PATH} transform="translate(176 111) scale(0.65)" />
          <Path d={FISH_PATH} transform="translate(290 121) scale(-0.8 0.8)" />
        </G>
        <Bank />
        <LinkShape state={link} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    width: '100%',
    aspectRatio: 2,
    flexShrink: 1,
    alignSelf: 'center',
    borderRadius: RADIUS,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
}));
